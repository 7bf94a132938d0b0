import { collection, doc, type Firestore, query, where } from 'firebase/firestore';

import type { AccountSnapshot, Subscription } from '@/services/interfaces/database';
import type { UserProfile } from '@/types/account';
import type { SeatingEvent } from '@/types/event';

import { createCursorGroup } from './createCursorGroup';
import { toEvent, toRecord } from './documents';

export function subscribeToAccount(
  firestore: Firestore,
  subscription: Subscription<AccountSnapshot>,
): () => void {
  let profile: UserProfile | null = null;
  let events: SeatingEvent[] = [];
  const group = createCursorGroup(firestore, subscription, (cursors) =>
    subscription.onSnapshot({ profile, events, cursors }),
  );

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
