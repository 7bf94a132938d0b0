import {
  type Box,
  expandBox,
  getBoxCenter,
  getFitScale,
  type Point,
} from '@/lib/geometry/primitives';

/** Maps plan to screen coordinates: screen = plan × `zoom` + (`x`, `y`). */
export interface Viewport extends Point {
  zoom: number;
}

export type Interval = [min: number, max: number];

export const MAX_ZOOM = 2;
/** The lowest zoom at which seats show names and are touch targets. */
export const DETAIL_ZOOM = 0.6;

const MAX_FIT_ZOOM = 1;
const DEFAULT_MIN_ZOOM = 0.15;
/** The plan distance by which name labels extend beyond the seats. */
export const NAME_LABEL_MARGIN = 76;

export function clampToInterval(value: number, [min, max]: Interval): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

export function convertToPlanPoint(viewport: Viewport, screenPoint: Point): Point {
  'worklet';
  return {
    x: (screenPoint.x - viewport.x) / viewport.zoom,
    y: (screenPoint.y - viewport.y) / viewport.zoom,
  };
}

export function convertToPlanBox(viewport: Viewport, screenBox: Box): Box {
  'worklet';
  const { x, y } = convertToPlanPoint(viewport, screenBox);
  return { x, y, width: screenBox.width / viewport.zoom, height: screenBox.height / viewport.zoom };
}

/** Returns the viewport at `zoom` that shows `planPoint` at `screenPoint`. */
export function buildViewport(planPoint: Point, screenPoint: Point, zoom: number): Viewport {
  'worklet';
  return { x: screenPoint.x - planPoint.x * zoom, y: screenPoint.y - planPoint.y * zoom, zoom };
}

/** Changes the zoom and keeps the plan point under `screenPoint` stationary. */
export function zoomAboutPoint(viewport: Viewport, screenPoint: Point, zoom: number): Viewport {
  'worklet';
  return buildViewport(convertToPlanPoint(viewport, screenPoint), screenPoint, zoom);
}

/** Centres `bounds` in `screenArea`, with space for name labels at the zooms that show them. */
export function getFitViewport(bounds: Box, screenArea: Box): Viewport {
  const zoomWithNames = getFitScale(expandBox(bounds, NAME_LABEL_MARGIN), screenArea);
  const zoomWithoutNames = Math.min(getFitScale(bounds, screenArea), DETAIL_ZOOM);
  const zoom = clampToInterval(zoomWithNames, [zoomWithoutNames, MAX_FIT_ZOOM]);
  return buildViewport(getBoxCenter(bounds), getBoxCenter(screenArea), zoom);
}

/** The minimum is low enough to show `bounds` in half of `screenArea`. */
export function getZoomLimits(bounds: Box, screenArea: Box): Interval {
  'worklet';
  const fitZoom = Math.min(screenArea.width / bounds.width, screenArea.height / bounds.height);
  return [Math.min(DEFAULT_MIN_ZOOM, fitZoom / 2), MAX_ZOOM];
}

/** Returns the translations at `zoom` for which `bounds` covers the centre of `screenArea`. */
export function getPanLimits(
  bounds: Box,
  screenArea: Box,
  zoom: number,
): { x: Interval; y: Interval } {
  'worklet';
  const center = getBoxCenter(screenArea);
  const { x, y, width, height } = expandBox(bounds, screenArea.width / 4 / zoom);
  return {
    x: [center.x - (x + width) * zoom, center.x - x * zoom],
    y: [center.y - (y + height) * zoom, center.y - y * zoom],
  };
}

/** Pans by the shortest distance that shows `bounds` in `screenArea`, on each axis where it fits. */
export function revealBounds(viewport: Viewport, bounds: Box, screenArea: Box): Viewport {
  'worklet';
  const visible = convertToPlanBox(viewport, screenArea);
  const getOffset = (offsetToStart: number, spareLength: number): number =>
    spareLength < 0
      ? 0
      : clampToInterval(0, [offsetToStart, offsetToStart + spareLength]) * viewport.zoom;
  return {
    x: viewport.x + getOffset(visible.x - bounds.x, visible.width - bounds.width),
    y: viewport.y + getOffset(visible.y - bounds.y, visible.height - bounds.height),
    zoom: viewport.zoom,
  };
}
