import { difference, omit } from 'es-toolkit';

import { getGuestSeat } from '@/lib/seating/queries';
import { NO_SEAT } from '@/lib/seating/seatMoves';
import type { Change, RecordOperation } from '@/types/change';
import type { SeatingPlan } from '@/types/seatingPlan';

import { applyChange } from './applyChange';
import {
  findTagDeletions,
  getClaimedSeat,
  getRecordKey,
  getSeatKey,
  hasFieldConflict,
  isGuestDeletion,
} from './inspectOperation';
import { invertChange } from './invertChange';
import { SEAT_FIELD_NAMES } from './operations';

interface Reversal {
  change: Change;
  /** Whether part of the original change stays, because of a later edit. */
  isPartial: boolean;
}

function isApplicable(seatingPlan: SeatingPlan, operation: RecordOperation): boolean {
  const record = seatingPlan[operation.collection][operation.id];
  if (operation.type === 'create') return record === undefined;
  return record !== undefined && !hasFieldConflict(record, operation.before);
}

/** Returns the keys of the records on either side of a reference that `operations` would break. */
function findInconsistentRecordKeys(
  seatingPlan: SeatingPlan,
  operations: RecordOperation[],
): Set<string> {
  const { tables, guests, tags, guestTags } = applyChange(seatingPlan, {
    description: '',
    operations,
  });
  const affectedTableIds = new Set(
    operations.map(({ collection, id }) => (collection === 'tables' ? id : guests[id]?.tableId)),
  );
  const recordKeys = new Set<string>();
  const guestIdBySeatKey = new Map<string, string>();
  const affectedGuests = Object.values(guests).filter(
    ({ tableId }) => tableId !== null && affectedTableIds.has(tableId),
  );
  for (const guest of affectedGuests) {
    const seat = getGuestSeat(guest);
    if (!seat) continue;
    const occupantId = guestIdBySeatKey.get(getSeatKey(seat));
    guestIdBySeatKey.set(getSeatKey(seat), guest.id);
    if (occupantId) recordKeys.add(`guests/${guest.id}`).add(`guests/${occupantId}`);
    if (guest.rsvpStatus === 'declined') recordKeys.add(`guests/${guest.id}`);
    if (seat.seatIndex >= (tables[seat.tableId]?.seatCount ?? 0)) {
      recordKeys.add(`guests/${guest.id}`).add(`tables/${seat.tableId}`);
    }
  }
  if (operations.every(({ type }) => type === 'update')) return recordKeys;
  for (const { id, guestId, tagId } of Object.values(guestTags)) {
    if (!(guestId in guests)) recordKeys.add(`guestTags/${id}`).add(`guests/${guestId}`);
    if (!(tagId in tags)) recordKeys.add(`guestTags/${id}`).add(`tags/${tagId}`);
  }
  return recordKeys;
}

/** Returns `operation` without the seat that it claims, or null if it writes no seat or only that. */
function omitClaimedSeat(operation: RecordOperation): RecordOperation | null {
  if (
    operation.collection !== 'guests' ||
    operation.type === 'delete' ||
    !getClaimedSeat(operation)
  ) {
    return null;
  }
  if (operation.type === 'create') {
    return { ...operation, after: { ...operation.after, ...NO_SEAT } };
  }
  const before = omit(operation.before, SEAT_FIELD_NAMES);
  const after = omit(operation.after, SEAT_FIELD_NAMES);
  return Object.keys(after).length > 0 ? { ...operation, before, after } : null;
}

/** Drops operations until the rest leave `seatingPlan` consistent. */
function keepConsistentOperations(
  seatingPlan: SeatingPlan,
  operations: RecordOperation[],
): RecordOperation[] {
  const recordKeys = findInconsistentRecordKeys(seatingPlan, operations);
  if (!operations.some((operation) => recordKeys.has(getRecordKey(operation)))) return operations;
  const remainingOperations = operations.flatMap((operation) =>
    recordKeys.has(getRecordKey(operation)) ? (omitClaimedSeat(operation) ?? []) : operation,
  );
  return keepConsistentOperations(seatingPlan, remainingOperations);
}

/** Returns the inverse of `change`, without the operations that would revert a later edit. */
export function revertChange(seatingPlan: SeatingPlan, change: Change): Reversal {
  const inverseOperations = invertChange(change).operations;
  const consistentOperations = keepConsistentOperations(
    seatingPlan,
    inverseOperations.filter((operation) => isApplicable(seatingPlan, operation)),
  );
  const skippedOperations = difference(inverseOperations, consistentOperations);
  // A guest whose deletion is skipped keeps their tags.
  const keptGuestIds = skippedOperations.filter(isGuestDeletion).map(({ id }) => id);
  const tagDeletions = findTagDeletions(consistentOperations, keptGuestIds);
  const operations = consistentOperations.filter((operation) => !tagDeletions.has(operation));
  return { change: { ...change, operations }, isPartial: skippedOperations.length > 0 };
}
