import { buildLocalPlan } from '@/lib/changes/localPlan';
import { isPlanChange } from '@/lib/changes/pendingChanges';
import { updateGuest } from '@/lib/guests/guestEdits';
import { assignSeat } from '@/lib/seating/seatMoves';
import { buildGuest, TEST_USER_ID } from '@/tests/support/builders';
import { FREE_SEAT, SMALL_PLAN } from '@/tests/support/changes';
import { launchMockDevice, type MockDevice } from '@/tests/support/launchMockDevice';
import type { SeatingPlan } from '@/types/seatingPlan';

import { receivePlanSnapshot } from './thunks/serverUpdates';

describe('a snapshot that confirms the first of two queued changes', () => {
  let device: MockDevice;

  function confirmFirstChange(otherGuests: SeatingPlan['guests']): void {
    const change = device.state.pendingChanges.find(isPlanChange)!;
    const serverPlan = buildLocalPlan(SMALL_PLAN, [change], TEST_USER_ID);
    device.store.dispatch(
      receivePlanSnapshot(device.eventId, {
        isComplete: false,
        recordUpdates: { ...serverPlan, guests: { ...serverPlan.guests, ...otherGuests } },
        lastCommitTime: change.createdAt,
        latestExport: null,
        cursors: [{ ...change, conflicts: [] }],
      }),
    );
  }

  beforeEach(async () => {
    device = await launchMockDevice();
    device.setIsOnline(false);
    device.submitEdit((plan) => assignSeat(plan, 'cy', FREE_SEAT));
    device.submitEdit((plan) => updateGuest(plan, 'ann', { notes: 'Late' }));
  });

  it('keeps the identity of the local plan', () => {
    const expectedPlan = device.seatingPlan;

    confirmFirstChange({});

    expect(device.seatingPlan).toBe(expectedPlan);
  });

  it('stores the local plan’s own record as the confirmed one', () => {
    confirmFirstChange({});

    expect(device.state.confirmedPlans[device.eventId]?.guests.cy).toBe(
      device.seatingPlan.guests.cy,
    );
  });

  it('merges an edit by another member with the remaining change', () => {
    confirmFirstChange({ di: buildGuest({ id: 'di', notes: 'Vegan' }) });

    expect(device.seatingPlan.guests).toMatchObject({
      ann: { notes: 'Late' },
      cy: FREE_SEAT,
      di: { notes: 'Vegan' },
    });
  });
});
