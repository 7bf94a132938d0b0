import type { Size } from '@/lib/geometry/primitives';
import { type Html, html } from '@/lib/html';
import { formatGuestName, formatSeatName, formatTableName } from '@/lib/seating/names';
import { getGuestTable, getSeatedGuests, getSortedGuests, needsSeat } from '@/lib/seating/queries';
import { formatCount } from '@/lib/text/formatText';
import type { PageSetup } from '@/types/export';
import type { Guest, SeatingPlan, Table } from '@/types/seatingPlan';

import { type ExportSource, formatGuestTags } from './exportSource';

interface Section {
  title: string;
  detail?: string;
  rows: Html[];
  /** The number of rows kept on one page with the heading. Striped rows need an even number. */
  leadingRowCount?: number;
}

/** Content that is never split across pages. */
export interface PageCell {
  content: Html;
  isFullWidth: boolean;
}

export const UNSEATED_LABEL = 'Not seated';

/** The width of a half-width PageCell, as a fraction of the content width. */
export const HALF_CELL_FRACTION = 0.48;

/** Left unused, because a block of exactly the page's height can add a blank page. */
const PAGE_HEIGHT_TOLERANCE = 12;

/** Returns the size in points that a block may have on one page. */
export function getContentSize({ width, height, margin }: PageSetup): Size {
  return { width: width - 2 * margin, height: height - 2 * margin - PAGE_HEIGHT_TOLERANCE };
}

export function renderNote(text: string): Html {
  return html`<section class="note">${text}</section>`;
}

function renderHeading(title: string, detail?: string): Html {
  return html`<h2><bdi>${title}</bdi> <small>${detail}</small></h2>`;
}

export function renderTableHeading(seatingPlan: SeatingPlan, table: Table): Html {
  const seatedCount = getSeatedGuests(seatingPlan, table).length;
  return renderHeading(
    formatTableName(table),
    `${seatedCount} of ${formatCount(table.seatCount, 'seat')}`,
  );
}

export function renderSection({ title, detail, rows, leadingRowCount = 2 }: Section): Html {
  return html`<section>
    <div class="unbroken">${renderHeading(title, detail)} ${rows.slice(0, leadingRowCount)}</div>
    ${rows.slice(leadingRowCount)}
  </section>`;
}

/** Lays out `cells` in reading order, with consecutive half-width cells side by side. */
export function renderCells(cells: readonly PageCell[]): Html[] {
  const rows: PageCell[][] = [];
  for (const cell of cells) {
    const lastRow = rows.at(-1);
    const fitsLastRow = lastRow?.length === 1 && !lastRow[0]?.isFullWidth && !cell.isFullWidth;
    if (fitsLastRow) lastRow.push(cell);
    else rows.push([cell]);
  }
  const renderCell = ({ content, isFullWidth }: PageCell): Html =>
    html`<div style="width: ${isFullWidth ? 100 : HALF_CELL_FRACTION * 100}%">${content}</div>`;
  return rows.map((row) => html`<div class="cells">${row.map(renderCell)}</div>`);
}

export function renderName(guest: Guest): Html {
  return html`<span><bdi>${formatGuestName(guest)}</bdi></span>`;
}

export function renderTags(source: ExportSource, guest: Guest): Html | null {
  const tags = formatGuestTags(source, guest);
  return tags ? html`<span class="tags">${tags}</span>` : null;
}

export function renderGuestLocation(seatingPlan: SeatingPlan, guest: Guest): Html {
  const table = getGuestTable(seatingPlan, guest);
  const tableCell = table
    ? html`<span class="table-name"><bdi>${formatTableName(table)}</bdi></span>`
    : html`<span class="table-name note">${UNSEATED_LABEL}</span>`;
  const seatName = guest.seatIndex !== null && formatSeatName(guest.seatIndex);
  return html`${tableCell} <span class="seat-name">${seatName}</span>`;
}

export function renderUnseatedGuests(source: ExportSource): Html | null {
  const guests = getSortedGuests(source.seatingPlan).filter(needsSeat);
  if (guests.length === 0) return null;
  return renderSection({
    title: UNSEATED_LABEL,
    detail: formatCount(guests.length, 'guest'),
    rows: guests.map(
      (guest) => html`<p class="row">${renderName(guest)} ${renderTags(source, guest)}</p>`,
    ),
  });
}
