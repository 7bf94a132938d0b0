import {
  type Box,
  expandBox,
  getBoxCenter,
  getOutlineBounds,
  type Outline,
  type Point,
  rotatePoint,
  translateBox,
  translatePoint,
} from './primitives';
import { getTableLayout, SEAT_RADIUS, type TableGeometry } from './tableLayout';

/** A rounded rectangle around a table and its seats. */
export interface HaloShape extends Outline {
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
    isEllipse: false,
    rotation: table.rotation,
    center: translatePoint(tableCenter, rotatePoint(getBoxCenter(bounds), table.rotation)),
    cornerRadius: outline.isEllipse ? bounds.height / 2 : SEAT_RADIUS + HALO_MARGIN,
  };
}

export function getHaloBounds(halo: HaloShape): Box {
  return translateBox(getOutlineBounds(halo), halo.center);
}
