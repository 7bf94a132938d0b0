import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { buildImportChange } from '@/lib/import/buildImportChange';
import { buildPreview, type ImportPreview, type PreviewOptions } from '@/lib/import/buildPreview';
import { readBatch } from '@/lib/import/readBatch';
import { readSheet } from '@/lib/import/readSheet';
import { suggestMapping } from '@/lib/import/suggestMapping';
import { EMPTY_SEATING_PLAN } from '@/lib/seating/emptySeatingPlan';
import type { Change } from '@/types/change';

import { createTestId } from './builders';

export const IMPORT_FIXTURE_DIRECTORY = join(__dirname, '../fixtures/import');

export function readImportFixture(fileName: string): Buffer {
  return readFileSync(join(IMPORT_FIXTURE_DIRECTORY, fileName));
}

/** Returns a CSV with a header and `guestCount` distinct names. */
export function buildNameCsv(guestCount: number): string {
  const rows = Array.from({ length: guestCount }, (_, index) => `Ann,Lind${index + 1}`);
  return ['First name,Last name', ...rows].join('\n');
}

/** Returns the preview of the CSV `text` with the suggested mapping. */
export function previewCsv(
  text: string,
  seatingPlan = EMPTY_SEATING_PLAN,
  options?: PreviewOptions,
): ImportPreview {
  const sheet = readSheet(text);
  return buildPreview(readBatch(sheet, suggestMapping(sheet)), seatingPlan, options);
}

export function buildCsvImportChange(text: string, seatingPlan = EMPTY_SEATING_PLAN): Change {
  return buildImportChange(seatingPlan, previewCsv(text, seatingPlan), createTestId);
}
