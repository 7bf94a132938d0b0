import { isEqual, mapValues, omit } from 'es-toolkit';
import { disableNetwork, setLogLevel } from 'firebase/firestore';

import { type EventSeed, writeEvent } from '@/dev/seed/writeEvent';
import type { FirebaseClient } from '@/services/firebase/client';
import { createDatabaseService } from '@/services/firebase/database';
import { closeClients, signInClient } from '@/tests/integration/support/signInClient';
import { createAccount } from '@/tests/support/accounts';
import { readServerPlan } from '@/tests/support/readServerPlan';
import { TestDevice } from '@/tests/support/TestDevice';
import { waitUntil } from '@/tests/support/waitUntil';
import type { UserProfile } from '@/types/account';
import type { SeatingPlan, Table } from '@/types/seatingPlan';

const IDLE_TIMEOUT_MS = 10_000;

// The SDK logs every denial and dropped connection, which these tests cause on purpose.
setLogLevel('silent');

/** A TestDevice on the emulators. */
export class EmulatorDevice extends TestDevice {
  readonly client: FirebaseClient;
  readonly account: UserProfile;

  constructor(client: FirebaseClient, account: UserProfile, eventId: string) {
    super(createDatabaseService(client), account.id, eventId);
    this.client = client;
    this.account = account;
  }

  /**
   * The emulator intermittently corrupts the gRPC listen stream that Node clients use
   * (firebase/firebase-tools#8654), so a device whose state stops changing reconnects.
   */
  override async launchApp(): Promise<void> {
    await super.launchApp();
    const { store, stopApp } = this;
    const idleTimer = setInterval(() => {
      if (store.getState().session.isOnline) void this.database.reconnect();
    }, IDLE_TIMEOUT_MS) as unknown as NodeJS.Timeout;
    const unsubscribe = store.subscribe(() => idleTimer.refresh());
    this.stopApp = () => {
      unsubscribe();
      clearInterval(idleTimer);
      return stopApp();
    };
  }

  /** Going offline also closes the listeners' connection; the app reopens it itself. */
  override setIsOnline(isOnline: boolean): void {
    if (!isOnline) void disableNetwork(this.client.firestore);
    super.setIsOnline(isOnline);
  }
}

export interface SharedEvent {
  eventId: string;
  owner: EmulatorDevice;
  collaborator: EmulatorDevice;
}

const runningDevices: EmulatorDevice[] = [];

/** Launches a device, and waits for its account and its clock offset. */
export async function launchDevice(
  account: UserProfile,
  eventId: string,
  clockSkewMs = 0,
): Promise<EmulatorDevice> {
  const device = new EmulatorDevice(await signInClient(account), account, eventId);
  runningDevices.push(device);
  device.clockSkewMs = clockSkewMs;
  await device.launchApp();
  await waitUntil(
    () => device.state.events.isLoaded && device.state.account.clockOffsetMs !== null,
  );
  return device;
}

/** Writes an event, and opens it on the devices of its owner and of a collaborator. */
export async function openSharedEvent(seed: Partial<EventSeed>): Promise<SharedEvent> {
  const ownerAccount = seed.owner ?? (await createAccount());
  const collaboratorAccount = await createAccount();
  const eventId = await writeEvent({
    ...seed,
    owner: ownerAccount,
    collaborators: [collaboratorAccount],
  });
  const [owner, collaborator] = await Promise.all([
    launchDevice(ownerAccount, eventId),
    launchDevice(collaboratorAccount, eventId),
  ]);
  await Promise.all([owner.openEvent(), collaborator.openEvent()]);
  return { eventId, owner, collaborator };
}

/** Returns the server's plan as a client holds it: without the tables' seat maps. */
async function readServerRecords(eventId: string): Promise<SeatingPlan> {
  const serverPlan = await readServerPlan(eventId);
  const tables = mapValues(serverPlan.tables, (table) =>
    omit(table as Table & { guestIdBySeatIndex: object }, ['guestIdBySeatIndex']),
  );
  return { ...serverPlan, tables };
}

/** Drains the queues of `devices` in order, and returns the server's plan once they all hold it. */
export async function syncDevices(
  ...devices: [EmulatorDevice, ...EmulatorDevice[]]
): Promise<SeatingPlan> {
  for (const device of devices) await device.drainQueue();
  const serverPlan = await readServerRecords(devices[0].eventId);
  for (const device of devices) {
    const getConfirmedPlan = () => device.state.confirmedPlans[device.eventId];
    await waitUntil(() => isEqual(getConfirmedPlan(), serverPlan), 30_000).finally(() =>
      expect(getConfirmedPlan()).toEqual(serverPlan),
    );
  }
  return serverPlan;
}

/** Stops every device. Pass it to `afterEach` or `afterAll`. */
export async function stopDevices(): Promise<void> {
  await Promise.all(runningDevices.splice(0).map((device) => device.stopApp()));
  await closeClients();
}
