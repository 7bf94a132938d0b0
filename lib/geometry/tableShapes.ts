/** The unrotated size of each table shape, and the edge position of each of its seats. */
import { range, sum } from 'es-toolkit';

import type { TableShape } from '@/types/seatingPlan';

import {
  getDistance,
  ORIGIN,
  type Point,
  rotatePoint,
  type Size,
  translatePoint,
} from './primitives';

interface EdgePoint extends Point {
  /** The outward unit normal of the edge. */
  normal: Point;
}

interface Tabletop extends Size {
  isEllipse: boolean;
  /** One entry per seat index, clockwise from the top. */
  edgePoints: EdgePoint[];
}

/** Distance from the table's edge to a seat's centre. */
export const SEAT_OFFSET = 27;

const CURVED_SEAT_PITCH = 62;
export const STRAIGHT_SEAT_PITCH = 54;
const MIN_DIAMETER = 104;
const OVAL_ASPECT_RATIO = 1.6;
const RECTANGLE_DEPTH = 76;
const MIN_RECTANGLE_LENGTH = 150;
const ELLIPSE_SEGMENT_COUNT = 120;

function getEllipseEdgePoint({ width, height }: Size, segmentIndex: number): EdgePoint {
  const direction = rotatePoint({ x: 0, y: -1 }, (360 * segmentIndex) / ELLIPSE_SEGMENT_COUNT);
  const gradient = { x: direction.x / width, y: direction.y / height };
  const gradientLength = getDistance(ORIGIN, gradient);
  return {
    x: (direction.x * width) / 2,
    y: (direction.y * height) / 2,
    normal: { x: gradient.x / gradientLength, y: gradient.y / gradientLength },
  };
}

/** Returns the segment lengths of the curve that is `offset` outside an ellipse of `size`. */
function getSegmentLengths(size: Size, offset: number): number[] {
  const getCurvePoint = (segmentIndex: number): Point => {
    const edgePoint = getEllipseEdgePoint(size, segmentIndex);
    return translatePoint(edgePoint, edgePoint.normal, offset);
  };
  return range(ELLIPSE_SEGMENT_COUNT).map((index) =>
    getDistance(getCurvePoint(index), getCurvePoint(index + 1)),
  );
}

/** Returns the fractional segment index at `arcLength` along `segmentLengths`. */
function findSegmentIndex(segmentLengths: number[], arcLength: number): number {
  let remainingLength = arcLength;
  let index = 0;
  for (const segmentLength of segmentLengths) {
    if (remainingLength < segmentLength) return index + remainingLength / segmentLength;
    remainingLength -= segmentLength;
    index += 1;
  }
  return index;
}

function buildEllipse(seatCount: number, aspectRatio: number): Tabletop {
  // A curve at a constant offset from a convex outline is 2π × offset longer than the outline.
  const perimeter = seatCount * CURVED_SEAT_PITCH - 2 * Math.PI * SEAT_OFFSET;
  const unitPerimeter = sum(getSegmentLengths({ width: aspectRatio, height: 1 }, 0));
  const height = Math.max(MIN_DIAMETER, Math.round(perimeter / unitPerimeter));
  const size = { width: Math.round(height * aspectRatio), height };
  const segmentLengths = getSegmentLengths(size, SEAT_OFFSET);
  const seatPitch = sum(segmentLengths) / seatCount;
  const edgePoints = range(seatCount).map((seatIndex) =>
    getEllipseEdgePoint(size, findSegmentIndex(segmentLengths, seatIndex * seatPitch)),
  );
  return { ...size, isEllipse: true, edgePoints };
}

/** `sideSeatCounts` is ordered top, right, bottom, left. */
function buildQuadrilateral(size: Size, sideSeatCounts: number[]): Tabletop {
  const edgePoints = sideSeatCounts.flatMap((sideSeatCount, sideIndex) => {
    const depth = sideIndex % 2 === 0 ? size.height : size.width;
    return range(sideSeatCount).map((index) => {
      const x = (index - (sideSeatCount - 1) / 2) * STRAIGHT_SEAT_PITCH;
      return {
        ...rotatePoint({ x, y: -depth / 2 }, sideIndex * 90),
        normal: rotatePoint({ x: 0, y: -1 }, sideIndex * 90),
      };
    });
  });
  return { ...size, isEllipse: false, edgePoints };
}

function buildSquare(seatCount: number): Tabletop {
  const sideLength = Math.max(2, Math.ceil(seatCount / 4)) * STRAIGHT_SEAT_PITCH;
  // The remainder of seatCount / 4 is assigned to the top, then the bottom, then the right.
  const sideSeatCounts = [3, 1, 2, 0].map((bias) => Math.floor((seatCount + bias) / 4));
  return buildQuadrilateral({ width: sideLength, height: sideLength }, sideSeatCounts);
}

function buildRectangle(seatCount: number, isOneSided: boolean): Tabletop {
  const rowSeatCount = isOneSided ? seatCount : Math.floor(seatCount / 2);
  const width = Math.max(MIN_RECTANGLE_LENGTH, rowSeatCount * STRAIGHT_SEAT_PITCH);
  return buildQuadrilateral(
    { width, height: RECTANGLE_DEPTH },
    isOneSided ? [rowSeatCount] : [rowSeatCount, seatCount % 2, rowSeatCount],
  );
}

export function buildTabletop(shape: TableShape, seatCount: number, isOneSided: boolean): Tabletop {
  switch (shape) {
    case 'round':
      return buildEllipse(seatCount, 1);
    case 'oval':
      return buildEllipse(seatCount, OVAL_ASPECT_RATIO);
    case 'square':
      return buildSquare(seatCount);
    case 'rectangle':
      return buildRectangle(seatCount, isOneSided || seatCount === 1);
  }
}
