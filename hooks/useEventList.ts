import { selectEvents } from '@/store/selectors/events';
import type { SeatingEvent } from '@/types/event';

import { useAppSelector } from './useStore';

export interface EventList {
  /** In no particular order. */
  events: SeatingEvent[];
  /** True until this device has received the list once. */
  isLoading: boolean;
}

export function useEventList(): EventList {
  return {
    events: useAppSelector(selectEvents),
    isLoading: useAppSelector((state) => !state.events.isLoaded),
  };
}
