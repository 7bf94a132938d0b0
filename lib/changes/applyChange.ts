import type { Change } from '@/types/change';
import type { CollectionName, SeatingPlan, WriteMetadata } from '@/types/seatingPlan';

const PREVIEW_METADATA: WriteMetadata = { updatedAt: 0, updatedBy: '' };

/** Returns `seatingPlan` with `change` applied. An update to a missing record is skipped. */
export function applyChange(
  seatingPlan: SeatingPlan,
  change: Change,
  metadata: WriteMetadata = PREVIEW_METADATA,
): SeatingPlan {
  const result: Record<CollectionName, Record<string, object>> = { ...seatingPlan };
  for (const operation of change.operations) {
    const { collection, id } = operation;
    if (result[collection] === seatingPlan[collection]) {
      result[collection] = { ...seatingPlan[collection] };
    }
    const records = result[collection];
    if (operation.type === 'delete') {
      delete records[id];
    } else if (operation.type === 'create' || id in records) {
      records[id] = { ...records[id], id, ...operation.after, ...metadata };
    }
  }
  return result as SeatingPlan;
}
