/** Interprets single cells. */
import { collapseWhitespace } from '@/lib/text/formatText';
import type { RsvpStatus } from '@/types/seatingPlan';

import { HEADER_TERMS } from './vocabulary/headers';
import { buildTermKey, consistsOfTerms } from './vocabulary/terms';
import { VALUE_TERMS } from './vocabulary/values';

/** A separator outside parentheses. Google Contacts separates labels with ":::". */
const TAG_SEPARATOR = /(?:[,;|\n]| ::: | \/ )(?![^(]*\))/;
const CLAUSE_SEPARATOR = /[,;.!(]| [-–] /;
const GOOGLE_SYSTEM_LABEL = /^(my ?contacts|starred( in android)?|imported on .*)$/i;

/** Returns `text` without an ending such as "(optional)" or "+1". */
export function removeRemark(text: string): string {
  return text.replace(/(?!^)[(+][^]*/, '');
}

export function isYes(cell: string): boolean {
  return VALUE_TERMS.yes.equals(buildTermKey(cell));
}

/** Returns whether `termKey` is empty, a no, or an answer such as "none" or "no response". */
function isEmptyAnswer(termKey: string): boolean {
  const { no, placeholder, pending } = VALUE_TERMS;
  return (
    termKey === '' || no.equals(termKey) || placeholder.equals(termKey) || pending.equals(termKey)
  );
}

/** Returns whether `cell` stands for an empty cell: "None", "-" or "kein Tisch". */
export function isPlaceholder(cell: string): boolean {
  if (cell === '') return true;
  const key = buildTermKey(cell);
  return isEmptyAnswer(key) || VALUE_TERMS.negatedNoun.equals(key);
}

/** Returns the integer in "2", "+2", "2.0" or "2 people", or null. */
export function parseCount(cell: string): number | null {
  const digits = /^\+? ?(\d+)(?:[.,]0+)?(?: \D+)?$/.exec(cell.normalize('NFKC'))?.[1];
  return digits === undefined ? null : Number(digits);
}

/** Returns null for an answer that is ambiguous or outside the vocabulary. */
export function parseRsvp(cell: string): RsvpStatus | null {
  const key = buildTermKey(cell);
  const { yes, no, placeholder, negatedNoun, pending, attendingWithNegation, declined, attending } =
    VALUE_TERMS;
  const isEmpty = key === '' || placeholder.equals(key) || negatedNoun.equals(key);
  if (isEmpty && !declined.isPrefixOf(key)) return 'pending';
  if (/^\d\d?$/.test(key)) return Number(key) > 0 ? 'attending' : 'declined';
  // One-character answers such as "x" and "1" also start unrelated text.
  const startsWithWord = key[1] !== ' ';
  if ((startsWithWord && yes.isPrefixOf(key)) || attendingWithNegation.occursIn(key))
    return 'attending';
  if (pending.occursIn(key)) return 'pending';
  if ((startsWithWord && no.isPrefixOf(key)) || declined.occursIn(key)) {
    // In "Attending, can't eat nuts" the negation need not refer to attendance.
    const [firstClause = ''] = cell.split(CLAUSE_SEPARATOR);
    return attending.equals(buildTermKey(firstClause)) ? null : 'declined';
  }
  return attending.occursIn(key) && !/\bnot\b/.test(key) ? 'attending' : null;
}

function canBeTag(text: string): boolean {
  const key = buildTermKey(text);
  const { yes, absent, adult } = VALUE_TERMS;
  return !(
    isEmptyAnswer(key) ||
    yes.equals(key) ||
    absent.equals(key) ||
    adult.equals(key) ||
    GOOGLE_SYSTEM_LABEL.test(text)
  );
}

/** Splits a list of tags. A yes stands for the tag that `header` names. */
export function parseTags(cell: string, header: string): string[] {
  if (isYes(cell) && header !== '')
    return [collapseWhitespace(header.replace(/^is[ _]|[¿?:_]/gi, ' '))];
  if (isEmptyAnswer(buildTermKey(cell))) return [];
  return cell
    .split(TAG_SEPARATOR)
    .map((tag) =>
      collapseWhitespace(tag)
        .replace(/^\* /, '')
        .replace(/^"(.*)"$/, '$1'),
    )
    .filter(canBeTag);
}

/** Returns "3" for "Table 3", "Tisch Nr. 03", "#3" or "3.0", and null for any other text. */
function parseNumberedLabel(cell: string): string | null {
  const match = /^(\D*)(\d+)(?:[.,]0+)?$/.exec(cell.normalize('NFKC'));
  if (!match) return null;
  const [, prefix = '', digits = ''] = match;
  const otherWords = HEADER_TERMS.numberSign.removeFrom(
    HEADER_TERMS.table.removeFrom(buildTermKey(prefix)),
  );
  return otherWords === '' ? digits.replace(/^0+(?=\d)/, '') : null;
}

export function parseTableLabel(cell: string): string | null {
  return isPlaceholder(cell) && !/^n$/i.test(cell)
    ? null
    : (parseNumberedLabel(cell) ?? collapseWhitespace(cell));
}

/** Returns the table label of a heading such as "Table 3 - Family" or "Head table:", or null. */
export function parseTableHeading(cell: string): string | null {
  const text = cell.replace(/:$| [-–—] [^,]+$| \([^,]+\)$/, '');
  if (VALUE_TERMS.namedTable.equals(buildTermKey(text))) return text;
  return /^[^\d#]/.test(text) ? parseNumberedLabel(text) : null;
}

/** Returns whether `cell`, alone on its row, is a title, footer or section heading. */
export function isTitle(cell: string): boolean {
  return /^#|:$/.test(cell) || VALUE_TERMS.title.occursIn(buildTermKey(removeRemark(cell)));
}

/** Like `isTitle` for a row among guests, where "Ann Lind - bride's aunt" is a guest. */
export function isSectionHeading(cell: string): boolean {
  return isTitle(cell.replace(/(,| [-–&]| and) .*[^:]$/, '')) || parseTableHeading(cell) !== null;
}

/** Returns whether `text` labels a totals row: "Total", "Total guests: 84". */
export function isTotalLabel(text: string): boolean {
  const key = buildTermKey(removeRemark(text));
  if (!VALUE_TERMS.total.occursIn(key)) return false;
  const { filler, guest, adult, child, rsvp, table, count } = HEADER_TERMS;
  const { total, pending } = VALUE_TERMS;
  return consistsOfTerms(key, [total, filler, guest, adult, child, rsvp, table, count, pending]);
}

/** Returns false for numbers, email addresses, links and spreadsheet errors. */
export function canBeName(text: string): boolean {
  return /\p{L}/u.test(text) && !/\S@\S|:\/\/|^#[A-Z]|^n\/a$/i.test(text);
}
