/** Each edit returns a Change without operations when `floorObjectId` no longer exists. */
import {
  buildChange,
  buildCreateOperation,
  buildDeleteOperation,
  buildUpdateOperation,
} from '@/lib/changes/operations';
import { findNearestFreePosition, getFloorObjectFootprint } from '@/lib/geometry/placement';
import { ORIGIN, type Point } from '@/lib/geometry/primitives';
import type { FloorObjectDetails } from '@/schemas/floorObject';
import type { Change, IdFactory, RecordOperation } from '@/types/change';
import type { FloorObject, FloorObjectKind, SeatingPlan } from '@/types/seatingPlan';

type NewFloorObject = Pick<FloorObject, 'kind'> & Partial<FloorObjectDetails>;

export const DEFAULT_DETAILS_BY_KIND: Record<FloorObjectKind, FloorObjectDetails> = {
  danceFloor: { label: 'Dance floor', width: 320, height: 320, rotation: 0 },
  stage: { label: 'Stage', width: 440, height: 160, rotation: 0 },
  bar: { label: 'Bar', width: 280, height: 80, rotation: 0 },
  buffet: { label: 'Buffet', width: 360, height: 80, rotation: 0 },
  entrance: { label: 'Entrance', width: 220, height: 60, rotation: 0 },
  label: { label: 'Label', width: 240, height: 80, rotation: 0 },
};

/** Creates a floor object at the free position nearest to `center`. */
export function addFloorObject(
  seatingPlan: SeatingPlan,
  newFloorObject: NewFloorObject,
  createId: IdFactory,
  center: Point = ORIGIN,
): Change {
  const fields = { ...DEFAULT_DETAILS_BY_KIND[newFloorObject.kind], ...newFloorObject };
  const position = findNearestFreePosition(seatingPlan, getFloorObjectFootprint(fields), center);
  return buildChange(`Add ${fields.label}`, [
    buildCreateOperation('floorObjects', createId(), { ...fields, ...position }),
  ]);
}

function buildFloorObjectChange(
  verb: string,
  floorObject: FloorObject | undefined,
  buildOperation: (floorObject: FloorObject) => RecordOperation,
): Change {
  return floorObject
    ? buildChange(`${verb} ${floorObject.label}`, [buildOperation(floorObject)])
    : buildChange(verb, []);
}

export function updateFloorObject(
  { floorObjects }: SeatingPlan,
  floorObjectId: string,
  details: Partial<FloorObjectDetails>,
): Change {
  return buildFloorObjectChange('Edit', floorObjects[floorObjectId], (floorObject) =>
    buildUpdateOperation('floorObjects', floorObject, details),
  );
}

export function moveFloorObject(
  { floorObjects }: SeatingPlan,
  floorObjectId: string,
  { x, y }: Point,
): Change {
  return buildFloorObjectChange('Move', floorObjects[floorObjectId], (floorObject) =>
    buildUpdateOperation('floorObjects', floorObject, { x, y }),
  );
}

export function deleteFloorObject({ floorObjects }: SeatingPlan, floorObjectId: string): Change {
  return buildFloorObjectChange('Delete', floorObjects[floorObjectId], (floorObject) =>
    buildDeleteOperation('floorObjects', floorObject),
  );
}
