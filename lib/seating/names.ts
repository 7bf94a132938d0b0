import { formatCount } from '@/lib/text/formatText';
import type { Guest, Table } from '@/types/seatingPlan';

export type GuestName = Pick<Guest, 'firstName' | 'lastName'>;

/** Returns the first letter or digit of `text` with its combining marks, else its first symbol. */
function getInitial(text: string): string {
  const initial = /[\p{L}\p{N}]\p{M}*/u.exec(text)?.[0] ?? Array.from(text)[0] ?? '';
  return initial.toUpperCase();
}

/** Returns "Ann Lind". */
export function formatGuestName({ firstName, lastName }: GuestName): string {
  return lastName ? `${firstName} ${lastName}` : firstName;
}

/** Returns "Ann Lind" for one guest, and otherwise "3 guests". */
export function formatGuestSelection(guests: readonly GuestName[]): string {
  const [firstGuest] = guests;
  return firstGuest && guests.length === 1
    ? formatGuestName(firstGuest)
    : formatCount(guests.length, 'guest');
}

/** Returns "Ann L.". */
export function formatShortGuestName({ firstName, lastName }: GuestName): string {
  return lastName ? `${firstName} ${getInitial(lastName)}.` : firstName;
}

/** Returns "AL". */
export function formatInitials({ firstName, lastName }: GuestName): string {
  return getInitial(firstName) + getInitial(lastName ?? '');
}

/** Returns "Table 6" for a numeric label, and any other label unchanged. */
export function formatTableName({ label }: Pick<Table, 'label'>): string {
  return /^\d+$/.test(label) ? `Table ${label}` : label;
}

/** Returns "Seat 1" for `seatIndex` 0. */
export function formatSeatName(seatIndex: number): string {
  return `Seat ${seatIndex + 1}`;
}

/** Returns "Table 6, Seat 1", "Unseated" or "Declined". `table` is the table of `guest`. */
export function formatSeatStatus(guest: Guest, table: Table | null): string {
  if (table && guest.seatIndex !== null) {
    return `${formatTableName(table)}, ${formatSeatName(guest.seatIndex)}`;
  }
  return guest.rsvpStatus === 'declined' ? 'Declined' : 'Unseated';
}
