import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import { useGuestFile } from '@/hooks/import/useGuestFile';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { ImportSource } from '@/types/navigation';

import { FileImport } from './FileImport';
import { OnlineContactsImport } from './OnlineContactsImport';
import { PasteImport } from './PasteImport';
import { PhoneContactsImport } from './PhoneContactsImport';
import { SourceStep } from './SourceStep';

/** Shows the source choice, or the steps of the chosen source. */
export function ImportSteps({ initialSource }: { initialSource?: ImportSource }): ReactElement {
  const navigation = useAppNavigation();
  const [source, setSource] = useState(initialSource);
  const { file, error, isPending, pickFile, selectEncoding, closeFile } = useGuestFile();

  const pickInitialFile = useEffectEvent(pickFile);
  useEffect(() => {
    if (initialSource === 'file') pickInitialFile();
  }, [initialSource]);

  function selectSource(nextSource: ImportSource): void {
    closeFile();
    setSource(nextSource);
    if (nextSource === 'file') pickFile();
  }

  function closeSource(): void {
    if (source === initialSource) navigation.goBack();
    else setSource(undefined);
  }

  if (source === 'phone') return <PhoneContactsImport onBack={closeSource} />;
  if (source === 'online') return <OnlineContactsImport onBack={closeSource} />;
  if (source === 'paste') return <PasteImport onBack={closeSource} />;
  if (file) return <FileImport file={file} onSelectEncoding={selectEncoding} onBack={closeFile} />;
  return <SourceStep fileError={error} isOpeningFile={isPending} onSelect={selectSource} />;
}
