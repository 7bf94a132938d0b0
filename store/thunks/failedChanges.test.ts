import { TEST_EVENT_ID } from '@/tests/support/builders';
import { buildAddGuestsChange, buildFullPlan } from '@/tests/support/changes';
import { launchMockDevice } from '@/tests/support/launchMockDevice';

import { retryFailedChanges } from './failedChanges';

describe('retryFailedChanges', () => {
  it('leaves a change failed while it would still exceed the guest limit', async () => {
    const device = await launchMockDevice({ accountPlan: 'free' });
    device.database.sendChange.mockResolvedValueOnce({ status: 'refused', reason: 'guestLimit' });
    device.submitEdit(() => buildAddGuestsChange(1));
    device.database.updateServerState({ planByEventId: { [TEST_EVENT_ID]: buildFullPlan(3, 10) } });
    await device.drainQueue();

    expect(device.store.dispatch(retryFailedChanges())).toMatchObject({ reason: 'guestLimit' });
    expect(device.state.pendingChanges).toMatchObject([{ status: 'failed' }]);
  });
});
