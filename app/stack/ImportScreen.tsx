import { type ReactElement, useMemo, useState } from 'react';

import { ImportProgress } from '@/components/import/ImportProgress';
import { ImportSteps } from '@/components/import/ImportSteps';
import { EventGate } from '@/components/sync/EventGate';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { type ImportResult, ImportSessionContext } from '@/hooks/import/useImportSession';
import { useEvent } from '@/hooks/useEvent';
import type { StackScreenProps } from '@/types/navigation';

export function ImportScreen({ route }: StackScreenProps<'Import'>): ReactElement {
  const { eventId, source } = route.params;
  const { canEdit } = useEvent(eventId);
  const [result, setResult] = useState<ImportResult | null>(null);
  const session = useMemo(() => ({ eventId, completeImport: setResult }), [eventId]);

  return (
    <EventGate eventId={eventId} title="Import guests">
      {canEdit ? (
        <ImportSessionContext value={session}>
          {result ? <ImportProgress result={result} /> : <ImportSteps initialSource={source} />}
        </ImportSessionContext>
      ) : (
        <ScrollScreen header={<ScreenHeader title="Import guests" />}>
          <EmptyState
            icon="eye"
            title="You’re a viewer of this event"
            message="Ask the owner to make you a collaborator if you’d like to add guests."
          />
        </ScrollScreen>
      )}
    </EventGate>
  );
}
