import { collection, onSnapshot, query, type Query, where } from 'firebase/firestore';

import type { SharingService, SubscribeToList } from '@/services/interfaces/sharing';

import { callFunction } from './callFunction';
import type { FirebaseClient } from './client';

function createListSubscriber<Item>(buildQuery: (eventId: string) => Query): SubscribeToList<Item> {
  return (eventId, onChange, onError) =>
    onSnapshot(
      buildQuery(eventId),
      { includeMetadataChanges: true },
      ({ docs, metadata }) => {
        // An offline listener emits empty and partial cached snapshots.
        if (metadata.fromCache) return;
        onChange(docs.map((snapshot) => ({ id: snapshot.id, ...snapshot.data() }) as Item));
      },
      onError,
    );
}

export function createSharingService(client: FirebaseClient): SharingService {
  const { firestore } = client;
  return {
    subscribeToMembers: createListSubscriber((eventId) =>
      collection(firestore, 'events', eventId, 'members'),
    ),
    subscribeToPendingInvites: createListSubscriber((eventId) =>
      query(collection(firestore, 'events', eventId, 'invites'), where('status', '==', 'pending')),
    ),
    sendInvite: (eventId, email, role) =>
      callFunction(client, 'sendInvite', { eventId, email, role }),
    revokeInvite: (eventId, inviteId) =>
      callFunction(client, 'revokeInvite', { eventId, inviteId }),
    changeMemberRole: (eventId, userId, role) =>
      callFunction(client, 'changeMemberRole', { eventId, userId, role }),
    removeMember: (eventId, userId) => callFunction(client, 'removeMember', { eventId, userId }),
    listReceivedInvites: () => callFunction(client, 'listReceivedInvites', {}),
    previewInvite: (token) => callFunction(client, 'previewInvite', { token }),
    acceptInvite: (token) => callFunction(client, 'acceptInvite', { token }),
    declineInvite: (token) => callFunction(client, 'declineInvite', { token }),
  };
}
