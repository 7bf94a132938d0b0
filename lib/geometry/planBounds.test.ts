import { buildFloorObject, buildTable } from '@/tests/support/builders';

import { getFloorObjectBounds, getPlanBounds, getTableBounds } from './planBounds';

it('has no bounds for an empty plan', () => {
  expect(getPlanBounds([], [])).toBeNull();
});

it('contains tables, their seats and floor objects', () => {
  const floorObject = buildFloorObject({ x: 500, y: 0, width: 200, height: 100 });

  expect(getPlanBounds([buildTable()], [floorObject])).toEqual({
    x: expect.closeTo(-100),
    y: expect.closeTo(-100),
    width: expect.closeTo(700),
    height: expect.closeTo(200),
  });
});

it('includes name labels when labelSize is given', () => {
  expect(getTableBounds(buildTable(), { width: 100, height: 20 }).width).toBeCloseTo(416);
});

it('applies the rotation of a floor object', () => {
  const bounds = getFloorObjectBounds(buildFloorObject({ width: 300, height: 80, rotation: 90 }));

  expect(bounds).toMatchObject({ width: expect.closeTo(80), height: expect.closeTo(300) });
});
