import { range } from 'es-toolkit';

import { createRandomIndexSource, shuffleItems } from '@/lib/autoSeat/random';
import { NO_SEAT } from '@/lib/seating/seatMoves';
import {
  buildConstraint,
  buildGuest,
  buildSeatingPlan,
  buildTable,
} from '@/tests/support/builders';
import type { ConstraintType, Guest, SeatingConstraint, SeatingPlan } from '@/types/seatingPlan';

interface AutoSeatCaseKind {
  tableCount: number;
  seatCounts: number[];
  partySizes: number[];
  /** The number of tables that keep one seat free. */
  freeSeatCount: number;
  seatedCount: number;
  sameTableCount: number;
  differentTableCount: number;
}

/** The proportions of the plans in tests/fixtures/autoSeat. */
export const AUTO_SEAT_CASE_KINDS = {
  dinner: {
    tableCount: 4,
    seatCounts: [6, 6, 8],
    partySizes: [1, 2, 2, 4],
    freeSeatCount: 0,
    seatedCount: 0,
    sameTableCount: 1,
    differentTableCount: 6,
  },
  wedding: {
    tableCount: 18,
    seatCounts: [8, 10],
    partySizes: [1, 2, 2, 2, 3, 4, 5],
    freeSeatCount: 6,
    seatedCount: 11,
    sameTableCount: 6,
    differentTableCount: 28,
  },
  'many-conflicts': {
    tableCount: 20,
    seatCounts: [8, 10],
    partySizes: [1, 2, 2, 2, 3, 4, 5],
    freeSeatCount: 0,
    seatedCount: 0,
    sameTableCount: 5,
    differentTableCount: 536,
  },
  'full-house': {
    tableCount: 24,
    seatCounts: [8, 9, 10],
    partySizes: [3, 4, 5, 6],
    freeSeatCount: 0,
    seatedCount: 0,
    sameTableCount: 5,
    differentTableCount: 61,
  },
  gala: {
    tableCount: 90,
    seatCounts: [8, 10, 12],
    partySizes: [2, 3, 4, 5, 6],
    freeSeatCount: 0,
    seatedCount: 43,
    sameTableCount: 21,
    differentTableCount: 253,
  },
  maximum: {
    tableCount: 200,
    seatCounts: [8, 10, 12],
    partySizes: [1, 2, 2, 2, 3, 4, 4, 5, 6],
    freeSeatCount: 15,
    seatedCount: 89,
    sameTableCount: 53,
    differentTableCount: 636,
  },
} satisfies Record<string, AutoSeatCaseKind>;

/** Generates a seating, derives constraints that it satisfies, then unseats most of its guests. */
export function generateAutoSeatCase(kind: AutoSeatCaseKind, seed: number): SeatingPlan {
  const getRandomIndex = createRandomIndexSource(seed);
  const pickItem = <Item>(items: Item[]): Item => items[getRandomIndex(items.length)]!;

  const tables = range(kind.tableCount).map((index) =>
    buildTable({ label: String(index + 1), seatCount: pickItem(kind.seatCounts) }),
  );
  const guests: Guest[] = [];
  tables.forEach((table, tableIndex) => {
    const guestCount = table.seatCount - (tableIndex < kind.freeSeatCount ? 1 : 0);
    let startIndex = 0;
    while (startIndex < guestCount) {
      const partyEndIndex = startIndex + pickItem(kind.partySizes);
      // A remainder of one guest joins the party, since single guests make a plan easy.
      const endIndex = partyEndIndex + 1 >= guestCount ? guestCount : partyEndIndex;
      const party = `Party ${guests.length}`;
      guests.push(
        ...range(startIndex, endIndex).map((seatIndex) =>
          buildGuest({ party, tableId: table.id, seatIndex }),
        ),
      );
      startIndex = endIndex;
    }
  });

  function generateConstraint(type: ConstraintType): SeatingConstraint {
    const guest = pickItem(guests);
    const candidates = guests.filter(
      (other) => other !== guest && (other.tableId === guest.tableId) === (type === 'sameTable'),
    );
    return buildConstraint({ type, guestIds: [guest.id, pickItem(candidates).id] });
  }

  return buildSeatingPlan({
    tables,
    guests: shuffleItems(guests, getRandomIndex).map((guest, index) =>
      index < kind.seatedCount ? guest : { ...guest, ...NO_SEAT },
    ),
    constraints: [
      ...range(kind.sameTableCount).map(() => generateConstraint('sameTable')),
      ...range(kind.differentTableCount).map(() => generateConstraint('differentTable')),
    ],
  });
}
