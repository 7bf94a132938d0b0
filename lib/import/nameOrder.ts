/** Infers whether first or last names come first when no header says so. */
import { getHeaderNameKind } from './classifyHeader';
import type { ColumnMapping } from './columnFields';
import type { GuestSheet } from './readSheet';
import { COMMON_FIRST_NAMES } from './vocabulary/firstNames';
import { NAME_TERMS } from './vocabulary/names';
import { buildTermKey } from './vocabulary/terms';

const MIN_MATCH_COUNT = 2;
const MIN_MATCH_RATIO = 0.25;

/** Returns how many of `cells` start as a name in first-last order does: "Ann", "Dr.", "Aunt". */
function countFirstNames(cells: readonly string[]): number {
  const { honorific, relative } = NAME_TERMS;
  return cells.filter((cell) => {
    const [key = ''] = buildTermKey(cell).split(' ');
    return COMMON_FIRST_NAMES.has(key) || honorific.equals(key) || relative.equals(key);
  }).length;
}

/** Returns whether `cells` hold clearly more first names than `otherCells`. */
export function hasMoreFirstNames(
  cells: readonly string[],
  otherCells: readonly string[],
): boolean {
  const count = countFirstNames(cells);
  return (
    count >= Math.max(MIN_MATCH_COUNT, cells.length * MIN_MATCH_RATIO) &&
    count > countFirstNames(otherCells) * 2
  );
}

/** Returns whether `fullNames` read as "Lind Ann". */
export function endWithFirstNames(fullNames: readonly string[]): boolean {
  const finalWords = fullNames.map((name) => name.split(' ').at(-1) ?? '');
  return hasMoreFirstNames(finalWords, fullNames);
}

/** Returns whether neither headers nor values confirm the first and last names of `mapping`. */
export function isNameOrderUncertain({ columns }: GuestSheet, mapping: ColumnMapping): boolean {
  const first = columns[mapping.indexOf('firstName')];
  const last = columns[mapping.indexOf('lastName')];
  if (!first || !last) return false;
  const hasNameHeader = [first, last].some(({ header }) => getHeaderNameKind(header) !== null);
  return !hasNameHeader && !hasMoreFirstNames(first.samples, last.samples);
}
