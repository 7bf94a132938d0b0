import { getSeatOccupants } from '@/lib/seating/queries';
import type { Guest, SeatingPlan, Table } from '@/types/seatingPlan';

import { buildGuest } from './builders';

/** Returns a guest at `table` for each non-null entry of `firstNames`, which is also their id. */
export function buildSeatedGuests(table: Table, firstNames: (string | null)[]): Guest[] {
  return firstNames.flatMap((firstName, seatIndex) =>
    firstName ? buildGuest({ id: firstName, firstName, tableId: table.id, seatIndex }) : [],
  );
}

/** Returns the first name at each seat index of `tableId`, or null for a free seat. */
export function getSeatedNames(seatingPlan: SeatingPlan, tableId: string): (string | null)[] {
  const table = seatingPlan.tables[tableId];
  return table ? getSeatOccupants(seatingPlan, table).map((guest) => guest?.firstName ?? null) : [];
}
