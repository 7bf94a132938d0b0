import { formatCalendarDay, formatCountdown } from '@/lib/events/eventDates';
import type { Invite } from '@/types/invite';

export function isInviteExpired(
  { expiresAt }: Pick<Invite, 'expiresAt'>,
  now = new Date(),
): boolean {
  return expiresAt <= now.getTime();
}

/** Returns "Expired", "Expires today", "Expires tomorrow" or "Expires in 14 days". */
export function formatInviteExpiry(invite: Pick<Invite, 'expiresAt'>, now = new Date()): string {
  if (isInviteExpired(invite, now)) return 'Expired';
  const expiryDay = formatCalendarDay(new Date(invite.expiresAt));
  return `Expires ${formatCountdown(expiryDay, now).toLowerCase()}`;
}
