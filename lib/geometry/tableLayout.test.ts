import { sortBy, sumBy } from 'es-toolkit';

import { buildTable } from '@/tests/support/builders';
import { listGeometries, TABLE_VARIANTS } from '@/tests/support/tableGeometries';

import { getDistance, type Point } from './primitives';
import { getTableLayout, SEAT_RADIUS } from './tableLayout';

function getClockwiseAngle(from: Point, to: Point): number {
  const radians = Math.atan2(to.y, to.x) - Math.atan2(from.y, from.x);
  return ((radians * 180) / Math.PI + 360) % 360;
}

describe.each(TABLE_VARIANTS)('shape $shape with isOneSided $isOneSided', (variant) => {
  const geometries = listGeometries(variant);
  const layouts = geometries.map(getTableLayout);

  it('has seatCount seats', () => {
    expect(layouts.map(({ seats }) => seats.length)).toEqual(
      geometries.map(({ seatCount }) => seatCount),
    );
  });

  it('keeps seats apart', () => {
    const distances = layouts.flatMap(({ seats }) =>
      seats.flatMap((seat, index) =>
        seats.slice(0, index).map((other) => getDistance(seat, other)),
      ),
    );

    expect(Math.min(...distances)).toBeGreaterThan(2 * SEAT_RADIUS + 8);
  });

  it('orders seats clockwise in one revolution', () => {
    for (const { seats } of layouts.slice(1)) {
      const totalAngle = sumBy([...seats.entries()], ([index, seat]) =>
        getClockwiseAngle(seats.at(index - 1)!, seat),
      );

      expect(totalAngle).toBeCloseTo(360);
    }
  });

  it('grows with seatCount', () => {
    const outlines = layouts.map(({ outline }) => outline);

    expect(outlines).toEqual(sortBy(outlines, ['width']));
    expect(outlines.at(-1)!.width).toBeGreaterThan(3 * outlines[0]!.width);
  });
});

describe('getTableLayout', () => {
  it('rotates seats clockwise', () => {
    const { seats } = getTableLayout(buildTable({ shape: 'round', seatCount: 8, rotation: 90 }));

    expect(seats[0]).toMatchObject({ x: expect.closeTo(79), y: expect.closeTo(0) });
  });

  it('positions every seat of a one-sided rectangle above it', () => {
    const { seats } = getTableLayout(buildTable({ shape: 'rectangle', isOneSided: true }));

    expect(seats.filter(({ y }) => y >= 0)).toEqual([]);
  });

  it('positions the odd seat of a rectangle at its end', () => {
    const { seats } = getTableLayout(buildTable({ shape: 'rectangle', seatCount: 7 }));

    expect(seats[3]?.normal).toEqual({ x: expect.closeTo(1), y: expect.closeTo(0) });
  });

  it('ignores isOneSided for a round table', () => {
    expect(getTableLayout(buildTable({ isOneSided: true }))).toEqual(getTableLayout(buildTable()));
  });
});
