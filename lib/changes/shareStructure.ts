/** Replaces records with equal ones that exist already, so that caches keyed by identity stay valid. */
import { isEqual, keyBy, mapValues } from 'es-toolkit';

import {
  diffRecords,
  type Identified,
  type RecordsById,
  updateRecords,
} from '@/lib/seating/recordLists';
import type { RecordUpdates, SeatingPlan } from '@/types/seatingPlan';

import { mapCollections } from './applyRecordUpdates';

type Records = RecordsById<Identified>;

function hasEqualFields(record: object, otherRecord: object | undefined): boolean {
  if (!otherRecord) return false;
  for (const name of Object.keys(record) as (keyof object)[]) {
    if (record[name] !== otherRecord[name] && !isEqual(record[name], otherRecord[name])) {
      return false;
    }
  }
  return true;
}

function shareRecords(previousRecords: Records, records: Records): Records {
  if (records === previousRecords) return records;
  const { added, removed } = diffRecords(previousRecords, records);
  const writtenRecords = added.filter(
    (record) => !hasEqualFields(record, previousRecords[record.id]),
  );
  if (writtenRecords.length > 0 && writtenRecords.length === added.length) return records;
  const updates: Record<string, Identified | null> = keyBy(writtenRecords, ({ id }) => id);
  for (const { id } of removed) if (!(id in records)) updates[id] = null;
  return updateRecords(previousRecords, updates);
}

/** Returns `seatingPlan`, reusing every record and collection that is equal in `previousPlan`. */
export function shareStructure(previousPlan: SeatingPlan, seatingPlan: SeatingPlan): SeatingPlan {
  return mapCollections(previousPlan, (records, name) => shareRecords(records, seatingPlan[name]));
}

/** Returns `recordUpdates`, reusing every record that is equal in `seatingPlan`. */
export function shareUpdatedRecords(
  seatingPlan: SeatingPlan,
  recordUpdates: RecordUpdates,
): RecordUpdates {
  return mapValues(recordUpdates, (updates: RecordsById<object | null> = {}, name) =>
    mapValues(updates, (record, id) => {
      const existingRecord = seatingPlan[name][id];
      return record && hasEqualFields(record, existingRecord) ? existingRecord : record;
    }),
  ) as RecordUpdates;
}
