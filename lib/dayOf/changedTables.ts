import { weakMapMemoize } from '@reduxjs/toolkit';
import { countBy, isEqual } from 'es-toolkit';

import { EMPTY_SEATING_PLAN } from '@/lib/seating/emptySeatingPlan';
import { formatGuestName } from '@/lib/seating/names';
import { getSeatedGuests, getTagNames } from '@/lib/seating/queries';
import type { Guest, SeatingPlan, Table } from '@/types/seatingPlan';

import { buildExportedTable, type ExportedPlan, matchesExportedValue } from './exportedPlan';

const countGuestsByTableId = weakMapMemoize((exportedPlan: ExportedPlan) =>
  countBy([...exportedPlan.guests.values()], (guest) => guest.tableId ?? ''),
);

export const matchesExportedTable = weakMapMemoize(
  (exportedPlan: ExportedPlan, table: Table): boolean =>
    isEqual(exportedPlan.tables.get(table.id), buildExportedTable(table)),
);

const createGuestMatcher = weakMapMemoize(
  (exportedPlan: ExportedPlan, tags: SeatingPlan['tags'], guestTags: SeatingPlan['guestTags']) => {
    const tagPlan = { ...EMPTY_SEATING_PLAN, tags, guestTags };
    const matchingGuests = new WeakSet<Guest>();
    return (guest: Guest): boolean => {
      if (matchingGuests.has(guest)) return true;
      const exportedGuest = exportedPlan.guests.get(guest.id);
      const isMatch =
        exportedGuest?.tableId === guest.tableId &&
        exportedGuest.seatIndex === guest.seatIndex &&
        matchesExportedValue(exportedGuest.name, formatGuestName(guest)) &&
        matchesExportedValue(exportedGuest.tagNames, getTagNames(tagPlan, guest));
      if (isMatch) matchingGuests.add(guest);
      return isMatch;
    };
  },
);

/**
 * Returns a predicate for whether a guest's seat, name and tags are as exported. It caches by guest
 * identity, so an edit compares only the guests that it wrote.
 */
export function getGuestMatcher(
  { tags, guestTags }: SeatingPlan,
  exportedPlan: ExportedPlan,
): (guest: Guest) => boolean {
  return createGuestMatcher(exportedPlan, tags, guestTags);
}

/**
 * Returns the ids of tables written after `exportedAt`, and of those that differ from
 * `exportedPlan`, as after an earlier offline edit that reached the server later.
 */
export function getChangedTableIds(
  seatingPlan: SeatingPlan,
  exportedPlan: ExportedPlan,
  exportedAt: number,
): Set<string> {
  const guestCountByTableId = countGuestsByTableId(exportedPlan);
  const matchesGuest = getGuestMatcher(seatingPlan, exportedPlan);
  const changedTables = Object.values(seatingPlan.tables).filter((table) => {
    if (table.updatedAt > exportedAt || !matchesExportedTable(exportedPlan, table)) return true;
    const guests = getSeatedGuests(seatingPlan, table);
    return guests.length !== (guestCountByTableId[table.id] ?? 0) || !guests.every(matchesGuest);
  });
  return new Set(changedTables.map((table) => table.id));
}
