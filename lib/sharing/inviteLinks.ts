/** Returns a link that `inviteLinkSchema` parses back into `token`. */
export function buildInviteLink(baseUrl: string, token: string): string {
  return `${baseUrl}?token=${token}`;
}
