import { deleteGuests, updateGuest } from '@/lib/guests/guestEdits';
import type { PlanSnapshot } from '@/services/interfaces/database';
import { stepHistory } from '@/store/thunks/planEdits';
import { SMALL_PLAN } from '@/tests/support/changes';
import type { SeatingPlan } from '@/types/seatingPlan';

import { openSharedEvent, type SharedEvent, stopDevices, syncDevices } from './support/devices';

/** Edits `guestId`, after which every other seeded record is older than the resumed range. */
async function openEditedEvent(seatingPlan: SeatingPlan, guestId: string): Promise<SharedEvent> {
  const sharedEvent = await openSharedEvent({ seatingPlan });
  const { owner, collaborator } = sharedEvent;
  owner.submitEdit((plan) => updateGuest(plan, guestId, { notes: 'Late' }));
  await syncDevices(owner, collaborator);
  return sharedEvent;
}

afterEach(stopDevices);

describe('a relaunched device', () => {
  let sharedEvent: SharedEvent;

  async function relaunchCollaborator(): Promise<SeatingPlan> {
    const { owner, collaborator } = sharedEvent;
    await owner.drainQueue();
    await collaborator.launchApp();
    await syncDevices(owner, collaborator);
    return collaborator.seatingPlan;
  }

  beforeEach(async () => {
    sharedEvent = await openEditedEvent(SMALL_PLAN, 'di');
    await sharedEvent.collaborator.stopApp();
  });

  it('downloads the record written at its last commit time and no older one', async () => {
    const { eventId, collaborator } = sharedEvent;

    const snapshot = await new Promise<PlanSnapshot>((onSnapshot, onError) =>
      collaborator.database.subscribeToPlan(eventId, {
        userId: collaborator.account.id,
        clientIds: [],
        lastCommitTime: sharedEvent.owner.state.lastCommitTimes[eventId] ?? null,
        onSnapshot,
        onError,
      }),
    );

    expect(Object.keys(snapshot.recordUpdates.guests ?? {})).toEqual(['di']);
  });

  it('removes a record that was deleted, restored and deleted again', async () => {
    const { eventId, owner } = sharedEvent;
    owner.submitEdit((plan) => deleteGuests(plan, ['ann']));
    owner.store.dispatch(stepHistory(eventId, 'undo'));
    owner.store.dispatch(stepHistory(eventId, 'redo'));

    expect((await relaunchCollaborator()).guests.ann).toBeUndefined();
  });

  it('receives an edit to an old record', async () => {
    sharedEvent.owner.submitEdit((plan) => updateGuest(plan, 'ann', { notes: 'Vegan' }));

    expect((await relaunchCollaborator()).guests.ann?.notes).toBe('Vegan');
  });

  it('removes an old record that was deleted', async () => {
    sharedEvent.owner.submitEdit((plan) => deleteGuests(plan, ['ann']));

    expect((await relaunchCollaborator()).guests.ann).toBeUndefined();
  });

  it('keeps a record that was deleted and restored', async () => {
    const { eventId, owner } = sharedEvent;
    owner.submitEdit((plan) => deleteGuests(plan, ['ann']));
    owner.store.dispatch(stepHistory(eventId, 'undo'));

    expect((await relaunchCollaborator()).guests.ann).toMatchObject({ tableId: 'table-1' });
  });
});
