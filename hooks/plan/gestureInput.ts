import type { GestureResponderEvent } from 'react-native';

import type { Point } from '@/lib/geometry/primitives';

export const DRAG_ACTIVATION_DISTANCE = 8;
export const LONG_PRESS_DURATION_MS = 450;

export function getScreenPoint(event: { absoluteX: number; absoluteY: number }): Point {
  'worklet';
  return { x: event.absoluteX, y: event.absoluteY };
}

/** Keeps a touch that a tap gesture handled from also pressing the sheet that the tap opened. */
export function preventDefaultPress(event: GestureResponderEvent): void {
  if (event.cancelable) event.preventDefault();
}
