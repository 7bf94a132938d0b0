import { range } from 'es-toolkit';

import { getSeatingCounts } from '@/lib/seating/queries';
import { buildGuest, buildSeatingPlan, buildTable } from '@/tests/support/builders';

import { formatSeatingStatus } from './planStatus';

const seatingPlan = buildSeatingPlan({
  tables: [buildTable({ seatCount: 2 })],
  guests: range(6).map(() => buildGuest()),
});
const counts = getSeatingCounts(seatingPlan);
const SAVED_STATE = { canEdit: true, isOnline: true, unsentCount: 0, failedCount: 0 };

it.each([
  [{}, 'Saved'],
  [{ unsentCount: 1 }, 'Saving…'],
  [{ unsentCount: 1, isOnline: false }, 'Will sync'],
  [{ failedCount: 1 }, 'Not saved'],
  [{ canEdit: false }, 'View only'],
])('formats the save state %j as %s', (overrides, expected) => {
  const saveState = { ...SAVED_STATE, ...overrides };

  expect(formatSeatingStatus(counts, saveState)).toBe(`0 of 6 seated · ${expected}`);
});

it('shows the declined count beside the total', () => {
  expect(formatSeatingStatus({ ...counts, declinedCount: 2 }, SAVED_STATE)).toBe(
    '0 of 6 seated · 2 declined · Saved',
  );
});
