/** Splits the name of one person. */
import { partition, takeWhile } from 'es-toolkit';

import { EXACT_HONORIFICS, IBERIAN_CONJUNCTIONS, NAME_TERMS } from './vocabulary/names';
import { buildTermKey } from './vocabulary/terms';

export interface PersonName {
  /** Empty for an unnamed person: "Guest", or the "Mrs." of "Mr. and Mrs. Bo Lind". */
  firstName: string;
  lastName: string;
  /** The honorifics and degrees that were removed. */
  title: string;
}

export interface NameFormat {
  order: 'firstOnly' | 'firstLast' | 'lastFirst';
  /** Whether a full name usually has two last names, as in Spanish and Portuguese. */
  hasTwoLastNames: boolean;
}

interface Word {
  text: string;
  key: string;
}

export const UNNAMED_PERSON: PersonName = { firstName: '', lastName: '', title: '' };

const MAX_GIVEN_NAME_WORD_COUNT = 4;

function splitWords(text: string): Word[] {
  return text
    .replace(/^([A-Z][a-z]{1,3}\.)(?=[A-Z][a-z])/, '$1 ')
    .split(' ')
    .filter(Boolean)
    .map((word) => ({ text: word, key: buildTermKey(word) }));
}

function joinWords(words: readonly Word[]): string {
  return words.map(({ text }) => text).join(' ');
}

function isHonorific({ text, key }: Word): boolean {
  return NAME_TERMS.honorific.equals(key) || EXACT_HONORIFICS.includes(text);
}

function isUpperCase({ text }: Word): boolean {
  return text === text.toUpperCase() && text !== text.toLowerCase() && !text.includes('.');
}

/** Returns the word count of the upper-case last name in "LE GOFF Anne", or 0. */
function countLeadingCapitals(words: readonly Word[]): number {
  const count = words.findIndex((word) => !isUpperCase(word));
  const isCapitalized = /^\p{Lu}/u.test(words[count]?.text ?? '');
  return count > 0 && isCapitalized && joinWords(words.slice(0, count)).length > 2 ? count : 0;
}

/** Returns the word count of a leading compound first name such as "Mary Anne", or 1. */
function countGivenNameWords(words: readonly Word[]): number {
  for (let count = Math.min(words.length, MAX_GIVEN_NAME_WORD_COUNT); count > 1; count -= 1) {
    const keys = words.slice(1, count).map(({ key }) => key);
    if (NAME_TERMS.secondGivenName.equals(keys.join(' '))) return count;
  }
  return 1;
}

function findLastNameIndex(words: readonly Word[], hasTwoLastNames: boolean): number {
  if (words.length <= 2) return 1;
  const hasGeneration = NAME_TERMS.generation.equals(words.at(-1)?.key ?? '');
  const finalIndex = words.length - (hasGeneration ? 2 : 1);
  const givenNameCount = countGivenNameWords(words.slice(0, finalIndex));
  if (hasTwoLastNames) return givenNameCount;
  const particleIndex = words.findIndex(
    ({ key }, index) =>
      index >= givenNameCount &&
      (NAME_TERMS.particle.equals(key) ||
        IBERIAN_CONJUNCTIONS.includes(words[index + 1]?.text ?? '')),
  );
  return particleIndex === -1 ? finalIndex : Math.min(particleIndex, finalIndex);
}

function countLeadingLastNameWords(words: readonly Word[], hasTwoLastNames: boolean): number {
  const particleCount = words.findIndex(({ key }) => !NAME_TERMS.particle.equals(key));
  return Math.min(words.length - 1, Math.max(0, particleCount) + (hasTwoLastNames ? 2 : 1));
}

/** Returns whether `text` is one first name, simple or compound, after any honorifics. */
export function isFirstNameOnly(text: string): boolean {
  const words = splitWords(text).filter((word) => !isHonorific(word));
  return countGivenNameWords(words) >= words.length;
}

export function isHouseholdName(text: string): boolean {
  return NAME_TERMS.household.occursIn(buildTermKey(text));
}

export function isUnnamedGuest(text: string): boolean {
  return NAME_TERMS.unnamedGuest.equals(buildTermKey(text));
}

export function splitName(text: string, { order, hasTwoLastNames }: NameFormat): PersonName {
  const allWords = splitWords(text);
  const key = allWords.map((word) => word.key).join(' ');
  if (NAME_TERMS.unnamedGuest.equals(key)) return UNNAMED_PERSON;

  const honorifics = takeWhile(
    allWords,
    (word, index) =>
      isHonorific(word) || (index === 0 && word.key === 'the' && allWords.some(isHonorific)),
  );
  if (honorifics.length === 0 && NAME_TERMS.household.occursIn(key)) {
    return { ...UNNAMED_PERSON, firstName: text };
  }
  const [degrees, words] = partition(
    allWords.slice(honorifics.length),
    (word) => word !== allWords[honorifics.length] && NAME_TERMS.degree.equals(word.key),
  );
  const title = joinWords([...honorifics, ...degrees]);
  if (order === 'firstOnly' || words.length < 2) {
    return { firstName: joinWords(words), lastName: '', title };
  }

  const leadingCount =
    countLeadingCapitals(words) ||
    (order === 'lastFirst' ? countLeadingLastNameWords(words, hasTwoLastNames) : 0);
  const splitIndex = leadingCount || findLastNameIndex(words, hasTwoLastNames);
  const [start, end] = [joinWords(words.slice(0, splitIndex)), joinWords(words.slice(splitIndex))];
  return leadingCount > 0
    ? { firstName: end, lastName: start, title }
    : { firstName: start, lastName: end, title };
}
