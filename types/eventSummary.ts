import type { FloorObject, Table } from './seatingPlan';

interface TableSummary extends Table {
  occupiedSeatIndexes: number[];
}

/** What an event's card shows of its plan. */
export interface EventSummary {
  /** Includes declined guests. */
  guestCount: number;
  seatedCount: number;
  declinedCount: number;
  tables: TableSummary[];
  floorObjects: FloorObject[];
}
