import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/useServices';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import type { Membership } from '@/types/event';
import type { Invite } from '@/types/invite';

interface EventMembers {
  /** Null until the server responds. */
  members: Membership[] | null;
  /** Empty unless `isOwner`. */
  pendingInvites: Invite[];
  hasFailed: boolean;
  retryLoading: () => void;
}

/** Listens to an event's members and, for its owner, its pending invites. Neither is stored. */
export function useEventMembers(eventId: string, isOwner: boolean): EventMembers {
  const { sharing } = useServices();
  // The server refuses listeners until a newly created event has been sent, so they restart then.
  const isSynced = useSyncStatus().unsentCount === 0;
  const [members, setMembers] = useState<Membership[] | null>(null);
  const [pendingInvites, setPendingInvites] = useState<Invite[]>([]);
  const [error, setError] = useState<Error | null>(null);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    const unsubscribeMembers = sharing.subscribeToMembers(eventId, setMembers, setError);
    const unsubscribeInvites = isOwner
      ? sharing.subscribeToPendingInvites(eventId, setPendingInvites, setError)
      : null;
    return () => {
      unsubscribeMembers();
      unsubscribeInvites?.();
      setError(null);
    };
  }, [sharing, eventId, isOwner, isSynced, retryCount]);

  return {
    members,
    pendingInvites,
    hasFailed: error !== null && isSynced,
    retryLoading: () => setRetryCount(retryCount + 1),
  };
}
