import type { ReactElement } from 'react';

import { AddGuestsForm } from '@/components/guests/AddGuestsForm';
import { EditGuestForm } from '@/components/guests/EditGuestForm';
import { EventGate } from '@/components/sync/EventGate';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useEvent } from '@/hooks/useEvent';
import { useSeatingPlan } from '@/hooks/useSeatingPlan';
import type { StackScreenProps } from '@/types/navigation';

const VIEWER_STATE = {
  icon: 'eye',
  title: 'You can view this event',
  message: 'Ask its owner to make you a collaborator to edit guests.',
} as const;

const DELETED_STATE = {
  icon: 'user-x',
  title: 'This guest was deleted',
  message: 'They’re no longer on the list.',
} as const;

export function GuestEditScreen({
  route,
  navigation,
}: StackScreenProps<'GuestEdit'>): ReactElement {
  const { eventId, guestId } = route.params;
  const { canEdit } = useEvent(eventId);
  const { guests } = useSeatingPlan(eventId);

  function renderContent(): ReactElement {
    if (canEdit && guestId === undefined) return <AddGuestsForm eventId={eventId} />;
    const guest = guestId && guests[guestId];
    if (canEdit && guest) return <EditGuestForm key={guest.id} eventId={eventId} guest={guest} />;
    return (
      <ScrollScreen header={<ScreenHeader title="Guest" />}>
        <EmptyState
          {...(canEdit ? DELETED_STATE : VIEWER_STATE)}
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      </ScrollScreen>
    );
  }

  return (
    <EventGate eventId={eventId} title="Guest">
      {renderContent()}
    </EventGate>
  );
}
