import { buildGuest, buildSeatingPlan } from '@/tests/support/builders';
import { buildPairPlan } from '@/tests/support/pairPlan';
import type { ConstraintType } from '@/types/seatingPlan';

import { getViolations } from './violations';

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
