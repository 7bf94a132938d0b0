import type { ReactElement } from 'react';

import { AddGuestsForm } from '@/components/guests/AddGuestsForm';
import { EditGuestForm } from '@/components/guests/EditGuestForm';
import { ViewerNoticeScreen } from '@/components/guests/ViewerNoticeScreen';
import { EventGate } from '@/components/sync/EventGate';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useEvent } from '@/hooks/useEvent';
import { useSeatingPlan } from '@/hooks/useSeatingPlan';
import type { StackScreenProps } from '@/types/navigation';

export function GuestEditScreen({
  route,
  navigation,
}: StackScreenProps<'GuestEdit'>): ReactElement {
  const { eventId, guestId } = route.params;
  const { canEdit } = useEvent(eventId);
  const { guests } = useSeatingPlan(eventId);

  function renderContent(): ReactElement {
    if (!canEdit) return <ViewerNoticeScreen title="Guest" />;
    if (guestId === undefined) return <AddGuestsForm eventId={eventId} />;
    const guest = guests[guestId];
    if (guest) return <EditGuestForm key={guest.id} eventId={eventId} guest={guest} />;
    return (
      <ScrollScreen header={<ScreenHeader title="Guest" />}>
        <EmptyState
          icon="user-x"
          title="This guest was deleted"
          message="They’re no longer on the list."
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
