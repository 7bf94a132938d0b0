import { importPKCS8, SignJWT } from 'jose';
import { z } from 'zod';

import { ServiceError } from '@/lib/errors';

import {
  APPLE_AUTH_URL,
  APPLE_CLIENT_ID,
  APPLE_KEY_ID,
  APPLE_PRIVATE_KEY,
  APPLE_TEAM_ID,
} from '../parameters';

const REQUEST_TIMEOUT_MS = 10_000;

const tokenResponseSchema = z.object({ refresh_token: z.string() });

async function createClientSecret(): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: APPLE_KEY_ID.value() })
    .setIssuer(APPLE_TEAM_ID.value())
    .setSubject(APPLE_CLIENT_ID.value())
    .setAudience('https://appleid.apple.com')
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(await importPKCS8(APPLE_PRIVATE_KEY.value(), 'ES256'));
}

async function postForm(endpoint: string, fields: Record<string, string>): Promise<Response> {
  const response = await fetch(`${APPLE_AUTH_URL.value()}/${endpoint}`, {
    method: 'POST',
    body: new URLSearchParams({
      client_id: APPLE_CLIENT_ID.value(),
      client_secret: await createClientSecret(),
      ...fields,
    }),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (response.ok) return response;
  throw new Error(`Endpoint ${endpoint} returned ${response.status}: ${await response.text()}`);
}

/** Exchanges a fresh `authorizationCode` for a refresh token, and revokes that token. */
export async function revokeAppleToken(authorizationCode: string): Promise<void> {
  try {
    const response = await postForm('token', {
      grant_type: 'authorization_code',
      code: authorizationCode,
    });
    const token = tokenResponseSchema.parse(await response.json()).refresh_token;
    await postForm('revoke', { token, token_type_hint: 'refresh_token' });
  } catch (cause) {
    throw new ServiceError('apple-revocation-failed', 'Apple token revocation failed', { cause });
  }
}
