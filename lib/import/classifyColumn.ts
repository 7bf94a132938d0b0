/** Suggests a field for one column from its header and sample cells. */
import {
  canBeName,
  isPlaceholder,
  isYes,
  parseCount,
  parseRsvp,
  parseTableHeading,
  removeRemark,
} from './cellValues';
import {
  buildHeaderKey,
  getHeaderNameKind,
  getKeywordFields,
  getNameKind,
  type NameKind,
} from './classifyHeader';
import type { ColumnField } from './columnFields';
import type { SheetColumn } from './readSheet';
import { HEADER_TERMS } from './vocabulary/headers';
import { NAME_TERMS } from './vocabulary/names';
import { buildTermKey, consistsOfTerms, type Vocabulary } from './vocabulary/terms';
import { VALUE_TERMS } from './vocabulary/values';

export type ColumnKind = ColumnField | NameKind | 'company' | 'unknown';

export interface ClassifiedColumn extends SheetColumn {
  index: number;
  kind: ColumnKind;
}

export function findColumn(
  columns: ClassifiedColumn[],
  ...kinds: ColumnKind[]
): ClassifiedColumn | undefined {
  return columns.find(({ kind }) => kinds.includes(kind));
}

/** Returns whether more than half of `samples` satisfy `predicate`. */
export function isMostly<Item>(
  samples: readonly Item[],
  predicate: (sample: Item) => boolean,
): boolean {
  return samples.filter(predicate).length * 2 > samples.length;
}

export function isCount(cell: string): boolean {
  return parseCount(cell) !== null;
}

function isYesOrNo(cell: string): boolean {
  return isYes(cell) || isPlaceholder(cell);
}

function isAgeGroup(cell: string): boolean {
  const key = buildTermKey(removeRemark(cell));
  return VALUE_TERMS.adult.equals(key) || VALUE_TERMS.child.equals(key);
}

export function hasNames({ samples }: SheetColumn): boolean {
  return isMostly(
    samples,
    (cell) => canBeName(cell) && !/\d/.test(removeRemark(cell)) && !isYesOrNo(cell),
  );
}

/** Plain yes and no are not enough, since they also answer "Paid?" or "Thank-you sent?". */
function hasRsvpWording({ samples }: SheetColumn): boolean {
  const { attending, declined, no } = VALUE_TERMS;
  const replies = samples.filter((cell) => parseRsvp(cell) !== null && !cell.includes('@'));
  return (
    replies.length >= samples.length * 0.75 &&
    replies
      .map(buildTermKey)
      .some((key) => attending.occursIn(key) || (declined.equals(key) && !no.equals(key)))
  );
}

function classifyValues(column: SheetColumn): ColumnKind {
  const { header, samples } = column;
  if (hasRsvpWording(column)) return 'rsvp';
  if (isMostly(samples, (cell) => parseTableHeading(cell) !== null)) return 'table';
  if (header !== '') return 'unknown';

  const values = samples.filter((cell) => !isPlaceholder(cell));
  const hasTerms = (vocabulary: Vocabulary): boolean =>
    isMostly(values, (cell) => vocabulary.occursIn(buildTermKey(cell)));
  if (values.length > 0 && values.every((cell) => isYes(cell) && !isCount(cell))) return 'rsvp';
  if (hasTerms(HEADER_TERMS.flag)) return 'tags';
  return hasTerms(NAME_TERMS.household) ? 'party' : 'unknown';
}

function classifyCompanion(headerKey: string, column: SheetColumn): ColumnField | null {
  const { samples } = column;
  const { child, partner, plusOne } = HEADER_TERMS;
  const companion = [plusOne, child, partner].find((terms) => terms.occursIn(headerKey));
  if (!companion) return null;
  const nameKind = getNameKind(companion.removeFrom(headerKey));
  if (nameKind === 'lastName') return companion === child ? 'childLastName' : 'partnerLastName';
  if (!hasNames(column) && !samples.some((cell) => isYesOrNo(cell) || isCount(cell))) return 'skip';
  if (companion === child) {
    return samples.every(isYesOrNo) && !samples.some(isCount) ? 'tags' : 'childName';
  }
  return companion === partner || nameKind === 'firstName' ? 'partnerName' : 'plusOne';
}

function classifyCount(headerKey: string, { header, samples }: SheetColumn): ColumnField | null {
  if (
    !isMostly(
      samples.filter((cell) => isCount(cell) || !isPlaceholder(cell)),
      isCount,
    )
  )
    return null;
  const { adult, count, numberSign, partySize, rsvp, table } = HEADER_TERMS;
  if (adult.occursIn(headerKey)) return 'adultCount';
  if (table.occursIn(headerKey)) return partySize.occursIn(headerKey) ? 'skip' : null;
  const isQuantity = count.occursIn(headerKey) || header.includes('#');
  const countsGuests = rsvp.occursIn(headerKey) || VALUE_TERMS.pending.occursIn(headerKey);
  const isBareQuantity =
    count.equals(headerKey) &&
    !numberSign.equals(headerKey) &&
    isMostly(samples, (cell) => /^\d$/.test(cell));
  return partySize.occursIn(headerKey) || (isQuantity && countsGuests) || isBareQuantity
    ? 'partySize'
    : null;
}

function matchesValues(field: ColumnField, headerKey: string, column: SheetColumn): boolean {
  const { samples } = column;
  switch (field) {
    case 'rsvp':
      if (HEADER_TERMS.receipt.occursIn(headerKey)) return hasRsvpWording(column);
      return samples.some((cell) => parseRsvp(cell) !== null && buildTermKey(cell) !== '');
    case 'seat':
      return isMostly(samples, isCount);
    case 'tags':
      return !hasRsvpWording(column);
    case 'party': {
      const { party, filler, guest, name, numberSign } = HEADER_TERMS;
      return (
        consistsOfTerms(headerKey, [party, filler, guest, name, numberSign]) &&
        !samples.every((cell) => isYesOrNo(cell) && !isCount(cell))
      );
    }
    default:
      return true;
  }
}

/** Recognizes a column of ticks under one possible reply: "Yes", "No", "Not attending". */
function classifyReply(headerKey: string, { samples }: SheetColumn): ColumnField | null {
  if (!isMostly(samples, (cell) => isYesOrNo(cell) || /^\d$/.test(cell))) return null;
  // "No" also heads a column of row numbers.
  const isNo = VALUE_TERMS.no.equals(headerKey) && samples.every(isYes) && !samples.some(isCount);
  if (isNo || HEADER_TERMS.declined.equals(headerKey)) return 'declined';
  return HEADER_TERMS.accepted.equals(headerKey) ? 'rsvp' : null;
}

function isCompanyColumn(headerKey: string, column: SheetColumn): boolean {
  const { company, filler, guest, name } = HEADER_TERMS;
  return (
    company.occursIn(headerKey) &&
    consistsOfTerms(headerKey, [company, filler, guest, name]) &&
    !/ (title|contact)$/.test(headerKey) &&
    !column.samples.every(isYesOrNo)
  );
}

export function classifyColumn(column: SheetColumn): ColumnKind {
  const headerKey = buildHeaderKey(column.header);
  const nameKind = getHeaderNameKind(column.header);
  const isIgnored = HEADER_TERMS.ignored.occursIn(buildHeaderKey(removeRemark(column.header)));
  const isNameColumn = nameKind !== null && nameKind !== 'guest';
  if (isMostly(column.samples, isAgeGroup)) return 'tags';
  if ((isIgnored && !isNameColumn) || column.samples.length === 0) return 'skip';
  if (isCompanyColumn(headerKey, column)) return 'company';
  const replyField = classifyReply(headerKey, column);
  if (replyField) return replyField;

  const keywordField = getKeywordFields(headerKey).find((field) =>
    matchesValues(field, headerKey, column),
  );
  const companionField = classifyCompanion(headerKey, column);
  if (companionField) {
    // "Partner meal" and "Plus-one RSVP" describe a companion and name nobody.
    if (keywordField === 'tags' && !HEADER_TERMS.child.occursIn(headerKey)) return 'partnerTags';
    if (keywordField === 'tags' || keywordField === 'notes') return 'notes';
    return keywordField && !column.header.includes('?') ? 'skip' : companionField;
  }
  if (HEADER_TERMS.flag.occursIn(headerKey)) return 'tags';
  return classifyCount(headerKey, column) ?? nameKind ?? keywordField ?? classifyValues(column);
}
