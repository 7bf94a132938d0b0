import { buildParty, solvePlan } from '@/tests/support/autoSeat';
import {
  buildConstraint,
  buildGuest,
  buildSeatingPlan,
  buildTable,
} from '@/tests/support/builders';

import { buildAutoSeatChange, summarizeAutoSeat } from './autoSeatResult';

async function getWarnings(records: Parameters<typeof buildSeatingPlan>[0]): Promise<string[]> {
  const seatingPlan = buildSeatingPlan(records);
  return summarizeAutoSeat(seatingPlan, await solvePlan(seatingPlan)).warnings;
}

describe('buildAutoSeatChange', () => {
  const table = buildTable();
  const guest = buildGuest();
  const seat = { tableId: table.id, seatIndex: 3 };
  const seatByGuestId = new Map([[guest.id, seat]]);

  it('assigns the proposed seat', () => {
    const seatingPlan = buildSeatingPlan({ tables: [table], guests: [guest] });

    expect(buildAutoSeatChange(seatingPlan, seatByGuestId).operations).toMatchObject([
      { id: guest.id, after: seat },
    ]);
  });

  it.each([
    ['the seat was taken', { tables: [table], guests: [guest, buildGuest(seat)] }],
    ['the guest was seated', { tables: [table], guests: [{ ...guest, ...seat, seatIndex: 0 }] }],
    ['the guest was deleted', { tables: [table] }],
    ['the table was deleted', { guests: [guest] }],
    ['the table was shrunk', { tables: [{ ...table, seatCount: 2 }], guests: [guest] }],
    ['the table was reserved', { tables: [{ ...table, isReserved: true }], guests: [guest] }],
  ])('omits the proposed seat when %s after solving', (_, records) => {
    expect(buildAutoSeatChange(buildSeatingPlan(records), seatByGuestId).operations).toEqual([]);
  });
});

describe('summarizeAutoSeat', () => {
  it('has no warning when everything is met', async () => {
    expect(await getWarnings({ tables: [buildTable()], guests: buildParty('A', 4) })).toEqual([]);
  });

  it('counts the guests beyond the last seat', async () => {
    expect(await getWarnings({ tables: [buildTable()], guests: buildParty('A', 12) })).toEqual([
      '4 guests don’t fit. Add a table?',
    ]);
  });

  it('names reserved tables as the cause', async () => {
    expect(
      await getWarnings({ tables: [buildTable({ isReserved: true })], guests: [buildGuest()] }),
    ).toEqual([expect.stringContaining('reserved tables')]);
  });

  it('names a constraint as the cause', async () => {
    const guests = [buildGuest(), buildGuest()];
    const constraints = [
      buildConstraint({ type: 'differentTable', guestIds: guests.map(({ id }) => id) }),
    ];

    expect(await getWarnings({ tables: [buildTable()], guests, constraints })).toEqual([
      expect.stringContaining('breaking a rule'),
    ]);
  });

  it('names the one party that it split', async () => {
    expect(
      await getWarnings({ tables: [buildTable(), buildTable()], guests: buildParty('Choir', 12) }),
    ).toEqual([expect.stringContaining('Choir is split up')]);
  });
});
