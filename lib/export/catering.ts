import { chunk } from 'es-toolkit';

import { type Html, html } from '@/lib/html';
import { formatTableName } from '@/lib/seating/names';
import {
  countGuestsByTagId,
  getGuestTags,
  getSeatedGuests,
  getSortedTables,
  getSortedTags,
  needsSeat,
} from '@/lib/seating/queries';
import { formatCount, formatNumber } from '@/lib/text/formatText';
import type { Guest, SeatingPlan, Tag } from '@/types/seatingPlan';

import {
  renderGuestLocation,
  renderName,
  renderNote,
  renderSection,
  UNSEATED_LABEL,
} from './documentParts';
import { type ExportSource, getGuestsInSeatOrder } from './exportSource';

interface CountRow {
  label: string;
  guestCount: number;
  countByTagId: Record<string, number>;
  isTotal: boolean;
}

const MAX_TAG_COLUMN_COUNT = 7;

/** Column headings repeat per block, because WebKit does not repeat a `thead` on each page. */
const ROWS_PER_BLOCK = 20;

function buildCountRow(
  seatingPlan: SeatingPlan,
  label: string,
  guests: readonly Guest[],
  isTotal = false,
): CountRow {
  return {
    label,
    guestCount: guests.length,
    countByTagId: countGuestsByTagId(seatingPlan, guests),
    isTotal,
  };
}

function renderCountRow({ label, guestCount, countByTagId, isTotal }: CountRow, tags: Tag[]): Html {
  const cells = [guestCount, ...tags.map((tag) => countByTagId[tag.id])].map((count) =>
    count
      ? html`<span class="count">${formatNumber(count)}</span>`
      : html`<span class="count note">–</span>`,
  );
  return html`<p class="row ${isTotal && 'total'}">
    <span class="row-heading"><bdi>${label}</bdi></span>
    ${cells}
  </p>`;
}

function renderCountBlock(rows: CountRow[], tags: Tag[]): Html {
  return html`<div class="unbroken">
    <div class="row column-headings">
      <span class="row-heading">Table</span>
      <span class="count">Guests</span>
      ${tags.map((tag) => html`<bdi class="count">${tag.name}</bdi>`)}
    </div>
    ${rows.map((row) => renderCountRow(row, tags))}
  </div>`;
}

function renderCounts(seatingPlan: SeatingPlan, guests: Guest[], tags: Tag[]): Html[] {
  const unseatedGuests = guests.filter(needsSeat);
  const rows = [
    buildCountRow(seatingPlan, 'Total', guests, true),
    ...getSortedTables(seatingPlan).map((table) =>
      buildCountRow(seatingPlan, formatTableName(table), getSeatedGuests(seatingPlan, table)),
    ),
    ...(unseatedGuests.length > 0
      ? [buildCountRow(seatingPlan, UNSEATED_LABEL, unseatedGuests)]
      : []),
  ];
  const tagGroups = tags.length > 0 ? chunk(tags, MAX_TAG_COLUMN_COUNT) : [[]];
  return tagGroups.map((tagGroup, index) =>
    renderSection({
      title: 'Counts by table',
      detail: tagGroups.length > 1 ? `Part ${index + 1} of ${tagGroups.length}` : '',
      rows: chunk(rows, ROWS_PER_BLOCK).map((block) => renderCountBlock(block, tagGroup)),
      leadingRowCount: 1,
    }),
  );
}

function renderTaggedGuests(seatingPlan: SeatingPlan, tag: Tag, guests: Guest[]): Html {
  const rows = guests.map((guest) => {
    const otherTagNames = getGuestTags(seatingPlan, guest.id)
      .filter((otherTag) => otherTag !== tag)
      .map(({ name }) => name);
    return html`<p class="row">
      ${renderName(guest)}
      ${otherTagNames.length > 0 && html`<span class="tags">also ${otherTagNames.join(', ')}</span>`}
      ${renderGuestLocation(seatingPlan, guest)}
    </p>`;
  });
  return renderSection({ title: tag.name, detail: formatCount(guests.length, 'guest'), rows });
}

/** Prints tags whatever the value of `includesTags`, since they are the subject of this format. */
export function renderCatering({ seatingPlan }: ExportSource): Html {
  const guests = getGuestsInSeatOrder(seatingPlan);
  if (guests.length === 0) return renderNote('No guests yet.');

  const guestsByTag = new Map(getSortedTags(seatingPlan).map((tag) => [tag, [] as Guest[]]));
  for (const guest of guests) {
    for (const tag of getGuestTags(seatingPlan, guest.id)) guestsByTag.get(tag)?.push(guest);
  }
  const usedEntries = [...guestsByTag].filter(([, taggedGuests]) => taggedGuests.length > 0);
  const usedTags = usedEntries.map(([tag]) => tag);
  return html`${[
    renderCounts(seatingPlan, guests, usedTags),
    usedEntries.map(([tag, taggedGuests]) => renderTaggedGuests(seatingPlan, tag, taggedGuests)),
    usedTags.length === 0 && renderNote('No guests are tagged with a meal, diet or other need.'),
  ]}`;
}
