import { isPlanChange } from '@/lib/changes/pendingChanges';
import type { FailureReason, PendingChange } from '@/types/pendingChange';

import { selectCanAddEvent, selectEvent } from '../selectors/events';
import { type FailedAction, selectFailedActions } from '../selectors/queue';
import { changesDiscarded } from '../slices/pendingChanges';
import type { AppThunk } from '../types';
import { queuePlanEdit } from './planEdits';
import { queueChanges } from './queueChanges';
import { purgeUnlistedEvents } from './serverUpdates';

interface Refusal {
  eventId: string | null;
  reason: FailureReason;
}

export function dismissFailedChanges(changes: PendingChange[]): AppThunk {
  return (dispatch, getState) => {
    dispatch(changesDiscarded(changes.map(({ id }) => id)));
    dispatch(purgeUnlistedEvents(Object.keys(getState().confirmedPlans)));
  };
}

/** Queues `changes` again with their original `createdAt`, so that later edits supersede them. */
function requeueAction(changes: FailedAction): AppThunk<FailureReason | null> {
  return (dispatch, getState) => {
    const [{ description, payload, createdAt }] = changes;
    if (payload.type === 'editPlan') {
      const { eventId, isRevert } = payload;
      const operationLists = changes.filter(isPlanChange).map((part) => part.payload.operations);
      return dispatch(queuePlanEdit({ eventId, description, operationLists, isRevert, createdAt }));
    }
    if (payload.type === 'createEvent' || payload.type === 'restoreEvent') {
      if (!selectCanAddEvent(getState())) return 'eventLimit';
    } else if (payload.eventId !== null && !selectEvent(getState(), payload.eventId)) {
      return 'eventUnavailable';
    }
    dispatch(queueChanges(description, [payload], createdAt));
    return null;
  };
}

/**
 * Queues the failed changes again, in order. One that a role or limit still prevents stays failed,
 * with the later ones of its event. Returns the first such refusal, or null.
 */
export function retryFailedChanges(): AppThunk<Refusal | null> {
  return (dispatch, getState) => {
    const refusals: Refusal[] = [];
    for (const changes of selectFailedActions(getState())) {
      const { eventId } = changes[0].payload;
      if (refusals.some((refusal) => refusal.eventId === eventId)) continue;
      const reason = dispatch(requeueAction(changes));
      if (reason) refusals.push({ eventId, reason });
      else dispatch(changesDiscarded(changes.map(({ id }) => id)));
    }
    return refusals[0] ?? null;
  };
}
