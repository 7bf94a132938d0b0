import { getSortedGuests } from '@/lib/seating/queries';
import { getIds, GUEST_LIST_PLAN as seatingPlan } from '@/tests/support/guestListPlan';

import { groupGuestsByParty, resolvePartyName, suggestParties } from './parties';

it('groupGuestsByParty orders parties by name, followed by the guests without one', () => {
  const groups = groupGuestsByParty(getSortedGuests(seatingPlan));

  expect(groups.map(({ party, guests }) => [party, getIds(guests)])).toEqual([
    ['College friends', ['zoe', 'ivan']],
    ['Lind family', ['ann', 'bo']],
    [null, ['celia', 'kit', 'dev']],
  ]);
});

describe('resolvePartyName', () => {
  it('returns the spelling of an existing party', () => {
    expect(resolvePartyName(seatingPlan, 'lind  FAMILY')).toBe('Lind family');
  });

  it('keeps a new spelling of replacedParty', () => {
    expect(resolvePartyName(seatingPlan, 'Lind Family', 'Lind family')).toBe('Lind Family');
  });
});

describe('suggestParties', () => {
  it('returns the parties that contain the query', () => {
    expect(suggestParties(seatingPlan, 'FRIEND')).toEqual(['College friends']);
  });

  it('returns alternatives when the query is an existing party', () => {
    expect(suggestParties(seatingPlan, 'Lind family')).toEqual(['College friends', 'Lind family']);
  });

  it.each([{ lastName: 'Lind' }, { recentParty: 'Lind family' }])(
    'ranks by the hint %j',
    (hints) => {
      expect(suggestParties(seatingPlan, '', hints)).toEqual(['Lind family', 'College friends']);
    },
  );
});
