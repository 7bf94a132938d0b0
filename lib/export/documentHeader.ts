import { compact, sumBy } from 'es-toolkit';

import { formatDifferenceCount } from '@/lib/dayOf/planDifferences';
import { formatFullDate } from '@/lib/events/eventDates';
import { type Html, html } from '@/lib/html';
import { getSeatingCounts } from '@/lib/seating/queries';
import { collapseWhitespace, formatNumber } from '@/lib/text/formatText';
import type { EventDetails } from '@/types/event';

import { renderSection } from './documentParts';
import { type ExportSource, formatExportTime, TITLE_BY_FORMAT } from './exportSource';
import { wrapText } from './wrapText';

/** In points: the masthead, the totals and the margins of the header in PRINT_STYLES. */
const FIXED_HEADER_HEIGHT = 100;
const NAME_FONT_SIZE = 24;
const DETAILS_FONT_SIZE = 11;
const LINE_HEIGHT = 1.25;

/** Returns "Saturday, June 12, 2027 · The Orangery", without the parts that are not set. */
export function formatEventDetails({ date, venueNote }: EventDetails): string {
  return collapseWhitespace(compact([date && formatFullDate(date), venueNote]).join(' · '));
}

/** Returns an upper estimate in points, for a page whose content is `width` points wide. */
export function estimateHeaderHeight(event: EventDetails, width: number): number {
  const paragraphs = [
    { text: event.name, fontSize: NAME_FONT_SIZE },
    { text: formatEventDetails(event), fontSize: DETAILS_FONT_SIZE },
  ];
  return (
    FIXED_HEADER_HEIGHT +
    sumBy(
      paragraphs,
      ({ text, fontSize }) => wrapText(text, width / fontSize).length * fontSize * LINE_HEIGHT,
    )
  );
}

export function renderHeader({
  event,
  seatingPlan,
  format,
  exportedAt,
  update,
}: ExportSource): Html {
  const { seatedCount, unseatedCount, tableCount } = getSeatingCounts(seatingPlan);
  const guestCount = seatedCount + unseatedCount;
  const totals = [
    { count: guestCount, label: guestCount === 1 ? 'guest' : 'guests' },
    { count: seatedCount, label: 'seated' },
    { count: unseatedCount, label: 'not seated' },
    { count: tableCount, label: tableCount === 1 ? 'table' : 'tables' },
  ];
  return html`<header>
    <p class="masthead">
      <b>${TITLE_BY_FORMAT[format]}${update && ' · Update'}</b>
      <span>Exported ${formatExportTime(exportedAt)} from Sitwell</span>
    </p>
    <h1><bdi>${event.name}</bdi></h1>
    <p class="details">${formatEventDetails(event)}</p>
    <div class="totals">
      ${totals.map(({ count, label }) => html`<p><b>${formatNumber(count)}</b> ${label}</p>`)}
    </div>
  </header>`;
}

export function renderUpdate({ update }: ExportSource): Html | null {
  if (!update) return null;
  const { differences, previousExportedAt } = update;
  const section = renderSection({
    title: formatDifferenceCount(differences.length),
    detail: `since the export of ${formatExportTime(previousExportedAt)}`,
    rows: differences.map(({ description }) => html`<p class="row">${description}</p>`),
  });
  return html`<div class="changes">${section}</div>`;
}
