import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { useEventMembers } from '@/hooks/sharing/useEventMembers';
import { formatMemberName } from '@/lib/sharing/members';
import { formatCount, formatList } from '@/lib/text/formatText';
import type { SeatingEvent } from '@/types/event';

/** Names an event that account deletion removes, and the members who lose access to it. */
export function OwnedEventRow({ event }: { event: SeatingEvent }): ReactElement {
  const { members } = useEventMembers(event.id, false);
  const otherMemberCount = event.memberIds.length - 1;
  const names = (members ?? []).filter(({ role }) => role !== 'owner').map(formatMemberName);
  const membersText = formatList(names) || formatCount(otherMemberCount, 'person', 'people');
  return (
    <ListRow
      icon="calendar"
      title={event.name}
      subtitle={otherMemberCount > 0 ? `${membersText} will lose access` : 'Not shared with anyone'}
    />
  );
}
