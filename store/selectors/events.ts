import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { isEqual } from 'es-toolkit';

import { applyEventChange, type EventsById } from '@/lib/changes/eventChanges';
import { canAddEvent } from '@/lib/limits';
import { getMemberRole } from '@/lib/roles';
import type { AccountPlan } from '@/types/account';
import type { MemberRole, SeatingEvent } from '@/types/event';

import type { RootState } from '../rootReducer';
import { selectAccountPlan, selectUserId } from './account';
import { selectNonPlanChanges } from './queue';

/** Selects the server's events with the pending changes applied. */
export const selectEventsById = createSelector(
  [(state: RootState) => state.events.confirmedById, selectNonPlanChanges, selectUserId],
  (confirmedById, changes, userId): EventsById =>
    changes.reduce(
      (events, change) => applyEventChange(events, change, userId ?? ''),
      confirmedById,
    ),
  // Keeps the result's identity when the queue changes in a way that affects no event.
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: isEqual } },
);

export const selectEvents = createSelector([selectEventsById], (eventsById): SeatingEvent[] =>
  Object.values(eventsById),
);

export function selectEvent(state: RootState, eventId: string): SeatingEvent | null {
  return selectEventsById(state)[eventId] ?? null;
}

export function selectRole(state: RootState, eventId: string): MemberRole | null {
  const event = selectEvent(state, eventId);
  return event && getMemberRole(event, selectUserId(state) ?? '');
}

/** Selects the account plan whose limits apply to `eventId`. */
export function selectOwnerPlan(state: RootState, eventId: string): AccountPlan {
  const event = selectEvent(state, eventId);
  return !event || event.ownerId === selectUserId(state)
    ? selectAccountPlan(state)
    : event.ownerPlan;
}

export function selectCanAddEvent(state: RootState): boolean {
  const ownedEvents = selectEvents(state).filter(({ ownerId }) => ownerId === selectUserId(state));
  return canAddEvent(selectAccountPlan(state), ownedEvents.length);
}

/** Selects the event opened last or, when that one is gone, the first. */
export function selectCurrentEventId(state: RootState): string | null {
  const event = selectEvent(state, state.preferences.currentEventId ?? '');
  return (event ?? selectEvents(state)[0])?.id ?? null;
}
