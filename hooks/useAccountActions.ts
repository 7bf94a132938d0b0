import { createContext, useMemo } from 'react';

import { selectUserId } from '@/store/selectors/account';
import type { SessionManager } from '@/store/SessionManager';
import { queueChanges } from '@/store/thunks/queueChanges';

import { useRequiredContext } from './useRequiredContext';
import { useServices } from './useServices';
import { useAppDispatch, useAppSelector } from './useStore';

interface AccountActions {
  /** Queued like an edit, so it works offline. */
  saveDisplayName: (displayName: string) => void;
  /** Signs out and removes the user's data from this device, including unsent changes. */
  signOutAndWipe: () => Promise<void>;
}

export const SessionManagerContext = createContext<SessionManager | null>(null);

export function useAccountActions(): AccountActions {
  const sessionManager = useRequiredContext(SessionManagerContext, 'SessionManagerContext');
  const { documents } = useServices();
  const dispatch = useAppDispatch();
  const userId = useAppSelector(selectUserId);
  return useMemo(
    () => ({
      saveDisplayName: (displayName) =>
        dispatch(
          queueChanges('Change your name', [{ type: 'renameUser', eventId: null, displayName }]),
        ),
      async signOutAndWipe() {
        await sessionManager.signOutAndWipe(userId);
        documents.deleteCachedFiles();
      },
    }),
    [dispatch, documents, sessionManager, userId],
  );
}
