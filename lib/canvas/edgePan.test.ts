import type { Box, Point } from '@/lib/geometry/primitives';

import { panAtEdge } from './edgePan';

function panForOneFrame(pointer: Point, contentBounds: Box | null = null) {
  const screenArea = { x: 0, y: 0, width: 400, height: 600 };
  return panAtEdge({ x: 0, y: 0, zoom: 1 }, pointer, screenArea, 20, contentBounds);
}

it('does not pan while the pointer is away from the edges', () => {
  expect(panForOneFrame({ x: 200, y: 300 })).toBeNull();
});

it('pans faster on the axis where the pointer is nearer to an edge', () => {
  expect(panForOneFrame({ x: 400, y: 18 })).toEqual({ x: -14, y: 7, zoom: 1 });
});

it('does not pan toward an edge that has no content beyond it', () => {
  expect(
    panForOneFrame({ x: 400, y: 300 }, { x: -900, y: 0, width: 1200, height: 100 }),
  ).toBeNull();
});

it('stops when the edge of the content is visible', () => {
  const contentBounds = { x: 0, y: 0, width: 393, height: 100 };

  expect(panForOneFrame({ x: 400, y: 300 }, contentBounds)?.x).toBe(-5);
});
