import { getSharedParty } from '@/lib/guests/parties';
import {
  formatGuestName,
  formatGuestSelection,
  formatSeatName,
  formatTableName,
} from '@/lib/seating/names';
import { getGuestsByIds, getSeatOccupants } from '@/lib/seating/queries';
import { moveGuestsToTable, type SeatAssignment } from '@/lib/seating/seatMoves';
import type { Guest, SeatingPlan, Table } from '@/types/seatingPlan';

import type { DropTarget } from './hitTesting';

export interface DropPreview {
  table: Table;
  assignments: SeatAssignment[];
  /** The outcome, in users' words. */
  message: string;
  hasOverflow: boolean;
}

/** Whether a table has seats for all, some or none of the guests being moved. */
export type TableCapacity = 'all' | 'some' | 'none';

/** Returns null when every one of `guestIds` is already at the table that has `occupants`. */
export function getTableCapacity(
  occupants: readonly (Guest | null)[],
  guestIds: ReadonlySet<string>,
): TableCapacity | null {
  const incomingCount =
    guestIds.size - occupants.filter((guest) => guest && guestIds.has(guest.id)).length;
  if (incomingCount === 0) return null;
  const freeSeatCount = occupants.filter((guest) => !guest).length;
  if (freeSeatCount === 0) return 'none';
  return freeSeatCount >= incomingCount ? 'all' : 'some';
}

/** Returns "Ann Lind", "Okafor family · 4" or "3 guests". */
export function formatDragLabel(guests: readonly Guest[]): string {
  const party = getSharedParty(guests);
  return party && guests.length > 1 ? `${party} · ${guests.length}` : formatGuestSelection(guests);
}

function formatSeatDrop(guest: Guest, occupant: Guest): string {
  const verb = guest.tableId === null ? 'Replace' : 'Swap with';
  return `${verb} ${formatGuestName(occupant)}`;
}

/** Returns what dropping `guestIds` on `target` does, or null when `target` is not at a table. */
export function previewDrop(
  seatingPlan: SeatingPlan,
  guestIds: readonly string[],
  target: DropTarget,
): DropPreview | null {
  const table = 'tableId' in target ? seatingPlan.tables[target.tableId] : undefined;
  const [guest] = getGuestsByIds(seatingPlan, guestIds);
  if (!table || !guest) return null;
  const tableName = formatTableName(table);

  if (target.type === 'seat') {
    const { seatIndex } = target;
    const occupant = getSeatOccupants(seatingPlan, table)[seatIndex];
    const message =
      occupant && occupant !== guest
        ? formatSeatDrop(guest, occupant)
        : `${tableName}, ${formatSeatName(seatIndex)}`;
    return { table, assignments: [{ guest, seatIndex }], message, hasOverflow: false };
  }

  const { assignments, overflowGuests } = moveGuestsToTable(seatingPlan, guestIds, table.id);
  const hasOverflow = overflowGuests.length > 0;
  const overflowMessage =
    assignments.length === 0
      ? `${tableName} is full`
      : `${tableName} has room for ${assignments.length} of them`;
  return { table, assignments, message: hasOverflow ? overflowMessage : tableName, hasOverflow };
}
