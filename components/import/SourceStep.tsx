import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native-paper';

import { AppText } from '@/components/ui/AppText';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useImportSession } from '@/hooks/import/useImportSession';
import { useEvent } from '@/hooks/useEvent';
import { ImportError } from '@/lib/import/importError';
import type { ImportSource } from '@/types/navigation';

import { ImportSourceTiles } from './ImportSourceTiles';

interface SourceStepProps {
  fileError: Error | null;
  isOpeningFile: boolean;
  onSelect: (source: ImportSource) => void;
}

const READ_FAILURE = {
  title: 'We couldn’t open that file',
  advice: 'If it’s stored online, download it to this phone first, then choose it again.',
};

export function SourceStep({ fileError, isOpeningFile, onSelect }: SourceStepProps): ReactElement {
  const { event } = useEvent(useImportSession().eventId);
  const { title, advice } = fileError instanceof ImportError ? fileError.refusal : READ_FAILURE;
  return (
    <ScrollScreen header={<ScreenHeader title="Import guests" subtitle={event?.name} />}>
      {fileError ? (
        <Notice tone="error" title={title} message={advice} />
      ) : (
        <AppText color="textSecondary">
          Where is your guest list? You’ll see a preview before anyone is added.
        </AppText>
      )}
      <ImportSourceTiles onSelect={onSelect} />
      {isOpeningFile ? (
        <ActivityIndicator aria-label="Opening the file" />
      ) : (
        <ListGroup title="No need to tidy up first">
          <ListRow
            icon="users"
            title="Couples and plus-ones"
            subtitle="“Ann & Bo Lind” becomes two guests."
          />
          <ListRow
            icon="tag"
            title="Meals, replies and tables"
            subtitle="They become tags, RSVPs and seats."
          />
          <ListRow
            icon="copy"
            title="Duplicates"
            subtitle="Anyone already on your list is skipped."
          />
        </ListGroup>
      )}
    </ScrollScreen>
  );
}
