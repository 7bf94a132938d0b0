import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/hooks/useServices';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import type { ReceivedInvite } from '@/types/invite';

/** Loads the invites to the user's address on focus, on reconnection and in the foreground. */
export function useReceivedInvites(): ReceivedInvite[] {
  const { sharing } = useServices();
  const { isOnline } = useSyncStatus();
  const [invites, setInvites] = useState<ReceivedInvite[]>([]);

  useFocusEffect(
    useCallback(() => {
      if (!isOnline) return undefined;
      let isCurrent = true;
      function loadInvites(): void {
        sharing.listReceivedInvites().then(
          (loadedInvites) => isCurrent && setInvites(loadedInvites),
          // A background refresh: the previous list stays until the next one.
          (error: unknown) => console.warn('Loading received invites failed', error),
        );
      }
      loadInvites();
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') loadInvites();
      });
      return () => {
        isCurrent = false;
        subscription.remove();
      };
    }, [sharing, isOnline]),
  );

  return invites;
}
