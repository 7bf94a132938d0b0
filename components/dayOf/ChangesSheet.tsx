import { type ReactElement, useMemo } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { RADIUS } from '@/constants/theme';
import { useChangedTableIds } from '@/hooks/export/useChangedTableIds';
import { useLastExport } from '@/hooks/export/useLastExport';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSeatingPlan } from '@/hooks/useSeatingPlan';
import { useTheme } from '@/hooks/useTheme';
import {
  type DifferenceKind,
  getPlanDifferences,
  type PlanDifference,
} from '@/lib/dayOf/planDifferences';
import { formatExportTime, TITLE_BY_FORMAT } from '@/lib/export/exportSource';
import type { PdfFormat } from '@/types/export';

interface ChangesSheetProps {
  eventId: string;
  updateFormat: PdfFormat;
  sendAction: ButtonProps;
  onClose: () => void;
}

const APPEARANCE_BY_KIND: Record<DifferenceKind, Pick<ListRowProps, 'icon' | 'tone'>> = {
  added: { icon: 'plus', tone: 'success' },
  removed: { icon: 'minus', tone: 'warning' },
  moved: { icon: 'arrow-right', tone: 'primary' },
  edited: { icon: 'edit-2', tone: 'info' },
};

const MIN_VIRTUALIZED_ROW_COUNT = 8;

function renderDifference({ id, kind, description }: PlanDifference): ReactElement {
  return <ListRow key={id} title={description} {...APPEARANCE_BY_KIND[kind]} />;
}

/** Lists what differs from the last export. */
export function ChangesSheet({
  eventId,
  updateFormat,
  sendAction,
  onClose,
}: ChangesSheetProps): ReactElement {
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const seatingPlan = useSeatingPlan(eventId);
  const lastExport = useLastExport(eventId);
  const hasMarkedTables = useChangedTableIds(eventId).size > 0;
  const differences = useMemo(
    () => (lastExport ? getPlanDifferences(seatingPlan, lastExport.exportedPlan) : []),
    [lastExport, seatingPlan],
  );
  const isVirtualized = differences.length >= MIN_VIRTUALIZED_ROW_COUNT;

  function renderContent(): ReactElement {
    if (!lastExport) {
      return (
        <EmptyState
          icon="send"
          title="Nothing has been sent yet"
          message="Send the plan to your venue. From then on, every change is marked and listed here."
        />
      );
    }
    if (differences.length === 0) {
      const message = hasMarkedTables
        ? 'The marked tables were edited, but they still match what was sent.'
        : 'The plan matches what was last sent.';
      return <EmptyState icon="check" tone="success" title="All up to date" message={message} />;
    }
    if (isVirtualized) return <CardList items={differences} renderRow={renderDifference} />;
    return <ListGroup>{differences.map(renderDifference)}</ListGroup>;
  }

  return (
    <Sheet
      title="Changes"
      subtitle={lastExport ? `Since ${formatExportTime(lastExport.exportedAt)}` : undefined}
      height={isVirtualized ? 'full' : 'content'}
      onClose={onClose}
      footer={
        <>
          <ListRow
            icon="file-text"
            title={TITLE_BY_FORMAT[updateFormat]}
            subtitle={lastExport ? 'PDF, changes first' : 'PDF'}
            aria-label={`Change format, ${TITLE_BY_FORMAT[updateFormat]}`}
            trailing={
              <AppText weight="semibold" color="primary">
                Change
              </AppText>
            }
            onPress={() => navigation.navigate('Export', { eventId })}
            style={{ borderRadius: RADIUS.card, backgroundColor: colors.canvas }}
          />
          <Button {...sendAction} />
        </>
      }
    >
      {renderContent()}
    </Sheet>
  );
}
