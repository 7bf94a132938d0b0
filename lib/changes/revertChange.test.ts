import { createGuest, deleteGuests, setRsvpStatus, updateGuest } from '@/lib/guests/guestEdits';
import { getGuestTags } from '@/lib/seating/queries';
import { assignSeat, NO_SEAT } from '@/lib/seating/seatMoves';
import { addTables, deleteTable } from '@/lib/tables/tableEdits';
import { createTag, setGuestsTagged } from '@/lib/tags/tagEdits';
import { FREE_SEAT, SMALL_PLAN } from '@/tests/support/changes';
import { buildCsvImportChange } from '@/tests/support/importFiles';
import type { Change } from '@/types/change';
import type { SeatingPlan } from '@/types/seatingPlan';

import { applyChange } from './applyChange';
import { invertChange } from './invertChange';
import { revertChange } from './revertChange';

const ANN_SEAT = { tableId: 'table-1', seatIndex: 0 };
const MOVE_ANN = assignSeat(SMALL_PLAN, 'ann', FREE_SEAT);

/** Returns SMALL_PLAN after `change`, a later edit, and the reversal of `change`. */
function revertAfter(change: Change, buildLaterEdit: (plan: SeatingPlan) => Change): SeatingPlan {
  const changedPlan = applyChange(SMALL_PLAN, change);
  const currentPlan = applyChange(changedPlan, buildLaterEdit(changedPlan));
  return applyChange(currentPlan, revertChange(currentPlan, change).change);
}

describe('revertChange', () => {
  it('returns the whole inverse when nothing has changed since', () => {
    const change = deleteTable(SMALL_PLAN, 'table-1');

    expect(revertChange(applyChange(SMALL_PLAN, change), change)).toEqual({
      change: invertChange(change),
      isPartial: false,
    });
  });

  it('reverts a move and keeps a later rename', () => {
    const plan = revertAfter(MOVE_ANN, (current) =>
      updateGuest(current, 'ann', { firstName: 'Anna' }),
    );

    expect(plan.guests.ann).toMatchObject({ firstName: 'Anna', ...ANN_SEAT });
  });

  it('keeps a later move of the same guest', () => {
    const laterSeat = { tableId: 'table-2', seatIndex: 0 };

    const plan = revertAfter(MOVE_ANN, (current) => assignSeat(current, 'ann', laterSeat));

    expect(plan.guests.ann).toMatchObject(laterSeat);
  });

  it('does not return a guest to a seat that was taken since', () => {
    const plan = revertAfter(MOVE_ANN, (current) => assignSeat(current, 'cy', ANN_SEAT));

    expect(plan.guests).toMatchObject({ ann: FREE_SEAT, cy: ANN_SEAT });
  });

  it('restores a deleted guest unseated when their seat was taken since', () => {
    const plan = revertAfter(deleteGuests(SMALL_PLAN, ['ann']), (current) =>
      assignSeat(current, 'cy', ANN_SEAT),
    );

    expect(plan.guests).toMatchObject({ ann: NO_SEAT, cy: ANN_SEAT });
  });

  it('reverts a decline without the seat when that was taken since', () => {
    const plan = revertAfter(setRsvpStatus(SMALL_PLAN, ['ann'], 'declined'), (current) =>
      assignSeat(current, 'cy', ANN_SEAT),
    );

    expect(plan.guests).toMatchObject({ ann: { rsvpStatus: 'pending', ...NO_SEAT }, cy: ANN_SEAT });
  });

  it('keeps the imported tag of an imported guest who was seated since', () => {
    const change = buildCsvImportChange('Name,Diet\nEve Marsh,Nut allergy', SMALL_PLAN);
    const guestId = change.operations.find(({ collection }) => collection === 'guests')!.id;

    const plan = revertAfter(change, (current) => assignSeat(current, guestId, FREE_SEAT));

    expect(getGuestTags(plan, guestId)).toMatchObject([{ name: 'Nut allergy' }]);
  });

  it('keeps an added table at which a guest was seated since', () => {
    const plan = revertAfter(
      addTables(SMALL_PLAN, [{}], () => 'added'),
      (current) => assignSeat(current, 'cy', { tableId: 'added', seatIndex: 0 }),
    );

    expect(plan.tables).toHaveProperty('added');
  });

  it('keeps an added tag that was put to use since', () => {
    const plan = revertAfter(createTag(SMALL_PLAN, 'child', { name: 'Child' }), (current) =>
      setGuestsTagged(current, ['cy'], 'child', true),
    );

    expect(plan.tags).toHaveProperty('child');
  });

  it('keeps an added guest who was edited since, with their tags', () => {
    const change = createGuest(SMALL_PLAN, 'eve', { firstName: 'Eve', tagIds: ['vegan'] });

    const plan = revertAfter(change, (current) => updateGuest(current, 'eve', { notes: 'Late' }));

    expect(plan).toMatchObject({
      guests: { eve: { notes: 'Late' } },
      guestTags: { eve_vegan: { tagId: 'vegan' } },
    });
  });
});
