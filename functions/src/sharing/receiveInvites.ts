import { getFirestore, type QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { ServiceError } from '@/lib/errors';
import { canEditSeatingPlan, getMemberRole } from '@/lib/roles';
import type { CallableInput } from '@/schemas/callables';
import type { InviteLookup, ReceivedInvite } from '@/types/invite';

import { buildMembership, writeMembership } from './memberships';
import type { Caller } from '../callable';
import {
  type EventDocument,
  getEventRef,
  getProfileRef,
  type InviteDocument,
  queryInvites,
} from '../documents';

async function findInviteByToken(
  token: string,
): Promise<QueryDocumentSnapshot<InviteDocument> | undefined> {
  return (await queryInvites('token', token).get()).docs[0];
}

/** Returns what the holder of a valid token may know before joining. */
export async function describeInvite(
  { token, role, expiresAt }: InviteDocument,
  event: EventDocument,
): Promise<ReceivedInvite> {
  const owner = (await getProfileRef(event.ownerId).get()).data();
  return {
    token,
    role,
    expiresAt,
    inviterName: owner?.displayName || 'Someone',
    eventName: event.name,
    eventDate: event.date,
  };
}

/** Returns why `userId` cannot accept `invite`, or null when accepting would give them a role. */
function findRefusal(
  invite: InviteDocument,
  event: EventDocument,
  userId: string | null,
): InviteLookup | null {
  if (event.deleted) return { state: 'notFound' };
  const isAcceptable = invite.status === 'pending' && invite.expiresAt > Date.now();
  const role = userId ? getMemberRole(event, userId) : null;
  if (role) {
    const isPromotion = canEditSeatingPlan(invite.role) && !canEditSeatingPlan(role);
    if (isAcceptable && isPromotion) return null;
    return { state: 'member', eventId: invite.eventId, eventName: event.name, role };
  }
  if (isAcceptable) return null;
  if (invite.status === 'accepted') return { state: 'used' };
  return { state: invite.status === 'revoked' ? 'revoked' : 'expired' };
}

async function evaluateInvite(
  invite: InviteDocument,
  userId: string | null,
): Promise<InviteLookup> {
  const event = (await getEventRef(invite.eventId).get()).data();
  if (!event) return { state: 'notFound' };
  return (
    findRefusal(invite, event, userId) ?? {
      state: 'valid',
      invite: await describeInvite(invite, event),
    }
  );
}

/** Reads without consuming the invite. `userId` is null for a visitor of the invite page. */
export async function lookUpInvite(token: string, userId: string | null): Promise<InviteLookup> {
  const snapshot = await findInviteByToken(token);
  return snapshot ? evaluateInvite(snapshot.data(), userId) : { state: 'notFound' };
}

/** Returns the state 'member' on success, also when the call is repeated. */
export async function acceptInvite(
  { token }: CallableInput<'acceptInvite'>,
  { userId }: Caller,
): Promise<InviteLookup> {
  const snapshot = await findInviteByToken(token);
  if (!snapshot) return { state: 'notFound' };
  const { eventId } = snapshot.data();
  return getFirestore().runTransaction<InviteLookup>(async (transaction) => {
    const event = (await transaction.get(getEventRef(eventId))).data();
    const invite = (await transaction.get(snapshot.ref)).data();
    const profile = (await transaction.get(getProfileRef(userId))).data();
    if (!profile) throw new ServiceError('unauthenticated', `userId ${userId} has no profile`);
    if (!invite || !event) return { state: 'notFound' };
    const refusal = findRefusal(invite, event, userId);
    if (refusal) return refusal;
    transaction.update(snapshot.ref, { status: 'accepted', acceptedBy: userId });
    writeMembership(transaction, eventId, buildMembership(userId, profile, invite.role));
    return { state: 'member', eventId, eventName: event.name, role: invite.role };
  });
}

/** Cancels a pending invite. Like accepting, it needs only the token. */
export async function declineInvite({ token }: CallableInput<'declineInvite'>): Promise<void> {
  const snapshot = await findInviteByToken(token);
  if (snapshot?.data().status !== 'pending') return;
  await snapshot.ref.update({ status: 'revoked' }, { lastUpdateTime: snapshot.updateTime });
}

/** Returns the invites to the caller's verified address that they can accept, newest first. */
export async function listReceivedInvites({
  userId,
  verifiedEmail,
}: Caller): Promise<ReceivedInvite[]> {
  if (!verifiedEmail) return [];
  const { docs } = await queryInvites('email', verifiedEmail).get();
  const lookups = await Promise.all(
    docs
      .map((snapshot) => snapshot.data())
      .filter(({ status }) => status === 'pending')
      .sort((first, second) => second.expiresAt - first.expiresAt)
      .map((invite) => evaluateInvite(invite, userId)),
  );
  return lookups.flatMap((lookup) => (lookup.state === 'valid' ? [lookup.invite] : []));
}
