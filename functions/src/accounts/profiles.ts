import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { MAX_LENGTH } from '@/constants/limits';
import { ServiceError } from '@/lib/errors';

import { eraseAccount, isDeletionStarted } from './accountDeletion';
import { ignoreMissingUser } from './ignoreMissingUser';
import { getMembersRef, getProfileRef, queryMemberEvents } from '../documents';

function truncateDisplayName(displayName = ''): string {
  return [...displayName.trim()].slice(0, MAX_LENGTH.displayName).join('');
}

/**
 * Creates the profile of `userId` if it is missing. When it is missing because the account is
 * being deleted, completes the deletion and rejects instead.
 */
export async function ensureUserProfile(userId: string): Promise<void> {
  const profileRef = getProfileRef(userId);
  const deletion = await getFirestore().runTransaction(async (transaction) => {
    if ((await transaction.get(profileRef)).exists) return null;
    // Read after the profile, because a deletion marks the Auth user before removing the profile.
    const user = await getAuth().getUser(userId).catch(ignoreMissingUser);
    if (!user || isDeletionStarted(user)) return { remainingUser: user };
    transaction.create(profileRef, {
      email: user.email?.toLowerCase() ?? '',
      displayName: truncateDisplayName(user.displayName),
      plan: 'free',
      createdAt: Date.now(),
    });
    return null;
  });
  if (!deletion) return;
  if (deletion.remainingUser) await eraseAccount(deletion.remainingUser);
  throw new ServiceError('unauthenticated', `The account of userId ${userId} is deleted`);
}

/**
 * Copies the name of `userId` to their memberships and the plan to their events. Triggers arrive
 * in any order, so it reads the current profile instead of the trigger's snapshot.
 */
export async function propagateProfile(userId: string): Promise<void> {
  const { docs } = await queryMemberEvents(userId).get();
  for (const { ref: eventRef } of docs) {
    const memberRef = getMembersRef(eventRef.id).doc(userId);
    await getFirestore().runTransaction(async (transaction) => {
      const profile = (await transaction.get(getProfileRef(userId))).data();
      const event = (await transaction.get(eventRef)).data();
      const member = (await transaction.get(memberRef)).data();
      if (!profile) return;
      if (event?.ownerId === userId && event.ownerPlan !== profile.plan) {
        transaction.update(eventRef, { ownerPlan: profile.plan });
      }
      if (member && member.displayName !== profile.displayName) {
        transaction.update(memberRef, { displayName: profile.displayName });
      }
    });
  }
}
