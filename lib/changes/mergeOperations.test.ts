import { cloneDeep } from 'es-toolkit';

import {
  createGuest,
  deleteGuests,
  setCheckedIn,
  setRsvpStatus,
  updateGuest,
} from '@/lib/guests/guestEdits';
import { assignSeat, NO_SEAT } from '@/lib/seating/seatMoves';
import { deleteTable, updateTable } from '@/lib/tables/tableEdits';
import { deleteTag, setGuestsTagged } from '@/lib/tags/tagEdits';
import { FREE_SEAT, SMALL_PLAN } from '@/tests/support/changes';
import type { Change } from '@/types/change';

import { applyChange } from './applyChange';
import { invertChange } from './invertChange';
import { mergeOperations } from './mergeOperations';
import { buildChange } from './operations';
import { PlanDraft } from './PlanDraft';

const EARLIER = 2000;
const SERVER_EDIT_TIME = 3000;
const LATER = 4000;
const NO_CHANGE = buildChange('Nothing', []);
const SEAT_ANN = assignSeat(SMALL_PLAN, 'ann', FREE_SEAT);

/** Merges `change` into SMALL_PLAN as it is after `serverChange`. */
function mergeAfter(serverChange: Change, change: Change, updatedAt = LATER, isRevert = false) {
  const draft = new PlanDraft(
    applyChange(SMALL_PLAN, serverChange, { updatedAt: SERVER_EDIT_TIME, updatedBy: 'other' }),
  );
  const conflicts = mergeOperations(draft, { ...change, isRevert }, { updatedAt, updatedBy: 'me' });
  return { ...draft.buildPlan(), reasons: conflicts.map(({ reason }) => reason) };
}

function setNotes(notes: string): Change {
  return updateGuest(SMALL_PLAN, 'ann', { notes });
}

describe('mergeOperations', () => {
  it('leaves the base plan unmodified', () => {
    const expectedPlan = cloneDeep(SMALL_PLAN);

    mergeAfter(NO_CHANGE, SEAT_ANN);

    expect(SMALL_PLAN).toEqual(expectedPlan);
  });

  it('swaps two guests without a seat conflict', () => {
    const swap = assignSeat(SMALL_PLAN, 'ann', { tableId: 'table-1', seatIndex: 1 });

    expect(mergeAfter(NO_CHANGE, swap)).toMatchObject({
      guests: { ann: { seatIndex: 1 }, bo: { seatIndex: 0 } },
      reasons: [],
    });
  });

  it('touches both tables of a seat move', () => {
    expect(mergeAfter(NO_CHANGE, SEAT_ANN).tables).toMatchObject({
      'table-1': { updatedAt: LATER },
      'table-2': { updatedAt: LATER },
    });
  });

  it('touches no table for a check-in', () => {
    const checkIn = setCheckedIn(SMALL_PLAN, ['ann'], true);

    expect(mergeAfter(NO_CHANGE, checkIn).tables).toBe(SMALL_PLAN.tables);
  });

  it.each([
    [EARLIER, 'Theirs', ['superseded']],
    [LATER, 'Mine', []],
  ])('resolves a conflicting edit made at %i to %s', (updatedAt, notes, reasons) => {
    expect(mergeAfter(setNotes('Theirs'), setNotes('Mine'), updatedAt)).toMatchObject({
      guests: { ann: { notes } },
      reasons,
    });
  });

  it('finds no conflict between edits that write the same value', () => {
    expect(mergeAfter(SEAT_ANN, SEAT_ANN, EARLIER).reasons).toEqual([]);
  });

  it('applies an earlier edit of another field without lowering updatedAt', () => {
    expect(mergeAfter(setNotes('Theirs'), SEAT_ANN, EARLIER).guests.ann).toMatchObject({
      ...FREE_SEAT,
      updatedAt: SERVER_EDIT_TIME,
    });
  });

  it.each([
    ['seatTaken', assignSeat(SMALL_PLAN, 'cy', FREE_SEAT)],
    ['seatRemoved', deleteTable(SMALL_PLAN, 'table-2')],
  ])('unseats a guest with %s', (reason, serverChange) => {
    expect(mergeAfter(serverChange, SEAT_ANN)).toMatchObject({
      guests: { ann: NO_SEAT },
      reasons: [reason],
    });
  });

  it.each([
    ['deletion', deleteTable(SMALL_PLAN, 'table-1')],
    ['shrinking', updateTable(SMALL_PLAN, 'table-1', { seatCount: 1 })],
  ])('does not unseat a guest who left a table before its %s', (_name, change) => {
    expect(mergeAfter(assignSeat(SMALL_PLAN, 'bo', FREE_SEAT), change)).toMatchObject({
      guests: { bo: FREE_SEAT },
      reasons: [],
    });
  });

  it('keeps the tags of a guest whose deletion by a revert is skipped', () => {
    const buildCreation = (notes: string): Change =>
      createGuest(SMALL_PLAN, 'eve', { firstName: 'Eve', notes, tagIds: ['vegan'] });

    const { guestTags } = mergeAfter(
      buildCreation('Theirs'),
      invertChange(buildCreation('Mine')),
      LATER,
      true,
    );

    expect(guestTags).toHaveProperty('eve_vegan');
  });

  it('does not seat a guest who has declined since', () => {
    const decline = setRsvpStatus(SMALL_PLAN, ['cy'], 'declined');

    expect(mergeAfter(decline, assignSeat(SMALL_PLAN, 'cy', FREE_SEAT)).guests.cy).toMatchObject(
      NO_SEAT,
    );
  });

  it('lets an earlier deletion win over a later edit', () => {
    const deletion = deleteGuests(SMALL_PLAN, ['ann']);

    expect(mergeAfter(setNotes('Theirs'), deletion, EARLIER).guests.ann).toBeUndefined();
  });

  it('does not attach a tag that was deleted', () => {
    const tagging = setGuestsTagged(SMALL_PLAN, ['ann'], 'vegan', true);

    expect(mergeAfter(deleteTag(SMALL_PLAN, 'vegan'), tagging).guestTags).toEqual({});
  });

  it.each([
    ['an update', setNotes('Theirs'), setNotes('Mine')],
    ['the deletion of an edited guest', setNotes('Theirs'), deleteGuests(SMALL_PLAN, ['ann'])],
    ['the deletion of a table in use', SEAT_ANN, deleteTable(SMALL_PLAN, 'table-2')],
  ])('skips %s when it is a revert', (_name, serverChange, change) => {
    expect(mergeAfter(serverChange, change, LATER, true).reasons).toEqual(['superseded']);
  });
});
