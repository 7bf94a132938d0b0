import type { Point } from '@/lib/geometry/primitives';
import {
  buildFloorObject,
  buildGuest,
  buildSeatingPlan,
  buildTable,
} from '@/tests/support/builders';
import type { TableShape } from '@/types/seatingPlan';

import { convertToDropTarget, findCanvasTarget } from './hitTesting';
import { buildScene, getSeatCenter } from './scene';

const SHAPES: TableShape[] = ['round', 'rectangle', 'square', 'oval'];
const table = buildTable();

function findTarget(
  records: Parameters<typeof buildSeatingPlan>[0],
  planPoint: Point,
  zoom = 1,
  touchTargetSize = 44,
) {
  const screenPoint = { x: planPoint.x * zoom, y: planPoint.y * zoom };
  const scene = buildScene(buildSeatingPlan(records));
  return findCanvasTarget(scene, { x: 0, y: 0, zoom }, screenPoint, touchTargetSize);
}

it.each(SHAPES)('finds every seat of a rotated %s table', (shape) => {
  const rotatedTable = buildTable({ shape, seatCount: 30, rotation: 37, x: 500, y: -200 });

  for (let seatIndex = 0; seatIndex < rotatedTable.seatCount; seatIndex += 1) {
    const target = findTarget({ tables: [rotatedTable] }, getSeatCenter(rotatedTable, seatIndex));
    expect(target).toMatchObject({ type: 'seat', seatIndex });
  }
});

it('reports the occupant of a seat', () => {
  const guest = buildGuest({ tableId: table.id, seatIndex: 2 });

  const target = findTarget({ tables: [table], guests: [guest] }, getSeatCenter(table, 2));

  expect(target).toMatchObject({ guestId: guest.id });
});

it('treats a seat as its table at the overview level', () => {
  const target = findTarget({ tables: [table] }, getSeatCenter(table, 2), 0.4);

  expect(target).toEqual({ type: 'table', tableId: table.id });
});

it.each([
  [44, 'floor'],
  [56, 'table'],
])('with a touch target of %i, a point 26 points from a tiny table is the %s', (size, type) => {
  expect(findTarget({ tables: [table] }, { x: 520, y: 0 }, 0.05, size).type).toBe(type);
});

it('treats the empty corner in the bounds of a rotated table as the floor', () => {
  const longTable = buildTable({ shape: 'rectangle', seatCount: 30, rotation: 45 });

  expect(findTarget({ tables: [longTable] }, { x: 200, y: -200 }).type).toBe('floor');
});

it('prefers a table to the floor object beneath it', () => {
  const target = findTarget({ tables: [table], floorObjects: [buildFloorObject()] }, table);

  expect(target.type).toBe('table');
});

it('prefers the table that is drawn last where two overlap', () => {
  const topTable = buildTable({ label: '2' });

  expect(findTarget({ tables: [topTable, table] }, table)).toMatchObject({ tableId: topTable.id });
});

it('converts a seat to its table for a drop of several guests', () => {
  const seat = { type: 'seat', tableId: table.id, seatIndex: 0, guestId: null } as const;

  expect(convertToDropTarget(seat, 2)).toEqual({ type: 'table', tableId: table.id });
});
