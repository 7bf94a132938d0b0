import { randomUUID } from 'node:crypto';

import { arrayUnion, doc, writeBatch } from 'firebase/firestore';

import { DAY_MS } from '@/functions/src/durations';
import { purgeExpiredEvents } from '@/functions/src/events/eventDeletion';
import { buildEventFields } from '@/tests/rules/support/documents';
import type { UserProfile } from '@/types/account';

import {
  callAs,
  createSharedEvent,
  getRejectionCode,
  listSubcollectionIds,
  readDocument,
  type SharedEvent,
  waitForFields,
  writeFields,
} from './support';
import { closeClients, signInClient } from '../support/signInClient';

let event: SharedEvent;

/** Creates an event through the rules, as the app does. */
async function createEventAs(account: UserProfile): Promise<string> {
  const { firestore } = await signInClient(account);
  const eventId = randomUUID();
  await writeBatch(firestore)
    .set(doc(firestore, 'events', eventId), buildEventFields(account.id))
    .set(
      doc(firestore, `users/${account.id}/quotas/events`),
      { eventIds: arrayUnion(eventId) },
      { merge: true },
    )
    .commit();
  return eventId;
}

function deleteEvent(caller = event.owner): Promise<null> {
  return callAs(caller, 'deleteEvent', { eventId: event.eventId });
}

function restoreEvent(caller = event.owner): Promise<null> {
  return callAs(caller, 'restoreEvent', { eventId: event.eventId });
}

function markDeleted(ageInDays: number): Promise<void> {
  return writeFields(event.eventPath, {
    deleted: true,
    deletedAt: Date.now() - ageInDays * DAY_MS,
  });
}

beforeEach(async () => {
  event = await createSharedEvent('free');
});
afterAll(closeClients);

describe('creating an event', () => {
  it("adds the owner's membership", async () => {
    const { id, displayName, email } = event.stranger;

    const eventId = await createEventAs(event.stranger);

    await waitForFields(`events/${eventId}/members/${id}`, { role: 'owner', displayName, email });
  });

  it("copies the owner's plan", async () => {
    await waitForFields(`events/${await createEventAs(event.stranger)}`, { ownerPlan: 'pro' });
  });
});

describe('deleteEvent', () => {
  it('marks the event as deleted', async () => {
    await deleteEvent();

    expect(await readDocument(event.eventPath)).toMatchObject({
      deleted: true,
      deletedAt: expect.any(Number),
    });
  });

  it('changes nothing when repeated', async () => {
    await deleteEvent();
    const deletedEvent = await readDocument(event.eventPath);

    await deleteEvent();

    expect(await readDocument(event.eventPath)).toEqual(deletedEvent);
  });

  it('succeeds for a missing event', async () => {
    await expect(callAs(event.owner, 'deleteEvent', { eventId: randomUUID() })).resolves.toBeNull();
  });

  it.each(['collaborator', 'viewer', 'stranger'] as const)('refuses a %s', async (actor) => {
    expect(await getRejectionCode(deleteEvent(event[actor]))).toBe('forbidden');
  });
});

describe('restoreEvent', () => {
  beforeEach(() => deleteEvent());

  it('clears the deletion', async () => {
    await restoreEvent();

    expect(await readDocument(event.eventPath)).toMatchObject({ deleted: false, deletedAt: null });
  });

  it('counts the event against the quota again', async () => {
    await restoreEvent();

    await expect(createEventAs(event.owner)).rejects.toMatchObject({ code: 'permission-denied' });
  });

  it('succeeds when repeated', async () => {
    await restoreEvent();

    await expect(restoreEvent()).resolves.toBeNull();
  });

  it('refuses a free owner who deletes, creates, then undoes', async () => {
    await createEventAs(event.owner);

    expect(await getRejectionCode(restoreEvent())).toBe('event-limit');
  });

  it('allows a pro owner who deletes, creates, then undoes', async () => {
    await createEventAs(event.owner);
    await writeFields(`users/${event.owner.id}`, { plan: 'pro' });

    await expect(restoreEvent()).resolves.toBeNull();
  });

  it('refuses a collaborator', async () => {
    expect(await getRejectionCode(restoreEvent(event.collaborator))).toBe('forbidden');
  });

  it('refuses an event that is due to be purged', async () => {
    await markDeleted(30);

    expect(await getRejectionCode(restoreEvent())).toBe('not-found');
  });
});

// The Functions emulator runs no schedules, so these call the handler in this process.
describe('purgeExpiredEvents', () => {
  it('deletes an event with its subcollections after 30 days', async () => {
    await markDeleted(30);

    await purgeExpiredEvents();

    expect(await readDocument(event.eventPath)).toBeUndefined();
    expect(await listSubcollectionIds(event.eventPath)).toEqual([]);
  });

  it('keeps an event that was deleted 29 days ago', async () => {
    await markDeleted(29);

    await purgeExpiredEvents();

    expect(await readDocument(event.eventPath)).toBeDefined();
  });

  it('keeps a restored event', async () => {
    await deleteEvent();
    await restoreEvent();

    await purgeExpiredEvents();

    expect(await readDocument(event.eventPath)).toBeDefined();
  });
});
