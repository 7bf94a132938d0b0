import { existsSync, readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { normalizeEncoding } from '@exodus/bytes/encoding.js';

import { describeGuestFile, type GuestFileReport } from './describeGuestFile';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { encoding: { type: 'string', default: 'utf-8' } },
});
const [filePath] = positionals;
if (filePath === undefined || !existsSync(filePath)) {
  console.error('Usage: npm run -s dev:import -- FILE [--encoding NAME], where FILE exists');
  process.exit(2);
}

const report: GuestFileReport = normalizeEncoding(values.encoding)
  ? describeGuestFile(readFileSync(filePath), values.encoding)
  : { errorCode: 'unknown-encoding' };
console.log(JSON.stringify(report, null, 2));
process.exitCode = 'errorCode' in report ? 1 : 0;
