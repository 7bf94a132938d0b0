import { groupBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Path, type PathProps } from 'react-native-svg';

import type { DetailLevel } from '@/components/drawing/DrawingFrame';
import type { ThemeColors } from '@/constants/theme';
import { type Point, rotatePoint, translatePoint } from '@/lib/geometry/primitives';
import { buildCirclesPath, buildPolylinePath } from '@/lib/geometry/svgPaths';
import { SEAT_DOT_RADIUS, SEAT_RADIUS } from '@/lib/geometry/tableLayout';
import type { Guest, Tag } from '@/types/seatingPlan';

export interface DrawnSeat extends Point {
  guest: Guest | null;
  tags: readonly Tag[];
  isSelected: boolean;
  isHighlighted: boolean;
  isDimmed: boolean;
}

interface SeatShapesProps {
  seats: readonly DrawnSeat[];
  detailLevel: DetailLevel;
  colors: ThemeColors;
}

/** The distance by which rings and badges extend beyond a seat. */
export const SEAT_DECORATION_MARGIN = 12;

const DIMMED_OPACITY = 0.3;
const TAG_DOT_RADIUS = 6;
const TAG_DOT_OFFSETS = [45, 77, 109, 141].map((degrees) =>
  rotatePoint({ x: SEAT_RADIUS + 1, y: 0 }, degrees),
);
const CHECK_BADGE_RADIUS = 8;
const CHECK_BADGE_OFFSET = rotatePoint({ x: SEAT_RADIUS, y: 0 }, -45);
const CHECK_MARK_POINTS = [
  { x: -3.2, y: 0.2 },
  { x: -1, y: 2.5 },
  { x: 3.2, y: -2.3 },
];

const METRICS_BY_DETAIL_LEVEL = {
  overview: { radius: SEAT_DOT_RADIUS, strokeWidth: 2.6, ringWidth: 5, checkMarkScale: 2.4 },
  detail: { radius: SEAT_RADIUS, strokeWidth: 1.2, ringWidth: 2.5, checkMarkScale: 1 },
};

function renderCircles(
  centers: readonly Point[],
  radius: number,
  pathProps: PathProps,
  key?: string,
): ReactElement | null {
  if (centers.length === 0) return null;
  return <Path key={key} d={buildCirclesPath(centers, radius)} fill="none" {...pathProps} />;
}

/** Draws all seats of one appearance as one Path, because each Svg element is a native view. */
export function SeatShapes({ seats, detailLevel, colors }: SeatShapesProps): ReactElement {
  const { radius, strokeWidth, ringWidth, checkMarkScale } = METRICS_BY_DETAIL_LEVEL[detailLevel];
  const isDetailed = detailLevel === 'detail';
  const ringRadius = radius + 2.5 + ringWidth;
  const freeSeats = seats.filter((seat) => !seat.guest);
  const dimmedSeats = seats.filter((seat) => seat.guest && seat.isDimmed);
  const opaqueSeats = seats.filter((seat) => seat.guest && !seat.isDimmed);
  const highlightedSeats = seats.filter((seat) => seat.isHighlighted);
  const selectedSeats = seats.filter((seat) => seat.isSelected);
  const checkCenters = opaqueSeats
    .filter((seat) => seat.guest?.isCheckedIn)
    .map((seat) => (isDetailed ? translatePoint(seat, CHECK_BADGE_OFFSET) : seat));
  const checkMarkPaths = checkCenters.map((center) =>
    buildPolylinePath(
      CHECK_MARK_POINTS.map((point) => translatePoint(center, point, checkMarkScale)),
    ),
  );
  const tagDots = (isDetailed ? opaqueSeats : []).flatMap((seat) =>
    TAG_DOT_OFFSETS.flatMap((offset, index) => {
      const tag = seat.tags[index];
      return tag ? { ...translatePoint(seat, offset), color: tag.colour } : [];
    }),
  );
  const badgeOutline = isDetailed ? { stroke: colors.canvas, strokeWidth: 2 } : null;

  return (
    <>
      {renderCircles(highlightedSeats, ringRadius, {
        fill: colors.warningContainer,
        stroke: colors.warning,
        strokeWidth: ringWidth + 1.5,
      })}
      {renderCircles(selectedSeats, ringRadius, { stroke: colors.text, strokeWidth: ringWidth })}
      {renderCircles(freeSeats, radius - strokeWidth / 2, {
        stroke: colors.outline,
        strokeWidth,
        strokeDasharray: isDetailed ? [4, 3] : undefined,
      })}
      {renderCircles(dimmedSeats, radius, { fill: colors.primary, fillOpacity: DIMMED_OPACITY })}
      {renderCircles(opaqueSeats, radius, { fill: colors.primary })}
      {Object.entries(groupBy(tagDots, (dot) => dot.color)).map(([color, dots]) =>
        renderCircles(dots, TAG_DOT_RADIUS, { fill: color, ...badgeOutline }, color),
      )}
      {renderCircles(checkCenters, isDetailed ? CHECK_BADGE_RADIUS : radius + 0.5, {
        fill: colors.success,
        ...badgeOutline,
      })}
      {checkMarkPaths.length > 0 && (
        <Path
          d={checkMarkPaths.join('')}
          fill="none"
          stroke={colors.onPrimary}
          strokeWidth={1.8 * checkMarkScale}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
    </>
  );
}
