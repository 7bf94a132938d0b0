import { chunk } from 'es-toolkit';
import { documentId, type Firestore, query, where } from 'firebase/firestore';

import type { Subscription } from '@/services/interfaces/database';
import type { SyncCursor } from '@/types/pendingChange';

import { getCursorCollection, toCursor } from './documents';
import { ListenerGroup } from './ListenerGroup';

const MAX_IN_FILTER_LENGTH = 30;

/** Returns a group that listens to the cursors of a subscription and passes them to `onConsistent`. */
export function createCursorGroup(
  firestore: Firestore,
  { userId, clientIds, onError }: Omit<Subscription<never>, 'onSnapshot'>,
  onConsistent: (cursors: SyncCursor[]) => void,
): ListenerGroup {
  const cursorByClientId: Record<string, SyncCursor> = {};
  const group = new ListenerGroup(
    firestore,
    () => onConsistent(Object.values(cursorByClientId)),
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
