import { randomUUID } from 'node:crypto';

import { getEmulatorAdmin } from '@/dev/backend/emulatorAdmin';
import { getRateLimitRef } from '@/functions/src/documents';
import { DAY_MS, HOUR_MS } from '@/functions/src/durations';
import { consumeRateLimit } from '@/functions/src/rateLimit';

import { getRejectionCode } from './support';

const LIMITS = [
  { maxRequestCount: 2, windowMs: DAY_MS },
  { maxRequestCount: 1, windowMs: HOUR_MS },
];

let subject: string;

function sendRequest(requestSubject = subject): Promise<string | null> {
  return getRejectionCode(consumeRateLimit(requestSubject, LIMITS));
}

async function endHourlyWindow(): Promise<void> {
  await getRateLimitRef(subject).update(`windowByDuration.${HOUR_MS}.resetAt`, Date.now());
}

beforeEach(async () => {
  getEmulatorAdmin();
  subject = randomUUID();
  await consumeRateLimit(subject, LIMITS);
});

it('refuses a request over the limit', async () => {
  expect(await sendRequest()).toBe('rate-limited');
});

it('counts each subject separately', async () => {
  expect(await sendRequest(randomUUID())).toBeNull();
});

it('allows a request after the window ends', async () => {
  await endHourlyWindow();

  expect(await sendRequest()).toBeNull();
});

it('does not count a refused request against the other limits', async () => {
  await sendRequest();
  await endHourlyWindow();

  expect(await sendRequest()).toBeNull();
});

it('keeps the daily count across shorter windows', async () => {
  await endHourlyWindow();
  await sendRequest();
  await endHourlyWindow();

  expect(await sendRequest()).toBe('daily-limit');
});

it('allows only one of two parallel requests for the last slot', async () => {
  const otherSubject = randomUUID();

  const results = await Promise.all([sendRequest(otherSubject), sendRequest(otherSubject)]);

  expect(results.sort()).toEqual([null, 'rate-limited']);
});
