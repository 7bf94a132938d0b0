import { randomUUID } from 'node:crypto';

import { range, retry } from 'es-toolkit';

import { FREE_GUEST_LIMIT, MAX_GUEST_COUNT } from '@/constants/limits';
import { getEmulatorAdmin } from '@/dev/backend/emulatorAdmin';
import { COMMIT_RETRY_COUNT, writeEvent } from '@/dev/seed/writeEvent';
import { createGuest, deleteGuests, updateGuest } from '@/lib/guests/guestEdits';
import { assignSeat } from '@/lib/seating/seatMoves';
import { selectEvent } from '@/store/selectors/events';
import { createEvent, deleteEvent, restoreEvent } from '@/store/thunks/eventEdits';
import { retryFailedChanges } from '@/store/thunks/failedChanges';
import { stepHistory } from '@/store/thunks/planEdits';
import { createAccount } from '@/tests/support/accounts';
import { buildAddGuestsChange, buildFullPlan } from '@/tests/support/changes';
import { waitUntil } from '@/tests/support/waitUntil';
import type { AccountPlan } from '@/types/account';
import type { SeatingEvent } from '@/types/event';

import {
  type EmulatorDevice,
  launchDevice,
  openSharedEvent,
  type SharedEvent,
  stopDevices,
  syncDevices,
} from './support/devices';

const FIRST_SEAT = { tableId: 'table-0', seatIndex: 0 };

async function openFreeEvent(guestCount: number): Promise<SharedEvent> {
  return openSharedEvent({
    owner: await createAccount({ plan: 'free' }),
    seatingPlan: buildFullPlan(guestCount, 1),
  });
}

async function writeAccountPlan({ account }: EmulatorDevice, plan: AccountPlan): Promise<void> {
  const profileReference = getEmulatorAdmin().firestore.doc(`users/${account.id}`);
  await retry(() => profileReference.update({ plan }), COMMIT_RETRY_COUNT);
}

async function upgradeAndRetry(device: EmulatorDevice): Promise<void> {
  await writeAccountPlan(device, 'pro');
  await waitUntil(() => device.state.account.profile?.plan === 'pro');
  device.store.dispatch(retryFailedChanges());
}

function getFailureReasons({ state }: EmulatorDevice): unknown[] {
  return state.pendingChanges.map(({ failureReason }) => failureReason);
}

afterEach(stopDevices);

describe('the guest limit', () => {
  /** The owner adds and seats Eve offline while the collaborator takes the last free entry. */
  async function replayGuestOverLimit(): Promise<EmulatorDevice> {
    const { owner, collaborator } = await openFreeEvent(FREE_GUEST_LIMIT - 1);
    owner.setIsOnline(false);
    owner.submitEdit((plan) => createGuest(plan, 'eve', { firstName: 'Eve' }));
    owner.submitEdit((plan) => assignSeat(plan, 'eve', FIRST_SEAT));
    owner.submitEdit((plan) => updateGuest(plan, 'guest-1', { notes: 'Independent' }));
    collaborator.submitEdit(() => buildAddGuestsChange(1));
    await syncDevices(collaborator, owner);
    return owner;
  }

  it('keeps a refused guest with the changes that depend on them', async () => {
    const owner = await replayGuestOverLimit();

    expect(getFailureReasons(owner)).toEqual(['guestLimit', 'guestLimit']);
  });

  it('applies only the changes that do not depend on a refused guest', async () => {
    const owner = await replayGuestOverLimit();

    expect(owner.seatingPlan.guests).toMatchObject({
      'guest-0': FIRST_SEAT,
      'guest-1': { notes: 'Independent' },
    });
  });

  it('saves the refused work on retry after an upgrade', async () => {
    const owner = await replayGuestOverLimit();

    await upgradeAndRetry(owner);

    expect((await syncDevices(owner)).guests.eve).toMatchObject(FIRST_SEAT);
    expect(owner.state.pendingChanges).toEqual([]);
  });

  it('refuses an offline undo of a deletion once the event is full again', async () => {
    const { eventId, owner, collaborator } = await openFreeEvent(FREE_GUEST_LIMIT);
    collaborator.submitEdit((plan) => deleteGuests(plan, ['guest-0']));
    await syncDevices(collaborator, owner);
    collaborator.setIsOnline(false);

    collaborator.store.dispatch(stepHistory(eventId, 'undo'));
    owner.submitEdit(() => buildAddGuestsChange(1));
    await syncDevices(owner, collaborator);

    expect(getFailureReasons(collaborator)).toEqual(['guestLimit']);
  });

  it('frees one entry for each guest of a bulk deletion', async () => {
    const { owner } = await openFreeEvent(FREE_GUEST_LIMIT);

    owner.submitEdit((plan) => deleteGuests(plan, ['guest-0', 'guest-1', 'guest-2']));
    owner.submitEdit(() => buildAddGuestsChange(3));
    const expectedPlan = owner.seatingPlan;

    expect(await syncDevices(owner)).toEqual(expectedPlan);
  });

  it('replays a bulk deletion and an edit that were queued before a downgrade', async () => {
    const { owner } = await openSharedEvent({ seatingPlan: buildFullPlan(4, 10) });
    owner.setIsOnline(false);
    owner.submitEdit((plan) => deleteGuests(plan, ['guest-0', 'guest-1']));
    owner.submitEdit((plan) => assignSeat(plan, 'guest-2', FIRST_SEAT));
    const expectedPlan = owner.seatingPlan;

    await writeAccountPlan(owner, 'free');

    expect(await syncDevices(owner)).toEqual(expectedPlan);
  });

  it('refuses a guest past the technical ceiling on Pro', async () => {
    const { eventId, owner } = await openSharedEvent({});
    const guestIds = range(MAX_GUEST_COUNT).map(String);
    await getEmulatorAdmin().firestore.doc(`events/${eventId}/quotas/guests`).set({ guestIds });

    owner.submitEdit(() => buildAddGuestsChange(1));
    await owner.drainQueue();

    expect(getFailureReasons(owner)).toEqual(['guestCeiling']);
  });
});

describe('the event limit', () => {
  async function replayEventOverLimit(): Promise<EmulatorDevice> {
    const device = await launchDevice(await createAccount({ plan: 'free' }), randomUUID());
    device.setIsOnline(false);
    device.store.dispatch(
      createEvent(device.eventId, { name: 'Gala', date: null, venueNote: null }),
    );
    await device.openEvent();
    device.submitEdit(() => buildAddGuestsChange(2));
    await writeEvent({ owner: device.account });
    await device.drainQueue();
    return device;
  }

  it('keeps a refused event with its changes', async () => {
    const device = await replayEventOverLimit();

    expect(getFailureReasons(device)).toEqual(['eventLimit', 'eventLimit']);
    expect(selectEvent(device.state, device.eventId)).toBeNull();
  });

  it('saves the refused event on retry after an upgrade', async () => {
    const device = await replayEventOverLimit();

    await upgradeAndRetry(device);

    expect(Object.keys((await syncDevices(device)).guests)).toHaveLength(2);
  });

  it('refuses a restore after another device created an event', async () => {
    const { eventId, owner } = await openFreeEvent(1);
    const event = selectEvent(owner.state, eventId) as SeatingEvent;
    owner.store.dispatch(deleteEvent(event));
    await owner.drainQueue();
    owner.setIsOnline(false);

    owner.store.dispatch(restoreEvent(event));
    await writeEvent({ owner: owner.account });
    await owner.drainQueue();

    expect(getFailureReasons(owner)).toEqual(['eventLimit']);
  });
});
