import { combineReducers, type UnknownAction } from '@reduxjs/toolkit';
import { mapValues, takeWhile } from 'es-toolkit';

import { buildLocalPlan } from '@/lib/changes/localPlan';
import { isPlanChange } from '@/lib/changes/pendingChanges';
import type { PendingChange, PlanPayload } from '@/types/pendingChange';
import type { SeatingPlan } from '@/types/seatingPlan';

import { accountSlice } from './slices/account';
import { confirmedPlansReducer } from './slices/confirmedPlans';
import { eventsSlice } from './slices/events';
import { exportSnapshotsSlice } from './slices/exportSnapshots';
import { historySlice } from './slices/history';
import { lastCommitTimesSlice } from './slices/lastCommitTimes';
import { noticesSlice } from './slices/notices';
import { pendingChangesReducer } from './slices/pendingChanges';
import { preferencesSlice } from './slices/preferences';
import { sessionSlice } from './slices/session';

/** `seatingPlan` is `confirmedPlan` with `changes` applied. */
interface LocalPlan {
  seatingPlan: SeatingPlan;
  confirmedPlan: SeatingPlan;
  changes: PendingChange<PlanPayload>[];
}

const slicesReducer = combineReducers({
  account: accountSlice.reducer,
  confirmedPlans: confirmedPlansReducer,
  events: eventsSlice.reducer,
  exportSnapshots: exportSnapshotsSlice.reducer,
  history: historySlice.reducer,
  lastCommitTimes: lastCommitTimesSlice.reducer,
  localPlans: (state: Record<string, LocalPlan> = {}) => state,
  notices: noticesSlice.reducer,
  pendingChanges: pendingChangesReducer,
  preferences: preferencesSlice.reducer,
  session: sessionSlice.reducer,
});

export type RootState = ReturnType<typeof slicesReducer>;

/**
 * Returns the `changes` that `previous.seatingPlan` lacks, or null when it must be rebuilt. It stays
 * valid while `confirmedPlan` has gained exactly the changes that left the head of the queue.
 */
function findUnappliedChanges(
  previous: LocalPlan,
  { confirmedPlan, changes }: Omit<LocalPlan, 'seatingPlan'>,
  userId: string,
): LocalPlan['changes'] | null {
  const dequeuedChanges = takeWhile(previous.changes, ({ id }) => id !== changes[0]?.id);
  const appliedChanges = previous.changes.slice(dequeuedChanges.length);
  const isQueueIntact = appliedChanges.every(
    ({ payload, createdAt }, index) =>
      payload === changes[index]?.payload && createdAt === changes[index].createdAt,
  );
  if (!isQueueIntact) return null;
  const expectedPlan =
    dequeuedChanges.length === 0
      ? previous.confirmedPlan
      : buildLocalPlan(previous.confirmedPlan, dequeuedChanges, userId, confirmedPlan);
  return expectedPlan === confirmedPlan ? changes.slice(appliedChanges.length) : null;
}

/** Neither an edit nor its confirmation replays the queue. */
function deriveLocalPlan(state: RootState, eventId: string, confirmedPlan: SeatingPlan): LocalPlan {
  const previous = state.localPlans[eventId];
  const userId = state.session.userId ?? '';
  const changes = state.pendingChanges
    .filter(isPlanChange)
    .filter(({ payload, status }) => payload.eventId === eventId && status !== 'failed');
  const newChanges = previous && findUnappliedChanges(previous, { confirmedPlan, changes }, userId);
  const seatingPlan =
    previous && newChanges
      ? buildLocalPlan(previous.seatingPlan, newChanges, userId)
      : buildLocalPlan(confirmedPlan, changes, userId, previous?.seatingPlan);
  return { seatingPlan, confirmedPlan, changes };
}

/** Returns `state` with `localPlans` brought in line with its confirmed plans and its queue. */
export function deriveLocalPlans(state: RootState): RootState {
  return {
    ...state,
    localPlans: mapValues(state.confirmedPlans, (confirmedPlan, eventId) =>
      deriveLocalPlan(state, eventId, confirmedPlan),
    ),
  };
}

export function rootReducer(
  previousState: Partial<RootState> | undefined,
  action: UnknownAction,
): RootState {
  const state = slicesReducer(previousState, action);
  const hasSameInputs =
    state.confirmedPlans === previousState?.confirmedPlans &&
    state.pendingChanges === previousState.pendingChanges;
  return hasSameInputs ? state : deriveLocalPlans(state);
}
