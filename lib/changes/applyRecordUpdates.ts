import { type Identified, type RecordsById, updateRecords } from '@/lib/seating/recordLists';
import type { CollectionName, RecordUpdates, SeatingPlan } from '@/types/seatingPlan';

import { COLLECTION_NAMES } from './inspectOperation';

/** Returns `seatingPlan` itself when `mapRecords` changes none of its collections. */
export function mapCollections(
  seatingPlan: SeatingPlan,
  mapRecords: (records: RecordsById<Identified>, name: CollectionName) => RecordsById<Identified>,
): SeatingPlan {
  const result: Record<CollectionName, RecordsById<Identified>> = { ...seatingPlan };
  for (const name of COLLECTION_NAMES) result[name] = mapRecords(seatingPlan[name], name);
  return COLLECTION_NAMES.every((name) => result[name] === seatingPlan[name])
    ? seatingPlan
    : (result as SeatingPlan);
}

export function applyRecordUpdates(
  seatingPlan: SeatingPlan,
  recordUpdates: RecordUpdates,
): SeatingPlan {
  return mapCollections(seatingPlan, (records, name) =>
    updateRecords(records, recordUpdates[name] ?? {}),
  );
}
