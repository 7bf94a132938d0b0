import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

import { ImportError, MAX_FILE_BYTES, REFUSALS } from './importError';

export interface EncodingOption {
  encoding: string;
  label: string;
  /** Cells with non-ASCII characters, as this encoding decodes them. */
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
const SAMPLE_CELL_COUNT = 3;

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

/** Reads the first line last, so that the sample shows names rather than headers. */
function buildSample(text: string): string {
  const firstLineLength = Math.max(0, text.search(/[\r\n]/));
  const cells = `${text.slice(firstLineLength)}\n${text.slice(0, firstLineLength)}`.split(
    /[,;"\t\r\n]+/,
  );
  const samples = new Set<string>();
  for (const cell of cells) {
    if (/[^ -~]/.test(cell)) samples.add(cell.trim());
    if (samples.size === SAMPLE_CELL_COUNT) break;
  }
  return [...samples].join(', ');
}

/** Returns the legacy encodings that decode `bytes` without an unreadable character. */
export function listEncodingOptions(bytes: Uint8Array): EncodingOption[] {
  return LEGACY_ENCODINGS.flatMap((option) => {
    const text = legacyHookDecode(bytes, option.encoding);
    return text.includes(REPLACEMENT_CHARACTER) ? [] : [{ ...option, sample: buildSample(text) }];
  });
}
