import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { shallowEqual } from 'react-redux';

import { type DetailLevel, DrawingFrame } from '@/components/drawing/DrawingFrame';
import { useTheme } from '@/hooks/useTheme';
import { getNameLabels } from '@/lib/geometry/nameLabels';
import { expandBox, getDistance } from '@/lib/geometry/primitives';
import { buildPolylinePath, buildTablePath } from '@/lib/geometry/svgPaths';
import { getTableLayout, type TableGeometry } from '@/lib/geometry/tableLayout';
import type { Guest, Table, Tag } from '@/types/seatingPlan';

import { type DrawnSeat, SEAT_DECORATION_MARGIN, SeatShapes } from './SeatShapes';
import { SeatTexts } from './SeatTexts';
import { TableCaption } from './TableCaption';

type DrawnTable = TableGeometry & Pick<Table, 'label' | 'isReserved'>;

export interface TableDrawingProps {
  table: DrawnTable;
  /** The guest at each seat index. */
  occupants: readonly (Guest | null)[];
  detailLevel: DetailLevel;
  /** The zoom at which the drawing is sharpest. It does not change the displayed size. */
  renderScale: number;
  /** The tags of the guest at each seat index. */
  occupantTags?: readonly (readonly Tag[] | undefined)[];
  selectedSeatIndexes?: readonly number[];
  highlightedSeatIndexes?: readonly number[];
  dimmedSeatIndexes?: readonly number[];
  /** Omits the names beside the seats at the 'detail' level. */
  areNamesHidden?: boolean;
}

const STROKE_WIDTH_BY_DETAIL_LEVEL = { overview: 2.6, detail: 1.2 };

/** Compares array props by element, since callers derive them again after every edit. */
function arePropsEqual(previous: TableDrawingProps, next: TableDrawingProps): boolean {
  const propNames = Object.keys({ ...previous, ...next }) as (keyof TableDrawingProps)[];
  return propNames.every((name) => shallowEqual(previous[name], next[name]));
}

/** One table in plan units, centred on its parent's centre. It receives no touches. */
export const TableDrawing = memo(function TableDrawing({
  table,
  occupants,
  detailLevel,
  renderScale,
  occupantTags = [],
  selectedSeatIndexes = [],
  highlightedSeatIndexes = [],
  dimmedSeatIndexes = [],
  areNamesHidden = false,
}: TableDrawingProps): ReactElement {
  const { colors } = useTheme();
  const layout = getTableLayout(table);
  const isDetailed = detailLevel === 'detail';
  const seats = layout.seats.map(({ x, y }, seatIndex): DrawnSeat => ({
    x,
    y,
    guest: occupants[seatIndex] ?? null,
    tags: occupantTags[seatIndex] ?? [],
    isSelected: selectedSeatIndexes.includes(seatIndex),
    isHighlighted: highlightedSeatIndexes.includes(seatIndex),
    isDimmed: dimmedSeatIndexes.includes(seatIndex),
  }));
  const nameLabels = isDetailed && !areNamesHidden ? getNameLabels(table) : [];
  const leaderLines = nameLabels.flatMap(({ leaderLine }, seatIndex) =>
    leaderLine && occupants[seatIndex] ? [leaderLine] : [],
  );
  const maxLeaderLength = Math.max(0, ...leaderLines.map((line) => getDistance(...line)));
  const strokeWidth = STROKE_WIDTH_BY_DETAIL_LEVEL[detailLevel];

  return (
    <DrawingFrame
      unrotatedBounds={expandBox(layout.unrotatedBounds, SEAT_DECORATION_MARGIN + maxLeaderLength)}
      rotation={table.rotation}
      renderScale={renderScale}
      shapes={
        <>
          <Path
            d={buildTablePath(table)}
            fill={table.isReserved ? colors.primaryContainer : colors.tableFill}
            stroke={table.isReserved ? colors.primary : colors.tableStroke}
            strokeWidth={strokeWidth}
          />
          {leaderLines.length > 0 && (
            <Path d={leaderLines.map(buildPolylinePath).join('')} stroke={colors.tableStroke} />
          )}
          <SeatShapes seats={seats} detailLevel={detailLevel} colors={colors} />
        </>
      }
    >
      <TableCaption
        table={table}
        outline={layout.outline}
        seatedCount={seats.filter((seat) => seat.guest).length}
        detailLevel={detailLevel}
        renderScale={renderScale}
        colors={colors}
      />
      {isDetailed && (
        <SeatTexts
          seats={seats}
          nameLabels={nameLabels}
          renderScale={renderScale}
          colors={colors}
        />
      )}
    </DrawingFrame>
  );
}, arePropsEqual);
