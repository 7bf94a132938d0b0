import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, type View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Sheet } from '@/components/ui/Sheet';
import { GUTTER, MAX_CONTENT_WIDTH } from '@/constants/theme';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { buildFileBaseName } from '@/lib/export/fileName';
import { getFloorPlanBounds } from '@/lib/export/floorPlan';
import type { EventDetails } from '@/types/event';
import type { SeatingPlan } from '@/types/seatingPlan';

import { PlanSnapshot, SNAPSHOT_PADDING } from './PlanSnapshot';

interface PlanImageSheetProps {
  event: EventDetails;
  seatingPlan: SeatingPlan;
  onClose: () => void;
}

const MAX_PLAN_HEIGHT_FRACTION = 0.5;

export function PlanImageSheet({ event, seatingPlan, onClose }: PlanImageSheetProps): ReactElement {
  const { documents } = useServices();
  const showToast = useToast();
  const { width, height } = useWindowDimensions();
  const snapshotRef = useRef<View>(null);
  const [openedAt] = useState(Date.now);
  const { runAction: shareImage, isPending } = useAsyncAction(
    () => documents.shareViewImage(buildFileBaseName(event.name, 'Floor plan'), snapshotRef),
    () => showToast('We couldn’t share the image. Please try again.', { tone: 'error' }),
  );
  const bounds = getFloorPlanBounds(seatingPlan);
  const maxPlanSize = {
    width: Math.min(width, MAX_CONTENT_WIDTH) - 2 * (GUTTER + SNAPSHOT_PADDING),
    height: height * MAX_PLAN_HEIGHT_FRACTION,
  };
  return (
    <Sheet
      title="Share as image"
      onClose={onClose}
      footer={
        bounds && (
          <Button label="Share image" icon="share" isLoading={isPending} onPress={shareImage} />
        )
      }
    >
      {bounds ? (
        <Card style={styles.frame}>
          <PlanSnapshot
            ref={snapshotRef}
            event={event}
            seatingPlan={seatingPlan}
            bounds={bounds}
            maxPlanSize={maxPlanSize}
            exportedAt={openedAt}
          />
        </Card>
      ) : (
        <EmptyState
          icon="grid"
          title="No tables yet"
          message="Add tables to your plan, then share a picture of the room."
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  frame: { padding: 0, overflow: 'hidden' },
});
