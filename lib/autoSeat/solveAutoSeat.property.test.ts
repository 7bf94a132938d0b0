import { uniqBy } from 'es-toolkit';
import fc from 'fast-check';

import { getViolations } from '@/lib/constraints/violations';
import { getSeatingCounts, isSeated, needsSeat } from '@/lib/seating/queries';
import { solvePlan } from '@/tests/support/autoSeat';
import {
  buildConstraint,
  buildGuest,
  buildSeatingPlan,
  buildTable,
} from '@/tests/support/builders';
import type { Guest, SeatingPlan } from '@/types/seatingPlan';

const MAX_GUEST_COUNT = 24;

/** Includes too few seats, no tables, contradictory constraints and ids of missing guests. */
const seatingPlanArbitrary = fc
  .record({
    tables: fc.array(
      fc.record({
        seatCount: fc.integer({ min: 1, max: 10 }),
        isReserved: fc.constantFrom(false, false, false, true),
        x: fc.nat(2000),
      }),
      { maxLength: 5 },
    ),
    guests: fc.array(
      fc.record({
        party: fc.constantFrom(null, 'A', 'A', 'B', 'C', 'D', 'E'),
        state: fc.constantFrom(
          'unseated',
          'unseated',
          'unseated',
          'unseated',
          'seated',
          'declined',
        ),
      }),
      { maxLength: MAX_GUEST_COUNT, size: 'max' },
    ),
    constraints: fc.array(
      fc.record({
        type: fc.constantFrom('sameTable', 'differentTable'),
        guestIds: fc.uniqueArray(
          fc.nat(MAX_GUEST_COUNT).map((index) => `guest-${index}`),
          { minLength: 2, maxLength: 4 },
        ),
      }),
    ),
  })
  .map((input) => {
    const tables = input.tables.map(buildTable);
    const seats = tables.flatMap(({ id, seatCount }) =>
      Array.from({ length: seatCount }, (_, seatIndex) => ({ tableId: id, seatIndex })),
    );
    const guests = input.guests.map(({ party, state }, index) =>
      buildGuest({
        id: `guest-${index}`,
        party,
        rsvpStatus: state === 'declined' ? 'declined' : 'pending',
        ...(state === 'seated' && seats[index]),
      }),
    );
    return buildSeatingPlan({
      tables,
      guests,
      constraints: input.constraints.map(buildConstraint),
    });
  });

function assertForAllPlans(
  assertResult: (before: SeatingPlan, after: SeatingPlan) => void,
): Promise<void> {
  return fc.assert(
    fc.asyncProperty(seatingPlanArbitrary, fc.nat(), async (before, seed) =>
      assertResult(before, await solvePlan(before, seed)),
    ),
    { seed: 1, numRuns: 300 },
  );
}

function wasUnseated(before: SeatingPlan, guest: Guest): boolean {
  return needsSeat(before.guests[guest.id]!);
}

describe('solveAutoSeat on impossible and contradictory input', () => {
  it('never changes a seated or declined guest', () =>
    assertForAllPlans((before, after) => {
      const fixedGuests = Object.values(before.guests).filter((guest) => !needsSeat(guest));
      expect(fixedGuests.map(({ id }) => after.guests[id])).toEqual(fixedGuests);
    }));

  it('never assigns one seat twice', () =>
    assertForAllPlans((_, after) => {
      const guests = Object.values(after.guests).filter(isSeated);
      expect(uniqBy(guests, ({ tableId, seatIndex }) => `${tableId}/${seatIndex}`)).toEqual(guests);
    }));

  it('keeps every seatIndex in range', () =>
    assertForAllPlans((_, after) => {
      const guests = Object.values(after.guests).filter(isSeated);
      expect(
        guests.filter(
          ({ tableId, seatIndex }) =>
            seatIndex >= 0 && seatIndex < after.tables[tableId]!.seatCount,
        ),
      ).toEqual(guests);
    }));

  it('never uses a reserved table', () =>
    assertForAllPlans((before, after) => {
      const guests = Object.values(after.guests)
        .filter(isSeated)
        .filter((guest) => wasUnseated(before, guest));
      expect(guests.filter(({ tableId }) => after.tables[tableId]?.isReserved)).toEqual([]);
    }));

  it('never breaks a differentTable constraint', () =>
    assertForAllPlans((before, after) => {
      const guests = getViolations(after).flatMap((violation) =>
        violation.type === 'differentTable' ? violation.guests : [],
      );
      expect(guests.filter((guest) => wasUnseated(before, guest))).toEqual([]);
    }));

  it('seats as many guests as there are seats when nothing links them', () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(fc.integer({ min: 1, max: 30 })),
        fc.nat(100),
        async (seatCounts, guestCount) => {
          const tables = seatCounts.map((seatCount) => buildTable({ seatCount }));
          const guests = Array.from({ length: guestCount }, () => buildGuest());

          const { seatedCount, seatCount } = getSeatingCounts(
            await solvePlan(buildSeatingPlan({ tables, guests })),
          );

          expect(seatedCount).toBe(Math.min(guestCount, seatCount));
        },
      ),
      { seed: 1 },
    ));
});
