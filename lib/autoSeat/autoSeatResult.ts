import { compact } from 'es-toolkit';

import { buildChange } from '@/lib/changes/operations';
import {
  describeViolation,
  getViolations,
  summarizeViolations,
} from '@/lib/constraints/violations';
import {
  getFreeSeatIndexes,
  getSeatingCounts,
  getSeatOccupants,
  needsSeat,
} from '@/lib/seating/queries';
import { buildSeatOperation } from '@/lib/seating/seatMoves';
import { formatCount } from '@/lib/text/formatText';
import type { Change } from '@/types/change';
import type { SeatingPlan } from '@/types/seatingPlan';

import type { SeatByGuestId } from './solveAutoSeat';

export interface AutoSeatSummary {
  title: string;
  /** What could not be met and why, as sentences for the user. */
  warnings: string[];
  seatedCount: number;
  leftOverCount: number;
}

/** Builds the Change for `seatByGuestId`, without the seats that later edits made invalid. */
export function buildAutoSeatChange(
  seatingPlan: SeatingPlan,
  seatByGuestId: SeatByGuestId,
): Change {
  const operations = [...seatByGuestId].flatMap(([guestId, seat]) => {
    const guest = seatingPlan.guests[guestId];
    const table = seatingPlan.tables[seat.tableId];
    if (!guest || !needsSeat(guest) || !table || table.isReserved) return [];
    const isSeatFree = getSeatOccupants(seatingPlan, table)[seat.seatIndex] === null;
    return isSeatFree ? buildSeatOperation(guest, seat) : [];
  });
  return buildChange(`Auto-seat ${formatCount(operations.length, 'guest')}`, operations);
}

function describeUnseatedGuests(seatingPlan: SeatingPlan, guestCount: number): string {
  const tablesWithFreeSeats = Object.values(seatingPlan.tables).filter(
    (table) => getFreeSeatIndexes(seatingPlan, table).length > 0,
  );
  const subject = formatCount(guestCount, 'guest doesn’t', 'guests don’t');
  if (tablesWithFreeSeats.length === 0) return `${subject} fit. Add a table?`;
  return tablesWithFreeSeats.every((table) => table.isReserved)
    ? `${subject} fit, because the free seats are at reserved tables. Add a table?`
    : `${subject} fit without splitting a party or breaking a rule. Add a table?`;
}

function describeNewViolations(before: SeatingPlan, after: SeatingPlan): string | null {
  const existingIds = new Set(getViolations(before).map(({ id }) => id));
  const violations = getViolations(after).filter(({ id }) => !existingIds.has(id));
  const [firstViolation] = violations;
  if (!firstViolation) return null;
  const subject =
    violations.length === 1
      ? describeViolation(firstViolation)
      : `That leaves ${summarizeViolations(violations)}`;
  return `${subject}. We found no way around it with these tables and rules.`;
}

/** Describes the difference that auto-seat makes between `before` and `after`. */
export function summarizeAutoSeat(before: SeatingPlan, after: SeatingPlan): AutoSeatSummary {
  const leftOverCount = getSeatingCounts(after).unseatedCount;
  const seatedCount = getSeatingCounts(before).unseatedCount - leftOverCount;
  return {
    title:
      seatedCount > 0 ? `Seats found for ${formatCount(seatedCount, 'guest')}` : 'No seats found',
    warnings: compact([
      leftOverCount > 0 && describeUnseatedGuests(after, leftOverCount),
      describeNewViolations(before, after),
    ]),
    seatedCount,
    leftOverCount,
  };
}
