/** The unsaved arrangement of guests at one table, resolved against the current plan. */
import { sortBy, uniq } from 'es-toolkit';

import { getSeatedGuests, isExpected } from '@/lib/seating/queries';
import type { Change } from '@/types/change';
import type { Guest, SeatingPlan, Table } from '@/types/seatingPlan';

/** The requested seat index by guest id; null unseats. Other guests keep their seat index. */
export type SeatRequests = Readonly<Record<string, number | null>>;

export interface SeatArrangement {
  /** One entry per seat index: its guest, or null for a free seat. */
  occupants: (Guest | null)[];
  /** Guests for whom no seat remains. */
  overflowGuests: Guest[];
}

/**
 * Arranges the guests of `table` and `seatRequests` on `seatCount` seats. A guest whose seat index
 * is out of range or occupied moves to the first free seat.
 */
export function arrangeSeats(
  seatingPlan: SeatingPlan,
  table: Table,
  seatCount: number,
  seatRequests: SeatRequests = {},
): SeatArrangement {
  const requestedGuests = Object.keys(seatRequests).flatMap((id) => seatingPlan.guests[id] ?? []);
  const getSeatIndex = (guest: Guest): number => seatRequests[guest.id] ?? guest.seatIndex ?? 0;
  const guests = uniq([...requestedGuests, ...getSeatedGuests(seatingPlan, table)]).filter(
    (guest) => seatRequests[guest.id] !== null && isExpected(guest),
  );

  const occupants = new Array<Guest | null>(seatCount).fill(null);
  const displacedGuests: Guest[] = [];
  for (const guest of sortBy(guests, [getSeatIndex])) {
    const seatIndex = getSeatIndex(guest);
    if (occupants[seatIndex] === null) occupants[seatIndex] = guest;
    else displacedGuests.push(guest);
  }
  return {
    occupants: occupants.map((guest) => guest ?? displacedGuests.shift() ?? null),
    overflowGuests: displacedGuests,
  };
}

/** Returns the seat index that `change` gives to each guest it moves. */
export function getSeatRequests({ operations }: Change): SeatRequests {
  return Object.fromEntries(
    operations.flatMap((operation) =>
      operation.collection === 'guests' && operation.type === 'update'
        ? [[operation.id, operation.after.seatIndex ?? null]]
        : [],
    ),
  );
}
