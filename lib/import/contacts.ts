import { partition } from 'es-toolkit';

import { getNameKey } from '@/lib/guests/nameKey';
import { formatGuestName, type GuestName } from '@/lib/seating/names';
import { foldText, sortByKey } from '@/lib/text/compareText';
import { collapseWhitespace } from '@/lib/text/formatText';
import type { AddressBookContact } from '@/types/contacts';
import type { GuestSource } from '@/types/seatingPlan';

import { buildCandidate, type ImportBatch } from './candidates';
import { canBeName } from './cellValues';
import { splitName } from './splitName';

export interface ContactOption extends GuestName {
  id: string;
  groups: readonly string[];
  nameKey: string;
  searchText: string;
}

function readContactName({ givenName, familyName, displayName }: AddressBookContact): GuestName {
  const firstName = collapseWhitespace(givenName);
  if (firstName) return { firstName, lastName: collapseWhitespace(familyName) };
  return splitName(collapseWhitespace(displayName || familyName), {
    order: 'firstLast',
    hasTwoLastNames: false,
  });
}

/** Returns the contacts that have a name, in name order, with precomputed search keys. */
export function buildContactOptions(contacts: readonly AddressBookContact[]): ContactOption[] {
  const options = contacts.flatMap((contact): ContactOption[] => {
    const name = readContactName(contact);
    if (!canBeName(name.firstName)) return [];
    return [
      {
        id: contact.id,
        firstName: name.firstName,
        lastName: name.lastName || null,
        groups: contact.groups,
        nameKey: getNameKey(name),
        searchText: foldText(formatGuestName(name)),
      },
    ];
  });
  return sortByKey(options, ({ searchText }) => searchText);
}

export function listContactGroups(options: readonly ContactOption[]): string[] {
  return sortByKey([...new Set(options.flatMap(({ groups }) => groups))], foldText);
}

/**
 * Returns the `options` in `group` whose name contains every word of `query`. Those whose names
 * start with the words come first.
 */
export function filterContacts(
  options: readonly ContactOption[],
  query: string,
  group: string | null,
): readonly ContactOption[] {
  const terms = foldText(query).split(' ').filter(Boolean);
  const allMatches = terms.reduce(
    (matches, term) => matches.filter(({ searchText }) => searchText.includes(term)),
    group === null ? options : options.filter(({ groups }) => groups.includes(group)),
  );
  const [prefixMatches, otherMatches] = partition(allMatches, ({ searchText }) =>
    terms.every((term) => searchText.startsWith(term) || searchText.includes(` ${term}`)),
  );
  return prefixMatches.concat(otherMatches);
}

export function buildContactBatch(
  options: readonly ContactOption[],
  source: GuestSource,
): ImportBatch {
  return {
    source,
    candidates: options.map(({ id, firstName, lastName }) =>
      buildCandidate({ id, sourceRef: id, firstName, lastName }),
    ),
    skippedRows: [],
    omissions: [],
  };
}
