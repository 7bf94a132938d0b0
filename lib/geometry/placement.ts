/** Finds free positions for new tables and floor objects. */
import { maxBy, minBy, range } from 'es-toolkit';

import type { SeatingPlan } from '@/types/seatingPlan';

import { getLabelledBounds } from './nameLabels';
import { type FloorObjectGeometry, getFloorObjectOutline } from './planBounds';
import {
  type Box,
  buildCenteredBox,
  doBoxesOverlap,
  expandBox,
  getBoxCenter,
  getOutlineBounds,
  mergeBoxes,
  ORIGIN,
  type Point,
  type Size,
  translateBox,
} from './primitives';
import { getTableLayout, type TableGeometry } from './tableLayout';

/** Width divided by height of the canvas area on a phone. */
const PORTRAIT_ASPECT_RATIO = 0.72;
const SEAT_CLEARANCE = 34;
const FLOOR_OBJECT_CLEARANCE = 12;
/** Footprints may overlap by this much, because positions are rounded to integers. */
const ROUNDING_TOLERANCE = 2;

/** Returns the area that `table` needs for its names and an aisle, relative to its centre. */
export function getTableFootprint(table: TableGeometry): Box {
  return mergeBoxes([
    expandBox(getLabelledBounds(table), ROUNDING_TOLERANCE),
    expandBox(getTableLayout(table).bounds, SEAT_CLEARANCE),
  ]);
}

export function getFloorObjectFootprint(floorObject: FloorObjectGeometry): Box {
  return expandBox(getOutlineBounds(getFloorObjectOutline(floorObject)), FLOOR_OBJECT_CLEARANCE);
}

function getTableObstacles({ tables }: SeatingPlan): Box[] {
  return Object.values(tables).map((table) => translateBox(getTableFootprint(table), table));
}

function getFloorObjectObstacles({ floorObjects }: SeatingPlan): Box[] {
  return Object.values(floorObjects).map((floorObject) =>
    translateBox(getFloorObjectFootprint(floorObject), floorObject),
  );
}

function getObstacles(seatingPlan: SeatingPlan): Box[] {
  return [...getTableObstacles(seatingPlan), ...getFloorObjectObstacles(seatingPlan)];
}

function isUnobstructed(box: Box, obstacles: Box[]): boolean {
  const innerBox = expandBox(box, -ROUNDING_TOLERANCE);
  return !obstacles.some((obstacle) => doBoxesOverlap(innerBox, obstacle));
}

/** Returns the integer position at which the centre of `footprint` is at `center`. */
function alignFootprint(footprint: Box, center: Point): Point {
  const offset = getBoxCenter(footprint);
  // Adding 0 converts -0, which Firestore would store as a double.
  return { x: Math.round(center.x - offset.x) + 0, y: Math.round(center.y - offset.y) + 0 };
}

function getPortraitColumnCount(cellCount: number, cellSize: Size): number {
  const getViewportHeight = (columnCount: number): number =>
    Math.max(
      (columnCount * cellSize.width) / PORTRAIT_ASPECT_RATIO,
      Math.ceil(cellCount / columnCount) * cellSize.height,
    );
  return minBy(range(1, cellCount + 1), getViewportHeight) ?? 1;
}

/** Returns whether `footprint`, moved to `position`, overlaps nothing in `seatingPlan`. */
export function isPositionFree(seatingPlan: SeatingPlan, footprint: Box, position: Point): boolean {
  return isUnobstructed(translateBox(footprint, position), getObstacles(seatingPlan));
}

/**
 * Returns `tables` positioned in reading order on a portrait grid. The grid continues from the
 * lowest existing table and skips cells that overlap a table or a floor object.
 */
export function positionOnGrid<Geometry extends TableGeometry>(
  seatingPlan: SeatingPlan,
  tables: readonly Geometry[],
): (Geometry & Point)[] {
  const footprints = tables.map(getTableFootprint);
  const cellSize = {
    width: Math.round(Math.max(...footprints.map(({ width }) => width))),
    height: Math.round(Math.max(...footprints.map(({ height }) => height))),
  };
  const tableObstacles = getTableObstacles(seatingPlan);
  const lowestTable = maxBy(tableObstacles, ({ y, height }) => y + height);
  const firstCell = buildCenteredBox(ORIGIN, cellSize);
  const top = lowestTable ? lowestTable.y + lowestTable.height - cellSize.height : firstCell.y;
  const { x: left, width } = lowestTable ? mergeBoxes(tableObstacles) : firstCell;
  const columnCount = Math.max(
    lowestTable ? 2 : 1,
    Math.round(width / cellSize.width),
    getPortraitColumnCount(tableObstacles.length + tables.length, cellSize),
  );
  const obstacles = [...tableObstacles, ...getFloorObjectObstacles(seatingPlan)].filter(
    ({ y, height }) => y + height > top,
  );
  const getCell = (index: number): Box => ({
    x: left + (index % columnCount) * cellSize.width,
    y: top + Math.floor(index / columnCount) * cellSize.height,
    ...cellSize,
  });

  let cellIndex = -1;
  return tables.map((table) => {
    do cellIndex += 1;
    while (!isUnobstructed(getCell(cellIndex), obstacles));
    const cellCenter = getBoxCenter(getCell(cellIndex));
    return { ...table, ...alignFootprint(getTableFootprint(table), cellCenter) };
  });
}

/** Returns the free position for `footprint` that is nearest to `target`, in its row or column. */
export function findNearestFreePosition(
  seatingPlan: SeatingPlan,
  footprint: Box,
  target: Point,
): Point {
  const obstacles = getObstacles(seatingPlan);
  const targetBox = translateBox(footprint, target);
  const candidates = obstacles.flatMap((obstacle) =>
    [
      { ...targetBox, y: obstacle.y + obstacle.height },
      { ...targetBox, x: obstacle.x + obstacle.width },
      { ...targetBox, y: obstacle.y - footprint.height },
      { ...targetBox, x: obstacle.x - footprint.width },
    ].filter((box) => doBoxesOverlap(expandBox(box, ROUNDING_TOLERANCE), obstacle)),
  );
  // Horizontal distance has twice the weight, which keeps the plan in portrait proportions.
  const getWeightedDistance = ({ x, y }: Box): number =>
    Math.round(2 * Math.abs(x - targetBox.x) + Math.abs(y - targetBox.y));
  const freeBoxes = [targetBox, ...candidates].filter((box) => isUnobstructed(box, obstacles));
  return alignFootprint(
    footprint,
    getBoxCenter(minBy(freeBoxes, getWeightedDistance) ?? targetBox),
  );
}
