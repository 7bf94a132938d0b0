/** Rewrites layouts with several guests per row as a header and one row per guest. */
import { chunk, isEqual } from 'es-toolkit';

import { parseTableHeading } from './cellValues';
import { buildHeaderKey, getHeaderNameKind } from './classifyHeader';
import { getFilledCells, type SheetRow } from './parseRows';
import { HEADER_TERMS } from './vocabulary/headers';
import { buildTermKey } from './vocabulary/terms';

/** Returns null when `headerRow` does not indicate the function's layout. */
type Unpivot = (headerRow: SheetRow, rows: readonly SheetRow[]) => SheetRow[] | null;

const MIN_FULL_NAME_RATIO = 0.75;

/** Returns a row for each cell of `row` that holds text, followed by `getDetails(columnIndex)`. */
function splitRow(
  { rowNumber, cells }: SheetRow,
  getDetails: (columnIndex: number) => string[] | null,
): SheetRow[] {
  return cells.flatMap((cell, index) => {
    const details = /\D/.test(cell) ? getDetails(index) : null;
    return details ? [{ rowNumber, cells: [cell, ...details] }] : [];
  });
}

function countTableHeadings({ cells }: SheetRow): number {
  return cells.filter((cell) => parseTableHeading(cell) !== null).length;
}

/** "Table 1, Table 2", with further rows of headings below. */
const unpivotTableColumns: Unpivot = (headerRow, rows) => {
  if (countTableHeadings(headerRow) < 2) return null;
  const tableLabels = [...headerRow.cells];
  const guestRows = rows.flatMap((row) =>
    splitRow(row, (index) => {
      const cell = row.cells[index] ?? '';
      if (parseTableHeading(cell) === null) return [tableLabels[index] ?? ''];
      tableLabels[index] = cell;
      return [];
    }),
  );
  return [{ ...headerRow, cells: ['Name', 'Table'] }, ...guestRows];
};

function canBeFullName(cell: string): boolean {
  const key = buildTermKey(cell);
  return key.includes(' ') && !HEADER_TERMS.flag.occursIn(key) && !HEADER_TERMS.tags.occursIn(key);
}

/** "Table 1: Ann Lind, Bo Lind", or the same in cells. There is no header. */
function unpivotTableRows(rows: readonly SheetRow[]): SheetRow[] | null {
  if (parseTableHeading(rows[0]?.cells[0]?.replace(/[:,] .*/, '') ?? '') === null) return null;
  const splitRows = rows.map(({ rowNumber, cells }) => ({
    rowNumber,
    cells: cells.flatMap((cell) => cell.split(/[:,] /)),
  }));
  const labels = splitRows.map(({ cells }) => parseTableHeading(cells[0] ?? ''));
  if (labels.includes(null) || new Set(labels).size < rows.length) return null;
  const guestRows = splitRows.flatMap((row) =>
    splitRow(row, (index) => (index === 0 ? null : [row.cells[0] ?? ''])),
  );
  const nameCount = guestRows.filter(({ cells }) => canBeFullName(cells[0] ?? '')).length;
  // "Table 1, Ann, Lind" and "Table 1, Ann Lind, Nut Allergy" are one guest each.
  const hasNameLists =
    rows.every(({ cells }) => /: \S/.test(cells[0] ?? '')) ||
    (rows.length > 1 && nameCount > guestRows.length * MIN_FULL_NAME_RATIO);
  return hasNameLists ? [{ rowNumber: 0, cells: ['Name', 'Table'] }, ...guestRows] : null;
}

/** "Table, Seat 1, Seat 2". */
const unpivotSeatColumns: Unpivot = (headerRow, rows) => {
  const [, ...seatHeaders] = getFilledCells(headerRow);
  const getSeatNumber = (cell = ''): string => HEADER_TERMS.seat.removeFrom(buildHeaderKey(cell));
  const isSeatHeader = (cell: string): boolean => /^\d+$/.test(getSeatNumber(cell));
  const startsWithTable = HEADER_TERMS.table.occursIn(buildHeaderKey(headerRow.cells[0] ?? ''));
  if (!startsWithTable || seatHeaders.length < 2 || !seatHeaders.every(isSeatHeader)) return null;
  const guestRows = rows.flatMap((row) =>
    splitRow(row, (index) =>
      index === 0 ? null : [row.cells[0] ?? '', getSeatNumber(headerRow.cells[index])],
    ),
  );
  return [{ ...headerRow, cells: ['Name', 'Table', 'Seat'] }, ...guestRows];
};

/** "Bride's side, Groom's side". */
const unpivotGroupColumns: Unpivot = (headerRow, rows) => {
  const headers = getFilledCells(headerRow);
  const isGroup = (cell: string): boolean => HEADER_TERMS.guestGroup.equals(buildTermKey(cell));
  if (headers.length < 2 || !headers.every(isGroup)) return null;
  const guestRows = rows.flatMap((row) => splitRow(row, (index) => [headerRow.cells[index] ?? '']));
  return [{ ...headerRow, cells: ['Name', 'Tags'] }, ...guestRows];
};

/** "Name, Table, , Name, Table": a list that continues beside itself to fit a page. */
const unpivotRepeatedColumns: Unpivot = (headerRow, rows) => {
  const indexes = headerRow.cells.flatMap((cell, index) => (cell === '' ? [] : [index]));
  const headers = getFilledCells(headerRow);
  const blockWidth = headers.indexOf(headers[0] ?? '', 1);
  if (blockWidth === -1) return null;
  const blockHeaders = headers.slice(0, blockWidth);
  const isRepeated = chunk(headers, blockWidth).every((block) => isEqual(block, blockHeaders));
  if (!isRepeated || !blockHeaders.some(getHeaderNameKind)) return null;
  const guestRows = rows.flatMap(({ rowNumber, cells }) =>
    chunk(indexes, blockWidth)
      .map((block) => ({ rowNumber, cells: block.map((index) => cells[index] ?? '') }))
      .filter((row) => row.cells.some(Boolean)),
  );
  return [{ ...headerRow, cells: blockHeaders }, ...guestRows];
};

/** Returns null for a sheet that already has one row per guest. */
export function unpivotRows([headerRow, ...rows]: readonly SheetRow[]): SheetRow[] | null {
  if (!headerRow) return null;
  return (
    unpivotTableColumns(headerRow, rows) ??
    unpivotTableRows([headerRow, ...rows]) ??
    unpivotSeatColumns(headerRow, rows) ??
    unpivotGroupColumns(headerRow, rows) ??
    unpivotRepeatedColumns(headerRow, rows)
  );
}
