import { useMemo } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { CanvasTarget } from '@/lib/canvas/hitTesting';
import { ORIGIN, type Point } from '@/lib/geometry/primitives';

import { type CanvasValues, findTargetAt, readViewport, writeViewport } from './canvasValues';
import { DRAG_ACTIVATION_DISTANCE, getScreenPoint, LONG_PRESS_DURATION_MS } from './gestureInput';
import type { GuestDragWorklets } from './guestDragWorklets';
import type { ItemDragWorklets } from './useItemDrag';
import { panViewport, pinchViewport, releaseViewport, zoomInAtPoint } from './viewportGestures';

/** The callbacks must be stable. They run on the React Native thread. */
interface CanvasGestureOptions {
  canvas: CanvasValues;
  guestDrag: GuestDragWorklets;
  itemDrag: ItemDragWorklets;
  canMoveGuests: boolean;
  canMoveItems: boolean;
  onTap: (target: CanvasTarget) => void;
  onGuestsLongPress: (guestIds: readonly string[]) => void;
  onViewportGesture: () => void;
}

const MAX_DOUBLE_TAP_DISTANCE = 32;

/** Recognizes every canvas gesture on the untransformed viewport, by hit testing the scene. */
export function useCanvasGesture({
  canvas,
  guestDrag,
  itemDrag,
  canMoveGuests,
  canMoveItems,
  onTap,
  onGuestsLongPress,
  onViewportGesture,
}: CanvasGestureOptions): ComposedGesture {
  const touchStart = useSharedValue(ORIGIN);
  const isPanningViewport = useSharedValue(false);

  return useMemo(() => {
    /** Returns false when nothing at `screenPoint` can be dragged. */
    const startDrag = (screenPoint: Point): boolean => {
      'worklet';
      const target = findTargetAt(canvas, screenPoint);
      if (canMoveGuests && target.type === 'seat' && target.guestId !== null) {
        guestDrag.startDrag([target.guestId], screenPoint);
        return true;
      }
      if (!canMoveItems || target.type === 'floor') return false;
      const itemId = target.type === 'floorObject' ? target.floorObjectId : target.tableId;
      itemDrag.startDrag(itemId, screenPoint);
      return true;
    };

    const endDrag = (isCompleted: boolean): void => {
      'worklet';
      guestDrag.endDrag(isCompleted);
      itemDrag.endDrag(isCompleted);
    };

    const pan = Gesture.Pan()
      .withTestId('plan-pan')
      .minDistance(DRAG_ACTIVATION_DISTANCE)
      .averageTouches(true)
      .onBegin((event) => {
        touchStart.set(getScreenPoint(event));
        // Stops momentum.
        writeViewport(canvas, readViewport(canvas));
      })
      .onStart((event) => {
        const isDragging = event.numberOfPointers === 1 && startDrag(touchStart.get());
        isPanningViewport.set(!isDragging);
        scheduleOnRN(onViewportGesture);
      })
      .onChange((event) => {
        if (isPanningViewport.get()) {
          panViewport(canvas, { x: event.changeX, y: event.changeY });
          return;
        }
        guestDrag.moveDrag(getScreenPoint(event));
        itemDrag.moveDrag(getScreenPoint(event));
      })
      .onEnd((event, isCompleted) => {
        if (!isPanningViewport.get()) endDrag(isCompleted);
        else releaseViewport(canvas, { x: event.velocityX, y: event.velocityY });
      });

    const pinch = Gesture.Pinch()
      .withTestId('plan-pinch')
      .onStart(() => {
        // The first finger of a pinch may have started a drag.
        endDrag(false);
        isPanningViewport.set(true);
        scheduleOnRN(onViewportGesture);
      })
      .onChange((event) => {
        pinchViewport(canvas, { x: event.focalX, y: event.focalY }, event.scaleChange);
      });

    const tap = Gesture.Tap()
      .maxDistance(DRAG_ACTIVATION_DISTANCE)
      .maxDuration(LONG_PRESS_DURATION_MS)
      .onStart((event) => {
        scheduleOnRN(onTap, findTargetAt(canvas, getScreenPoint(event)));
      });

    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(MAX_DOUBLE_TAP_DISTANCE)
      .onStart((event) => {
        const { type } = findTargetAt(canvas, getScreenPoint(event));
        if (type !== 'floor' && (type !== 'floorObject' || canMoveItems)) return;
        zoomInAtPoint(canvas, getScreenPoint(event));
        scheduleOnRN(onViewportGesture);
      });

    const longPress = Gesture.LongPress()
      .minDuration(LONG_PRESS_DURATION_MS)
      .maxDistance(DRAG_ACTIVATION_DISTANCE)
      .onStart((event) => {
        const target = findTargetAt(canvas, getScreenPoint(event));
        if (!canMoveGuests || target.type !== 'seat' || target.guestId === null) return;
        scheduleOnRN(onGuestsLongPress, [target.guestId]);
      });

    // A tap does not wait for a double tap, which acts only where a tap opens nothing.
    return Gesture.Simultaneous(
      doubleTap,
      Gesture.Race(tap, Gesture.Simultaneous(pan, pinch, longPress)),
    );
  }, [
    canMoveGuests,
    canMoveItems,
    canvas,
    guestDrag,
    isPanningViewport,
    itemDrag,
    onGuestsLongPress,
    onTap,
    onViewportGesture,
    touchStart,
  ]);
}
