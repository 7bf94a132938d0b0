import { selectFailedActions, selectUnsentCount } from '@/store/selectors/queue';

import { useAppSelector } from './useStore';

/** Counts are of user actions, however many commits each one takes. */
interface SyncStatus {
  isOnline: boolean;
  unsentCount: number;
  failedCount: number;
}

export function useSyncStatus(): SyncStatus {
  return {
    isOnline: useAppSelector((state) => state.session.isOnline),
    unsentCount: useAppSelector(selectUnsentCount),
    failedCount: useAppSelector((state) => selectFailedActions(state).length),
  };
}
