import { buildGuest, buildSeatingPlan, buildTable } from '@/tests/support/builders';

import { sortDestinationTables } from './destinationTables';

const tables = [
  buildTable({ id: 'full', label: '1', seatCount: 1 }),
  buildTable({ id: 'halfFull', label: '2', seatCount: 2 }),
  buildTable({ label: '10', seatCount: 8 }),
  buildTable({ label: '3', seatCount: 2 }),
];
const seatedGuest = buildGuest({ tableId: 'halfFull', seatIndex: 0 });
const seatingPlan = buildSeatingPlan({
  tables,
  guests: [buildGuest({ tableId: 'full', seatIndex: 0 }), seatedGuest],
});

it('orders tables with enough seats first and full tables last', () => {
  const sortedTables = sortDestinationTables(seatingPlan, [buildGuest(), buildGuest()]);

  expect(sortedTables.map(({ label }) => label)).toEqual(['3', '10', '2', '1']);
});

it('requires no seat for a guest who is already at the table', () => {
  const sortedTables = sortDestinationTables(seatingPlan, [seatedGuest, buildGuest()]);

  expect(sortedTables.map(({ label }) => label)).toEqual(['2', '3', '10', '1']);
});
