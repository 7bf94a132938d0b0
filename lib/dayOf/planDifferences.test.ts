import { applyChange } from '@/lib/changes/applyChange';
import { invertChange } from '@/lib/changes/invertChange';
import { buildChange, buildUpdateOperation } from '@/lib/changes/operations';
import {
  createGuest,
  deleteGuests,
  setCheckedIn,
  setRsvpStatus,
  updateGuest,
} from '@/lib/guests/guestEdits';
import { assignSeat, unseatGuests } from '@/lib/seating/seatMoves';
import { addTables, deleteTable, moveTable } from '@/lib/tables/tableEdits';
import { createTestId } from '@/tests/support/builders';
import { buildExportedPlan, buildSmallPlan } from '@/tests/support/exportFixtures';
import type { Change } from '@/types/change';

import { countPlanDifferences, getPlanDifferences } from './planDifferences';

const plan = buildSmallPlan();
const exportedPlan = buildExportedPlan(plan);
const seatMove = assignSeat(plan, 'ann', { tableId: 'table-3', seatIndex: 0 });
const tagChange = updateGuest(plan, 'dev', { addedTagIds: ['nuts'], removedTagIds: ['vegan'] });
const newGuest = createGuest(plan, 'zoe', { firstName: 'Zoe', tagIds: ['vegan'] });
const tableEdit = buildChange('Edit table', [
  buildUpdateOperation('tables', plan.tables['table-2']!, { label: 'Family', seatCount: 10 }),
]);

function getDescriptions(change: Change, includesTags = true): string[] {
  return getPlanDifferences(applyChange(plan, change), exportedPlan, includesTags).map(
    ({ description }) => description,
  );
}

describe('getPlanDifferences', () => {
  it.each([
    ['Ann Lind: Table 2 → Table 3', seatMove],
    [
      'Ann Lind: Seat 3 → Seat 8 at Table 2',
      assignSeat(plan, 'ann', { tableId: 'table-2', seatIndex: 7 }),
    ],
    ['Ann Lind: Table 2 → not seated', unseatGuests(plan, ['ann'])],
    ['Anna Lind: was Ann Lind', updateGuest(plan, 'ann', { firstName: 'Anna' })],
    ['Dev Rao: now Nut allergy; no longer Vegan', tagChange],
    ['Zoe added: not seated; Vegan', newGuest],
    ['Morag Fraser added: not seated', setRsvpStatus(plan, ['morag'], 'attending')],
    ['Bo Lind isn’t coming (was at Table 2)', setRsvpStatus(plan, ['bo'], 'declined')],
    ['Bo Lind removed (was at Table 2)', deleteGuests(plan, ['bo'])],
    ['Table 3 removed', deleteTable(plan, 'table-3')],
    ['Table 11 added, with 8 seats', addTables(plan, [{}], createTestId)],
    ['Table 3: moved in the room', moveTable(plan, 'table-3', { x: 900, y: 0 })],
    ['Table 2: now called Family; 8 → 10 seats', tableEdit],
  ])('describes "%s"', (expectedDescription, change) => {
    expect(getDescriptions(change)).toEqual([expectedDescription]);
  });

  it.each([
    ['Dev Rao: tags changed', tagChange],
    ['Zoe added: not seated', newGuest],
  ])('describes "%s" when includesTags is false', (expectedDescription, change) => {
    expect(getDescriptions(change, false)).toEqual([expectedDescription]);
  });

  it('ignores check-ins', () => {
    expect(getDescriptions(setCheckedIn(plan, ['ann'], true))).toEqual([]);
  });
});

describe('countPlanDifferences', () => {
  it('counts a deleted table and each guest that it unseated', () => {
    expect(
      countPlanDifferences(applyChange(plan, deleteTable(plan, 'table-2')), exportedPlan),
    ).toBe(4);
  });

  it('counts nothing after an edit is undone', () => {
    const restoredPlan = applyChange(applyChange(plan, seatMove), invertChange(seatMove));

    expect(countPlanDifferences(restoredPlan, exportedPlan)).toBe(0);
  });
});
