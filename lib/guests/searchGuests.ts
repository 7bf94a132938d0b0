import { memoizeByRecord } from '@/lib/seating/memoizeByRecord';
import { formatGuestName, formatTableName } from '@/lib/seating/names';
import { getSortedGuests, getSortedTables } from '@/lib/seating/queries';
import { foldText } from '@/lib/text/compareText';
import type { Guest, SeatingPlan, Table } from '@/types/seatingPlan';

const WORD_SEPARATORS = /[^\S ]|[,.-]/g;

/** Every numbered table is named "Table N", so these prefixes would match all seated guests. */
const AMBIGUOUS_TABLE_TERMS = ['t', 'ta'];

/** Returns the folded words of `text`, each with a space on both sides. */
function buildSearchText(text: string): string {
  return ` ${foldText(text).replace(WORD_SEPARATORS, ' ')} `;
}

const getSearchEntry = memoizeByRecord((guest: Guest) => {
  const name = buildSearchText(formatGuestName(guest));
  return { guest, name, nameAndParty: guest.party ? name + buildSearchText(guest.party) : name };
});

const getSearchIndex = memoizeByRecord((guests: readonly Guest[]) => guests.map(getSearchEntry));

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
  const matches = Object.values(tables).filter((table) => getTableSearchText(table).includes(word));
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
  // Built for a blank query too, so that the first keystroke finds the index cached.
  let matches = getSearchIndex(guests);
  const terms = splitQuery(query);
  if (terms.length === 0) return guests;

  let nameMatches = matches;
  for (const term of terms) {
    const wordStart = ` ${term}`;
    const tableIds = findTableIds(seatingPlan, term);
    nameMatches = nameMatches.filter(({ name }) => name.includes(wordStart));
    matches = matches.filter(
      ({ guest, nameAndParty }) => nameAndParty.includes(term) || tableIds.has(guest.tableId),
    );
  }
  return [...new Set(nameMatches.concat(matches))].map(({ guest }) => guest);
}
