import { useCallback } from 'react';

import { explainFailure } from '@/lib/changes/syncMessages';
import { selectRole } from '@/store/selectors/events';
import type { FailureReason } from '@/types/pendingChange';

import { useAppNavigation } from './useAppNavigation';
import { useConfirmation } from './useConfirmation';
import { useAppStore } from './useStore';

/** `eventId` is null for an event that the user is adding. */
type ShowRefusal = (reason: FailureReason, eventId: string | null) => Promise<void>;

/** Returns a stable function that explains a refused edit, and offers Pro where that helps. */
export function useRefusalPrompt(): ShowRefusal {
  const store = useAppStore();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmation();
  return useCallback(
    async (reason, eventId) => {
      const isOwner = eventId === null || selectRole(store.getState(), eventId) === 'owner';
      const { title, message, isUpgradable } = explainFailure(reason, isOwner);
      const isConfirmed = await requestConfirmation({
        title,
        message,
        confirmLabel: isUpgradable ? 'See Pro' : 'OK',
        cancelLabel: isUpgradable ? 'Not now' : null,
      });
      if (isConfirmed && isUpgradable) navigation.navigate('Upgrade');
    },
    [navigation, requestConfirmation, store],
  );
}
