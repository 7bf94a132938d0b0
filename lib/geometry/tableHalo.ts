import {
  expandBox,
  getBoxCenter,
  type Point,
  rotatePoint,
  type Size,
  translatePoint,
} from './primitives';
import { getTableLayout, SEAT_RADIUS, type TableGeometry } from './tableLayout';

/** A rounded rectangle around a table and its seats, which has the table's rotation. */
export interface HaloShape extends Size {
  center: Point;
  cornerRadius: number;
}

const HALO_MARGIN = 14;

export function getHaloShape(table: TableGeometry, tableCenter: Point): HaloShape {
  const { unrotatedBounds, outline } = getTableLayout(table);
  const bounds = expandBox(unrotatedBounds, HALO_MARGIN);
  return {
    width: bounds.width,
    height: bounds.height,
    center: translatePoint(tableCenter, rotatePoint(getBoxCenter(bounds), table.rotation)),
    cornerRadius: outline.isEllipse ? bounds.height / 2 : SEAT_RADIUS + HALO_MARGIN,
  };
}
