import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getBoxStyle } from '@/components/drawing/DrawingFrame';
import { buildCenteredBox, type Point } from '@/lib/geometry/primitives';
import { getHaloShape } from '@/lib/geometry/tableHalo';
import type { Table } from '@/types/seatingPlan';

interface TableHaloProps {
  table: Table;
  /** The table's centre in the parent's coordinates. */
  center: Point;
  fillColor?: string;
  strokeColor?: string;
}

const STROKE_WIDTH = 4;

/** A rounded outline around a table and its seats. */
export function TableHalo({ table, center, fillColor, strokeColor }: TableHaloProps): ReactElement {
  const shape = getHaloShape(table, center);
  return (
    <View
      style={[
        styles.halo,
        getBoxStyle(buildCenteredBox(shape.center, shape)),
        {
          backgroundColor: fillColor,
          borderColor: strokeColor,
          borderWidth: strokeColor ? STROKE_WIDTH : 0,
          borderRadius: shape.cornerRadius,
          transform: [{ rotate: `${table.rotation}deg` }],
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  halo: { pointerEvents: 'none' },
});
