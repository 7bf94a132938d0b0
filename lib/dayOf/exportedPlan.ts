/** The content of an ExportSnapshot: the tables, seats, names and tags that were exported. */
import { lruMemoize } from '@reduxjs/toolkit';
import { attempt } from 'es-toolkit';
import { z } from 'zod';

import { formatGuestName } from '@/lib/seating/names';
import { getTagNames, isExpected } from '@/lib/seating/queries';
import { hasSingleSeatRow } from '@/lib/tables/seatRow';
import type { SeatingPlan, Table } from '@/types/seatingPlan';

export const MAX_SNAPSHOT_BYTE_COUNT = 900_000;

export interface ExportedTable {
  label: string;
  seatCount: number;
  /** Compared for equality only. */
  shapeKey: string;
  /** Compared for equality only. */
  positionKey: string;
}

/** `name` and `tagNames` are hashes in a snapshot that would otherwise exceed its size limit. */
export interface ExportedGuest {
  name: string | number;
  tagNames: string[] | number;
  tableId: string | null;
  seatIndex: number | null;
}

/** Records by id. Declined guests are absent. */
export interface ExportedPlan {
  tables: Map<string, ExportedTable>;
  guests: Map<string, ExportedGuest>;
}

const contentSchema = z.object({
  /** id, label, seatCount, shapeKey, positionKey */
  tables: z.array(z.tuple([z.string(), z.string(), z.number(), z.string(), z.string()])),
  /** id, name, tagNames, index in `tables`, seatIndex */
  guests: z.array(
    z.tuple([
      z.string(),
      z.union([z.string(), z.number()]),
      z.union([z.array(z.string()), z.number()]),
      z.number(),
      z.number().nullable(),
    ]),
  ),
});

type SnapshotContent = z.infer<typeof contentSchema>;

const UNSEATED_TABLE_INDEX = -1;

/** Returns the 32-bit FNV-1a hash of the JSON form of `value`. */
function computeHash(value: string | string[]): number {
  const text = JSON.stringify(value);
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return hash >>> 0;
}

/** Returns whether `exportedValue` is `currentValue` or its hash. */
export function matchesExportedValue<Value extends string | string[]>(
  exportedValue: Value | number,
  currentValue: Value,
): boolean {
  if (typeof exportedValue === 'number') return exportedValue === computeHash(currentValue);
  if (typeof exportedValue === 'string') return exportedValue === currentValue;
  return (
    exportedValue.length === currentValue.length &&
    exportedValue.every((item, index) => item === currentValue[index])
  );
}

export function buildExportedTable(table: Table): ExportedTable {
  return {
    label: table.label,
    seatCount: table.seatCount,
    shapeKey: hasSingleSeatRow(table) ? 'oneSided' : table.shape,
    positionKey: `${Math.round(table.x)},${Math.round(table.y)},${table.rotation}`,
  };
}

/** Returns the snapshot content for `seatingPlan`, at most `MAX_SNAPSHOT_BYTE_COUNT` in UTF-8. */
export function serializeExportedPlan(seatingPlan: SeatingPlan): string {
  const tables: SnapshotContent['tables'] = Object.values(seatingPlan.tables).map((table) => {
    const { label, seatCount, shapeKey, positionKey } = buildExportedTable(table);
    return [table.id, label, seatCount, shapeKey, positionKey];
  });
  const tableIndexById = new Map<string | null, number>(tables.map(([id], index) => [id, index]));
  const guests = Object.values(seatingPlan.guests).filter(isExpected);

  function serializeContent(usesHashes: boolean): string {
    const content: SnapshotContent = {
      tables,
      guests: guests.map((guest) => {
        const name = formatGuestName(guest);
        const tagNames = getTagNames(seatingPlan, guest);
        return [
          guest.id,
          usesHashes ? computeHash(name) : name,
          usesHashes ? computeHash(tagNames) : tagNames,
          tableIndexById.get(guest.tableId) ?? UNSEATED_TABLE_INDEX,
          guest.seatIndex,
        ];
      }),
    };
    return JSON.stringify(content);
  }

  const fullContent = serializeContent(false);
  const byteCount = new TextEncoder().encode(fullContent).length;
  return byteCount <= MAX_SNAPSHOT_BYTE_COUNT ? fullContent : serializeContent(true);
}

/** Returns the plan in `content`, or null when another client wrote it in an unknown format. */
export const parseExportedPlan = lruMemoize((content: string): ExportedPlan | null => {
  const [, parsedContent] = attempt(() => contentSchema.parse(JSON.parse(content)));
  if (!parsedContent) return null;
  const { tables, guests } = parsedContent;
  return {
    tables: new Map(
      tables.map(([id, label, seatCount, shapeKey, positionKey]) => [
        id,
        { label, seatCount, shapeKey, positionKey },
      ]),
    ),
    guests: new Map(
      guests.map(([id, name, tagNames, tableIndex, seatIndex]) => [
        id,
        { name, tagNames, tableId: tables[tableIndex]?.[0] ?? null, seatIndex },
      ]),
    ),
  };
});
