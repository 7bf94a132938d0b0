import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export const IMPORT_FIXTURE_DIRECTORY = join(__dirname, '../fixtures/import');

export function readImportFixture(fileName: string): Buffer {
  return readFileSync(join(IMPORT_FIXTURE_DIRECTORY, fileName));
}

/** Returns a CSV with a header and `guestCount` distinct names. */
export function buildNameCsv(guestCount: number): string {
  const rows = Array.from({ length: guestCount }, (_, index) => `Ann,Lind${index + 1}`);
  return ['First name,Last name', ...rows].join('\n');
}
