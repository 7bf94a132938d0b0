import { type ReactElement, useState } from 'react';

import { ActionTile, ActionTileGrid } from '@/components/ui/ActionTile';
import { Sheet } from '@/components/ui/Sheet';
import { usePlanEditor } from '@/hooks/usePlanEditor';
import { useUndoableChange } from '@/hooks/useUndoableChange';
import { addFloorObject, DEFAULT_DETAILS_BY_KIND } from '@/lib/floorObjects/floorObjectEdits';
import type { Point } from '@/lib/geometry/primitives';
import type { FloorObjectKind } from '@/types/seatingPlan';

import { CustomLabelSheet } from './CustomLabelSheet';
import { APPEARANCE_BY_KIND } from './floorObjectAppearance';

interface AddFloorObjectSheetProps {
  eventId: string;
  /** The preferred position of the new object. */
  center: Point;
  onClose: () => void;
  /** Called after `onClose`. */
  onAdded: (floorObjectIds: string[]) => void;
}

const PRESETS: readonly { kind: FloorObjectKind; subtitle: string }[] = [
  { kind: 'danceFloor', subtitle: 'Room to move' },
  { kind: 'stage', subtitle: 'Band or speeches' },
  { kind: 'bar', subtitle: 'Drinks' },
  { kind: 'buffet', subtitle: 'Food and dessert' },
  { kind: 'entrance', subtitle: 'The way in' },
];

export function AddFloorObjectSheet({
  eventId,
  center,
  onClose,
  onAdded,
}: AddFloorObjectSheetProps): ReactElement {
  const { getSeatingPlan, createId } = usePlanEditor(eventId);
  const submitWithUndo = useUndoableChange(eventId);
  const [isEnteringLabel, setIsEnteringLabel] = useState(false);

  function submitFloorObject(kind: FloorObjectKind, label: string): void {
    const change = addFloorObject(getSeatingPlan(), { kind, label }, createId, center);
    if (!submitWithUndo(change, `${label} added. Drag it into place.`)) return;
    onClose();
    onAdded(change.operations.map(({ id }) => id));
  }

  if (isEnteringLabel) {
    return (
      <CustomLabelSheet
        onSubmit={(label) => submitFloorObject('label', label)}
        onClose={() => setIsEnteringLabel(false)}
      />
    );
  }

  return (
    <Sheet title="Add to the room" subtitle="Show what’s around the tables" onClose={onClose}>
      <ActionTileGrid>
        {PRESETS.map(({ kind, subtitle }) => {
          const { label } = DEFAULT_DETAILS_BY_KIND[kind];
          return (
            <ActionTile
              key={kind}
              {...APPEARANCE_BY_KIND[kind]}
              title={label}
              subtitle={subtitle}
              onPress={() => submitFloorObject(kind, label)}
            />
          );
        })}
        <ActionTile
          {...APPEARANCE_BY_KIND.label}
          title="Your own label"
          subtitle="Anything else"
          onPress={() => setIsEnteringLabel(true)}
        />
      </ActionTileGrid>
    </Sheet>
  );
}
