const INITIAL_DELAY_MS = 500;
const MAX_DELAY_MS = 30_000;

/** Returns the delay before the attempt that follows `failureCount` consecutive failures. */
export function getBackoffDelay(failureCount: number): number {
  return Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
}
