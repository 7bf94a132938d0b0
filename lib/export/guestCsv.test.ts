import { buildSamplePlan } from '@/dev/seed/buildSamplePlan';
import { WEDDING } from '@/dev/seed/wedding';
import { applyChange } from '@/lib/changes/applyChange';
import { buildImportChange } from '@/lib/import/buildImportChange';
import { decodeFile } from '@/lib/import/decodeFile';
import { EMPTY_SEATING_PLAN } from '@/lib/seating/emptySeatingPlan';
import { getGuestTable, getTagNames } from '@/lib/seating/queries';
import {
  buildGuest,
  buildGuestTag,
  buildSeatingPlan,
  buildTable,
  buildTag,
  createTestId,
} from '@/tests/support/builders';
import { UNUSUAL_NAMES } from '@/tests/support/exportFixtures';
import { previewCsv } from '@/tests/support/importFiles';
import type { SeatingPlan } from '@/types/seatingPlan';

import { buildGuestCsv } from './guestCsv';

const AMBIGUOUS_TEXTS = [
  'Ann & Bo',
  'Total',
  'None',
  'Guest of Ann',
  'Dr. Who',
  'Table 6',
  '8',
  '007',
  '=1+1',
  "'=1+1",
  '-',
  'Fish; no "sauce", please',
];

/** Imports `csv` into an empty plan with the suggested mapping, keeping duplicates. */
function importCsv(csv: string): SeatingPlan {
  const text = decodeFile(new TextEncoder().encode(csv));
  const isIncludedById = Object.fromEntries(
    previewCsv(text).entries.map(({ candidate }) => [candidate.id, true]),
  );
  const preview = previewCsv(text, EMPTY_SEATING_PLAN, { isIncludedById });
  return applyChange(
    EMPTY_SEATING_PLAN,
    buildImportChange(EMPTY_SEATING_PLAN, preview, createTestId),
  );
}

function summarizeGuests(seatingPlan: SeatingPlan): string[] {
  return Object.values(seatingPlan.guests)
    .map((guest) => {
      const { firstName, lastName, party, rsvpStatus, notes, seatIndex } = guest;
      const tableLabel = getGuestTable(seatingPlan, guest)?.label;
      return JSON.stringify([
        firstName,
        lastName,
        party,
        rsvpStatus,
        notes,
        tableLabel,
        seatIndex,
        getTagNames(seatingPlan, guest),
      ]);
    })
    .sort();
}

/** Uses each of `texts` as a guest's first name, party, notes, tag and table label. */
function buildPlanFromTexts(texts: string[]): SeatingPlan {
  return buildSeatingPlan({
    tables: texts.map((text) => buildTable({ id: text, label: text })),
    tags: texts.map((text) => buildTag({ id: text, name: text })),
    guests: texts.map((text) =>
      buildGuest({
        id: text,
        firstName: text,
        lastName: null,
        party: text,
        notes: `${text}\n${text}`,
        tableId: text,
        seatIndex: 3,
      }),
    ),
    guestTags: texts.map((text) => buildGuestTag(text, text)),
  });
}

describe('buildGuestCsv', () => {
  it('writes a byte order mark, a header and CRLF line endings', () => {
    const seatingPlan = buildSeatingPlan({ guests: [buildGuest({ rsvpStatus: 'declined' })] });

    expect(buildGuestCsv(seatingPlan)).toBe(
      '\ufeffFirst name,Last name,Party,RSVP,Tags,Table,Seat,Notes\r\nAnn,Lind,,Declined,,,,',
    );
  });

  it.each(['=SUM(A1)', '+1', '-1', '@cmd', '=1\n+2'])(
    'keeps the formula-like text %j as text',
    (notes) => {
      expect(buildGuestCsv(buildSeatingPlan({ guests: [buildGuest({ notes })] }))).toContain(
        `"'${notes}"`,
      );
    },
  );

  it.each([
    ['the sample wedding', buildSamplePlan(WEDDING)],
    ['duplicate names', buildSeatingPlan({ guests: [buildGuest(), buildGuest()] })],
    [
      'markup, long and non-Latin names',
      buildSeatingPlan({ guests: UNUSUAL_NAMES.map(buildGuest) }),
    ],
    ['text that other files would have interpreted', buildPlanFromTexts(AMBIGUOUS_TEXTS)],
  ])('imports back with the same guests, tags and seats for %s', (_, seatingPlan) => {
    expect(summarizeGuests(importCsv(buildGuestCsv(seatingPlan)))).toEqual(
      summarizeGuests(seatingPlan),
    );
  });
});
