import { range, uniq } from 'es-toolkit';
import fc from 'fast-check';

import { buildFloorObject, buildSeatingPlan, buildTable } from '@/tests/support/builders';
import { listGeometries, TABLE_VARIANTS } from '@/tests/support/tableGeometries';
import type { SeatingPlan } from '@/types/seatingPlan';

import { NAME_LABEL_SIZE } from './nameLabels';
import { findNearestFreePosition, getTableFootprint, positionOnGrid } from './placement';
import { getFloorObjectBounds, getTableBounds, type PositionedTable } from './planBounds';
import { type Box, doBoxesOverlap } from './primitives';

const coordinate = fc.integer({ min: -900, max: 900 });
const point = fc.record({ x: coordinate, y: coordinate });
const sideLength = fc.integer({ min: 40, max: 900 });
const geometry = fc.constantFrom(
  ...TABLE_VARIANTS.flatMap((variant) => listGeometries(variant, [0, 37, 90])),
);
const table = fc
  .tuple(geometry, point)
  .map(([fields, position]) => buildTable({ ...fields, ...position }));
const floorObject = fc
  .record({
    x: coordinate,
    y: coordinate,
    width: sideLength,
    height: sideLength,
    rotation: fc.nat(359),
  })
  .map(buildFloorObject);
const seatingPlan = fc
  .record({ tables: fc.array(table), floorObjects: fc.array(floorObject, { maxLength: 3 }) })
  .map(buildSeatingPlan);

function getBounds(positionedTable: PositionedTable): Box {
  return getTableBounds(positionedTable, NAME_LABEL_SIZE);
}

function findOverlaps(plan: SeatingPlan, newTables: PositionedTable[]): Box[] {
  const newBoxes = newTables.map(getBounds);
  const allBoxes = [
    ...Object.values(plan.tables).map(getBounds),
    ...Object.values(plan.floorObjects).map(getFloorObjectBounds),
    ...newBoxes,
  ];
  return newBoxes.filter((box) =>
    allBoxes.some((other) => other !== box && doBoxesOverlap(box, other)),
  );
}

describe('positionOnGrid', () => {
  const roundTables = range(15).map(() => buildTable());

  it('arranges 15 round tables in 3 columns and 5 rows', () => {
    const tables = positionOnGrid(buildSeatingPlan(), roundTables);

    expect(uniq(tables.map(({ x }) => x))).toHaveLength(3);
    expect(uniq(tables.map(({ y }) => y))).toHaveLength(5);
  });

  it('continues an incomplete last row', () => {
    const expected = positionOnGrid(buildSeatingPlan(), roundTables);
    const plan = buildSeatingPlan({ tables: expected.slice(0, 10) });

    expect(positionOnGrid(plan, roundTables.slice(10))).toEqual(expected.slice(10));
  });

  it('never overlaps a table, a name label or a floor object', () => {
    fc.assert(
      fc.property(seatingPlan, fc.array(geometry), (plan, geometries) => {
        expect(findOverlaps(plan, positionOnGrid(plan, geometries))).toEqual([]);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('findNearestFreePosition', () => {
  it('returns a target that is free', () => {
    const plan = buildSeatingPlan({ tables: [buildTable()] });
    const target = { x: 800, y: 50 };

    expect(findNearestFreePosition(plan, getTableFootprint(buildTable()), target)).toEqual(target);
  });

  it('never overlaps a table, a name label or a floor object', () => {
    fc.assert(
      fc.property(seatingPlan, table, (plan, newTable) => {
        const position = findNearestFreePosition(plan, getTableFootprint(newTable), newTable);

        expect(findOverlaps(plan, [{ ...newTable, ...position }])).toEqual([]);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
