import { type Box, expandBox, type Point } from '@/lib/geometry/primitives';

import { clampToInterval, convertToPlanBox, type Viewport } from './viewport';

/** In screen points. */
const EDGE_WIDTH = 36;
const CONTENT_MARGIN = 12;
const MAX_SPEED_PER_MS = 0.7;

/** Returns 1 at `start`, -1 at `start` + `length`, and 0 beyond `EDGE_WIDTH` of both. */
function getEdgeFactor(coordinate: number, start: number, length: number): number {
  'worklet';
  const startFactor = clampToInterval(1 - (coordinate - start) / EDGE_WIDTH, [0, 1]);
  const endFactor = clampToInterval(1 - (start + length - coordinate) / EDGE_WIDTH, [0, 1]);
  return startFactor - endFactor;
}

/**
 * Returns the viewport after `pointer` has been near an edge of `screenArea` for `elapsedMs`, or
 * null when it is unchanged. With `contentBounds`, the pan stops once their edge is visible.
 */
export function panAtEdge(
  viewport: Viewport,
  pointer: Point,
  screenArea: Box,
  elapsedMs: number,
  contentBounds: Box | null,
): Viewport | null {
  'worklet';
  const { zoom } = viewport;
  const maxOffset = MAX_SPEED_PER_MS * elapsedMs;
  let offsetX = getEdgeFactor(pointer.x, screenArea.x, screenArea.width) * maxOffset;
  let offsetY = getEdgeFactor(pointer.y, screenArea.y, screenArea.height) * maxOffset;
  if (contentBounds) {
    const visible = convertToPlanBox(viewport, screenArea);
    const content = expandBox(contentBounds, CONTENT_MARGIN / zoom);
    const limitOffset = (offset: number, startOverflow: number, totalOverflow: number): number =>
      clampToInterval(offset, [
        Math.min(0, (startOverflow - totalOverflow) * zoom),
        Math.max(0, startOverflow * zoom),
      ]);
    offsetX = limitOffset(offsetX, visible.x - content.x, content.width - visible.width);
    offsetY = limitOffset(offsetY, visible.y - content.y, content.height - visible.height);
  }
  if (Math.hypot(offsetX, offsetY) < 0.01) return null;
  return { x: viewport.x + offsetX, y: viewport.y + offsetY, zoom };
}
