import type { FloorObject } from '@/types/seatingPlan';

import { getLabelledBounds } from './nameLabels';
import {
  type Box,
  getOutlineBounds,
  mergeBoxes,
  type Outline,
  type Point,
  type Size,
  translateBox,
} from './primitives';
import { getTableLayout, type TableGeometry } from './tableLayout';

export type PositionedTable = TableGeometry & Point;
export type FloorObjectGeometry = Pick<FloorObject, 'width' | 'height' | 'rotation'>;
export type PositionedFloorObject = FloorObjectGeometry & Point;

export function getFloorObjectOutline({ width, height, rotation }: FloorObjectGeometry): Outline {
  return { width, height, rotation, isEllipse: false };
}

/** Returns the plan bounds of `table` and its seats, and of its name labels given `labelSize`. */
export function getTableBounds(table: PositionedTable, labelSize?: Size): Box {
  const bounds = labelSize ? getLabelledBounds(table, labelSize) : getTableLayout(table).bounds;
  return translateBox(bounds, table);
}

export function getFloorObjectBounds(floorObject: PositionedFloorObject): Box {
  return translateBox(getOutlineBounds(getFloorObjectOutline(floorObject)), floorObject);
}

/** Returns null when `tables` and `floorObjects` are both empty. */
export function getPlanBounds(
  tables: readonly PositionedTable[],
  floorObjects: readonly PositionedFloorObject[],
  labelSize?: Size,
): Box | null {
  const boxes = [
    ...tables.map((table) => getTableBounds(table, labelSize)),
    ...floorObjects.map(getFloorObjectBounds),
  ];
  return boxes.length > 0 ? mergeBoxes(boxes) : null;
}
