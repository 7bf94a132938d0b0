import { sortBy } from 'es-toolkit';

import type { Guest, SeatingPlan, Table } from '@/types/seatingPlan';

import { getFreeSeatIndexes, getSortedTables } from './queries';

/** Returns the number of `guests` who are not at `table` yet. */
export function countRequiredSeats(guests: readonly Guest[], table: Table): number {
  return guests.filter((guest) => guest.tableId !== table.id).length;
}

/**
 * Returns the tables with seats for all `guests`, then those with seats for some, then the full
 * ones. Each group is in natural order.
 */
export function sortDestinationTables(seatingPlan: SeatingPlan, guests: readonly Guest[]): Table[] {
  function getRank(table: Table): number {
    const freeSeatCount = getFreeSeatIndexes(seatingPlan, table).length;
    if (freeSeatCount >= countRequiredSeats(guests, table)) return 0;
    return freeSeatCount > 0 ? 1 : 2;
  }

  const entries = getSortedTables(seatingPlan).map((table) => ({ table, rank: getRank(table) }));
  return sortBy(entries, ['rank']).map(({ table }) => table);
}
