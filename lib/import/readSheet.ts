import { maxBy, range, takeWhile } from 'es-toolkit';

import { isTitle, parseTableHeading } from './cellValues';
import { countKnownHeaders, getHeaderNameKind, isAlsoValue } from './classifyHeader';
import { ImportError, MAX_ROW_COUNT, REFUSALS } from './importError';
import { getFilledCells, HEADER_SEARCH_ROW_COUNT, parseRows, type SheetRow } from './parseRows';
import { unpivotRows } from './unpivotRows';

export interface SheetColumn {
  /** Empty when the sheet or the column has no header. */
  header: string;
  /** The first distinct non-empty cells; none for an empty column. */
  samples: string[];
}

export interface GuestSheet {
  /** The rows above the header, or above the first guest. */
  titleRows: SheetRow[];
  headerRow: SheetRow | null;
  rows: SheetRow[];
  columns: SheetColumn[];
}

const MAX_SAMPLE_COUNT = 30;
const LIST_MARKER = /^ *(?:[-*•◦▪☐–]|\d+[.)])[ \t]+(?:\[[ x]\] )?/gm;

function collectSamples(rows: readonly SheetRow[], columnIndex: number, header: string): string[] {
  const samples = new Set<string>();
  for (const { cells } of rows) {
    const cell = cells[columnIndex];
    if (cell && samples.add(cell).size === MAX_SAMPLE_COUNT) break;
  }
  if (samples.size > 1) samples.delete(header);
  return [...samples];
}

function buildSheet(allRows: SheetRow[], titleRowCount: number, hasHeader: boolean): GuestSheet {
  const headerRow = hasHeader ? (allRows[titleRowCount] ?? null) : null;
  const rows = allRows.slice(titleRowCount + Number(hasHeader));
  // Excel pads every row with empty cells up to the last formatted column, at most 16,384.
  const columnCount = Math.max(0, ...allRows.map(({ cells }) => cells.findLastIndex(Boolean) + 1));
  const columns = range(columnCount).map((index) => {
    const header = headerRow?.cells[index] ?? '';
    return { header, samples: collectSamples(rows, index, header) };
  });
  return { titleRows: allRows.slice(0, titleRowCount), headerRow, rows, columns };
}

function isTitleRow(row: SheetRow): boolean {
  const [cell = '', ...otherCells] = getFilledCells(row);
  return otherCells.length === 0 && isTitle(cell) && parseTableHeading(cell) === null;
}

/** Returns the leading rows that are titles by their words, or by standing alone above a table. */
function findTitleRows(rows: readonly SheetRow[]): SheetRow[] {
  const singleCellRows = takeWhile(rows, (row) => getFilledCells(row).length === 1);
  const tableRows = rows.slice(singleCellRows.length, HEADER_SEARCH_ROW_COUNT);
  const precedesBlankRow =
    (tableRows[0]?.rowNumber ?? 0) > (singleCellRows.at(-1)?.rowNumber ?? 0) + 1;
  const startsWithPhrase = (row: SheetRow): boolean => /\S \S/.test(getFilledCells(row)[0] ?? '');
  const isTitleBlock =
    singleCellRows.length < tableRows.length &&
    tableRows.every((row) => getFilledCells(row).length > 1) &&
    !singleCellRows.some(({ cells }) => parseTableHeading(cells.join('')) !== null) &&
    (precedesBlankRow ||
      (singleCellRows.every(startsWithPhrase) && !tableRows.some(startsWithPhrase)));
  return isTitleBlock ? singleCellRows : takeWhile(rows, isTitleRow);
}

/** Returns the evidence that `row` is the header; 0 means that it is not. */
function scoreHeaderRow(row: SheetRow, previousRows: readonly SheetRow[]): number {
  const cells = getFilledCells(row);
  const knownCount = countKnownHeaders(cells);
  if (knownCount === 0) return 0;

  const nameKinds = cells.map(getHeaderNameKind);

  // "Guest", "Mesa" and "Attending" also occur as a guest's values.
  const unambiguousCells = cells.filter((cell) => !isAlsoValue(cell));
  const unambiguousCount = countKnownHeaders(unambiguousCells);
  const hasNameHeader = unambiguousCells
    .map(getHeaderNameKind)
    .some((kind) => kind !== null && kind !== 'guest');
  const score = knownCount + Number(hasNameHeader);
  if (unambiguousCount > 1 && nameKinds.some(Boolean)) return score;

  const maxTitleCellCount = Math.max(Number(hasNameHeader), cells.length / 2);
  const followsTitlesOnly = previousRows
    .map(getFilledCells)
    .every((otherCells) => otherCells.length <= maxTitleCellCount || isTitle(otherCells[0] ?? ''));
  const hasEvidence =
    hasNameHeader ||
    (nameKinds[0] === 'guest' && !isTitleRow(row)) ||
    (cells.length > 1 && knownCount === cells.length) ||
    (unambiguousCount > 0 && knownCount * 3 >= cells.length);
  return followsTitlesOnly && hasEvidence ? score : 0;
}

function findHeaderIndex(rows: readonly SheetRow[]): number | undefined {
  const candidates = rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map((row, index) => ({ index, score: scoreHeaderRow(row, rows.slice(0, index)) }))
    .filter(({ score }) => score > 0);
  return maxBy(candidates, ({ score }) => score)?.index;
}

function locateData(rows: SheetRow[]): GuestSheet {
  const titleRows = findTitleRows(rows);
  const unpivotedRows = unpivotRows(rows.slice(titleRows.length));
  if (unpivotedRows) return buildSheet([...titleRows, ...unpivotedRows], titleRows.length, true);
  const headerIndex = findHeaderIndex(rows);
  return buildSheet(rows, headerIndex ?? titleRows.length, headerIndex !== undefined);
}

/** Splits delimited `text` into titles, a header and data rows. Throws an ImportError. */
export function readSheet(text: string): GuestSheet {
  const sheet = locateData(parseRows(text));
  const [firstRow, lastRow] = [sheet.rows[0], sheet.rows.at(-1)];
  if (!firstRow || !lastRow) throw new ImportError(REFUSALS.empty);
  if (lastRow.rowNumber - firstRow.rowNumber >= MAX_ROW_COUNT) {
    throw new ImportError(REFUSALS.tooManyRows);
  }
  return sheet;
}

/** Like `readSheet`, and accepts bullets, numbering and a single line of comma-separated names. */
export function readPastedSheet(text: string): GuestSheet {
  const items = text.trim().split(/[,;] */);
  const isInlineList =
    !/[\r\n\t]/.test(text.trim()) &&
    (items.length > 2 || items.every((item) => item.includes(' ')));
  return readSheet(isInlineList ? items.join('\n') : text.replace(LIST_MARKER, ''));
}

/** Returns `sheet` with the row below its titles read as the header or as a guest. */
export function setHasHeader(
  { titleRows, headerRow, rows }: GuestSheet,
  hasHeader: boolean,
): GuestSheet {
  const allRows = [...titleRows, ...(headerRow ? [headerRow] : []), ...rows];
  return buildSheet(allRows, titleRows.length, hasHeader);
}

export function formatColumnName({ header }: SheetColumn, columnIndex: number): string {
  return header || `Column ${columnIndex + 1}`;
}
