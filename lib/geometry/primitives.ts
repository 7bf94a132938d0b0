/** Plan coordinates: x grows rightward, y downward, and one unit is 1 pt at zoom 1. */
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** An axis-aligned rectangle whose top-left corner is at `x`, `y`. */
export interface Box extends Point, Size {}

/** A rectangle or ellipse centred on the origin. */
export interface Outline extends Size {
  isEllipse: boolean;
  /** Clockwise degrees. */
  rotation: number;
}

export const ORIGIN: Point = { x: 0, y: 0 };

/** Returns `point` rotated clockwise about the origin by `degrees`. */
export function rotatePoint({ x, y }: Point, degrees: number): Point {
  'worklet';
  const radians = (degrees * Math.PI) / 180;
  const cosine = Math.cos(radians);
  const sine = Math.sin(radians);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

/** Returns `point` plus `vector` multiplied by `factor`. */
export function translatePoint(point: Point, vector: Point, factor = 1): Point {
  return { x: point.x + vector.x * factor, y: point.y + vector.y * factor };
}

export function getDistance(first: Point, second: Point): number {
  'worklet';
  return Math.hypot(first.x - second.x, first.y - second.y);
}

export function buildCenteredBox(center: Point, { width, height }: Size): Box {
  return { x: center.x - width / 2, y: center.y - height / 2, width, height };
}

export function getBoxCenter({ x, y, width, height }: Box): Point {
  'worklet';
  return { x: x + width / 2, y: y + height / 2 };
}

export function translateBox({ x, y, width, height }: Box, offset: Point): Box {
  return { x: x + offset.x, y: y + offset.y, width, height };
}

/** Returns `box` with `margin` added on each side. */
export function expandBox({ x, y, width, height }: Box, margin: number): Box {
  'worklet';
  return { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
}

/** Returns the smallest box that contains `boxes`, which must not be empty. */
export function mergeBoxes(boxes: readonly Box[]): Box {
  const x = Math.min(...boxes.map((box) => box.x));
  const y = Math.min(...boxes.map((box) => box.y));
  return {
    x,
    y,
    width: Math.max(...boxes.map((box) => box.x + box.width)) - x,
    height: Math.max(...boxes.map((box) => box.y + box.height)) - y,
  };
}

/** Returns false for boxes that only share an edge. */
export function doBoxesOverlap(first: Box, second: Box): boolean {
  'worklet';
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

/** Returns the axis-aligned bounds of `outline` after its rotation. */
export function getOutlineBounds({ width, height, isEllipse, rotation }: Outline): Box {
  const widthAxis = rotatePoint({ x: width, y: 0 }, rotation);
  const heightAxis = rotatePoint({ x: 0, y: height }, rotation);
  const getExtent = (first: number, second: number): number =>
    isEllipse ? Math.hypot(first, second) : Math.abs(first) + Math.abs(second);
  return buildCenteredBox(ORIGIN, {
    width: getExtent(widthAxis.x, heightAxis.x),
    height: getExtent(widthAxis.y, heightAxis.y),
  });
}

/** Returns the largest scale at which `content` fits inside `container`. */
export function getFitScale(content: Size, container: Size): number {
  return Math.min(container.width / content.width, container.height / content.height);
}
