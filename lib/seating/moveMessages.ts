import { uniq } from 'es-toolkit';

import { formatCount, formatList } from '@/lib/text/formatText';
import type { Guest, SeatingPlan, Table } from '@/types/seatingPlan';

import { formatTableName } from './names';
import { getGuestTable } from './queries';
import type { TableMove } from './seatMoves';

const MAX_NAME_COUNT = 5;

function formatFirstNames(guests: readonly Guest[]): string {
  return formatList(
    guests.map((guest) => guest.firstName),
    MAX_NAME_COUNT,
  );
}

function formatSeatShortage(table: Table, freeSeatCount: number): string {
  if (freeSeatCount === 0) return `${formatTableName(table)} is full.`;
  const freeSeats = formatCount(freeSeatCount, 'seat was', 'seats were');
  return `Only ${freeSeats} free at ${formatTableName(table)}.`;
}

function formatSharedLocation(seatingPlan: SeatingPlan, guests: readonly Guest[]): string {
  const tables = uniq(guests.map((guest) => getGuestTable(seatingPlan, guest)));
  if (tables.length > 1) return 'where they were';
  return tables[0] ? `at ${formatTableName(tables[0])}` : 'unseated';
}

/** Returns who did not move to `table` and why, or null when `move` includes every guest. */
export function formatPartialMove(
  seatingPlan: SeatingPlan,
  table: Table,
  { assignments, overflowGuests, declinedGuests }: TableMove,
): string | null {
  const sentences: string[] = [];
  if (overflowGuests.length > 0) {
    const location = formatSharedLocation(seatingPlan, overflowGuests);
    sentences.push(
      formatSeatShortage(table, assignments.length),
      `${formatFirstNames(overflowGuests)} stayed ${location}.`,
    );
  }
  if (declinedGuests.length > 0) {
    sentences.push(`${formatFirstNames(declinedGuests)} declined, so they weren’t seated.`);
  }
  return sentences.length > 0 ? sentences.join(' ') : null;
}
