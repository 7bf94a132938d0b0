import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';

import { getAuth } from 'firebase-admin/auth';
import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import type { CallableRequest } from 'firebase-functions/https';

import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@/constants/signIn';
import { type ErrorCode, ServiceError } from '@/lib/errors';
import type { CallableInput, CallableResults } from '@/schemas/callables';

import { getCallerNetwork } from './callerNetwork';
import { getOrCreateVerifiedUser } from './verifiedUsers';
import { ensureUserProfile } from '../accounts/profiles';
import { getSignInCodeRef } from '../documents';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../durations';
import { buildSignInEmail } from '../mail/emails';
import { sendEmail } from '../mail/sendEmail';
import { SIGN_IN_CALLER_HOURLY_LIMIT, SIGN_IN_CODE_KEY } from '../parameters';
import { consumeRateLimit, type RateLimit } from '../rateLimit';

const MAX_FAILED_ATTEMPT_COUNT = 5;

const ADDRESS_RATE_LIMITS: RateLimit[] = [
  { maxRequestCount: 20, windowMs: DAY_MS },
  { maxRequestCount: 5, windowMs: 10 * MINUTE_MS },
];

/** Keyed, because an unkeyed hash of six digits is reversed by trying each value. */
function hashCode(email: string, code: string): Buffer {
  return createHmac('sha256', SIGN_IN_CODE_KEY.value()).update(`${email}:${code}`).digest();
}

/** Emails a new code, which replaces the previous one. It behaves the same for unknown addresses. */
export async function requestSignInCode(
  { email }: CallableInput<'requestSignInCode'>,
  { rawRequest }: CallableRequest,
): Promise<void> {
  await consumeRateLimit(
    getCallerNetwork(rawRequest.get('X-Forwarded-For'), rawRequest.socket.remoteAddress),
    [{ maxRequestCount: SIGN_IN_CALLER_HOURLY_LIMIT.value(), windowMs: HOUR_MS }],
  );
  await consumeRateLimit(email, ADDRESS_RATE_LIMITS);

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const expiresAt = Date.now() + SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS;
  await getSignInCodeRef(email).set({
    codeHash: hashCode(email, code).toString('hex'),
    failedAttemptCount: 0,
    expiresAt,
    purgeAt: Timestamp.fromMillis(expiresAt),
  });
  await sendEmail(email, buildSignInEmail(code));
}

/** Returns the refusal instead of throwing it, which would roll back the attempt count. */
function consumeCode(email: string, code: string): Promise<ErrorCode | null> {
  const codeRef = getSignInCodeRef(email);
  return getFirestore().runTransaction(async (transaction) => {
    const stored = (await transaction.get(codeRef)).data();
    if (!stored || stored.expiresAt <= Date.now()) return 'code-expired';
    if (stored.failedAttemptCount >= MAX_FAILED_ATTEMPT_COUNT) return 'code-locked';
    if (timingSafeEqual(hashCode(email, code), Buffer.from(stored.codeHash, 'hex'))) {
      transaction.delete(codeRef);
      return null;
    }
    const failedAttemptCount = stored.failedAttemptCount + 1;
    transaction.update(codeRef, { failedAttemptCount });
    return failedAttemptCount < MAX_FAILED_ATTEMPT_COUNT ? 'code-incorrect' : 'code-locked';
  });
}

export async function verifySignInCode({
  email,
  code,
}: CallableInput<'verifySignInCode'>): Promise<CallableResults['verifySignInCode']> {
  const errorCode = await consumeCode(email, code);
  if (errorCode) throw new ServiceError(errorCode, `The code was refused with ${errorCode}`);
  const { uid } = await getOrCreateVerifiedUser(email);
  await ensureUserProfile(uid);
  return { customToken: await getAuth().createCustomToken(uid) };
}
