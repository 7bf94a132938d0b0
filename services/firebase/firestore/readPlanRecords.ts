import { compact, mapValues } from 'es-toolkit';
import { doc, type DocumentReference, type Transaction } from 'firebase/firestore';

import {
  getDisplacedGuestIds,
  getRecordKey,
  getRequiredRecords,
  getVacatedSeat,
  type RecordReference,
} from '@/lib/changes/inspectOperation';
import type { SeatMap } from '@/lib/changes/PlanDraft';
import { EMPTY_SEATING_PLAN } from '@/lib/seating/emptySeatingPlan';
import type { RecordOperation } from '@/types/change';
import type { SeatingPlan } from '@/types/seatingPlan';

import { toRecord, toSeatMap } from './documents';

export interface PlanRecords {
  /** Holds only the records that the operations can affect. */
  seatingPlan: SeatingPlan;
  seatMapByTableId: Map<string, SeatMap>;
  /** The guest quota; read only when an operation creates or deletes a guest. */
  quotaGuestIds: string[];
}

function isGuestCreation({ collection, type }: RecordOperation): boolean {
  return collection === 'guests' && type === 'create';
}

/** Returns the records that `operation` affects if the server is as the client last saw it. */
function getExpectedRecords(operation: RecordOperation): RecordReference[] {
  const tableId = getVacatedSeat(operation)?.tableId;
  return compact([
    operation,
    ...getRequiredRecords(operation),
    tableId ? { collection: 'tables', id: tableId } : null,
  ]);
}

/** Returns the table that a guest leaves, or the guests that a table loses, on the server. */
function getActualRecords(
  { seatingPlan, seatMapByTableId }: PlanRecords,
  operation: RecordOperation,
): RecordReference[] {
  if (operation.collection === 'guests') {
    const tableId = seatingPlan.guests[operation.id]?.tableId;
    const leavesSeat =
      operation.type === 'delete' ||
      'tableId' in operation.after ||
      operation.after.rsvpStatus === 'declined';
    return tableId && leavesSeat ? [{ collection: 'tables', id: tableId }] : [];
  }
  const guestIds = getDisplacedGuestIds(operation, seatMapByTableId.get(operation.id) ?? {});
  return guestIds.map((id) => ({ collection: 'guests', id }));
}

/**
 * Reads what `operations` need, in one parallel round. A second round happens only when the server
 * differs from what the client saw.
 */
export async function readPlanRecords(
  transaction: Transaction,
  eventReference: DocumentReference,
  operations: RecordOperation[],
): Promise<PlanRecords> {
  const records: PlanRecords = {
    seatingPlan: mapValues(EMPTY_SEATING_PLAN, () => ({})),
    seatMapByTableId: new Map(),
    quotaGuestIds: [],
  };
  const requestedKeys = new Set<string>();

  async function readRecord(reference: RecordReference): Promise<void> {
    const key = getRecordKey(reference);
    if (requestedKeys.has(key)) return;
    requestedKeys.add(key);
    const snapshot = await transaction.get(doc(eventReference, key));
    if (!snapshot.exists()) return;
    const { collection, id } = reference;
    records.seatingPlan[collection][id] = toRecord<never>(snapshot);
    if (collection === 'tables') records.seatMapByTableId.set(id, toSeatMap(snapshot));
  }

  async function readQuota(): Promise<void> {
    if (!operations.some(({ collection, type }) => collection === 'guests' && type !== 'update')) {
      return;
    }
    const snapshot = await transaction.get(doc(eventReference, 'quotas/guests'));
    records.quotaGuestIds = snapshot.get('guestIds') ?? [];
  }

  // The quota lists every guest, so new guests and their guestTags need no reads of their own.
  const newGuestIds = new Set(operations.filter(isGuestCreation).map(({ id }) => id));
  const unreadIds = new Set(newGuestIds);
  for (const operation of operations) {
    if (operation.collection !== 'guestTags' || operation.type !== 'create') continue;
    if (newGuestIds.has(operation.after.guestId)) unreadIds.add(operation.id);
  }
  const expectedRecords = operations
    .flatMap(getExpectedRecords)
    .filter(({ id }) => !unreadIds.has(id));
  await Promise.all([readQuota(), ...expectedRecords.map(readRecord)]);

  const existingGuests = records.quotaGuestIds
    .filter((id) => newGuestIds.has(id))
    .map((id): RecordReference => ({ collection: 'guests', id }));
  const actualRecords = operations.flatMap((operation) => getActualRecords(records, operation));
  await Promise.all([...existingGuests, ...actualRecords].map(readRecord));
  return records;
}
