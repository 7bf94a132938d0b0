/** Converts Firestore documents to the app's types. The rules guarantee their shapes. */
import {
  collection,
  type CollectionReference,
  type DocumentSnapshot,
  type Firestore,
} from 'firebase/firestore';

import type { SeatMap } from '@/lib/changes/PlanDraft';
import type { SeatingEvent } from '@/types/event';
import type { SyncCursor } from '@/types/pendingChange';

export function getCursorCollection(firestore: Firestore, userId: string): CollectionReference {
  return collection(firestore, 'users', userId, 'syncCursors');
}

export function toCursor(snapshot: DocumentSnapshot): SyncCursor {
  const { sequenceNumber = 0, outcome = '[]' } = snapshot.data() ?? {};
  return { clientId: snapshot.id, sequenceNumber, conflicts: JSON.parse(outcome) };
}

/** Returns the document's fields and id, without those that only this directory uses. */
export function toRecord<Result>(snapshot: DocumentSnapshot): Result {
  const { guestIdBySeatIndex, committedAt, ...fields } = snapshot.data() ?? {};
  return { ...fields, id: snapshot.id } as Result;
}

export function toSeatMap(tableSnapshot: DocumentSnapshot): SeatMap {
  return tableSnapshot.get('guestIdBySeatIndex') ?? {};
}

export function toEvent(snapshot: DocumentSnapshot): SeatingEvent {
  const { deleted, deletedAt, ...fields } = snapshot.data() ?? {};
  return { ownerPlan: 'free', ...fields, id: snapshot.id } as SeatingEvent;
}
