import { type Point, rotatePoint, type Size } from '@/lib/geometry/primitives';
import { SIDE_LENGTH_RANGE } from '@/schemas/floorObject';

function snapSideLength(sideLength: number): number {
  'worklet';
  const { min, max, step } = SIDE_LENGTH_RANGE;
  return Math.min(max, Math.max(min, Math.round(sideLength / step) * step));
}

/** Returns the size whose bottom-right corner, after `rotation`, is at `corner` from the centre. */
export function getSizeFromCorner(corner: Point, rotation: number): Size {
  'worklet';
  const { x, y } = rotatePoint(corner, -rotation);
  return { width: snapSideLength(2 * x), height: snapSideLength(2 * y) };
}
