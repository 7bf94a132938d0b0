import { getSizeFromCorner } from './resizeFloorObject';

it('snaps the size to the step', () => {
  expect(getSizeFromCorner({ x: 153, y: 48 }, 0)).toEqual({ width: 300, height: 100 });
});

it('measures along the rotated axes', () => {
  expect(getSizeFromCorner({ x: -50, y: 150 }, 90)).toEqual({ width: 300, height: 100 });
});

it('clamps the size to the allowed range', () => {
  expect(getSizeFromCorner({ x: -10, y: 9000 }, 0)).toEqual({ width: 40, height: 4000 });
});
