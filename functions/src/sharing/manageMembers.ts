import { getFirestore, type Transaction } from 'firebase-admin/firestore';

import { ServiceError } from '@/lib/errors';
import type { CallableInput } from '@/schemas/callables';
import type { Membership } from '@/types/event';

import { closeInvites, readPendingInvites } from './manageInvites';
import { deleteMembership, writeMembership } from './memberships';
import type { Caller } from '../callable';
import { getMembersRef } from '../documents';
import { readOwnedEvent } from '../events/ownership';

async function readNonOwnerMembership(
  transaction: Transaction,
  eventId: string,
  userId: string,
): Promise<Membership | undefined> {
  const membership = (await transaction.get(getMembersRef(eventId).doc(userId))).data();
  if (membership?.role === 'owner') {
    throw new ServiceError('forbidden', `userId ${userId} owns eventId ${eventId}`);
  }
  return membership;
}

/** Also closes pending invites to the member's address, which would restore the old role. */
export async function changeMemberRole(
  { eventId, userId, role }: CallableInput<'changeMemberRole'>,
  caller: Caller,
): Promise<void> {
  await getFirestore().runTransaction(async (transaction) => {
    await readOwnedEvent(transaction, eventId, caller.userId);
    const membership = await readNonOwnerMembership(transaction, eventId, userId);
    if (!membership) {
      throw new ServiceError('not-found', `userId ${userId} is not a member of eventId ${eventId}`);
    }
    closeInvites(transaction, await readPendingInvites(transaction, eventId, membership.email));
    writeMembership(transaction, eventId, { ...membership, role });
  });
}

/**
 * The owner removes any other member, and a member removes themselves. Also closes pending
 * invites to the member's address, which would restore access.
 */
export async function removeMember(
  { eventId, userId }: CallableInput<'removeMember'>,
  caller: Caller,
): Promise<void> {
  await getFirestore().runTransaction(async (transaction) => {
    if (userId !== caller.userId) await readOwnedEvent(transaction, eventId, caller.userId);
    const membership = await readNonOwnerMembership(transaction, eventId, userId);
    if (!membership) return;
    closeInvites(transaction, await readPendingInvites(transaction, eventId, membership.email));
    deleteMembership(transaction, eventId, userId);
  });
}
