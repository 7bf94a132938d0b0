import { sumBy } from 'es-toolkit';

import type { Size } from '@/lib/geometry/primitives';
import { estimateTextWidth } from '@/lib/geometry/textWidth';
import { type Html, html } from '@/lib/html';
import { formatGuestName } from '@/lib/seating/names';
import { getSeatedGuests, getSortedTables } from '@/lib/seating/queries';
import type { Guest, Table } from '@/types/seatingPlan';

import { estimateHeaderHeight } from './documentHeader';
import {
  HALF_CELL_FRACTION,
  type PageCell,
  renderCells,
  renderName,
  renderNote,
  renderTableHeading,
  renderTags,
  renderUnseatedGuests,
} from './documentParts';
import { type ExportSource, formatGuestTags } from './exportSource';
import { POINTS_PER_REM } from './printDocument';
import { FONT_SIZE_STEP_FACTOR, wrapText } from './wrapText';

/** Dimensions of `h2` and `.row` in PRINT_STYLES, in em. */
const HEADING_HEIGHT = 6;
const ROW_INSET = 4.2;
const ROW_PADDING = 0.4;
const LINE_HEIGHT = 1.25;
const TAG_FONT_SIZE = 0.85;

/** In points. */
const MIN_HALF_WIDTH_FONT_SIZE = 8;

/** Returns an upper estimate of a table's height in em, at a width of `width` em. */
function estimateTableHeight(source: ExportSource, guests: Guest[], width: number): number {
  const textWidth = width - ROW_INSET;
  const rowsHeight = sumBy(guests, (guest) => {
    const tags = formatGuestTags(source, guest);
    const tagsWidth = Math.min(estimateTextWidth(tags, TAG_FONT_SIZE), width / 2);
    const lineCount = Math.max(
      wrapText(formatGuestName(guest), textWidth - tagsWidth).length,
      wrapText(tags, textWidth / 2 / TAG_FONT_SIZE).length,
    );
    return lineCount * LINE_HEIGHT + ROW_PADDING;
  });
  return HEADING_HEIGHT + rowsHeight;
}

/** A table that would exceed `maxSize` takes a smaller font and, if that is too small, the full width. */
function buildTableCell(source: ExportSource, table: Table, maxSize: Size): PageCell {
  const guests = getSeatedGuests(source.seatingPlan, table);

  function fitFontSize(width: number): number {
    let size = POINTS_PER_REM;
    while (estimateTableHeight(source, guests, width / size) * size > maxSize.height) {
      size *= FONT_SIZE_STEP_FACTOR;
    }
    return size;
  }

  const halfWidthFontSize = fitFontSize(maxSize.width * HALF_CELL_FRACTION);
  const isFullWidth = halfWidthFontSize < MIN_HALF_WIDTH_FONT_SIZE;
  const fontSize = isFullWidth ? fitFontSize(maxSize.width) : halfWidthFontSize;
  const rows = guests.map(
    (guest) =>
      html`<p class="row">
        <span class="seat-number">${guest.seatIndex + 1}</span>
        ${renderName(guest)} ${renderTags(source, guest)}
      </p>`,
  );
  const content = html`<div style="font-size: ${fontSize / POINTS_PER_REM}rem">
    ${renderTableHeading(source.seatingPlan, table)}
    ${rows.length > 0 ? rows : html`<p class="row note">No one is seated here.</p>`}
  </div>`;
  return { content, isFullWidth };
}

export function renderListByTable(source: ExportSource, contentSize: Size): Html {
  const tables = getSortedTables(source.seatingPlan);
  // The first row of two tables shares its page with the header.
  const headerHeight = estimateHeaderHeight(source.event, contentSize.width);
  const firstRowSize = { ...contentSize, height: contentSize.height - headerHeight };
  const cells = tables.map((table, index) =>
    buildTableCell(source, table, index < 2 ? firstRowSize : contentSize),
  );
  return html`${[
    cells.length > 0 ? renderCells(cells) : renderNote('No tables yet.'),
    renderUnseatedGuests(source),
  ]}`;
}
