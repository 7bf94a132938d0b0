import { applyChange } from '@/lib/changes/applyChange';
import { buildGuest } from '@/tests/support/builders';
import { buildSmallPlan } from '@/tests/support/exportFixtures';

import { addWalkIn, formatArrivalCount, getAbsentPartyMembers } from './arrivals';

describe('formatArrivalCount', () => {
  it('excludes declined guests from the total', () => {
    expect(formatArrivalCount(buildSmallPlan())).toBe('0 of 7 arrived');
  });

  it('counts a walk-in as arrived', () => {
    const change = addWalkIn('zoe', { firstName: 'Zoe', lastName: null });

    expect(formatArrivalCount(applyChange(buildSmallPlan(), change))).toBe('1 of 8 arrived');
  });
});

describe('getAbsentPartyMembers', () => {
  const party = 'Lind family';

  it('omits members who arrived or declined', () => {
    const absentGuest = buildGuest({ party });
    const otherGuests = [
      buildGuest({ party, isCheckedIn: true }),
      buildGuest({ party, rsvpStatus: 'declined' }),
    ];

    expect(getAbsentPartyMembers([absentGuest, ...otherGuests])).toEqual([absentGuest]);
  });

  it.each([
    [party, 'Choir'],
    [null, null],
  ])('returns no guests for the parties %j and %j', (firstParty, secondParty) => {
    const guests = [buildGuest({ party: firstParty }), buildGuest({ party: secondParty })];

    expect(getAbsentPartyMembers(guests)).toEqual([]);
  });
});
