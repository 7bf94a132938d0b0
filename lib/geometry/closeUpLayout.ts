import { getLabelledBounds } from './nameLabels';
import {
  type Box,
  expandBox,
  getBoxCenter,
  getFitScale,
  mergeBoxes,
  type Point,
  type Size,
  translatePoint,
} from './primitives';
import { getTableLayout, type TableGeometry } from './tableLayout';

/** One table shown alone in a view of `size`. */
export interface CloseUpLayout {
  size: Size;
  /** The position of the table's centre in the view. */
  origin: Point;
  /** Points per plan unit. */
  scale: number;
  hasInitials: boolean;
  hasNames: boolean;
}

const MAX_SCALE = 1.25;
const MIN_NAME_SCALE = 0.68;
const MIN_INITIALS_SCALE = 0.55;
const SEAT_MARGIN = 12;
const NAME_MARGIN = 3;
const FULL_SIZE_MARGIN = 20;

function buildLayout(bounds: Box, size: Size, maxScale: number, hasNames: boolean): CloseUpLayout {
  const scale = Math.min(maxScale, getFitScale(bounds, size));
  const viewCenter = { x: size.width / 2, y: size.height / 2 };
  const origin = translatePoint(viewCenter, getBoxCenter(bounds), -scale);
  return { size, origin, scale, hasInitials: scale >= MIN_INITIALS_SCALE, hasNames };
}

/** Fits `table` and its seats in `size`. */
export function fitTableWithoutNames(table: TableGeometry, size: Size): CloseUpLayout {
  return buildLayout(expandBox(getTableLayout(table).bounds, SEAT_MARGIN), size, 1, false);
}

/** Fits `table` in `size`, with its names when they are legible at that scale. */
export function fitTable(table: TableGeometry, size: Size): CloseUpLayout {
  const bounds = mergeBoxes([
    expandBox(getLabelledBounds(table), NAME_MARGIN),
    expandBox(getTableLayout(table).bounds, SEAT_MARGIN),
  ]);
  const layout = buildLayout(bounds, size, MAX_SCALE, true);
  return layout.scale >= MIN_NAME_SCALE ? layout : fitTableWithoutNames(table, size);
}

/** Shows `table` and its names at scale 1, in a view of at least `minSize`. */
export function getFullSizeLayout(table: TableGeometry, minSize: Size): CloseUpLayout {
  const bounds = expandBox(getLabelledBounds(table), FULL_SIZE_MARGIN);
  const size = {
    width: Math.max(minSize.width, bounds.width),
    height: Math.max(minSize.height, bounds.height),
  };
  return buildLayout(bounds, size, 1, true);
}
