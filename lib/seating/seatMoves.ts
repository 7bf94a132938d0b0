/**
 * Edits that move guests between seats. An id that is absent from the plan is skipped, since
 * another member can delete its record during a gesture. Declined guests are never seated.
 */
import { partition } from 'es-toolkit';

import { buildChange, buildUpdateOperation } from '@/lib/changes/operations';
import type { Change, UpdateOperation } from '@/types/change';
import type { Guest, Seat, SeatingPlan, Table } from '@/types/seatingPlan';

import { formatGuestName, formatGuestSelection, formatTableName } from './names';
import { getFreeSeatIndexes, getGuestsByIds, getGuestSeat, getSeatedGuests } from './queries';

export interface SeatAssignment {
  guest: Guest;
  seatIndex: number;
}

export interface TableMove {
  change: Change;
  /** The guests who move, with their seats at the target table. */
  assignments: SeatAssignment[];
  /** The guests who stay where they are because no free seat is left. */
  overflowGuests: Guest[];
  declinedGuests: Guest[];
}

export interface TableSwap {
  change: Change;
  /** The guests who become unseated because the other table has too few seats. */
  overflowGuests: Guest[];
}

export const NO_SEAT = { tableId: null, seatIndex: null } as const;

/** Returns the operation that moves `guest` to `seat`, or unseats them when `seat` is null. */
export function buildSeatOperation(guest: Guest, seat: Seat | null): UpdateOperation<'guests'> {
  const { tableId, seatIndex } = seat ?? NO_SEAT;
  return buildUpdateOperation('guests', guest, { tableId, seatIndex });
}

/**
 * Moves a guest to `seat`. Its occupant takes the guest's previous seat, or becomes unseated.
 * Throws a RangeError when the table has no such seat.
 */
export function assignSeat(seatingPlan: SeatingPlan, guestId: string, seat: Seat): Change {
  const guest = seatingPlan.guests[guestId];
  const table = seatingPlan.tables[seat.tableId];
  if (!guest || !table || guest.rsvpStatus === 'declined') return buildChange('Seat guest', []);

  const { seatIndex } = seat;
  if (!Number.isInteger(seatIndex) || seatIndex < 0 || seatIndex >= table.seatCount) {
    throw new RangeError(`seatIndex ${seatIndex} is out of range for seatCount ${table.seatCount}`);
  }

  const guestName = formatGuestName(guest);
  const occupant = getSeatedGuests(seatingPlan, table).find(
    (seatedGuest) => seatedGuest.seatIndex === seatIndex && seatedGuest.id !== guestId,
  );
  if (!occupant) {
    const verb = guest.tableId === null ? 'Seat' : 'Move';
    return buildChange(`${verb} ${guestName}`, [buildSeatOperation(guest, seat)]);
  }
  return buildChange(`Swap ${guestName} and ${formatGuestName(occupant)}`, [
    buildSeatOperation(occupant, getGuestSeat(guest)),
    buildSeatOperation(guest, seat),
  ]);
}

/**
 * Fills the free seats of a table in ascending order with `guestIds` in the given order. Guests
 * already at that table keep their seats.
 */
export function moveGuestsToTable(
  seatingPlan: SeatingPlan,
  guestIds: readonly string[],
  tableId: string,
): TableMove {
  const table = seatingPlan.tables[tableId];
  if (!table) {
    const change = buildChange('Move guests', []);
    return { change, assignments: [], overflowGuests: [], declinedGuests: [] };
  }

  const [declinedGuests, movingGuests] = partition(
    getGuestsByIds(seatingPlan, guestIds).filter((guest) => guest.tableId !== tableId),
    (guest) => guest.rsvpStatus === 'declined',
  );
  const assignments = getFreeSeatIndexes(seatingPlan, table).flatMap((seatIndex, index) => {
    const guest = movingGuests[index];
    return guest ? [{ guest, seatIndex }] : [];
  });
  const movedGuests = movingGuests.slice(0, assignments.length);
  return {
    change: buildChange(
      `Move ${formatGuestSelection(movedGuests)} to ${formatTableName(table)}`,
      assignments.map(({ guest, seatIndex }) => buildSeatOperation(guest, { tableId, seatIndex })),
    ),
    assignments,
    overflowGuests: movingGuests.slice(assignments.length),
    declinedGuests,
  };
}

export function unseatGuests(seatingPlan: SeatingPlan, guestIds: readonly string[]): Change {
  const guests = getGuestsByIds(seatingPlan, guestIds).filter((guest) => guest.tableId !== null);
  return buildChange(
    `Unseat ${formatGuestSelection(guests)}`,
    guests.map((guest) => buildSeatOperation(guest, null)),
  );
}

/** Unseats every guest at a table. */
export function clearTable(seatingPlan: SeatingPlan, tableId: string): Change {
  const table = seatingPlan.tables[tableId];
  if (!table) return buildChange('Clear table', []);
  return buildChange(
    `Clear ${formatTableName(table)}`,
    getSeatedGuests(seatingPlan, table).map((guest) => buildSeatOperation(guest, null)),
  );
}

/** Adds `offset`, which may be negative, to every seat index at a table, modulo its seat count. */
export function shiftGuests(seatingPlan: SeatingPlan, tableId: string, offset: number): Change {
  const table = seatingPlan.tables[tableId];
  if (!table) return buildChange('Shift guests', []);
  const positiveOffset = (offset % table.seatCount) + table.seatCount;
  return buildChange(
    `Shift guests around ${formatTableName(table)}`,
    getSeatedGuests(seatingPlan, table).map((guest) => {
      const seatIndex = (guest.seatIndex + positiveOffset) % table.seatCount;
      return buildSeatOperation(guest, { tableId, seatIndex });
    }),
  );
}

/** Keeps the seat indexes of `source` when all exist at `target`, and otherwise their order. */
function mapSeatsToTable(
  seatingPlan: SeatingPlan,
  source: Table,
  target: Table,
): { guest: Guest; seat: Seat | null }[] {
  const guests = getSeatedGuests(seatingPlan, source);
  const keepsSeatIndexes = guests.every((guest) => guest.seatIndex < target.seatCount);
  return guests.map((guest, index) => {
    const seatIndex = keepsSeatIndexes ? guest.seatIndex : index;
    return { guest, seat: seatIndex < target.seatCount ? { tableId: target.id, seatIndex } : null };
  });
}

/** Exchanges all guests of two tables, keeping their order. */
export function swapTableGuests(
  seatingPlan: SeatingPlan,
  firstTableId: string,
  secondTableId: string,
): TableSwap {
  const firstTable = seatingPlan.tables[firstTableId];
  const secondTable = seatingPlan.tables[secondTableId];
  if (!firstTable || !secondTable) {
    return { change: buildChange('Swap guests', []), overflowGuests: [] };
  }

  const moves = [
    ...mapSeatsToTable(seatingPlan, firstTable, secondTable),
    ...mapSeatsToTable(seatingPlan, secondTable, firstTable),
  ];
  return {
    change: buildChange(
      `Swap guests of ${formatTableName(firstTable)} and ${formatTableName(secondTable)}`,
      moves.map(({ guest, seat }) => buildSeatOperation(guest, seat)),
    ),
    overflowGuests: moves.filter(({ seat }) => seat === null).map(({ guest }) => guest),
  };
}
