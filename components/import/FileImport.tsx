import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import type { GuestFile } from '@/hooks/import/useGuestFile';
import { ImportError } from '@/lib/import/importError';

import { EncodingChoice } from './EncodingChoice';
import { SheetImport } from './SheetImport';
import { StepHeader } from './StepHeader';

interface FileImportProps {
  file: GuestFile;
  onSelectEncoding: (encoding: string) => void;
  onBack: () => void;
}

export function FileImport({ file, onSelectEncoding, onBack }: FileImportProps): ReactElement {
  const { name, content, encoding, encodingOptions } = file;
  const encodingChoice = encodingOptions.length > 0 && (
    <EncodingChoice options={encodingOptions} encoding={encoding} onSelect={onSelectEncoding} />
  );

  if (content instanceof ImportError) {
    const { title, advice } = content.refusal;
    return (
      <ScrollScreen
        header={
          <StepHeader title="Match your columns" stepNumber={1} sourceName={name} onBack={onBack} />
        }
      >
        {encoding !== null && <Notice tone="error" title={title} message={advice} />}
        {encodingChoice}
      </ScrollScreen>
    );
  }
  return (
    <SheetImport key={encoding} initialSheet={content} sourceName={name} onBack={onBack}>
      {encodingChoice}
    </SheetImport>
  );
}
