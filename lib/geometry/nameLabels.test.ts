import { clamp, range } from 'es-toolkit';

import { buildTable } from '@/tests/support/builders';
import { listGeometries, TABLE_VARIANTS } from '@/tests/support/tableGeometries';

import { getNameLabels, NAME_LABEL_SIZE } from './nameLabels';
import {
  type Box,
  buildCenteredBox,
  doBoxesOverlap,
  getBoxCenter,
  type Outline,
  type Point,
  rotatePoint,
} from './primitives';
import { getTableLayout, SEAT_RADIUS, SEAT_SIZE } from './tableLayout';

const FULL_NAME_LABEL_SIZE = { width: 130, height: 30 };

function doesBoxOverlapSeat(box: Box, seat: Point): boolean {
  const deltaX = seat.x - clamp(seat.x, box.x, box.x + box.width);
  const deltaY = seat.y - clamp(seat.y, box.y, box.y + box.height);
  return deltaX ** 2 + deltaY ** 2 < SEAT_RADIUS ** 2;
}

/** Returns whether the projections of `box` and `outline` onto `axis` are disjoint. */
function isSeparatingAxis(axis: Point, box: Box, outline: Outline): boolean {
  const localAxis = rotatePoint(axis, -outline.rotation);
  const extentX = Math.abs(localAxis.x * outline.width) / 2;
  const extentY = Math.abs(localAxis.y * outline.height) / 2;
  const outlineEnd = outline.isEllipse ? Math.hypot(extentX, extentY) : extentX + extentY;
  const center = getBoxCenter(box);
  const boxExtent = (Math.abs(axis.x * box.width) + Math.abs(axis.y * box.height)) / 2;
  return center.x * axis.x + center.y * axis.y - boxExtent > outlineEnd;
}

describe.each([NAME_LABEL_SIZE, FULL_NAME_LABEL_SIZE])(
  'labels of $width × $height, for every shape, seat count and rotation',
  (labelSize) => {
    const geometries = TABLE_VARIANTS.flatMap((variant) => listGeometries(variant, range(360)));

    it('do not overlap each other', () => {
      const failure = geometries.find((geometry) =>
        getNameLabels(geometry, labelSize).some((label, index, labels) =>
          labels.slice(0, index).some((other) => doBoxesOverlap(label, other)),
        ),
      );

      expect(failure).toBeUndefined();
    });

    it('do not overlap a seat', () => {
      const failure = geometries.find((geometry) => {
        const labels = getNameLabels(geometry, labelSize);
        return getTableLayout(geometry).seats.some((seat) => {
          const seatBox = buildCenteredBox(seat, SEAT_SIZE);
          return labels.some(
            (label) => doBoxesOverlap(label, seatBox) && doesBoxOverlapSeat(label, seat),
          );
        });
      });

      expect(failure).toBeUndefined();
    });

    it('do not overlap the table', () => {
      const failure = geometries.find((geometry) => {
        const { outline, seats } = getTableLayout(geometry);
        return getNameLabels(geometry, labelSize).some(
          (label, seatIndex) => !isSeparatingAxis(seats[seatIndex]!.normal, label, outline),
        );
      });

      expect(failure).toBeUndefined();
    });
  },
);

describe('getNameLabels', () => {
  it('aligns each label towards its seat', () => {
    const labels = getNameLabels(buildTable({ shape: 'round', seatCount: 4 }));

    expect(labels.map(({ align }) => align)).toEqual(['center', 'left', 'center', 'right']);
  });

  it('gives a leader line to each displaced label along a straight side', () => {
    const labels = getNameLabels(
      buildTable({ shape: 'rectangle', isOneSided: true, seatCount: 4 }),
    );

    expect(labels.map(({ leaderLine }) => leaderLine !== null)).toEqual([false, true, false, true]);
  });
});
