import { noop, union } from 'es-toolkit';
import { doc, runTransaction, type Transaction } from 'firebase/firestore';

import { buildEventFields, isEventUpdateSuperseded } from '@/lib/changes/eventChanges';
import type { Conflict, PendingChange } from '@/types/pendingChange';

import { callFunction } from '../callFunction';
import type { FirebaseClient } from '../client';
import { getCursorCollection, toCursor, toEvent } from './documents';
import { readPlanRecords } from './readPlanRecords';
import { writePlanChange } from './writePlanChange';

/** Performs a change's writes, and returns its conflicts if it can have any. */
type WriteChange = () => Conflict[] | void | Promise<void>;

/** Performs the reads of a change, which in a transaction must precede every write. */
async function prepareChange(
  client: FirebaseClient,
  transaction: Transaction,
  userId: string,
  { payload, createdAt }: PendingChange,
): Promise<WriteChange> {
  const userReference = doc(client.firestore, 'users', userId);
  if (payload.type === 'renameUser') {
    return () => void transaction.update(userReference, { displayName: payload.displayName });
  }
  const { eventId } = payload;
  const eventReference = doc(client.firestore, 'events', eventId);

  switch (payload.type) {
    case 'editPlan': {
      const records = await readPlanRecords(transaction, eventReference, payload.operations);
      const metadata = { updatedAt: createdAt, updatedBy: userId };
      return () => writePlanChange(transaction, eventReference, records, payload, metadata);
    }
    case 'recordExport': {
      const storedExport = await transaction.get(doc(eventReference, 'exportSnapshots', userId));
      // The user may have exported later on another device.
      if (storedExport.get('exportedAt') > createdAt) return noop;
      const snapshot = { exportedAt: createdAt, content: payload.content };
      return () => void transaction.set(storedExport.ref, snapshot);
    }
    case 'createEvent': {
      const quota = await transaction.get(doc(userReference, 'quotas/events'));
      const fields = buildEventFields(payload.details, userId, createdAt);
      return () => {
        transaction.set(quota.ref, { eventIds: union(quota.get('eventIds') ?? [], [eventId]) });
        transaction.set(eventReference, { ...fields, deleted: false });
      };
    }
    case 'updateEvent': {
      const event = toEvent(await transaction.get(eventReference));
      if (isEventUpdateSuperseded(event, payload, createdAt)) {
        return () => [{ reason: 'superseded', collection: 'events', id: eventId }];
      }
      const updatedAt = Math.max(event.updatedAt, createdAt);
      return () => void transaction.update(eventReference, { ...payload.after, updatedAt });
    }
    case 'deleteEvent':
    case 'restoreEvent':
      // Both functions are idempotent, so a retry before the cursor is written is harmless.
      return async () => void (await callFunction(client, payload.type, { eventId }));
  }
}

/**
 * Commits `change` with its client's cursor, unless the cursor shows that it is committed already.
 * It must be a transaction: the SDK queues any other write while offline and commits it later.
 */
export function commitChange(
  client: FirebaseClient,
  userId: string,
  change: PendingChange,
): Promise<Conflict[]> {
  const { clientId, sequenceNumber, createdAt } = change;
  const cursorReference = doc(getCursorCollection(client.firestore, userId), clientId);

  return runTransaction(client.firestore, async (transaction) => {
    const cursorRead = transaction.get(cursorReference);
    const preparation = prepareChange(client, transaction, userId, change);
    // A denied read is irrelevant to a change that was committed while the user had access.
    await Promise.allSettled([cursorRead, preparation]);
    const cursor = toCursor(await cursorRead);
    if (cursor.sequenceNumber >= sequenceNumber) {
      return cursor.sequenceNumber === sequenceNumber ? cursor.conflicts : [];
    }
    const writeChange = await preparation;
    const conflicts = (await writeChange()) ?? [];
    const outcome = JSON.stringify(conflicts);
    transaction.set(cursorReference, { sequenceNumber, updatedAt: createdAt, outcome });
    return conflicts;
  });
}
