import { difference } from 'es-toolkit';
import { type ReactElement, type ReactNode, useCallback, useMemo, useState } from 'react';

import { BottomDock } from '@/components/ui/BottomDock';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import type { ImportBatch } from '@/lib/import/candidates';
import { buildContactBatch, buildContactOptions, type ContactOption } from '@/lib/import/contacts';
import { formatCount } from '@/lib/text/formatText';
import type { AddressBookContact } from '@/types/contacts';

import { ContactPicker } from './ContactPicker';
import { PreviewStep } from './PreviewStep';
import { StepHeader } from './StepHeader';

interface ContactsImportProps {
  source: 'phone' | 'online';
  sourceName: string;
  contacts: readonly AddressBookContact[];
  onBack: () => void;
  headerActions?: ReactNode;
  /** Content above the contacts. */
  children?: ReactNode;
}

/** The contact-selection step, followed by the preview. */
export function ContactsImport({
  source,
  sourceName,
  contacts,
  onBack,
  headerActions,
  children,
}: ContactsImportProps): ReactElement {
  const options = useMemo(() => buildContactOptions(contacts), [contacts]);
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const [batch, setBatch] = useState<ImportBatch | null>(null);
  const [dockHeight, setDockHeight] = useState(0);
  const selectedOptions = options.filter(({ id }) => selectedIds.has(id));

  const setSelected = useCallback(
    (changedOptions: readonly ContactOption[], isSelected: boolean) => {
      const ids = changedOptions.map(({ id }) => id);
      setSelectedIds(
        (current) => new Set(isSelected ? [...current, ...ids] : difference([...current], ids)),
      );
    },
    [],
  );

  if (batch)
    return <PreviewStep batch={batch} sourceName={sourceName} onBack={() => setBatch(null)} />;

  const selectedCount = selectedOptions.length;
  return (
    <Screen>
      <StepHeader
        title="Choose your guests"
        stepNumber={1}
        sourceName={sourceName}
        onBack={onBack}
        hasUnsavedChanges={selectedCount > 0}
        actions={headerActions}
      />
      <ContactPicker
        options={options}
        selectedIds={selectedIds}
        onChange={setSelected}
        bottomInset={dockHeight}
      >
        {children}
      </ContactPicker>
      <BottomDock isFormFooter={selectedCount > 0} onHeightChange={setDockHeight}>
        {selectedCount > 0 && (
          <Button
            label={`Preview ${formatCount(selectedCount, 'guest')}`}
            onPress={() => setBatch(buildContactBatch(selectedOptions, source))}
          />
        )}
      </BottomDock>
    </Screen>
  );
}
