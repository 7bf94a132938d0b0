import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { compact, maxBy } from 'es-toolkit';

import { buildSeatMaps } from '@/lib/changes/PlanDraft';
import { EMPTY_SEATING_PLAN } from '@/lib/seating/emptySeatingPlan';
import { getSeatingCounts } from '@/lib/seating/queries';
import type { ExportSnapshot } from '@/types/event';
import type { EventSummary } from '@/types/eventSummary';
import type { SeatingPlan } from '@/types/seatingPlan';

import type { RootState } from '../rootReducer';
import { selectNonPlanChanges } from './queue';

/** Selects the server's plan with the pending changes applied; empty when it is not stored. */
export function selectSeatingPlan(state: RootState, eventId: string): SeatingPlan {
  return state.localPlans[eventId]?.seatingPlan ?? EMPTY_SEATING_PLAN;
}

export function selectIsPlanStored(state: RootState, eventId: string): boolean {
  return eventId in state.confirmedPlans;
}

/** Selects the time from which a subscription resumes, or null when it must read every record. */
export function selectLastCommitTime(state: RootState, eventId: string): number | null {
  return selectIsPlanStored(state, eventId) ? (state.lastCommitTimes[eventId] ?? null) : null;
}

export const summarizePlan = weakMapMemoize((seatingPlan: SeatingPlan): EventSummary => {
  const { guestCount, seatedCount, declinedCount } = getSeatingCounts(seatingPlan);
  const seatMapByTableId = buildSeatMaps(seatingPlan.guests);
  return {
    guestCount,
    seatedCount,
    declinedCount,
    tables: Object.values(seatingPlan.tables).map((table) => ({
      ...table,
      occupiedSeatIndexes: Object.keys(seatMapByTableId.get(table.id) ?? {}).map(Number),
    })),
    floorObjects: Object.values(seatingPlan.floorObjects),
  };
});

export function selectEventSummary(state: RootState, eventId: string): EventSummary | null {
  return selectIsPlanStored(state, eventId)
    ? summarizePlan(selectSeatingPlan(state, eventId))
    : (state.events.summaryById[eventId] ?? null);
}

/** Selects the newest export among the server's, this device's and the queue's. */
export const selectLatestExport = createSelector(
  [
    (state: RootState, eventId: string) => state.exportSnapshots.confirmedByEventId[eventId],
    (state: RootState, eventId: string) => state.exportSnapshots.deviceOnlyByEventId[eventId],
    (state: RootState, eventId: string) =>
      selectNonPlanChanges(state).findLast(
        ({ payload }) => payload.type === 'recordExport' && payload.eventId === eventId,
      ),
  ],
  (confirmed, deviceOnly, change): ExportSnapshot | null => {
    const pending = change?.payload.type === 'recordExport' && {
      exportedAt: change.createdAt,
      content: change.payload.content,
    };
    return maxBy(compact([pending, confirmed, deviceOnly]), ({ exportedAt }) => exportedAt) ?? null;
  },
);
