import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import type { MemberRole, Membership } from '@/types/event';

import { getEventRef, getMembersRef, type ProfileDocument } from '../documents';

export function buildMembership(
  userId: string,
  { displayName, email }: ProfileDocument,
  role: MemberRole,
): Membership {
  return { userId, role, displayName, email, addedAt: Date.now() };
}

/** Writes the member document together with the event's id lists, which the rules read. */
export function writeMembership(
  transaction: Transaction,
  eventId: string,
  membership: Membership,
): void {
  const { userId, role } = membership;
  transaction.set(getMembersRef(eventId).doc(userId), membership);
  transaction.update(getEventRef(eventId), {
    memberIds: FieldValue.arrayUnion(userId),
    collaboratorIds:
      role === 'collaborator' ? FieldValue.arrayUnion(userId) : FieldValue.arrayRemove(userId),
  });
}

export function deleteMembership(transaction: Transaction, eventId: string, userId: string): void {
  transaction.delete(getMembersRef(eventId).doc(userId));
  transaction.update(getEventRef(eventId), {
    memberIds: FieldValue.arrayRemove(userId),
    collaboratorIds: FieldValue.arrayRemove(userId),
  });
}
