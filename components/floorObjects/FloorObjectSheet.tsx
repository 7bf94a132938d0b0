import type { ReactElement } from 'react';

import { DeletedItemSheet } from '@/components/tables/DeletedItemSheet';
import { useSeatingPlan } from '@/hooks/useSeatingPlan';

import { FloorObjectEditSheet } from './FloorObjectEditSheet';

interface FloorObjectSheetProps {
  eventId: string;
  floorObjectId: string;
  onClose: () => void;
}

/** The form of a floor object, or a notice once it has been deleted. */
export function FloorObjectSheet({
  eventId,
  floorObjectId,
  onClose,
}: FloorObjectSheetProps): ReactElement {
  const seatingPlan = useSeatingPlan(eventId);
  const floorObject = seatingPlan.floorObjects[floorObjectId];
  if (!floorObject) return <DeletedItemSheet onClose={onClose} />;
  return (
    <FloorObjectEditSheet
      key={floorObjectId}
      eventId={eventId}
      seatingPlan={seatingPlan}
      floorObject={floorObject}
      onClose={onClose}
    />
  );
}
