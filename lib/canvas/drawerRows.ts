import { groupPlanGuestsByParty } from '@/lib/guests/parties';
import { searchGuests } from '@/lib/guests/searchGuests';
import { getGuestTagId, needsSeat } from '@/lib/seating/queries';
import type { Guest, SeatingPlan } from '@/types/seatingPlan';

export type DrawerRow =
  | { type: 'party'; key: string; party: string; guestIds: string[] }
  | { type: 'noPartyHeading'; key: string }
  | { type: 'guest'; key: string; guest: Guest };

/** Returns the guests who need a seat and match `query` and `tagId`, each party under its heading. */
export function buildDrawerRows(
  seatingPlan: SeatingPlan,
  query: string,
  tagId: string | null,
): DrawerRow[] {
  const guests = searchGuests(seatingPlan, query).filter(
    (guest) =>
      needsSeat(guest) &&
      (tagId === null || getGuestTagId(guest.id, tagId) in seatingPlan.guestTags),
  );
  const rows: DrawerRow[] = [];
  for (const { party, guests: partyGuests } of groupPlanGuestsByParty(seatingPlan, guests)) {
    if (party !== null) {
      const guestIds = partyGuests.map((guest) => guest.id);
      rows.push({ type: 'party', key: `party/${party}`, party, guestIds });
    } else if (rows.length > 0) {
      rows.push({ type: 'noPartyHeading', key: 'noPartyHeading' });
    }
    for (const guest of partyGuests) rows.push({ type: 'guest', key: guest.id, guest });
  }
  return rows;
}
