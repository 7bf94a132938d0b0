import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import { getConfirmingEventId, omitUsedTagDeletions } from '@/lib/changes/pendingChanges';
import type { PendingChange, SyncCursor } from '@/types/pendingChange';

import {
  accountSnapshotReceived,
  changeCommitted,
  changesFailed,
  changesQueued,
  clockMeasured,
  eventPurged,
  planSnapshotReceived,
} from '../actions';

/** Removes the changes with these ids. */
export const changesDiscarded = createAction<string[]>('pendingChanges/changesDiscarded');

function updateChanges(
  state: PendingChange[],
  changes: PendingChange[],
  fields: Partial<PendingChange>,
): PendingChange[] {
  const ids = new Set(changes.map(({ id }) => id));
  return state.map((change) => (ids.has(change.id) ? { ...change, ...fields } : change));
}

function removeChanges(
  state: PendingChange[],
  isRemoved: (change: PendingChange) => boolean,
): PendingChange[] {
  return state.some(isRemoved) ? state.filter((change) => !isRemoved(change)) : state;
}

function removeConfirmedChanges(
  state: PendingChange[],
  eventId: string | null,
  cursors: SyncCursor[],
): PendingChange[] {
  return removeChanges(
    state,
    (change) =>
      change.status === 'sent' &&
      getConfirmingEventId(change) === eventId &&
      cursors.some(
        ({ clientId, sequenceNumber }) =>
          clientId === change.clientId && sequenceNumber >= change.sequenceNumber,
      ),
  );
}

/** The queue, oldest first. A plain reducer, since Immer would draft every change that it reads. */
export function pendingChangesReducer(
  state: PendingChange[] = [],
  action: UnknownAction,
): PendingChange[] {
  if (changesQueued.match(action)) return [...state, ...action.payload];
  if (changeCommitted.match(action)) {
    const { change, conflicts } = action.payload;
    const changes = updateChanges(state, [change], { status: 'sent' });
    return omitUsedTagDeletions(changes, change, conflicts);
  }
  if (changesFailed.match(action)) {
    const { changes, reason } = action.payload;
    return updateChanges(state, changes, { status: 'failed', failureReason: reason });
  }
  if (changesDiscarded.match(action)) {
    const ids = new Set(action.payload);
    return removeChanges(state, ({ id }) => ids.has(id));
  }
  if (accountSnapshotReceived.match(action)) {
    return removeConfirmedChanges(state, null, action.payload.cursors);
  }
  if (planSnapshotReceived.match(action)) {
    return removeConfirmedChanges(state, action.payload.eventId, action.payload.cursors);
  }
  if (eventPurged.match(action)) {
    return removeChanges(
      state,
      (change) => change.status === 'sent' && getConfirmingEventId(change) === action.payload,
    );
  }
  if (clockMeasured.match(action)) {
    const { serverTime, offsetMs, isFirstMeasurement } = action.payload;
    const correctionMs = isFirstMeasurement ? offsetMs : 0;
    return state.map((change) => {
      // The cap covers a device clock that was set forward since the previous measurement.
      const createdAt = Math.min(change.createdAt + correctionMs, serverTime);
      const isCorrected = change.status === 'queued' && createdAt !== change.createdAt;
      return isCorrected ? { ...change, createdAt } : change;
    });
  }
  return state;
}
