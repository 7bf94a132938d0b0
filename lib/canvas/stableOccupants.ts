import { getSeatOccupants } from '@/lib/seating/queries';
import { hasSameItems } from '@/lib/seating/recordLists';
import type { Guest, SeatingPlan, Table } from '@/types/seatingPlan';

/** The guest at each seat index. */
export type Occupants = readonly (Guest | null)[];

const latestResultByTable = new WeakMap<Table, { guests: object; occupants: Occupants }>();

/** Returns the previous array for `table` when its guests are unchanged. */
export function getStableOccupants(seatingPlan: SeatingPlan, table: Table): Occupants {
  const { guests } = seatingPlan;
  const latest = latestResultByTable.get(table);
  if (latest?.guests === guests) return latest.occupants;
  const current = getSeatOccupants(seatingPlan, table);
  const occupants = latest && hasSameItems(latest.occupants, current) ? latest.occupants : current;
  latestResultByTable.set(table, { guests, occupants });
  return occupants;
}
