import { weakMapMemoize } from '@reduxjs/toolkit';

import { formatGuestName, formatTableName } from '@/lib/seating/names';
import { getSortedGuests, getSortedTables } from '@/lib/seating/queries';
import { foldText } from '@/lib/text/compareText';
import type { Guest, SeatingPlan, Table } from '@/types/seatingPlan';

const WORD_SEPARATORS = /[\s,.-]+/g;

/** Every numbered table is named "Table N", so these prefixes would match all seated guests. */
const AMBIGUOUS_TABLE_TERMS = ['t', 'ta'];

/** Returns the folded words of `text`, each with a space on both sides. */
function buildSearchText(text: string): string {
  return ` ${foldText(text).replace(WORD_SEPARATORS, ' ')} `;
}

const getGuestSearchText = weakMapMemoize((guest: Guest) => {
  const name = buildSearchText(formatGuestName(guest));
  return { name, nameAndParty: guest.party ? name + buildSearchText(guest.party) : name };
});

const getTableSearchText = weakMapMemoize((table: Table) =>
  buildSearchText(formatTableName(table)),
);

function splitQuery(query: string): string[] {
  return buildSearchText(query).split(' ').filter(Boolean);
}

/** A number matches a whole word, so "6" excludes Table 60. Other terms match a word's start. */
function matchesTable(table: Table, term: string): boolean {
  return getTableSearchText(table).includes(/^\d+$/.test(term) ? ` ${term} ` : ` ${term}`);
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
  const terms = splitQuery(query);
  const tables = Object.values(seatingPlan.tables);
  let matches = getSortedGuests(seatingPlan);
  if (terms.length === 0) return matches;

  const secondaryMatches = new Set<Guest>();
  for (const term of terms) {
    const wordStart = ` ${term}`;
    const matchingTables = AMBIGUOUS_TABLE_TERMS.includes(term)
      ? []
      : tables.filter((table) => matchesTable(table, term));
    const tableIds = new Set<string | null>(matchingTables.map((table) => table.id));
    matches = matches.filter((guest) => {
      const { name, nameAndParty } = getGuestSearchText(guest);
      if (name.includes(wordStart)) return true;
      secondaryMatches.add(guest);
      return nameAndParty.includes(term) || tableIds.has(guest.tableId);
    });
  }
  return [
    ...matches.filter((guest) => !secondaryMatches.has(guest)),
    ...matches.filter((guest) => secondaryMatches.has(guest)),
  ];
}
