import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { selectEvent } from '@/store/selectors/events';
import { selectIsPlanStored } from '@/store/selectors/plans';
import { currentEventChanged } from '@/store/slices/preferences';

import { useAppDispatch, useAppSelector } from './useStore';

type OpenEventStatus = 'loading' | 'ready' | 'unavailableOffline';

/** Makes `eventId` the current event, whose plan is kept live, whenever the screen is focused. */
export function useOpenEvent(eventId: string): OpenEventStatus {
  const dispatch = useAppDispatch();
  useFocusEffect(
    useCallback(() => void dispatch(currentEventChanged(eventId)), [dispatch, eventId]),
  );
  return useAppSelector((state) => {
    if (!selectEvent(state, eventId)) return 'loading';
    if (selectIsPlanStored(state, eventId)) return 'ready';
    return state.session.isOnline ? 'loading' : 'unavailableOffline';
  });
}
