import { applyChange } from '@/lib/changes/applyChange';
import { buildFloorObject, buildSeatingPlan, createTestId } from '@/tests/support/builders';

import {
  addFloorObject,
  deleteFloorObject,
  moveFloorObject,
  updateFloorObject,
} from './floorObjectEdits';

const danceFloor = buildFloorObject({ width: 360, height: 360 });
const plan = buildSeatingPlan({ floorObjects: [danceFloor] });

it('adds an object below the one that occupies center', () => {
  expect(addFloorObject(plan, { kind: 'bar' }, createTestId, danceFloor).operations).toMatchObject([
    { type: 'create', after: { kind: 'bar', label: 'Bar', x: 0, y: 244 } },
  ]);
});

it('writes only the changed details', () => {
  const [operation] = updateFloorObject(plan, danceFloor.id, {
    width: 360,
    rotation: 45,
  }).operations;

  expect(operation).toHaveProperty('after', { rotation: 45 });
});

it('moves an object', () => {
  const change = moveFloorObject(plan, danceFloor.id, { x: 5, y: 6 });

  expect(applyChange(plan, change).floorObjects[danceFloor.id]).toMatchObject({ x: 5, y: 6 });
});

it('deletes an object', () => {
  expect(applyChange(plan, deleteFloorObject(plan, danceFloor.id)).floorObjects).toEqual({});
});

it('has no operations for a deleted object', () => {
  expect(updateFloorObject(plan, 'missing', { width: 100 }).operations).toEqual([]);
});
