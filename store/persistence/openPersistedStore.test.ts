import { updateGuest } from '@/lib/guests/guestEdits';
import { buildAddGuestsChange, buildFullPlan } from '@/tests/support/changes';
import { launchMockDevice, type MockDevice } from '@/tests/support/launchMockDevice';

async function launchOfflineWithNewGuests(guestCount: number, notes = ''): Promise<MockDevice> {
  const device = await launchMockDevice();
  device.setIsOnline(false);
  device.submitEdit(() => buildAddGuestsChange(guestCount, { notes }));
  await device.sessionManager.flushStorage();
  return device;
}

async function launchWithFailedWrite(): Promise<MockDevice> {
  const device = await launchOfflineWithNewGuests(1);
  const multiSet = jest.spyOn(device.storage, 'multiSet').mockRejectedValue(new Error('full'));
  device.submitEdit(() => buildAddGuestsChange(2));
  await device.sessionManager.flushStorage();
  multiSet.mockRestore();
  return device;
}

async function restartWithEditedStorage(
  device: MockDevice,
  text: string,
  replacement: string,
): Promise<void> {
  const storage = device.storage.clone();
  for (const [key, value] of await storage.multiGet([...(await storage.getAllKeys())])) {
    await storage.setItem(key, (value ?? '').replace(text, replacement));
  }
  device.database.subscribeToPlan.mockReturnValue(jest.fn());
  await device.restartApp(storage);
}

describe('the persisted store', () => {
  it('restores 2,000 guests queued offline, which exceed Android’s limit for one value', async () => {
    const device = await launchOfflineWithNewGuests(2000, '🌹名'.repeat(120));
    const expectedPlan = device.seatingPlan;

    await device.restartApp();

    expect(Buffer.byteLength(device.storage.dumpValues())).toBeGreaterThan(2 * 1024 * 1024);
    expect(device.seatingPlan).toEqual(expectedPlan);
  });

  it('restores a queue of small and large changes in order', async () => {
    const device = await launchOfflineWithNewGuests(1);
    for (let index = 0; index < 50; index += 1) {
      device.submitEdit(() => buildAddGuestsChange(index % 24 === 0 ? 10 : 1));
      await device.sessionManager.flushStorage();
    }
    const expectedChanges = device.state.pendingChanges;

    await device.restartApp();

    expect(device.state.pendingChanges).toEqual(expectedChanges);
  });

  it('writes a queued change before the next timer tick', async () => {
    const device = await launchOfflineWithNewGuests(1);

    device.submitEdit((plan) => updateGuest(plan, 'ann', { notes: 'Arrives late' }));
    await new Promise(setImmediate);

    expect(device.storage.dumpValues()).toContain('Arrives late');
  });

  it('rewrites under a tenth of a 2,000-guest plan for a synced edit after a restart', async () => {
    const device = await launchMockDevice({ seatingPlan: buildFullPlan(200, 10) });
    await device.restartApp();
    await device.sessionManager.flushStorage();
    const multiSet = jest.spyOn(device.storage, 'multiSet');

    device.submitEdit((plan) => updateGuest(plan, 'guest-0', { notes: 'Arrives late' }));
    await device.drainQueue();
    await device.sessionManager.flushStorage();

    expect(multiSet.mock.calls.join().length).toBeLessThan(device.storage.dumpValues().length / 10);
  });

  it('removes the chunks that it replaces', async () => {
    const device = await launchOfflineWithNewGuests(1);

    await device.drainQueue();
    await device.sessionManager.flushStorage();

    expect(device.storage.dumpValues()).not.toContain('Add 1 guest');
  });

  it('keeps the previous contents when a write stops before the manifest', async () => {
    const device = await launchOfflineWithNewGuests(1);
    jest.spyOn(device.storage, 'setItem').mockRejectedValue(new Error('process killed'));
    device.submitEdit(() => buildAddGuestsChange(2));
    await device.sessionManager.flushStorage();

    await device.restartApp();

    expect(device.state.pendingChanges).toMatchObject([{ description: 'Add 1 guest' }]);
  });

  it('reports a write that exceeds the database’s capacity', async () => {
    const device = await launchOfflineWithNewGuests(2000, '名'.repeat(1000));

    expect(device.state.session.hasStorageWriteFailed).toBe(true);
  });

  it('repeats a failed write on the next flush', async () => {
    const device = await launchWithFailedWrite();

    await device.sessionManager.flushStorage();

    expect(device.storage.dumpValues()).toContain('Add 2 guests');
  });

  it('clears the report of a failed write once one succeeds', async () => {
    const device = await launchWithFailedWrite();

    await device.sessionManager.flushStorage();

    expect(device.state.session.hasStorageWriteFailed).toBe(false);
  });

  it.each([
    ['another version', '"version":1', '"version":2'],
    ['an invalid queue', '"status":"queued"', '"status":7'],
  ])('does not open storage with %s', async (_name, text, replacement) => {
    const device = await launchOfflineWithNewGuests(1);

    await restartWithEditedStorage(device, text, replacement);

    expect(device.sessionManager.getStatus()).toEqual({ type: 'storageFailed' });
  });

  it('drops an invalid copy of the server’s plan and keeps the queue', async () => {
    const device = await launchOfflineWithNewGuests(1);

    await restartWithEditedStorage(device, '"shape":"round"', '"shape":7');

    expect(device.state.confirmedPlans).toEqual({});
    expect(device.state.pendingChanges).toHaveLength(1);
  });

  it('requests every record of a plan whose stored copy is invalid', async () => {
    const device = await launchMockDevice();

    await restartWithEditedStorage(device, '"shape":"round"', '"shape":7');

    expect(device.database.subscribeToPlan.mock.calls[1]?.[1].lastCommitTime).toBeNull();
  });
});
