import {
  doc,
  type DocumentSnapshot,
  type FirestoreError,
  runTransaction,
} from 'firebase/firestore';

import { type ErrorCode, ServiceError } from '@/lib/errors';
import { canAddEvent, findExceededGuestLimit } from '@/lib/limits';
import { getMemberRole } from '@/lib/roles';
import type { SendResult } from '@/services/interfaces/database';
import type { AccountPlan } from '@/types/account';
import type { ChangePayload, FailureReason, PendingChange } from '@/types/pendingChange';

import type { FirebaseClient } from '../client';
import { commitChange } from './commitChange';
import { toEvent } from './documents';

/** A lost race can surface as a denial, so only a repeated one is final. */
const MAX_ATTEMPT_COUNT = 3;

const REFUSAL_CODES = ['permission-denied', 'invalid-argument', 'not-found'];

const FAILURE_REASON_BY_ERROR_CODE: Partial<Record<ErrorCode, FailureReason>> = {
  'event-limit': 'eventLimit',
  'not-found': 'eventUnavailable',
  forbidden: 'rejected',
  'invalid-input': 'rejected',
};

function isRefusal(error: unknown): boolean {
  return REFUSAL_CODES.includes((error as FirestoreError).code);
}

/** The rules give no reason for a denial, so this reads the state that they check. */
async function findRefusalReason(
  readDocument: (path: string) => Promise<DocumentSnapshot>,
  userId: string,
  payload: ChangePayload,
): Promise<FailureReason> {
  if (payload.type === 'renameUser') return 'rejected';
  const accountPlan: AccountPlan = (await readDocument(`users/${userId}`)).get('plan');
  if (payload.type === 'createEvent') {
    const eventIds = (await readDocument(`users/${userId}/quotas/events`)).get('eventIds') ?? [];
    return canAddEvent(accountPlan, eventIds.length) ? 'rejected' : 'eventLimit';
  }

  const eventSnapshot = await readDocument(`events/${payload.eventId}`);
  if (eventSnapshot.get('deleted') !== false) return 'eventUnavailable';
  const event = toEvent(eventSnapshot);
  if (getMemberRole(event, userId) === 'viewer') return 'readOnly';
  if (payload.type !== 'editPlan') return 'rejected';

  const guestIds = (await readDocument(`events/${event.id}/quotas/guests`)).get('guestIds') ?? [];
  const ownerPlan = event.ownerId === userId ? accountPlan : event.ownerPlan;
  return findExceededGuestLimit(guestIds.length, payload.operations, ownerPlan) ?? 'rejected';
}

/** Commits `change`. Rejects when the failure is transient or the outcome is unknown. */
export async function sendChange(
  client: FirebaseClient,
  userId: string,
  change: PendingChange,
): Promise<SendResult> {
  for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount += 1) {
    try {
      return { status: 'committed', conflicts: await commitChange(client, userId, change) };
    } catch (error) {
      const reason = error instanceof ServiceError && FAILURE_REASON_BY_ERROR_CODE[error.code];
      if (reason) return { status: 'refused', reason };
      // After an involuntary sign-out every write is denied, and the change must stay queued.
      if (!isRefusal(error) || client.auth.currentUser?.uid !== userId) throw error;
    }
  }
  try {
    const { firestore } = client;
    const reason = await runTransaction(firestore, (transaction) =>
      findRefusalReason((path) => transaction.get(doc(firestore, path)), userId, change.payload),
    );
    return { status: 'refused', reason };
  } catch (error) {
    if (!isRefusal(error)) throw error;
    return { status: 'refused', reason: 'eventUnavailable' };
  }
}
