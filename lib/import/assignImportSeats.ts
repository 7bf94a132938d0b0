import { clamp, range } from 'es-toolkit';

import { MAX_SEAT_COUNT } from '@/constants/limits';
import { formatSeatName, formatTableName } from '@/lib/seating/names';
import { getFreeSeatIndexes, getSortedTables } from '@/lib/seating/queries';
import { getDefaultTableStyle } from '@/lib/tables/tableEdits';
import { buildEqualityKey, buildSortKey, sortByKey } from '@/lib/text/compareText';
import type { SeatingPlan } from '@/types/seatingPlan';

import type { GuestCandidate } from './candidates';

export interface ImportTable {
  /** Null for a table that the import creates. */
  id: string | null;
  label: string;
  seatCount: number;
}

export interface ImportSeat {
  table: ImportTable;
  seatIndex: number;
}

interface ImportSeating {
  /** In natural label order. */
  newTables: ImportTable[];
  seats: Map<GuestCandidate, ImportSeat>;
  warnings: Map<GuestCandidate, string>;
}

interface TableRequest {
  label: string;
  candidates: GuestCandidate[];
}

/** Equal for "6" and "table 6". */
function getTableKey(label: string): string {
  return buildEqualityKey(formatTableName({ label }));
}

/** Requested seats are assigned first; everyone else fills the remaining seats in order. */
function fillTable(
  seating: ImportSeating,
  table: ImportTable,
  freeSeatIndexes: readonly number[],
  candidates: readonly GuestCandidate[],
): void {
  const unusedIndexes = new Set(freeSeatIndexes);
  const remainingCandidates: GuestCandidate[] = [];
  for (const candidate of candidates) {
    const { seatIndex } = candidate;
    if (seatIndex !== null && unusedIndexes.delete(seatIndex)) {
      seating.seats.set(candidate, { table, seatIndex });
    } else {
      remainingCandidates.push(candidate);
    }
  }

  const remainingIndexes = [...unusedIndexes];
  remainingCandidates.forEach((candidate, index) => {
    const seatIndex = remainingIndexes[index];
    if (seatIndex === undefined) {
      seating.warnings.set(candidate, `${formatTableName(table)} is full, so they stay unseated.`);
      return;
    }
    seating.seats.set(candidate, { table, seatIndex });
    if (candidate.seatIndex !== null) {
      seating.warnings.set(
        candidate,
        `${formatSeatName(candidate.seatIndex)} isn’t available, so they get another.`,
      );
    }
  });
}

/** Seats `candidates` at the tables that they name. Existing tables and guests do not change. */
export function assignImportSeats(
  seatingPlan: SeatingPlan,
  candidates: readonly GuestCandidate[],
): ImportSeating {
  const seating: ImportSeating = { newTables: [], seats: new Map(), warnings: new Map() };
  const requestsByKey = new Map<string, TableRequest>();
  for (const candidate of candidates) {
    const { tableLabel: label, rsvpStatus } = candidate;
    if (label === null) continue;
    if (rsvpStatus === 'declined') {
      seating.warnings.set(candidate, `Declined, so not seated at ${formatTableName({ label })}.`);
      continue;
    }
    const key = getTableKey(label);
    const request = requestsByKey.get(key) ?? { label, candidates: [] };
    request.candidates.push(candidate);
    requestsByKey.set(key, request);
  }

  const tables = getSortedTables(seatingPlan);
  const tablesByKey = new Map(tables.map((table) => [getTableKey(table.label), table]));
  const defaultSeatCount = getDefaultTableStyle(seatingPlan).seatCount;
  for (const [key, request] of sortByKey([...requestsByKey], ([, { label }]) =>
    buildSortKey(label),
  )) {
    const existingTable = tablesByKey.get(key);
    if (existingTable) {
      fillTable(
        seating,
        existingTable,
        getFreeSeatIndexes(seatingPlan, existingTable),
        request.candidates,
      );
      continue;
    }
    const requiredCount = request.candidates.reduce(
      (count, { seatIndex }) => Math.max(count, (seatIndex ?? 0) + 1),
      request.candidates.length,
    );
    const seatCount = clamp(requiredCount, defaultSeatCount, MAX_SEAT_COUNT);
    const table = { id: null, label: request.label, seatCount };
    seating.newTables.push(table);
    fillTable(seating, table, range(seatCount), request.candidates);
  }
  return seating;
}
