import { Keyboard } from 'react-native';

import { usePlanEditor } from '@/hooks/usePlanEditor';
import { useServices } from '@/hooks/useServices';
import { type CanvasTarget, convertToDropTarget } from '@/lib/canvas/hitTesting';
import { getSeatCenter } from '@/lib/canvas/scene';
import { moveFloorObject } from '@/lib/floorObjects/floorObjectEdits';
import { getPlanBounds, getTableBounds } from '@/lib/geometry/planBounds';
import type { Point } from '@/lib/geometry/primitives';
import { isSeated } from '@/lib/seating/queries';
import { addTables, moveTable } from '@/lib/tables/tableEdits';

import { type GuestMoves, useGuestMoves } from './useGuestMoves';
import type { PlanSheet, PlanState } from './usePlanState';
import { useStableCallback } from './useStableCallback';

/** Every function except `moveGuests` is stable. */
export interface PlanActions extends GuestMoves {
  /** Handles a tap, or its screen-reader equivalent. */
  activateTarget: (target: CanvasTarget) => void;
  /** Handles a tap on a guest or party in the drawer. */
  activateDrawerGuests: (guestIds: readonly string[]) => void;
  /** Handles a long press. */
  startMultiSelect: (guestIds: readonly string[]) => void;
  /** Zooms in on a guest's seat and highlights it, or opens the card of a guest without one. */
  showGuest: (guestId: string) => void;
  showTable: (tableId: string, seatIndex?: number) => void;
  showAddedItems: (itemIds: readonly string[]) => void;
  addTable: () => void;
  moveItem: (itemId: string, position: Point) => void;
}

function getSheetForTarget(target: CanvasTarget, state: PlanState): PlanSheet | null {
  if (target.type === 'floor') return null;
  if (target.type === 'floorObject') return state.canMoveItems ? target : null;
  if (target.type === 'table') return target;
  const { tableId, seatIndex, guestId } = target;
  if (guestId !== null) return { type: 'guest', guestId };
  return state.canEdit
    ? { type: 'freeSeat', seat: { tableId, seatIndex } }
    : { type: 'table', tableId };
}

export function usePlanActions(state: PlanState): PlanActions {
  const { eventId, seatingPlan, selection, viewport, setSheet, setFocusedGuestId } = state;
  const { haptics } = useServices();
  const { submitChange, getSeatingPlan, createId } = usePlanEditor(eventId);
  const guestMoves = useGuestMoves(state);

  function areSelected(guestIds: readonly string[]): boolean {
    return guestIds.every((guestId) => selection.guestIds.includes(guestId));
  }

  function toggleGuests(guestIds: readonly string[]): void {
    if (areSelected(guestIds)) selection.removeGuests(guestIds);
    else if (selection.isMultiSelect) selection.addGuests(guestIds);
    else selection.selectGuests(guestIds);
  }

  function applySelectionTo(target: CanvasTarget): void {
    const guestId = target.type === 'seat' ? target.guestId : null;
    const { guestIds, isMultiSelect } = selection;
    if (guestId !== null && (isMultiSelect || areSelected([guestId]))) toggleGuests([guestId]);
    else guestMoves.moveGuests(guestIds, convertToDropTarget(target, guestIds.length));
  }

  const showTable = useStableCallback((tableId: string, seatIndex?: number) => {
    const table = seatingPlan.tables[tableId];
    if (!table) return;
    const point = seatIndex === undefined ? table : getSeatCenter(table, seatIndex);
    state.setIsDrawerOpen(false);
    viewport.focusBounds(getTableBounds(table), point);
  });

  const showAddedItems = useStableCallback((itemIds: readonly string[]) => {
    // The items were added in this event handler, so `seatingPlan` does not have them yet.
    const { tables, floorObjects } = getSeatingPlan();
    const bounds = getPlanBounds(
      itemIds.flatMap((itemId) => tables[itemId] ?? []),
      itemIds.flatMap((itemId) => floorObjects[itemId] ?? []),
    );
    if (bounds) viewport.showBounds(bounds);
  });

  return {
    ...guestMoves,
    showTable,
    showAddedItems,

    activateTarget: useStableCallback((target) => {
      Keyboard.dismiss();
      setFocusedGuestId(null);
      if (selection.guestIds.length > 0) applySelectionTo(target);
      else if (!state.autoSeat.isActive) setSheet(getSheetForTarget(target, state));
      else if ('tableId' in target) showTable(target.tableId);
    }),

    activateDrawerGuests: useStableCallback((guestIds) => {
      Keyboard.dismiss();
      if (state.canMoveGuests) toggleGuests(guestIds);
      else if (guestIds[0]) setSheet({ type: 'guest', guestId: guestIds[0] });
    }),

    startMultiSelect: useStableCallback((guestIds) => {
      haptics.playEffect('lift');
      selection.addGuests(guestIds);
    }),

    showGuest: useStableCallback((guestId) => {
      const guest = seatingPlan.guests[guestId];
      if (!guest) return;
      if (!isSeated(guest)) return setSheet({ type: 'guest', guestId });
      state.setActiveTagId(null);
      setSheet(null);
      setFocusedGuestId(guestId);
      showTable(guest.tableId, guest.seatIndex);
    }),

    addTable: useStableCallback(() => {
      const change = addTables(getSeatingPlan(), [{}], createId, viewport.getPlanCenter());
      if (submitChange(change)) showAddedItems(change.operations.map(({ id }) => id));
    }),

    moveItem: useStableCallback((itemId, position) => {
      const currentPlan = getSeatingPlan();
      const buildMove = itemId in currentPlan.tables ? moveTable : moveFloorObject;
      submitChange(buildMove(currentPlan, itemId, position));
    }),
  };
}
