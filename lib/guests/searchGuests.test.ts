import { getSortedGuests } from '@/lib/seating/queries';
import { getIds, GUEST_LIST_PLAN as seatingPlan } from '@/tests/support/guestListPlan';

import { searchGuests, searchTables } from './searchGuests';

describe('searchGuests', () => {
  it('returns all guests for a blank query', () => {
    expect(searchGuests(seatingPlan, '  ')).toBe(getSortedGuests(seatingPlan));
  });

  it.each([
    ['ignores case and accents', 'ZOE aberg', ['zoe']],
    ['matches words in any order', 'Lind, Bo', ['bo']],
    ['matches parties', 'college', ['zoe', 'ivan']],
    ['matches a whole table number', '6', ['ann', 'bo']],
    ['matches a table name', 'table 16', ['celia', 'dev']],
    ['combines a name and a table', 'dev 16', ['dev']],
    ['does not match "Table" by its first letter', 't', ['kit']],
    ['ranks the start of a name before other matches', 'an', ['ann', 'ivan']],
    ['treats pattern characters as text', '(a*', []],
  ])('%s', (_title, query, expectedIds) => {
    expect(getIds(searchGuests(seatingPlan, query))).toEqual(expectedIds);
  });
});

it('searchTables matches part of a table name', () => {
  expect(getIds(searchTables(seatingPlan, 'table 1'))).toEqual(['table16']);
});
