import { getFloorObjectOutline, getPlanBounds } from '@/lib/geometry/planBounds';
import { type Box, expandBox, getFitScale, ORIGIN, type Size } from '@/lib/geometry/primitives';
import { buildCirclesPath, buildFloorObjectPath, buildTablePath } from '@/lib/geometry/svgPaths';
import { getTableLayout, SEAT_DOT_RADIUS } from '@/lib/geometry/tableLayout';
import { type Html, html } from '@/lib/html';
import { getSeatOccupants, getSortedTables } from '@/lib/seating/queries';
import type { FloorObject, SeatingPlan, Table } from '@/types/seatingPlan';

import { renderCaption, renderSvg } from './svgParts';

const PLAN_MARGIN = 8;
const MAX_SCALE = 0.7;
const TABLE_CAPTION_SIZE = 44;
const FLOOR_OBJECT_CAPTION_SIZE = 32;

/** Below this scale, tables omit their seat counts so that their labels stay legible. */
const COMPACT_SCALE = 0.2;
const COMPACT_CAPTION_SIZE = 80;

/** Returns the area that contains every table and floor object, or null when there are none. */
export function getFloorPlanBounds({ tables, floorObjects }: SeatingPlan): Box | null {
  const bounds = getPlanBounds(Object.values(tables), Object.values(floorObjects));
  return bounds && expandBox(bounds, PLAN_MARGIN);
}

/** Returns the points per plan unit at which `bounds` fits `maxSize`. */
export function getFloorPlanScale(bounds: Box, maxSize: Size): number {
  return Math.min(MAX_SCALE, getFitScale(bounds, maxSize));
}

function renderFloorObject(floorObject: FloorObject, isCompact: boolean): Html {
  const captionSize = isCompact ? COMPACT_CAPTION_SIZE : FLOOR_OBJECT_CAPTION_SIZE;
  const text = { title: floorObject.label, subtitle: '' };
  const outline = getFloorObjectOutline(floorObject);
  return html`<g class="secondary">
    <path class="floor-object" d="${buildFloorObjectPath(floorObject, floorObject)}" />
    ${renderCaption(outline, floorObject, text, captionSize)}
  </g>`;
}

function renderTable(seatingPlan: SeatingPlan, table: Table, isCompact: boolean): Html {
  const { outline, seats } = getTableLayout(table);
  const occupants = getSeatOccupants(seatingPlan, table);
  const occupiedSeats = seats.filter((_, seatIndex) => occupants[seatIndex]);
  const freeSeats = seats.filter((_, seatIndex) => !occupants[seatIndex]);
  const subtitle = isCompact ? '' : `${occupiedSeats.length}/${table.seatCount}`;
  const captionSize = isCompact ? COMPACT_CAPTION_SIZE : TABLE_CAPTION_SIZE;
  return html`<g transform="translate(${table.x} ${table.y})">
    <path
      class="outline"
      d="${buildTablePath(table)}${buildCirclesPath(freeSeats, SEAT_DOT_RADIUS)}"
    />
    <path class="occupied" d="${buildCirclesPath(occupiedSeats, SEAT_DOT_RADIUS)}" />
    ${renderCaption(outline, ORIGIN, { title: table.label, subtitle }, captionSize)}
  </g>`;
}

export function renderFloorPlan(seatingPlan: SeatingPlan, bounds: Box, maxSize: Size): Html {
  const scale = getFloorPlanScale(bounds, maxSize);
  const isCompact = scale < COMPACT_SCALE;
  return renderSvg(bounds, scale, [
    Object.values(seatingPlan.floorObjects).map((item) => renderFloorObject(item, isCompact)),
    getSortedTables(seatingPlan).map((table) => renderTable(seatingPlan, table, isCompact)),
  ]);
}
