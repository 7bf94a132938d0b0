import { maxBy, memoize } from 'es-toolkit';

import { parseRsvp } from './cellValues';
import {
  type ClassifiedColumn,
  classifyColumn,
  findColumn,
  isCount,
  isMostly,
} from './classifyColumn';
import { buildHeaderKey } from './classifyHeader';
import { type ColumnField, type ColumnMapping, SINGLE_COLUMN_FIELDS } from './columnFields';
import { endWithFirstNames } from './nameOrder';
import { isReversedName } from './parseNames';
import type { GuestSheet } from './readSheet';
import { resolveNameColumns } from './resolveNameColumns';
import { SITWELL_CSV_HEADERS } from './sitwellCsv';
import { HEADER_TERMS } from './vocabulary/headers';

const MIN_ZERO_COUNT_RATIO = 0.2;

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

/** Makes a company the party of its guests, unless another column is or the sheet is an address book. */
function resolveCompany(columns: ClassifiedColumn[]): void {
  const company = findColumn(columns, 'company');
  const isAddressBook = columns.some(({ header }) =>
    HEADER_TERMS.addressBook.occursIn(buildHeaderKey(header)),
  );
  if (company && !isAddressBook && !findColumn(columns, 'party')) company.kind = 'party';
}

/** A count that is 0 for someone who attends cannot include them, so it counts plus-ones. */
function resolveGuestCount({ rows }: GuestSheet, columns: ClassifiedColumn[]): void {
  const [count, rsvp] = [findColumn(columns, 'partySize'), findColumn(columns, 'rsvp')];
  if (!count || !rsvp) return;
  const readRsvp = memoize(parseRsvp);
  const attendingCounts = rows
    .filter(({ cells }) => readRsvp(cells[rsvp.index] ?? '') === 'attending')
    .map(({ cells }) => cells[count.index]);
  const zeroCount = attendingCounts.filter((cell) => cell === '0').length;
  if (zeroCount > attendingCounts.length * MIN_ZERO_COUNT_RATIO) count.kind = 'plusOne';
}

function isLastNamePart(header: string): boolean {
  return HEADER_TERMS.lastNamePart.occursIn(buildHeaderKey(header));
}

/** Ranks the columns that compete for a single-column field; the leftmost wins a tie. */
function rankColumn({ kind, header, samples }: ClassifiedColumn): number {
  const key = buildHeaderKey(header);
  const { household, rsvp, seatedEvent, sideEvent, status } = HEADER_TERMS;
  if (kind === 'party') return Number(household.occursIn(key));
  if (kind === 'partySize') return Number(rsvp.occursIn(key));
  if (kind === 'table') return Number(isMostly(samples, isCount));
  if (kind === 'lastName') return Number(!isLastNamePart(header));
  if (kind !== 'rsvp') return 0;
  if (sideEvent.occursIn(key)) return -1;
  return Number(seatedEvent.occursIn(key)) + Number(rsvp.occursIn(status.removeFrom(key)));
}

function getField(column: ClassifiedColumn, columns: ClassifiedColumn[]): ColumnField {
  const { kind, header, samples } = column;
  if (kind === 'unknown' || kind === 'name' || kind === 'guest' || kind === 'company')
    return 'skip';
  const isExclusive =
    SINGLE_COLUMN_FIELDS.includes(kind) || (kind === 'lastName' && !isLastNamePart(header));
  const competitors = columns.filter((other) => other.kind === kind);
  if (isExclusive && maxBy(competitors, rankColumn) !== column) return 'skip';
  const isReversed =
    kind === 'fullName' && (isMostly(samples, isReversedName) || endWithFirstNames(samples));
  return isReversed ? 'reversedName' : kind;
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
  resolveNameColumns(sheet, columns);
  resolveCompany(columns);
  resolveGuestCount(sheet, columns);
  return columns.map((column) => getField(column, columns));
}
