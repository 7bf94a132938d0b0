import type { ReactElement } from 'react';

import { ActionTile, ActionTileGrid } from '@/components/ui/ActionTile';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useEvent } from '@/hooks/useEvent';

/** Links to the main screens of the user's only event. */
export function EventShortcuts({ eventId }: { eventId: string }): ReactElement {
  const navigation = useAppNavigation();
  const { canEdit, isOwner } = useEvent(eventId);
  return (
    <ActionTileGrid>
      <ActionTile
        icon="grid"
        title="Seating plan"
        subtitle="Who sits where"
        onPress={() => navigation.navigate('Plan', { eventId })}
      />
      <ActionTile
        icon="users"
        tone="info"
        title="Guest list"
        subtitle={canEdit ? 'Type or import names' : 'Look someone up'}
        onPress={() => navigation.navigate('EventGuests', { eventId })}
      />
      <ActionTile
        icon={isOwner ? 'user-plus' : 'user-check'}
        tone="success"
        title="Your team"
        subtitle={isOwner ? 'Plan with others' : 'See who has access'}
        onPress={() => navigation.navigate('Share', { eventId })}
      />
      <ActionTile
        icon="printer"
        tone="warning"
        title="For the venue"
        subtitle="Printable PDFs"
        onPress={() => navigation.navigate('Export', { eventId })}
      />
    </ActionTileGrid>
  );
}
