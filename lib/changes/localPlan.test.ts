import { cloneDeep } from 'es-toolkit';

import { NO_SEAT } from '@/lib/seating/seatMoves';
import { buildGuest, buildGuestTag, TEST_USER_ID } from '@/tests/support/builders';
import { SMALL_PLAN } from '@/tests/support/changes';

import { buildLocalPlan } from './localPlan';

describe('buildLocalPlan', () => {
  it.each([
    ['is held by another guest', { tableId: 'table-1', seatIndex: 0 }],
    ['is beyond the seat count', { tableId: 'table-1', seatIndex: 4 }],
    ['is at a missing table', { tableId: 'missing', seatIndex: 0 }],
  ])('unseats a guest whose seat %s', (_name, seat) => {
    const guests = { ...SMALL_PLAN.guests, eve: buildGuest({ id: 'eve', ...seat }) };

    const localPlan = buildLocalPlan({ ...SMALL_PLAN, guests }, [], TEST_USER_ID);

    expect(localPlan.guests.eve).toMatchObject(NO_SEAT);
  });

  it('omits guest tags whose guest or tag is missing', () => {
    const guestTags = {
      ann_missing: buildGuestTag('ann', 'missing'),
      missing_vegan: buildGuestTag('missing', 'vegan'),
    };

    expect(buildLocalPlan({ ...SMALL_PLAN, guestTags }, [], TEST_USER_ID).guestTags).toEqual({});
  });

  it('returns the previous plan when every record is equal', () => {
    expect(buildLocalPlan(cloneDeep(SMALL_PLAN), [], TEST_USER_ID, SMALL_PLAN)).toBe(SMALL_PLAN);
  });

  it('keeps the identity of unchanged records beside a changed one', () => {
    const confirmedPlan = cloneDeep(SMALL_PLAN);
    confirmedPlan.guests.cy = buildGuest({ id: 'cy', notes: 'Late' });

    const localPlan = buildLocalPlan(confirmedPlan, [], TEST_USER_ID, SMALL_PLAN);

    expect(localPlan.guests.ann).toBe(SMALL_PLAN.guests.ann);
    expect(localPlan.guests.cy).toBe(confirmedPlan.guests.cy);
  });
});
