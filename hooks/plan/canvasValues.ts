import { Easing, type SharedValue, withDelay, withTiming } from 'react-native-reanimated';

import { type CanvasTarget, findCanvasTarget } from '@/lib/canvas/hitTesting';
import type { Scene } from '@/lib/canvas/scene';
import type { Viewport } from '@/lib/canvas/viewport';
import type { Box, Point } from '@/lib/geometry/primitives';

/**
 * The canvas state that worklets read and write. The canvas fills the window, so screen coordinates
 * equal a gesture's `absoluteX` and `absoluteY`.
 */
export interface CanvasValues {
  x: SharedValue<number>;
  y: SharedValue<number>;
  zoom: SharedValue<number>;
  scene: SharedValue<Scene>;
  /** The screen area between the header, the toolbar and a docked drawer. */
  visibleArea: SharedValue<Box>;
  touchTargetSize: SharedValue<number>;
}

const ANIMATION_DURATION_MS = 320;

export function readViewport(canvas: CanvasValues): Viewport {
  'worklet';
  return { x: canvas.x.get(), y: canvas.y.get(), zoom: canvas.zoom.get() };
}

/** Also cancels any running viewport animation. */
export function writeViewport(canvas: CanvasValues, viewport: Viewport): void {
  'worklet';
  canvas.x.set(viewport.x);
  canvas.y.set(viewport.y);
  canvas.zoom.set(viewport.zoom);
}

export function animateViewport(canvas: CanvasValues, viewport: Viewport, delayMs = 0): void {
  'worklet';
  const config = { duration: ANIMATION_DURATION_MS, easing: Easing.out(Easing.cubic) };
  canvas.x.set(withDelay(delayMs, withTiming(viewport.x, config)));
  canvas.y.set(withDelay(delayMs, withTiming(viewport.y, config)));
  canvas.zoom.set(withDelay(delayMs, withTiming(viewport.zoom, config)));
}

export function findTargetAt(canvas: CanvasValues, screenPoint: Point): CanvasTarget {
  'worklet';
  return findCanvasTarget(
    canvas.scene.get(),
    readViewport(canvas),
    screenPoint,
    canvas.touchTargetSize.get(),
  );
}
