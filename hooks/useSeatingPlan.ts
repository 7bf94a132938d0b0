import { selectSeatingPlan } from '@/store/selectors/plans';
import type { SeatingPlan } from '@/types/seatingPlan';

import { useFocusedSelector } from './useFocusedSelector';

/**
 * Returns the event's plan with unsent edits applied. No seat is held twice, no guest or guest tag
 * refers to a missing record, and unchanged records keep their identity. A covered screen is not
 * updated until it regains focus.
 */
export function useSeatingPlan(eventId: string): SeatingPlan {
  return useFocusedSelector((state) => selectSeatingPlan(state, eventId));
}
