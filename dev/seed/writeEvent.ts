import { randomUUID } from 'node:crypto';

import { retry } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';

import { EMPTY_SEATING_PLAN } from '@/lib/seating/emptySeatingPlan';
import { getSeatedGuests } from '@/lib/seating/queries';
import type { UserProfile } from '@/types/account';
import type { EventDetails, MemberRole } from '@/types/event';
import type { SeatingPlan } from '@/types/seatingPlan';

import { getEmulatorAdmin } from '../backend/emulatorAdmin';

/** The emulator can fail a commit when a listener closes during it. */
export const COMMIT_RETRY_COUNT = 2;

export interface EventSeed extends Partial<EventDetails> {
  owner: UserProfile;
  collaborators?: UserProfile[];
  viewers?: UserProfile[];
  seatingPlan?: SeatingPlan;
}

/** Writes an event with its members, records and quota lists to the emulator. Returns its id. */
export async function writeEvent({
  owner,
  collaborators = [],
  viewers = [],
  seatingPlan = EMPTY_SEATING_PLAN,
  name = 'Spring Dinner',
  date = null,
  venueNote = null,
}: EventSeed): Promise<string> {
  const { firestore } = getEmulatorAdmin();
  const eventId = randomUUID();
  const eventPath = `events/${eventId}`;
  const now = Date.now();
  const batch = firestore.batch();

  batch.set(firestore.doc(eventPath), {
    name,
    date,
    venueNote,
    ownerId: owner.id,
    ownerPlan: owner.plan,
    memberIds: [owner, ...collaborators, ...viewers].map(({ id }) => id),
    collaboratorIds: collaborators.map(({ id }) => id),
    deleted: false,
    createdAt: now,
    updatedAt: now,
  });
  batch.set(
    firestore.doc(`users/${owner.id}/quotas/events`),
    { eventIds: FieldValue.arrayUnion(eventId) },
    { merge: true },
  );
  batch.set(firestore.doc(`${eventPath}/quotas/guests`), {
    guestIds: Object.keys(seatingPlan.guests),
  });

  const usersByRole: Record<MemberRole, UserProfile[]> = {
    owner: [owner],
    collaborator: collaborators,
    viewer: viewers,
  };
  for (const [role, users] of Object.entries(usersByRole)) {
    for (const { id, displayName, email } of users) {
      batch.set(firestore.doc(`${eventPath}/members/${id}`), {
        userId: id,
        role,
        displayName,
        email,
        addedAt: now,
      });
    }
  }

  const tables = Object.values(seatingPlan.tables).map((table) => ({
    ...table,
    guestIdBySeatIndex: Object.fromEntries(
      getSeatedGuests(seatingPlan, table).map((guest) => [guest.seatIndex, guest.id]),
    ),
  }));
  for (const [collectionName, records] of Object.entries({ ...seatingPlan, tables })) {
    for (const { id, ...fields } of Object.values<{ id: string; updatedAt: number }>(records)) {
      const committedAt = new Date(Math.min(fields.updatedAt, now));
      batch.set(firestore.doc(`${eventPath}/${collectionName}/${id}`), { ...fields, committedAt });
    }
  }

  await retry(() => batch.commit(), COMMIT_RETRY_COUNT);
  return eventId;
}
