import { isPlaceholder, removeRemark } from './cellValues';
import type { ColumnField } from './columnFields';
import { HEADER_TERMS } from './vocabulary/headers';
import { buildTermKey, consistsOfTerms } from './vocabulary/terms';
import { VALUE_TERMS } from './vocabulary/values';

/** 'name' ("Nom") and 'guest' ("Invitee") are resolved against the other columns. */
export type NameKind = 'firstName' | 'lastName' | 'fullName' | 'reversedName' | 'name' | 'guest';

const { filler, guest, name, firstName, lastName, fullName } = HEADER_TERMS;

/** Is a header whatever its qualifier: "Parent name", "Name des Kindes". */
const QUALIFIED_NAME_HEADER = /. name$|^(name|nom|nombre|nome) d\w* ./;

const KEYWORD_FIELDS = ['tags', 'notes', 'table', 'seat', 'rsvp', 'party'] as const;
const VALUE_LIKE_KINDS = [
  'guest',
  'party',
  'company',
  'child',
  'partner',
  'plusOne',
  'personName',
] as const;
const KNOWN_KINDS = [
  ...KEYWORD_FIELDS,
  ...VALUE_LIKE_KINDS,
  'adult',
  'partySize',
  'declined',
  'ignored',
] as const;

/** Like `buildTermKey`, and splits "firstName" and "Child1" into words. */
export function buildHeaderKey(header: string): string {
  return buildTermKey(header.replace(/([a-z])(?=[A-Z][a-z]|ID|\d)/g, '$1 '));
}

/** Returns the name that `headerKey` denotes, or null if it has other words ("Company name"). */
export function getNameKind(headerKey: string): NameKind | null {
  const qualifiedKey = filler.removeFrom(headerKey);
  const key = guest.removeFrom(qualifiedKey);
  if (key === '') return qualifiedKey === '' ? null : 'guest';
  if (HEADER_TERMS.nameList.equals(key)) return 'guest';
  if (!consistsOfTerms(key, [firstName, lastName, fullName, name])) return null;

  if (HEADER_TERMS.lastThenFirst.occursIn(headerKey)) return 'reversedName';
  if (HEADER_TERMS.firstThenLast.occursIn(key) || fullName.occursIn(key)) return 'fullName';
  if (firstName.occursIn(key)) return 'firstName';
  return lastName.occursIn(key) ? 'lastName' : 'name';
}

/** Like `getNameKind`, and ignores a remark in parentheses: "Name (as on your badge)". */
export function getHeaderNameKind(header: string): NameKind | null {
  return getNameKind(buildHeaderKey(header)) ?? getNameKind(buildHeaderKey(removeRemark(header)));
}

/** Returns the fields whose terms occur in `headerKey`, most specific first. */
export function getKeywordFields(headerKey: string): ColumnField[] {
  return KEYWORD_FIELDS.filter((field) => HEADER_TERMS[field].occursIn(headerKey));
}

/** Returns how many of `cells` consist of a term of the header vocabulary. */
export function countKnownHeaders(cells: readonly string[]): number {
  return cells.filter((cell) => {
    if (cell === '' || /@|\d\d/.test(cell) || isPlaceholder(cell)) return false;
    const key = HEADER_TERMS.count.removeFrom(buildHeaderKey(cell));
    return (
      KNOWN_KINDS.some((kind) => HEADER_TERMS[kind].equals(key)) ||
      getHeaderNameKind(cell) !== null ||
      QUALIFIED_NAME_HEADER.test(key)
    );
  }).length;
}

/** Returns whether the header `cell` could also be a value in a guest's row. */
export function isAlsoValue(cell: string): boolean {
  const key = buildHeaderKey(cell);
  const isValue =
    VALUE_LIKE_KINDS.some((kind) => HEADER_TERMS[kind].equals(key)) ||
    VALUE_TERMS.attending.equals(key) ||
    HEADER_TERMS.declined.equals(key);
  return isValue && !cell.endsWith('?');
}
