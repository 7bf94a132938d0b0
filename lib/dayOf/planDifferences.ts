import { compact, difference, sumBy } from 'es-toolkit';

import { formatGuestName, formatSeatName, formatTableName } from '@/lib/seating/names';
import { getTagNames } from '@/lib/seating/queries';
import { buildSortKey, sortByKey } from '@/lib/text/compareText';
import { formatCount } from '@/lib/text/formatText';
import type { Guest, SeatingPlan, Table } from '@/types/seatingPlan';

import { findDifferingRecords } from './differingRecords';
import {
  buildExportedTable,
  type ExportedGuest,
  type ExportedPlan,
  type ExportedTable,
  matchesExportedValue,
} from './exportedPlan';

export type DifferenceKind = 'added' | 'removed' | 'moved' | 'edited';

/** How one guest or table differs from the last export. */
export interface PlanDifference {
  /** The id of the guest or table. */
  id: string;
  kind: DifferenceKind;
  /** Shown to users: "Ann Lind: Table 6 → Table 2". */
  description: string;
}

interface Comparison {
  seatingPlan: SeatingPlan;
  exportedPlan: ExportedPlan;
  includesTags: boolean;
}

const UNSEATED_TEXT = 'not seated';

function formatLocation(table: Pick<Table, 'label'> | undefined): string {
  return table ? formatTableName(table) : UNSEATED_TEXT;
}

function describeTable(table: Table, exportedTable: ExportedTable | undefined): PlanDifference {
  const name = formatTableName(table);
  const seats = formatCount(table.seatCount, 'seat');
  if (!exportedTable) {
    return { id: table.id, kind: 'added', description: `${name} added, with ${seats}` };
  }
  const { shapeKey, positionKey } = buildExportedTable(table);
  const details = compact([
    exportedTable.label !== table.label && `now called ${name}`,
    exportedTable.seatCount !== table.seatCount && `${exportedTable.seatCount} → ${seats}`,
    exportedTable.shapeKey !== shapeKey && 'new shape',
    exportedTable.positionKey !== positionKey && 'moved in the room',
  ]);
  const description = `${formatTableName(exportedTable)}: ${details.join('; ')}`;
  return { id: table.id, kind: 'edited', description };
}

function describeMove(
  { seatingPlan, exportedPlan }: Comparison,
  { tableId, seatIndex }: Guest,
  exportedGuest: ExportedGuest,
): string | null {
  const location = formatLocation(seatingPlan.tables[tableId ?? '']);
  if (exportedGuest.tableId !== tableId) {
    return `${formatLocation(exportedPlan.tables.get(exportedGuest.tableId ?? ''))} → ${location}`;
  }
  const exportedSeatIndex = exportedGuest.seatIndex;
  if (seatIndex === null || exportedSeatIndex === null || seatIndex === exportedSeatIndex)
    return null;
  return `${formatSeatName(exportedSeatIndex)} → ${formatSeatName(seatIndex)} at ${location}`;
}

function describeTags(
  tagNames: string[],
  exportedTagNames: ExportedGuest['tagNames'],
  includesTags: boolean,
): string[] {
  if (matchesExportedValue(exportedTagNames, tagNames)) return [];
  if (!includesTags) return ['tags changed'];
  if (typeof exportedTagNames === 'number') {
    return [tagNames.length > 0 ? `now ${tagNames.join(', ')}` : 'tags removed'];
  }
  const addedNames = difference(tagNames, exportedTagNames).join(', ');
  const removedNames = difference(exportedTagNames, tagNames).join(', ');
  return compact([addedNames && `now ${addedNames}`, removedNames && `no longer ${removedNames}`]);
}

function describeGuest(comparison: Comparison, guest: Guest): PlanDifference {
  const { seatingPlan, exportedPlan, includesTags } = comparison;
  const exportedGuest = exportedPlan.guests.get(guest.id);
  const name = formatGuestName(guest);
  const tagNames = getTagNames(seatingPlan, guest);
  if (!exportedGuest) {
    const details = compact([
      formatLocation(seatingPlan.tables[guest.tableId ?? '']),
      includesTags && tagNames.join(', '),
    ]);
    return { id: guest.id, kind: 'added', description: `${name} added: ${details.join('; ')}` };
  }
  const move = describeMove(comparison, guest, exportedGuest);
  const details = compact([
    move,
    !matchesExportedValue(exportedGuest.name, name) &&
      (typeof exportedGuest.name === 'string' ? `was ${exportedGuest.name}` : 'name changed'),
    ...describeTags(tagNames, exportedGuest.tagNames, includesTags),
  ]);
  const description = `${name}: ${details.join('; ')}`;
  return { id: guest.id, kind: move ? 'moved' : 'edited', description };
}

function describeRemovedGuest(
  { seatingPlan, exportedPlan }: Comparison,
  [guestId, exportedGuest]: [string, ExportedGuest],
): PlanDifference {
  const guest = seatingPlan.guests[guestId];
  const exportedName = typeof exportedGuest.name === 'string' ? exportedGuest.name : 'A guest';
  const summary = guest ? `${formatGuestName(guest)} isn’t coming` : `${exportedName} removed`;
  const table = exportedPlan.tables.get(exportedGuest.tableId ?? '');
  const description = table ? `${summary} (was at ${formatTableName(table)})` : summary;
  return { id: guestId, kind: 'removed', description };
}

function describeRemovedTable([tableId, table]: [string, ExportedTable]): PlanDifference {
  return { id: tableId, kind: 'removed', description: `${formatTableName(table)} removed` };
}

/** Returns the length of `getPlanDifferences` without building its descriptions. */
export function countPlanDifferences(seatingPlan: SeatingPlan, exportedPlan: ExportedPlan): number {
  const { guests, tables } = findDifferingRecords(seatingPlan, exportedPlan);
  return sumBy([guests, tables], ({ changed, removed }) => changed.length + removed.length);
}

/**
 * Returns one entry per guest, then one per table, that differs from `exportedPlan`. Unless
 * `includesTags`, descriptions name no tag.
 */
export function getPlanDifferences(
  seatingPlan: SeatingPlan,
  exportedPlan: ExportedPlan,
  includesTags = true,
): PlanDifference[] {
  const comparison = { seatingPlan, exportedPlan, includesTags };
  const { guests, tables } = findDifferingRecords(seatingPlan, exportedPlan);
  const guestDifferences = [
    ...guests.changed.map((guest) => describeGuest(comparison, guest)),
    ...guests.removed.map((entry) => describeRemovedGuest(comparison, entry)),
  ];
  const tableDifferences = [
    ...tables.changed.map((table) => describeTable(table, exportedPlan.tables.get(table.id))),
    ...tables.removed.map(describeRemovedTable),
  ];
  return [guestDifferences, tableDifferences].flatMap((differences) =>
    sortByKey(differences, ({ description }) => buildSortKey(description)),
  );
}

/** Returns "3 changes" or "No changes". */
export function formatDifferenceCount(count: number): string {
  return count > 0 ? formatCount(count, 'change') : 'No changes';
}
