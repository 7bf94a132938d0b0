import { getSortedGuests } from '@/lib/seating/queries';
import { getIds, GUEST_LIST_PLAN as seatingPlan } from '@/tests/support/guestListPlan';

import { filterGuests, type GuestFilter } from './filterGuests';

const allGuests = getSortedGuests(seatingPlan);

it.each<[GuestFilter, string[]]>([
  [{ seating: 'unseated' }, ['zoe', 'ivan']],
  [{ seating: 'seated' }, ['ann', 'bo', 'celia', 'dev']],
  [{ rsvp: 'declined' }, ['kit']],
  [{ tag: 'vegan' }, ['zoe', 'ann']],
  [{ tag: 'vegan', seating: 'seated' }, ['ann']],
])('returns the guests who match %j', (filter, expectedIds) => {
  expect(getIds(filterGuests(seatingPlan, allGuests, filter).guests)).toEqual(expectedIds);
});

it('ignores a deleted tag', () => {
  expect(filterGuests(seatingPlan, allGuests, { tag: 'unknown' }).guests).toEqual(allGuests);
});

it('counts each option within the selection of the other facets', () => {
  const { options } = filterGuests(seatingPlan, allGuests, { seating: 'unseated' });

  expect(Object.fromEntries(options.map(({ label, guestCount }) => [label, guestCount]))).toEqual({
    Unseated: 2,
    Seated: 4,
    Child: 1,
    Vegan: 1,
    Pending: 2,
    Attending: 0,
    Declined: 0,
  });
});
