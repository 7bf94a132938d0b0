import { difference, omit, pick, uniq } from 'es-toolkit';

import { getSeatedGuests, isSeated } from '@/lib/seating/queries';
import { listRecords } from '@/lib/seating/recordLists';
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

/** Returns the keys of the guests and tables on either side of a seat that `change` would break. */
function findSeatConflictKeys(seatingPlan: SeatingPlan, change: Change): string[] {
  const { operations } = change;
  const writtenGuests = pick(
    seatingPlan.guests,
    operations.map(({ id }) => id),
  );
  // Only the written guests, since copying all of them is most of the cost of an undo.
  const { tables, guests } = applyChange({ ...seatingPlan, guests: writtenGuests }, change);
  const affectedTables = uniq(
    operations.map(({ collection, id }) => (collection === 'tables' ? id : guests[id]?.tableId)),
  ).flatMap((tableId) => seatingPlan.tables[tableId ?? ''] ?? []);
  const affectedGuests = affectedTables
    .flatMap((table) => getSeatedGuests(seatingPlan, table))
    .filter(({ id }) => !(id in writtenGuests))
    .concat(Object.values(guests).filter(isSeated));
  const recordKeys: string[] = [];
  const guestIdBySeatKey = new Map<string, string>();
  for (const guest of affectedGuests) {
    const occupantId = guestIdBySeatKey.get(getSeatKey(guest));
    guestIdBySeatKey.set(getSeatKey(guest), guest.id);
    if (occupantId) recordKeys.push(`guests/${guest.id}`, `guests/${occupantId}`);
    if (guest.rsvpStatus === 'declined') recordKeys.push(`guests/${guest.id}`);
    if (guest.seatIndex >= (tables[guest.tableId]?.seatCount ?? 0)) {
      recordKeys.push(`guests/${guest.id}`, `tables/${guest.tableId}`);
    }
  }
  return recordKeys;
}

/** Returns the keys of the guestTags that `change` would orphan, and of their missing records. */
function findOrphanKeys(seatingPlan: SeatingPlan, change: Change): string[] {
  if (change.operations.every(({ type }) => type === 'update')) return [];
  const { guests, tags, guestTags } = applyChange(seatingPlan, change);
  const recordKeys: string[] = [];
  for (const { id, guestId, tagId } of listRecords(guestTags)) {
    if (!(guestId in guests)) recordKeys.push(`guestTags/${id}`, `guests/${guestId}`);
    if (!(tagId in tags)) recordKeys.push(`guestTags/${id}`, `tags/${tagId}`);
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
  const change = { description: '', operations };
  const recordKeys = new Set([
    ...findSeatConflictKeys(seatingPlan, change),
    ...findOrphanKeys(seatingPlan, change),
  ]);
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
