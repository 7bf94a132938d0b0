import type { UnknownAction } from '@reduxjs/toolkit';
import { omit } from 'es-toolkit';

import { applyRecordUpdates } from '@/lib/changes/applyRecordUpdates';
import { EMPTY_SEATING_PLAN } from '@/lib/seating/emptySeatingPlan';
import type { SeatingPlan } from '@/types/seatingPlan';

import { changesQueued, eventPurged, planSnapshotReceived } from '../actions';

type PlansByEventId = Record<string, SeatingPlan>;

/** The server's copy of each stored plan. A plain reducer, since Immer would visit every record. */
export function confirmedPlansReducer(
  state: PlansByEventId = {},
  action: UnknownAction,
): PlansByEventId {
  if (planSnapshotReceived.match(action)) {
    const { eventId, isComplete, recordUpdates } = action.payload;
    const basePlan = (!isComplete && state[eventId]) || EMPTY_SEATING_PLAN;
    return { ...state, [eventId]: applyRecordUpdates(basePlan, recordUpdates) };
  }
  if (changesQueued.match(action)) {
    const payload = action.payload[0]?.payload;
    return payload?.type === 'createEvent'
      ? { [payload.eventId]: EMPTY_SEATING_PLAN, ...state }
      : state;
  }
  return eventPurged.match(action) ? omit(state, [action.payload]) : state;
}
