import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getBoxStyle } from '@/components/drawing/DrawingFrame';
import { Icon } from '@/components/ui/Icon';
import { MIN_TOUCH_TARGET, RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { getSizeFromCorner } from '@/lib/floorObjects/resizeFloorObject';
import type { FloorObjectGeometry } from '@/lib/geometry/planBounds';
import {
  buildCenteredBox,
  ORIGIN,
  type Point,
  rotatePoint,
  type Size,
  translatePoint,
} from '@/lib/geometry/primitives';

interface ResizeHandleProps {
  floorObject: FloorObjectGeometry;
  /** The position of the object's centre in the parent. */
  origin: Point;
  scale: number;
  onDragStart: () => void;
  /** Called only when the snapped size changes. */
  onResize: (size: Size) => void;
  onDragEnd: () => void;
}

const TARGET_SIZE = { width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET };

/** A draggable corner. Screen readers use the width and depth fields instead. */
export function ResizeHandle({
  floorObject: { width, height, rotation },
  origin,
  scale,
  onDragStart,
  onResize,
  onDragEnd,
}: ResizeHandleProps): ReactElement {
  const { colors } = useTheme();
  const centerOnScreen = useSharedValue(ORIGIN);
  const reportedSize = useSharedValue<Size>({ width, height });
  const corner = rotatePoint({ x: width / 2, y: height / 2 }, rotation);
  const gesture = Gesture.Pan()
    .minDistance(0)
    .onBegin(({ absoluteX, absoluteY }) => {
      centerOnScreen.set({ x: absoluteX - corner.x * scale, y: absoluteY - corner.y * scale });
      reportedSize.set({ width, height });
      scheduleOnRN(onDragStart);
    })
    .onUpdate(({ absoluteX, absoluteY }) => {
      const { x, y } = centerOnScreen.get();
      const size = getSizeFromCorner(
        { x: (absoluteX - x) / scale, y: (absoluteY - y) / scale },
        rotation,
      );
      const previousSize = reportedSize.get();
      if (size.width === previousSize.width && size.height === previousSize.height) return;
      reportedSize.set(size);
      scheduleOnRN(onResize, size);
    })
    .onFinalize(() => scheduleOnRN(onDragEnd));

  return (
    <GestureDetector gesture={gesture}>
      <View
        aria-hidden
        testID="resize-handle"
        style={[
          getBoxStyle(buildCenteredBox(translatePoint(origin, corner, scale), TARGET_SIZE)),
          styles.target,
        ]}
      >
        <View
          style={[
            styles.handle,
            { backgroundColor: colors.primary, transform: [{ rotate: `${rotation + 90}deg` }] },
          ]}
        >
          <Icon name="maximize-2" size={14} color="onPrimary" />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center', justifyContent: 'center' },
  handle: { padding: 7, borderRadius: RADIUS.pill },
});
