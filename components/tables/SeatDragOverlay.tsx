import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { getBoxStyle } from '@/components/drawing/DrawingFrame';
import { DrawingText } from '@/components/drawing/DrawingText';
import { RADIUS } from '@/constants/theme';
import type { SeatDrag } from '@/hooks/tables/useSeatDrag';
import { useTheme } from '@/hooks/useTheme';
import { buildCenteredBox, expandBox, ORIGIN, type Point } from '@/lib/geometry/primitives';
import { SEAT_SIZE } from '@/lib/geometry/tableLayout';
import { formatInitials } from '@/lib/seating/names';
import type { Guest } from '@/types/seatingPlan';

interface SeatDragOverlayProps extends Pick<SeatDrag, 'chipCenter' | 'targetSeatIndex'> {
  guest: Guest;
  seatCenters: readonly Point[];
  scale: number;
}

const SEAT_BOX = buildCenteredBox(ORIGIN, SEAT_SIZE);
const TARGET_RING_BOX = expandBox(SEAT_BOX, 6);

/** The dragged guest, and a ring around the seat that they would take. */
export function SeatDragOverlay({
  guest,
  seatCenters,
  scale,
  chipCenter,
  targetSeatIndex,
}: SeatDragOverlayProps): ReactElement {
  const { colors, floatingShadow } = useTheme();
  const chipStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: chipCenter.get().x }, { translateY: chipCenter.get().y }],
  }));
  const ringStyle = useAnimatedStyle(() => {
    const target = seatCenters[targetSeatIndex.get()];
    return {
      opacity: target ? 1 : 0,
      transform: [{ translateX: target?.x ?? 0 }, { translateY: target?.y ?? 0 }],
    };
  });
  return (
    <>
      <Animated.View
        style={[
          getBoxStyle(TARGET_RING_BOX, scale),
          styles.circle,
          { borderWidth: 3, borderColor: colors.success, backgroundColor: `${colors.success}33` },
          ringStyle,
        ]}
      />
      <Animated.View
        aria-hidden
        style={[
          getBoxStyle(SEAT_BOX),
          styles.circle,
          {
            backgroundColor: colors.primary,
            borderColor: colors.surface,
            boxShadow: floatingShadow,
          },
          chipStyle,
        ]}
      >
        <DrawingText fontSize={14} weight="bold" color={colors.onPrimary}>
          {formatInitials(guest)}
        </DrawingText>
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.pill,
    pointerEvents: 'none',
  },
});
