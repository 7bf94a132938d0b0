import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { DetailLevel } from '@/components/drawing/DrawingFrame';
import type { CompletedDrop } from '@/hooks/plan/useGuestMoves';
import { getSeatCenter } from '@/lib/canvas/scene';
import { ORIGIN, type Point } from '@/lib/geometry/primitives';

import { SeatMarker } from './SeatMarker';

interface DropAnimationProps {
  drop: CompletedDrop;
  detailLevel: DetailLevel;
}

interface TransitionProps {
  start: Point;
  end: Point;
  progress: SharedValue<number>;
  children: ReactNode;
}

const SPRING_CONFIG = { duration: 320, dampingRatio: 0.62 };
const INITIAL_SCALE = 1.6;

function Transition({ start, end, progress, children }: TransitionProps): ReactElement {
  const transitionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: start.x + (end.x - start.x) * progress.get() },
      { translateY: start.y + (end.y - start.y) * progress.get() },
      { scale: INITIAL_SCALE + (1 - INITIAL_SCALE) * progress.get() },
    ],
  }));
  return <Animated.View style={[styles.origin, transitionStyle]}>{children}</Animated.View>;
}

/** Springs the dropped guests from the release point into their seats, once per mount. */
export function DropAnimation({
  drop: { table, assignments, origin },
  detailLevel,
}: DropAnimationProps): ReactElement[] | null {
  const [isRunning, setIsRunning] = useState(true);
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(
      withSpring(1, SPRING_CONFIG, (isFinished) => {
        if (isFinished) scheduleOnRN(setIsRunning, false);
      }),
    );
  }, [progress]);
  if (!isRunning) return null;

  return assignments.map(({ guest, seatIndex }) => (
    <Transition
      key={guest.id}
      start={origin}
      end={getSeatCenter(table, seatIndex)}
      progress={progress}
    >
      <SeatMarker guest={guest} center={ORIGIN} tone="primary" detailLevel={detailLevel} />
    </Transition>
  ));
}

const styles = StyleSheet.create({
  origin: { position: 'absolute', left: 0, top: 0 },
});
