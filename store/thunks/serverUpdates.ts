/** Applies what the server reports: snapshots, and the results of sent changes. */
import { groupBy } from 'es-toolkit';

import { findDependentChanges } from '@/lib/changes/pendingChanges';
import { shareUpdatedRecords } from '@/lib/changes/shareStructure';
import { splitOperations } from '@/lib/changes/splitOperations';
import type { AccountSnapshot, PlanSnapshot, SendResult } from '@/services/interfaces/database';
import type {
  ChangePayload,
  FailureReason,
  PendingChange,
  SyncCursor,
} from '@/types/pendingChange';

import {
  accountSnapshotReceived,
  changeCommitted,
  changesFailed,
  eventPurged,
  planSnapshotReceived,
} from '../actions';
import { selectEvent, selectEvents } from '../selectors/events';
import { selectSeatingPlan } from '../selectors/plans';
import { selectQueuedChanges } from '../selectors/queue';
import { eventRemovalNoticed } from '../slices/notices';
import { changesDiscarded } from '../slices/pendingChanges';
import type { AppThunk } from '../types';
import { queueChanges } from './queueChanges';

/** Returns the payloads that `change` takes on a free event, whose commits can be smaller. */
function splitForFreeEvent({ payload }: PendingChange): ChangePayload[] {
  return payload.type === 'editPlan'
    ? splitOperations(payload.operations, 'free').map((operations) => ({ ...payload, operations }))
    : [payload];
}

/** Fails `change` and its dependents among `laterChanges`. */
function refuseChange(
  change: PendingChange,
  laterChanges: PendingChange[],
  reason: FailureReason,
): AppThunk {
  return (dispatch) => {
    if (reason !== 'rejected' || splitForFreeEvent(change).length === 1) {
      const changes = [change, ...findDependentChanges(change, laterChanges)];
      dispatch(changesFailed({ changes, reason }));
      return;
    }
    // The owner may have lost Pro since `change` was split, so the queue is split again.
    const changes = [change, ...laterChanges];
    dispatch(changesDiscarded(changes.map(({ id }) => id)));
    for (const parts of Object.values(groupBy(changes, ({ actionId }) => actionId))) {
      const { description, createdAt } = parts[0]!;
      dispatch(queueChanges(description, parts.flatMap(splitForFreeEvent), createdAt));
    }
  };
}

/** Records `result` for the change `changeId`, unless it is settled already. */
export function settleChange(changeId: string, result: SendResult): AppThunk {
  return (dispatch, getState) => {
    const queuedChanges = selectQueuedChanges(getState());
    const index = queuedChanges.findIndex(({ id }) => id === changeId);
    const change = queuedChanges[index];
    if (!change) return;
    if (result.status === 'committed') {
      dispatch(changeCommitted({ change, conflicts: result.conflicts }));
      if (change.payload.eventId) dispatch(purgeUnlistedEvents([change.payload.eventId]));
    } else {
      dispatch(refuseChange(change, queuedChanges.slice(index + 1), result.reason));
    }
  };
}

/** Settles the changes that `cursors` show as committed, whose acknowledgement is late or lost. */
function settleCommittedChanges(cursors: SyncCursor[]): AppThunk {
  return (dispatch, getState) => {
    for (const change of selectQueuedChanges(getState())) {
      const cursor = cursors.find(({ clientId }) => clientId === change.clientId);
      if (!cursor || cursor.sequenceNumber < change.sequenceNumber) continue;
      const conflicts = cursor.sequenceNumber === change.sequenceNumber ? cursor.conflicts : [];
      dispatch(settleChange(change.id, { status: 'committed', conflicts }));
    }
  };
}

/** Purges those of `eventIds` that the server does not list and no pending change would add. */
export function purgeUnlistedEvents(eventIds: string[]): AppThunk {
  return (dispatch, getState) => {
    const { events, pendingChanges } = getState();
    for (const eventId of new Set(eventIds)) {
      const isRetained =
        eventId in events.confirmedById ||
        pendingChanges.some(
          ({ payload }) =>
            payload.eventId === eventId &&
            (payload.type === 'createEvent' || payload.type === 'restoreEvent'),
        );
      if (!isRetained) dispatch(eventPurged(eventId));
    }
  };
}

export function receiveAccountSnapshot(snapshot: AccountSnapshot): AppThunk {
  return (dispatch, getState) => {
    dispatch(settleCommittedChanges(snapshot.cursors));
    const previousState = getState();
    dispatch(accountSnapshotReceived(snapshot));
    for (const { id, name } of selectEvents(previousState)) {
      const isRemoved = !selectEvent(getState(), id);
      if (isRemoved && !previousState.session.leavingEventIds.includes(id)) {
        dispatch(eventRemovalNoticed(name));
      }
    }
    dispatch(
      purgeUnlistedEvents([
        ...Object.keys(previousState.events.confirmedById),
        ...Object.keys(previousState.confirmedPlans),
      ]),
    );
  };
}

export function receivePlanSnapshot(eventId: string, snapshot: PlanSnapshot): AppThunk {
  return (dispatch, getState) => {
    dispatch(settleCommittedChanges(snapshot.cursors));
    const localPlan = selectSeatingPlan(getState(), eventId);
    const recordUpdates = shareUpdatedRecords(localPlan, snapshot.recordUpdates);
    dispatch(planSnapshotReceived({ ...snapshot, recordUpdates, eventId }));
  };
}
