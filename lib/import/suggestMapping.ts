import { maxBy } from 'es-toolkit';

import { classifyColumn, type ColumnKind, hasNames, isMostly } from './classifyColumn';
import { buildHeaderKey } from './classifyHeader';
import { type ColumnField, type ColumnMapping, SINGLE_COLUMN_FIELDS } from './columnFields';
import { isReversedName } from './parseNames';
import type { GuestSheet, SheetColumn } from './readSheet';
import { SITWELL_CSV_HEADERS } from './sitwellCsv';
import { isFirstNameOnly } from './splitName';
import { HEADER_TERMS } from './vocabulary/headers';

interface ClassifiedColumn extends SheetColumn {
  index: number;
  kind: ColumnKind;
}

const COMPARED_ROW_COUNT = 50;

const FIELD_BY_SITWELL_HEADER: Record<string, ColumnField> = {
  'First name': 'firstName',
  'Last name': 'lastName',
  Party: 'party',
  RSVP: 'rsvp',
  Tags: 'tags',
  Table: 'table',
  Seat: 'seat',
  Notes: 'notes',
} satisfies Record<(typeof SITWELL_CSV_HEADERS)[number], ColumnField>;

export function isSitwellExport({ headerRow }: GuestSheet): boolean {
  return SITWELL_CSV_HEADERS.every((header) => headerRow?.cells.includes(header));
}

function findColumn(
  columns: ClassifiedColumn[],
  ...kinds: ColumnKind[]
): ClassifiedColumn | undefined {
  return columns.find(({ kind }) => kinds.includes(kind));
}

/** Returns whether the cells of `outer` usually contain those of `inner`. */
function containsColumn(
  { rows }: GuestSheet,
  outer: ClassifiedColumn,
  inner: ClassifiedColumn,
): boolean {
  const results = rows.slice(0, COMPARED_ROW_COUNT).flatMap(({ cells }) => {
    const [outerCell, innerCell] = [cells[outer.index], cells[inner.index]];
    return outerCell && innerCell ? [outerCell.includes(innerCell)] : [];
  });
  return isMostly(results, Boolean);
}

/** Decides what "Name" or "Guest" means beside the other name columns. */
function resolveNameKind(
  sheet: GuestSheet,
  column: ClassifiedColumn,
  columns: ClassifiedColumn[],
): ColumnField {
  const first = findColumn(columns, 'firstName');
  const last = findColumn(columns, 'lastName');
  const full = findColumn(columns, 'fullName', 'reversedName');
  const namePart = first ?? last;
  const listsCompanions =
    column.kind === 'guest' &&
    HEADER_TERMS.companionGuest.occursIn(buildHeaderKey(column.header)) &&
    !columns.some(({ header }) => HEADER_TERMS.ticket.occursIn(buildHeaderKey(header)));
  if (namePart && containsColumn(sheet, column, namePart)) return 'fullName';
  if (listsCompanions && (first || full)) return 'plusOne';
  if (column.kind === 'guest' && (first || !hasNames(column))) return 'skip';
  if (full || (first && last)) return 'skip';
  if (first) return 'lastName';
  return last ? 'firstName' : 'fullName';
}

/** Takes the first unclassified text columns as the names when no header identifies them. */
function inferNameColumns(columns: ClassifiedColumn[]): void {
  const filledColumns = columns.filter(({ samples }) => samples.length > 0);
  const [first, second] =
    filledColumns.length === 1
      ? filledColumns.filter(({ kind }) => kind !== 'lastName')
      : columns.filter((column) => column.kind === 'unknown' && hasNames(column));
  if (!first) return;

  const hasFirstNames = !isMostly(first.samples, (cell) => !isFirstNameOnly(cell));
  if (findColumn(columns, 'lastName')) {
    first.kind = 'firstName';
  } else if (hasFirstNames && second?.index === first.index + 1) {
    first.kind = 'firstName';
    second.kind = 'lastName';
  } else {
    first.kind = 'fullName';
  }
}

/** Ranks the columns that compete for a single-column field; the leftmost wins a tie. */
function rankColumn({ kind, header }: ClassifiedColumn): number {
  const key = buildHeaderKey(header);
  const { household, rsvp, seatedEvent, sideEvent, status } = HEADER_TERMS;
  if (kind === 'party') return Number(household.occursIn(key));
  if (kind === 'partySize') return Number(rsvp.occursIn(key));
  if (kind !== 'rsvp') return 0;
  if (sideEvent.occursIn(key)) return -1;
  return Number(seatedEvent.occursIn(key)) + Number(rsvp.occursIn(status.removeFrom(key)));
}

function getField(column: ClassifiedColumn, columns: ClassifiedColumn[]): ColumnField {
  const { kind, header, samples } = column;
  if (kind === 'unknown' || kind === 'name' || kind === 'guest') return 'skip';
  const isExclusive =
    SINGLE_COLUMN_FIELDS.includes(kind) ||
    (kind === 'lastName' && !HEADER_TERMS.secondLastName.occursIn(buildHeaderKey(header)));
  const competitors = columns.filter((other) => other.kind === kind);
  if (isExclusive && maxBy(competitors, rankColumn) !== column) return 'skip';
  return kind === 'fullName' && isMostly(samples, isReversedName) ? 'reversedName' : kind;
}

/** Returns the most likely field of each column of `sheet`. */
export function suggestMapping(sheet: GuestSheet): ColumnMapping {
  const knownFields = new Map(
    isSitwellExport(sheet) ? Object.entries(FIELD_BY_SITWELL_HEADER) : [],
  );
  const columns = sheet.columns.map((column, index): ClassifiedColumn => ({
    ...column,
    index,
    kind: knownFields.get(column.header) ?? classifyColumn(column),
  }));
  for (const ambiguousKind of ['name', 'guest']) {
    for (const column of columns.filter(({ kind }) => kind === ambiguousKind)) {
      column.kind = resolveNameKind(sheet, column, columns);
    }
  }
  if (!findColumn(columns, 'firstName', 'fullName', 'reversedName')) inferNameColumns(columns);

  // A full name is the fallback for an empty first name, unless it is a salutation: "The Linds".
  const [first, full] = [findColumn(columns, 'firstName'), findColumn(columns, 'fullName')];
  if (first && full && !containsColumn(sheet, full, first)) full.kind = 'skip';
  return columns.map((column) => getField(column, columns));
}
