import { compact } from 'es-toolkit';
import { type ReactElement } from 'react';

import { type MenuItem, MenuSheet } from '@/components/ui/MenuSheet';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useEvent } from '@/hooks/useEvent';
import { useEventActions } from '@/hooks/useEventActions';
import { formatFullDate } from '@/lib/events/eventDates';
import { formatCount } from '@/lib/text/formatText';
import type { SeatingEvent } from '@/types/event';

interface EventMenuProps {
  eventId: string;
  onDuplicate: () => void;
  onClose: () => void;
}

export function EventMenu({ eventId, onDuplicate, onClose }: EventMenuProps): ReactElement | null {
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmation();
  const { checkEventAllowance, deleteEvent } = useEventActions();
  const { event, canEdit, isOwner } = useEvent(eventId);
  if (!event) return null;

  async function confirmDeletion({ name, memberIds }: SeatingEvent): Promise<void> {
    const otherMemberCount = memberIds.length - 1;
    const audience =
      otherMemberCount > 0
        ? `, for you and ${formatCount(otherMemberCount, 'other person', 'other people')}`
        : '';
    const isConfirmed = await requestConfirmation({
      title: `Delete “${name}”?`,
      message: `Its tables, guests and seating will be deleted${audience}.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deleteEvent(eventId);
  }

  const items = compact<MenuItem | false>([
    isOwner && {
      icon: 'edit-2',
      title: 'Edit event',
      onPress: () => navigation.navigate('EventEdit', { eventId }),
    },
    {
      icon: isOwner ? 'user-plus' : 'users',
      title: isOwner ? 'Share' : 'People and access',
      onPress: () => navigation.navigate('Share', { eventId }),
    },
    { icon: 'share', title: 'Export', onPress: () => navigation.navigate('Export', { eventId }) },
    canEdit && {
      icon: 'copy',
      title: 'Duplicate',
      onPress: () => {
        if (checkEventAllowance()) onDuplicate();
      },
    },
    isOwner && {
      icon: 'trash-2',
      title: 'Delete event',
      tone: 'error',
      onPress: () => confirmDeletion(event),
    },
  ]);

  return (
    <MenuSheet
      title={event.name}
      subtitle={event.date ? formatFullDate(event.date) : undefined}
      items={items}
      onClose={onClose}
    />
  );
}
