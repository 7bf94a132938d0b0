import { useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useServices } from '@/hooks/useServices';
import { getDistance, ORIGIN, type Point } from '@/lib/geometry/primitives';

interface SeatDragOptions {
  /** The centre of each seat, in points. */
  seatCenters: readonly Point[];
  onDrop: (guestId: string, seatIndex: number) => void;
}

export interface SeatDrag {
  draggedGuestId: string | null;
  chipCenter: SharedValue<Point>;
  /** -1 when no seat is under the finger. */
  targetSeatIndex: SharedValue<number>;
  /** The gesture is disabled when `guestId` is null. */
  createGesture: (seatIndex: number, guestId: string | null) => PanGesture;
}

/** Less than the touch slop of a ScrollView, so that a drag from a seat does not scroll. */
const ACTIVATION_DISTANCE = 6;
const MAX_DROP_DISTANCE = 44;
/** The distance of the chip above the finger. */
const CHIP_OFFSET = 48;
const SPRING_CONFIG = { duration: 220, dampingRatio: 0.7 };

function findNearestSeatIndex(seatCenters: readonly Point[], point: Point): number {
  'worklet';
  const distances = seatCenters.map((seatCenter) => getDistance(seatCenter, point));
  return distances.indexOf(Math.min(MAX_DROP_DISTANCE, ...distances));
}

/** Drags a guest between the seats of one table on the UI thread. */
export function useSeatDrag({ seatCenters, onDrop }: SeatDragOptions): SeatDrag {
  const { haptics } = useServices();
  const [draggedGuestId, setDraggedGuestId] = useState<string | null>(null);
  const touchStart = useSharedValue(ORIGIN);
  const chipCenter = useSharedValue(ORIGIN);
  const targetSeatIndex = useSharedValue(-1);

  function createGesture(seatIndex: number, guestId: string | null): PanGesture {
    const source = seatCenters[seatIndex] ?? ORIGIN;
    const startDrag = (): void => {
      haptics.playEffect('lift');
      setDraggedGuestId(guestId);
    };
    const signalTargetChange = (): void => haptics.playEffect('targetChange');
    const dropGuest = (targetIndex: number): void => {
      haptics.playEffect('drop');
      if (guestId !== null) onDrop(guestId, targetIndex);
    };
    const endDrag = (): void => setDraggedGuestId(null);

    return Gesture.Pan()
      .enabled(guestId !== null)
      .minDistance(ACTIVATION_DISTANCE)
      .onBegin(({ absoluteX, absoluteY }) => touchStart.set({ x: absoluteX, y: absoluteY }))
      .onStart(() => {
        chipCenter.set({ x: source.x, y: source.y - CHIP_OFFSET });
        scheduleOnRN(startDrag);
      })
      .onUpdate(({ absoluteX, absoluteY }) => {
        const x = source.x + absoluteX - touchStart.get().x;
        const y = source.y + absoluteY - touchStart.get().y;
        chipCenter.set({ x, y: y - CHIP_OFFSET });
        const nearestIndex = findNearestSeatIndex(seatCenters, { x, y });
        const targetIndex = nearestIndex === seatIndex ? -1 : nearestIndex;
        if (targetIndex === targetSeatIndex.get()) return;
        targetSeatIndex.set(targetIndex);
        if (targetIndex >= 0) scheduleOnRN(signalTargetChange);
      })
      .onEnd((_event, isCompleted) => {
        const targetIndex = isCompleted ? targetSeatIndex.get() : -1;
        targetSeatIndex.set(-1);
        if (targetIndex >= 0) scheduleOnRN(dropGuest, targetIndex);
        const { x, y } = seatCenters[targetIndex] ?? source;
        chipCenter.set(
          withSpring({ x, y }, SPRING_CONFIG, (isFinished) => {
            if (isFinished) scheduleOnRN(endDrag);
          }),
        );
      });
  }

  return { draggedGuestId, chipCenter, targetSeatIndex, createGesture };
}
