import { assignSeat } from '@/lib/seating/seatMoves';
import { callFunction } from '@/services/firebase/callFunction';
import { selectEvent, selectEvents } from '@/store/selectors/events';
import { deleteEvent, restoreEvent } from '@/store/thunks/eventEdits';
import { FREE_SEAT, SMALL_PLAN } from '@/tests/support/changes';
import { waitUntil } from '@/tests/support/waitUntil';
import type { SeatingEvent } from '@/types/event';

import { type EmulatorDevice, openSharedEvent, stopDevices, syncDevices } from './support/devices';

let eventId: string;
let owner: EmulatorDevice;
let collaborator: EmulatorDevice;

function removeCollaborator(): Promise<null> {
  return callFunction(owner.client, 'removeMember', { eventId, userId: collaborator.account.id });
}

async function deleteOwnEvent(): Promise<SeatingEvent> {
  const event = selectEvent(owner.state, eventId) as SeatingEvent;
  owner.store.dispatch(deleteEvent(event));
  await owner.drainQueue();
  return event;
}

beforeEach(async () => {
  ({ eventId, owner, collaborator } = await openSharedEvent({ seatingPlan: SMALL_PLAN }));
});

afterEach(stopDevices);

describe('losing access', () => {
  describe.each([
    ['removal', removeCollaborator],
    ['deletion', deleteOwnEvent],
  ])('by %s', (_name, revokeAccess) => {
    async function loseAccess(): Promise<void> {
      await revokeAccess();
      await waitUntil(() => selectEvents(collaborator.state).length === 0);
    }

    it('purges the member’s stored copy', async () => {
      await collaborator.sessionManager.flushStorage();
      expect(collaborator.storage.dumpValues()).toContain('"Ann"');

      await loseAccess();
      await collaborator.sessionManager.flushStorage();

      expect(collaborator.storage.dumpValues()).not.toContain('"Ann"');
    });

    it('notifies the member', async () => {
      await loseAccess();

      expect(collaborator.state.notices).toEqual([
        { type: 'eventRemoved', eventName: 'Spring Dinner' },
      ]);
    });
  });

  it('fails the offline edit of a removed member', async () => {
    collaborator.setIsOnline(false);
    collaborator.submitEdit((plan) => assignSeat(plan, 'cy', FREE_SEAT));
    await removeCollaborator();

    await collaborator.drainQueue();

    expect(collaborator.state.pendingChanges).toMatchObject([
      { failureReason: 'eventUnavailable' },
    ]);
  });

  it('fails and reverts the offline edit of a member who became a viewer', async () => {
    collaborator.setIsOnline(false);
    collaborator.submitEdit((plan) => assignSeat(plan, 'cy', FREE_SEAT));
    const userId = collaborator.account.id;
    await callFunction(owner.client, 'changeMemberRole', { eventId, userId, role: 'viewer' });

    expect(await syncDevices(collaborator)).toEqual(SMALL_PLAN);
    expect(collaborator.state.pendingChanges).toMatchObject([{ failureReason: 'readOnly' }]);
  });
});

describe('undoing a deletion', () => {
  it('returns the event with its plan to every member', async () => {
    const event = await deleteOwnEvent();

    owner.store.dispatch(restoreEvent(event));

    expect(await syncDevices(owner, collaborator)).toEqual(SMALL_PLAN);
    expect(owner.state.notices).toEqual([]);
  });
});
