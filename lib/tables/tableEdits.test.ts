import { applyChange } from '@/lib/changes/applyChange';
import { getSortedTables } from '@/lib/seating/queries';
import { buildGuest, buildSeatingPlan, buildTable, createTestId } from '@/tests/support/builders';
import { buildSeatedGuests, getSeatedNames } from '@/tests/support/seatedGuests';
import type { SeatingPlan } from '@/types/seatingPlan';

import {
  addTables,
  deleteTable,
  duplicateTable,
  moveTable,
  renumberTables,
  updateTable,
} from './tableEdits';

const table = buildTable({ label: '6', number: 6, shape: 'square', seatCount: 4 });

function buildPlan(firstNames: (string | null)[] = []): SeatingPlan {
  const guests = [
    ...buildSeatedGuests(table, firstNames),
    buildGuest({ id: 'Zoe', firstName: 'Zoe' }),
  ];
  return buildSeatingPlan({ tables: [table], guests });
}

function getLabels(seatingPlan: SeatingPlan): string[] {
  return getSortedTables(seatingPlan).map(({ label }) => label);
}

describe('addTables', () => {
  const plan = buildPlan();

  it('continues the numbering', () => {
    const change = addTables(plan, [{}, {}], createTestId);

    expect(getLabels(applyChange(plan, change))).toEqual(['6', '7', '8']);
  });

  it('does not generate a number that an explicit label uses', () => {
    const change = addTables(plan, [{}, { label: '7' }, { label: 'Kids' }], createTestId);

    expect(getLabels(applyChange(plan, change))).toEqual(['6', '7', '8', 'Kids']);
  });

  it('repeats the style of the highest-numbered table', () => {
    expect(addTables(plan, [{}], createTestId).operations).toMatchObject([
      { after: { shape: 'square', seatCount: 4 } },
    ]);
  });

  it('positions a single table at a free center', () => {
    const center = { x: 900, y: -400 };

    expect(addTables(plan, [{}], createTestId, center).operations).toMatchObject([
      { after: center },
    ]);
  });

  it('has no operations for an empty list', () => {
    expect(addTables(plan, [], createTestId).operations).toEqual([]);
  });

  it.each([0, 31, 2.5])('rejects seatCount %d', (seatCount) => {
    expect(() => addTables(plan, [{ seatCount }], createTestId)).toThrow(RangeError);
  });
});

describe('updateTable', () => {
  it.each([
    ['12', 12],
    ['Family', null],
  ])('derives the number of label %s', (label, number) => {
    expect(updateTable(buildPlan(), table.id, { label }).operations).toMatchObject([
      { after: { label, number } },
    ]);
  });

  it('moves guests from removed seats to free seats', () => {
    const plan = buildPlan([null, 'Ann', null, 'Bo']);

    const change = updateTable(plan, table.id, { seatCount: 2 });

    expect(getSeatedNames(applyChange(plan, change), table.id)).toEqual(['Bo', 'Ann']);
  });

  it('unseats only the guests for whom no seat remains', () => {
    const plan = buildPlan(['Ann', null, 'Bo', 'Cy']);

    const result = applyChange(plan, updateTable(plan, table.id, { seatCount: 2 }));

    expect(getSeatedNames(result, table.id)).toEqual(['Ann', 'Bo']);
    expect(result.guests.Cy).toMatchObject({ tableId: null, seatIndex: null });
  });

  it('applies seatRequests to added seats', () => {
    const plan = buildPlan(['Ann', 'Bo']);

    const change = updateTable(plan, table.id, { seatCount: 5 }, { Ann: 4, Bo: null, Zoe: 0 });

    expect(getSeatedNames(applyChange(plan, change), table.id)).toEqual([
      'Zoe',
      null,
      null,
      null,
      'Ann',
    ]);
  });

  it('relocates a guest whose seat is requested for another guest', () => {
    const plan = buildPlan(['Ann']);

    const change = updateTable(plan, table.id, {}, { Zoe: 0 });

    expect(getSeatedNames(applyChange(plan, change), table.id)).toEqual(['Zoe', 'Ann', null, null]);
  });

  it('ignores the seat request of a deleted guest', () => {
    expect(updateTable(buildPlan(['Ann']), table.id, {}, { missing: 0 }).operations).toEqual([]);
  });
});

describe('moveTable', () => {
  it('writes only the position', () => {
    const [operation] = moveTable(buildPlan(), table.id, { x: 10, y: 20 }).operations;

    expect(operation).toHaveProperty('after', { x: 10, y: 20 });
  });

  it('has no operations for a deleted table', () => {
    expect(moveTable(buildPlan(), 'missing', { x: 10, y: 20 }).operations).toEqual([]);
  });
});

describe('deleteTable', () => {
  it('unseats the guests before it deletes the table', () => {
    expect(deleteTable(buildPlan(['Ann']), table.id).operations).toMatchObject([
      { id: 'Ann', after: { tableId: null, seatIndex: null } },
      { id: table.id, type: 'delete' },
    ]);
  });
});

describe('duplicateTable', () => {
  it('creates an empty table of the same style with the next number', () => {
    expect(duplicateTable(buildPlan(['Ann']), table.id, createTestId).operations).toMatchObject([
      { type: 'create', after: { label: '7', number: 7, shape: 'square', seatCount: 4 } },
    ]);
  });
});

describe('renumberTables', () => {
  it('numbers approximate rows from left to right and keeps named tables', () => {
    const tables = [
      buildTable({ label: 'Head table', number: null, x: 0, y: -300 }),
      buildTable({ label: '9', number: 9, x: 0, y: 40 }),
      buildTable({ label: '4', number: 4, x: 400, y: 0 }),
      buildTable({ label: '1', number: 1, x: -100, y: 300 }),
    ];
    const plan = buildSeatingPlan({ tables });

    const result = applyChange(plan, renumberTables(plan));

    expect(tables.map(({ id }) => result.tables[id]?.label)).toEqual(['Head table', '1', '2', '3']);
  });
});
