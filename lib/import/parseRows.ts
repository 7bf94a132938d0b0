import { maxBy } from 'es-toolkit';
import Papa from 'papaparse';

import { countKnownHeaders, getHeaderNameKind } from './classifyHeader';
import { describeUnclosedQuote, ImportError, MAX_ROW_COUNT, REFUSALS } from './importError';
import { removeFormulaGuard } from './sitwellCsv';

export interface SheetRow {
  /** The row's position in a spreadsheet app, from 1. Blank rows leave gaps. */
  rowNumber: number;
  cells: string[];
}

/** The number of leading non-blank rows that can hold titles and the header. */
export const HEADER_SEARCH_ROW_COUNT = 20;

const DELIMITERS = ['\t', ';', ',', '|'];
/** Does not occur in text, so that each line is one cell. */
const SINGLE_COLUMN_DELIMITER = Papa.UNIT_SEP;
const SEPARATOR_LINE = /^"?sep=(.)"?[,;\t]*\n/i;
const LAST_COMMA_FIRST = /^(?:\p{Ll}+ )*[^\s,]+, \p{Lu}[^,]*$/u;
/** Zero-width characters, and the code fence around a list that was copied from a chat. */
const IGNORED_TEXT = /[\u200b\ufeff]|^```\w*$/gm;
const HEADER_WEIGHT = 100;

export function getFilledCells({ cells }: Pick<SheetRow, 'cells'>): string[] {
  return cells.filter(Boolean);
}

/** Scores how well `delimiter` splits the first rows of `text`; 0 means that it does not. */
function scoreDelimiter(text: string, delimiter: string): number {
  const { data: rows } = Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    preview: HEADER_SEARCH_ROW_COUNT,
    skipEmptyLines: true,
  });
  const splitRows = rows.filter((cells) => cells.length > 1);
  const headerCount = Math.max(0, ...splitRows.map(countKnownHeaders));
  // Punctuation inside a cell is followed by a space; a delimiter usually is not.
  const unspacedRows = splitRows.filter((cells) => !cells[1]?.startsWith(' '));

  if (headerCount === 0 && unspacedRows.length === 0) {
    const reversedNames = splitRows.filter((cells) => LAST_COMMA_FIRST.test(cells.join(delimiter)));
    const hasSingleHeader = rows.some(([cell = '']) => getHeaderNameKind(cell) !== null);
    const isMostlySplit = (splitRows.length - reversedNames.length) * 2 > rows.length;
    if (hasSingleHeader || !isMostlySplit) return 0;
  }
  return headerCount * HEADER_WEIGHT + splitRows.length + unspacedRows.length;
}

function detectDelimiter(text: string): string {
  // With a wrong delimiter, a quoted cell can extend to the end of the input.
  const sample = text
    .trimStart()
    .split('\n', HEADER_SEARCH_ROW_COUNT * 2)
    .join('\n');
  const candidates = DELIMITERS.map((delimiter) => ({
    delimiter,
    score: scoreDelimiter(sample, delimiter),
  })).filter(({ score }) => score > 0);
  return maxBy(candidates, ({ score }) => score)?.delimiter ?? SINGLE_COLUMN_DELIMITER;
}

/** Papa Parse keeps the quotes of a cell that has a space between the delimiter and its quote. */
function cleanCell(cell: string): string {
  if (cell === '') return cell;
  const text = cell.startsWith(' ') ? cell.replace(/^ +"([^"]*)" *$/, '$1') : cell;
  return removeFormulaGuard(text.trim());
}

/** Returns the non-blank rows of delimited `source`, with trimmed cells. */
export function parseRows(source: string): SheetRow[] {
  const normalizedSource = source.replace(/\r\r?\n|\r/g, '\n').replace(IGNORED_TEXT, '');
  const text = normalizedSource.replace(SEPARATOR_LINE, '');
  const rows: SheetRow[] = [];
  let rowNumber = 0;

  Papa.parse<string[]>(text, {
    delimiter: SEPARATOR_LINE.exec(normalizedSource)?.[1] ?? detectDelimiter(text),
    newline: '\n',
    step: ({ data, errors }) => {
      rowNumber += 1;
      const cells = data.map(cleanCell);
      if (errors.length > 0) throw new ImportError(describeUnclosedQuote(rowNumber));
      if (cells.some(Boolean)) rows.push({ rowNumber, cells });
      if (rows.length > MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT) {
        throw new ImportError(REFUSALS.tooManyRows);
      }
    },
  });
  return rows;
}
