import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';
import { type Point, rotatePoint, translatePoint } from '@/lib/geometry/primitives';
import { buildCirclesPath } from '@/lib/geometry/svgPaths';
import type { ExportFormat } from '@/types/export';

import { APPEARANCE_BY_FORMAT } from './formatAppearance';

/** Path data for a miniature page. `tint` and `accent` are filled; the others are stroked. */
interface Drawing {
  tint?: string;
  accent?: string;
  headings?: string;
  text?: string;
  rules?: string;
  dashedRules?: string;
}

const PAGE_WIDTH = 64;
const PAGE_HEIGHT = 80;
const TITLE_PATH = 'M9 10h24';
const LETTER_HEADINGS_PATH =
  'M8.5 22.5l2.5 -6l2.5 6M9.5 20.5h3M9 43v6h2a1.6 1.6 0 0 0 0 -3.2h-2h1.7a1.4 1.4 0 0 0 0 -2.8z';

function buildGrid(columns: number[], rows: number[]): Point[] {
  return rows.flatMap((y) => columns.map((x) => ({ x, y })));
}

/** Returns one horizontal line per point, with lengths that cycle through `lengths`. */
function buildLinesPath(columns: number[], rows: number[], lengths: number[]): string {
  return buildGrid(columns, rows)
    .map(({ x, y }, index) => `M${x} ${y}h${lengths[index % lengths.length]}`)
    .join('');
}

const TABLE_CENTERS = buildGrid([19, 45], [31, 59]);
const SEAT_CENTERS = TABLE_CENTERS.flatMap((center) =>
  range(0, 360, 45).map((degrees) => translatePoint(center, rotatePoint({ x: 9, y: 0 }, degrees))),
);
const GUEST_ROWS = [27, 33, 39, 53, 59, 65, 71];
const CATERING_ROWS = range(30, 62, 7);

const DRAWING_BY_FORMAT: Record<ExportFormat, Drawing> = {
  listByTable: {
    headings: TITLE_PATH + buildLinesPath([9, 36], [20, 50], [9]),
    rules: buildLinesPath([8, 35], [24, 54], [21]),
    text: buildLinesPath([9, 36], [29, 35, 41, 59, 65, 71], [18, 14, 12, 19, 16]),
  },
  listByGuest: {
    headings: TITLE_PATH + buildLinesPath([49], GUEST_ROWS, [6]),
    rules: LETTER_HEADINGS_PATH,
    text: buildLinesPath([9], GUEST_ROWS, [28, 21, 31, 24]),
  },
  tableView: {
    headings: TITLE_PATH,
    tint: buildCirclesPath(TABLE_CENTERS, 5.8),
    accent: buildCirclesPath(SEAT_CENTERS, 1.9),
  },
  catering: {
    headings:
      TITLE_PATH + buildLinesPath([9], [70], [12]) + buildLinesPath([30, 41, 52], [70], [3]),
    accent: buildCirclesPath(buildGrid([31.5, 42.5, 53.5], [20]), 2.6),
    rules: buildLinesPath([8], [25, 64], [48]),
    text:
      buildLinesPath([9], CATERING_ROWS, [13]) + buildLinesPath([31, 42, 53], CATERING_ROWS, [1]),
  },
  placeCards: {
    tint: 'M7 8h50v16H7zM7 40h50v16H7z',
    rules: 'M7 8h50v64H7zM32 8v64M7 40h50',
    dashedRules: buildLinesPath([7], [24, 56], [50]),
    headings: buildLinesPath([13, 38], [32, 64], [13]),
  },
  csv: {
    tint: 'M7 8h50v9H7z',
    rules: `M7 8h50v63H7zM27 8v63M43 8v63${buildLinesPath([7], range(17, 71, 9), [50])}`,
    text: buildLinesPath([11, 31, 47], range(21.5, 71, 9), [12, 8, 5, 9, 6, 5]),
  },
};

export function FormatPicture({ format }: { format: ExportFormat }): ReactElement {
  const { colors } = useTheme();
  const color = colors[APPEARANCE_BY_FORMAT[format].tone];
  const { tint, accent, headings, text, rules, dashedRules } = DRAWING_BY_FORMAT[format];
  const lineProps = {
    fill: 'none',
    stroke: color,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
  return (
    <View aria-hidden>
      <Svg width={PAGE_WIDTH} height={PAGE_HEIGHT}>
        <Rect
          x={0.5}
          y={0.5}
          width={PAGE_WIDTH - 1}
          height={PAGE_HEIGHT - 1}
          rx={6}
          fill={colors.surface}
          stroke={color}
          strokeOpacity={0.3}
        />
        {tint && <Path d={tint} fill={color} fillOpacity={0.2} />}
        {accent && <Path d={accent} fill={color} />}
        {headings && <Path d={headings} {...lineProps} strokeWidth={2.8} />}
        {text && <Path d={text} {...lineProps} stroke={colors.tableStroke} strokeWidth={2.4} />}
        {rules && <Path d={rules} {...lineProps} strokeWidth={0.9} />}
        {dashedRules && (
          <Path d={dashedRules} {...lineProps} strokeWidth={0.7} strokeDasharray={[1, 2]} />
        )}
      </Svg>
    </View>
  );
}
