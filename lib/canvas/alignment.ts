import { type Box, doBoxesOverlap, type Point } from '@/lib/geometry/primitives';

import type { Scene } from './scene';
import { convertToPlanBox, type Viewport } from './viewport';

export interface AlignedPosition extends Point {
  isXAligned: boolean;
  isYAligned: boolean;
}

/** In screen points. */
const SNAP_DISTANCE = 6;

function findNearestValue(value: number, candidates: number[], maxDistance: number): number | null {
  'worklet';
  let nearestValue: number | null = null;
  let nearestDistance = maxDistance;
  for (const candidate of candidates) {
    const distance = Math.abs(candidate - value);
    if (distance > nearestDistance) continue;
    nearestValue = candidate;
    nearestDistance = distance;
  }
  return nearestValue;
}

/** Snaps each coordinate of `position` to the centre of a visible item other than `itemId`. */
export function alignPosition(
  scene: Scene,
  itemId: string,
  position: Point,
  viewport: Viewport,
  screenArea: Box,
): AlignedPosition {
  'worklet';
  const visibleBounds = convertToPlanBox(viewport, screenArea);
  const items = scene.floorObjects
    .concat(scene.tables)
    .filter((item) => item.id !== itemId && doBoxesOverlap(item.bounds, visibleBounds));
  const snapAxis = (axis: keyof Point): number | null =>
    findNearestValue(
      position[axis],
      items.map((item) => item[axis]),
      SNAP_DISTANCE / viewport.zoom,
    );
  const x = snapAxis('x');
  const y = snapAxis('y');
  return {
    x: x ?? Math.round(position.x),
    y: y ?? Math.round(position.y),
    isXAligned: x !== null,
    isYAligned: y !== null,
  };
}
