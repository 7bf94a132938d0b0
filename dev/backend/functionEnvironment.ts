import { generateKeyPairSync } from 'node:crypto';

import type { BackendAddress } from './emulatorFiles';
import { LOOPBACK_HOST, PROJECT_ID } from './ports';

/** Returns the emulator's value for each function parameter. */
export function getFunctionParameters({
  publicHost,
  ports,
}: BackendAddress): Record<string, string> {
  return {
    MAIL_FROM: 'Sitwell <hello@sitwell.example>',
    INVITE_PAGE_URL: `http://${publicHost}:${ports.functions}/${PROJECT_ID}/us-central1/serveInvitePage`,
    APP_STORE_URL: 'https://sitwell.example/app-store',
    PLAY_STORE_URL: 'https://sitwell.example/google-play',
    // Every local client and test has the same IP address.
    SIGN_IN_CALLER_HOURLY_LIMIT: '100000',
    APPLE_AUTH_URL: `http://${LOOPBACK_HOST}:${ports.apple}/auth`,
    APPLE_CLIENT_ID: 'app.sitwell',
    APPLE_TEAM_ID: 'DEVTEAM000',
    APPLE_KEY_ID: 'DEVKEY0000',
  };
}

/** Returns the emulator's value for each secret. Without one, it would call Secret Manager. */
export function getFunctionSecrets({ ports }: BackendAddress): Record<string, string> {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  return {
    SMTP_URL: `smtp://${LOOPBACK_HOST}:${ports.smtp}?ignoreTLS=true`,
    SIGN_IN_CODE_KEY: 'emulator-only',
    APPLE_PRIVATE_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
  };
}
