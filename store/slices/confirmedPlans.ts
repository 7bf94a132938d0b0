import type { UnknownAction } from '@reduxjs/toolkit';
import { omit } from 'es-toolkit';

import { COLLECTION_NAMES } from '@/lib/changes/inspectOperation';
import { EMPTY_SEATING_PLAN } from '@/lib/seating/emptySeatingPlan';
import type { RecordUpdates } from '@/services/interfaces/database';
import type { CollectionName, SeatingPlan } from '@/types/seatingPlan';

import { changesQueued, eventPurged, planSnapshotReceived } from '../actions';

type PlansByEventId = Record<string, SeatingPlan>;

function applyRecordUpdates(seatingPlan: SeatingPlan, recordUpdates: RecordUpdates): SeatingPlan {
  const result: Record<CollectionName, Record<string, object>> = { ...seatingPlan };
  for (const name of COLLECTION_NAMES) {
    const updates = Object.entries<object | null>(recordUpdates[name] ?? {});
    if (updates.length > 0) result[name] = { ...result[name] };
    for (const [id, record] of updates) {
      if (record) result[name][id] = record;
      else delete result[name][id];
    }
  }
  return result as SeatingPlan;
}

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
