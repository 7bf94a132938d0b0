/** Finds the guests and tables that differ from an export. An edit compares only what it wrote. */
import { weakMapMemoize } from '@reduxjs/toolkit';
import { difference, isEqual } from 'es-toolkit';

import { EMPTY_SEATING_PLAN } from '@/lib/seating/emptySeatingPlan';
import { formatGuestName } from '@/lib/seating/names';
import { getTagNames, isExpected } from '@/lib/seating/queries';
import { createIndexer } from '@/lib/seating/recordIndexes';
import type { Identified, RecordsById } from '@/lib/seating/recordLists';
import type { Guest, SeatingPlan, Table } from '@/types/seatingPlan';

import {
  buildExportedTable,
  type ExportedGuest,
  type ExportedPlan,
  type ExportedTable,
  matchesExportedValue,
} from './exportedPlan';

interface ExportComparison<Item, Exported> {
  /** The records that were added or edited since the export. */
  changed: Item[];
  removed: [id: string, record: Exported][];
}

interface DifferingRecords {
  guests: ExportComparison<Guest, ExportedGuest>;
  tables: ExportComparison<Table, ExportedTable>;
}

/** A record for which `isExportable` is false counts as absent. */
function createComparer<Item extends Identified, Exported>(
  exportedById: Map<string, Exported>,
  matchesExport: (record: Item, exported: Exported) => boolean,
  isExportable: (record: Item) => boolean = () => true,
): (records: RecordsById<Item>) => ExportComparison<Item, Exported> {
  function isChanged(record: Item): boolean {
    const exported = exportedById.get(record.id);
    return !exported || !matchesExport(record, exported);
  }

  return createIndexer<Item, ExportComparison<Item, Exported>>(
    { changed: [], removed: [...exportedById] },
    (previous, { added, removed }, records) => ({
      changed: [
        ...difference(previous.changed, removed),
        ...added.filter(isExportable).filter(isChanged),
      ],
      removed: removed
        .filter((record) => isExportable(record) && exportedById.has(record.id))
        .map(({ id }): [string, Exported] => [id, exportedById.get(id)!])
        .concat(previous.removed)
        .filter(([id]) => !records[id] || !isExportable(records[id])),
    }),
  );
}

const getTableComparer = weakMapMemoize((exportedPlan: ExportedPlan) =>
  createComparer(exportedPlan.tables, (table: Table, exportedTable) =>
    isEqual(exportedTable, buildExportedTable(table)),
  ),
);

const getGuestComparer = weakMapMemoize(
  (exportedPlan: ExportedPlan, tags: SeatingPlan['tags'], guestTags: SeatingPlan['guestTags']) => {
    const tagPlan = { ...EMPTY_SEATING_PLAN, tags, guestTags };
    return createComparer(
      exportedPlan.guests,
      (guest: Guest, { tableId, seatIndex, name, tagNames }) =>
        tableId === guest.tableId &&
        seatIndex === guest.seatIndex &&
        matchesExportedValue(name, formatGuestName(guest)) &&
        matchesExportedValue(tagNames, getTagNames(tagPlan, guest)),
      isExpected,
    );
  },
);

export function findDifferingRecords(
  { tables, guests, tags, guestTags }: SeatingPlan,
  exportedPlan: ExportedPlan,
): DifferingRecords {
  return {
    guests: getGuestComparer(exportedPlan, tags, guestTags)(guests),
    tables: getTableComparer(exportedPlan)(tables),
  };
}
