/** Reads the people in a name cell: one person, a couple or a household. */
import { partition } from 'es-toolkit';

import { collapseWhitespace } from '@/lib/text/formatText';

import { canBeName } from './cellValues';
import {
  isFirstNameOnly,
  isUnnamedGuest,
  type NameFormat,
  type PersonName,
  splitName,
  UNNAMED_PERSON,
} from './splitName';
import { CONJUNCTION_PATTERN, IBERIAN_CONJUNCTIONS, NAME_TERMS } from './vocabulary/names';
import { buildTermKey } from './vocabulary/terms';

export interface NameCell {
  people: PersonName[];
  /** Text that is no part of a name: "(cousin)", "- vegan", "and family". */
  remarks: string[];
}

const PLUS_COUNT = /(?: and| und| &)? ?\(?(?:\+ ?|\bplus )(\d|one)\b(?: guests?)?\)?/i;
const REMARK = / ?\(([^()]*)\)| <([^<>]*)>| [-–—] (.*)$/g;
const LINE_BETWEEN_FULL_NAMES = /( \S+) *\n(?=\S+ \S)/g;
const FIRST_NAME_FORMAT: NameFormat = { order: 'firstOnly', hasTwoLastNames: false };

/** A longer cell is prose, and splitting it takes quadratic time. */
const MAX_SPLIT_CELL_LENGTH = 1000;

/** Returns whether `text` is only words of one name, which needs none of the splitting below. */
function isPlainName(text: string): boolean {
  return (
    /^[A-Za-zÀ-ž][A-Za-zÀ-ž'’.-]*( [A-ZÀ-Þ][a-zß-ž][A-Za-zÀ-ž'’.-]*)*$/.test(text) &&
    !CONJUNCTION_PATTERN.test(text)
  );
}

function isSuffix(text: string): boolean {
  const key = buildTermKey(text);
  return NAME_TERMS.generation.equals(key) || NAME_TERMS.degree.equals(key);
}

/** Splits `text` at commas, except before a suffix such as "Jr.". */
function splitAtCommas(text: string): string[] {
  return text
    .replace(/, ?([^,& ]+)(?=$|,| &| and )/g, (match, word: string) =>
      isSuffix(word) ? ` ${word}` : match,
    )
    .split(/ ?[,;] ?/)
    .filter(Boolean);
}

function splitAtIberianConjunction(text: string, format: NameFormat): string[] {
  const match = /^(.+?) ([ye]) (.+)$/i.exec(text);
  if (!match) return [text];
  const [, left = '', conjunction = '', right = ''] = match;
  const isInitial = !IBERIAN_CONJUNCTIONS.includes(conjunction) && !format.hasTwoLastNames;
  const isLastName =
    format.order !== 'firstOnly' &&
    !isFirstNameOnly(splitAtCommas(left).at(-1) ?? '') &&
    !right.includes(' ') &&
    splitName(right, format).firstName !== '' &&
    !NAME_TERMS.household.equals(buildTermKey(right));
  return isInitial || isLastName ? [text] : [left, ...splitAtIberianConjunction(right, format)];
}

function splitAtConjunctions(text: string, format: NameFormat): string[] {
  return ` ${text}`
    .split(CONJUNCTION_PATTERN)
    .flatMap((part) => splitAtIberianConjunction(part.trim(), format))
    .filter(Boolean);
}

/** Returns whether `text` reads as "Lind, Ann" or "Lind, Ann & Bo" rather than as a list. */
export function isReversedName(text: string): boolean {
  if (!text.includes(',') || text.length > MAX_SPLIT_CELL_LENGTH) return false;
  const [firstPerson = '', ...otherPeople] = splitAtConjunctions(text, FIRST_NAME_FORMAT);
  return (
    splitAtCommas(firstPerson).length === 2 &&
    otherPeople.every((person) => person.includes(',') || isFirstNameOnly(person))
  );
}

function parseReversedNames(text: string, format: NameFormat): PersonName[] {
  let lastName = '';
  return splitAtConjunctions(text, FIRST_NAME_FORMAT).flatMap((part, index) => {
    const items = splitAtCommas(part);
    if (items.length > 1) {
      lastName = items.shift() ?? '';
    } else if (index === 0 || !isFirstNameOnly(part)) {
      const person = splitName(items.join(' '), format);
      lastName = person.lastName;
      return [person];
    }
    return items.map((item) => {
      const [, firstName = '', suffix = ''] = /^(.+) (\S+)$/.exec(item) ?? [];
      return NAME_TERMS.generation.equals(buildTermKey(suffix))
        ? { ...splitName(firstName, FIRST_NAME_FORMAT), lastName: `${lastName} ${suffix}` }
        : { ...splitName(item, FIRST_NAME_FORMAT), lastName };
    });
  });
}

/** Gives "Ann" in "Ann & Bo Lind" the nearest last name, and reads "Mr. and Mrs. Lind". */
function shareLastNames(people: PersonName[], format: NameFormat): PersonName[] {
  const [first, second] = people;
  const isTitleOnlyCouple = first?.title && !first.firstName && second?.title && !second.lastName;
  if (isTitleOnlyCouple && format.order !== 'firstOnly') {
    const couple = [first, second].map(({ title }) => ({
      firstName: title,
      lastName: second.firstName,
      title: '',
    }));
    return [...couple, ...people.slice(2)];
  }
  return people.map((person, index) => {
    const source = [...people.slice(index), ...people].find(({ lastName }) => lastName !== '');
    return { ...person, lastName: source?.lastName ?? '' };
  });
}

function parseNameList(text: string, format: NameFormat): NameCell {
  const items = splitAtConjunctions(text, format).flatMap(splitAtCommas);
  if (items.length < 2)
    return { people: items.map((item) => splitName(item, format)), remarks: [] };

  const isCapitalized = text !== text.toLowerCase();
  const remarks = items
    .slice(1)
    .filter(
      (item) =>
        NAME_TERMS.household.equals(buildTermKey(item)) ||
        !canBeName(item) ||
        (isCapitalized &&
          /^[a-z\d][^A-Z]*$/.test(item) &&
          text.includes(`, ${item}`) &&
          !isUnnamedGuest(item)),
    );
  const names = items.filter((item) => !remarks.includes(item));
  const people = names.map((name, index) => {
    const sharesLastName = isFirstNameOnly(name) && !names.slice(index + 1).every(isFirstNameOnly);
    return splitName(name, sharesLastName ? FIRST_NAME_FORMAT : format);
  });
  return {
    people: shareLastNames(people, format),
    remarks: remarks.map((remark) => (text.includes(`, ${remark}`) ? remark : text)),
  };
}

/** Among names in first-last order, only an unambiguous "Lind, Ann" is reversed. */
function isSingleReversedName(text: string): boolean {
  if (!text.includes(',')) return false;
  const [lastName = '', firstName = '', ...otherItems] = splitAtCommas(text);
  return (
    otherItems.length === 0 &&
    firstName !== firstName.toLowerCase() &&
    splitAtConjunctions(text, FIRST_NAME_FORMAT).length === 1 &&
    (!lastName.includes(' ') || isFirstNameOnly(firstName))
  );
}

function extractAnnotations(cell: string): NameCell & { text: string } {
  const people: PersonName[] = [];
  const remarks: string[] = [];
  const text = collapseWhitespace(cell.replace(LINE_BETWEEN_FULL_NAMES, '$1 & '))
    .replace(PLUS_COUNT, (_match, count: string) => {
      people.push(...Array<PersonName>(/\d/.test(count) ? Number(count) : 1).fill(UNNAMED_PERSON));
      return '';
    })
    .replace(REMARK, (_match, inParentheses?: string, inBrackets?: string, afterDash?: string) => {
      remarks.push(inParentheses ?? inBrackets ?? afterDash ?? '');
      return '';
    });
  return { text: canBeName(text) ? text.trim() : '', people, remarks };
}

export function parseNameCell(cell: string, format: NameFormat): NameCell {
  if (cell === '') return { people: [], remarks: [] };
  if (cell.length > MAX_SPLIT_CELL_LENGTH) {
    return { people: [{ ...UNNAMED_PERSON, firstName: collapseWhitespace(cell) }], remarks: [] };
  }
  if (isPlainName(cell)) return { people: [splitName(cell, format)], remarks: [] };
  const { text, people: plusOnes, remarks } = extractAnnotations(cell);
  const isReversed =
    format.order === 'lastFirst' || (format.order === 'firstLast' && isSingleReversedName(text));
  const list = isReversed
    ? { people: parseReversedNames(text, format), remarks: [] }
    : parseNameList(text, format);
  return { people: [...list.people, ...plusOnes], remarks: [...list.remarks, ...remarks] };
}

/** Reads a first-name cell with its last-name cell. Either can hold a couple. */
export function parseNameParts(
  firstNameCell: string,
  lastNameCell: string,
  hasTwoLastNames: boolean,
): NameCell {
  const { people, remarks } = parseNameCell(firstNameCell, { order: 'firstOnly', hasTwoLastNames });
  const [firstPerson] = people;
  if (!firstPerson) return { people, remarks };
  if (people.length === 1 && firstPerson.firstName && isPlainName(lastNameCell)) {
    return { people: [{ ...firstPerson, lastName: lastNameCell }], remarks };
  }

  const annotations = extractAnnotations(lastNameCell.replace(' - ', '-'));
  const [unnamedParts, lastNames] =
    annotations.text.includes(' ') || annotations.text.includes('&')
      ? partition(annotations.text.split(CONJUNCTION_PATTERN), isUnnamedGuest)
      : [[], [annotations.text]];
  const ownLastNames = lastNames.flatMap((lastName) => lastName.split('/'));
  const hasOwnLastNames = ownLastNames.length === people.length;
  // "Mrs." beside "Lind" is the only name there is, and "Maj" is also a first name.
  const hasTitlesOnly = people.every(({ firstName }) => firstName === '');
  const sharedLastName = unnamedParts.length > 0 ? lastNames.join(' ') : annotations.text;
  return {
    people: [
      ...people.map((person, index) => ({
        ...(hasTitlesOnly ? { firstName: person.title, title: '' } : person),
        lastName: hasOwnLastNames ? (ownLastNames[index] ?? '') : sharedLastName,
      })),
      ...unnamedParts.map(() => UNNAMED_PERSON),
      ...annotations.people,
    ],
    remarks: [...remarks, ...annotations.remarks],
  };
}
