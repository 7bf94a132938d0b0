import { useCallback } from 'react';

import { selectCurrentEventId } from '@/store/selectors/events';
import { currentEventChanged } from '@/store/slices/preferences';

import { useAppDispatch, useAppSelector } from './useStore';

interface CurrentEvent {
  /** Null when the user has no events. */
  currentEventId: string | null;
  setCurrentEventId: (eventId: string) => void;
}

export function useCurrentEvent(): CurrentEvent {
  const dispatch = useAppDispatch();
  return {
    currentEventId: useAppSelector(selectCurrentEventId),
    setCurrentEventId: useCallback(
      (eventId: string) => void dispatch(currentEventChanged(eventId)),
      [dispatch],
    ),
  };
}
