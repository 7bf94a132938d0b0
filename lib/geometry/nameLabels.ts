import { weakMapMemoize } from '@reduxjs/toolkit';

import {
  type Box,
  buildCenteredBox,
  doBoxesOverlap,
  mergeBoxes,
  type Point,
  type Size,
  translateBox,
  translatePoint,
} from './primitives';
import {
  getTableLayout,
  SEAT_RADIUS,
  type SeatPosition,
  type TableGeometry,
  type TableLayout,
} from './tableLayout';

/** An upright box for a guest's name, relative to the table's centre. */
export interface NameLabel extends Box {
  /** Aligns the text with the side that is nearest to the seat. */
  align: 'left' | 'center' | 'right';
  /** The ends of a line from the seat to a label that other labels displaced; otherwise null. */
  leaderLine: readonly [Point, Point] | null;
}

export const NAME_LABEL_SIZE: Size = { width: 68, height: 16 };

const ANCHOR_DISTANCE = SEAT_RADIUS + 8;
/** A component of a seat's normal below this magnitude centres the label on that axis. */
const CENTERING_THRESHOLD = { x: 0.29, y: 0.5 };
/** A label that is nearly above or below its seat overhangs it, to avoid the adjacent seat. */
const OVERHANG = { width: 16, maxNormalX: 0.6 };
const LABEL_GAP = 1;
const MIN_LEADER_LINE_LENGTH = 12;

function getAxisDirection(component: number, threshold: number): number {
  return Math.abs(component) < threshold ? 0 : Math.sign(component);
}

/** Returns how far `box` must move along the unit vector `direction` to clear `obstacle`. */
function getSeparationDistance(box: Box, obstacle: Box, direction: Point): number {
  const overlapX =
    direction.x > 0 ? obstacle.x + obstacle.width - box.x : box.x + box.width - obstacle.x;
  const overlapY =
    direction.y > 0 ? obstacle.y + obstacle.height - box.y : box.y + box.height - obstacle.y;
  return Math.min(overlapX / Math.abs(direction.x), overlapY / Math.abs(direction.y));
}

/**
 * The label starts beyond the seat's outer tangent. Tables are convex, so that half-plane contains
 * no part of the table or of any seat. It then moves along the normal until it clears `obstacles`.
 */
export function positionLabel(seat: SeatPosition, size: Size, obstacles: Box[]): NameLabel {
  const { normal } = seat;
  const directionX = getAxisDirection(normal.x, CENTERING_THRESHOLD.x);
  const directionY = getAxisDirection(normal.y, CENTERING_THRESHOLD.y);
  const overhang = Math.abs(normal.x) < OVERHANG.maxNormalX ? OVERHANG.width : 0;
  const tangentClearance =
    Math.abs(normal.x) * (directionX === 0 ? size.width / 2 : overhang) +
    (directionY === 0 ? Math.abs(normal.y * size.height) / 2 : 0);
  const anchoredBox = buildCenteredBox(
    { x: directionX * (size.width / 2 - overhang), y: (directionY * size.height) / 2 },
    size,
  );
  const getBox = (distance: number): Box =>
    translateBox(anchoredBox, translatePoint(seat, normal, distance));

  const minDistance = Math.max(ANCHOR_DISTANCE, SEAT_RADIUS + 1 + tangentClearance);
  let distance = minDistance;
  let box = getBox(distance);
  const findObstacle = (): Box | undefined => obstacles.find((other) => doBoxesOverlap(box, other));
  for (let obstacle = findObstacle(); obstacle; obstacle = findObstacle()) {
    distance += getSeparationDistance(box, obstacle, normal) + LABEL_GAP;
    box = getBox(distance);
  }

  return {
    ...box,
    align: directionX === 0 ? 'center' : directionX > 0 ? 'left' : 'right',
    leaderLine:
      distance - minDistance < MIN_LEADER_LINE_LENGTH
        ? null
        : [
            translatePoint(seat, normal, SEAT_RADIUS + 3),
            translatePoint(seat, normal, distance - 2),
          ],
  };
}

const computeLabels = weakMapMemoize((layout: TableLayout, width: number, height: number) => {
  const labels: NameLabel[] = [];
  for (const seat of layout.seats) labels.push(positionLabel(seat, { width, height }, labels));
  return { labels, bounds: mergeBoxes([layout.bounds, ...labels]) };
});

/** Returns one label per seat index. No label overlaps another label, a seat or the table. */
export function getNameLabels(
  table: TableGeometry,
  labelSize: Size = NAME_LABEL_SIZE,
): readonly NameLabel[] {
  return computeLabels(getTableLayout(table), labelSize.width, labelSize.height).labels;
}

/** Returns the bounds of `table`, its seats and their labels, relative to its centre. */
export function getLabelledBounds(table: TableGeometry, labelSize: Size = NAME_LABEL_SIZE): Box {
  return computeLabels(getTableLayout(table), labelSize.width, labelSize.height).bounds;
}
