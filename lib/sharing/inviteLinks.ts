import { inviteTokenSchema } from '@/schemas/callables';

export function buildInviteLink(baseUrl: string, token: string): string {
  return `${baseUrl}?token=${token}`;
}

/**
 * Returns the token in `text`: a link, a message that contains one, or the bare token. The link
 * may be percent-encoded inside a mail provider's redirect URL.
 */
export function parseInviteToken(text: string): string | null {
  const candidate = /(?:\?|%3F)token(?:=|%3D)(\w+)/i.exec(text)?.[1] ?? text.trim();
  return inviteTokenSchema.safeParse(candidate.toLowerCase()).data ?? null;
}
