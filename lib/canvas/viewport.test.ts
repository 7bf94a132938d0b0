import {
  convertToPlanBox,
  convertToPlanPoint,
  DETAIL_ZOOM,
  getFitViewport,
  getPanLimits,
  getZoomLimits,
  revealBounds,
  zoomAboutPoint,
} from './viewport';

const SCREEN_AREA = { x: 0, y: 100, width: 400, height: 600 };
const IDENTITY_VIEWPORT = { x: 0, y: 0, zoom: 1 };

function buildSquare(size: number) {
  return { x: 0, y: 0, width: size, height: size };
}

it('keeps the plan point under the focal point when zooming', () => {
  const viewport = { x: 30, y: -70, zoom: 0.5 };
  const focalPoint = { x: 120, y: 340 };

  const zoomedViewport = zoomAboutPoint(viewport, focalPoint, 2);

  expect(convertToPlanPoint(zoomedViewport, focalPoint)).toEqual({ x: 180, y: 820 });
});

describe('getFitViewport', () => {
  it('centres a large plan at the zoom that fills the narrower axis', () => {
    const viewport = getFitViewport(buildSquare(2000), SCREEN_AREA);

    expect(convertToPlanBox(viewport, SCREEN_AREA)).toEqual({
      x: 0,
      y: -500,
      width: 2000,
      height: 3000,
    });
  });

  it('does not magnify a small plan', () => {
    expect(getFitViewport(buildSquare(50), SCREEN_AREA).zoom).toBe(1);
  });

  it('stays at the detail level when the seats fit and the names do not', () => {
    expect(getFitViewport(buildSquare(600), SCREEN_AREA).zoom).toBe(DETAIL_ZOOM);
  });
});

it('allows zooming out beyond the fit of a very large plan', () => {
  const bounds = buildSquare(20_000);

  const [minZoom] = getZoomLimits(bounds, SCREEN_AREA);

  expect(minZoom).toBeLessThan(getFitViewport(bounds, SCREEN_AREA).zoom);
});

it('keeps a quarter of the screen width on the plan at the pan limits', () => {
  expect(getPanLimits(buildSquare(1000), SCREEN_AREA, 1).x).toEqual([-900, 300]);
});

describe('revealBounds', () => {
  it('pans only on the axis where the bounds are clipped', () => {
    const bounds = { x: 350, y: 200, width: 100, height: 100 };

    expect(revealBounds(IDENTITY_VIEWPORT, bounds, SCREEN_AREA)).toEqual({ x: -50, y: 0, zoom: 1 });
  });

  it('does not pan to bounds that exceed the screen area', () => {
    expect(revealBounds(IDENTITY_VIEWPORT, buildSquare(900), SCREEN_AREA)).toEqual(
      IDENTITY_VIEWPORT,
    );
  });
});
