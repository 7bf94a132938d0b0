import { uniq } from 'es-toolkit';

import type { PlanSnapshot, Subscription } from '@/services/interfaces/database';

import { selectLastCommitTime } from '../selectors/plans';
import { selectLiveEventIds } from '../selectors/queue';
import { receiveAccountSnapshot, receivePlanSnapshot } from '../thunks/serverUpdates';
import type { AppStore, AppThunk, StoreServices } from '../types';
import { getBackoffDelay } from './backoff';

/** Subscribes `store` to the account and the live events. Returns a function that stops it. */
export function startListeners(
  store: AppStore,
  { database }: StoreServices,
  userId: string,
): () => void {
  /** Subscribes, and again after each error, until the returned function is called. */
  function maintainSubscription<Snapshot>(
    subscribe: (subscription: Subscription<Snapshot>) => () => void,
    receiveSnapshot: (snapshot: Snapshot) => AppThunk,
  ): () => void {
    let failureCount = 0;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    let unsubscribe: () => void;

    function openSubscription(): void {
      const { session, pendingChanges } = store.getState();
      unsubscribe = subscribe({
        userId,
        clientIds: uniq([session, ...pendingChanges].map(({ clientId }) => clientId)),
        onSnapshot(snapshot) {
          failureCount = 0;
          store.dispatch(receiveSnapshot(snapshot));
        },
        onError() {
          failureCount += 1;
          retryTimer = setTimeout(openSubscription, getBackoffDelay(failureCount));
        },
      });
    }

    openSubscription();
    return () => {
      clearTimeout(retryTimer);
      unsubscribe();
    };
  }

  const unsubscribeByEventId = new Map<string, () => void>();

  function subscribeToPlans(eventIds: string[]): void {
    for (const [eventId, unsubscribe] of unsubscribeByEventId) {
      if (eventIds.includes(eventId)) continue;
      unsubscribe();
      unsubscribeByEventId.delete(eventId);
    }
    for (const eventId of eventIds) {
      if (unsubscribeByEventId.has(eventId)) continue;
      const unsubscribe = maintainSubscription<PlanSnapshot>(
        (subscription) => {
          const lastCommitTime = selectLastCommitTime(store.getState(), eventId);
          return database.subscribeToPlan(eventId, { ...subscription, lastCommitTime });
        },
        (snapshot) => receivePlanSnapshot(eventId, snapshot),
      );
      unsubscribeByEventId.set(eventId, unsubscribe);
    }
  }

  function subscribeToLivePlans(): void {
    subscribeToPlans(selectLiveEventIds(store.getState()));
  }

  const unsubscribeFromAccount = maintainSubscription(
    database.subscribeToAccount,
    receiveAccountSnapshot,
  );
  const unsubscribeFromStore = store.subscribe(subscribeToLivePlans);
  subscribeToLivePlans();

  return () => {
    unsubscribeFromStore();
    unsubscribeFromAccount();
    subscribeToPlans([]);
  };
}
