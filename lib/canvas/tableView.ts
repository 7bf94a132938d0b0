import { weakMapMemoize } from '@reduxjs/toolkit';

import { getGuestTags, getSeatOccupants } from '@/lib/seating/queries';
import type { Guest, SeatingPlan, Table, Tag } from '@/types/seatingPlan';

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
  occupants: readonly (Guest | null)[];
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

function findSeatIndexes(
  occupants: readonly (Guest | null)[],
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
  const occupants = internArray(...getSeatOccupants(seatingPlan, table));
  const findSeatsOf = (guestIds: ReadonlySet<string>): readonly number[] =>
    guestIds.size === 0 ? NO_SEAT_INDEXES : findSeatIndexes(occupants, (id) => guestIds.has(id));
  return {
    table,
    occupants,
    occupantTags: internArray(
      ...occupants.map((guest) => (guest ? getGuestTags(seatingPlan, guest.id) : undefined)),
    ),
    selectedSeatIndexes: findSeatsOf(selectedIds),
    highlightedSeatIndexes: findSeatsOf(highlightedIds),
    dimmedSeatIndexes: undimmedIds
      ? findSeatIndexes(occupants, (guestId) => !undimmedIds.has(guestId))
      : NO_SEAT_INDEXES,
    capacity: movingIds.size > 0 ? getTableCapacity(occupants, movingIds) : null,
  };
}
