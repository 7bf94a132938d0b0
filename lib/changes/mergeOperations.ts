/** Conflict resolution. The replay transaction and the local plan share it, so they agree. */
import { NO_SEAT } from '@/lib/seating/seatMoves';
import type { RecordOperation } from '@/types/change';
import type { Conflict, ConflictReason, PlanPayload } from '@/types/pendingChange';
import type { WriteMetadata } from '@/types/seatingPlan';

import {
  getClaimedSeat,
  getRequiredRecords,
  getResizedSeatCount,
  getSeat,
  hasFieldConflict,
} from './inspectOperation';
import type { PlanDraft } from './PlanDraft';

interface MergeContext {
  draft: PlanDraft;
  metadata: WriteMetadata;
  isRevert: boolean;
}

/** Returns the ids of the guests in the seats that `operation` removes. */
function getDisplacedGuestIds(draft: PlanDraft, operation: RecordOperation): string[] {
  const seatCount = getResizedSeatCount(operation);
  if (seatCount === null) return [];
  return Object.entries(draft.getSeatMap(operation.id))
    .filter(([seatIndex]) => Number(seatIndex) >= seatCount)
    .map(([, guestId]) => guestId);
}

function resolveOperation(
  { draft, metadata, isRevert }: MergeContext,
  operation: RecordOperation,
): 'apply' | 'redundant' | ConflictReason {
  const record = draft.getRecord(operation);
  if (operation.type === 'create') {
    if (record) return 'redundant';
    const isOrphan =
      operation.collection === 'guestTags' &&
      getRequiredRecords(operation).some((reference) => !draft.getRecord(reference));
    return isOrphan ? 'deleted' : 'apply';
  }
  if (!record) return operation.type === 'delete' ? 'redundant' : 'deleted';
  if (isRevert && getDisplacedGuestIds(draft, operation).length > 0) return 'superseded';
  const isSuperseded =
    operation.type === 'delete'
      ? isRevert && hasFieldConflict(record, operation.before)
      : (isRevert || record.updatedAt > metadata.updatedAt) &&
        hasFieldConflict(record, operation.before, operation.after);
  return isSuperseded ? 'superseded' : 'apply';
}

function releaseSeat({ draft, metadata }: MergeContext, guestId: string): void {
  const seat = getSeat(draft.seatingPlan.guests[guestId]);
  if (seat && draft.getSeatMap(seat.tableId)[seat.seatIndex] === guestId) {
    draft.setOccupant(seat, null, metadata);
  }
}

function unseatGuest(context: MergeContext, guestId: string): void {
  if (!(guestId in context.draft.seatingPlan.guests)) return;
  releaseSeat(context, guestId);
  context.draft.writeRecord({ collection: 'guests', id: guestId }, NO_SEAT, context.metadata);
}

function writeOperation(context: MergeContext, operation: RecordOperation): void {
  const { draft, metadata } = context;
  for (const guestId of getDisplacedGuestIds(draft, operation)) unseatGuest(context, guestId);
  if (operation.collection === 'guests') {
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
  const guest = draft.seatingPlan.guests[guestId];
  const seat = getSeat(guest);
  if (!seat || seat.seatIndex >= (draft.seatingPlan.tables[seat.tableId]?.seatCount ?? 0)) {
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
  const context = { draft, metadata, isRevert };
  const conflicts: Conflict[] = [];
  const claimantIds: string[] = [];

  // Seats are released first, then tables are resized, then seats are claimed, so that a swap or
  // a move out of a removed seat works in any operation order.
  const orderedOperations = [
    ...operations.filter((operation) => getResizedSeatCount(operation) === null),
    ...operations.filter((operation) => getResizedSeatCount(operation) !== null),
  ];
  for (const operation of orderedOperations) {
    const resolution = resolveOperation(context, operation);
    if (resolution === 'apply') {
      writeOperation(context, operation);
      if (getClaimedSeat(operation)) claimantIds.push(operation.id);
    } else if (resolution !== 'redundant') {
      conflicts.push({ reason: resolution, collection: operation.collection, id: operation.id });
    }
  }
  for (const guestId of claimantIds) {
    const reason = claimSeat(context, guestId);
    if (reason === null) continue;
    unseatGuest(context, guestId);
    conflicts.push({ reason, collection: 'guests', id: guestId });
  }
  return conflicts;
}
