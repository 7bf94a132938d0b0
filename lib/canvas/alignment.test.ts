import type { Point } from '@/lib/geometry/primitives';
import { buildSeatingPlan, buildTable } from '@/tests/support/builders';

import { alignPosition } from './alignment';
import { buildScene } from './scene';

const draggedTable = buildTable({ x: 100, y: 100 });
const scene = buildScene(
  buildSeatingPlan({
    tables: [draggedTable, buildTable({ x: 500, y: 500 }), buildTable({ x: 300, y: 9000 })],
  }),
);

function alignDraggedTable(position: Point) {
  const screenArea = { x: 0, y: 0, width: 400, height: 600 };
  return alignPosition(scene, draggedTable.id, position, { x: 0, y: 0, zoom: 0.5 }, screenArea);
}

it('snaps only the coordinate that is near another table', () => {
  expect(alignDraggedTable({ x: 510, y: 823.4 })).toEqual({
    x: 500,
    y: 823,
    isXAligned: true,
    isYAligned: false,
  });
});

it('does not snap to the previous position of the dragged table', () => {
  expect(alignDraggedTable({ x: 103, y: 97 })).toMatchObject({ x: 103, y: 97 });
});

it('does not snap to a table outside the viewport', () => {
  expect(alignDraggedTable({ x: 303, y: 800 }).x).toBe(303);
});
