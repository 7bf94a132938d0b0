import { applyChange } from '@/lib/changes/applyChange';
import { buildChange } from '@/lib/changes/operations';
import { deleteGuests, updateGuest } from '@/lib/guests/guestEdits';
import { getGuestTags } from '@/lib/seating/queries';
import { assignSeat, NO_SEAT } from '@/lib/seating/seatMoves';
import { createTag } from '@/lib/tags/tagEdits';
import { TEST_EVENT_ID, TEST_USER_ID } from '@/tests/support/builders';
import {
  buildAddGuestsChange,
  buildFullPlan,
  FREE_SEAT,
  SMALL_PLAN,
} from '@/tests/support/changes';
import { launchMockDevice } from '@/tests/support/launchMockDevice';

import { stepHistory } from './planEdits';

const VIEWED_EVENT = { ownerId: 'owner', memberIds: ['owner', TEST_USER_ID] };
const SEAT_CY = assignSeat(SMALL_PLAN, 'cy', FREE_SEAT);
const UNDO = stepHistory(TEST_EVENT_ID, 'undo');
const REDO = stepHistory(TEST_EVENT_ID, 'redo');

describe('submitChange', () => {
  it('refuses a viewer', async () => {
    const device = await launchMockDevice({ event: VIEWED_EVENT });

    expect(device.submitEdit(() => SEAT_CY)).toBe('readOnly');
  });

  it('holds a Pro collaborator to a free owner’s guest limit', async () => {
    const device = await launchMockDevice({
      event: { ...VIEWED_EVENT, collaboratorIds: [TEST_USER_ID], ownerPlan: 'free' },
      seatingPlan: buildFullPlan(3, 10),
    });

    expect(device.submitEdit(() => buildAddGuestsChange(1))).toBe('guestLimit');
  });
});

describe('stepHistory', () => {
  it('undoes a change of several commits in one step', async () => {
    const device = await launchMockDevice();
    device.submitEdit(() => buildAddGuestsChange(400));

    device.store.dispatch(UNDO);

    expect(device.seatingPlan).toEqual(SMALL_PLAN);
  });

  it('redoes an undone change', async () => {
    const device = await launchMockDevice();
    device.submitEdit(() => SEAT_CY);
    device.store.dispatch(UNDO);

    device.store.dispatch(REDO);

    expect(device.seatingPlan.guests.cy).toMatchObject(FREE_SEAT);
  });

  it('has nothing to redo after a new edit', async () => {
    const device = await launchMockDevice();
    device.submitEdit(() => SEAT_CY);
    device.store.dispatch(UNDO);

    device.submitEdit(() => buildAddGuestsChange(1));

    expect(device.store.dispatch(REDO)).toBeNull();
  });

  it('undoes a target change and keeps a later one', async () => {
    const device = await launchMockDevice();
    device.submitEdit(() => SEAT_CY);
    device.submitEdit((plan) => updateGuest(plan, 'cy', { notes: 'Late' }));

    device.store.dispatch(stepHistory(TEST_EVENT_ID, 'undo', SEAT_CY));

    expect(device.seatingPlan.guests.cy).toMatchObject({ ...NO_SEAT, notes: 'Late' });
  });

  it('reports an entry that another member’s edit has superseded', async () => {
    const device = await launchMockDevice();
    device.submitEdit((plan) => updateGuest(plan, 'cy', { notes: 'Mine' }));
    await device.drainQueue();
    const serverPlan = applyChange(SMALL_PLAN, updateGuest(SMALL_PLAN, 'cy', { notes: 'Theirs' }));

    device.database.updateServerState({ planByEventId: { [TEST_EVENT_ID]: serverPlan } });

    expect(device.store.dispatch(UNDO)).toMatchObject({ status: 'superseded' });
  });

  it('keeps a new tag when a conflict in an earlier commit of the undo keeps its guest', async () => {
    // A free event deletes one guest per commit.
    const device = await launchMockDevice({ accountPlan: 'free' });
    const guestChange = buildAddGuestsChange(2);
    const guestIds = guestChange.operations.map(({ id }) => id);
    const tagChange = createTag(
      applyChange(SMALL_PLAN, guestChange),
      'child',
      { name: 'Child' },
      guestIds,
    );
    device.submitEdit(() =>
      buildChange('Import', [...guestChange.operations, ...tagChange.operations]),
    );
    await device.drainQueue();
    const importedPlan = device.seatingPlan;
    device.setIsOnline(false);
    device.store.dispatch(UNDO);
    const serverPlan = applyChange(
      importedPlan,
      updateGuest(importedPlan, guestIds[1]!, { notes: 'Theirs' }),
    );

    device.database.updateServerState({ planByEventId: { [TEST_EVENT_ID]: serverPlan } });
    await device.drainQueue();

    expect(getGuestTags(device.seatingPlan, guestIds[1]!)).toMatchObject([{ name: 'Child' }]);
  });

  it('keeps an undo that would exceed the guest limit for later', async () => {
    const device = await launchMockDevice({
      accountPlan: 'free',
      seatingPlan: buildFullPlan(4, 10),
    });
    device.submitEdit((plan) => deleteGuests(plan, ['guest-0']));

    expect(device.store.dispatch(UNDO)).toEqual({ status: 'refused', reason: 'guestLimit' });
    expect(device.state.history[TEST_EVENT_ID]?.undo).toHaveLength(1);
  });
});
