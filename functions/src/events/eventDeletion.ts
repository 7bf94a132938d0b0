import { FieldValue, getFirestore } from 'firebase-admin/firestore';

import { ServiceError } from '@/lib/errors';
import { canAddEvent } from '@/lib/limits';
import type { CallableInput } from '@/schemas/callables';

import { assertOwner } from './ownership';
import type { Caller } from '../callable';
import { getEventQuotaRef, getEventRef, getEventsRef, getProfileRef } from '../documents';
import { DAY_MS } from '../durations';

const RETENTION_MS = 30 * DAY_MS;

/** Soft-deletes the event and frees its quota entry. Idempotent, since clients replay it. */
export async function deleteEvent(
  { eventId }: CallableInput<'deleteEvent'>,
  { userId }: Caller,
): Promise<void> {
  const eventRef = getEventRef(eventId);
  await getFirestore().runTransaction(async (transaction) => {
    const event = (await transaction.get(eventRef)).data();
    if (!event) return;
    assertOwner(event, userId);
    if (event.deleted) return;
    transaction.update(eventRef, { deleted: true, deletedAt: Date.now() });
    transaction.update(getEventQuotaRef(userId), { eventIds: FieldValue.arrayRemove(eventId) });
  });
}

/** Reverts `deleteEvent` within the owner's event limit. Idempotent, since clients replay it. */
export async function restoreEvent(
  { eventId }: CallableInput<'restoreEvent'>,
  { userId }: Caller,
): Promise<void> {
  const eventRef = getEventRef(eventId);
  const quotaRef = getEventQuotaRef(userId);
  await getFirestore().runTransaction(async (transaction) => {
    const event = (await transaction.get(eventRef)).data();
    const profile = (await transaction.get(getProfileRef(userId))).data();
    const quota = (await transaction.get(quotaRef)).data();
    // Past the retention period, the purge may already have deleted some of the records.
    if (!event || !profile || (event.deletedAt ?? Infinity) <= Date.now() - RETENTION_MS) {
      throw new ServiceError('not-found', `eventId ${eventId} is missing or being purged`);
    }
    assertOwner(event, userId);
    if (!event.deleted) return;
    const otherEventIds = quota?.eventIds.filter((id) => id !== eventId) ?? [];
    if (!canAddEvent(profile.plan, otherEventIds.length)) {
      throw new ServiceError('event-limit', `Restoring eventId ${eventId} exceeds the free limit`);
    }
    transaction.update(eventRef, { deleted: false, deletedAt: null });
    transaction.set(quotaRef, { eventIds: [...otherEventIds, eventId] });
  });
}

/**
 * Permanently deletes a soft-deleted event. Its own document goes last: a failed run is then
 * found again, and nobody can create an event with this id to read the remaining records.
 */
export async function purgeEvent(eventId: string): Promise<void> {
  const eventRef = getEventRef(eventId);
  for (const collection of await eventRef.listCollections()) {
    await getFirestore().recursiveDelete(collection);
  }
  await eventRef.delete();
}

export async function purgeExpiredEvents(): Promise<void> {
  const { docs } = await getEventsRef()
    .where('deletedAt', '<=', Date.now() - RETENTION_MS)
    .get();
  for (const { id } of docs) await purgeEvent(id);
}
