import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { countBy } from 'es-toolkit';

import { sortByKey } from '@/lib/text/compareText';

import { ImportError, MAX_FILE_BYTES, REFUSALS } from './importError';

export interface EncodingOption {
  encoding: string;
  label: string;
  /** Words with non-ASCII characters, as this encoding decodes them. */
  sample: string;
}

const LEGACY_ENCODINGS = [
  { encoding: 'windows-1252', label: 'Western' },
  { encoding: 'windows-1250', label: 'Central European' },
  { encoding: 'windows-1251', label: 'Cyrillic' },
  { encoding: 'macintosh', label: 'Mac' },
];

/** ZIP (.xlsx, .numbers, .ods) and OLE (.xls). */
const WORKBOOK_SIGNATURES = [
  [0x50, 0x4b, 0x03, 0x04],
  [0xd0, 0xcf, 0x11, 0xe0],
];
const OTHER_FORMAT_PATTERN =
  /^\s*(%PDF|\{\\rtf|BEGIN:VCARD|<(\?xml|!doctype|html|table)|[[{]\s*["{])/i;
const REPLACEMENT_CHARACTER = '\ufffd';
const WORD_SEPARATORS = /[ ,;"\t\r\n]+/;
const SAMPLE_WORD_COUNT = 3;

/** Returns the text of a CSV file. Throws an ImportError for any other content. */
export function decodeFile(bytes: Uint8Array, encoding = 'utf-8'): string {
  if (WORKBOOK_SIGNATURES.some((prefix) => prefix.every((byte, index) => bytes[index] === byte))) {
    throw new ImportError(REFUSALS.workbook);
  }
  if (bytes.length > MAX_FILE_BYTES) throw new ImportError(REFUSALS.tooManyBytes);

  const text = legacyHookDecode(bytes, encoding);
  if (text.includes('\0') || OTHER_FORMAT_PATTERN.test(text)) {
    throw new ImportError(REFUSALS.otherFormat);
  }
  if (text.includes(REPLACEMENT_CHARACTER)) throw new ImportError(REFUSALS.unreadableText);
  return text;
}

function listNonAsciiWords(text: string): string[] {
  const words = text.slice(text.search(/[\r\n]/) + 1).split(WORD_SEPARATORS);
  const headerWords = text
    .split(/[\r\n]/, 1)
    .join()
    .split(WORD_SEPARATORS);
  return [...new Set([...words, ...headerWords])].filter((word) => /[^ -~]/.test(word));
}

/** Returns the legacy encodings that decode `bytes` without an unreadable character. */
export function listEncodingOptions(bytes: Uint8Array): EncodingOption[] {
  const options = LEGACY_ENCODINGS.flatMap((option) => {
    const text = legacyHookDecode(bytes, option.encoding);
    return text.includes(REPLACEMENT_CHARACTER)
      ? []
      : [{ ...option, words: listNonAsciiWords(text) }];
  });
  // Encodings share many letters, so distinguishing words come first, and single symbols last.
  const optionCountByWord = countBy(
    options.flatMap(({ words }) => words),
    (word) => word,
  );
  return options.map(({ words, ...option }) => ({
    ...option,
    sample: sortByKey(words, (word) => `${Number(word.length === 1)}${optionCountByWord[word]}`)
      .slice(0, SAMPLE_WORD_COUNT)
      .join(', '),
  }));
}
