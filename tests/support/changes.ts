import { range } from 'es-toolkit';

import {
  buildChange,
  buildCreateOperation,
  buildUpdateOperation,
  getRecordFields,
} from '@/lib/changes/operations';
import { formatCount } from '@/lib/text/formatText';
import type { Change } from '@/types/change';
import type { Guest, Seat, SeatingPlan } from '@/types/seatingPlan';

import { buildGuest, buildSeatingPlan, buildTable, buildTag } from './builders';

/** Returns a change that creates `guestCount` guests with unique ids. */
export function buildAddGuestsChange(guestCount: number, overrides: Partial<Guest> = {}): Change {
  const guests = Array.from({ length: guestCount }, () => buildGuest(overrides));
  return buildChange(
    `Add ${formatCount(guestCount, 'guest')}`,
    guests.map((guest) =>
      buildCreateOperation('guests', guest.id, getRecordFields<'guests'>(guest)),
    ),
  );
}

/** Two tables of 4 and one tag. Ann and Bo sit at `table-1`; Cy and Di are unseated. */
export const SMALL_PLAN = buildSeatingPlan({
  tables: [1, 2].map((number) =>
    buildTable({ id: `table-${number}`, label: String(number), number, seatCount: 4 }),
  ),
  guests: [
    buildGuest({ id: 'ann', firstName: 'Ann', tableId: 'table-1', seatIndex: 0 }),
    buildGuest({ id: 'bo', firstName: 'Bo', tableId: 'table-1', seatIndex: 1 }),
    buildGuest({ id: 'cy', firstName: 'Cy' }),
    buildGuest({ id: 'di', firstName: 'Di' }),
  ],
  tags: [buildTag({ id: 'vegan' })],
});

/** A seat that is free in `SMALL_PLAN`. */
export const FREE_SEAT: Seat = { tableId: 'table-2', seatIndex: 3 };

/** Returns a plan of `tableCount` full tables, with ids `table-0`… and `guest-0`… in seat order. */
export function buildFullPlan(tableCount: number, seatCount: number): SeatingPlan {
  return buildSeatingPlan({
    tables: range(tableCount).map((index) => buildTable({ id: `table-${index}`, seatCount })),
    guests: range(tableCount * seatCount).map((index) =>
      buildGuest({
        id: `guest-${index}`,
        tableId: `table-${Math.floor(index / seatCount)}`,
        seatIndex: index % seatCount,
      }),
    ),
  });
}

/** Returns a change that moves every guest of a full plan to the same seat at the next table. */
export function buildRotateTablesChange({ tables, guests }: SeatingPlan): Change {
  const tableIds = Object.keys(tables);
  return buildChange(
    'Rotate tables',
    Object.values(guests).map((guest) =>
      buildUpdateOperation('guests', guest, {
        tableId: tableIds[(tableIds.indexOf(guest.tableId ?? '') + 1) % tableIds.length],
        seatIndex: guest.seatIndex,
      }),
    ),
  );
}
