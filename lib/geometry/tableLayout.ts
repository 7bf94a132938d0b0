import { weakMapMemoize } from '@reduxjs/toolkit';

import type { Table, TableShape } from '@/types/seatingPlan';

import {
  type Box,
  buildCenteredBox,
  getOutlineBounds,
  mergeBoxes,
  type Outline,
  type Point,
  rotatePoint,
  translatePoint,
} from './primitives';
import { buildTabletop, SEAT_OFFSET } from './tableShapes';

export type TableGeometry = Pick<Table, 'shape' | 'seatCount' | 'isOneSided' | 'rotation'>;

export interface SeatPosition extends Point {
  /** The unit vector that points away from the table. */
  normal: Point;
}

/** All coordinates are relative to the table's centre. */
export interface TableLayout {
  outline: Outline;
  /** The rotated centre of each seat, by seat index, clockwise around the table. */
  seats: readonly SeatPosition[];
  /** Contains the rotated outline and seats. */
  bounds: Box;
  /** `bounds` at rotation 0. */
  unrotatedBounds: Box;
}

export const SEAT_RADIUS = 21;
/** The radius of a seat at the overview level of detail. */
export const SEAT_DOT_RADIUS = 17;
export const SEAT_SIZE = { width: 2 * SEAT_RADIUS, height: 2 * SEAT_RADIUS };

const getTabletop = weakMapMemoize(buildTabletop);

const computeLayout = weakMapMemoize(
  (shape: TableShape, seatCount: number, isOneSided: boolean, rotation: number): TableLayout => {
    const { edgePoints, ...tabletop } = getTabletop(shape, seatCount, isOneSided);
    const outline = { ...tabletop, rotation };
    const seats = edgePoints.map((edgePoint) => ({
      ...rotatePoint(translatePoint(edgePoint, edgePoint.normal, SEAT_OFFSET), rotation),
      normal: rotatePoint(edgePoint.normal, rotation),
    }));
    const bounds = mergeBoxes([
      getOutlineBounds(outline),
      ...seats.map((seat) => buildCenteredBox(seat, SEAT_SIZE)),
    ]);
    const unrotatedBounds =
      rotation === 0 ? bounds : computeLayout(shape, seatCount, isOneSided, 0).bounds;
    return { outline, seats, bounds, unrotatedBounds };
  },
);

/** Returns the same object for tables with equal geometry. */
export function getTableLayout(table: TableGeometry): TableLayout {
  return computeLayout(table.shape, table.seatCount, table.isOneSided, table.rotation);
}
