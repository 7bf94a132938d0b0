import { getFirestore, Timestamp } from 'firebase-admin/firestore';

import { ServiceError } from '@/lib/errors';

import { getRateLimitRef, type RateLimitDocument } from './documents';
import { DAY_MS } from './durations';

export interface RateLimit {
  maxRequestCount: number;
  /** At most one day. A window starts at its first request. */
  windowMs: number;
}

/**
 * Counts one request for `subject` (an email address, IP address or user id), or rejects without
 * counting it when any of `limits` is exhausted.
 */
export async function consumeRateLimit(subject: string, limits: RateLimit[]): Promise<void> {
  const rateLimitRef = getRateLimitRef(subject);
  await getFirestore().runTransaction(async (transaction) => {
    const stored = (await transaction.get(rateLimitRef)).data();
    const now = Date.now();
    const windowByDuration: RateLimitDocument['windowByDuration'] = {};
    for (const { maxRequestCount, windowMs } of limits) {
      const window = stored?.windowByDuration[windowMs];
      const { requestCount, resetAt } =
        window && window.resetAt > now ? window : { requestCount: 0, resetAt: now + windowMs };
      if (requestCount >= maxRequestCount) {
        throw new ServiceError(
          windowMs === DAY_MS ? 'daily-limit' : 'rate-limited',
          `Exceeded maxRequestCount ${maxRequestCount} in windowMs ${windowMs}`,
        );
      }
      windowByDuration[windowMs] = { requestCount: requestCount + 1, resetAt };
    }
    transaction.set(rateLimitRef, {
      windowByDuration,
      purgeAt: Timestamp.fromMillis(now + DAY_MS),
    });
  });
}
