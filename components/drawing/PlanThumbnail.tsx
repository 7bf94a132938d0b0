import { partition } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';
import {
  getPlanBounds,
  type PositionedFloorObject,
  type PositionedTable,
} from '@/lib/geometry/planBounds';
import { type Box, type Size, translatePoint } from '@/lib/geometry/primitives';
import {
  buildCirclesPath,
  buildFloorObjectPath,
  buildTablePath,
  formatViewBox,
} from '@/lib/geometry/svgPaths';
import { getTableLayout, SEAT_RADIUS } from '@/lib/geometry/tableLayout';

interface ThumbnailTable extends PositionedTable {
  occupiedSeatIndexes: readonly number[];
}

interface PlanThumbnailProps {
  tables: readonly ThumbnailTable[];
  floorObjects: readonly PositionedFloorObject[];
  /** A number is the side length of a square. */
  size: number | Size;
  /** Defaults to the theme's primary colour. */
  color?: string;
  /** The area shown, in plan coordinates. Defaults to the whole plan. */
  viewBox?: Box;
}

/** A whole plan in one colour on a transparent background, as four paths. */
export const PlanThumbnail = memo(function PlanThumbnail({
  tables,
  floorObjects,
  size,
  color,
  viewBox,
}: PlanThumbnailProps): ReactElement {
  const { colors } = useTheme();
  const fill = color ?? colors.primary;
  const dimensions = typeof size === 'number' ? { width: size, height: size } : size;
  const bounds = viewBox ?? getPlanBounds(tables, floorObjects);
  const seats = tables.flatMap((table) =>
    getTableLayout(table).seats.map((seat, seatIndex) => ({
      ...translatePoint(table, seat),
      isOccupied: table.occupiedSeatIndexes.includes(seatIndex),
    })),
  );
  const [occupiedSeats, freeSeats] = partition(seats, (seat) => seat.isOccupied);
  const layers = [
    { opacity: 0.16, path: floorObjects.map((item) => buildFloorObjectPath(item, item)).join('') },
    { opacity: 0.36, path: tables.map((table) => buildTablePath(table, table)).join('') },
    { opacity: 0.3, path: buildCirclesPath(freeSeats, SEAT_RADIUS) },
    { opacity: 1, path: buildCirclesPath(occupiedSeats, SEAT_RADIUS) },
  ].filter(({ path }) => path !== '');

  return (
    <View aria-hidden style={dimensions}>
      {bounds && (
        <Svg {...dimensions} viewBox={formatViewBox(bounds)}>
          {layers.map(({ opacity, path }) => (
            <Path key={opacity} d={path} fill={fill} fillOpacity={opacity} />
          ))}
        </Svg>
      )}
    </View>
  );
});
