import { weakMapMemoize } from '@reduxjs/toolkit';

import { EMPTY_SEATING_PLAN } from '@/lib/seating/emptySeatingPlan';
import { getGuestTags, getSeatOccupants, type Occupants } from '@/lib/seating/queries';
import type { SeatingPlan, Table, Tag } from '@/types/seatingPlan';

import { getTableCapacity, type TableCapacity } from './dropPreview';

export interface GuestEmphasis {
  selectedIds: ReadonlySet<string>;
  highlightedIds: ReadonlySet<string>;
  /** When not null, every other guest is dimmed. */
  undimmedIds: ReadonlySet<string> | null;
  /** The guests being dragged, or else the selected guests. */
  movingIds: ReadonlySet<string>;
}

/** What one table shows. Equal arrays are identical, so a shallow comparison detects a change. */
export interface TableView {
  table: Table;
  occupants: Occupants;
  occupantTags: readonly (readonly Tag[] | undefined)[];
  selectedSeatIndexes: readonly number[];
  highlightedSeatIndexes: readonly number[];
  dimmedSeatIndexes: readonly number[];
  capacity: TableCapacity | null;
}

/** Returns the same array for the same sequence of arguments. */
const internArray: <Item>(...items: Item[]) => readonly Item[] = weakMapMemoize(
  (...items) => items,
);

const NO_SEAT_INDEXES = internArray<number>();

const getOccupantTags = weakMapMemoize(
  (tags: SeatingPlan['tags'], guestTags: SeatingPlan['guestTags'], occupants: Occupants) => {
    const seatingPlan = { ...EMPTY_SEATING_PLAN, tags, guestTags };
    return occupants.map((guest) => (guest ? getGuestTags(seatingPlan, guest.id) : undefined));
  },
);

function findSeatIndexes(
  occupants: Occupants,
  predicate: (guestId: string) => boolean,
): readonly number[] {
  return internArray(
    ...occupants.flatMap((guest, seatIndex) => (guest && predicate(guest.id) ? seatIndex : [])),
  );
}

export function buildTableView(
  seatingPlan: SeatingPlan,
  table: Table,
  { selectedIds, highlightedIds, undimmedIds, movingIds }: GuestEmphasis,
): TableView {
  const occupants = getSeatOccupants(seatingPlan, table);
  const findSeatsOf = (guestIds: ReadonlySet<string>): readonly number[] =>
    guestIds.size === 0 ? NO_SEAT_INDEXES : findSeatIndexes(occupants, (id) => guestIds.has(id));
  return {
    table,
    occupants,
    occupantTags: getOccupantTags(seatingPlan.tags, seatingPlan.guestTags, occupants),
    selectedSeatIndexes: findSeatsOf(selectedIds),
    highlightedSeatIndexes: findSeatsOf(highlightedIds),
    dimmedSeatIndexes: undimmedIds
      ? findSeatIndexes(occupants, (guestId) => !undimmedIds.has(guestId))
      : NO_SEAT_INDEXES,
    capacity: movingIds.size > 0 ? getTableCapacity(occupants, movingIds) : null,
  };
}
