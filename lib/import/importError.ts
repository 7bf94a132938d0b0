import { formatNumber } from '@/lib/text/formatText';

export const MAX_FILE_BYTES = 2 * 1024 * 1024;
export const MAX_ROW_COUNT = 2000;

export type ImportErrorCode = 'not-csv' | 'empty' | 'too-large' | 'unknown-encoding';

export interface Refusal {
  code: ImportErrorCode;
  /** The cause, in users' words. */
  title: string;
  /** The fix, in users' words. */
  advice: string;
}

export const REFUSALS = {
  workbook: {
    code: 'not-csv',
    title: 'That’s an Excel or Numbers workbook',
    advice:
      'Save a copy as CSV and choose that. In Excel: File, Save As, CSV UTF-8. In Numbers: File, Export To, CSV.',
  },
  otherFormat: {
    code: 'not-csv',
    title: 'That isn’t a CSV file we can read',
    advice: 'Open your list in a spreadsheet app, save it as CSV UTF-8 and choose that copy.',
  },
  empty: {
    code: 'empty',
    title: 'That list is empty',
    advice: 'It has no guests in it. Check that you saved or copied the sheet with their names.',
  },
  tooManyBytes: {
    code: 'too-large',
    title: 'That file is over 2 MB',
    advice: 'Save it as CSV without the columns you don’t need, or split it into smaller files.',
  },
  tooManyRows: {
    code: 'too-large',
    title: `That list has more than ${formatNumber(MAX_ROW_COUNT)} rows`,
    advice: 'Split it into smaller lists and import them one after the other.',
  },
  unreadableText: {
    code: 'unknown-encoding',
    title: 'Some letters can’t be read',
    advice: 'Check the names in your spreadsheet app, then save the list as CSV UTF-8.',
  },
} as const satisfies Record<string, Refusal>;

export function describeUnclosedQuote(rowNumber: number): Refusal {
  return {
    code: 'not-csv',
    title: `Row ${formatNumber(rowNumber)} has a stray quotation mark`,
    advice: 'It hides the rows after it. Remove the quotation marks from that row and try again.',
  };
}

/** Thrown when a file or pasted list is refused as a whole. */
export class ImportError extends Error {
  readonly refusal: Refusal;

  constructor(refusal: Refusal) {
    super(`Input refused with code ${refusal.code}: ${refusal.title}`);
    this.name = 'ImportError';
    this.refusal = refusal;
  }
}

/** Returns the result of `read`, or the ImportError that it throws. */
export function catchImportError<Result>(read: () => Result): Result | ImportError {
  try {
    return read();
  } catch (error) {
    if (error instanceof ImportError) return error;
    throw error;
  }
}
