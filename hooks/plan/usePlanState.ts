import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { type AutoSeat, useAutoSeat } from '@/hooks/useAutoSeat';
import { useBackButton } from '@/hooks/useBackButton';
import { useEvent } from '@/hooks/useEvent';
import { useEventPreferences } from '@/hooks/useEventPreferences';
import { useSeatingPlan } from '@/hooks/useSeatingPlan';
import { buildScene, type Scene } from '@/lib/canvas/scene';
import type { Point } from '@/lib/geometry/primitives';
import { getSeatingCounts, type SeatingCounts } from '@/lib/seating/queries';
import type { Seat, SeatingPlan, Tag } from '@/types/seatingPlan';

import { type PlanLayout, usePlanLayout } from './usePlanLayout';
import { type PlanSelection, usePlanSelection } from './usePlanSelection';
import { useViewport, type ViewportController } from './useViewport';

export type PlanSheet =
  | { type: 'addTables'; requiredSeatCount?: number }
  | { type: 'addFloorObject'; center: Point }
  | { type: 'table'; tableId: string }
  | { type: 'floorObject'; floorObjectId: string }
  | { type: 'guest'; guestId: string }
  | { type: 'freeSeat'; seat: Seat }
  | { type: 'menu' | 'findGuest' | 'findTable' | 'highlightTag' }
  | { type: 'selectionMenu' | 'moveSelection' | 'tagSelection' | 'addConstraint' };

export interface PlanState {
  eventId: string;
  /** The displayed plan, which is auto-seat's preview while one exists. */
  seatingPlan: SeatingPlan;
  scene: Scene;
  counts: SeatingCounts;
  /** True while the plan has no table and no floor object. */
  isPlanEmpty: boolean;
  canEdit: boolean;
  canMoveGuests: boolean;
  canMoveItems: boolean;
  isDayOfMode: boolean;
  autoSeat: AutoSeat;
  layout: PlanLayout;
  viewport: ViewportController;
  selection: PlanSelection;
  /** False while the plan has no table or no guest. */
  hasDrawer: boolean;
  isDrawerOpen: boolean;
  /** True while the drawer is open and not docked. */
  isDrawerOverCanvas: boolean;
  /** False for an open drawer that has moved off screen until a destination is tapped. */
  isDrawerVisible: boolean;
  setIsDrawerOpen: (isOpen: boolean) => void;
  sheet: PlanSheet | null;
  setSheet: (sheet: PlanSheet | null) => void;
  /** Highlights guests on the canvas and filters the drawer. */
  activeTag: Tag | null;
  setActiveTagId: (tagId: string | null) => void;
  /** The search result that is highlighted. */
  focusedGuestId: string | null;
  setFocusedGuestId: (guestId: string | null) => void;
}

/** Holds the Plan screen's state, apart from a drag in progress. */
export function usePlanState(eventId: string): PlanState {
  const { canEdit } = useEvent(eventId);
  const { isDayOfMode, isLayoutLocked } = useEventPreferences(eventId);
  const storedPlan = useSeatingPlan(eventId);
  const autoSeat = useAutoSeat(eventId);
  const [isDrawerRequested, setIsDrawerOpen] = useState(false);
  const [sheet, setSheet] = useState<PlanSheet | null>(null);
  const [activeTagId, setActiveTagId] = useState<string | null>(null);
  const [focusedGuestId, setFocusedGuestId] = useState<string | null>(null);

  const seatingPlan = autoSeat.previewPlan ?? storedPlan;
  const scene = useMemo(() => buildScene(seatingPlan), [seatingPlan]);
  const counts = getSeatingCounts(seatingPlan);
  const canMoveGuests = canEdit && !autoSeat.isActive;
  const selection = usePlanSelection(seatingPlan.guests, canMoveGuests);

  const hasDrawer = counts.tableCount > 0 && counts.guestCount > 0;
  const layout = usePlanLayout(hasDrawer, isDayOfMode);
  const isDrawerOverCanvas =
    hasDrawer && isDrawerRequested && !layout.isDrawerDocked && !autoSeat.isActive;
  const hasSelection = selection.guestIds.length > 0;
  const isCanvasCovered = isDrawerOverCanvas && (!hasSelection || selection.isMultiSelect);
  const viewport = useViewport(scene, layout, isCanvasCovered ? layout.drawerWidth : 0);

  const isFocused = useIsFocused();
  useBackButton(isFocused && sheet === null && (hasSelection || isDrawerOverCanvas), () =>
    hasSelection ? selection.clearSelection() : setIsDrawerOpen(false),
  );

  return {
    eventId,
    seatingPlan,
    scene,
    counts,
    isPlanEmpty: scene.tables.length + scene.floorObjects.length === 0,
    canEdit,
    canMoveGuests,
    canMoveItems: canMoveGuests && !isLayoutLocked && !isDayOfMode && !hasSelection,
    isDayOfMode,
    autoSeat,
    layout,
    viewport,
    selection,
    hasDrawer,
    isDrawerOpen: layout.isDrawerDocked || isDrawerOverCanvas,
    isDrawerOverCanvas,
    isDrawerVisible: layout.isDrawerDocked || isCanvasCovered,
    setIsDrawerOpen,
    sheet,
    setSheet,
    activeTag: (activeTagId !== null && seatingPlan.tags[activeTagId]) || null,
    setActiveTagId,
    focusedGuestId,
    setFocusedGuestId,
  };
}
