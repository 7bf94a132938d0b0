import type { ConstraintType, SeatingPlan } from '@/types/seatingPlan';

import { buildConstraint, buildGuest, buildSeatingPlan, buildTable } from './builders';

/** Returns a plan with a constraint of `type` on Ann, who is at table "a", and Bo. */
export function buildPairPlan(type: ConstraintType, boTableId: string | null): SeatingPlan {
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
    constraints: [buildConstraint({ type, guestIds: ['ann', 'bo'] })],
  });
}
