import { readdirSync } from 'node:fs';

import { omit } from 'es-toolkit';

import { describeGuestFile } from '@/dev/scripts/describeGuestFile';
import { IMPORT_FIXTURE_DIRECTORY, readImportFixture } from '@/tests/support/importFiles';

const fileNames = readdirSync(IMPORT_FIXTURE_DIRECTORY).filter((name) => name.endsWith('.csv'));

it.each(fileNames)('imports %s with the suggested mapping', (fileName) => {
  const expected = JSON.parse(String(readImportFixture(fileName.replace(/csv$/, 'expected.json'))));

  const report = describeGuestFile(Uint8Array.from(readImportFixture(fileName)), expected.encoding);

  expect(report).toMatchObject(omit(expected, ['description', 'encoding']));
});
