/** The geometry of a plan as plain data, which gesture worklets read on the UI thread. */
import { weakMapMemoize } from '@reduxjs/toolkit';

import {
  getFloorObjectBounds,
  getFloorObjectOutline,
  getTableBounds,
} from '@/lib/geometry/planBounds';
import {
  type Box,
  buildCenteredBox,
  mergeBoxes,
  ORIGIN,
  type Outline,
  type Point,
  translatePoint,
} from '@/lib/geometry/primitives';
import { getTableLayout } from '@/lib/geometry/tableLayout';
import { getSeatOccupants, getSortedTables, type Occupants } from '@/lib/seating/queries';
import type { FloorObject, SeatingPlan, Table } from '@/types/seatingPlan';

export interface SceneItem extends Point {
  id: string;
  outline: Outline;
  bounds: Box;
}

export interface SceneTable extends SceneItem {
  /** Seat centres relative to the table's centre, by seat index. */
  seats: readonly Point[];
  guestIds: readonly (string | null)[];
}

/** Both lists are in drawing order. Tables are drawn above floor objects. */
export interface Scene {
  tables: readonly SceneTable[];
  floorObjects: readonly SceneItem[];
  bounds: Box;
}

const EMPTY_BOUNDS = buildCenteredBox(ORIGIN, { width: 600, height: 600 });

// Unchanged items keep their identity, so the worklet runtime reuses their serialized copies.
const buildSceneTable = weakMapMemoize((table: Table, occupants: Occupants): SceneTable => {
  const { id, x, y } = table;
  const { outline, seats } = getTableLayout(table);
  const guestIds = occupants.map((guest) => guest?.id ?? null);
  return { id, x, y, outline, seats, guestIds, bounds: getTableBounds(table) };
});

const buildSceneFloorObject = weakMapMemoize((floorObject: FloorObject): SceneItem => {
  const { id, x, y } = floorObject;
  const outline = getFloorObjectOutline(floorObject);
  return { id, x, y, outline, bounds: getFloorObjectBounds(floorObject) };
});

export function buildScene(seatingPlan: SeatingPlan): Scene {
  const tables = getSortedTables(seatingPlan).map((table) =>
    buildSceneTable(table, getSeatOccupants(seatingPlan, table)),
  );
  const floorObjects = Object.values(seatingPlan.floorObjects).map((floorObject) =>
    buildSceneFloorObject(floorObject),
  );
  const boxes = [...tables, ...floorObjects].map((item) => item.bounds);
  return { tables, floorObjects, bounds: boxes.length > 0 ? mergeBoxes(boxes) : EMPTY_BOUNDS };
}

/** Returns the plan position of a seat. */
export function getSeatCenter(table: Table, seatIndex: number): Point {
  return translatePoint(table, getTableLayout(table).seats[seatIndex] ?? ORIGIN);
}

export function findSceneItem(scene: Scene, itemId: string): SceneItem | undefined {
  'worklet';
  return scene.floorObjects.concat(scene.tables).find((item) => item.id === itemId);
}
