import { type ReactElement, useMemo, useState } from 'react';

import { ViewerNoticeScreen } from '@/components/guests/ViewerNoticeScreen';
import { ImportProgress } from '@/components/import/ImportProgress';
import { ImportSteps } from '@/components/import/ImportSteps';
import { EventGate } from '@/components/sync/EventGate';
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
        <ViewerNoticeScreen title="Import guests" />
      )}
    </EventGate>
  );
}
