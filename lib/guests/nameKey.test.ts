import { buildGuest, buildSeatingPlan } from '@/tests/support/builders';
import { GUEST_LIST_PLAN as seatingPlan } from '@/tests/support/guestListPlan';

import { findDuplicateGuest } from './nameKey';

describe('findDuplicateGuest', () => {
  it('ignores case, extra spaces and normalization form', () => {
    const name = { firstName: ' ZOE\u0308 ', lastName: 'åberg' };

    expect(findDuplicateGuest(seatingPlan, name)?.id).toBe('zoe');
  });

  it('distinguishes accents', () => {
    expect(findDuplicateGuest(seatingPlan, { firstName: 'Zoe', lastName: 'Aberg' })).toBeNull();
  });

  it('skips ignoredGuestId', () => {
    expect(
      findDuplicateGuest(seatingPlan, { firstName: 'Ann', lastName: 'Lind' }, 'ann'),
    ).toBeNull();
  });

  it('never matches an unnamed plus-one', () => {
    const plusOne = buildGuest({ firstName: 'Guest of Ann' });

    expect(findDuplicateGuest(buildSeatingPlan({ guests: [plusOne] }), plusOne)).toBeNull();
  });
});
