import { isEqual } from 'es-toolkit';

import { getGuestSeat } from '@/lib/seating/queries';
import type { RecordOperation } from '@/types/change';
import type { CollectionName, Seat } from '@/types/seatingPlan';

import type { SeatMap } from './PlanDraft';

export interface RecordReference {
  collection: CollectionName;
  id: string;
}

export const COLLECTION_NAMES = [
  'tables',
  'guests',
  'tags',
  'guestTags',
  'constraints',
  'floorObjects',
] as const satisfies CollectionName[];

export function getRecordKey({ collection, id }: RecordReference): string {
  return `${collection}/${id}`;
}

export function getSeatKey({ tableId, seatIndex }: Seat): string {
  return `seats/${tableId}/${seatIndex}`;
}

export function getClaimedSeat(operation: RecordOperation): Seat | null {
  return operation.collection === 'guests' && operation.type !== 'delete'
    ? getGuestSeat(operation.after)
    : null;
}

export function getVacatedSeat(operation: RecordOperation): Seat | null {
  return operation.collection === 'guests' && operation.type !== 'create'
    ? getGuestSeat(operation.before)
    : null;
}

/** Returns the seat count that `operation` leaves an existing table with: 0 for a deletion. */
export function getResizedSeatCount(operation: RecordOperation): number | null {
  if (operation.collection !== 'tables' || operation.type === 'create') return null;
  return operation.type === 'delete' ? 0 : (operation.after.seatCount ?? null);
}

/** Returns the ids of the guests in `seatMap` whose seats the table `operation` removes. */
export function getDisplacedGuestIds(operation: RecordOperation, seatMap: SeatMap): string[] {
  const seatCount = getResizedSeatCount(operation) ?? Infinity;
  return Object.entries(seatMap)
    .filter(([seatIndex]) => Number(seatIndex) >= seatCount)
    .map(([, guestId]) => guestId);
}

export function isGuestDeletion({ collection, type }: RecordOperation): boolean {
  return collection === 'guests' && type === 'delete';
}

/** Returns those of `operations` that delete a guestTag of `guestIds`, or the tag that it names. */
export function findTagDeletions(
  operations: RecordOperation[],
  guestIds: string[],
): Set<RecordOperation> {
  const guestIdSet = new Set(guestIds);
  const recordIds = new Set<string>();
  for (const operation of operations) {
    if (operation.collection !== 'guestTags' || operation.type !== 'delete') continue;
    const { guestId, tagId } = operation.before;
    if (guestIdSet.has(guestId)) recordIds.add(operation.id).add(tagId);
  }
  return new Set(operations.filter(({ type, id }) => type === 'delete' && recordIds.has(id)));
}

/** Returns the other records that must exist for `operation` to take full effect. */
export function getRequiredRecords(operation: RecordOperation): RecordReference[] {
  if (operation.collection === 'guestTags' && operation.type === 'create') {
    return [
      { collection: 'guests', id: operation.after.guestId },
      { collection: 'tags', id: operation.after.tagId },
    ];
  }
  const seat = getClaimedSeat(operation);
  return seat ? [{ collection: 'tables', id: seat.tableId }] : [];
}

/** Returns whether a field of `before` has a third value in `record`: neither before nor after. */
export function hasFieldConflict(record: object, before: object, after: object = before): boolean {
  return (Object.keys(before) as (keyof object)[]).some(
    (name) => !isEqual(record[name], before[name]) && !isEqual(record[name], after[name]),
  );
}
