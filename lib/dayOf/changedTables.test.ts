import { applyChange } from '@/lib/changes/applyChange';
import { buildChange, buildUpdateOperation } from '@/lib/changes/operations';
import { deleteGuests, setCheckedIn, updateGuest } from '@/lib/guests/guestEdits';
import { assignSeat } from '@/lib/seating/seatMoves';
import { buildExportedPlan, buildSmallPlan } from '@/tests/support/exportFixtures';
import type { Change } from '@/types/change';

import { getChangedTableIds } from './changedTables';

const EXPORTED_AT = 5000;
const plan = buildSmallPlan();
const exportedPlan = buildExportedPlan(plan);

function getChangedIds(change: Change, updatedAt: number): string[] {
  const editedPlan = applyChange(plan, change, { updatedAt, updatedBy: 'user-2' });
  return [...getChangedTableIds(editedPlan, exportedPlan, EXPORTED_AT)].sort();
}

describe('getChangedTableIds', () => {
  it('marks a table written after the export whose exported fields are equal', () => {
    const operation = buildUpdateOperation('tables', plan.tables['table-3']!, { isReserved: true });

    expect(getChangedIds(buildChange('Reserve', [operation]), EXPORTED_AT + 1)).toEqual([
      'table-3',
    ]);
  });

  it.each([
    [
      'seat move',
      assignSeat(plan, 'ann', { tableId: 'table-3', seatIndex: 0 }),
      ['table-2', 'table-3'],
    ],
    [
      'swap at one table',
      assignSeat(plan, 'ann', { tableId: 'table-2', seatIndex: 0 }),
      ['table-2'],
    ],
    ['rename', updateGuest(plan, 'dev', { lastName: 'Roy' }), ['table-10']],
    ['added tag', updateGuest(plan, 'bo', { addedTagIds: ['nuts'] }), ['table-2']],
    ['removed tag', updateGuest(plan, 'dev', { removedTagIds: ['vegan'] }), ['table-10']],
    ['deletion', deleteGuests(plan, ['elio']), ['table-10']],
  ])('marks the tables of a %s that is timestamped before the export', (_, change, expectedIds) => {
    expect(getChangedIds(change, EXPORTED_AT - 1)).toEqual(expectedIds);
  });

  it.each([
    ['a check-in', setCheckedIn(plan, ['ann'], true)],
    ['a note', updateGuest(plan, 'ann', { notes: 'Arrives late' })],
    ['a renamed unseated guest', updateGuest(plan, 'kit', { firstName: 'Kitty' })],
  ])('marks nothing for %s', (_, change) => {
    expect(getChangedIds(change, EXPORTED_AT + 1)).toEqual([]);
  });
});
