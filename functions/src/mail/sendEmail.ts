import { createTransport } from 'nodemailer';

import { ServiceError } from '@/lib/errors';

import type { EmailContent } from './emails';
import { MAIL_FROM, SMTP_URL } from '../parameters';

/** Below the app's callable timeout, so that users see a mail failure as such. */
const SMTP_TIMEOUT_MS = 15_000;

export async function sendEmail(to: string, content: EmailContent): Promise<void> {
  try {
    await createTransport({
      url: SMTP_URL.value(),
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    }).sendMail({ from: MAIL_FROM.value(), to, ...content });
  } catch (cause) {
    throw new ServiceError('mail-failed', 'The SMTP server did not accept the email', { cause });
  }
}
