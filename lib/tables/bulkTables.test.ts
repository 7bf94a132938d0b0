import { range } from 'es-toolkit';

import { buildGuest, buildSeatingPlan, buildTable } from '@/tests/support/builders';

import {
  getInitialBulkValues,
  getMissingSeatCount,
  listBulkTables,
  suggestTableCount,
} from './bulkTables';

it('does not count a declined guest as missing a seat', () => {
  const guests = range(26).map((index) =>
    buildGuest({ rsvpStatus: index < 2 ? 'declined' : 'attending' }),
  );
  const seatingPlan = buildSeatingPlan({ guests, tables: [buildTable({ seatCount: 8 })] });

  expect(getMissingSeatCount(seatingPlan)).toBe(16);
});

it.each([
  [0, 5],
  [17, 3],
  [900, 100],
])('suggests for %i required seats %i tables of 8', (requiredSeatCount, expected) => {
  expect(suggestTableCount(requiredSeatCount, 8)).toBe(expected);
});

it('skips numbers that are in use', () => {
  const seatingPlan = buildSeatingPlan({ tables: [buildTable({ label: '2', number: 2 })] });
  const values = { ...getInitialBulkValues(seatingPlan, 0), tableCount: 3, firstNumber: 1 };

  expect(listBulkTables(seatingPlan, values).map(({ label }) => label)).toEqual(['1', '3', '4']);
});
