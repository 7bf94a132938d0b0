import { buildSortKey, sortByKey } from '@/lib/text/compareText';
import type { Membership } from '@/types/event';

export function formatMemberName({ displayName, email }: Membership): string {
  return displayName || email;
}

/** Returns the owner first and the others by name, so that a role change moves no row. */
export function sortMembers(members: readonly Membership[]): Membership[] {
  return sortByKey(members, (member) =>
    member.role === 'owner' ? '' : buildSortKey(formatMemberName(member)),
  );
}
