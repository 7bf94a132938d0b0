import { expect, type Page, test } from '@playwright/test';
import { range, sum } from 'es-toolkit';
import { getDocumentProxy } from 'unpdf';

import { buildPrintDocument } from '@/lib/export/buildPrintDocument';
import type { ExportSource } from '@/lib/export/exportSource';
import { serializeDocument } from '@/lib/export/printDocument';
import { EMPTY_SEATING_PLAN } from '@/lib/seating/emptySeatingPlan';
import { buildExportSource, buildGridPlan, UNUSUAL_NAMES } from '@/tests/support/exportFixtures';
import type { PdfFormat } from '@/types/export';

import { printPdf, readPageTexts } from './support/pdf';

const PDF_FORMATS: PdfFormat[] = [
  'listByTable',
  'listByGuest',
  'tableView',
  'catering',
  'placeCards',
];
const SINGLE_NAME = [{ firstName: 'Ann', lastName: 'Lind' }];

/** Text extraction returns Arabic and Devanagari in visual order, so those are not compared. */
const EXTRACTABLE_NAME_PARTS = UNUSUAL_NAMES.flatMap(({ firstName, lastName }) => [
  firstName,
  lastName ?? '',
]).filter((part) => !/\p{Script=Arabic}|\p{Script=Devanagari}/u.test(part));

function printSource(page: Page, overrides: Partial<ExportSource>): Promise<Uint8Array> {
  return printPdf(
    page,
    serializeDocument(buildPrintDocument(buildExportSource(overrides)), 'blink'),
  );
}

async function printPageTexts(page: Page, overrides: Partial<ExportSource>): Promise<string[]> {
  return readPageTexts(await printSource(page, overrides));
}

async function printText(page: Page, overrides: Partial<ExportSource>): Promise<string> {
  return (await printPageTexts(page, overrides)).join(' ');
}

async function readPageSize(pdf: Uint8Array): Promise<number[]> {
  const firstPage = await (await getDocumentProxy(pdf)).getPage(1);
  return firstPage.view.slice(2).map(Math.round);
}

function removeSpaces(text: string): string {
  return text.normalize('NFKC').replaceAll(' ', '');
}

for (const format of PDF_FORMATS) {
  test.describe(format, () => {
    test('prints an empty plan on one page with the event details', async ({ page }) => {
      expect(await printPageTexts(page, { format, seatingPlan: EMPTY_SEATING_PLAN })).toEqual([
        expect.stringContaining(
          'Exported Jun 11, 2027, 4:05 PM from Sitwell Maya & Jonas Saturday, June 12, 2027 · The Orangery 0 guests',
        ),
      ]);
    });

    test('omits notes and declined guests', async ({ page }) => {
      expect(await printText(page, { format })).not.toMatch(/Owes|Morag/);
    });

    test('prints markup, 60-character and non-Latin names as typed', async ({ page }) => {
      const text = await printText(page, {
        format,
        seatingPlan: buildGridPlan([{}], UNUSUAL_NAMES, 1),
      });

      for (const part of EXTRACTABLE_NAME_PARTS)
        expect(removeSpaces(text)).toContain(removeSpaces(part));
    });

    test('prints no blank page for 120 guests', async ({ page }) => {
      const seatingPlan = buildGridPlan(
        range(15).map(() => ({})),
        UNUSUAL_NAMES,
      );

      expect(
        await printPageTexts(page, { format, seatingPlan, paperSize: 'letter' }),
      ).not.toContain('');
    });

    test('prints the changes of an update on the first page', async ({ page }) => {
      const differences = [
        { id: 'table-9', kind: 'removed', description: 'Table 9 removed' } as const,
      ];

      const [firstPage] = await printPageTexts(page, {
        format,
        update: { differences, previousExportedAt: 0 },
      });

      expect(firstPage).toMatch(/1 change since .* Table 9 removed/);
    });
  });
}

for (const format of PDF_FORMATS.filter((item) => item !== 'catering')) {
  test(`${format} omits tags when includesTags is false`, async ({ page }) => {
    expect(await printText(page, { format, includesTags: false })).not.toContain('Vegan');
  });
}

test('listByTable orders tables naturally, guests by seat, and unseated guests last', async ({
  page,
}) => {
  expect(await printText(page, { format: 'listByTable' })).toContain(
    [
      '7 guests 6 seated 1 not seated 3 tables',
      'Table 2 3 of 8 seats 1 Celia Marsh 2 Bo Lind 3 Ann Lind Nut allergy, Vegan',
      'Table 3 0 of 8 seats No one is seated here.',
      'Table 10 3 of 8 seats 1 Dev Rao Vegan 2 Elio Santi 5 Ingrid Åberg',
      'Not seated 1 guest Kit Moss',
    ].join(' '),
  );
});

test('listByTable splits no table across pages, even 30 seats of the longest names', async ({
  page,
}) => {
  const tables = [30, 8, 30, 12, 8, 20, 8].map((seatCount) => ({ seatCount }));
  const seatingPlan = buildGridPlan(tables, [
    { firstName: 'W'.repeat(60), lastName: `${'M'.repeat(59)}§` },
  ]);

  for (const pageText of await printPageTexts(page, { seatingPlan, paperSize: 'letter' })) {
    const headingCounts = [...pageText.matchAll(/(\d+) of \d+ seats/g)].map(([, count]) =>
      Number(count),
    );
    expect(pageText.match(/§/g)).toHaveLength(sum(headingCounts));
  }
});

test('listByGuest orders guests by last name under letter headings', async ({ page }) => {
  expect(await printText(page, { format: 'listByGuest', includesTags: false })).toContain(
    [
      'A Åberg, Ingrid Table 10 Seat 5',
      'L Lind, Ann Table 2 Seat 3 Lind, Bo Table 2 Seat 2',
      'M Marsh, Celia Table 2 Seat 1 Moss, Kit Not seated',
    ].join(' '),
  );
});

test('tableView prints a floor plan of 200 tables on the first page', async ({ page }) => {
  const seatingPlan = buildGridPlan(
    range(200).map(() => ({ seatCount: 10 })),
    SINGLE_NAME,
  );

  const [firstPage] = await printPageTexts(page, { format: 'tableView', seatingPlan });

  expect(firstPage).toContain(range(1, 201).join(' '));
});

test('tableView uses a landscape page for a wide room', async ({ page }) => {
  const seatingPlan = buildGridPlan([{}, { x: 2000 }], SINGLE_NAME);

  expect(await readPageSize(await printSource(page, { format: 'tableView', seatingPlan }))).toEqual(
    [842, 595],
  );
});

test('prints on Letter paper', async ({ page }) => {
  expect(await readPageSize(await printSource(page, { paperSize: 'letter' }))).toEqual([612, 792]);
});

test('catering counts each tag per table and in total', async ({ page }) => {
  expect(await printText(page, { format: 'catering' })).toContain(
    'Table Guests Nut allergy Vegan Total 7 1 2 Table 2 3 1 1 Table 3 – – – Table 10 3 – 1 Not seated 1 – –',
  );
});

test('catering lists where each tagged guest sits', async ({ page }) => {
  expect(await printText(page, { format: 'catering' })).toContain(
    'Vegan 2 guests Ann Lind also Nut allergy Table 2 Seat 3 Dev Rao Table 10 Seat 1',
  );
});

test('placeCards prints six cards a page, with the name on both faces', async ({ page }) => {
  const seatingPlan = buildGridPlan([{}], SINGLE_NAME);

  const pageTexts = await printPageTexts(page, { format: 'placeCards', seatingPlan });

  expect(pageTexts.map((text) => text.match(/Ann Lind/g)?.length)).toEqual([12, 4]);
});
