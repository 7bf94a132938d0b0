import { keyBy } from 'es-toolkit';

import { getGuestTagId } from '@/lib/seating/queries';
import type { UserProfile } from '@/types/account';
import type { SeatingEvent } from '@/types/event';
import type {
  CollectionName,
  FloorObject,
  Guest,
  GuestTag,
  RecordByCollection,
  SeatingConstraint,
  SeatingPlan,
  Table,
  Tag,
} from '@/types/seatingPlan';

export const TEST_USER_ID = 'user-1';
export const TEST_EVENT_ID = 'event-1';

/** Event fields that make the test user a viewer. */
export const VIEWER_EVENT = { ownerId: 'owner', memberIds: ['owner', TEST_USER_ID] };

const METADATA = { updatedAt: 1000, updatedBy: TEST_USER_ID };

let idCount = 0;

export function createTestId(): string {
  idCount += 1;
  return `id-${idCount}`;
}

export function buildTable(overrides: Partial<Table> = {}): Table {
  return {
    id: createTestId(),
    label: '1',
    number: 1,
    shape: 'round',
    seatCount: 8,
    isOneSided: false,
    isReserved: false,
    x: 0,
    y: 0,
    rotation: 0,
    ...METADATA,
    ...overrides,
  };
}

export function buildGuest(overrides: Partial<Guest> = {}): Guest {
  return {
    id: createTestId(),
    firstName: 'Ann',
    lastName: 'Lind',
    party: null,
    notes: null,
    rsvpStatus: 'pending',
    source: 'manual',
    sourceRef: null,
    tableId: null,
    seatIndex: null,
    isCheckedIn: false,
    ...METADATA,
    ...overrides,
  };
}

export function buildTag(overrides: Partial<Tag> = {}): Tag {
  return { id: createTestId(), name: 'Vegan', colour: '#2a9d5c', ...METADATA, ...overrides };
}

export function buildGuestTag(guestId: string, tagId: string): GuestTag {
  return { id: getGuestTagId(guestId, tagId), guestId, tagId, ...METADATA };
}

export function buildConstraint(overrides: Partial<SeatingConstraint> = {}): SeatingConstraint {
  return { id: createTestId(), type: 'sameTable', guestIds: [], ...METADATA, ...overrides };
}

export function buildFloorObject(overrides: Partial<FloorObject> = {}): FloorObject {
  return {
    id: createTestId(),
    kind: 'danceFloor',
    label: 'Dance floor',
    x: 0,
    y: 0,
    width: 360,
    height: 360,
    rotation: 0,
    ...METADATA,
    ...overrides,
  };
}

function indexById<Item extends { id: string }>(items: Item[] = []): Record<string, Item> {
  return keyBy(items, (item) => item.id);
}

export function buildSeatingPlan(
  records: { [Name in CollectionName]?: RecordByCollection[Name][] } = {},
): SeatingPlan {
  return {
    tables: indexById(records.tables),
    guests: indexById(records.guests),
    tags: indexById(records.tags),
    guestTags: indexById(records.guestTags),
    constraints: indexById(records.constraints),
    floorObjects: indexById(records.floorObjects),
  };
}

export function buildEvent(overrides: Partial<SeatingEvent> = {}): SeatingEvent {
  return {
    id: TEST_EVENT_ID,
    name: 'Spring Dinner',
    date: null,
    venueNote: null,
    ownerId: TEST_USER_ID,
    ownerPlan: 'pro',
    memberIds: [TEST_USER_ID],
    collaboratorIds: [],
    createdAt: 1000,
    updatedAt: 1000,
    ...overrides,
  };
}

export function buildUserProfile(overrides: Partial<UserProfile> = {}): UserProfile {
  return {
    id: TEST_USER_ID,
    email: 'maya@example.com',
    displayName: 'Maya Lind',
    plan: 'pro',
    createdAt: 1000,
    ...overrides,
  };
}
