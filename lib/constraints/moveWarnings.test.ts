import { buildPairPlan } from '@/tests/support/pairPlan';

import { getMoveWarnings } from './moveWarnings';

const guestIds = ['ann', 'bo'];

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
