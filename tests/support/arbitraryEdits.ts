import fc from 'fast-check';

import { MAX_SEAT_COUNT } from '@/constants/limits';
import { buildAutoSeatChange } from '@/lib/autoSeat/autoSeatResult';
import { solveAutoSeat } from '@/lib/autoSeat/solveAutoSeat';
import { buildChange } from '@/lib/changes/operations';
import {
  addConstraint,
  deleteConstraint,
  isValidConstraintSize,
} from '@/lib/constraints/constraintEdits';
import {
  addFloorObject,
  deleteFloorObject,
  moveFloorObject,
  updateFloorObject,
} from '@/lib/floorObjects/floorObjectEdits';
import {
  addPlusOne,
  createGuest,
  deleteGuests,
  setCheckedIn,
  setParty,
  setRsvpStatus,
  updateGuest,
} from '@/lib/guests/guestEdits';
import {
  assignSeat,
  clearTable,
  moveGuestsToTable,
  shiftGuests,
  swapTableGuests,
  unseatGuests,
} from '@/lib/seating/seatMoves';
import {
  addTables,
  deleteTable,
  duplicateTable,
  moveTable,
  renumberTables,
  updateTable,
} from '@/lib/tables/tableEdits';
import { createTag, deleteTag, setGuestsTagged, updateTag } from '@/lib/tags/tagEdits';
import type { Change, IdFactory } from '@/types/change';
import type { SeatingPlan } from '@/types/seatingPlan';

import { buildCsvImportChange } from './importFiles';

const EMPTY_CHANGE = buildChange('No edit', []);

const indexArbitrary = fc.nat({ max: 999 });

/** Indexes select records of the plan at the time of the edit, so that sequences shrink well. */
const parametersArbitrary = fc.record({
  index: indexArbitrary,
  secondIndex: indexArbitrary,
  guestIndexes: fc.array(indexArbitrary, { minLength: 1, maxLength: 6 }),
  seatCount: fc.oneof(fc.integer({ min: 1, max: 4 }), fc.integer({ min: 1, max: MAX_SEAT_COUNT })),
  offset: fc.integer({ min: -40, max: 40 }),
  shape: fc.constantFrom('round', 'rectangle', 'square', 'oval'),
  rsvpStatus: fc.constantFrom('pending', 'attending', 'declined'),
  text: fc.constantFrom('7', 'Ann', 'Head table', '山田'),
  flag: fc.boolean(),
});

type EditParameters = typeof parametersArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

interface EditArguments extends EditParameters {
  guestId: string;
  guestIds: string[];
  tableId: string;
  secondTableId: string;
  tagId: string;
  floorObjectId: string;
  createId: IdFactory;
}

/** One residue of `index` selects an id that is not in `records`, like a concurrent deletion. */
function selectId(records: object, index: number): string {
  const ids = Object.keys(records);
  return ids[index % (ids.length + 1)] ?? 'unknown';
}

export function resolveArguments(
  plan: SeatingPlan,
  parameters: EditParameters,
  createId: IdFactory,
): EditArguments {
  const { index, secondIndex, guestIndexes } = parameters;
  const guestIds = guestIndexes.map((guestIndex) => selectId(plan.guests, guestIndex));
  return {
    ...parameters,
    guestId: guestIds[0]!,
    guestIds,
    tableId: selectId(plan.tables, index),
    secondTableId: selectId(plan.tables, secondIndex),
    tagId: selectId(plan.tags, index),
    floorObjectId: selectId(plan.floorObjects, index),
    createId,
  };
}

export const EDIT_BY_NAME = {
  assignSeat: (plan, { guestId, tableId, secondIndex }) => {
    const seatIndex = secondIndex % (plan.tables[tableId]?.seatCount ?? 1);
    return assignSeat(plan, guestId, { tableId, seatIndex });
  },
  moveGuestsToTable: (plan, { guestIds, tableId }) =>
    moveGuestsToTable(plan, guestIds, tableId).change,
  unseatGuests: (plan, { guestIds }) => unseatGuests(plan, guestIds),
  shiftGuests: (plan, { tableId, offset }) => shiftGuests(plan, tableId, offset),
  swapTableGuests: (plan, { tableId, secondTableId }) =>
    swapTableGuests(plan, tableId, secondTableId).change,
  clearTable: (plan, { tableId }) => clearTable(plan, tableId),

  createGuest: (plan, { createId, text, rsvpStatus, tagId }) =>
    createGuest(plan, createId(), { firstName: text, rsvpStatus, tagIds: [tagId] }),
  updateGuest: (plan, { guestId, text, rsvpStatus, tagId, flag }) =>
    updateGuest(plan, guestId, {
      lastName: text,
      rsvpStatus,
      [flag ? 'addedTagIds' : 'removedTagIds']: [tagId],
    }),
  deleteGuests: (plan, { guestIds }) => deleteGuests(plan, guestIds),
  setRsvpStatus: (plan, { guestIds, rsvpStatus }) => setRsvpStatus(plan, guestIds, rsvpStatus),
  setParty: (plan, { guestIds, text, flag }) => setParty(plan, guestIds, flag ? text : null),
  setCheckedIn: (plan, { guestIds, flag }) => setCheckedIn(plan, guestIds, flag),
  addPlusOne: (plan, { guestId, createId }) => addPlusOne(plan, guestId, createId()),

  createTag: (plan, { createId, text, guestIds }) =>
    createTag(plan, createId(), { name: text }, guestIds),
  updateTag: (plan, { tagId, text }) => updateTag(plan, tagId, { name: text }),
  deleteTag: (plan, { tagId }) => deleteTag(plan, tagId),
  setGuestsTagged: (plan, { guestIds, tagId, flag }) =>
    setGuestsTagged(plan, guestIds, tagId, flag),

  addTables: (plan, { shape, seatCount, createId }) =>
    addTables(plan, [{ shape, seatCount }], createId),
  updateTable: (plan, { tableId, text, shape, seatCount, flag }) =>
    updateTable(plan, tableId, { label: text, shape, seatCount, isOneSided: flag }),
  rearrangeTable: (plan, { tableId, seatCount, guestIds, secondIndex }) => {
    const seatRequests = guestIds.map((id, index) => [id, (secondIndex * index) % seatCount]);
    return updateTable(plan, tableId, { seatCount }, Object.fromEntries(seatRequests));
  },
  moveTable: (plan, { tableId, index, offset }) =>
    moveTable(plan, tableId, { x: index, y: offset }),
  deleteTable: (plan, { tableId }) => deleteTable(plan, tableId),
  duplicateTable: (plan, { tableId, createId }) => duplicateTable(plan, tableId, createId),
  renumberTables: (plan) => renumberTables(plan),

  addConstraint: (plan, { guestIds: selectedIds, flag, createId }) => {
    const guestIds = [...new Set(selectedIds)];
    if (!isValidConstraintSize(guestIds.length)) return EMPTY_CHANGE;
    return addConstraint(plan, { type: flag ? 'sameTable' : 'differentTable', guestIds }, createId);
  },
  deleteConstraint: ({ constraints }, { index }) => {
    const constraint = constraints[selectId(constraints, index)];
    return constraint ? deleteConstraint(constraint) : EMPTY_CHANGE;
  },

  addFloorObject: (plan, { createId }) => addFloorObject(plan, { kind: 'bar' }, createId),
  updateFloorObject: (plan, { floorObjectId, text }) =>
    updateFloorObject(plan, floorObjectId, { label: text }),
  moveFloorObject: (plan, { floorObjectId, index, offset }) =>
    moveFloorObject(plan, floorObjectId, { x: index, y: offset }),
  deleteFloorObject: (plan, { floorObjectId }) => deleteFloorObject(plan, floorObjectId),

  importGuests: (plan, { index, text, rsvpStatus, tableId, secondIndex }) => {
    const tableLabel = plan.tables[tableId]?.label ?? index;
    const rows = [
      'Name,Party size,Meal,RSVP,Table,Seat',
      `Noor Haddad${index},3,${text},attending,${tableLabel},${1 + (secondIndex % 4)}`,
      `Elio Santi${secondIndex},1,Vegan,${rsvpStatus},${text},`,
    ];
    return buildCsvImportChange(rows.join('\n'), plan);
  },
  autoSeat: (plan, { index: seed }) => {
    const solver = solveAutoSeat(plan, seed);
    let step = solver.next();
    while (!step.done) step = solver.next();
    return buildAutoSeatChange(plan, step.value);
  },
} satisfies Record<string, (plan: SeatingPlan, editArguments: EditArguments) => Change>;

export interface Edit {
  name: keyof typeof EDIT_BY_NAME;
  parameters: EditParameters;
}

export const editArbitrary: fc.Arbitrary<Edit> = fc.record({
  name: fc.constantFrom(...(Object.keys(EDIT_BY_NAME) as Edit['name'][])),
  parameters: parametersArbitrary,
});
