import { noop } from 'es-toolkit';

import { updateGuest } from '@/lib/guests/guestEdits';
import { launchMockDevice, type MockDevice } from '@/tests/support/launchMockDevice';
import { createMockStorage } from '@/tests/support/mocks/storage';

import { SEND_TIMEOUT_MS } from './startReplay';
import { createEvent } from '../thunks/eventEdits';

const HOUR_MS = 3_600_000;

let device: MockDevice;

function editNotes(notes = 'Arrives late'): void {
  device.submitEdit((plan) => updateGuest(plan, 'ann', { notes }));
}

function getSentValues(fieldName: 'sequenceNumber' | 'createdAt'): number[] {
  return device.database.sendChange.mock.calls.map(([, change]) => change[fieldName]);
}

beforeEach(async () => {
  device = await launchMockDevice();
  jest.useFakeTimers({ doNotFake: ['setInterval', 'clearInterval'] });
});

afterEach(() => {
  jest.useRealTimers();
});

describe('replay', () => {
  it('sends offline changes in order on reconnection', async () => {
    device.setIsOnline(false);
    ['One', 'Two', 'Three'].forEach(editNotes);
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    expect(getSentValues('sequenceNumber')).toEqual([]);

    device.setIsOnline(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(getSentValues('sequenceNumber')).toEqual([1, 2, 3]);
  });

  it('sends a change again with the same sequence number after a timeout', async () => {
    device.database.sendChange.mockReturnValueOnce(new Promise(noop));
    editNotes();

    await jest.advanceTimersByTimeAsync(SEND_TIMEOUT_MS + 500);

    expect(getSentValues('sequenceNumber')).toEqual([1, 1]);
    expect(device.state.pendingChanges).toEqual([]);
  });

  it('doubles the delay after each failure', async () => {
    device.database.sendChange.mockRejectedValue(new Error('unavailable'));
    editNotes();

    await jest.advanceTimersByTimeAsync(500 + 1000 + 2000 + 3999);

    expect(getSentValues('sequenceNumber')).toEqual([1, 1, 1, 1]);
  });

  it('keeps a change queued after a failure', async () => {
    device.database.sendChange.mockRejectedValue(new Error('unavailable'));
    editNotes();

    await jest.advanceTimersByTimeAsync(0);

    expect(device.state.pendingChanges).toMatchObject([{ status: 'queued' }]);
  });

  it('keeps showing an acknowledged change until a snapshot includes it', async () => {
    device.database.sendChange.mockResolvedValue({ status: 'committed', conflicts: [] });
    editNotes();
    await jest.advanceTimersByTimeAsync(0);

    device.database.updateServerState({});

    expect(device.state.pendingChanges).toMatchObject([{ status: 'sent' }]);
    expect(device.seatingPlan.guests.ann?.notes).toBe('Arrives late');
  });
});

describe('the clock offset', () => {
  it('caps an edit’s time when the device clock was set forward offline', async () => {
    device.setIsOnline(false);
    device.clockSkewMs = HOUR_MS;
    editNotes();

    device.setIsOnline(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(getSentValues('createdAt')).toEqual([Date.now()]);
  });

  it('follows a device clock that was set while the app was in the background', async () => {
    device.clockSkewMs = HOUR_MS;
    device.sessionManager.notifyAppResumed();
    await jest.advanceTimersByTimeAsync(0);

    editNotes();
    await jest.advanceTimersByTimeAsync(0);

    expect(getSentValues('createdAt')).toEqual([Date.now()]);
  });

  it('does not delay an edit for the measurement after a return to the foreground', async () => {
    device.database.fetchServerTime.mockReturnValue(new Promise(() => {}));
    device.sessionManager.notifyAppResumed();

    editNotes();
    await jest.advanceTimersByTimeAsync(0);

    expect(getSentValues('sequenceNumber')).toEqual([1]);
  });

  it('corrects an edit that was made before the first measurement', async () => {
    device.clockSkewMs = -HOUR_MS;
    device.database.fetchServerTime.mockRejectedValueOnce(new Error('unavailable'));
    await device.restartApp(createMockStorage());
    const editTime = Date.now();

    device.store.dispatch(createEvent('new', { name: 'Gala', date: null, venueNote: null }));
    await jest.advanceTimersByTimeAsync(500);

    expect(getSentValues('createdAt')).toEqual([editTime]);
  });
});

describe('listeners', () => {
  it('subscribes to a new event only once the server lists it', async () => {
    const { subscribeToPlan } = device.database;
    device.setIsOnline(false);
    device.eventId = 'new';
    device.store.dispatch(createEvent('new', { name: 'Gala', date: null, venueNote: null }));
    await device.openEvent();
    expect(subscribeToPlan).not.toHaveBeenCalledWith('new', expect.anything());

    device.setIsOnline(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(subscribeToPlan).toHaveBeenCalledWith('new', expect.anything());
  });

  it('resumes a stored plan from its last commit time after a restart', async () => {
    const lastCommitTime = device.state.lastCommitTimes[device.eventId];

    await device.restartApp();

    expect(
      device.database.subscribeToPlan.mock.calls.map((call) => call[1].lastCommitTime),
    ).toEqual([null, lastCommitTime]);
  });

  it('requests every record of an event that returns after its removal', async () => {
    const { database } = device;
    const { eventsById } = database.getServerState();

    database.updateServerState({ eventsById: {} });
    database.updateServerState({ eventsById });

    expect(database.subscribeToPlan.mock.calls[1]?.[1].lastCommitTime).toBeNull();
  });

  it('subscribes again after a listener error', async () => {
    const { subscribeToPlan } = device.database;

    subscribeToPlan.mock.calls[0]?.[1].onError(new Error('permission-denied'));
    await jest.advanceTimersByTimeAsync(500);

    expect(subscribeToPlan).toHaveBeenCalledTimes(2);
  });
});
