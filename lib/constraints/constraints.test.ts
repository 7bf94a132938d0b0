import { applyChange } from '@/lib/changes/applyChange';
import {
  buildConstraint,
  buildGuest,
  buildSeatingPlan,
  buildTable,
  createTestId,
} from '@/tests/support/builders';
import type { ConstraintType, SeatingPlan } from '@/types/seatingPlan';

import { addConstraint } from './constraintEdits';
import { getMoveWarnings } from './moveWarnings';
import { getViolations } from './violations';

const guestIds = ['ann', 'bo'];

/** Ann is at table "a". */
function buildPairPlan(type: ConstraintType, boTableId: string | null): SeatingPlan {
  return buildSeatingPlan({
    tables: ['a', 'b', 'c'].map((id) => buildTable({ id })),
    guests: [
      buildGuest({ id: 'ann', tableId: 'a', seatIndex: 0 }),
      buildGuest({
        id: 'bo',
        firstName: 'Bo',
        tableId: boTableId,
        seatIndex: boTableId ? 1 : null,
      }),
    ],
    constraints: [buildConstraint({ type, guestIds })],
  });
}

describe('getViolations', () => {
  it.each<[ConstraintType, string | null, number]>([
    ['sameTable', 'a', 0],
    ['sameTable', 'b', 1],
    ['sameTable', null, 0],
    ['differentTable', 'a', 1],
    ['differentTable', 'b', 0],
    ['differentTable', null, 0],
  ])('for %s with guests at tables a and %s finds %i', (type, boTableId, expectedCount) => {
    expect(getViolations(buildPairPlan(type, boTableId))).toHaveLength(expectedCount);
  });

  it('reports a party seated at two tables', () => {
    const guests = ['a', 'b'].map((tableId) =>
      buildGuest({ party: 'Lind', tableId, seatIndex: 0 }),
    );

    expect(getViolations(buildSeatingPlan({ guests }))).toMatchObject([
      { id: 'Lind', type: 'splitParty' },
    ]);
  });
});

describe('getMoveWarnings', () => {
  it('warns at the table of a guest to keep apart from', () => {
    expect([...getMoveWarnings(buildPairPlan('differentTable', null), ['bo'])]).toEqual([
      ['a', 'Bo Lind and Ann Lind should sit apart'],
    ]);
  });

  it('warns at every table but that of a guest to sit with', () => {
    expect([...getMoveWarnings(buildPairPlan('sameTable', null), ['bo']).keys()]).toEqual([
      'b',
      'c',
    ]);
  });

  it('does not warn when both guests of a sameTable constraint move', () => {
    expect(getMoveWarnings(buildPairPlan('sameTable', 'a'), guestIds).size).toBe(0);
  });

  it('warns at every table when both guests of a differentTable constraint move', () => {
    expect(getMoveWarnings(buildPairPlan('differentTable', 'b'), guestIds).size).toBe(3);
  });
});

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
