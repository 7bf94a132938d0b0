import { range } from 'es-toolkit';

import { buildGuest, buildSeatingPlan, buildTable } from '@/tests/support/builders';

import { getInitialBulkValues, listBulkTables } from './bulkTables';

it('suggests enough tables for the guests who have not declined', () => {
  const guests = range(26).map((index) =>
    buildGuest({ rsvpStatus: index < 2 ? 'declined' : 'attending' }),
  );
  const seatingPlan = buildSeatingPlan({ guests, tables: [buildTable({ seatCount: 8 })] });

  expect(getInitialBulkValues(seatingPlan).tableCount).toBe(2);
});

it('skips numbers that are in use', () => {
  const seatingPlan = buildSeatingPlan({ tables: [buildTable({ label: '2', number: 2 })] });
  const values = { ...getInitialBulkValues(seatingPlan, 3), firstNumber: 1 };

  expect(listBulkTables(seatingPlan, values).map(({ label }) => label)).toEqual(['1', '3', '4']);
});
