import type { Point } from '@/lib/geometry/primitives';

export const DRAG_ACTIVATION_DISTANCE = 8;
export const LONG_PRESS_DURATION_MS = 450;

export function getScreenPoint(event: { absoluteX: number; absoluteY: number }): Point {
  'worklet';
  return { x: event.absoluteX, y: event.absoluteY };
}
