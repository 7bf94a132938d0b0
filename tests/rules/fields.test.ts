import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { omit } from 'es-toolkit';

import { MAX_CONSTRAINT_GUEST_COUNT, MAX_LENGTH, MAX_SEAT_COUNT } from '@/constants/limits';
import type { CollectionName } from '@/types/seatingPlan';

import {
  buildEventFields,
  buildRecordFields,
  buildTombstoneFields,
  COLLECTION_NAMES,
  type Fields,
  RECORD_ID,
} from './support/documents';
import { commitAs, EVENT_PATH, resetDocuments, setUpRulesProject } from './support/rulesProject';

type DocumentKind =
  CollectionName | 'event' | 'profile' | 'exportSnapshot' | 'syncCursor' | 'tombstone';

function createRecord(collectionName: CollectionName, fields: Fields): Promise<void> {
  return commitAs('owner', {
    [`${EVENT_PATH}/quotas/guests`]: { guestIds: [RECORD_ID] },
    [`${EVENT_PATH}/${collectionName}/${RECORD_ID}`]: fields,
  });
}

/** Writes a document that is valid apart from `overrides`, as a user who may write it. */
function writeDocument(kind: DocumentKind, overrides: Fields): Promise<void> {
  switch (kind) {
    case 'event':
      return commitAs('stranger', {
        'users/stranger/quotas/events': { eventIds: ['new'] },
        'events/new': buildEventFields('stranger', overrides),
      });
    case 'profile':
      return commitAs('owner', { 'users/owner': overrides });
    case 'exportSnapshot':
      return commitAs('owner', {
        [`${EVENT_PATH}/exportSnapshots/owner`]: { exportedAt: 1000, content: '{}', ...overrides },
      });
    case 'syncCursor':
      return commitAs('owner', {
        'users/owner/syncCursors/client': {
          sequenceNumber: 1,
          updatedAt: 1000,
          outcome: '',
          ...overrides,
        },
      });
    case 'tombstone':
      return commitAs('owner', {
        [`${EVENT_PATH}/deletions/new`]: buildTombstoneFields(overrides),
      });
    default:
      return createRecord(kind, buildRecordFields(kind, overrides));
  }
}

setUpRulesProject('fields');
beforeEach(() => resetDocuments());

describe.each(COLLECTION_NAMES)('%s', (collectionName) => {
  const fields = buildRecordFields(collectionName);

  it.each(Object.keys(fields))('denies a record without %s', async (fieldName) => {
    await assertFails(createRecord(collectionName, omit(fields, [fieldName])));
  });

  it.each(Object.keys(fields))('denies a value of the wrong type in %s', async (fieldName) => {
    await assertFails(writeDocument(collectionName, { [fieldName]: new Date(0) }));
  });

  it('denies an unknown field', async () => {
    await assertFails(writeDocument(collectionName, { role: 'owner' }));
  });

  it('denies another user in updatedBy', async () => {
    await assertFails(writeDocument(collectionName, { updatedBy: 'collaborator' }));
  });
});

describe.each<[DocumentKind, string, number]>([
  ['profile', 'displayName', MAX_LENGTH.displayName],
  ['event', 'name', MAX_LENGTH.eventName],
  ['event', 'venueNote', MAX_LENGTH.venueNote],
  ['tables', 'label', MAX_LENGTH.tableLabel],
  ['guests', 'firstName', MAX_LENGTH.firstName],
  ['guests', 'lastName', MAX_LENGTH.lastName],
  ['guests', 'party', MAX_LENGTH.party],
  ['guests', 'notes', MAX_LENGTH.notes],
  ['guests', 'sourceRef', MAX_LENGTH.sourceRef],
  ['tags', 'name', MAX_LENGTH.tagName],
  ['floorObjects', 'label', MAX_LENGTH.floorObjectLabel],
])('the length of %s.%s', (kind, fieldName, maxLength) => {
  it(`allows ${maxLength} code points outside the Basic Multilingual Plane`, async () => {
    await assertSucceeds(writeDocument(kind, { [fieldName]: '𠮷'.repeat(maxLength) }));
  });

  it(`denies ${maxLength + 1} characters`, async () => {
    await assertFails(writeDocument(kind, { [fieldName]: 'a'.repeat(maxLength + 1) }));
  });
});

it.each<[DocumentKind, Fields]>([
  ['event', { date: null }],
  ['tables', { seatCount: 1, number: null }],
  ['tables', { seatCount: MAX_SEAT_COUNT, rotation: 359, x: -12.5 }],
  ['guests', { lastName: null, rsvpStatus: 'declined', source: 'file' }],
  ['floorObjects', { kind: 'label', width: 0.5 }],
])('allows %s with %j', async (kind, fields) => {
  await assertSucceeds(writeDocument(kind, fields));
});

it.each<[DocumentKind, Fields]>([
  ['profile', { displayName: '' }],
  ['event', { name: '' }],
  ['event', { date: '2027-13-01' }],
  ['event', { date: '2027-06-12T00:00' }],
  ['event', { memberIds: ['stranger', 'owner'] }],
  ['event', { collaboratorIds: ['owner'] }],
  ['event', { ownerPlan: 'pro' }],
  ['event', { deleted: true }],
  ['event', { createdAt: 'now' }],
  ['tables', { label: '' }],
  ['tables', { shape: 'hexagon' }],
  ['tables', { seatCount: 0 }],
  ['tables', { seatCount: MAX_SEAT_COUNT + 1 }],
  ['tables', { seatCount: 1.5 }],
  ['tables', { rotation: -1 }],
  ['tables', { rotation: 360 }],
  ['tables', { x: NaN }],
  ['tables', { y: Infinity }],
  ['guests', { firstName: '' }],
  ['guests', { rsvpStatus: 'maybe' }],
  ['guests', { source: 'fax' }],
  ['tags', { colour: 'red' }],
  ['tags', { colour: '#2a9d5c"><script>' }],
  ['guestTags', { tagId: 'other' }],
  ['constraints', { type: 'sameSeat' }],
  ['constraints', { guestIds: Array(MAX_CONSTRAINT_GUEST_COUNT + 1).fill('a') }],
  ['constraints', { guestIds: [{ id: 'ann' }] }],
  ['floorObjects', { kind: 'pool' }],
  ['floorObjects', { width: 0 }],
  ['exportSnapshot', { exportedAt: 'now' }],
  ['exportSnapshot', { role: 'owner' }],
  ['tombstone', { collection: 'members' }],
  ['tombstone', { recordIds: 'ann' }],
  ['tombstone', { committedAt: new Date('2100-01-01') }],
  ['tombstone', { role: 'owner' }],
  ['syncCursor', { sequenceNumber: '1' }],
  ['syncCursor', { plan: 'pro' }],
])('denies %s with %o', async (kind, fields) => {
  await assertFails(writeDocument(kind, fields));
});

it('allows an export snapshot of 900,000 characters', async () => {
  await assertSucceeds(writeDocument('exportSnapshot', { content: 'a'.repeat(900_000) }));
});

it('denies an export snapshot of more than 900,000 characters', async () => {
  await assertFails(writeDocument('exportSnapshot', { content: 'a'.repeat(900_001) }));
});
