import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { RADIUS } from '@/constants/theme';
import type { MoveFeedback } from '@/hooks/plan/useMoveFeedback';
import { useTheme } from '@/hooks/useTheme';
import { formatDragLabel } from '@/lib/canvas/dropPreview';
import { clampToInterval } from '@/lib/canvas/viewport';
import type { Point } from '@/lib/geometry/primitives';
import type { Guest } from '@/types/seatingPlan';

interface DragChipProps {
  guests: readonly Guest[];
  pointer: SharedValue<Point>;
  feedback: MoveFeedback;
}

const POINTER_CLEARANCE = 58;
const SCREEN_MARGIN = 8;

/** The dragged guests above the finger, with the outcome of releasing them there. */
export function DragChip({ guests, pointer, feedback }: DragChipProps): ReactElement {
  const { colors, floatingShadow } = useTheme();
  const screenWidth = useSafeAreaFrame().width;
  const measuredWidth = useSharedValue(0);
  const positionStyle = useAnimatedStyle(() => {
    const width = measuredWidth.get();
    const maxLeft = screenWidth - SCREEN_MARGIN - width;
    return {
      opacity: width > 0 ? 1 : 0,
      transform: [
        { translateX: clampToInterval(pointer.get().x - width / 2, [SCREEN_MARGIN, maxLeft]) },
        { translateY: pointer.get().y - POINTER_CLEARANCE },
      ],
    };
  });

  const { preview, targetWarning } = feedback;
  const message = preview?.hasOverflow ? preview.message : (targetWarning ?? preview?.message);
  const isWarning = targetWarning !== null || preview?.hasOverflow;
  return (
    <Animated.View
      onLayout={({ nativeEvent }) => measuredWidth.set(nativeEvent.layout.width)}
      style={[styles.container, positionStyle]}
    >
      {message !== undefined && (
        <View
          style={[styles.outcome, { backgroundColor: isWarning ? colors.warning : colors.text }]}
        >
          {isWarning && <Icon name="alert-triangle" size={14} color="surface" />}
          <AppText
            variant="caption"
            weight="semibold"
            color="surface"
            maxFontSizeMultiplier={1.4}
            style={styles.text}
          >
            {message}
          </AppText>
        </View>
      )}
      <View style={[styles.chip, { backgroundColor: colors.primary, boxShadow: floatingShadow }]}>
        <Icon name={guests.length > 1 ? 'users' : 'user'} size={18} color="onPrimary" />
        <AppText
          weight="bold"
          color="onPrimary"
          numberOfLines={1}
          ellipsizeMode="middle"
          maxFontSizeMultiplier={1.4}
          style={styles.text}
        >
          {formatDragLabel(guests)}
        </AppText>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    bottom: '100%',
    alignItems: 'center',
    gap: 6,
    maxWidth: 280,
    pointerEvents: 'none',
  },
  outcome: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: RADIUS.input,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    maxWidth: '100%',
    minHeight: 44,
    paddingHorizontal: 16,
    borderRadius: RADIUS.pill,
    transform: [{ rotate: '-2deg' }],
  },
  text: { flexShrink: 1 },
});
