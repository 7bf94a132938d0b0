import { clamp } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DrawingText } from '@/components/drawing/DrawingText';
import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { getTableBounds } from '@/lib/geometry/planBounds';
import type { Table } from '@/types/seatingPlan';

interface TableMarkerProps {
  table: Table;
  label: string;
  renderScale: number;
}

const ROW_WIDTH = 400;

/** A pill on the top edge of `table`, enlarged at low zoom to stay legible. */
export const TableMarker = memo(function TableMarker({
  table,
  label,
  renderScale,
}: TableMarkerProps): ReactElement {
  const { colors } = useTheme();
  const fontSize = clamp(17 / renderScale, 14, 42);
  const { x, y, width } = getTableBounds(table);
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
    width: ROW_WIDTH,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  pill: { borderRadius: RADIUS.pill },
});
