import type { Transaction } from 'firebase-admin/firestore';

import { ServiceError } from '@/lib/errors';

import { type EventDocument, getEventRef } from '../documents';

export function assertOwner(event: EventDocument, userId: string): void {
  if (event.ownerId !== userId) {
    throw new ServiceError('forbidden', `userId ${userId} is not the event's ownerId`);
  }
}

/** Returns the event, and rejects unless it exists, is not deleted and is owned by `userId`. */
export async function readOwnedEvent(
  transaction: Transaction,
  eventId: string,
  userId: string,
): Promise<EventDocument> {
  const event = (await transaction.get(getEventRef(eventId))).data();
  if (!event || event.deleted) {
    throw new ServiceError('not-found', `eventId ${eventId} is missing or deleted`);
  }
  assertOwner(event, userId);
  return event;
}
