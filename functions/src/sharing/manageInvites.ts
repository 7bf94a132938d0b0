import { randomBytes } from 'node:crypto';

import {
  getFirestore,
  type QueryDocumentSnapshot,
  Timestamp,
  type Transaction,
} from 'firebase-admin/firestore';
import { warn } from 'firebase-functions/logger';

import { INVITE_LIFETIME_DAYS, INVITE_TOKEN_LENGTH } from '@/constants/invites';
import { ServiceError } from '@/lib/errors';
import { buildInviteLink } from '@/lib/sharing/inviteLinks';
import type { CallableInput } from '@/schemas/callables';
import type { SentInvite } from '@/types/invite';

import { describeInvite } from './receiveInvites';
import type { Caller } from '../callable';
import { getInvitesRef, getMembersRef, type InviteDocument } from '../documents';
import { DAY_MS, MINUTE_MS } from '../durations';
import { readOwnedEvent } from '../events/ownership';
import { buildInviteEmail } from '../mail/emails';
import { sendEmail } from '../mail/sendEmail';
import { INVITE_PAGE_URL } from '../parameters';
import { consumeRateLimit, type RateLimit } from '../rateLimit';

type InviteSnapshot = QueryDocumentSnapshot<InviteDocument>;

/** How long after its expiry a link still explains why it stopped working. */
const INVITE_RETENTION_MS = 90 * DAY_MS;

const SENDER_RATE_LIMITS: RateLimit[] = [
  { maxRequestCount: 50, windowMs: DAY_MS },
  { maxRequestCount: 15, windowMs: 10 * MINUTE_MS },
];

export async function readPendingInvites(
  transaction: Transaction,
  eventId: string,
  email: string,
): Promise<InviteSnapshot[]> {
  const { docs } = await transaction.get(getInvitesRef(eventId).where('email', '==', email));
  return docs.filter((snapshot) => snapshot.data().status === 'pending');
}

export function closeInvites(transaction: Transaction, pendingInvites: InviteSnapshot[]): void {
  for (const snapshot of pendingInvites) {
    const isExpired = snapshot.data().expiresAt <= Date.now();
    transaction.update(snapshot.ref, { status: isExpired ? 'expired' : 'revoked' });
  }
}

/**
 * Leaves `email` with exactly one pending invite. An unexpired invite with the same role keeps its
 * token, so that resending does not break a link that was already shared.
 */
function writeInvite(
  transaction: Transaction,
  { eventId, email, role }: CallableInput<'sendInvite'>,
  pendingInvites: InviteSnapshot[],
): InviteDocument {
  const now = Date.now();
  const renewedInvite = pendingInvites.find(
    (snapshot) => snapshot.data().role === role && snapshot.data().expiresAt > now,
  );
  const token = renewedInvite?.data().token ?? randomBytes(INVITE_TOKEN_LENGTH / 2).toString('hex');
  const expiresAt = now + INVITE_LIFETIME_DAYS * DAY_MS;
  const invite: InviteDocument = {
    eventId,
    email,
    role,
    token,
    url: buildInviteLink(INVITE_PAGE_URL.value(), token),
    status: 'pending',
    acceptedBy: null,
    expiresAt,
    purgeAt: Timestamp.fromMillis(expiresAt + INVITE_RETENTION_MS),
  };
  closeInvites(
    transaction,
    pendingInvites.filter((snapshot) => snapshot !== renewedInvite),
  );
  transaction.set(renewedInvite?.ref ?? getInvitesRef(eventId).doc(), invite);
  return invite;
}

/** Creates or renews the invite to `email`, and emails its link. */
export async function sendInvite(
  input: CallableInput<'sendInvite'>,
  { userId }: Caller,
): Promise<SentInvite> {
  const { eventId, email } = input;
  await consumeRateLimit(userId, SENDER_RATE_LIMITS);
  const { event, invite } = await getFirestore().runTransaction(async (transaction) => {
    const ownedEvent = await readOwnedEvent(transaction, eventId, userId);
    const members = await transaction.get(getMembersRef(eventId).where('email', '==', email));
    if (!members.empty) {
      throw new ServiceError('already-member', `email belongs to a member of eventId ${eventId}`);
    }
    const pendingInvites = await readPendingInvites(transaction, eventId, email);
    return { event: ownedEvent, invite: writeInvite(transaction, input, pendingInvites) };
  });
  try {
    await sendEmail(email, buildInviteEmail(await describeInvite(invite, event), invite.url));
    return { url: invite.url, isEmailSent: true };
  } catch (error) {
    warn(`The invite email for eventId ${eventId} was not sent`, error);
    return { url: invite.url, isEmailSent: false };
  }
}

/** Rejects with 'already-member' when the invite was accepted first, since access then remains. */
export async function revokeInvite(
  { eventId, inviteId }: CallableInput<'revokeInvite'>,
  { userId }: Caller,
): Promise<void> {
  const inviteRef = getInvitesRef(eventId).doc(inviteId);
  await getFirestore().runTransaction(async (transaction) => {
    await readOwnedEvent(transaction, eventId, userId);
    const status = (await transaction.get(inviteRef)).data()?.status;
    if (status === 'accepted') {
      throw new ServiceError('already-member', `inviteId ${inviteId} is already accepted`);
    }
    if (status === 'pending') transaction.update(inviteRef, { status: 'revoked' });
  });
}
