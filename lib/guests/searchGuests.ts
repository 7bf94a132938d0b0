import { partition } from 'es-toolkit';

import { memoizeByRecord } from '@/lib/seating/memoizeByRecord';
import { formatGuestName, formatTableName } from '@/lib/seating/names';
import { getSortedGuests, getSortedTables } from '@/lib/seating/queries';
import { createIndexer } from '@/lib/seating/recordIndexes';
import { listRecords } from '@/lib/seating/recordLists';
import { foldText } from '@/lib/text/compareText';
import type { Guest, SeatingPlan, Table } from '@/types/seatingPlan';

interface SearchEntry {
  guest: Guest;
  name: string;
  nameAndParty: string;
}

const WORD_SEPARATORS = /[^\S ]|[,.-]/g;

/** Every numbered table is named "Table N", so these prefixes would match all seated guests. */
const AMBIGUOUS_TABLE_TERMS = ['t', 'ta'];

/** Returns the folded words of `text`, each with a space on both sides. */
function buildSearchText(text: string): string {
  return ` ${foldText(text).replace(WORD_SEPARATORS, ' ')} `;
}

const getSearchEntry = memoizeByRecord((guest: Guest): SearchEntry => {
  const name = buildSearchText(formatGuestName(guest));
  return { guest, name, nameAndParty: guest.party ? name + buildSearchText(guest.party) : name };
});

const getSearchIndex = memoizeByRecord((guests: readonly Guest[]) => guests.map(getSearchEntry));

/** Caches the entries of new and edited guests, so that no keystroke has to build them. */
const prepareSearchEntries = createIndexer<Guest, SearchEntry[]>([], (_entries, { added }) =>
  added.map(getSearchEntry),
);

const getTableSearchText = memoizeByRecord((table: Table) =>
  buildSearchText(formatTableName(table)),
);

function splitQuery(query: string): string[] {
  return buildSearchText(query).split(' ').filter(Boolean);
}

/** A number matches a whole word, so "6" excludes Table 60. Other terms match a word's start. */
function findTableIds({ tables }: SeatingPlan, term: string): Set<string | null> {
  if (AMBIGUOUS_TABLE_TERMS.includes(term)) return new Set();
  const word = /^\d+$/.test(term) ? ` ${term} ` : ` ${term}`;
  const matches = listRecords(tables).filter((table) => getTableSearchText(table).includes(word));
  return new Set(matches.map((table) => table.id));
}

/** Returns the tables whose name contains every word of `query`, in natural order. */
export function searchTables(seatingPlan: SeatingPlan, query: string): Table[] {
  const terms = splitQuery(query);
  return getSortedTables(seatingPlan).filter((table) =>
    terms.every((term) => getTableSearchText(table).includes(term)),
  );
}

/**
 * Returns the guests whose name, party or table matches every word of `query`, ignoring case and
 * accents. Guests whose names start with those words come first; each group is in name order. A
 * blank `query` returns all guests.
 */
export function searchGuests(seatingPlan: SeatingPlan, query: string): readonly Guest[] {
  const guests = getSortedGuests(seatingPlan);
  prepareSearchEntries(seatingPlan.guests);
  const terms = splitQuery(query);
  if (terms.length === 0) return guests;

  let matches = getSearchIndex(guests);
  for (const term of terms) {
    const tableIds = findTableIds(seatingPlan, term);
    matches = matches.filter(
      ({ guest, nameAndParty }) => nameAndParty.includes(term) || tableIds.has(guest.tableId),
    );
  }
  const wordStarts = terms.map((term) => ` ${term}`);
  return partition(matches, ({ name }) => wordStarts.every((word) => name.includes(word)))
    .flat()
    .map(({ guest }) => guest);
}
