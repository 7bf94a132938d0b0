import { applyChange } from '@/lib/changes/applyChange';
import type { Change } from '@/types/change';
import type { SeatingPlan } from '@/types/seatingPlan';

import { buildGuest, buildGuestTag, buildSeatingPlan, buildTable, buildTag } from './builders';

/**
 * Table 6 (4 seats) has Ann and Bo, Table 16 (2 seats) has Celia and Dev, Zoë and Ivan are unseated
 * and Kit declined.
 */
export const GUEST_LIST_PLAN = buildSeatingPlan({
  tables: [
    buildTable({ id: 'table16', label: '16', number: 16, seatCount: 2, x: 400 }),
    buildTable({ id: 'table6', label: '6', number: 6, seatCount: 4 }),
  ],
  guests: [
    buildGuest({
      id: 'ann',
      firstName: 'Ann',
      lastName: 'Lind',
      party: 'Lind family',
      notes: 'Gives a toast',
      rsvpStatus: 'attending',
      tableId: 'table6',
      seatIndex: 0,
    }),
    buildGuest({
      id: 'bo',
      firstName: 'Bo',
      lastName: 'Lind',
      party: 'Lind family',
      tableId: 'table6',
      seatIndex: 2,
    }),
    buildGuest({
      id: 'celia',
      firstName: 'Celia',
      lastName: 'Marsh',
      tableId: 'table16',
      seatIndex: 0,
    }),
    buildGuest({ id: 'dev', firstName: 'Dev', lastName: 'Rao', tableId: 'table16', seatIndex: 1 }),
    buildGuest({ id: 'zoe', firstName: 'Zoë', lastName: 'Åberg', party: 'College friends' }),
    buildGuest({ id: 'ivan', firstName: 'Ivan', lastName: 'Kole', party: 'College friends' }),
    buildGuest({ id: 'kit', firstName: 'Kit', lastName: 'Moss', rsvpStatus: 'declined' }),
  ],
  tags: [
    buildTag({ id: 'vegan', name: 'Vegan' }),
    buildTag({ id: 'child', name: 'Child', colour: '#dd8500' }),
  ],
  guestTags: [
    buildGuestTag('ann', 'vegan'),
    buildGuestTag('zoe', 'vegan'),
    buildGuestTag('zoe', 'child'),
  ],
});

export function applyToGuestListPlan(change: Change): SeatingPlan {
  return applyChange(GUEST_LIST_PLAN, change);
}

export function getIds(records: readonly { id: string }[]): string[] {
  return records.map(({ id }) => id);
}
