import { buildChange, buildCreateOperation } from '@/lib/changes/operations';
import { buildGuestFields } from '@/lib/guests/guestEdits';
import { getSharedParty } from '@/lib/guests/parties';
import { formatGuestName, type GuestName } from '@/lib/seating/names';
import { getSeatingCounts, isExpected } from '@/lib/seating/queries';
import { formatNumber } from '@/lib/text/formatText';
import type { Change } from '@/types/change';
import type { Guest, SeatingPlan } from '@/types/seatingPlan';

/** Returns "51 of 84 arrived". The total excludes declined guests. */
export function formatArrivalCount(seatingPlan: SeatingPlan): string {
  const { checkedInCount, guestCount, declinedCount } = getSeatingCounts(seatingPlan);
  return `${formatNumber(checkedInCount)} of ${formatNumber(guestCount - declinedCount)} arrived`;
}

/** Creates an unseated guest with the id `guestId`, who is attending and checked in. */
export function addWalkIn(guestId: string, name: GuestName): Change {
  const fields = buildGuestFields({ ...name, rsvpStatus: 'attending', isCheckedIn: true });
  return buildChange(`Add ${formatGuestName(name)}`, [
    buildCreateOperation('guests', guestId, fields),
  ]);
}

/** Returns whether `guest` is expected and has not checked in. */
export function isAbsent(guest: Guest): boolean {
  return isExpected(guest) && !guest.isCheckedIn;
}

/** Returns the absent guests among `guests` when all of `guests` share one party; otherwise none. */
export function getAbsentPartyMembers(guests: readonly Guest[]): Guest[] {
  return getSharedParty(guests) ? guests.filter(isAbsent) : [];
}
