import {
  type Box,
  expandBox,
  getDistance,
  type Point,
  rotatePoint,
} from '@/lib/geometry/primitives';
import { SEAT_RADIUS } from '@/lib/geometry/tableLayout';
import { SEAT_OFFSET } from '@/lib/geometry/tableShapes';

import type { Scene, SceneItem, SceneTable } from './scene';
import { convertToPlanPoint, DETAIL_ZOOM, type Viewport } from './viewport';

type SeatingTarget =
  | { type: 'seat'; tableId: string; seatIndex: number; guestId: string | null }
  | { type: 'table'; tableId: string };

export type CanvasTarget =
  SeatingTarget | { type: 'floorObject'; floorObjectId: string } | { type: 'floor' };

export type DropTarget = SeatingTarget | { type: 'unseatZone' } | { type: 'floor' };

/** The screen distance around a table within which a touch still hits it. */
const TABLE_HIT_SLOP = 6;

export function isPointInBox(point: Point, box: Box): boolean {
  'worklet';
  const x = point.x - box.x;
  const y = point.y - box.y;
  return x >= 0 && x <= box.width && y >= 0 && y <= box.height;
}

function isPointInOutline(point: Point, item: SceneItem): boolean {
  'worklet';
  const { width, height, isEllipse, rotation } = item.outline;
  const localPoint = rotatePoint({ x: point.x - item.x, y: point.y - item.y }, -rotation);
  const x = Math.abs(localPoint.x) / (width / 2);
  const y = Math.abs(localPoint.y) / (height / 2);
  return (isEllipse ? Math.hypot(x, y) : Math.max(x, y)) <= 1;
}

function findNearestSeat(point: Point, table: SceneTable): { seatIndex: number; distance: number } {
  'worklet';
  const localPoint = { x: point.x - table.x, y: point.y - table.y };
  const distances = table.seats.map((seat) => getDistance(seat, localPoint));
  const distance = Math.min(...distances);
  return { seatIndex: distances.indexOf(distance), distance };
}

/** Returns the nearest table or seat whose hit area contains `point`; the topmost in a tie. */
function findSeatingTarget(
  scene: Scene,
  point: Point,
  zoom: number,
  touchTargetSize: number,
): SeatingTarget | null {
  'worklet';
  const isDetailed = zoom >= DETAIL_ZOOM;
  const touchRadius = touchTargetSize / 2 / zoom;
  const maxSeatDistance = Math.max(
    SEAT_OFFSET + TABLE_HIT_SLOP / zoom,
    isDetailed ? touchRadius : 0,
  );
  let nearestTarget: SeatingTarget | null = null;
  let nearestDistance = Infinity;
  for (const table of scene.tables) {
    if (!isPointInBox(point, expandBox(table.bounds, SEAT_RADIUS + touchRadius))) continue;
    const isOnTabletop = isPointInOutline(point, table);
    const { seatIndex, distance: seatDistance } = findNearestSeat(point, table);
    const distance = isOnTabletop ? 0 : seatDistance;
    const isHit = distance <= maxSeatDistance || getDistance(point, table) <= touchRadius;
    if (!isHit || distance > nearestDistance) continue;
    nearestDistance = distance;
    nearestTarget =
      isDetailed && !isOnTabletop
        ? { type: 'seat', tableId: table.id, seatIndex, guestId: table.guestIds[seatIndex] ?? null }
        : { type: 'table', tableId: table.id };
  }
  return nearestTarget;
}

/** Every table, and from `DETAIL_ZOOM` every seat, is at least `touchTargetSize` points wide. */
export function findCanvasTarget(
  scene: Scene,
  viewport: Viewport,
  screenPoint: Point,
  touchTargetSize: number,
): CanvasTarget {
  'worklet';
  const point = convertToPlanPoint(viewport, screenPoint);
  const seatingTarget = findSeatingTarget(scene, point, viewport.zoom, touchTargetSize);
  if (seatingTarget) return seatingTarget;
  const floorObject = scene.floorObjects.findLast((item) => isPointInOutline(point, item));
  return floorObject ? { type: 'floorObject', floorObjectId: floorObject.id } : { type: 'floor' };
}

/** Returns where `guestCount` guests go when dropped on `target`. Only one guest can take a seat. */
export function convertToDropTarget(target: CanvasTarget, guestCount: number): DropTarget {
  'worklet';
  if (target.type === 'floor' || target.type === 'floorObject') return { type: 'floor' };
  return guestCount === 1 ? target : { type: 'table', tableId: target.tableId };
}

export function getDropTargetKey(target: DropTarget): string {
  'worklet';
  if (target.type === 'seat') return `${target.tableId}/${target.seatIndex}`;
  return target.type === 'table' ? target.tableId : target.type;
}
