import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo, useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { BottomDock } from '@/components/ui/BottomDock';
import { Button } from '@/components/ui/Button';
import { CardSegment } from '@/components/ui/CardSegment';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { GUTTER } from '@/constants/theme';
import { useImportPreview } from '@/hooks/import/useImportPreview';
import type { ImportBatch } from '@/lib/import/candidates';
import {
  buildPreviewItems,
  type PreviewItem,
  type PreviewSection,
} from '@/lib/import/previewItems';
import { TEXT_BY_SKIP_REASON } from '@/lib/import/previewText';
import { formatCount, formatNumber } from '@/lib/text/formatText';

import { PreviewEntryRow } from './PreviewEntryRow';
import { PreviewSummary } from './PreviewSummary';
import { SectionHeading } from './SectionHeading';
import { StepHeader } from './StepHeader';

interface PreviewStepProps {
  batch: ImportBatch;
  sourceName: string;
  onBack: () => void;
}

const TEXT_BY_SECTION: Record<PreviewSection, { title: string; hint: string }> = {
  duplicates: { title: 'Duplicates', hint: 'Tap any you’d like to keep.' },
  skippedRows: { title: 'Skipped rows', hint: 'These don’t name a guest.' },
  warnings: { title: 'Worth a look', hint: 'These differ a little from your list.' },
  guests: { title: 'Guests', hint: 'Tap anyone you’d like to skip.' },
};

/** The last step of every source. */
export function PreviewStep({ batch, sourceName, onBack }: PreviewStepProps): ReactElement {
  const { preview, setIncluded, submitImport, isSubmitting } = useImportPreview(batch);
  const items = useMemo(() => buildPreviewItems(preview), [preview]);
  const [dockHeight, setDockHeight] = useState(0);
  const addedCount = preview.addedEntries.length;

  function renderItem({ item }: { item: PreviewItem }): ReactElement {
    if (item.type === 'header') {
      const { title, hint } = TEXT_BY_SECTION[item.section];
      const isAnySkipped = item.entries.some(({ status }) => status === 'skipped');
      const action = {
        label: isAnySkipped ? 'Keep all' : 'Skip all',
        onPress: () => setIncluded(item.entries, isAnySkipped),
      };
      return (
        <SectionHeading
          title={`${title} · ${formatNumber(item.rowCount)}`}
          hint={hint}
          action={item.section === 'duplicates' && item.rowCount > 1 ? action : undefined}
        />
      );
    }
    return (
      <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
        {item.type === 'entry' ? (
          <PreviewEntryRow
            entry={item.entry}
            onChange={(isIncluded) => setIncluded([item.entry], isIncluded)}
          />
        ) : (
          <ListRow
            title={TEXT_BY_SKIP_REASON[item.row.reason]}
            subtitle={item.row.text}
            leading={<Icon name="slash" size={24} color="outline" />}
            trailing={
              <AppText variant="caption" weight="semibold" color="textSecondary">
                Row {formatNumber(item.row.rowNumber)}
              </AppText>
            }
          />
        )}
      </CardSegment>
    );
  }

  return (
    <Screen>
      <StepHeader title="Check and add" stepNumber={2} sourceName={sourceName} onBack={onBack} />
      <FlashList
        data={items}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={renderItem}
        ListHeaderComponent={<PreviewSummary preview={preview} />}
        contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: dockHeight + GUTTER }}
      />
      <BottomDock isFormFooter onHeightChange={setDockHeight}>
        {addedCount > 0 ? (
          <Button
            label={`Add ${formatCount(addedCount, 'guest')}`}
            isLoading={isSubmitting}
            onPress={submitImport}
          />
        ) : (
          <Button label="Go back" variant="secondary" onPress={onBack} />
        )}
      </BottomDock>
    </Screen>
  );
}
