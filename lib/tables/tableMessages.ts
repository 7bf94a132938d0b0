import { formatGuestName, formatShortGuestName } from '@/lib/seating/names';
import { formatCount, formatList } from '@/lib/text/formatText';
import type { Guest } from '@/types/seatingPlan';

/** Returns "6 of 8 seats filled" for one entry per seat in `occupants`. */
export function formatOccupancy(occupants: readonly (Guest | null)[]): string {
  const seatedCount = occupants.filter((guest) => guest !== null).length;
  return `${seatedCount} of ${formatCount(occupants.length, 'seat')} filled`;
}

/** Names every guest in `overflowGuests`. */
export function formatOverflowMessage(overflowGuests: readonly Guest[]): string {
  const names = formatList(overflowGuests.map(formatGuestName), overflowGuests.length);
  return `${names} will go back to unseated.`;
}

/** Returns the short names of the first `seatedGuests`, or says that there are none. */
export function formatSeatedNames(seatedGuests: readonly Guest[]): string {
  return formatList(seatedGuests.map(formatShortGuestName), 2) || 'Nobody here yet';
}
