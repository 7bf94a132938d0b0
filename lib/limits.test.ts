import { MAX_GUEST_COUNT, MAX_TABLE_COUNT } from '@/constants/limits';
import { buildTable } from '@/tests/support/builders';
import { buildAddGuestsChange, buildFullPlan } from '@/tests/support/changes';

import { buildCreateOperation } from './changes/operations';
import { updateGuest } from './guests/guestEdits';
import { canAddEvent, findExceededGuestLimit, findExceededLimit } from './limits';

describe('canAddEvent', () => {
  it.each([
    ['free', 0, true],
    ['free', 1, false],
    ['pro', 50, true],
  ] as const)('on %s with %i owned events returns %s', (accountPlan, eventCount, expected) => {
    expect(canAddEvent(accountPlan, eventCount)).toBe(expected);
  });
});

describe('findExceededGuestLimit', () => {
  it.each([
    ['free', 29, null],
    ['free', 30, 'guestLimit'],
    ['pro', MAX_GUEST_COUNT - 1, null],
    ['pro', MAX_GUEST_COUNT, 'guestCeiling'],
  ] as const)('for one more guest on %s with %i returns %s', (ownerPlan, guestCount, expected) => {
    const { operations } = buildAddGuestsChange(1);

    expect(findExceededGuestLimit(guestCount, operations, ownerPlan)).toBe(expected);
  });
});

describe('findExceededLimit', () => {
  it('allows an edit to a free event that is over the guest limit', () => {
    const seatingPlan = buildFullPlan(4, 10);
    const { operations } = updateGuest(seatingPlan, 'guest-0', { notes: 'Late' });

    expect(findExceededLimit(seatingPlan, operations, 'free')).toBeNull();
  });

  it('refuses a table past the technical ceiling', () => {
    const operations = [buildCreateOperation('tables', 'extra', buildTable())];

    expect(findExceededLimit(buildFullPlan(MAX_TABLE_COUNT, 1), operations, 'pro')).toBe(
      'tableCeiling',
    );
  });
});
