import { weakMapMemoize } from '@reduxjs/toolkit';
import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { DrawingFrame } from '@/components/drawing/DrawingFrame';
import { ScaledOrigin } from '@/components/drawing/ScaledOrigin';
import { expandBox, mergeBoxes, ORIGIN } from '@/lib/geometry/primitives';
import { buildHaloPath } from '@/lib/geometry/svgPaths';
import { getHaloBounds, getHaloShape } from '@/lib/geometry/tableHalo';
import type { Table } from '@/types/seatingPlan';

interface HaloGroup {
  tables: readonly Table[];
  color: string;
}

interface HaloLayerProps {
  groups: readonly HaloGroup[];
  renderScale: number;
}

/** Covers the truncation of the Svg's size to whole points at the lowest scale. */
const LAYER_MARGIN = 20;

const getHalo = weakMapMemoize((table: Table) => {
  const shape = getHaloShape(table, table);
  return { path: buildHaloPath(shape), bounds: getHaloBounds(shape) };
});

/** Fills the halos of any number of tables, with one path per group instead of a view per table. */
export function HaloLayer({ groups, renderScale }: HaloLayerProps): ReactElement | null {
  const visibleGroups = groups.filter(({ tables }) => tables.length > 0);
  if (visibleGroups.length === 0) return null;
  const boxes = visibleGroups.flatMap(({ tables }) => tables.map((table) => getHalo(table).bounds));
  return (
    <ScaledOrigin origin={ORIGIN} scale={1}>
      <DrawingFrame
        unrotatedBounds={expandBox(mergeBoxes(boxes), LAYER_MARGIN)}
        rotation={0}
        renderScale={renderScale}
        shapes={visibleGroups.map(({ tables, color }) => (
          <Path key={color} d={tables.map((table) => getHalo(table).path).join('')} fill={color} />
        ))}
      />
    </ScaledOrigin>
  );
}
