import type { AccountPlan } from '@/types/account';
import type { SeatingEvent } from '@/types/event';
import type { SeatingPlan } from '@/types/seatingPlan';

import { buildEvent, buildUserProfile, TEST_EVENT_ID, TEST_USER_ID } from './builders';
import { SMALL_PLAN } from './changes';
import { createMockDatabase, type MockDatabase } from './mocks/database';
import { TestDevice } from './TestDevice';

export type MockDevice = TestDevice<MockDatabase>;

interface MockDeviceOptions {
  accountPlan?: AccountPlan;
  event?: Partial<SeatingEvent>;
  seatingPlan?: SeatingPlan;
}

const runningDevices: MockDevice[] = [];

afterEach(() => Promise.all(runningDevices.splice(0).map((device) => device.stopApp())));

/** Launches a device on the mock database with its event open and stored, until the test ends. */
export async function launchMockDevice({
  accountPlan = 'pro',
  event,
  seatingPlan = SMALL_PLAN,
}: MockDeviceOptions = {}): Promise<MockDevice> {
  const database = createMockDatabase({
    profile: buildUserProfile({ plan: accountPlan }),
    events: [buildEvent(event)],
    planByEventId: { [TEST_EVENT_ID]: seatingPlan },
  });
  const device = new TestDevice(database, TEST_USER_ID, TEST_EVENT_ID);
  runningDevices.push(device);
  await device.launchApp();
  await device.openEvent();
  await device.sessionManager.flushStorage();
  return device;
}
