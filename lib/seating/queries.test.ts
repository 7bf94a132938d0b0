import { buildGuest, buildSeatingPlan } from '@/tests/support/builders';
import { getIds, GUEST_LIST_PLAN as seatingPlan } from '@/tests/support/guestListPlan';

import {
  countGuestsByTagId,
  getFreeSeatIndexes,
  getGuestsByIds,
  getGuestTags,
  getSeatingCounts,
  getSeatOccupants,
  getSortedGuests,
  getSortedTables,
} from './queries';

const table = seatingPlan.tables.table6!;

describe('getSortedGuests', () => {
  it('orders by last name, then first name, ignoring accents', () => {
    expect(getIds(getSortedGuests(seatingPlan))).toEqual([
      'zoe',
      'ivan',
      'ann',
      'bo',
      'celia',
      'kit',
      'dev',
    ]);
  });

  it('orders a guest without a last name by first name', () => {
    const guests = [
      buildGuest({ id: 'nana', firstName: 'Nana', lastName: null }),
      buildGuest({ id: 'ann' }),
    ];

    expect(getIds(getSortedGuests(buildSeatingPlan({ guests })))).toEqual(['ann', 'nana']);
  });

  it('returns the same array while the guests are unchanged', () => {
    expect(getSortedGuests({ ...seatingPlan, tables: {} })).toBe(getSortedGuests(seatingPlan));
  });
});

it('getSortedTables orders labels naturally', () => {
  expect(getIds(getSortedTables(seatingPlan))).toEqual(['table6', 'table16']);
});

it('getGuestsByIds skips repeated and unknown ids', () => {
  expect(getIds(getGuestsByIds(seatingPlan, ['bo', 'unknown', 'ann', 'bo']))).toEqual([
    'bo',
    'ann',
  ]);
});

it('getGuestTags orders tags by name', () => {
  expect(getIds(getGuestTags(seatingPlan, 'zoe'))).toEqual(['child', 'vegan']);
});

it('countGuestsByTagId counts only the given guests', () => {
  const guests = getGuestsByIds(seatingPlan, ['ann', 'bo']);

  expect(countGuestsByTagId(seatingPlan, guests)).toEqual({ vegan: 1 });
});

it('getSeatOccupants has one entry per seat', () => {
  const { ann, bo } = seatingPlan.guests;

  expect(getSeatOccupants(seatingPlan, table)).toEqual([ann, null, bo, null]);
});

it('getFreeSeatIndexes returns the unoccupied indexes in ascending order', () => {
  expect(getFreeSeatIndexes(seatingPlan, table)).toEqual([1, 3]);
});

it('getSeatingCounts counts a declined guest in guestCount but not in unseatedCount', () => {
  expect(getSeatingCounts(seatingPlan)).toEqual({
    guestCount: 7,
    seatedCount: 4,
    unseatedCount: 2,
    declinedCount: 1,
    checkedInCount: 0,
    tableCount: 2,
    seatCount: 6,
  });
});
