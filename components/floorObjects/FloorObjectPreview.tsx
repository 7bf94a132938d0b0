import { type ReactElement, useState } from 'react';

import { PlanThumbnail } from '@/components/drawing/PlanThumbnail';
import { PreviewPanel } from '@/components/drawing/PreviewPanel';
import { ScaledOrigin } from '@/components/drawing/ScaledOrigin';
import { usePreviewSize } from '@/hooks/tables/usePreviewSize';
import { getFloorObjectBounds, getTableBounds } from '@/lib/geometry/planBounds';
import {
  buildCenteredBox,
  doBoxesOverlap,
  getFitScale,
  type Size,
} from '@/lib/geometry/primitives';
import type { FloorObject, SeatingPlan } from '@/types/seatingPlan';

import { FloorObjectDrawing } from './FloorObjectDrawing';
import { ResizeHandle } from './ResizeHandle';

interface FloorObjectPreviewProps {
  seatingPlan: SeatingPlan;
  floorObject: FloorObject;
  onResize: (size: Size) => void;
}

const HEIGHT_FRACTION = 0.3;
const MAX_SCALE = 0.42;
/** The largest fraction of the preview that the object fills, which leaves room to enlarge it. */
const MAX_FILL_FRACTION = 0.66;

/** A floor object among its neighbours on the plan. */
export function FloorObjectPreview({
  seatingPlan,
  floorObject,
  onResize,
}: FloorObjectPreviewProps): ReactElement {
  const size = usePreviewSize(HEIGHT_FRACTION);
  // The scale is constant during a drag, so that the handle stays under the finger.
  const [dragScale, setDragScale] = useState<number | null>(null);
  const fitScale = getFitScale(getFloorObjectBounds(floorObject), size) * MAX_FILL_FRACTION;
  const scale = dragScale ?? Math.min(MAX_SCALE, fitScale);
  const origin = { x: size.width / 2, y: size.height / 2 };
  const viewBox = buildCenteredBox(floorObject, {
    width: size.width / scale,
    height: size.height / scale,
  });
  const visibleTables = Object.values(seatingPlan.tables)
    .filter((table) => doBoxesOverlap(getTableBounds(table), viewBox))
    .map((table) => ({ ...table, occupiedSeatIndexes: [] }));

  return (
    <PreviewPanel>
      <PlanThumbnail
        tables={visibleTables}
        floorObjects={Object.values(seatingPlan.floorObjects).filter(
          ({ id }) => id !== floorObject.id,
        )}
        size={size}
        viewBox={viewBox}
      />
      <ScaledOrigin origin={origin} scale={scale}>
        <FloorObjectDrawing floorObject={floorObject} detailLevel="overview" renderScale={scale} />
      </ScaledOrigin>
      <ResizeHandle
        floorObject={floorObject}
        origin={origin}
        scale={scale}
        onDragStart={() => setDragScale(scale)}
        onResize={onResize}
        onDragEnd={() => setDragScale(null)}
      />
    </PreviewPanel>
  );
}
