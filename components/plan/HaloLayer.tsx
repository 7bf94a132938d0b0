import { weakMapMemoize } from '@reduxjs/toolkit';
import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { DrawingFrame } from '@/components/drawing/DrawingFrame';
import { ScaledOrigin } from '@/components/drawing/ScaledOrigin';
import { getPlanBounds } from '@/lib/geometry/planBounds';
import { expandBox, ORIGIN } from '@/lib/geometry/primitives';
import { buildHaloPath } from '@/lib/geometry/svgPaths';
import type { Table } from '@/types/seatingPlan';

interface HaloGroup {
  tables: readonly Table[];
  color: string;
}

interface HaloLayerProps {
  groups: readonly HaloGroup[];
  renderScale: number;
}

/** Contains the corners of a rotated halo, which extend furthest beyond its table's bounds. */
const LAYER_MARGIN = 120;

const getHaloPath = weakMapMemoize((table: Table) => buildHaloPath(table, table));

/** Fills the halos of any number of tables, with one path per group instead of a view per table. */
export function HaloLayer({ groups, renderScale }: HaloLayerProps): ReactElement | null {
  const visibleGroups = groups.filter(({ tables }) => tables.length > 0);
  const bounds = getPlanBounds(
    visibleGroups.flatMap(({ tables }) => tables),
    [],
  );
  if (!bounds) return null;
  return (
    <ScaledOrigin origin={ORIGIN} scale={1}>
      <DrawingFrame
        unrotatedBounds={expandBox(bounds, LAYER_MARGIN)}
        rotation={0}
        renderScale={renderScale}
        shapes={visibleGroups.map(({ tables, color }) => (
          <Path key={color} d={tables.map((table) => getHaloPath(table)).join('')} fill={color} />
        ))}
      />
    </ScaledOrigin>
  );
}
