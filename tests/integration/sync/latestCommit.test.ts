import { FieldValue } from 'firebase-admin/firestore';

import { MAX_LENGTH } from '@/constants/limits';
import { getEmulatorAdmin } from '@/dev/backend/emulatorAdmin';
import { deleteGuests, updateGuest } from '@/lib/guests/guestEdits';
import { buildAddGuestsChange, SMALL_PLAN } from '@/tests/support/changes';

import { openSharedEvent, type SharedEvent, stopDevices, syncDevices } from './support/devices';

let sharedEvent: SharedEvent;

/** Edits Ann's notes with the Admin SDK, and publishes that commit with `recordUpdates`. */
async function commitNotesAsAdmin(notes: string, recordUpdates: string): Promise<void> {
  const { firestore } = getEmulatorAdmin();
  const eventPath = `events/${sharedEvent.eventId}`;
  const committedAt = FieldValue.serverTimestamp();
  await firestore
    .batch()
    .update(firestore.doc(`${eventPath}/guests/ann`), { notes, committedAt })
    .set(
      firestore.doc(`${eventPath}/commits/latest`),
      { commitCount: FieldValue.increment(1), committedAt, recordUpdates },
      { merge: true },
    )
    .commit();
}

async function readLatestCommit(): Promise<string> {
  const { firestore } = getEmulatorAdmin();
  const snapshot = await firestore.doc(`events/${sharedEvent.eventId}/commits/latest`).get();
  return snapshot.get('recordUpdates');
}

beforeEach(async () => {
  sharedEvent = await openSharedEvent({ seatingPlan: SMALL_PLAN });
});

afterEach(stopDevices);

describe('an open plan', () => {
  it('receives a deletion', async () => {
    const { owner, collaborator } = sharedEvent;

    owner.submitEdit((plan) => deleteGuests(plan, ['ann']));
    await syncDevices(owner, collaborator);

    expect(collaborator.seatingPlan.guests.ann).toBeUndefined();
  });

  it('deletes a guest whom the server no longer has', async () => {
    const { eventId, owner } = sharedEvent;
    await getEmulatorAdmin().firestore.doc(`events/${eventId}/guests/cy`).delete();

    owner.submitEdit((plan) => deleteGuests(plan, ['cy']));
    await owner.drainQueue();

    expect(owner.seatingPlan.guests.cy).toBeUndefined();
  });

  it('catches up on the commits that it missed while offline', async () => {
    const { owner, collaborator } = sharedEvent;
    collaborator.setIsOnline(false);

    owner.submitEdit((plan) => deleteGuests(plan, ['ann']));
    owner.submitEdit((plan) => updateGuest(plan, 'di', { notes: 'Late' }));
    const serverPlan = await syncDevices(owner, collaborator);

    expect(collaborator.seatingPlan).toEqual(serverPlan);
  });

  it('receives a commit that is too large to publish in full', async () => {
    const { owner, collaborator } = sharedEvent;
    // JSON escapes each quotation mark.
    const notes = '"'.repeat(MAX_LENGTH.notes);

    owner.submitEdit(() => buildAddGuestsChange(150, { notes }));
    await syncDevices(owner, collaborator);

    expect(await readLatestCommit()).toBe('null');
    expect(
      Object.values(collaborator.seatingPlan.guests).filter((guest) => guest.notes === notes),
    ).toHaveLength(150);
  });

  it.each([
    ['is null', 'null'],
    ['is not JSON', '{'],
    ['holds an incomplete record', JSON.stringify({ guests: { ann: { id: 'ann' } } })],
    ['holds a record under another id', JSON.stringify({ guests: { ann: SMALL_PLAN.guests.di } })],
    [
      'holds a seatCount out of range',
      JSON.stringify({
        tables: { 'table-1': { ...SMALL_PLAN.tables['table-1'], seatCount: 1e9 } },
      }),
    ],
  ])('reads the records themselves when recordUpdates %s', async (_description, recordUpdates) => {
    await commitNotesAsAdmin('Vegan', recordUpdates);

    await syncDevices(sharedEvent.collaborator);

    expect(sharedEvent.collaborator.seatingPlan.guests.ann?.notes).toBe('Vegan');
  });
});

it('keeps no detail of a deleted guest in the latest commit', async () => {
  const { owner } = sharedEvent;

  owner.submitEdit((plan) => updateGuest(plan, 'ann', { notes: 'Nut allergy' }));
  owner.submitEdit((plan) => deleteGuests(plan, ['ann']));
  await owner.drainQueue();

  expect(await readLatestCommit()).not.toContain('Nut allergy');
});
