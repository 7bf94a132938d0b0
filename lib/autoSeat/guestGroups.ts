import { groupGuestsByParty } from '@/lib/guests/parties';
import { getGuestsByIds, isExpected } from '@/lib/seating/queries';
import type { ConstraintType, Guest, SeatingPlan } from '@/types/seatingPlan';

/** Guests joined by `sameTable` constraints; a guest with none is a unit of one. */
type GuestUnit = Guest[];

/** Units that share a party, and so belong at one table. A group is split only between units. */
export type GuestGroup = GuestUnit[];

function getConstrainedGuestLists(seatingPlan: SeatingPlan, type: ConstraintType): Guest[][] {
  return Object.values(seatingPlan.constraints)
    .filter((constraint) => constraint.type === type)
    .map((constraint) => getGuestsByIds(seatingPlan, constraint.guestIds));
}

/** Maps each guest to the guests whom a `differentTable` constraint separates them from. */
export function indexConflicts(seatingPlan: SeatingPlan): Map<Guest, Guest[]> {
  const conflictsByGuest = new Map<Guest, Guest[]>();
  for (const guests of getConstrainedGuestLists(seatingPlan, 'differentTable')) {
    for (const guest of guests) {
      const otherGuests = guests.filter((other) => other !== guest);
      conflictsByGuest.set(guest, [...(conflictsByGuest.get(guest) ?? []), ...otherGuests]);
    }
  }
  return conflictsByGuest;
}

/** Merges the sets of the guests in `linkedGuests`, except sets that hold conflicting guests. */
function mergeSets(
  setByGuest: Map<Guest, Guest[]>,
  linkedGuests: readonly Guest[],
  conflictsByGuest: ReadonlyMap<Guest, Guest[]>,
): void {
  const mergedSets: Set<Guest>[] = [];
  for (const members of new Set(linkedGuests.map((guest) => setByGuest.get(guest) ?? []))) {
    const conflicts = members.flatMap((guest) => conflictsByGuest.get(guest) ?? []);
    const target = mergedSets.find((set) => !conflicts.some((guest) => set.has(guest)));
    if (target) members.forEach((guest) => target.add(guest));
    else mergedSets.push(new Set(members));
  }
  for (const set of mergedSets) {
    const members = [...set];
    for (const guest of members) setByGuest.set(guest, members);
  }
}

/**
 * Groups the guests who have not declined, seated or not. Where the input contradicts itself,
 * `differentTable` takes precedence over `sameTable`, and both over parties.
 */
export function buildGuestGroups(
  seatingPlan: SeatingPlan,
  conflictsByGuest: ReadonlyMap<Guest, Guest[]>,
): GuestGroup[] {
  const guests = Object.values(seatingPlan.guests).filter(isExpected);

  const unitByGuest = new Map(guests.map((guest) => [guest, [guest]]));
  for (const linkedGuests of getConstrainedGuestLists(seatingPlan, 'sameTable')) {
    mergeSets(unitByGuest, linkedGuests, conflictsByGuest);
  }

  const membersByGuest = new Map(unitByGuest);
  for (const { party, guests: partyGuests } of groupGuestsByParty(guests)) {
    if (party !== null) mergeSets(membersByGuest, partyGuests, conflictsByGuest);
  }

  return [...new Set(membersByGuest.values())].map((members) => [
    ...new Set(members.map((guest) => unitByGuest.get(guest) ?? [guest])),
  ]);
}
