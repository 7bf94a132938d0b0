import {
  buildSeatingPlan,
  buildTable,
  TEST_EVENT_ID,
  TEST_USER_ID,
} from '@/tests/support/builders';
import { launchMockDevice } from '@/tests/support/launchMockDevice';

import { recordExport } from './recordExport';
import { selectLatestExport } from '../selectors/plans';

const VIEWED_EVENT = { ownerId: 'owner', memberIds: ['owner', TEST_USER_ID] };
const FUTURE_TIME = Date.now() + 3_600_000;

describe('recordExport', () => {
  it.each([
    ['an editor’s', {}, 1],
    ['a viewer’s', VIEWED_EVENT, 0],
  ])('makes %s offline export the latest', async (_name, event, queuedCount) => {
    const device = await launchMockDevice({ event });
    device.setIsOnline(false);

    device.store.dispatch(recordExport(TEST_EVENT_ID, 'exported seating'));

    expect(selectLatestExport(device.state, TEST_EVENT_ID)?.content).toBe('exported seating');
    expect(device.state.pendingChanges).toHaveLength(queuedCount);
  });

  it('clears the marker of a table that was written with a clock ahead of this device', async () => {
    const seatingPlan = buildSeatingPlan({ tables: [buildTable({ updatedAt: FUTURE_TIME })] });
    const device = await launchMockDevice({ seatingPlan });

    device.store.dispatch(recordExport(TEST_EVENT_ID, 'exported seating'));

    expect(selectLatestExport(device.state, TEST_EVENT_ID)?.exportedAt).toBe(FUTURE_TIME);
  });

  it('supersedes an export that was recorded with a clock ahead of this device', async () => {
    const device = await launchMockDevice();
    device.database.updateServerState({
      exportByEventId: { [TEST_EVENT_ID]: { exportedAt: FUTURE_TIME, content: 'earlier' } },
    });

    device.store.dispatch(recordExport(TEST_EVENT_ID, 'later'));

    expect(selectLatestExport(device.state, TEST_EVENT_ID)?.content).toBe('later');
  });
});
