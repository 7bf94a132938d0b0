import { delay, noop } from 'es-toolkit';

import { assignSeat } from '@/lib/seating/seatMoves';
import { TEST_USER_ID } from '@/tests/support/builders';
import { FREE_SEAT, SMALL_PLAN } from '@/tests/support/changes';
import { launchMockDevice, type MockDevice } from '@/tests/support/launchMockDevice';
import { createMockAuth } from '@/tests/support/mocks/auth';

/** Returns a signed-in device that is offline with one unsent change. */
async function launchWithUnsentChange(auth = createMockAuth()): Promise<MockDevice> {
  const device = await launchMockDevice();
  device.auth = auth;
  await device.restartApp();
  device.setIsOnline(false);
  device.submitEdit((plan) => assignSeat(plan, 'cy', FREE_SEAT));
  await device.sessionManager.flushStorage();
  return device;
}

async function restartWithFailedRead(device: MockDevice): Promise<void> {
  const storage = device.storage.clone();
  jest.spyOn(storage, 'multiGet').mockRejectedValue(new Error('disk I/O error'));
  await device.restartApp(storage);
  jest.mocked(storage.multiGet).mockRestore();
}

describe('a start before Firebase Auth reports', () => {
  async function restartWithSilentAuth(): Promise<MockDevice> {
    const device = await launchWithUnsentChange();
    device.auth = { ...device.auth, subscribeToUserId: () => noop };
    await device.restartApp();
    return device;
  }

  it('opens the stored plan', async () => {
    expect((await restartWithSilentAuth()).seatingPlan.guests.cy).toMatchObject(FREE_SEAT);
  });

  it('sends nothing', async () => {
    const device = await restartWithSilentAuth();

    device.setIsOnline(true);
    await delay(0);

    expect(device.database.sendChange).not.toHaveBeenCalled();
  });
});

describe('signing out', () => {
  it('keeps unsent changes for the user’s return when it is involuntary', async () => {
    const auth = createMockAuth();
    const device = await launchWithUnsentChange(auth);
    await auth.signOut();
    await device.sessionManager.openSession();
    expect(device.state.session.userId).toBeNull();

    await auth.signInWithCode('maya@example.com', '123456');
    await device.sessionManager.openSession();

    expect(device.state.pendingChanges).toHaveLength(1);
  });

  it('does not hand one user’s changes to the next', async () => {
    const device = await launchWithUnsentChange();

    device.auth = createMockAuth('user-2');
    await device.restartApp();

    expect(device.state).toMatchObject({ session: { userId: 'user-2' }, pendingChanges: [] });
  });

  it('leaves storage empty when it is deliberate', async () => {
    const device = await launchWithUnsentChange();

    await device.sessionManager.signOutAndWipe(TEST_USER_ID);

    expect(await device.storage.getAllKeys()).toEqual([]);
  });
});

describe('reading storage', () => {
  it('opens no store and writes nothing after a failed read', async () => {
    const device = await launchWithUnsentChange();
    const expectedValues = device.storage.dumpValues();

    await restartWithFailedRead(device);

    expect(device.sessionManager.getStatus()).toEqual({ type: 'storageFailed' });
    expect(device.storage.dumpValues()).toBe(expectedValues);
  });

  it('recovers unsent changes when a failed read is retried', async () => {
    const device = await launchWithUnsentChange();
    await restartWithFailedRead(device);

    await device.sessionManager.openSession();

    expect(device.state.pendingChanges).toHaveLength(1);
  });

  it('starts from the server’s copy after a reset', async () => {
    const device = await launchWithUnsentChange();
    await restartWithFailedRead(device);

    await device.sessionManager.resetStorage();
    await device.openEvent();

    expect(device.seatingPlan).toEqual(SMALL_PLAN);
  });

  it('waits for a read that takes a minute', async () => {
    const device = await launchWithUnsentChange();
    await device.stopApp();
    const { multiGet } = device.storage;
    device.storage.multiGet = (keys) => delay(60_000).then(() => multiGet(keys));
    jest.useFakeTimers();

    await Promise.all([device.launchApp(), jest.advanceTimersByTimeAsync(61_000)]);
    jest.useRealTimers();

    expect(device.state.pendingChanges).toHaveLength(1);
  });
});
