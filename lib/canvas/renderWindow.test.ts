import { range, uniqWith } from 'es-toolkit';
import fc from 'fast-check';

import { expandBox } from '@/lib/geometry/primitives';

import { isPointInBox } from './hitTesting';
import { areRenderWindowsEqual, getRenderWindow } from './renderWindow';
import { convertToPlanBox, MAX_ZOOM, NAME_LABEL_MARGIN } from './viewport';

const SCREEN = { x: 0, y: 0, width: 390, height: 844 };

const viewportArbitrary = fc.record({
  x: fc.integer({ min: -20_000, max: 20_000 }),
  y: fc.integer({ min: -20_000, max: 20_000 }),
  zoom: fc.integer({ min: 2, max: MAX_ZOOM * 100 }).map((percentage) => percentage / 100),
});

it('includes every table whose name labels can be on screen', () => {
  fc.assert(
    fc.property(viewportArbitrary, (viewport) => {
      const { x, y, width, height } = expandBox(
        convertToPlanBox(viewport, SCREEN),
        NAME_LABEL_MARGIN,
      );
      const renderWindow = getRenderWindow(viewport, SCREEN);

      expect(isPointInBox({ x, y }, renderWindow)).toBe(true);
      expect(isPointInBox({ x: x + width, y: y + height }, renderWindow)).toBe(true);
    }),
    { seed: 1 },
  );
});

it('never rasterizes below the displayed zoom', () => {
  fc.assert(
    fc.property(viewportArbitrary, (viewport) => {
      expect(getRenderWindow(viewport, SCREEN).renderScale).toBeGreaterThanOrEqual(viewport.zoom);
    }),
    { seed: 1 },
  );
});

it('changes at most twice during a pan of 360 points', () => {
  const renderWindows = range(360).map((x) => getRenderWindow({ x, y: 0, zoom: 1 }, SCREEN));

  expect(uniqWith(renderWindows, areRenderWindowsEqual).length).toBeLessThanOrEqual(3);
});
