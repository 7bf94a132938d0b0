import { difference, isEqual, omit, union } from 'es-toolkit';
import {
  collection,
  doc,
  type DocumentReference,
  serverTimestamp,
  type Transaction,
} from 'firebase/firestore';

import { COLLECTION_NAMES } from '@/lib/changes/inspectOperation';
import { mergeOperations } from '@/lib/changes/mergeOperations';
import { PlanDraft } from '@/lib/changes/PlanDraft';
import type { Identified } from '@/lib/seating/recordLists';
import type { Conflict, PlanPayload } from '@/types/pendingChange';
import type { WriteMetadata } from '@/types/seatingPlan';

import { writeLatestCommit } from './latestCommit';
import type { PlanRecords } from './readPlanRecords';

/** Merges `payload` into `records`, and writes the changed records and the documents that track them. */
export function writePlanChange(
  transaction: Transaction,
  eventReference: DocumentReference,
  { seatingPlan: serverPlan, seatMapByTableId, quotaGuestIds }: PlanRecords,
  payload: PlanPayload,
  metadata: WriteMetadata,
): Conflict[] {
  const draft = new PlanDraft(serverPlan, seatMapByTableId);
  const conflicts = mergeOperations(draft, payload, metadata);
  const mergedPlan = draft.buildPlan();

  for (const name of COLLECTION_NAMES) {
    for (const [id, record] of Object.entries<Identified | null>(draft.recordUpdates[name] ?? {})) {
      const reference = doc(eventReference, name, id);
      if (!record) {
        transaction.delete(reference);
        continue;
      }
      const fields = {
        ...omit(record, ['id']),
        ...(name === 'tables' && { guestIdBySeatIndex: draft.getSeatMap(id) }),
        committedAt: serverTimestamp(),
      };
      if (id in serverPlan[name]) transaction.update(reference, fields);
      else transaction.set(reference, fields);
    }
    const recordIds = payload.operations
      .filter((operation) => operation.collection === name && operation.type === 'delete')
      .map(({ id }) => id)
      .filter((id) => !(id in mergedPlan[name]));
    if (recordIds.length > 0) {
      const tombstone = { collection: name, recordIds, committedAt: serverTimestamp() };
      transaction.set(doc(collection(eventReference, 'deletions')), tombstone);
    }
    // Includes the records that the server lacked already, which a device may still hold.
    for (const id of recordIds) draft.deleteRecord({ collection: name, id });
  }

  if (Object.keys(draft.recordUpdates).length > 0) {
    writeLatestCommit(transaction, eventReference, draft.recordUpdates);
  }

  const serverGuestIds = Object.keys(serverPlan.guests);
  const mergedGuestIds = Object.keys(mergedPlan.guests);
  const guestIds = union(
    difference(quotaGuestIds, difference(serverGuestIds, mergedGuestIds)),
    difference(mergedGuestIds, serverGuestIds),
  );
  if (!isEqual(guestIds, quotaGuestIds)) {
    transaction.set(doc(eventReference, 'quotas/guests'), { guestIds });
  }
  return conflicts;
}
