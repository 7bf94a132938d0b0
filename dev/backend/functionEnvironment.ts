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
  };
}

/** Returns the emulator's value for each secret. Without one, it would call Secret Manager. */
export function getFunctionSecrets({ ports }: BackendAddress): Record<string, string> {
  return { SMTP_URL: `smtp://${LOOPBACK_HOST}:${ports.smtp}?ignoreTLS=true` };
}
