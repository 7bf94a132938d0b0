import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useExporter } from '@/hooks/export/useExporter';
import { useExportSnapshot } from '@/hooks/export/useExportSnapshot';
import { useEvent } from '@/hooks/useEvent';
import { useSeatingPlan } from '@/hooks/useSeatingPlan';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { formatExportTime, requiresTags } from '@/lib/export/exportSource';
import { getSeatingCounts } from '@/lib/seating/queries';
import { formatNumber } from '@/lib/text/formatText';

import { FormatPicker } from './FormatPicker';
import { PlanImageSheet } from './PlanImageSheet';

const PAPER_SIZE_OPTIONS = [
  { value: 'a4', label: 'A4' },
  { value: 'letter', label: 'Letter' },
] as const;

export function ExportForm({ eventId }: { eventId: string }): ReactElement | null {
  const { event } = useEvent(eventId);
  const seatingPlan = useSeatingPlan(eventId);
  const { isOnline } = useSyncStatus();
  const { latestSnapshot } = useExportSnapshot(eventId);
  const { options, updateOptions, isExporting, exportPlan } = useExporter(eventId);
  const [isImageSheetOpen, setIsImageSheetOpen] = useState(false);
  if (!event) return null;

  const { guestCount, unseatedCount } = getSeatingCounts(seatingPlan);
  const isCsv = options.format === 'csv';
  const subtitle =
    unseatedCount > 0 ? `${event.name} · ${formatNumber(unseatedCount)} still to seat` : event.name;
  return (
    <ScrollScreen
      header={<ScreenHeader title="Export" subtitle={subtitle} />}
      footer={
        <Button
          label={isCsv ? 'Export CSV' : 'Export PDF'}
          icon="share"
          isLoading={isExporting}
          onPress={exportPlan}
        />
      }
    >
      {!isOnline && (
        <Notice
          icon="cloud-off"
          title="You’re offline"
          message="You can still export and save the plan as it is on this phone. Emailing it needs a connection."
        />
      )}
      {guestCount === 0 && (
        <Notice
          tone="info"
          title="No guests yet"
          message="Lists and cards fill up once this event has guests."
        />
      )}
      <FormatPicker value={options.format} onChange={(format) => updateOptions({ format })} />
      {!isCsv && (
        <SegmentedControl
          label="Paper size"
          options={PAPER_SIZE_OPTIONS}
          value={options.paperSize}
          onChange={(paperSize) => updateOptions({ paperSize })}
        />
      )}
      <ListGroup>
        {!requiresTags(options.format) && (
          <SwitchRow
            icon="tag"
            title="Include tags"
            subtitle="Diets and needs beside each name"
            value={options.includesTags}
            onChange={(includesTags) => updateOptions({ includesTags })}
          />
        )}
        <ListRow
          icon="image"
          title="Share as image"
          subtitle="A quick picture of the room"
          onPress={() => setIsImageSheetOpen(true)}
        />
      </ListGroup>
      {latestSnapshot && (
        <AppText variant="caption" color="textSecondary" align="center">
          Last exported {formatExportTime(latestSnapshot.exportedAt)}
        </AppText>
      )}
      {isImageSheetOpen && (
        <PlanImageSheet
          event={event}
          seatingPlan={seatingPlan}
          onClose={() => setIsImageSheetOpen(false)}
        />
      )}
    </ScrollScreen>
  );
}
