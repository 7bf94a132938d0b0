/** Actions that several slices handle. */
import { createAction } from '@reduxjs/toolkit';

import type { AccountSnapshot, PlanSnapshot } from '@/services/interfaces/database';
import type { Conflict, FailureReason, PendingChange } from '@/types/pendingChange';

export const changesQueued = createAction<PendingChange[]>('sync/changesQueued');

export const changeCommitted = createAction<{ change: PendingChange; conflicts: Conflict[] }>(
  'sync/changeCommitted',
);

/** `changes` holds the refused change, then those that depend on it. */
export const changesFailed = createAction<{ changes: PendingChange[]; reason: FailureReason }>(
  'sync/changesFailed',
);

export const accountSnapshotReceived = createAction<AccountSnapshot>(
  'sync/accountSnapshotReceived',
);

export const planSnapshotReceived = createAction<PlanSnapshot & { eventId: string }>(
  'sync/planSnapshotReceived',
);

/** Removes the stored copy of the event with this id. */
export const eventPurged = createAction<string>('sync/eventPurged');

export const clockMeasured = createAction<{
  serverTime: number;
  /** Server time minus device time. */
  offsetMs: number;
  isFirstMeasurement: boolean;
}>('sync/clockMeasured');
