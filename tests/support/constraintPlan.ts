import type { SeatingPlan } from '@/types/seatingPlan';

import { buildConstraint, buildGuest, buildSeatingPlan, buildTable } from './builders';

/** Ann Lind is at Table 1 and is to be kept apart from Bo Berg, who is at `boTableId`. */
export function buildKeepApartPlan(boTableId: 'table-1' | null): SeatingPlan {
  return buildSeatingPlan({
    tables: [
      buildTable({ id: 'table-1' }),
      buildTable({ id: 'table-2', label: '2', number: 2, y: 900 }),
    ],
    guests: [
      buildGuest({ id: 'ann', tableId: 'table-1', seatIndex: 0 }),
      buildGuest({
        id: 'bo',
        firstName: 'Bo',
        lastName: 'Berg',
        tableId: boTableId,
        seatIndex: boTableId && 1,
      }),
    ],
    constraints: [buildConstraint({ type: 'differentTable', guestIds: ['ann', 'bo'] })],
  });
}
