import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import type { CanvasValues } from '@/hooks/plan/canvasValues';
import { useTheme } from '@/hooks/useTheme';
import type { AlignedPosition } from '@/lib/canvas/alignment';

interface AlignmentGuidesProps {
  canvas: CanvasValues;
  position: SharedValue<AlignedPosition>;
}

/** Lines in screen coordinates through the dragged item's centre, on each aligned axis. */
export function AlignmentGuides({
  canvas: { x, y, zoom },
  position,
}: AlignmentGuidesProps): ReactElement {
  const { colors } = useTheme();
  const verticalStyle = useAnimatedStyle(() => ({
    opacity: position.get().isXAligned ? 1 : 0,
    transform: [{ translateX: position.get().x * zoom.get() + x.get() }],
  }));
  const horizontalStyle = useAnimatedStyle(() => ({
    opacity: position.get().isYAligned ? 1 : 0,
    transform: [{ translateY: position.get().y * zoom.get() + y.get() }],
  }));
  const colorStyle = { backgroundColor: colors.primary };
  return (
    <>
      <Animated.View style={[styles.vertical, colorStyle, verticalStyle]} />
      <Animated.View style={[styles.horizontal, colorStyle, horizontalStyle]} />
    </>
  );
}

const styles = StyleSheet.create({
  vertical: { position: 'absolute', top: 0, bottom: 0, left: -0.5, width: 1 },
  horizontal: { position: 'absolute', left: 0, right: 0, top: -0.5, height: 1 },
});
