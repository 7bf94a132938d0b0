import { selectSeatingPlan } from '@/store/selectors/plans';
import type { SeatingPlan } from '@/types/seatingPlan';

import { useAppSelector } from './useStore';

/**
 * Returns the event's plan with unsent edits applied. No seat is held twice, no guest or guest tag
 * refers to a missing record, and unchanged records keep their identity.
 */
export function useSeatingPlan(eventId: string): SeatingPlan {
  return useAppSelector((state) => selectSeatingPlan(state, eventId));
}
