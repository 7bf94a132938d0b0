import { range } from 'es-toolkit';

import { getSeatingCounts } from '@/lib/seating/queries';
import { buildGuest, buildSeatingPlan, buildTable } from '@/tests/support/builders';

import { formatSeatingStatus } from './planStatus';

const seatingPlan = buildSeatingPlan({
  tables: [buildTable({ seatCount: 2 })],
  guests: [...range(5).map(() => buildGuest()), buildGuest({ rsvpStatus: 'declined' })],
});
const counts = getSeatingCounts(seatingPlan);

it.each([
  [{}, 'Saved'],
  [{ unsentCount: 1 }, 'Saving…'],
  [{ unsentCount: 1, isOnline: false }, 'Will sync'],
  [{ failedCount: 1 }, 'Not saved'],
  [{ canEdit: false }, 'View only'],
])('formats the save state %j as %s', (overrides, expected) => {
  const saveState = { canEdit: true, isOnline: true, unsentCount: 0, failedCount: 0, ...overrides };

  expect(formatSeatingStatus(counts, saveState)).toBe(`0 of 6 seated · ${expected}`);
});
