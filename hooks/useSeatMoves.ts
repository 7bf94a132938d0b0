import { useMemo } from 'react';

import { formatPartialMove } from '@/lib/seating/moveMessages';
import { formatGuestName, formatGuestSelection, formatTableName } from '@/lib/seating/names';
import { getGuestsByIds, getSeatOccupants, isSeated, needsSeat } from '@/lib/seating/queries';
import { assignSeat, moveGuestsToTable, unseatGuests } from '@/lib/seating/seatMoves';
import type { Change } from '@/types/change';
import type { Seat } from '@/types/seatingPlan';

import { usePlanEditor } from './usePlanEditor';
import { useToast } from './useToast';
import { useUndoableChange } from './useUndoableChange';

/** Each function returns whether any guest moved. */
interface SeatMoves {
  /** Swaps with the occupant of `seat`, and names them in a toast when that unseats them. */
  moveToSeat: (guestId: string, seat: Seat) => boolean;
  /** Fills free seats in order, and names the guests who stayed in a toast. */
  moveToTable: (guestIds: readonly string[], tableId: string) => boolean;
  unseatGuests: (guestIds: readonly string[]) => boolean;
}

/**
 * Returns stable functions that submit seat moves. With `shouldAnnounce`, a complete move also
 * shows a toast with Undo, for screens on which its result may not be visible.
 */
export function useSeatMoves(eventId: string, { shouldAnnounce = false } = {}): SeatMoves {
  const { submitChange, getSeatingPlan } = usePlanEditor(eventId);
  const submitWithUndo = useUndoableChange(eventId);
  const showToast = useToast();

  return useMemo(() => {
    /** `warning` names the guests left without the expected seat, and is shown on every screen. */
    function submitMove(change: Change, message: string, warning?: string | null): boolean {
      const hasMoves = change.operations.length > 0;
      if (hasMoves && shouldAnnounce) return submitWithUndo(change, warning ?? message);
      if (!submitChange(change)) return false;
      if (warning) showToast(warning);
      return hasMoves;
    }

    return {
      moveToSeat(guestId, seat) {
        const seatingPlan = getSeatingPlan();
        const guest = seatingPlan.guests[guestId];
        const table = seatingPlan.tables[seat.tableId];
        if (!guest || !table || seat.seatIndex >= table.seatCount) {
          showToast('The plan just changed, so nobody was moved.');
          return false;
        }
        const occupant = getSeatOccupants(seatingPlan, table)[seat.seatIndex];
        const message = occupant
          ? `${guest.firstName} and ${occupant.firstName} swapped`
          : `${formatGuestName(guest)} seated at ${formatTableName(table)}`;
        const warning =
          occupant && needsSeat(guest) ? `${formatGuestName(occupant)} now needs a seat.` : null;
        return submitMove(assignSeat(seatingPlan, guestId, seat), message, warning);
      },

      moveToTable(guestIds, tableId) {
        const seatingPlan = getSeatingPlan();
        const table = seatingPlan.tables[tableId];
        if (!table) return false;
        const move = moveGuestsToTable(seatingPlan, guestIds, tableId);
        const movedGuests = move.assignments.map(({ guest }) => guest);
        return submitMove(
          move.change,
          `${formatGuestSelection(movedGuests)} seated at ${formatTableName(table)}`,
          formatPartialMove(seatingPlan, table, move),
        );
      },

      unseatGuests(guestIds) {
        const seatingPlan = getSeatingPlan();
        const guests = getGuestsByIds(seatingPlan, guestIds).filter(isSeated);
        return submitMove(
          unseatGuests(seatingPlan, guestIds),
          `${formatGuestSelection(guests)} unseated`,
        );
      },
    };
  }, [getSeatingPlan, shouldAnnounce, showToast, submitChange, submitWithUndo]);
}
