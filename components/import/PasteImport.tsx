import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { TextField } from '@/components/ui/TextField';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import { catchImportError, ImportError } from '@/lib/import/importError';
import { readBatch } from '@/lib/import/readBatch';
import { type GuestSheet, readPastedSheet } from '@/lib/import/readSheet';
import { suggestMapping } from '@/lib/import/suggestMapping';

import { PreviewStep } from './PreviewStep';
import { SheetImport } from './SheetImport';
import { StepHeader } from './StepHeader';

const SOURCE_NAME = 'Pasted list';

export function PasteImport({ onBack }: { onBack: () => void }): ReactElement {
  const { links } = useServices();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const [sheet, setSheet] = useState<GuestSheet | null>(null);
  // A plain list of names has no columns to match.
  const nameBatch = useMemo(
    () => (sheet?.columns.length === 1 ? readBatch(sheet, suggestMapping(sheet)) : null),
    [sheet],
  );
  const isBlank = text.trim() === '';

  function changeText(nextText: string): void {
    setText(nextText);
    setError(undefined);
  }

  function readText(): void {
    const result = catchImportError(() => readPastedSheet(text));
    if (result instanceof ImportError)
      setError(`${result.refusal.title}. ${result.refusal.advice}`);
    else setSheet(result);
  }

  const { runAction: pasteText } = useAsyncAction(
    async () => {
      const clipboardText = await links.readClipboardText();
      changeText(clipboardText);
      if (clipboardText.trim() === '') setError('There’s nothing to paste. Copy your list first.');
    },
    () => setError('We couldn’t read what you copied. Press and hold in the box to paste it.'),
  );

  const stepProps = { sourceName: SOURCE_NAME, onBack: () => setSheet(null) };
  if (nameBatch) return <PreviewStep batch={nameBatch} {...stepProps} />;
  if (sheet) return <SheetImport initialSheet={sheet} {...stepProps} />;
  return (
    <ScrollScreen
      header={
        <StepHeader
          title="Paste a list"
          stepNumber={1}
          sourceName="Names or copied rows"
          onBack={onBack}
          hasUnsavedChanges={!isBlank}
        />
      }
      footer={
        isBlank ? (
          <Button label="Paste from clipboard" icon="clipboard" onPress={pasteText} />
        ) : (
          <Button label="Continue" onPress={readText} />
        )
      }
    >
      <AppText color="textSecondary">
        Put each guest or couple on a line of their own, or paste rows copied from a spreadsheet.
      </AppText>
      <TextField
        label="Guest list"
        value={text}
        onChangeText={changeText}
        error={error}
        placeholder={'Ann & Bo Lind\nCelia Marsh +1\nDev Ranganath'}
        multiline
        autoCapitalize="words"
        autoCorrect={false}
        style={styles.input}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  input: { height: 200 },
});
