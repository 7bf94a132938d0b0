import { collapseWhitespace } from './formatText';

const COMBINING_DIACRITICS = /[\u0300-\u036f]/g;

/** Latin letters that have no Unicode decomposition, and their ASCII spellings. */
const ASCII_BY_LETTER: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  '’': "'",
};
const UNDECOMPOSED_LETTERS = new RegExp(`[${Object.keys(ASCII_BY_LETTER).join('')}]`, 'g');

const PADDED_NUMBER_LENGTH = 10;

/** Returns `text` in lower case without accents, for search and ordering. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_DIACRITICS, '')
    .replace(UNDECOMPOSED_LETTERS, (letter) => ASCII_BY_LETTER[letter] ?? letter);
}

/** Returns a key that ignores case, extra spaces and Unicode normalization form, but not accents. */
export function buildEqualityKey(text: string): string {
  return collapseWhitespace(text).toUpperCase().toLowerCase().normalize('NFC');
}

/**
 * Returns a key whose code unit order is the natural order of `text` ("2" before "10"). Keys are
 * used because each `Intl.Collator` comparison is a native call on Hermes.
 */
export function buildSortKey(text: string): string {
  return foldText(text).replace(/\d+/g, (digits) => digits.padStart(PADDED_NUMBER_LENGTH, '0'));
}

/** Returns a copy of `items` in ascending order of `getSortKey`, which runs once per item. */
export function sortByKey<Item>(
  items: readonly Item[],
  getSortKey: (item: Item) => string,
): Item[] {
  return items
    .map((item) => ({ item, key: getSortKey(item) }))
    .sort((first, second) => (first.key < second.key ? -1 : first.key > second.key ? 1 : 0))
    .map(({ item }) => item);
}
