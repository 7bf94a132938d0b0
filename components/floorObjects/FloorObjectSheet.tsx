import type { ReactElement } from 'react';

import { DeletedItemSheet } from '@/components/tables/DeletedItemSheet';
import { Sheet } from '@/components/ui/Sheet';
import { useEvent } from '@/hooks/useEvent';
import { useSeatingPlan } from '@/hooks/useSeatingPlan';

import { FloorObjectEditSheet } from './FloorObjectEditSheet';
import { FloorObjectPreview } from './FloorObjectPreview';

interface FloorObjectSheetProps {
  eventId: string;
  floorObjectId: string;
  onClose: () => void;
}

/** The form of a floor object for an editor, and its preview alone for a viewer. */
export function FloorObjectSheet({
  eventId,
  floorObjectId,
  onClose,
}: FloorObjectSheetProps): ReactElement {
  const { canEdit } = useEvent(eventId);
  const seatingPlan = useSeatingPlan(eventId);
  const floorObject = seatingPlan.floorObjects[floorObjectId];
  if (!floorObject) return <DeletedItemSheet onClose={onClose} />;
  return canEdit ? (
    <FloorObjectEditSheet
      key={floorObjectId}
      eventId={eventId}
      seatingPlan={seatingPlan}
      floorObject={floorObject}
      onClose={onClose}
    />
  ) : (
    <Sheet title={floorObject.label} onClose={onClose}>
      <FloorObjectPreview seatingPlan={seatingPlan} floorObject={floorObject} />
    </Sheet>
  );
}
