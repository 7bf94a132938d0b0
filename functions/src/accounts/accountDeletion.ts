import { getAuth, type UserRecord } from 'firebase-admin/auth';
import { getFirestore, type Query } from 'firebase-admin/firestore';

import type { CallableInput } from '@/schemas/callables';

import { revokeAppleToken } from './appleTokens';
import { ignoreMissingUser } from './ignoreMissingUser';
import type { Caller } from '../callable';
import {
  getEventRef,
  getProfileRef,
  getRateLimitRef,
  getSignInCodeRef,
  queryInvites,
  queryMemberEvents,
} from '../documents';
import { purgeEvent } from '../events/eventDeletion';
import { deleteMembership } from '../sharing/memberships';

export function isDeletionStarted(user: UserRecord): boolean {
  return user.customClaims?.isDeletionStarted === true;
}

async function deleteMatchingDocuments(query: Query): Promise<void> {
  const { docs } = await query.get();
  await Promise.all(docs.map(({ ref }) => ref.delete()));
}

/** Purges the event if `userId` owns it, and otherwise removes the user from it. */
async function eraseFromEvent(eventId: string, userId: string): Promise<void> {
  const eventRef = getEventRef(eventId);
  const isOwner = await getFirestore().runTransaction(async (transaction) => {
    const event = (await transaction.get(eventRef)).data();
    if (!event) return false;
    if (event.ownerId === userId) {
      // Stops members from writing new records during the purge.
      transaction.update(eventRef, { deleted: true, deletedAt: Date.now() });
      return true;
    }
    deleteMembership(transaction, eventId, userId);
    transaction.delete(eventRef.collection('exportSnapshots').doc(userId));
    return false;
  });
  if (isOwner) await purgeEvent(eventId);
}

/**
 * Deletes everything stored for `user`. Each step is idempotent. The profile goes first, which
 * stops new events and memberships, and the Auth user last, so that a failed run can be repeated.
 */
export async function eraseAccount(user: UserRecord): Promise<void> {
  const { uid } = user;
  const email = user.email?.toLowerCase();
  await getProfileRef(uid).delete();
  for (const { id } of (await queryMemberEvents(uid).get()).docs) await eraseFromEvent(id, uid);
  await deleteMatchingDocuments(queryInvites('acceptedBy', uid));
  await getRateLimitRef(uid).delete();
  if (email) {
    await deleteMatchingDocuments(queryInvites('email', email));
    await getSignInCodeRef(email).delete();
    await getRateLimitRef(email).delete();
  }
  await getFirestore().recursiveDelete(getProfileRef(uid));
  await getAuth().deleteUser(uid).catch(ignoreMissingUser);
}

export async function deleteAccount(
  { appleAuthorizationCode }: CallableInput<'deleteAccount'>,
  { userId }: Caller,
): Promise<void> {
  const user = await getAuth().getUser(userId).catch(ignoreMissingUser);
  if (!user) return;
  if (!isDeletionStarted(user)) {
    if (appleAuthorizationCode) await revokeAppleToken(appleAuthorizationCode);
    await getAuth().setCustomUserClaims(userId, { isDeletionStarted: true });
  }
  await eraseAccount(user);
}
