/** Decides which columns hold whose names, from the columns around them. */
import { partition } from 'es-toolkit';

import {
  type ClassifiedColumn,
  type ColumnKind,
  findColumn,
  hasNames,
  isMostly,
} from './classifyColumn';
import { buildHeaderKey } from './classifyHeader';
import type { ColumnField } from './columnFields';
import { hasMoreFirstNames } from './nameOrder';
import type { GuestSheet } from './readSheet';
import { isFirstNameOnly, isHouseholdName } from './splitName';
import { HEADER_TERMS } from './vocabulary/headers';

const COMPARED_ROW_COUNT = 50;

const COMPANION_FIELD_BY_NAME_KIND: Partial<Record<ColumnKind, ColumnField>> = {
  name: 'plusOne',
  fullName: 'plusOne',
  firstName: 'partnerName',
  lastName: 'partnerLastName',
};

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

function countDistinctRows({ rows }: GuestSheet, columns: ClassifiedColumn[]): number {
  const keys = rows
    .slice(0, COMPARED_ROW_COUNT)
    .map(({ cells }) => columns.map(({ index }) => cells[index] ?? '').join(''));
  return new Set(keys.filter(Boolean)).size;
}

/**
 * Decides what "Guest name" means after another name column. It is a companion, unless the other
 * column names the same person, a household, or a host who has a row for each of their guests.
 */
function resolveCompanionNames(sheet: GuestSheet, columns: ClassifiedColumn[]): void {
  const nameColumns = columns.filter(({ kind }) => kind in COMPANION_FIELD_BY_NAME_KIND);
  const [guestColumns, hostColumns] = partition(nameColumns, ({ header }) =>
    HEADER_TERMS.companionName.occursIn(buildHeaderKey(header)),
  );
  const [host, guest] = [hostColumns, guestColumns].map((group) =>
    group.find(({ kind }) => kind !== 'lastName'),
  );
  if (!host || !guest || guest.index < host.index) return;

  const isGroup =
    isMostly(host.samples, isHouseholdName) ||
    countDistinctRows(sheet, hostColumns) < countDistinctRows(sheet, guestColumns);
  if (isGroup) {
    for (const column of hostColumns) column.kind = hostColumns.length > 1 ? 'skip' : 'company';
  } else if (!containsColumn(sheet, host, guest) && !containsColumn(sheet, guest, host)) {
    for (const column of guestColumns) {
      column.kind = COMPANION_FIELD_BY_NAME_KIND[column.kind] ?? column.kind;
    }
  }
}

function isInitial(cell: string): boolean {
  return /^\p{Lu}\.?$/u.test(cell);
}

/** Finds the names among the unclassified text columns when no header identifies them. */
function inferNameColumns(columns: ClassifiedColumn[]): void {
  const textColumns = columns.filter(({ samples }) => !samples.every(isInitial));
  const candidates =
    textColumns.length === 1
      ? textColumns.filter(({ kind }) => kind !== 'lastName')
      : textColumns.filter((column) => column.kind === 'unknown' && hasNames(column));
  const [leftmost] = candidates;
  if (!leftmost) {
    // "Husband, Wife"
    const partner = findColumn(columns, 'partnerName');
    if (partner) partner.kind = findColumn(columns, 'lastName') ? 'firstName' : 'fullName';
    return;
  }
  const first =
    candidates
      // A column such as "invited by" repeats a few first names.
      .filter(({ samples }) => samples.length * 2 > leftmost.samples.length)
      .find(({ samples }) => hasMoreFirstNames(samples, leftmost.samples)) ?? leftmost;

  if (findColumn(columns, 'lastName')) {
    first.kind = 'firstName';
    return;
  }
  const position = textColumns.indexOf(first);
  const last = [textColumns[position - 1], textColumns[position + 1]].find(
    (column) => column && candidates.includes(column),
  );
  if (last && !isMostly(first.samples, (cell) => !isFirstNameOnly(cell))) {
    first.kind = 'firstName';
    last.kind = 'lastName';
  } else {
    first.kind = 'fullName';
  }
}

/** Updates the `kind` of the name columns among `columns`. */
export function resolveNameColumns(sheet: GuestSheet, columns: ClassifiedColumn[]): void {
  resolveCompanionNames(sheet, columns);
  for (const ambiguousKind of ['name', 'guest']) {
    for (const column of columns.filter(({ kind }) => kind === ambiguousKind)) {
      column.kind = resolveNameKind(sheet, column, columns);
    }
  }
  if (!findColumn(columns, 'firstName', 'fullName', 'reversedName')) inferNameColumns(columns);

  // A full name is the fallback for an empty first name, unless it is a salutation: "The Linds".
  const [first, full] = [findColumn(columns, 'firstName'), findColumn(columns, 'fullName')];
  if (first && full && !containsColumn(sheet, full, first)) full.kind = 'skip';
}
