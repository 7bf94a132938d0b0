import { compact } from 'es-toolkit';

import { memoizeByRecord } from '@/lib/seating/memoizeByRecord';
import { createIndexer } from '@/lib/seating/recordIndexes';
import { hasSameItems, listRecords } from '@/lib/seating/recordLists';
import { buildEqualityKey, buildSortKey, foldText, sortByKey } from '@/lib/text/compareText';
import type { Guest, SeatingPlan } from '@/types/seatingPlan';

interface PartyGroup {
  /** Null for the guests without a party. */
  party: string | null;
  guests: Guest[];
}

export interface PartyHints {
  lastName?: string;
  /** The party of the guest who was added last. */
  recentParty?: string | null;
}

const MAX_SUGGESTION_COUNT = 8;

const getPartySortKey = memoizeByRecord(({ party }: Guest) =>
  party === null ? '1' : `0${buildSortKey(party)}`,
);

function getParty({ party }: Guest): string | null {
  return party;
}

/** Lists the parties of a plan in the order of `groupGuestsByParty`. */
const listParties = createIndexer<Guest, (string | null)[]>(
  [],
  (parties, { added, removed }, guests) =>
    hasSameItems(added.map(getParty), removed.map(getParty))
      ? parties
      : groupGuestsByParty(listRecords(guests)).map(({ party }) => party),
);

const foldParties = memoizeByRecord((parties: (string | null)[]) =>
  parties.filter((name) => name !== null).map((name) => ({ name, foldedName: foldText(name) })),
);

function collectPartyGroups(guests: readonly Guest[]): Map<string | null, PartyGroup> {
  const groupByParty = new Map<string | null, PartyGroup>();
  for (const guest of guests) {
    const group = groupByParty.get(guest.party);
    if (group) group.guests.push(guest);
    else groupByParty.set(guest.party, { party: guest.party, guests: [guest] });
  }
  return groupByParty;
}

/**
 * Groups `guests` by party, in natural order of party name, followed by the guests without a party.
 * Each group keeps the order of `guests`.
 */
export function groupGuestsByParty(guests: readonly Guest[]): PartyGroup[] {
  return sortByKey([...collectPartyGroups(guests).values()], (group) =>
    getPartySortKey(group.guests[0]!),
  );
}

/** As `groupGuestsByParty`, for `guests` of `seatingPlan`, whose order of parties is cached. */
export function groupPlanGuestsByParty(
  seatingPlan: SeatingPlan,
  guests: readonly Guest[],
): PartyGroup[] {
  const groupByParty = collectPartyGroups(guests);
  return compact(listParties(seatingPlan.guests).map((party) => groupByParty.get(party)));
}

/** Returns the party that all of `guests` belong to, or null. */
export function getSharedParty(guests: readonly Guest[]): string | null {
  const party = guests[0]?.party ?? null;
  return guests.every((guest) => guest.party === party) ? party : null;
}

/**
 * Returns the existing party that differs from `party` only in case or spacing, else `party`.
 * `replacedParty` is never returned, so that its spelling can be corrected.
 */
export function resolvePartyName(
  { guests }: SeatingPlan,
  party: string,
  replacedParty?: string,
): string {
  const partyKey = buildEqualityKey(party);
  const existingParty = foldParties(listParties(guests)).find(
    ({ name }) => name !== replacedParty && buildEqualityKey(name) === partyKey,
  );
  return existingParty?.name ?? party;
}

/**
 * Returns existing parties that contain `query`: the guest's family, the recent one, then the rest.
 * When `query` is itself a party, returns it among the alternatives to it.
 */
export function suggestParties(
  { guests }: SeatingPlan,
  query: string,
  { lastName = '', recentParty }: PartyHints = {},
): string[] {
  const parties = foldParties(listParties(guests));
  const isExistingParty = parties.some(({ name }) => name === query);
  const foldedQuery = isExistingParty ? '' : foldText(query.trim());
  const foldedLastName = foldText(lastName.trim());
  const matches = parties.filter(({ foldedName }) => foldedName.includes(foldedQuery));
  const rankedMatches = new Set([
    ...matches.filter(({ foldedName }) => foldedLastName && foldedName.includes(foldedLastName)),
    ...matches.filter(({ name }) => name === recentParty),
    ...matches,
  ]);
  const names = [...rankedMatches].slice(0, MAX_SUGGESTION_COUNT).map(({ name }) => name);
  return isExistingParty && !names.includes(query) ? [query, ...names] : names;
}
