import { getFirestore } from 'firebase-admin/firestore';

import { getEventRef, getMembersRef, getProfileRef } from '../documents';
import { buildMembership } from '../sharing/memberships';

/** Adds the server-written parts of a new event: `ownerPlan` and the owner's membership. */
export async function initializeEvent(eventId: string, ownerId: string): Promise<void> {
  const eventRef = getEventRef(eventId);
  const memberRef = getMembersRef(eventId).doc(ownerId);
  await getFirestore().runTransaction(async (transaction) => {
    if ((await transaction.get(memberRef)).exists) return;
    const event = (await transaction.get(eventRef)).data();
    const profile = (await transaction.get(getProfileRef(ownerId))).data();
    if (event?.ownerId !== ownerId || !profile) return;
    transaction.update(eventRef, { ownerPlan: profile.plan });
    transaction.create(memberRef, buildMembership(ownerId, profile, 'owner'));
  });
}
