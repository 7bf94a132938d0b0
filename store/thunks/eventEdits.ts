import { pick } from 'es-toolkit';

import { findExceededLimit } from '@/lib/limits';
import { EMPTY_SEATING_PLAN } from '@/lib/seating/emptySeatingPlan';
import type { Change } from '@/types/change';
import type { EventDetails, SeatingEvent } from '@/types/event';
import type { FailureReason } from '@/types/pendingChange';

import { selectAccountPlan } from '../selectors/account';
import { selectCanAddEvent, selectEvent } from '../selectors/events';
import { selectQueuedChanges } from '../selectors/queue';
import { changesDiscarded } from '../slices/pendingChanges';
import type { AppThunk } from '../types';
import { queuePlanEdit } from './planEdits';
import { queueChanges } from './queueChanges';

const DETAIL_FIELD_NAMES = ['name', 'date', 'venueNote'] as const;

/** Creates an event with the records of `initialChange`, or returns the limit that prevents it. */
export function createEvent(
  eventId: string,
  details: EventDetails,
  initialChange?: Change,
): AppThunk<FailureReason | null> {
  return (dispatch, getState) => {
    if (!selectCanAddEvent(getState())) return 'eventLimit';
    const { description = '', operations = [] } = initialChange ?? {};
    const limit = findExceededLimit(EMPTY_SEATING_PLAN, operations, selectAccountPlan(getState()));
    if (limit) return limit;
    dispatch(
      queueChanges(`Create ${details.name}`, [
        { type: 'createEvent', eventId, details: pick(details, DETAIL_FIELD_NAMES) },
      ]),
    );
    return dispatch(queuePlanEdit({ eventId, description, operationLists: [operations] }));
  };
}

export function updateEvent(eventId: string, details: EventDetails): AppThunk {
  return (dispatch, getState) => {
    const event = selectEvent(getState(), eventId);
    const changedNames = DETAIL_FIELD_NAMES.filter((name) => event?.[name] !== details[name]);
    if (!event || changedNames.length === 0) return;
    const before = pick(event, changedNames);
    const after = pick(details, changedNames);
    dispatch(queueChanges(`Edit ${event.name}`, [{ type: 'updateEvent', eventId, before, after }]));
  };
}

export function deleteEvent({ id, name }: SeatingEvent): AppThunk {
  return queueChanges(`Delete ${name}`, [{ type: 'deleteEvent', eventId: id }]);
}

/** Reverts `deleteEvent`, or returns the limit that prevents it. */
export function restoreEvent(event: SeatingEvent): AppThunk<FailureReason | null> {
  return (dispatch, getState) => {
    const state = getState();
    if (!selectCanAddEvent(state)) return 'eventLimit';
    const deletion = selectQueuedChanges(state).findLast(
      ({ payload }) => payload.type === 'deleteEvent' && payload.eventId === event.id,
    );
    // An unsent deletion is discarded, so that other members never lose the event.
    if (deletion && deletion.id !== state.session.lastAttemptedChangeId) {
      dispatch(changesDiscarded([deletion.id]));
    } else {
      dispatch(
        queueChanges(`Restore ${event.name}`, [{ type: 'restoreEvent', eventId: event.id, event }]),
      );
    }
    return null;
  };
}
