/** Conflict resolution. The replay transaction and the local plan share it, so they agree. */
import { partition } from 'es-toolkit';

import { getGuestSeat } from '@/lib/seating/queries';
import { NO_SEAT } from '@/lib/seating/seatMoves';
import type { RecordOperation } from '@/types/change';
import type { Conflict, ConflictReason, PlanPayload } from '@/types/pendingChange';
import type { WriteMetadata } from '@/types/seatingPlan';

import {
  findTagDeletions,
  getClaimedSeat,
  getDisplacedGuestIds,
  getRequiredRecords,
  getResizedSeatCount,
  getVacatedSeat,
  hasFieldConflict,
  isGuestDeletion,
} from './inspectOperation';
import type { PlanDraft } from './PlanDraft';

interface MergeContext {
  draft: PlanDraft;
  metadata: WriteMetadata;
  isRevert: boolean;
  /** The operations that resize or delete a table. */
  resizeOperations: RecordOperation[];
}

/**
 * Returns whether `operation` moves a guest only because their seat is removed, and that guest has
 * left the table since.
 */
function isObsoleteDisplacement(
  { draft, resizeOperations }: MergeContext,
  operation: RecordOperation,
): boolean {
  const seat = operation.type === 'update' && getVacatedSeat(operation);
  if (!seat || draft.getRecord('guests', operation.id)?.tableId === seat.tableId) return false;
  return resizeOperations.some(
    (resize) =>
      resize.id === seat.tableId && seat.seatIndex >= (getResizedSeatCount(resize) ?? Infinity),
  );
}

function resolveOperation(
  context: MergeContext,
  operation: RecordOperation,
): 'apply' | 'redundant' | ConflictReason {
  const { draft, metadata, isRevert } = context;
  const record = draft.getRecord(operation.collection, operation.id);
  if (operation.type === 'create') {
    if (record) return 'redundant';
    const isOrphan =
      operation.collection === 'guestTags' &&
      getRequiredRecords(operation).some(({ collection, id }) => !draft.getRecord(collection, id));
    return isOrphan ? 'deleted' : 'apply';
  }
  if (isObsoleteDisplacement(context, operation)) return 'redundant';
  if (!record) return operation.type === 'delete' ? 'redundant' : 'deleted';
  if (isRevert && getDisplacedGuestIds(operation, draft.getSeatMap(operation.id)).length > 0) {
    return 'superseded';
  }
  const isSuperseded =
    operation.type === 'delete'
      ? isRevert && hasFieldConflict(record, operation.before)
      : (isRevert || record.updatedAt > metadata.updatedAt) &&
        hasFieldConflict(record, operation.before, operation.after);
  return isSuperseded ? 'superseded' : 'apply';
}

/** Returns the operations that would untag a guest whose deletion is superseded. */
function findSupersededTagDeletions(
  context: MergeContext,
  operations: RecordOperation[],
): Set<RecordOperation> {
  const keptGuestIds = operations
    .filter(
      (operation) =>
        isGuestDeletion(operation) && resolveOperation(context, operation) === 'superseded',
    )
    .map(({ id }) => id);
  return findTagDeletions(operations, keptGuestIds);
}

function releaseSeat({ draft, metadata }: MergeContext, guestId: string): void {
  const seat = getGuestSeat(draft.getRecord('guests', guestId));
  if (seat && draft.getSeatMap(seat.tableId)[seat.seatIndex] === guestId) {
    draft.setOccupant(seat, null, metadata);
  }
}

function unseatGuest(context: MergeContext, guestId: string): void {
  if (!context.draft.getRecord('guests', guestId)) return;
  releaseSeat(context, guestId);
  context.draft.writeRecord({ collection: 'guests', id: guestId }, NO_SEAT, context.metadata);
}

function writeOperation(context: MergeContext, operation: RecordOperation): void {
  const { draft, metadata } = context;
  if (operation.collection === 'tables') {
    const guestIds = getDisplacedGuestIds(operation, draft.getSeatMap(operation.id));
    for (const guestId of guestIds) unseatGuest(context, guestId);
  } else if (operation.collection === 'guests') {
    if (operation.type === 'delete' || 'tableId' in operation.after) {
      releaseSeat(context, operation.id);
    } else if (operation.after.rsvpStatus === 'declined') {
      unseatGuest(context, operation.id);
    }
  }
  if (operation.type === 'delete') draft.deleteRecord(operation);
  else draft.writeRecord(operation, operation.after, metadata);
}

/** Enters `guestId` in the seat map for the seat on their record, or returns what prevents it. */
function claimSeat({ draft, metadata }: MergeContext, guestId: string): ConflictReason | null {
  const guest = draft.getRecord('guests', guestId);
  const seat = getGuestSeat(guest);
  if (!seat || seat.seatIndex >= (draft.getRecord('tables', seat.tableId)?.seatCount ?? 0)) {
    return 'seatRemoved';
  }
  if (guest?.rsvpStatus === 'declined') return 'superseded';
  if ((draft.getSeatMap(seat.tableId)[seat.seatIndex] ?? guestId) !== guestId) return 'seatTaken';
  draft.setOccupant(seat, guestId, metadata);
  return null;
}

/**
 * Applies `operations` to `draft`, which may have changed since they were made, and returns those
 * that did not take effect as written. `metadata.updatedAt` is the time at which they were made.
 */
export function mergeOperations(
  draft: PlanDraft,
  { operations, isRevert }: Pick<PlanPayload, 'operations' | 'isRevert'>,
  metadata: WriteMetadata,
): Conflict[] {
  const [resizeOperations, otherOperations] = partition(
    operations,
    (operation) => getResizedSeatCount(operation) !== null,
  );
  const context = { draft, metadata, isRevert, resizeOperations };
  const supersededOperations = isRevert ? findSupersededTagDeletions(context, operations) : null;
  const conflicts: Conflict[] = [];
  const movedGuestIds: string[] = [];

  // Seats are released first, then tables are resized, then seats are claimed, so that a swap or
  // a move out of a removed seat works in any operation order.
  for (const operation of [...otherOperations, ...resizeOperations]) {
    const resolution = supersededOperations?.has(operation)
      ? 'superseded'
      : resolveOperation(context, operation);
    if (resolution === 'apply') {
      writeOperation(context, operation);
      if (getClaimedSeat(operation)) movedGuestIds.push(operation.id);
    } else if (resolution !== 'redundant') {
      conflicts.push({ reason: resolution, collection: operation.collection, id: operation.id });
    }
  }
  for (const guestId of movedGuestIds) {
    const reason = claimSeat(context, guestId);
    if (reason === null) continue;
    unseatGuest(context, guestId);
    conflicts.push({ reason, collection: 'guests', id: guestId });
  }
  return conflicts;
}
