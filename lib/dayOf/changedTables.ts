import { listRecords } from '@/lib/seating/recordLists';
import type { SeatingPlan } from '@/types/seatingPlan';

import { findDifferingRecords } from './differingRecords';
import type { ExportedPlan } from './exportedPlan';

/**
 * Returns the ids of tables written after `exportedAt`, and of those that differ from
 * `exportedPlan`, as after an earlier offline edit that reached the server later.
 */
export function getChangedTableIds(
  seatingPlan: SeatingPlan,
  exportedPlan: ExportedPlan,
  exportedAt: number,
): Set<string> {
  const { guests, tables } = findDifferingRecords(seatingPlan, exportedPlan);
  const differingTableIds = new Set<string | null | undefined>(tables.changed.map(({ id }) => id));
  guests.changed.forEach(({ id, tableId }) => {
    differingTableIds.add(tableId).add(exportedPlan.guests.get(id)?.tableId);
  });
  guests.removed.forEach(([, { tableId }]) => differingTableIds.add(tableId));
  const changedTables = listRecords(seatingPlan.tables).filter(
    ({ id, updatedAt }) => updatedAt > exportedAt || differingTableIds.has(id),
  );
  return new Set(changedTables.map(({ id }) => id));
}
