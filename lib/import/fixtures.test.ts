import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { omit } from 'es-toolkit';

import { describeGuestFile } from '@/dev/scripts/describeGuestFile';

const FIXTURE_DIRECTORY = join(__dirname, '../../tests/fixtures/import');

const fileNames = readdirSync(FIXTURE_DIRECTORY).filter((name) => name.endsWith('.csv'));

it.each(fileNames)('imports %s with the suggested mapping', (fileName) => {
  const path = join(FIXTURE_DIRECTORY, fileName);
  const expected = JSON.parse(readFileSync(path.replace(/csv$/, 'expected.json'), 'utf8'));

  const report = describeGuestFile(new Uint8Array(readFileSync(path)), expected.encoding);

  expect(report).toMatchObject(omit(expected, ['description', 'encoding']));
});
