import type { ReactElement } from 'react';

import { PlanEditor } from '@/components/plan/PlanEditor';
import { EventGate } from '@/components/sync/EventGate';
import type { StackScreenProps } from '@/types/navigation';

export function PlanScreen({ route }: StackScreenProps<'Plan'>): ReactElement {
  const { eventId, focusGuestId } = route.params;
  return (
    <EventGate eventId={eventId} title="Plan">
      <PlanEditor key={eventId} eventId={eventId} focusGuestId={focusGuestId} />
    </EventGate>
  );
}
