/** Tent cards of 85 × 40 mm when folded, six to a sheet. All lengths are in points. */
import { chunk, range } from 'es-toolkit';

import { expandBox, ORIGIN } from '@/lib/geometry/primitives';
import { type Html, html } from '@/lib/html';
import { formatGuestName, formatSeatName, formatTableName } from '@/lib/seating/names';
import { getGuestTable } from '@/lib/seating/queries';
import type { Guest } from '@/types/seatingPlan';

import { renderNote } from './documentParts';
import { type ExportSource, formatGuestTags, getGuestsInSeatOrder } from './exportSource';
import { renderSvg, renderTextLines, SVG_LINE_HEIGHT, type TextLine } from './svgParts';
import { FONT_SIZE_STEP_FACTOR, wrapText } from './wrapText';

interface TextStyle {
  maxFontSize: number;
  maxHeight: number;
  className: string;
}

const COLUMN_COUNT = 2;
const ROW_COUNT = 3;
const CARD_WIDTH = 241;
const FACE_HEIGHT = 113;
const CARD_HEIGHT = 2 * FACE_HEIGHT;
const TEXT_WIDTH = CARD_WIDTH - 28;
const GRID = { ...ORIGIN, width: COLUMN_COUNT * CARD_WIDTH, height: ROW_COUNT * CARD_HEIGHT };

const MARK_GAP = 3;
const MARK_LENGTH = 10;
const CROSS_ARM_LENGTH = 3;
const SHEET_BOUNDS = expandBox(GRID, MARK_GAP + MARK_LENGTH);

const NAME_STYLE = { maxFontSize: 24, maxHeight: 48, className: 'serif' };
const LOCATION_STYLE = { maxFontSize: 10, maxHeight: 18, className: 'secondary' };
const TAGS_STYLE = { maxFontSize: 9, maxHeight: 24, className: 'italic' };
const SPACER_LINE: TextLine = { text: '', fontSize: 5 };
const INSTRUCTION_LINE: TextLine = {
  text: 'Cut at the solid marks. Fold at the dotted ones.',
  fontSize: 7,
  className: 'secondary',
};

/** Returns `text` wrapped at the largest font size that fits `style`. */
function fitText(text: string, { maxFontSize, maxHeight, className }: TextStyle): TextLine[] {
  for (let fontSize = maxFontSize; ; fontSize *= FONT_SIZE_STEP_FACTOR) {
    const lines = wrapText(text, TEXT_WIDTH / fontSize);
    if (lines.length * fontSize * SVG_LINE_HEIGHT <= maxHeight) {
      return lines.map((line) => ({ text: line, fontSize, className }));
    }
  }
}

function buildSideMarksPath(y: number): string {
  return `M${-MARK_GAP} ${y}h${-MARK_LENGTH}M${GRID.width + MARK_GAP} ${y}h${MARK_LENGTH}`;
}

/** The marks on the cards' edges remain as guides after the sheet's margins are cut off. */
function renderMarks(): Html {
  const columnEdges = range(COLUMN_COUNT + 1).map((index) => index * CARD_WIDTH);
  const rowEdges = range(ROW_COUNT + 1).map((index) => index * CARD_HEIGHT);
  const arm = CROSS_ARM_LENGTH;
  const cutPaths = [
    rowEdges.map(buildSideMarksPath),
    columnEdges.map((x) => [
      `M${x} ${-MARK_GAP}v${-MARK_LENGTH}M${x} ${GRID.height + MARK_GAP}v${MARK_LENGTH}`,
      rowEdges.map((y) => `M${x - arm} ${y}h${2 * arm}M${x} ${y - arm}v${2 * arm}`),
    ]),
  ];
  const foldPaths = rowEdges
    .slice(0, -1)
    .map((top) => [
      buildSideMarksPath(top + FACE_HEIGHT),
      columnEdges.map((x) => `M${x - 2 * arm} ${top + FACE_HEIGHT}h${4 * arm}`),
    ]);
  return html`<path class="hairline" d="${cutPaths}" />
    <path class="hairline" stroke-dasharray="1 1.5" d="${foldPaths}" />
    ${renderTextLines([INSTRUCTION_LINE], { x: CARD_WIDTH / 2, y: SHEET_BOUNDS.y / 2 })}`;
}

/** The front shows the table. The back, printed upside down, adds the seat and tags for staff. */
function renderCard(source: ExportSource, guest: Guest, index: number): Html {
  const table = getGuestTable(source.seatingPlan, guest);
  const tableName = table ? formatTableName(table) : '';
  const seatName = guest.seatIndex === null ? '' : ` · ${formatSeatName(guest.seatIndex)}`;
  const nameLines = [...fitText(formatGuestName(guest), NAME_STYLE), SPACER_LINE];
  const frontLines = [...nameLines, ...fitText(tableName, LOCATION_STYLE)];
  const backLines = [
    ...nameLines,
    ...fitText(tableName + seatName, LOCATION_STYLE),
    ...fitText(formatGuestTags(source, guest), TAGS_STYLE),
  ];
  const centerX = ((index % COLUMN_COUNT) + 0.5) * CARD_WIDTH;
  const centerY = (Math.floor(index / COLUMN_COUNT) + 0.5) * CARD_HEIGHT;
  const faceCenter = { x: 0, y: FACE_HEIGHT / 2 };
  return html`<g transform="translate(${centerX} ${centerY})">
    ${renderTextLines(frontLines, faceCenter)}
    <g transform="rotate(180)">${renderTextLines(backLines, faceCenter)}</g>
  </g>`;
}

export function renderPlaceCards(source: ExportSource): Html {
  const guests = getGuestsInSeatOrder(source.seatingPlan);
  if (guests.length === 0) return renderNote('No guests yet.');

  const marks = renderMarks();
  const sheets = chunk(guests, COLUMN_COUNT * ROW_COUNT).map((sheetGuests, sheetIndex) => {
    const cards = sheetGuests.map((guest, index) => renderCard(source, guest, index));
    const startsPage = sheetIndex > 0 || source.update !== null;
    return html`<div class="unbroken ${startsPage && 'new-page'}">
      ${renderSvg(SHEET_BOUNDS, 1, [marks, cards])}
    </div>`;
  });
  return html`${sheets}`;
}
