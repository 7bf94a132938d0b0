import { applyChange } from '@/lib/changes/applyChange';
import { createTestId } from '@/tests/support/builders';
import { buildPairPlan } from '@/tests/support/pairPlan';

import { addConstraint } from './constraintEdits';

const guestIds = ['ann', 'bo'];

describe('addConstraint', () => {
  const seatingPlan = buildPairPlan('sameTable', null);

  it('adds nothing when the constraint exists with its guests in another order', () => {
    expect(
      addConstraint(seatingPlan, { type: 'sameTable', guestIds: ['bo', 'ann'] }, createTestId)
        .operations,
    ).toEqual([]);
  });

  it('replaces the opposite constraint on the same guests', () => {
    const change = addConstraint(seatingPlan, { type: 'differentTable', guestIds }, createTestId);

    expect(Object.values(applyChange(seatingPlan, change).constraints)).toMatchObject([
      { type: 'differentTable' },
    ]);
  });

  it('throws a RangeError for one guest', () => {
    expect(() =>
      addConstraint(seatingPlan, { type: 'sameTable', guestIds: ['ann'] }, createTestId),
    ).toThrow(RangeError);
  });
});
