import { type Html, html } from '@/lib/html';
import { getSortedGuests, isExpected } from '@/lib/seating/queries';
import { foldText, sortByKey } from '@/lib/text/compareText';
import type { Guest } from '@/types/seatingPlan';

import { renderGuestLocation, renderNote, renderSection, renderTags } from './documentParts';
import type { ExportSource } from './exportSource';

const OTHER_HEADING = 'Other';

/** Han characters have no alphabetical order, and would each get a heading. */
const LEADING_LETTER = /^[^\p{L}\p{N}]*(?!\p{Script=Han})(\p{L})/u;

function getLetterHeading({ firstName, lastName }: Guest): string {
  return LEADING_LETTER.exec(foldText(lastName ?? firstName))?.[1]?.toUpperCase() ?? OTHER_HEADING;
}

function renderGuestRow(source: ExportSource, guest: Guest): Html {
  const { firstName, lastName } = guest;
  const name = lastName
    ? html`<bdi class="bold">${lastName}</bdi>, <bdi>${firstName}</bdi>`
    : html`<bdi class="bold">${firstName}</bdi>`;
  return html`<p class="row">
    <span>${name}</span>
    ${renderTags(source, guest)} ${renderGuestLocation(source.seatingPlan, guest)}
  </p>`;
}

export function renderListByGuest(source: ExportSource): Html {
  const rowsByHeading = new Map<string, Html[]>();
  for (const guest of getSortedGuests(source.seatingPlan).filter(isExpected)) {
    const heading = getLetterHeading(guest);
    const rows = rowsByHeading.get(heading) ?? [];
    rows.push(renderGuestRow(source, guest));
    rowsByHeading.set(heading, rows);
  }
  if (rowsByHeading.size === 0) return renderNote('No guests yet.');

  const groups = sortByKey([...rowsByHeading], ([heading]) =>
    heading === OTHER_HEADING ? '1' : `0${heading}`,
  );
  return html`${groups.map(([heading, rows]) => renderSection({ title: heading, rows }))}`;
}
