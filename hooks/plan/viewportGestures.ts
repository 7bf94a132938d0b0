/** Worklets that apply pan, pinch and double-tap input to the viewport. */
import { withDecay, withTiming } from 'react-native-reanimated';

import {
  clampToInterval,
  getPanLimits,
  getZoomLimits,
  type Interval,
  MAX_ZOOM,
  zoomAboutPoint,
} from '@/lib/canvas/viewport';
import type { Point } from '@/lib/geometry/primitives';

import { animateViewport, type CanvasValues, readViewport, writeViewport } from './canvasValues';

/** A double tap goes to the first of these that is clearly above the current zoom. */
const DOUBLE_TAP_ZOOMS = [0.3, 1];
const MIN_DOUBLE_TAP_FACTOR = 1.5;

export function panViewport(canvas: CanvasValues, offset: Point): void {
  'worklet';
  const { x, y, zoom } = readViewport(canvas);
  writeViewport(canvas, { x: x + offset.x, y: y + offset.y, zoom });
}

export function pinchViewport(canvas: CanvasValues, focalPoint: Point, factor: number): void {
  'worklet';
  const viewport = readViewport(canvas);
  const limits = getZoomLimits(canvas.scene.get().bounds, canvas.visibleArea.get());
  const zoom = clampToInterval(viewport.zoom * factor, limits);
  writeViewport(canvas, zoomAboutPoint(viewport, focalPoint, zoom));
}

export function zoomInAtPoint(canvas: CanvasValues, screenPoint: Point): void {
  'worklet';
  const viewport = readViewport(canvas);
  const minZoom = viewport.zoom * MIN_DOUBLE_TAP_FACTOR;
  const zoom = DOUBLE_TAP_ZOOMS.find((candidate) => candidate >= minZoom) ?? MAX_ZOOM;
  animateViewport(canvas, zoomAboutPoint(viewport, screenPoint, zoom));
}

function createReleaseAnimation(translation: number, velocity: number, limits: Interval): number {
  'worklet';
  const clampedTranslation = clampToInterval(translation, limits);
  return clampedTranslation === translation
    ? withDecay({ velocity, clamp: limits })
    : withTiming(clampedTranslation);
}

/** Continues a pan with momentum, or returns a plan that was moved out of view. */
export function releaseViewport(canvas: CanvasValues, velocity: Point): void {
  'worklet';
  const { x, y, zoom } = readViewport(canvas);
  const limits = getPanLimits(canvas.scene.get().bounds, canvas.visibleArea.get(), zoom);
  canvas.x.set(createReleaseAnimation(x, velocity.x, limits.x));
  canvas.y.set(createReleaseAnimation(y, velocity.y, limits.y));
}
