import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type DetailLevel, getBoxStyle } from '@/components/drawing/DrawingFrame';
import { DrawingText } from '@/components/drawing/DrawingText';
import { useTheme } from '@/hooks/useTheme';
import { buildCenteredBox, type Point } from '@/lib/geometry/primitives';
import { SEAT_RADIUS, SEAT_SIZE } from '@/lib/geometry/tableLayout';
import { formatInitials } from '@/lib/seating/names';
import type { Guest } from '@/types/seatingPlan';

interface SeatMarkerProps {
  guest: Guest;
  center: Point;
  tone: 'primary' | 'success' | 'warning';
  detailLevel: DetailLevel;
}

/** A guest drawn over a seat, before or just after a drop. */
export function SeatMarker({ guest, center, tone, detailLevel }: SeatMarkerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[
        getBoxStyle(buildCenteredBox(center, SEAT_SIZE)),
        styles.marker,
        { backgroundColor: colors[tone] },
      ]}
    >
      {detailLevel === 'detail' && (
        <DrawingText fontSize={14} weight="bold" color={colors.onPrimary}>
          {formatInitials(guest)}
        </DrawingText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SEAT_RADIUS,
    pointerEvents: 'none',
  },
});
