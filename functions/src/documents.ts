import { createHash } from 'node:crypto';

import {
  type CollectionReference,
  type DocumentReference,
  getFirestore,
  type Query,
  type Timestamp,
} from 'firebase-admin/firestore';

import type { UserProfile } from '@/types/account';
import type { Membership, SeatingEvent } from '@/types/event';
import type { Invite } from '@/types/invite';

interface ExpiringDocument {
  /** A TTL policy in firestore.indexes.json deletes the document after this time. */
  purgeAt: Timestamp;
}

export type ProfileDocument = Omit<UserProfile, 'id'>;

export interface EventDocument extends Omit<SeatingEvent, 'id'> {
  deleted: boolean;
  deletedAt?: number | null;
}

export interface InviteDocument extends Omit<Invite, 'id'>, ExpiringDocument {
  eventId: string;
  token: string;
  acceptedBy: string | null;
}

interface SignInCodeDocument extends ExpiringDocument {
  codeHash: string;
  failedAttemptCount: number;
  expiresAt: number;
}

export interface RateLimitDocument extends ExpiringDocument {
  windowByDuration: Record<number, { requestCount: number; resetAt: number }>;
}

function getCollection<Fields>(path: string): CollectionReference<Fields> {
  return getFirestore().collection(path) as CollectionReference<Fields>;
}

/** Returns a valid document id for any `key`, such as an address that contains a slash. */
function hashKey(key: string): string {
  return createHash('sha256').update(key).digest('hex');
}

export function getProfileRef(userId: string): DocumentReference<ProfileDocument> {
  return getCollection<ProfileDocument>('users').doc(userId);
}

export function getEventQuotaRef(userId: string): DocumentReference<{ eventIds: string[] }> {
  return getCollection<{ eventIds: string[] }>(`users/${userId}/quotas`).doc('events');
}

export function getEventsRef(): CollectionReference<EventDocument> {
  return getCollection('events');
}

export function getEventRef(eventId: string): DocumentReference<EventDocument> {
  return getEventsRef().doc(eventId);
}

export function getMembersRef(eventId: string): CollectionReference<Membership> {
  return getCollection(`events/${eventId}/members`);
}

export function getInvitesRef(eventId: string): CollectionReference<InviteDocument> {
  return getCollection(`events/${eventId}/invites`);
}

/** Queries the invites of all events. Each `fieldName` has a collection group index. */
export function queryInvites(
  fieldName: 'token' | 'email' | 'acceptedBy',
  value: string,
): Query<InviteDocument> {
  return getFirestore()
    .collectionGroup('invites')
    .where(fieldName, '==', value) as Query<InviteDocument>;
}

/** Includes soft-deleted events. */
export function queryMemberEvents(userId: string): Query<EventDocument> {
  return getEventsRef().where('memberIds', 'array-contains', userId);
}

export function getSignInCodeRef(email: string): DocumentReference<SignInCodeDocument> {
  return getCollection<SignInCodeDocument>('signInCodes').doc(hashKey(email));
}

export function getRateLimitRef(subject: string): DocumentReference<RateLimitDocument> {
  return getCollection<RateLimitDocument>('rateLimits').doc(hashKey(subject));
}
