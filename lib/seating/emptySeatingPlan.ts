import type { SeatingPlan } from '@/types/seatingPlan';

export const EMPTY_SEATING_PLAN: SeatingPlan = {
  tables: {},
  guests: {},
  tags: {},
  guestTags: {},
  constraints: {},
  floorObjects: {},
};
