import type { Box, Size } from '@/lib/geometry/primitives';

import { convertToPlanPoint, DETAIL_ZOOM, MAX_ZOOM, type Viewport } from './viewport';

/** The part of the plan that is mounted, and the resolution at which it is drawn. */
export interface RenderWindow extends Box {
  renderScale: number;
  detailLevel: 'overview' | 'detail';
}

/** Android blurs a magnified Svg, so the first scale above the zoom is used. */
const RENDER_SCALES = [DETAIL_ZOOM / 4, DETAIL_ZOOM / 2, DETAIL_ZOOM, DETAIL_ZOOM * 2];
/** The screen distance that a pan covers between two windows. */
const CELL_SIZE = 180;
const ZOOM_STEPS_PER_OCTAVE = 2;

/** Quantizes `viewport`, so that the result is constant over most frames of a pan or pinch. */
export function getRenderWindow(viewport: Viewport, screenSize: Size): RenderWindow {
  'worklet';
  const zoomStep = Math.floor(Math.log2(viewport.zoom) * ZOOM_STEPS_PER_OCTAVE);
  const quantizedZoom = 2 ** (zoomStep / ZOOM_STEPS_PER_OCTAVE);
  const cellSize = CELL_SIZE / quantizedZoom;
  const center = convertToPlanPoint(viewport, {
    x: screenSize.width / 2,
    y: screenSize.height / 2,
  });
  const width = screenSize.width / quantizedZoom + 3 * cellSize;
  const height = screenSize.height / quantizedZoom + 3 * cellSize;
  return {
    x: Math.round(center.x / cellSize) * cellSize - width / 2,
    y: Math.round(center.y / cellSize) * cellSize - height / 2,
    width,
    height,
    renderScale: RENDER_SCALES.find((scale) => scale > viewport.zoom) ?? MAX_ZOOM,
    detailLevel: viewport.zoom >= DETAIL_ZOOM ? 'detail' : 'overview',
  };
}

export function areRenderWindowsEqual(first: RenderWindow, second: RenderWindow): boolean {
  'worklet';
  return (
    first.x === second.x &&
    first.y === second.y &&
    first.width === second.width &&
    first.renderScale === second.renderScale
  );
}
