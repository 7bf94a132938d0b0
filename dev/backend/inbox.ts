import { retry } from 'es-toolkit';

import { findSignInCode } from '@/lib/account/signInCode';

import { getPorts, LOOPBACK_HOST } from './ports';

export interface InboxEmail {
  id: string;
  subject: string;
  text: string;
  html: string;
  to: { address: string }[];
}

function getInboxApiUrl(): string {
  return `http://${LOOPBACK_HOST}:${getPorts().inbox}/api/email`;
}

async function findEmail(address: string, subjectPattern: RegExp): Promise<InboxEmail> {
  const emails = (await (await fetch(getInboxApiUrl())).json()) as InboxEmail[];
  const email = emails.find(
    ({ to, subject }) => to[0]?.address === address && subjectPattern.test(subject),
  );
  if (!email) throw new Error(`No email to ${address} has a subject matching ${subjectPattern}`);
  return email;
}

/** Waits for an email to `address`, removes it from the local inbox and returns it. */
export async function takeEmail(address: string, subjectPattern = /./): Promise<InboxEmail> {
  const email = await retry(() => findEmail(address, subjectPattern), { retries: 300, delay: 100 });
  await fetch(`${getInboxApiUrl()}/${email.id}`, { method: 'DELETE' });
  return email;
}

/** Waits for the sign-in email to `address` and returns its code. */
export async function takeSignInCode(address: string): Promise<string> {
  const { text } = await takeEmail(address, /sign-in code/i);
  const code = findSignInCode(text);
  if (!code) throw new Error(`The sign-in email to ${address} contains no six-digit code`);
  return code;
}
