import { omit } from 'es-toolkit';
import { increment, serverTimestamp } from 'firebase/firestore';

import {
  buildConstraint,
  buildFloorObject,
  buildGuest,
  buildGuestTag,
  buildTable,
  buildTag,
} from '@/tests/support/builders';
import type { AccountPlan } from '@/types/account';
import type { CollectionName } from '@/types/seatingPlan';

export type Fields = Record<string, unknown>;

/** Valid as the id of a record in any collection, including guestTags. */
export const RECORD_ID = 'guest_tag';

const RECORD_BY_COLLECTION: Record<CollectionName, Fields> = {
  tables: { ...buildTable(), guestIdBySeatIndex: {} },
  guests: { ...buildGuest() },
  tags: { ...buildTag() },
  guestTags: { ...buildGuestTag('guest', 'tag') },
  constraints: { ...buildConstraint({ guestIds: ['ann', 'bo'] }) },
  floorObjects: { ...buildFloorObject() },
};

export const COLLECTION_NAMES = Object.keys(RECORD_BY_COLLECTION) as CollectionName[];

/** Returns a valid document of `collectionName`, written by the owner unless overridden. */
export function buildRecordFields(collectionName: CollectionName, overrides: Fields = {}): Fields {
  return {
    ...omit(RECORD_BY_COLLECTION[collectionName], ['id']),
    updatedBy: 'owner',
    committedAt: serverTimestamp(),
    ...overrides,
  };
}

export function buildTombstoneFields(overrides: Fields = {}): Fields {
  return { collection: 'guests', recordIds: ['ann'], committedAt: serverTimestamp(), ...overrides };
}

export function buildCommitFields(overrides: Fields = {}): Fields {
  return {
    commitCount: increment(1),
    committedAt: serverTimestamp(),
    recordUpdates: '{}',
    ...overrides,
  };
}

export function buildEventFields(ownerId: string, overrides: Fields = {}): Fields {
  return {
    name: 'Spring Dinner',
    date: '2027-06-12',
    venueNote: null,
    ownerId,
    memberIds: [ownerId],
    collaboratorIds: [],
    deleted: false,
    createdAt: 1000,
    updatedAt: 1000,
    ...overrides,
  };
}

export function buildProfileFields(plan: AccountPlan): Fields {
  return { email: 'user@sitwell.example', displayName: 'Maya Lind', plan, createdAt: 1000 };
}
