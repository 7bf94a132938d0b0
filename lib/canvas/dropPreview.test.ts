import { buildGuest, buildSeatingPlan, buildTable } from '@/tests/support/builders';

import { formatDragLabel, getTableCapacity, previewDrop } from './dropPreview';

const table = buildTable({ seatCount: 3 });
const ann = buildGuest({ firstName: 'Ann', tableId: table.id, seatIndex: 0 });
const bo = buildGuest({ firstName: 'Bo', tableId: table.id, seatIndex: 2 });
const ada = buildGuest({ firstName: 'Ada', party: 'Okafor family' });
const sam = buildGuest({ firstName: 'Sam', party: 'Okafor family' });
const seatingPlan = buildSeatingPlan({ tables: [table], guests: [ann, bo, ada, sam] });

it.each([
  { occupants: [ann, null, null], guests: [ada, sam], expected: 'all' },
  { occupants: [ann, null, bo], guests: [ada, ann], expected: 'all' },
  { occupants: [ann, null, bo], guests: [ada, sam], expected: 'some' },
  { occupants: [ann, bo], guests: [ada], expected: 'none' },
  { occupants: [ann, bo], guests: [ann], expected: null },
])('getTableCapacity returns $expected for case $#', ({ occupants, guests, expected }) => {
  expect(getTableCapacity(occupants, new Set(guests.map(({ id }) => id)))).toBe(expected);
});

it.each([
  { guests: [ann], expected: 'Ann Lind' },
  { guests: [ada, sam], expected: 'Okafor family · 2' },
  { guests: [ann, bo, ada], expected: '3 guests' },
])('formatDragLabel returns $expected', ({ guests, expected }) => {
  expect(formatDragLabel(guests)).toBe(expected);
});

it('previews only the guests who fit at a table', () => {
  const preview = previewDrop(seatingPlan, [ada.id, sam.id], { type: 'table', tableId: table.id });

  expect(preview).toEqual({
    table,
    assignments: [{ guest: ada, seatIndex: 1 }],
    message: 'Table 1 has room for 1 of them',
    hasOverflow: true,
  });
});

it.each([
  { guest: bo, expected: 'Swap with Ann Lind' },
  { guest: ada, expected: 'Replace Ann Lind' },
  { guest: ann, expected: 'Table 1, Seat 1' },
])('describes a drop on an occupied seat as $expected', ({ guest, expected }) => {
  const target = { type: 'seat', tableId: table.id, seatIndex: 0, guestId: ann.id } as const;

  expect(previewDrop(seatingPlan, [guest.id], target)?.message).toBe(expected);
});

it('has no preview for a table that was deleted during the drag', () => {
  expect(previewDrop(seatingPlan, [ada.id], { type: 'table', tableId: 'deleted' })).toBeNull();
});
