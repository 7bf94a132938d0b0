/** Fits a table, with the full name of each guest beside their seat, into a page cell. */
import { type NameLabel, positionLabel } from '@/lib/geometry/nameLabels';
import {
  type Box,
  doBoxesOverlap,
  expandBox,
  getFitScale,
  getOutlineBounds,
  mergeBoxes,
  type Size,
  translateBox,
  translatePoint,
} from '@/lib/geometry/primitives';
import { SEAT_RADIUS, type SeatPosition, type TableLayout } from '@/lib/geometry/tableLayout';
import { estimateTextWidth } from '@/lib/geometry/textWidth';

import { HALF_CELL_FRACTION } from './documentParts';
import { getTextHeight, SVG_LINE_HEIGHT, type TextLine } from './svgParts';
import { FONT_SIZE_STEP_FACTOR, wrapText } from './wrapText';

interface SeatText {
  name: string;
  tagNames: string[];
}

/** Lengths are in plan units, relative to the table's centre. */
export interface SeatLabel {
  /** Their font sizes are multiples of `fontSize`. */
  lines: TextLine[];
  fontSize: number;
  align: NameLabel['align'];
  /** Before rotation. */
  width: number;
  /** Clockwise degrees about the centre of `bounds`. */
  rotation: number;
  bounds: Box;
}

export interface LabelledTable {
  labels: SeatLabel[];
  bounds: Box;
  /** Points per plan unit. */
  scale: number;
  /** The font size of names, in points. */
  printedSize: number;
  isFullWidth: boolean;
}

/** `width` and `height` are in em. */
interface TextBlock extends Size {
  seat: SeatPosition;
  lines: TextLine[];
}

interface Arrangement {
  isFullWidth: boolean;
  /** In em. */
  lineWidth: number;
  positionBlocks: (blocks: TextBlock[], maxFontSize: number) => SeatLabel[];
}

/** In order of preference. */
const UPRIGHT_ARRANGEMENTS: Arrangement[] = [
  { isFullWidth: false, lineWidth: 7, positionBlocks: positionUpright },
  { isFullWidth: false, lineWidth: 4, positionBlocks: positionUpright },
  { isFullWidth: true, lineWidth: 4, positionBlocks: positionUpright },
];
const RADIAL_ARRANGEMENT: Arrangement = {
  isFullWidth: true,
  lineWidth: 26,
  positionBlocks: positionRadially,
};

/** In points. */
const MAX_PRINTED_SIZE = 9;
const MIN_UPRIGHT_PRINTED_SIZE = 7.2;

const INITIAL_SCALE = 0.56;
/** Below this scale, seats are too close together for upright names. */
const MIN_UPRIGHT_SCALE = 0.55;
const MAX_SCALE = 0.9;
/** The share of a cell that a large table takes before its labels are added. */
const MAX_TABLE_FRACTION = 0.75;
const TAG_FONT_SIZE = 0.85;
const NAME_AND_TAG_HEIGHT = (1 + TAG_FONT_SIZE) * SVG_LINE_HEIGHT;
const MAX_WORD_WIDTH = 9;
const STROKE_MARGIN = 2;
const RADIAL_GAP = 6;
/** Less than the distance between any two seats, so radial labels cannot overlap. */
const MAX_RADIAL_HEIGHT = 2 * SEAT_RADIUS + 10;

function buildTextBlock(
  seat: SeatPosition,
  { name, tagNames }: SeatText,
  lineWidth: number,
): TextBlock {
  // The square root keeps the block of a very long name about as wide as it is tall.
  const nameWidth = Math.max(lineWidth, Math.sqrt(1.5 * estimateTextWidth(name, 1)));
  const lines = [
    ...wrapText(name, nameWidth, Math.max(nameWidth, MAX_WORD_WIDTH)).map((text) => ({
      text,
      fontSize: 1,
    })),
    ...tagNames
      .flatMap((tagName) => wrapText(tagName, Math.max(lineWidth, MAX_WORD_WIDTH)))
      .map((text) => ({ text, fontSize: TAG_FONT_SIZE, className: 'italic secondary' })),
  ];
  const width = Math.max(...lines.map((line) => estimateTextWidth(line.text, line.fontSize)));
  return { seat, lines, width, height: getTextHeight(lines) };
}

/** Reduces the font size of all labels until no two overlap. */
function positionUpright(blocks: TextBlock[], fontSize: number): SeatLabel[] {
  const labels: SeatLabel[] = [];
  for (const { seat, lines, width, height } of blocks) {
    const bounds = positionLabel(seat, { width: width * fontSize, height: height * fontSize }, []);
    if (labels.some((other) => doBoxesOverlap(bounds, other.bounds))) {
      return positionUpright(blocks, fontSize * FONT_SIZE_STEP_FACTOR);
    }
    labels.push({ lines, fontSize, align: bounds.align, width: bounds.width, rotation: 0, bounds });
  }
  return labels;
}

/** Points each label away from the table, rotated by at most 90 degrees. */
function positionRadially(blocks: TextBlock[], maxFontSize: number): SeatLabel[] {
  return blocks.map(({ seat, lines, ...size }) => {
    const fontSize = Math.min(
      maxFontSize,
      MAX_RADIAL_HEIGHT / Math.max(size.height, NAME_AND_TAG_HEIGHT),
    );
    const width = size.width * fontSize;
    const direction = Math.round((Math.atan2(seat.normal.y, seat.normal.x) * 180) / Math.PI);
    const pointsRight = direction >= -90 && direction < 90;
    const rotation = pointsRight ? direction : direction - 180;
    const bounds = translateBox(
      getOutlineBounds({ width, height: size.height * fontSize, isEllipse: false, rotation }),
      translatePoint(seat, seat.normal, SEAT_RADIUS + RADIAL_GAP + width / 2),
    );
    return { lines, fontSize, align: pointsRight ? 'left' : 'right', width, rotation, bounds };
  });
}

function getCellSize({ width, height }: Size, isFullWidth: boolean): Size {
  return { width: isFullWidth ? width : width * HALF_CELL_FRACTION, height };
}

function arrangeTable(
  layout: TableLayout,
  seatTexts: readonly (SeatText | null)[],
  maxSize: Size,
  { isFullWidth, lineWidth, positionBlocks }: Arrangement,
): LabelledTable {
  const cellSize = getCellSize(maxSize, isFullWidth);
  const blocks = layout.seats.flatMap((seat, seatIndex) => {
    const text = seatTexts[seatIndex];
    return text ? [buildTextBlock(seat, text, lineWidth)] : [];
  });
  const expectedScale = Math.min(
    INITIAL_SCALE,
    getFitScale(layout.bounds, cellSize) * MAX_TABLE_FRACTION,
  );
  const labels = positionBlocks(blocks, MAX_PRINTED_SIZE / expectedScale);
  const fontSize =
    labels.length > 0
      ? Math.max(...labels.map((label) => label.fontSize))
      : MAX_PRINTED_SIZE / expectedScale;
  const bounds = expandBox(
    mergeBoxes([layout.bounds, ...labels.map((label) => label.bounds)]),
    STROKE_MARGIN,
  );
  const scale = Math.min(getFitScale(bounds, cellSize), MAX_PRINTED_SIZE / fontSize, MAX_SCALE);
  return { labels, bounds, scale, printedSize: fontSize * scale, isFullWidth };
}

/**
 * Returns the first upright arrangement that is legible within `maxSize` points, else the radial
 * one. `seatTexts` has one entry per seat index.
 */
export function layOutSeatLabels(
  layout: TableLayout,
  seatTexts: readonly (SeatText | null)[],
  maxSize: Size,
): LabelledTable {
  for (const arrangement of UPRIGHT_ARRANGEMENTS) {
    const cellSize = getCellSize(maxSize, arrangement.isFullWidth);
    if (getFitScale(layout.bounds, cellSize) < MIN_UPRIGHT_SCALE) continue;
    const candidate = arrangeTable(layout, seatTexts, maxSize, arrangement);
    if (candidate.printedSize >= MIN_UPRIGHT_PRINTED_SIZE) return candidate;
  }
  return arrangeTable(layout, seatTexts, maxSize, RADIAL_ARRANGEMENT);
}
