import { delay } from 'es-toolkit';

const POLL_INTERVAL_MS = 10;

/** Polls `condition`, and rejects when it is still false after `timeoutMs`. */
export async function waitUntil(condition: () => unknown, timeoutMs = 50_000): Promise<void> {
  const deadline = Date.now() + timeoutMs;
  while (!(await condition())) {
    if (Date.now() > deadline) throw new Error(`Still false after ${timeoutMs} ms: ${condition}`);
    await delay(POLL_INTERVAL_MS);
  }
}
