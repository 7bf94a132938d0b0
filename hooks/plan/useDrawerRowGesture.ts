import { useMemo } from 'react';
import { type ComposedGesture, Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getDistance, ORIGIN } from '@/lib/geometry/primitives';

import { DRAG_ACTIVATION_DISTANCE, getScreenPoint, LONG_PRESS_DURATION_MS } from './gestureInput';
import type { GuestDragWorklets } from './guestDragWorklets';

/** The callbacks run on the React Native thread. */
export interface DrawerRowGestureOptions {
  canMoveGuests: boolean;
  guestDrag: GuestDragWorklets;
  onPress: (guestIds: readonly string[]) => void;
  onLongPress: (guestIds: readonly string[]) => void;
}

/** The vertical movement at which a touch is left to the list's scroll. */
const SCROLL_DISTANCE = 16;

/** A sideways movement drags `guestIds` at once. After a long press, any direction does. */
export function useDrawerRowGesture(
  guestIds: readonly string[],
  { canMoveGuests, guestDrag, onPress, onLongPress }: DrawerRowGestureOptions,
): ComposedGesture {
  const touchStart = useSharedValue(ORIGIN);
  const isDragging = useSharedValue(false);

  return useMemo(() => {
    const createDragGesture = (): PanGesture =>
      Gesture.Pan()
        .enabled(canMoveGuests)
        .maxPointers(1)
        .onBegin((event) => {
          touchStart.set(getScreenPoint(event));
        })
        .onUpdate((event) => {
          const screenPoint = getScreenPoint(event);
          if (!isDragging.get()) {
            if (getDistance(screenPoint, touchStart.get()) < DRAG_ACTIVATION_DISTANCE) return;
            isDragging.set(true);
            guestDrag.startDrag(guestIds, screenPoint);
          }
          guestDrag.moveDrag(screenPoint);
        })
        .onEnd((_event, isCompleted) => {
          if (isDragging.get()) guestDrag.endDrag(isCompleted);
          isDragging.set(false);
        });

    const sidewaysDrag = createDragGesture()
      .activeOffsetX([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
      .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE]);
    const longPressDrag = createDragGesture()
      .activateAfterLongPress(LONG_PRESS_DURATION_MS)
      .onStart(() => {
        'worklet';
        scheduleOnRN(onLongPress, guestIds);
      });
    const tap = Gesture.Tap()
      .maxDistance(DRAG_ACTIVATION_DISTANCE)
      .onStart(() => {
        scheduleOnRN(onPress, guestIds);
      });
    return Gesture.Race(sidewaysDrag, longPressDrag, tap);
  }, [canMoveGuests, guestDrag, guestIds, isDragging, onLongPress, onPress, touchStart]);
}
