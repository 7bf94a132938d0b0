import type { ReactElement } from 'react';

import { GuestListView } from '@/components/guests/GuestListView';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useEvent } from '@/hooks/useEvent';
import type { StackScreenProps } from '@/types/navigation';

export function EventGuestsScreen({ route }: StackScreenProps<'EventGuests'>): ReactElement {
  const { eventId } = route.params;
  const { event } = useEvent(eventId);
  return (
    <GuestListView
      key={eventId}
      eventId={eventId}
      renderHeader={(headerProps) => <ScreenHeader {...headerProps} subtitle={event?.name} />}
    />
  );
}
