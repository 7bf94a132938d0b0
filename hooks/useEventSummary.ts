import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { selectEventSummary, selectIsPlanStored } from '@/store/selectors/plans';
import { fetchEventSummary } from '@/store/thunks/fetchEventSummary';
import type { EventSummary } from '@/types/eventSummary';

import { useFocusedSelector } from './useFocusedSelector';
import { useAppDispatch, useAppSelector } from './useStore';

/** Returns the summary of a stored plan, or else the one fetched on focus; null until then. */
export function useEventSummary(eventId: string): EventSummary | null {
  const dispatch = useAppDispatch();
  const shouldFetch = useAppSelector(
    (state) =>
      state.session.isOnline &&
      eventId in state.events.confirmedById &&
      !selectIsPlanStored(state, eventId),
  );
  useFocusEffect(
    useCallback(() => {
      if (shouldFetch) void dispatch(fetchEventSummary(eventId));
    }, [dispatch, eventId, shouldFetch]),
  );
  return useFocusedSelector((state) => selectEventSummary(state, eventId));
}
