import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getBoxStyle } from '@/components/drawing/DrawingFrame';
import {
  buildCenteredBox,
  expandBox,
  getBoxCenter,
  type Point,
  rotatePoint,
  translatePoint,
} from '@/lib/geometry/primitives';
import { getTableLayout, SEAT_RADIUS } from '@/lib/geometry/tableLayout';
import type { Table } from '@/types/seatingPlan';

interface TableHaloProps {
  table: Table;
  /** The table's centre in the parent's coordinates. */
  center: Point;
  fillColor?: string;
  strokeColor?: string;
}

const HALO_MARGIN = 14;
const STROKE_WIDTH = 4;

/** A rounded outline around a table and its seats. */
export function TableHalo({ table, center, fillColor, strokeColor }: TableHaloProps): ReactElement {
  const { unrotatedBounds, outline } = getTableLayout(table);
  const bounds = expandBox(unrotatedBounds, HALO_MARGIN);
  const haloCenter = translatePoint(center, rotatePoint(getBoxCenter(bounds), table.rotation));
  return (
    <View
      style={[
        styles.halo,
        getBoxStyle(buildCenteredBox(haloCenter, bounds)),
        {
          backgroundColor: fillColor,
          borderColor: strokeColor,
          borderWidth: strokeColor ? STROKE_WIDTH : 0,
          borderRadius: outline.isEllipse ? bounds.height / 2 : SEAT_RADIUS + HALO_MARGIN,
          transform: [{ rotate: `${table.rotation}deg` }],
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  halo: { pointerEvents: 'none' },
});
