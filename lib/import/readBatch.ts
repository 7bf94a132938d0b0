/** Converts a mapped sheet to guest candidates and skipped rows. */
import { range } from 'es-toolkit';

import { formatList } from '@/lib/text/formatText';

import type { ImportBatch, SkippedRow, SkipReason } from './candidates';
import {
  isPlaceholder,
  isSectionHeading,
  isTotalLabel,
  isYes,
  parseCount,
  parseTableHeading,
  parseTableLabel,
} from './cellValues';
import { buildHeaderKey } from './classifyHeader';
import { type ColumnMapping, COMPANION_FIELDS, providesFirstName } from './columnFields';
import { buildRowCandidates, type GuestRow, linkHostRows } from './guestRows';
import { getFilledCells, type SheetRow } from './parseRows';
import { type HouseholdOptions, readHousehold } from './readHousehold';
import { formatColumnName, type GuestSheet } from './readSheet';
import { createRowReader, type RowReader } from './rowReader';
import { isUnnamedGuest } from './splitName';
import { HEADER_TERMS } from './vocabulary/headers';
import { buildTermKey } from './vocabulary/terms';
import { VALUE_TERMS } from './vocabulary/values';

const MAX_LISTED_ITEM_COUNT = 6;
const SKIPPED_ROW_CELL_COUNT = 3;

function getHouseholdOptions(
  sheet: GuestSheet,
  mapping: ColumnMapping,
  reader: RowReader,
): HouseholdOptions {
  const sizesByParty = new Map<string, (number | null)[]>();
  for (const row of mapping.includes('partySize') ? sheet.rows : []) {
    const party = reader.getCell(row, 'party');
    const sizes = sizesByParty.get(party) ?? [];
    sizes.push(parseCount(reader.getCell(row, 'partySize')));
    if (party !== '') sizesByParty.set(party, sizes);
  }
  const multiRowParties = [...sizesByParty].filter(([, sizes]) => sizes.length > 1);
  const matchingParties = multiRowParties.filter(([, sizes]) =>
    sizes.every((size) => size === null || size === sizes.length),
  );
  const hasRowPerPerson = matchingParties.length * 2 > multiRowParties.length;
  return {
    fullyListedParties: new Set(hasRowPerPerson ? multiRowParties.map(([party]) => party) : []),
    hasCompanionColumns: mapping.some((field) => COMPANION_FIELDS.includes(field)),
    hasTwoLastNames: mapping
      .filter(providesFirstName)
      .flatMap(reader.getHeaders)
      .some((header) => HEADER_TERMS.iberian.occursIn(buildHeaderKey(header))),
  };
}

/** Returns why `row` is structure rather than a guest, or null. */
function getStructureReason(
  row: SheetRow,
  { headerRow, rows }: GuestSheet,
  reader: RowReader,
): SkipReason | null {
  const { getCell } = reader;
  const name =
    `${getCell(row, 'firstName')} ${getCell(row, 'lastName')}`.trim() ||
    getCell(row, 'fullName') ||
    getCell(row, 'reversedName');
  const [firstCell = '', secondCell] = getFilledCells(row);
  if (isTotalLabel(/\D/.test(name) ? name : firstCell)) return 'total';
  if (row === rows[0] && VALUE_TERMS.answerType.occursIn(buildTermKey(row.cells.join(' ')))) {
    return 'heading';
  }
  if (headerRow && row.cells.every((cell, index) => cell === (headerRow.cells[index] ?? ''))) {
    return isUnnamedGuest(name) && secondCell === undefined ? null : 'heading';
  }
  return secondCell === undefined && isSectionHeading(firstCell) ? 'heading' : null;
}

/**
 * Returns whether the table column precedes the names and holds each label once, on the first row
 * of its guests, which is how a spreadsheet saves merged cells.
 */
function hasMergedTableCells(
  { rows }: GuestSheet,
  mapping: ColumnMapping,
  reader: RowReader,
): boolean {
  if (reader.isLiteral || mapping.indexOf('table') > mapping.findIndex(providesFirstName)) {
    return false;
  }
  const cells = rows.map((row) => reader.getCell(row, 'table'));
  const labels = cells.filter(Boolean);
  return (
    cells[0] !== '' &&
    labels.length > 1 &&
    labels.length * 2 <= cells.length &&
    new Set(labels).size === labels.length
  );
}

/** Moves the partner's name to an empty first-name cell, for a row such as ", Ann, Lind". */
function promoteLonePartner(row: SheetRow, mapping: ColumnMapping): SheetRow {
  const [firstIndex, partnerIndex] = [mapping.indexOf('firstName'), mapping.indexOf('partnerName')];
  const partner = row.cells[partnerIndex] ?? '';
  const hasOtherName = mapping.includes('partnerLastName') || mapping.includes('fullName');
  if (row.cells[firstIndex] !== '' || hasOtherName || isPlaceholder(partner) || isYes(partner))
    return row;
  const cells = [...row.cells];
  [cells[firstIndex], cells[partnerIndex]] = [partner, ''];
  return { ...row, cells };
}

function buildSkippedRow(row: SheetRow, reason: SkipReason): SkippedRow {
  const text = getFilledCells(row).slice(0, SKIPPED_ROW_CELL_COUNT).join(', ');
  return { rowNumber: row.rowNumber, reason, text };
}

/** Returns the blank rows between the first and the last of `guestRows`. */
function listBlankRows({ rows }: GuestSheet, guestRows: readonly GuestRow[]): SkippedRow[] {
  const filledRowNumbers = new Set(rows.map(({ rowNumber }) => rowNumber));
  return range(guestRows[0]?.row.rowNumber ?? 0, guestRows.at(-1)?.row.rowNumber ?? 0)
    .filter((rowNumber) => !filledRowNumbers.has(rowNumber))
    .map((rowNumber) => ({ rowNumber, reason: 'blank', text: '' }));
}

function listOmissions(
  sheet: GuestSheet,
  mapping: ColumnMapping,
  guestRows: readonly GuestRow[],
): string[] {
  const itemsByLabel = {
    'Skipped columns': sheet.columns.flatMap((column, index) =>
      mapping[index] === 'skip' && column.samples.length > 0
        ? [formatColumnName(column, index)]
        : [],
    ),
    'Text above the list': sheet.titleRows.map((row) => `“${getFilledCells(row).join(' ')}”`),
    'Titles in names': guestRows.flatMap(({ household }) =>
      household.people.map(({ title }) => title),
    ),
  };
  return Object.entries(itemsByLabel).flatMap(([label, items]) => {
    const distinctItems = [...new Set(items)].filter(Boolean);
    return distinctItems.length > 0
      ? [`${label}: ${formatList(distinctItems, MAX_LISTED_ITEM_COUNT)}`]
      : [];
  });
}

export function readBatch(sheet: GuestSheet, mapping: ColumnMapping): ImportBatch {
  const reader = createRowReader(sheet, mapping);
  const options = getHouseholdOptions(sheet, mapping, reader);
  const guestRows: GuestRow[] = [];
  const skippedRows: SkippedRow[] = [];
  const isTableMerged = hasMergedTableCells(sheet, mapping, reader);
  let sectionTableLabel: string | null = null;

  for (const row of sheet.rows) {
    const reason = reader.isLiteral ? null : getStructureReason(row, sheet, reader);
    if (reason === 'heading') sectionTableLabel = parseTableHeading(getFilledCells(row)[0] ?? '');
    const mergedCell = isTableMerged ? reader.getCell(row, 'table') : '';
    if (mergedCell !== '') sectionTableLabel = parseTableLabel(mergedCell);
    const household = readHousehold(promoteLonePartner(row, mapping), reader, options);
    if (reason !== null || household.people.length === 0) {
      skippedRows.push(buildSkippedRow(row, reason ?? 'noFirstName'));
      continue;
    }
    const details = reader.readDetails(row);
    details.tableLabel ??=
      household.remarks.map(parseTableHeading).find(Boolean) ?? sectionTableLabel;
    guestRows.push({ id: guestRows.length, row, household, details });
  }

  const hostRows = linkHostRows(guestRows);
  const rowsWithoutHost = guestRows.filter((guestRow) => !hostRows.has(guestRow));
  return {
    source: 'file',
    candidates: [...hostRows].flatMap(([guestRow, hostRow]) =>
      buildRowCandidates(guestRow, hostRow),
    ),
    skippedRows: [
      ...skippedRows,
      ...rowsWithoutHost.map(({ row }) => buildSkippedRow(row, 'noHost')),
      ...listBlankRows(sheet, guestRows),
    ].sort((first, second) => first.rowNumber - second.rowNumber),
    omissions: listOmissions(sheet, mapping, guestRows),
  };
}
