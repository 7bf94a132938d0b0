import type { Change } from '@/types/change';
import type {
  CollectionName,
  RecordUpdates,
  SeatingPlan,
  WriteMetadata,
} from '@/types/seatingPlan';

import { applyRecordUpdates } from './applyRecordUpdates';

const PREVIEW_METADATA: WriteMetadata = { updatedAt: 0, updatedBy: '' };

/** Returns `seatingPlan` with `change` applied. An update to a missing record is skipped. */
export function applyChange(
  seatingPlan: SeatingPlan,
  change: Change,
  metadata: WriteMetadata = PREVIEW_METADATA,
): SeatingPlan {
  const recordUpdates: Partial<Record<CollectionName, Record<string, object | null>>> = {};
  for (const operation of change.operations) {
    const { collection, id } = operation;
    const updates = (recordUpdates[collection] ??= {});
    const record = id in updates ? updates[id] : seatingPlan[collection][id];
    if (operation.type === 'delete') {
      updates[id] = null;
    } else if (operation.type === 'create' || record) {
      updates[id] = { ...record, id, ...operation.after, ...metadata };
    }
  }
  return applyRecordUpdates(seatingPlan, recordUpdates as RecordUpdates);
}
