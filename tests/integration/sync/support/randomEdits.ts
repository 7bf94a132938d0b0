import { uniq } from 'es-toolkit';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

import {
  createGuest,
  deleteGuests,
  setCheckedIn,
  setRsvpStatus,
  updateGuest,
} from '@/lib/guests/guestEdits';
import {
  assignSeat,
  moveGuestsToTable,
  shiftGuests,
  swapTableGuests,
  unseatGuests,
} from '@/lib/seating/seatMoves';
import { addTables, deleteTable, moveTable, updateTable } from '@/lib/tables/tableEdits';
import { createTag, deleteTag, setGuestsTagged } from '@/lib/tags/tagEdits';
import { createTestId } from '@/tests/support/builders';
import type { Change } from '@/types/change';
import type { SeatingPlan } from '@/types/seatingPlan';

/** Returns an integer in 0..count-1. */
export type PickIndex = (count: number) => number;

export function createIndexPicker(seed: number): PickIndex {
  const generator = xoroshiro128plus(seed);
  return (count) => uniformInt(generator, 0, Math.max(0, count - 1));
}

export function buildRandomEdit(plan: SeatingPlan, pickIndex: PickIndex): Change {
  function pickId(records: object): string {
    const ids = Object.keys(records).sort();
    return ids[pickIndex(ids.length)] ?? '';
  }

  const guestId = pickId(plan.guests);
  const guestIds = uniq([guestId, pickId(plan.guests), pickId(plan.guests)]);
  const tableId = pickId(plan.tables);
  const seat = { tableId, seatIndex: pickIndex(plan.tables[tableId]?.seatCount ?? 0) };
  const tagId = pickId(plan.tags);
  const newId = createTestId();

  const weightedEdits: [weight: number, buildEdit: () => Change][] = [
    [16, () => assignSeat(plan, guestId, seat)],
    [5, () => moveGuestsToTable(plan, guestIds, tableId).change],
    [2, () => unseatGuests(plan, guestIds)],
    [2, () => shiftGuests(plan, tableId, 1)],
    [2, () => swapTableGuests(plan, tableId, pickId(plan.tables)).change],
    [6, () => createGuest(plan, newId, { firstName: newId, tagIds: [tagId] })],
    [6, () => updateGuest(plan, guestId, { notes: newId })],
    [2, () => setRsvpStatus(plan, [guestId], 'declined')],
    [2, () => setRsvpStatus(plan, guestIds, 'attending')],
    [2, () => setCheckedIn(plan, guestIds, pickIndex(2) === 0)],
    [2, () => deleteGuests(plan, guestIds.slice(1))],
    [2, () => addTables(plan, [{ seatCount: 4 }], createTestId)],
    [3, () => moveTable(plan, tableId, { x: pickIndex(1000), y: pickIndex(1000) })],
    [3, () => updateTable(plan, tableId, { seatCount: 2 + pickIndex(6) })],
    [1, () => deleteTable(plan, tableId)],
    [2, () => createTag(plan, newId, { name: newId }, guestIds)],
    [3, () => setGuestsTagged(plan, guestIds, tagId, pickIndex(2) === 0)],
    [1, () => deleteTag(plan, tagId)],
  ];
  const builders = weightedEdits.flatMap(([weight, buildEdit]) => Array(weight).fill(buildEdit));
  return builders[pickIndex(builders.length)]();
}
