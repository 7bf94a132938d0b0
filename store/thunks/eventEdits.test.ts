import { buildEvent, TEST_EVENT_ID, TEST_USER_ID } from '@/tests/support/builders';
import { buildAddGuestsChange } from '@/tests/support/changes';
import { launchMockDevice } from '@/tests/support/launchMockDevice';

import { createEvent, deleteEvent, restoreEvent, updateEvent } from './eventEdits';
import { dismissFailedChanges } from './failedChanges';
import { selectEvent } from '../selectors/events';

const DETAILS = { name: 'Gala', date: null, venueNote: null };

describe('createEvent', () => {
  it('refuses a free account’s second event', async () => {
    const { store } = await launchMockDevice({ accountPlan: 'free' });

    expect(store.dispatch(createEvent('new', DETAILS))).toBe('eventLimit');
  });

  it('does not count a shared event', async () => {
    const event = { ownerId: 'owner', memberIds: ['owner', TEST_USER_ID] };
    const { store } = await launchMockDevice({ accountPlan: 'free', event });

    expect(store.dispatch(createEvent('new', DETAILS))).toBeNull();
  });

  it('creates nothing when the initial change exceeds the guest limit', async () => {
    const { store } = await launchMockDevice({ accountPlan: 'free' });
    store.dispatch(deleteEvent(buildEvent()));

    expect(store.dispatch(createEvent('new', DETAILS, buildAddGuestsChange(31)))).toBe(
      'guestLimit',
    );
    expect(selectEvent(store.getState(), 'new')).toBeNull();
  });

  it('leaves no stored plan once its refusal is dismissed', async () => {
    const device = await launchMockDevice();
    device.database.sendChange.mockResolvedValueOnce({ status: 'refused', reason: 'eventLimit' });
    device.store.dispatch(createEvent('new', DETAILS));
    await device.drainQueue();

    device.store.dispatch(dismissFailedChanges(device.state.pendingChanges));

    expect(Object.keys(device.state.confirmedPlans)).toEqual([TEST_EVENT_ID]);
  });
});

describe('updateEvent', () => {
  it('keeps another device’s later edit of a different field', async () => {
    const device = await launchMockDevice();
    device.setIsOnline(false);
    device.store.dispatch(updateEvent(TEST_EVENT_ID, DETAILS));
    const serverEvent = buildEvent({ venueNote: 'The Orangery', updatedAt: Date.now() + 1000 });
    device.database.updateServerState({ eventsById: { [TEST_EVENT_ID]: serverEvent } });

    await device.drainQueue();

    expect(selectEvent(device.state, TEST_EVENT_ID)).toMatchObject({
      name: 'Gala',
      venueNote: 'The Orangery',
    });
  });
});

describe('restoreEvent', () => {
  it('cancels a deletion that was never sent', async () => {
    const device = await launchMockDevice();
    device.setIsOnline(false);
    device.store.dispatch(deleteEvent(buildEvent()));

    device.store.dispatch(restoreEvent(buildEvent()));

    expect(device.state.pendingChanges).toEqual([]);
  });

  it('is refused once a free account has created another event', async () => {
    const { store } = await launchMockDevice({ accountPlan: 'free' });
    store.dispatch(deleteEvent(buildEvent()));
    store.dispatch(createEvent('new', DETAILS));

    expect(store.dispatch(restoreEvent(buildEvent()))).toBe('eventLimit');
  });
});
