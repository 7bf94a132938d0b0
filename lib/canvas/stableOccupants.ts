import { weakMapMemoize } from '@reduxjs/toolkit';

import { getSeatOccupants } from '@/lib/seating/queries';
import type { Guest, SeatingPlan, Table } from '@/types/seatingPlan';

/** The guest at each seat index. */
export type Occupants = readonly (Guest | null)[];

const latestOccupantsByTable = new WeakMap<Table, Occupants>();

/** Returns the previous array for `table` when its guests are unchanged. */
export const getStableOccupants = weakMapMemoize(
  (seatingPlan: SeatingPlan, table: Table): Occupants => {
    const occupants = getSeatOccupants(seatingPlan, table);
    const previousOccupants = latestOccupantsByTable.get(table);
    if (previousOccupants?.every((guest, seatIndex) => guest === occupants[seatIndex])) {
      return previousOccupants;
    }
    latestOccupantsByTable.set(table, occupants);
    return occupants;
  },
);
