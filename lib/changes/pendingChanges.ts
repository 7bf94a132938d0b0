import type { PendingChange, PlanPayload } from '@/types/pendingChange';

import {
  getClaimedSeat,
  getRecordKey,
  getRequiredRecords,
  getSeatKey,
  getVacatedSeat,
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
