import { mapValues, memoize } from 'es-toolkit';

import { MAX_SEAT_COUNT } from '@/constants/limits';
import { collapseWhitespace } from '@/lib/text/formatText';
import type { RsvpStatus } from '@/types/seatingPlan';

import type { GuestCandidate } from './candidates';
import { isPlaceholder, parseCount, parseRsvp, parseTableLabel, parseTags } from './cellValues';
import { buildHeaderKey } from './classifyHeader';
import { COLUMN_FIELDS, type ColumnField, type ColumnMapping } from './columnFields';
import type { SheetRow } from './parseRows';
import type { GuestSheet } from './readSheet';
import { parseTagList } from './sitwellCsv';
import { isSitwellExport } from './suggestMapping';
import { HEADER_TERMS } from './vocabulary/headers';

/** The values that everyone on a row shares. */
export type RowDetails = Pick<
  GuestCandidate,
  'party' | 'notes' | 'rsvpStatus' | 'tags' | 'tableLabel' | 'seatIndex' | 'warnings'
> & {
  /** Null when the sheet has no such column, in which case `tags` apply to everyone. */
  partnerTags: string[] | null;
};

export interface RowReader {
  /** Whether cells are taken as written, because Sitwell exported them. */
  isLiteral: boolean;
  /** Returns one cell per column that is mapped to `field`. */
  getCells: (row: SheetRow, field: ColumnField) => string[];
  /** Returns the cell of the first column that is mapped to `field`, or ''. */
  getCell: (row: SheetRow, field: ColumnField) => string;
  getHeaders: (field: ColumnField) => string[];
  /** Returns, for each column of `field`, the cell of its adjacent `pairedField` column, if any. */
  getPairedCells: (
    row: SheetRow,
    field: ColumnField,
    pairedField: ColumnField,
  ) => (string | undefined)[];
  readDetails: (row: SheetRow) => RowDetails;
}

/** Combines the RSVP column's `status` with a "Declined" column. Returns null when both are ticked. */
function applyDeclinedCell(status: RsvpStatus | null, cell: string): RsvpStatus | null {
  if (cell === '') return status;
  if (!isPlaceholder(cell)) return status === 'attending' ? null : 'declined';
  // Two unticked checkboxes are saved as "FALSE, FALSE".
  return status === 'declined' ? 'pending' : status;
}

/** Reads rows by field. Cell parsers are memoized, since a column repeats few distinct values. */
export function createRowReader(sheet: GuestSheet, mapping: ColumnMapping): RowReader {
  const isLiteral = isSitwellExport(sheet);
  const indexesByField = mapValues(COLUMN_FIELDS, (_description, field) =>
    mapping.flatMap((mappedField, index) => (mappedField === field ? [index] : [])),
  );

  const getCells: RowReader['getCells'] = ({ cells }, field) =>
    indexesByField[field].map((index) => cells[index] ?? '');
  const getCell: RowReader['getCell'] = ({ cells }, field) => {
    const index = indexesByField[field][0];
    return index === undefined ? '' : (cells[index] ?? '');
  };
  const getHeaders: RowReader['getHeaders'] = (field) =>
    indexesByField[field].map((index) => sheet.columns[index]?.header ?? '');

  const getPairedCells: RowReader['getPairedCells'] = ({ cells }, field, pairedField) => {
    const [indexes, pairedIndexes] = [indexesByField[field], indexesByField[pairedField]];
    const isPairedFirst = (pairedIndexes[0] ?? Infinity) < (indexes[0] ?? 0);
    return indexes.map((index, position) => {
      const [start = -1, end = Infinity] = isPairedFirst
        ? [indexes[position - 1], index]
        : [index, indexes[position + 1]];
      const pairedIndex = pairedIndexes.find((candidate) => candidate > start && candidate < end);
      return pairedIndex === undefined ? undefined : (cells[pairedIndex] ?? '');
    });
  };

  const readRsvp = memoize(parseRsvp);
  const readTable = memoize((cell: string) => (isLiteral ? cell || null : parseTableLabel(cell)));
  const readParty = memoize((cell: string) => {
    if (isLiteral) return cell || null;
    return isPlaceholder(cell) && !/^\w$/.test(cell) ? null : collapseWhitespace(cell);
  });
  function createTagReader(field: ColumnField): (row: SheetRow) => string[] {
    const cellReaders = getHeaders(field).map((header) =>
      memoize((cell: string) =>
        isLiteral && header === 'Tags'
          ? parseTagList(cell)
              .map((tag) => tag.trim())
              .filter(Boolean)
          : parseTags(cell, header),
      ),
    );
    return (row) => getCells(row, field).flatMap((cell, index) => cellReaders[index]?.(cell) ?? []);
  }
  const readTags = createTagReader('tags');
  const readPartnerTags = mapping.includes('partnerTags') ? createTagReader('partnerTags') : null;
  // A value from a column such as "Child meal" means nothing without its header.
  const notePrefixes = getHeaders('notes').map((header) =>
    header === '' || HEADER_TERMS.notes.occursIn(buildHeaderKey(header)) ? '' : `${header}: `,
  );

  function readDetails(row: SheetRow): RowDetails {
    const warnings: string[] = [];
    const rsvpCell = getCell(row, 'rsvp');
    const rsvpStatus = applyDeclinedCell(readRsvp(rsvpCell), getCell(row, 'declined'));
    if (rsvpStatus === null) warnings.push(`The reply “${rsvpCell}” isn’t clear, so it’s pending.`);

    const seatCell = getCell(row, 'seat');
    const seatNumber = seatCell === '' ? 0 : (parseCount(seatCell.replace(/^\D+ /, '')) ?? 0);
    const isValidSeat = seatNumber >= 1 && seatNumber <= MAX_SEAT_COUNT;
    if (!isValidSeat && !isPlaceholder(seatCell)) warnings.push(`There is no seat “${seatCell}”.`);

    return {
      party: readParty(getCell(row, 'party')),
      notes: getCells(row, 'notes')
        .flatMap((cell, index) => (cell === '' ? [] : [`${notePrefixes[index]}${cell}`]))
        .join('\n'),
      rsvpStatus: rsvpStatus ?? 'pending',
      tags: readTags(row),
      partnerTags: readPartnerTags?.(row) ?? null,
      tableLabel: readTable(getCell(row, 'table')),
      seatIndex: isValidSeat ? seatNumber - 1 : null,
      warnings,
    };
  }

  return { isLiteral, getCells, getCell, getHeaders, getPairedCells, readDetails };
}
