import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { compact, groupBy, uniq } from 'es-toolkit';

import { countActions, getConfirmingEventId, isPlanChange } from '@/lib/changes/pendingChanges';
import { hasSameItems } from '@/lib/seating/recordLists';
import type { PendingChange } from '@/types/pendingChange';

import type { RootState } from '../rootReducer';

/** The failed parts of one user action, in order. */
export type FailedAction = [PendingChange, ...PendingChange[]];

function selectPendingChanges(state: RootState): PendingChange[] {
  return state.pendingChanges;
}

export const selectQueuedChanges = createSelector([selectPendingChanges], (changes) =>
  changes.filter(({ status }) => status === 'queued'),
);

/** Selects the applied changes other than plan edits. A plan edit keeps the result's identity. */
export const selectNonPlanChanges = createSelector(
  [selectPendingChanges],
  (changes) => changes.filter((change) => !isPlanChange(change) && change.status !== 'failed'),
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: hasSameItems } },
);

/** Selects the number of user actions that the server has not acknowledged. */
export const selectUnsentCount = createSelector([selectQueuedChanges], countActions);

export const selectFailedActions = createSelector([selectPendingChanges], (changes) => {
  const failedChanges = changes.filter(({ status }) => status === 'failed');
  return Object.values(groupBy(failedChanges, ({ actionId }) => actionId)) as FailedAction[];
});

/**
 * Selects the events to subscribe to: the current one, and those with changes to confirm. An event
 * is included only once the server lists it, since the rules deny the subscription until then.
 */
export const selectLiveEventIds = createSelector(
  [
    (state: RootState) => state.preferences.currentEventId,
    (state: RootState) => state.events.confirmedById,
    selectPendingChanges,
  ],
  (currentEventId, confirmedById, changes): string[] => {
    const eventIds = changes.filter(({ status }) => status !== 'failed').map(getConfirmingEventId);
    return compact(uniq([currentEventId, ...eventIds])).filter((id) => id in confirmedById);
  },
);
