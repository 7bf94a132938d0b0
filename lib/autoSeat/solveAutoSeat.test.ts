import { range } from 'es-toolkit';

import { AUTO_SEAT_CASE_KINDS, generateAutoSeatCase } from '@/dev/autoSeat/generateAutoSeatCase';
import { readAutoSeatCase } from '@/dev/autoSeat/readAutoSeatCase';
import { getViolations } from '@/lib/constraints/violations';
import { getSeatedGuests, getSeatingCounts } from '@/lib/seating/queries';
import { buildParty, getTableIds, solvePlan } from '@/tests/support/autoSeat';
import {
  buildConstraint,
  buildGuest,
  buildSeatingPlan,
  buildTable,
} from '@/tests/support/builders';
import type { SeatingPlan } from '@/types/seatingPlan';

import { runSolver } from './runSolver';

function countViolations(seatingPlan: SeatingPlan): number {
  return getViolations(seatingPlan).length + getSeatingCounts(seatingPlan).unseatedCount;
}

function getGuestCounts(seatingPlan: SeatingPlan): number[] {
  return Object.values(seatingPlan.tables)
    .map((table) => getSeatedGuests(seatingPlan, table).length)
    .sort();
}

describe.each(Object.entries(AUTO_SEAT_CASE_KINDS))('solveAutoSeat on a %s plan', (name, kind) => {
  it('leaves no violation in the fixture', async () => {
    const seatingPlan = readAutoSeatCase(`tests/fixtures/autoSeat/${name}.json`);

    expect(countViolations(await solvePlan(seatingPlan))).toBe(0);
  });

  it.each([1001, 1002, 1003])(
    'leaves no violation in the plan generated from seed %i',
    async (seed) => {
      expect(countViolations(await solvePlan(generateAutoSeatCase(kind, seed)))).toBe(0);
    },
  );
});

describe('solveAutoSeat', () => {
  const wedding = generateAutoSeatCase(AUTO_SEAT_CASE_KINDS.wedding, 1);

  it('returns the same seats for the same seed', async () => {
    expect(await solvePlan(wedding, 7)).toEqual(await solvePlan(wedding, 7));
  });

  it('returns different seats for another seed', async () => {
    expect(await solvePlan(wedding, 1)).not.toEqual(await solvePlan(wedding, 2));
  });

  it('returns null when aborted', async () => {
    expect(await runSolver(wedding, 1, { signal: AbortSignal.abort() })).toBeNull();
  });

  it('seats a party in adjacent seats across the last and first seat index', async () => {
    const table = buildTable();
    const seatedGuests = [1, 3, 5].map((seatIndex) => buildGuest({ tableId: table.id, seatIndex }));
    const party = buildParty('Okafor', 3);

    const result = await solvePlan(
      buildSeatingPlan({ tables: [table], guests: [...seatedGuests, ...party] }),
    );

    expect(party.map(({ id }) => result.guests[id]?.seatIndex)).toEqual([6, 7, 0]);
  });

  it('does not treat the two ends of a one-sided table as adjacent', async () => {
    const table = buildTable({ shape: 'rectangle', isOneSided: true, seatCount: 6 });
    const seatedGuests = [1, 4].map((seatIndex) => buildGuest({ tableId: table.id, seatIndex }));
    const party = buildParty('Okafor', 2);

    const result = await solvePlan(
      buildSeatingPlan({ tables: [table], guests: [...seatedGuests, ...party] }),
    );

    expect(party.map(({ id }) => result.guests[id]?.seatIndex)).toEqual([2, 3]);
  });

  it('seats a guest beside the seated member of their party', async () => {
    const table = buildTable({ label: '2' });
    const seatedGuest = buildGuest({ party: 'Lind', tableId: table.id, seatIndex: 4 });
    const guest = buildGuest({ party: 'Lind' });

    const result = await solvePlan(
      buildSeatingPlan({ tables: [buildTable(), table], guests: [seatedGuest, guest] }),
    );

    expect(result.guests[guest.id]).toMatchObject({ tableId: table.id, seatIndex: 3 });
  });

  it('seats the rest of a party nearest to its member at a reserved table', async () => {
    const headTable = buildTable({ isReserved: true });
    const nearTable = buildTable({ label: '9', x: 300 });
    const party = buildParty('Lind', 2);
    const guests = [buildGuest({ party: 'Lind', tableId: headTable.id, seatIndex: 0 }), ...party];

    const result = await solvePlan(
      buildSeatingPlan({ tables: [headTable, buildTable({ x: 2000 }), nearTable], guests }),
    );

    expect(getTableIds(result, party)).toEqual([nearTable.id]);
  });

  it('splits an oversized party over the nearest tables', async () => {
    const nearTables = [buildTable({ x: 0 }), buildTable({ x: 300 })];
    const tables = [buildTable({ x: 3000, seatCount: 10 }), ...nearTables];
    const guests = buildParty('Choir', 12);

    const result = await solvePlan(buildSeatingPlan({ tables, guests }));

    expect(new Set(getTableIds(result, guests))).toEqual(new Set(nearTables.map(({ id }) => id)));
  });

  it('prefers fewer tables to nearer tables for an oversized party', async () => {
    const smallTables = range(4).map((index) => buildTable({ seatCount: 4, x: 300 * (index + 1) }));
    const tables = [buildTable({ x: 0 }), ...smallTables, buildTable({ x: 1500 })];
    const guests = buildParty('Choir', 16);

    expect(getTableIds(await solvePlan(buildSeatingPlan({ tables, guests })), guests)).toHaveLength(
      2,
    );
  });

  it('splits a party of 9 at tables of 8 into 7 and 2', async () => {
    const seatingPlan = buildSeatingPlan({
      tables: [buildTable(), buildTable()],
      guests: buildParty('Choir', 9),
    });

    expect(getGuestCounts(await solvePlan(seatingPlan))).toEqual([2, 7]);
  });

  it('keeps a sameTable pair together when their party is split', async () => {
    const guests = buildParty('Choir', 12);
    const pair = [guests[0]!, guests[11]!];
    const constraints = [buildConstraint({ guestIds: pair.map(({ id }) => id) })];

    const result = await solvePlan(
      buildSeatingPlan({ tables: [buildTable(), buildTable()], guests, constraints }),
    );

    expect(getTableIds(result, pair)).toHaveLength(1);
  });

  it('splits one party when that is the only way to seat everyone', async () => {
    const guests = [...buildParty('A', 6), ...buildParty('B', 6), ...buildParty('C', 4)];

    const result = await solvePlan(
      buildSeatingPlan({ tables: [buildTable(), buildTable()], guests }),
    );

    expect(getViolations(result).map(({ id }) => id)).toEqual(['C']);
  });

  it('leaves a couple unseated instead of separating them', async () => {
    const couple = buildParty('C', 2);
    const guests = [...buildParty('A', 7), ...buildParty('B', 7), ...couple];

    const result = await solvePlan(
      buildSeatingPlan({ tables: [buildTable(), buildTable()], guests }),
    );

    expect(getTableIds(result, couple)).toEqual([null]);
  });

  it('leaves no guest alone at a table', async () => {
    const seatingPlan = buildSeatingPlan({
      tables: [buildTable(), buildTable()],
      guests: range(9).map(() => buildGuest()),
    });

    expect(getGuestCounts(await solvePlan(seatingPlan))).toEqual([2, 7]);
  });
});
