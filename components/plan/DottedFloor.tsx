import { range } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';

import type { CanvasValues } from '@/hooks/plan/canvasValues';
import { useTheme } from '@/hooks/useTheme';

const DOT_SPACING = 18;
const DOT_DIAMETER = 1.7;
/** A zoom at which the dots are `DOT_SPACING` apart. */
const BASE_ZOOM = 0.7;

/** One screen-sized tile of dots, translated modulo its spacing and scaled modulo one octave. */
export const DottedFloor = memo(function DottedFloor({
  canvas: { x, y, zoom },
}: {
  canvas: CanvasValues;
}): ReactElement {
  const { colors } = useTheme();
  const frame = useSafeAreaFrame();
  const width = Math.ceil(frame.width) + DOT_SPACING;
  const height = Math.ceil(frame.height) + DOT_SPACING;

  const tileStyle = useAnimatedStyle(() => {
    const octaves = Math.log2(zoom.get() / BASE_ZOOM);
    const scale = 2 ** (octaves - Math.floor(octaves));
    const spacing = DOT_SPACING * scale;
    return {
      transform: [
        { translateX: x.get() - Math.ceil(x.get() / spacing) * spacing },
        { translateY: y.get() - Math.ceil(y.get() / spacing) * spacing },
        { scale },
      ],
    };
  });

  const rows = range(DOT_SPACING / 2, height, DOT_SPACING);
  return (
    <Animated.View aria-hidden style={[styles.tile, tileStyle]}>
      <Svg width={width} height={height}>
        <Path
          d={rows.map((rowY) => `M${DOT_SPACING / 2} ${rowY}H${width}`).join('')}
          stroke={colors.gridDot}
          strokeWidth={DOT_DIAMETER}
          strokeLinecap="round"
          strokeDasharray={[0.01, DOT_SPACING - 0.01]}
        />
      </Svg>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  tile: { position: 'absolute', transformOrigin: 'left top', pointerEvents: 'none' },
});
