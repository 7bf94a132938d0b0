import type { ReactElement } from 'react';

import { ExportForm } from '@/components/export/ExportForm';
import { EventGate } from '@/components/sync/EventGate';
import type { StackScreenProps } from '@/types/navigation';

export function ExportScreen({ route }: StackScreenProps<'Export'>): ReactElement {
  const { eventId } = route.params;
  return (
    <EventGate eventId={eventId} title="Export">
      <ExportForm eventId={eventId} />
    </EventGate>
  );
}
