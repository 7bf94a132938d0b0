import { foldText } from '@/lib/text/compareText';

/**
 * Comma-separated terms by language, spelled as `buildTermKey` returns them. Each term is a regular
 * expression. `other` holds terms that belong to no language or to further ones.
 */
type TermsByLanguage = Partial<Record<'en' | 'de' | 'fr' | 'es' | 'pt' | 'other', string>>;

export interface Vocabulary {
  equals: (termKey: string) => boolean;
  isPrefixOf: (termKey: string) => boolean;
  occursIn: (termKey: string) => boolean;
  removeFrom: (termKey: string) => string;
}

const PUNCTUATION = /[\s!-/:-@[-`{-~¿¡«»°ºª·…–—“”„\ufe0f]+/g;

/** Returns the words of `text` in lower case, without accents or punctuation. */
export function buildTermKey(text: string): string {
  if (/^[A-Za-z]*$/.test(text)) return text.toLowerCase();
  return foldText(text)
    .replace(/\+ ?(?=\d)/g, ' plus ')
    .replace(PUNCTUATION, ' ')
    .trim();
}

/** Returns whole-word matchers for `termsByLanguage`. */
export function createVocabulary(termsByLanguage: TermsByLanguage): Vocabulary {
  const terms = `(?:${Object.values(termsByLanguage).join(',').split(/,\s*/).join('|')})`;
  const wholePattern = new RegExp(`^${terms}$`);
  const prefixPattern = new RegExp(`^${terms}(?= |$)`);
  const wordPattern = new RegExp(`(?:^| )${terms}(?= |$)`, 'g');
  return {
    equals: (termKey) => wholePattern.test(termKey),
    isPrefixOf: (termKey) => prefixPattern.test(termKey),
    occursIn: (termKey) => termKey.search(wordPattern) >= 0,
    removeFrom: (termKey) => termKey.replace(wordPattern, '').trim(),
  };
}

/** Returns whether every word of `termKey` belongs to a term of `vocabularies`. */
export function consistsOfTerms(termKey: string, vocabularies: readonly Vocabulary[]): boolean {
  return vocabularies.reduce((words, vocabulary) => vocabulary.removeFrom(words), termKey) === '';
}
