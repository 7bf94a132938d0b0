import { getBoxCenter, ORIGIN, type Size } from '@/lib/geometry/primitives';
import { buildCirclesPath, buildTablePath } from '@/lib/geometry/svgPaths';
import { getTableLayout, SEAT_RADIUS, type SeatPosition } from '@/lib/geometry/tableLayout';
import { type Html, html } from '@/lib/html';
import { formatGuestName } from '@/lib/seating/names';
import { getSeatOccupants, getSortedTables } from '@/lib/seating/queries';
import type { PageSetup } from '@/types/export';
import type { Table } from '@/types/seatingPlan';

import { estimateHeaderHeight } from './documentHeader';
import {
  getContentSize,
  type PageCell,
  renderCells,
  renderNote,
  renderTableHeading,
  renderUnseatedGuests,
} from './documentParts';
import { type ExportSource, getPrintedTagNames } from './exportSource';
import { getFloorPlanBounds, getFloorPlanScale, renderFloorPlan } from './floorPlan';
import { getPageSetup } from './printDocument';
import { layOutSeatLabels, type SeatLabel } from './seatLabels';
import { renderCaption, renderSvg, renderTextLines } from './svgParts';

/** In points: the margins and heading around a drawing. */
const DRAWING_FRAME_HEIGHT = 64;
const CAPTION_SIZE = 30;
const SEAT_NUMBER_SIZE = 17;

const ANCHOR_BY_ALIGN = {
  left: { name: 'start', offset: -0.5 },
  center: { name: 'middle', offset: 0 },
  right: { name: 'end', offset: 0.5 },
};

/** The floor plan shares the header's page, unless a list of changes comes between them. */
function getFloorPlanArea({ event, update }: ExportSource, { width, height }: Size): Size {
  const usedHeight = update ? DRAWING_FRAME_HEIGHT : estimateHeaderHeight(event, width);
  return { width, height: height - usedHeight };
}

/** Returns the page orientation in which the floor plan prints larger. */
export function getTableViewPage(source: ExportSource): PageSetup {
  const portrait = getPageSetup(source.paperSize);
  const landscape = getPageSetup(source.paperSize, true);
  const bounds = getFloorPlanBounds(source.seatingPlan);
  if (!bounds) return portrait;
  const getScale = (page: PageSetup): number =>
    getFloorPlanScale(bounds, getFloorPlanArea(source, getContentSize(page)));
  return getScale(landscape) > getScale(portrait) ? landscape : portrait;
}

function renderSeat(seat: SeatPosition, seatIndex: number, isOccupied: boolean): Html {
  const number = {
    text: String(seatIndex + 1),
    fontSize: SEAT_NUMBER_SIZE,
    className: isOccupied ? 'on-occupied' : 'secondary',
  };
  const path = buildCirclesPath([seat], SEAT_RADIUS);
  return html`<path class="${isOccupied ? 'occupied' : 'outline'}" d="${path}" />
    ${renderTextLines([number], seat)}`;
}

function renderLabel({ lines, fontSize, align, width, rotation, bounds }: SeatLabel): Html {
  const anchor = ANCHOR_BY_ALIGN[align];
  const center = getBoxCenter(bounds);
  const transform = `translate(${Math.round(center.x)} ${Math.round(center.y)}) rotate(${rotation})`;
  const scaledLines = lines.map((line) => ({ ...line, fontSize: line.fontSize * fontSize }));
  return html`<g text-anchor="${anchor.name}" transform="${transform}">
    ${renderTextLines(scaledLines, { x: width * anchor.offset, y: 0 })}
  </g>`;
}

function buildTableCell(source: ExportSource, table: Table, maxSize: Size): PageCell {
  const seatTexts = getSeatOccupants(source.seatingPlan, table).map(
    (guest) =>
      guest && { name: formatGuestName(guest), tagNames: getPrintedTagNames(source, guest) },
  );
  const layout = getTableLayout(table);
  const { labels, bounds, scale, isFullWidth } = layOutSeatLabels(layout, seatTexts, maxSize);
  const drawing = renderSvg(bounds, scale, [
    html`<path class="outline" d="${buildTablePath(table)}" />`,
    renderCaption(layout.outline, ORIGIN, { title: table.label, subtitle: '' }, CAPTION_SIZE),
    layout.seats.map((seat, seatIndex) =>
      renderSeat(seat, seatIndex, Boolean(seatTexts[seatIndex])),
    ),
    labels.map(renderLabel),
  ]);
  const content = html`${renderTableHeading(source.seatingPlan, table)}
    <figure>${drawing}</figure>`;
  return { content, isFullWidth };
}

export function renderTableView(source: ExportSource, contentSize: Size): Html {
  const { seatingPlan, update } = source;
  const bounds = getFloorPlanBounds(seatingPlan);
  if (!bounds) return html`${renderNote('No tables yet.')} ${renderUnseatedGuests(source)}`;

  const drawingArea = { ...contentSize, height: contentSize.height - DRAWING_FRAME_HEIGHT };
  const cells = getSortedTables(seatingPlan).map((table) =>
    buildTableCell(source, table, drawingArea),
  );
  return html`<section class="unbroken ${update && 'new-page'}">
      ${renderFloorPlan(seatingPlan, bounds, getFloorPlanArea(source, contentSize))}
    </section>
    ${renderCells(cells)} ${renderUnseatedGuests(source)}`;
}
