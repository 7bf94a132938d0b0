import { revertChange } from '@/lib/changes/revertChange';
import { splitOperations } from '@/lib/changes/splitOperations';
import { findExceededLimit } from '@/lib/limits';
import { canEditSeatingPlan } from '@/lib/roles';
import type { Change, RecordOperation } from '@/types/change';
import type { FailureReason, PlanPayload } from '@/types/pendingChange';

import { selectOwnerPlan, selectRole } from '../selectors/events';
import { selectSeatingPlan } from '../selectors/plans';
import { editRecorded, type HistoryDirection, historyStepped } from '../slices/history';
import type { AppThunk } from '../types';
import { queueChanges } from './queueChanges';

type HistoryStepResult =
  | { status: 'complete' | 'partial' | 'superseded'; description: string }
  | { status: 'refused'; reason: FailureReason };

interface PlanEdit {
  eventId: string;
  description: string;
  /** Lists of operations to commit in order. A list holds at most one operation per record. */
  operationLists: RecordOperation[][];
  isRevert?: boolean;
  createdAt?: number;
}

/** Queues an edit in commit-sized parts, or returns the role or limit that prevents it. */
export function queuePlanEdit({
  eventId,
  description,
  operationLists,
  isRevert = false,
  createdAt,
}: PlanEdit): AppThunk<FailureReason | null> {
  return (dispatch, getState) => {
    const role = selectRole(getState(), eventId);
    if (!canEditSeatingPlan(role)) return role === null ? 'eventUnavailable' : 'readOnly';
    const ownerPlan = selectOwnerPlan(getState(), eventId);
    const seatingPlan = selectSeatingPlan(getState(), eventId);
    const limit = findExceededLimit(seatingPlan, operationLists.flat(), ownerPlan);
    if (limit) return limit;
    const payloads = operationLists
      .flatMap((operations) => splitOperations(operations, ownerPlan))
      .map((operations): PlanPayload => ({ type: 'editPlan', eventId, operations, isRevert }));
    dispatch(queueChanges(description, payloads, createdAt));
    return null;
  };
}

/** Applies `change` as one undo step, or returns the reason for refusing it. */
export function submitChange(eventId: string, change: Change): AppThunk<FailureReason | null> {
  return (dispatch) => {
    const { description, operations } = change;
    if (operations.length === 0) return null;
    const reason = dispatch(queuePlanEdit({ eventId, description, operationLists: [operations] }));
    if (reason === null) dispatch(editRecorded({ eventId, change }));
    return reason;
  };
}

/**
 * Reverts `targetChange`, or else the newest entry, of the `direction` stack. Returns null when
 * there is no such entry. A refused entry stays on its stack.
 */
export function stepHistory(
  eventId: string,
  direction: HistoryDirection,
  targetChange?: Change,
): AppThunk<HistoryStepResult | null> {
  return (dispatch, getState) => {
    const entries = getState().history[eventId]?.[direction] ?? [];
    const entryIndex = targetChange ? entries.indexOf(targetChange) : entries.length - 1;
    const entry = entries[entryIndex];
    if (!entry) return null;
    const { change, isPartial } = revertChange(selectSeatingPlan(getState(), eventId), entry);
    const { description, operations } = change;
    const reason = dispatch(
      queuePlanEdit({
        eventId,
        description: `${direction === 'undo' ? 'Undo' : 'Redo'}: ${description}`,
        operationLists: [operations],
        isRevert: true,
      }),
    );
    if (reason) return { status: 'refused', reason };
    dispatch(historyStepped({ eventId, direction, entryIndex, change }));
    if (operations.length === 0) return { status: 'superseded', description };
    return { status: isPartial ? 'partial' : 'complete', description };
  };
}
