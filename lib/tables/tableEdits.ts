/** Each edit returns a Change without operations when `tableId` no longer exists. */
import { maxBy, pick } from 'es-toolkit';

import { MAX_SEAT_COUNT } from '@/constants/limits';
import {
  buildChange,
  buildCreateOperation,
  buildDeleteOperation,
  buildUpdateOperation,
  getRecordFields,
} from '@/lib/changes/operations';
import {
  findNearestFreePosition,
  getTableFootprint,
  isPositionFree,
  positionOnGrid,
} from '@/lib/geometry/placement';
import type { Point } from '@/lib/geometry/primitives';
import { formatTableName } from '@/lib/seating/names';
import { getSeatedGuests } from '@/lib/seating/queries';
import { buildSeatOperation } from '@/lib/seating/seatMoves';
import { formatCount } from '@/lib/text/formatText';
import type { TableDetails } from '@/schemas/table';
import type { Change, IdFactory, RecordOperation } from '@/types/change';
import type { RecordFields, SeatingPlan, Table } from '@/types/seatingPlan';

import { arrangeSeats, type SeatRequests } from './seatArrangement';
import {
  createLabelSequence,
  getNextTableNumber,
  parseTableNumber,
  sortInReadingOrder,
} from './tableNumbers';

type TableStyle = Pick<Table, 'shape' | 'seatCount' | 'isOneSided'>;
export type NewTable = Partial<TableStyle & Pick<Table, 'label'>>;

const INITIAL_TABLE_STYLE: TableStyle = { shape: 'round', seatCount: 8, isOneSided: false };

function assertSeatCount(seatCount: number): void {
  if (!Number.isInteger(seatCount) || seatCount < 1 || seatCount > MAX_SEAT_COUNT) {
    throw new RangeError(`seatCount ${seatCount} is not an integer in 1..${MAX_SEAT_COUNT}`);
  }
}

/** Returns the style of the table with the highest number, which new tables repeat. */
export function getDefaultTableStyle({ tables }: SeatingPlan): TableStyle {
  const numberedTables = Object.values(tables).filter((table) => table.number !== null);
  const lastTable = maxBy(numberedTables, (table) => table.number ?? 0);
  return pick(lastTable ?? INITIAL_TABLE_STYLE, ['shape', 'seatCount', 'isOneSided']);
}

/**
 * Returns the fields of the tables that `addTables` creates. A single table is positioned at
 * `center` when that is free; otherwise tables continue the grid.
 */
export function buildNewTables(
  seatingPlan: SeatingPlan,
  newTables: readonly NewTable[],
  center?: Point,
): RecordFields<'tables'>[] {
  const defaultStyle = getDefaultTableStyle(seatingPlan);
  const getNextLabel = createLabelSequence(
    [...Object.values(seatingPlan.tables), ...newTables].flatMap(({ label }) => label ?? []),
    getNextTableNumber(seatingPlan),
  );
  const tables = newTables.map((newTable) => {
    const {
      label = getNextLabel(),
      shape = defaultStyle.shape,
      seatCount = defaultStyle.seatCount,
      isOneSided = defaultStyle.isOneSided,
    } = newTable;
    assertSeatCount(seatCount);
    const number = parseTableNumber(label);
    return { label, number, shape, seatCount, isOneSided, isReserved: false, rotation: 0 };
  });
  const onlyTable = tables.length === 1 ? tables[0] : undefined;
  if (onlyTable && center && isPositionFree(seatingPlan, getTableFootprint(onlyTable), center)) {
    return [{ ...onlyTable, x: center.x, y: center.y }];
  }
  return positionOnGrid(seatingPlan, tables);
}

/** The Change has one create operation per entry of `newTables`, in the same order. */
export function addTables(
  seatingPlan: SeatingPlan,
  newTables: readonly NewTable[],
  createId: IdFactory,
  center?: Point,
): Change {
  return buildChange(
    `Add ${formatCount(newTables.length, 'table')}`,
    buildNewTables(seatingPlan, newTables, center).map((fields) =>
      buildCreateOperation('tables', createId(), fields),
    ),
  );
}

function buildTableChange(
  verb: string,
  table: Table | undefined,
  buildOperations: (table: Table) => RecordOperation[],
): Change {
  return table
    ? buildChange(`${verb} ${formatTableName(table)}`, buildOperations(table))
    : buildChange(`${verb} table`, []);
}

/** Seats guests as `arrangeSeats` does, and unseats its `overflowGuests`. */
export function updateTable(
  seatingPlan: SeatingPlan,
  tableId: string,
  update: Partial<TableDetails>,
  seatRequests?: SeatRequests,
): Change {
  return buildTableChange('Edit', seatingPlan.tables[tableId], (table) => {
    const { label = table.label, seatCount = table.seatCount } = update;
    assertSeatCount(seatCount);
    const { occupants } = arrangeSeats(seatingPlan, table, seatCount, seatRequests);
    const guestOperations = [
      ...getSeatedGuests(seatingPlan, table)
        .filter((guest) => !occupants.includes(guest))
        .map((guest) => buildSeatOperation(guest, null)),
      ...occupants.flatMap((guest, seatIndex) =>
        guest ? buildSeatOperation(guest, { tableId, seatIndex }) : [],
      ),
    ];
    const tableOperation = buildUpdateOperation('tables', table, {
      ...update,
      ...(label !== table.label && { number: parseTableNumber(label) }),
    });
    return seatCount < table.seatCount
      ? [...guestOperations, tableOperation]
      : [tableOperation, ...guestOperations];
  });
}

export function moveTable(seatingPlan: SeatingPlan, tableId: string, { x, y }: Point): Change {
  return buildTableChange('Move', seatingPlan.tables[tableId], (table) => [
    buildUpdateOperation('tables', table, { x, y }),
  ]);
}

export function deleteTable(seatingPlan: SeatingPlan, tableId: string): Change {
  return buildTableChange('Delete', seatingPlan.tables[tableId], (table) => [
    ...getSeatedGuests(seatingPlan, table).map((guest) => buildSeatOperation(guest, null)),
    buildDeleteOperation('tables', table),
  ]);
}

/** Creates an empty copy with the next table number, at the nearest free position. */
export function duplicateTable(
  seatingPlan: SeatingPlan,
  tableId: string,
  createId: IdFactory,
): Change {
  const number = getNextTableNumber(seatingPlan);
  return buildTableChange('Duplicate', seatingPlan.tables[tableId], (table) => [
    buildCreateOperation('tables', createId(), {
      ...getRecordFields<'tables'>(table),
      ...findNearestFreePosition(seatingPlan, getTableFootprint(table), table),
      label: String(number),
      number,
    }),
  ]);
}

/** Numbers the numbered tables from 1 in reading order. Named tables keep their labels. */
export function renumberTables({ tables }: SeatingPlan): Change {
  const numberedTables = Object.values(tables).filter(
    ({ label }) => parseTableNumber(label) !== null,
  );
  return buildChange(
    'Renumber tables',
    sortInReadingOrder(numberedTables).map((table, index) =>
      buildUpdateOperation('tables', table, { label: String(index + 1), number: index + 1 }),
    ),
  );
}
