import { clamp } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DetailLevel } from '@/components/drawing/DrawingFrame';
import { DrawingText } from '@/components/drawing/DrawingText';
import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { NAME_LABEL_SIZE } from '@/lib/geometry/nameLabels';
import { getTableBounds } from '@/lib/geometry/planBounds';
import type { Table } from '@/types/seatingPlan';

interface TableMarkerProps {
  table: Table;
  label: string;
  detailLevel: DetailLevel;
  renderScale: number;
}

const ROW_WIDTH = 400;

/** A pill above `table` and its names, enlarged at low zoom to stay legible. */
export const TableMarker = memo(function TableMarker({
  table,
  label,
  detailLevel,
  renderScale,
}: TableMarkerProps): ReactElement {
  const { colors } = useTheme();
  const fontSize = clamp(17 / renderScale, 14, 42);
  const { x, y, width } = getTableBounds(
    table,
    detailLevel === 'detail' ? NAME_LABEL_SIZE : undefined,
  );
  return (
    <View
      aria-hidden
      style={[styles.row, { left: x + (width - ROW_WIDTH) / 2, top: y - 1.5 * fontSize }]}
    >
      <View
        style={[
          styles.pill,
          {
            backgroundColor: colors.warning,
            paddingHorizontal: fontSize * 0.6,
            paddingVertical: fontSize * 0.2,
          },
        ]}
      >
        <DrawingText fontSize={fontSize} weight="bold" color={colors.onPrimary}>
          {label}
        </DrawingText>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    // Above the outline of a drop target.
    zIndex: 1,
    width: ROW_WIDTH,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  pill: { borderRadius: RADIUS.pill },
});
