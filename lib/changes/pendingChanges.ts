import type { Conflict, PendingChange, PlanPayload } from '@/types/pendingChange';

import {
  findTagDeletions,
  getClaimedSeat,
  getRecordKey,
  getRequiredRecords,
  getSeatKey,
  getVacatedSeat,
  isGuestDeletion,
} from './inspectOperation';

export function isPlanChange(change: PendingChange): change is PendingChange<PlanPayload> {
  return change.payload.type === 'editPlan';
}

/** Returns the event whose plan subscription confirms `change`, or null for the account's. */
export function getConfirmingEventId({ payload }: PendingChange): string | null {
  return payload.type === 'editPlan' || payload.type === 'recordExport' ? payload.eventId : null;
}

/** Returns the number of user actions that `changes` are parts of. */
export function countActions(changes: PendingChange[]): number {
  return new Set(changes.map(({ actionId }) => actionId)).size;
}

/** Returns the keys of the records that `payload` creates and of the seats that it vacates. */
function getProvidedKeys({ operations }: PlanPayload): string[] {
  return operations.flatMap((operation) => {
    if (operation.type === 'create') return getRecordKey(operation);
    const seat = getVacatedSeat(operation);
    return seat ? getSeatKey(seat) : [];
  });
}

/** Returns the keys of the records that `payload` refers to and of the seats that it claims. */
function getConsumedKeys({ operations }: PlanPayload): string[] {
  return operations.flatMap((operation) => {
    const seat = getClaimedSeat(operation);
    const constrainedGuestIds =
      operation.collection === 'constraints' && operation.type !== 'delete'
        ? (operation.after.guestIds ?? [])
        : [];
    return [
      ...[operation, ...getRequiredRecords(operation)].map(getRecordKey),
      ...constrainedGuestIds.map((id) => getRecordKey({ collection: 'guests', id })),
      ...(seat ? [getSeatKey(seat)] : []),
    ];
  });
}

/** Returns the `laterChanges` that need `change`, directly or through one another. */
export function findDependentChanges(
  change: PendingChange,
  laterChanges: PendingChange[],
): PendingChange[] {
  const { payload } = change;
  const eventChanges = laterChanges.filter((later) => later.payload.eventId === payload.eventId);
  if (payload.type === 'createEvent' || payload.type === 'restoreEvent') return eventChanges;
  if (payload.type !== 'editPlan') return [];

  const providedKeys = new Set(getProvidedKeys(payload));
  const dependentChanges: PendingChange[] = [];
  for (const later of eventChanges.filter(isPlanChange)) {
    if (!getConsumedKeys(later.payload).some((key) => providedKeys.has(key))) continue;
    dependentChanges.push(later);
    for (const key of getProvidedKeys(later.payload)) providedKeys.add(key);
  }
  return dependentChanges;
}

/**
 * Returns `changes` without the deletions of tags that are still in use, because `conflicts` kept
 * guests whom `committedChange`, an earlier part of the same revert, was to delete.
 */
export function omitUsedTagDeletions(
  changes: PendingChange[],
  committedChange: PendingChange,
  conflicts: Conflict[],
): PendingChange[] {
  if (!isPlanChange(committedChange) || conflicts.length === 0) return changes;
  const { actionId, payload } = committedChange;
  const conflictIds = new Set(conflicts.map(({ id }) => id));
  const keptGuestIds = payload.operations
    .filter((operation) => isGuestDeletion(operation) && conflictIds.has(operation.id))
    .map(({ id }) => id);
  if (keptGuestIds.length === 0) return changes;
  return changes.map((change) => {
    if (!isPlanChange(change) || change.actionId !== actionId || change.status !== 'queued') {
      return change;
    }
    const { operations } = change.payload;
    const tagDeletions = findTagDeletions([...payload.operations, ...operations], keptGuestIds);
    const keptOperations = operations.filter((operation) => !tagDeletions.has(operation));
    return { ...change, payload: { ...change.payload, operations: keptOperations } };
  });
}
