import { mapValues } from 'es-toolkit';
import { shallowEqual } from 'react-redux';

import { selectEventsById } from '@/store/selectors/events';
import { selectEventSummary } from '@/store/selectors/plans';
import type { EventSummary } from '@/types/eventSummary';

import { useFocusedSelector } from './useFocusedSelector';

/** Returns every event's summary by event id; null for one that `useEventSummary` has not loaded. */
export function useEventSummaries(): Record<string, EventSummary | null> {
  return useFocusedSelector(
    (state) => mapValues(selectEventsById(state), ({ id }) => selectEventSummary(state, id)),
    shallowEqual,
  );
}
