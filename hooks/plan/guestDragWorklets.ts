import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { panAtEdge } from '@/lib/canvas/edgePan';
import { convertToDropTarget, type DropTarget, getDropTargetKey } from '@/lib/canvas/hitTesting';
import { findSceneItem } from '@/lib/canvas/scene';
import { DETAIL_ZOOM, revealBounds, type Viewport, zoomAboutPoint } from '@/lib/canvas/viewport';
import { expandBox, getDistance, type Point } from '@/lib/geometry/primitives';

import {
  animateViewport,
  type CanvasValues,
  findTargetAt,
  readViewport,
  writeViewport,
} from './canvasValues';

/** The UI-thread state of one drag. */
export interface GuestDragSession {
  guestIds: readonly string[];
  target: DropTarget;
  /** The pointer has stayed within `DWELL_TOLERANCE` of this point for `dwellMs`. */
  dwellPoint: Point;
  dwellMs: number;
  /** True from a dwell zoom until the pointer moves, so the zoom itself never changes `target`. */
  isTargetLocked: boolean;
  viewportBeforeZoom: Viewport | null;
}

export interface GuestDragWorklets {
  /** Drags the whole selection when it includes all of `guestIds`. */
  startDrag: (guestIds: readonly string[], screenPoint: Point) => void;
  moveDrag: (screenPoint: Point) => void;
  /** `isCompleted` is false for a cancelled gesture, which moves nobody. */
  endDrag: (isCompleted: boolean) => void;
  advanceFrame: (elapsedMs: number) => void;
}

interface GuestDragDependencies {
  canvas: CanvasValues;
  session: SharedValue<GuestDragSession | null>;
  pointer: SharedValue<Point>;
  selectedGuestIds: SharedValue<readonly string[]>;
  /** These callbacks run on the React Native thread. */
  onStart: (guestIds: readonly string[]) => void;
  onTargetChange: (target: DropTarget) => void;
  onEnd: (guestIds: readonly string[], target: DropTarget, screenPoint: Point) => void;
}

const DWELL_DURATION_MS = 700;
const DWELL_TOLERANCE = 8;
const DWELL_ZOOM = 0.9;
const DWELL_ZOOM_MARGIN = 24;
/** Lets the drop animation finish before a dwell zoom is reverted. */
const ZOOM_RESTORE_DELAY_MS = 550;

function findDropTarget(canvas: CanvasValues, screenPoint: Point, guestCount: number): DropTarget {
  'worklet';
  const { x, y, width, height } = canvas.visibleArea.get();
  if (screenPoint.y < y) return { type: 'floor' };
  if (screenPoint.y > y + height || screenPoint.x > x + width) return { type: 'unseatZone' };
  return convertToDropTarget(findTargetAt(canvas, screenPoint), guestCount);
}

/**
 * Zooms in on a table under the pointer; over the floor, reverts an earlier dwell zoom. The tolerance
 * restarts at `dwellPoint`, since the pointer may have come to rest at the edge of the previous one.
 */
function applyDwellZoom(
  canvas: CanvasValues,
  session: GuestDragSession,
  dwellPoint: Point,
): GuestDragSession {
  'worklet';
  const { target, viewportBeforeZoom } = session;
  const lockedSession = { ...session, dwellPoint, isTargetLocked: true };
  if (target.type === 'floor' && viewportBeforeZoom) {
    animateViewport(canvas, viewportBeforeZoom);
    return { ...lockedSession, viewportBeforeZoom: null };
  }
  const viewport = readViewport(canvas);
  if (target.type !== 'table' || viewport.zoom >= DETAIL_ZOOM) return session;
  const table = findSceneItem(canvas.scene.get(), target.tableId);
  if (!table) return session;
  const zoomedViewport = zoomAboutPoint(viewport, dwellPoint, DWELL_ZOOM);
  const bounds = expandBox(table.bounds, DWELL_ZOOM_MARGIN);
  animateViewport(canvas, revealBounds(zoomedViewport, bounds, canvas.visibleArea.get()));
  return { ...lockedSession, viewportBeforeZoom: viewportBeforeZoom ?? viewport };
}

export function createGuestDragWorklets({
  canvas,
  session,
  pointer,
  selectedGuestIds,
  onStart,
  onTargetChange,
  onEnd,
}: GuestDragDependencies): GuestDragWorklets {
  const updateTarget = (): void => {
    'worklet';
    const current = session.get();
    if (!current || current.isTargetLocked) return;
    const target = findDropTarget(canvas, pointer.get(), current.guestIds.length);
    if (getDropTargetKey(target) === getDropTargetKey(current.target)) return;
    session.set({ ...current, target });
    scheduleOnRN(onTargetChange, target);
  };

  const startDrag = (touchedGuestIds: readonly string[], screenPoint: Point): void => {
    'worklet';
    const selection = selectedGuestIds.get();
    const isSelected = touchedGuestIds.every((guestId) => selection.includes(guestId));
    const guestIds = isSelected ? selection : touchedGuestIds;
    pointer.set(screenPoint);
    session.set({
      guestIds,
      target: { type: 'floor' },
      dwellPoint: screenPoint,
      dwellMs: 0,
      isTargetLocked: false,
      viewportBeforeZoom: null,
    });
    scheduleOnRN(onStart, guestIds);
  };

  const moveDrag = (screenPoint: Point): void => {
    'worklet';
    const current = session.get();
    if (!current) return;
    pointer.set(screenPoint);
    if (getDistance(screenPoint, current.dwellPoint) > DWELL_TOLERANCE) {
      session.set({ ...current, dwellPoint: screenPoint, dwellMs: 0, isTargetLocked: false });
    }
    updateTarget();
  };

  const endDrag = (isCompleted: boolean): void => {
    'worklet';
    const current = session.get();
    if (!current) return;
    const { guestIds, target, viewportBeforeZoom } = current;
    session.set(null);
    if (viewportBeforeZoom) animateViewport(canvas, viewportBeforeZoom, ZOOM_RESTORE_DELAY_MS);
    const finalTarget: DropTarget = isCompleted ? target : { type: 'floor' };
    scheduleOnRN(onEnd, guestIds, finalTarget, pointer.get());
  };

  const advanceFrame = (elapsedMs: number): void => {
    'worklet';
    const current = session.get();
    if (!current || current.isTargetLocked || current.target.type === 'unseatZone') return;
    const pannedViewport = panAtEdge(
      readViewport(canvas),
      pointer.get(),
      canvas.visibleArea.get(),
      elapsedMs,
      canvas.scene.get().bounds,
    );
    if (pannedViewport) writeViewport(canvas, pannedViewport);
    const next = { ...current, dwellMs: pannedViewport ? 0 : current.dwellMs + elapsedMs };
    const isDwelling = next.dwellMs >= DWELL_DURATION_MS;
    session.set(isDwelling ? applyDwellZoom(canvas, next, pointer.get()) : next);
    updateTarget();
  };

  return { startDrag, moveDrag, endDrag, advanceFrame };
}
