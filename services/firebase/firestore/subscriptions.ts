import { chunk } from 'es-toolkit';
import {
  collection,
  doc,
  documentId,
  type Firestore,
  limit,
  orderBy,
  query,
  where,
} from 'firebase/firestore';

import type {
  AccountSnapshot,
  PlanSubscription,
  Subscription,
} from '@/services/interfaces/database';
import type { UserProfile } from '@/types/account';
import type { ExportSnapshot, SeatingEvent } from '@/types/event';
import type { SyncCursor } from '@/types/pendingChange';

import { getCursorCollection, toCursor, toEvent, toRecord } from './documents';
import { ListenerGroup } from './ListenerGroup';
import { RecordListener } from './RecordListener';

const MAX_IN_FILTER_LENGTH = 30;

/** Returns a group that listens to the cursors of `subscription` and reports its snapshots. */
function createGroup<Snapshot>(
  firestore: Firestore,
  { userId, clientIds, onSnapshot, onError }: Subscription<Snapshot>,
  takeSnapshot: (cursors: SyncCursor[]) => Snapshot,
): ListenerGroup {
  const cursorByClientId: Record<string, SyncCursor> = {};
  const group = new ListenerGroup(
    firestore,
    () => onSnapshot(takeSnapshot(Object.values(cursorByClientId))),
    onError,
  );
  // A query, because on the emulator a listener on a missing document can miss its creation.
  const cursors = getCursorCollection(firestore, userId);
  for (const ids of chunk(clientIds, MAX_IN_FILTER_LENGTH)) {
    group.addQuery(query(cursors, where(documentId(), 'in', ids)), ({ docs }) => {
      for (const snapshot of docs) cursorByClientId[snapshot.id] = toCursor(snapshot);
    });
  }
  return group;
}

export function subscribeToAccount(
  firestore: Firestore,
  subscription: Subscription<AccountSnapshot>,
): () => void {
  let profile: UserProfile | null = null;
  let events: SeatingEvent[] = [];
  const group = createGroup(firestore, subscription, (cursors) => ({ profile, events, cursors }));

  group.addDocument(doc(firestore, 'users', subscription.userId), (snapshot) => {
    profile = snapshot.exists() ? toRecord<UserProfile>(snapshot) : null;
  });
  group.addQuery(
    query(
      collection(firestore, 'events'),
      where('memberIds', 'array-contains', subscription.userId),
      where('deleted', '==', false),
    ),
    (snapshot) => {
      events = snapshot.docs.map(toEvent);
    },
  );
  return group.close;
}

export function subscribeToPlan(
  firestore: Firestore,
  eventId: string,
  subscription: PlanSubscription,
): () => void {
  const eventReference = doc(firestore, 'events', eventId);
  const recordListener = new RecordListener(eventReference, subscription.lastCommitTime);
  let latestExport: ExportSnapshot | null = null;
  const group = createGroup(firestore, subscription, (cursors) => {
    const snapshot = { ...recordListener.takeUpdates(), latestExport, cursors };
    if (recordListener.shouldRestart()) {
      unsubscribe();
      const { lastCommitTime } = snapshot;
      unsubscribe = subscribeToPlan(firestore, eventId, { ...subscription, lastCommitTime });
    }
    return snapshot;
  });
  let unsubscribe: () => void = group.close;

  recordListener.addQueries(group);
  group.addQuery(
    query(collection(eventReference, 'exportSnapshots'), orderBy('exportedAt', 'desc'), limit(1)),
    (snapshot) => {
      latestExport = (snapshot.docs[0]?.data() as ExportSnapshot | undefined) ?? null;
    },
  );
  return () => unsubscribe();
}
