/** SVG path data with rotation already applied, so that concatenated paths are one element. */
import { type FloorObjectGeometry, getFloorObjectOutline } from './planBounds';
import {
  type Box,
  ORIGIN,
  type Outline,
  type Point,
  rotatePoint,
  translatePoint,
} from './primitives';
import type { HaloShape } from './tableHalo';
import { getTableLayout, type TableGeometry } from './tableLayout';

const CORNER_RADIUS = 14;

export function roundCoordinate(value: number): number {
  return Math.round(value * 100) / 100;
}

function formatPoint(x: number, y: number): string {
  return `${roundCoordinate(x)} ${roundCoordinate(y)}`;
}

/** An ellipse is a rounded rectangle whose corner radii are half of its size. */
function buildOutlinePath(
  { width, height, isEllipse, rotation }: Outline,
  center: Point,
  cornerRadius = CORNER_RADIUS,
): string {
  const right = width / 2;
  const bottom = height / 2;
  const radiusX = isEllipse ? right : Math.min(cornerRadius, right);
  const radiusY = isEllipse ? bottom : Math.min(cornerRadius, bottom);
  const arc = `A${radiusX} ${radiusY} ${rotation} 0 1 `;
  const formatVertex = (x: number, y: number): string => {
    const vertex = translatePoint(center, rotatePoint({ x, y }, rotation));
    return formatPoint(vertex.x, vertex.y);
  };
  return (
    `M${formatVertex(right - radiusX, -bottom)}${arc}${formatVertex(right, radiusY - bottom)}` +
    `L${formatVertex(right, bottom - radiusY)}${arc}${formatVertex(right - radiusX, bottom)}` +
    `L${formatVertex(radiusX - right, bottom)}${arc}${formatVertex(-right, bottom - radiusY)}` +
    `L${formatVertex(-right, radiusY - bottom)}${arc}${formatVertex(radiusX - right, -bottom)}Z`
  );
}

export function buildTablePath(table: TableGeometry, center: Point = ORIGIN): string {
  return buildOutlinePath(getTableLayout(table).outline, center);
}

export function buildHaloPath(halo: HaloShape): string {
  return buildOutlinePath(halo, halo.center, halo.cornerRadius);
}

export function buildFloorObjectPath(
  floorObject: FloorObjectGeometry,
  center: Point = ORIGIN,
): string {
  return buildOutlinePath(getFloorObjectOutline(floorObject), center);
}

export function buildCirclesPath(centers: readonly Point[], radius: number): string {
  const arc = `a${radius} ${radius} 0 1 1 `;
  const circle = `${arc}${2 * radius} 0${arc}${-2 * radius} 0Z`;
  return centers.map(({ x, y }) => `M${formatPoint(x - radius, y)}${circle}`).join('');
}

export function buildPolylinePath(points: readonly Point[]): string {
  return `M${points.map(({ x, y }) => formatPoint(x, y)).join('L')}`;
}

export function formatViewBox({ x, y, width, height }: Box): string {
  return `${formatPoint(x, y)} ${formatPoint(width, height)}`;
}
