/** The CSV format that export writes and import reads back without interpretation. */
import Papa from 'papaparse';

export const SITWELL_CSV_HEADERS = [
  'First name',
  'Last name',
  'Party',
  'RSVP',
  'Tags',
  'Table',
  'Seat',
  'Notes',
] as const;

/** Cells that get a leading apostrophe, so that a spreadsheet does not evaluate them. */
export const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

const TAG_DELIMITER = '; ';

export function removeFormulaGuard(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}

export function formatTagList(tagNames: readonly string[]): string {
  return Papa.unparse([[...tagNames]], { delimiter: TAG_DELIMITER });
}

export function parseTagList(cell: string): string[] {
  return Papa.parse<string[]>(cell, { delimiter: TAG_DELIMITER, newline: '\n' }).data[0] ?? [];
}
