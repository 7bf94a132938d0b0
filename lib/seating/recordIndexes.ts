/** Views of a collection, which an edit updates instead of rebuilding. */
import { sortByKey } from '@/lib/text/compareText';

import { memoizeByRecord } from './memoizeByRecord';
import {
  diffRecords,
  getLineage,
  hasSameItems,
  type Identified,
  listRecords,
  type RecordDiff,
  type RecordsById,
  replaceStaleRecords,
} from './recordLists';

export type RecordGroups<Item> = ReadonlyMap<string, readonly Item[]>;

const NO_RECORDS = {};

/** Returns a memoized function that derives each index from the latest one of its lineage. */
export function createIndexer<Item extends Identified, Index extends object>(
  emptyIndex: Index,
  updateIndex: (index: Index, difference: RecordDiff<Item>, records: RecordsById<Item>) => Index,
): (records: RecordsById<Item>) => Index {
  const latestByLineage = new WeakMap<object, { records: RecordsById<Item>; index: Index }>();
  return memoizeByRecord((records) => {
    const lineage = getLineage(records);
    const latest = latestByLineage.get(lineage) ?? { records: NO_RECORDS, index: emptyIndex };
    const index = updateIndex(latest.index, diffRecords(latest.records, records), records);
    latestByLineage.set(lineage, { records, index });
    return index;
  });
}

/** Returns a memoized sort by `buildKey`, then by id. An edit that changes no key keeps the order. */
export function createRecordSorter<Item extends Identified>(
  buildKey: (record: Item) => string,
): (records: RecordsById<Item>) => readonly Item[] {
  const getKey = memoizeByRecord((record: Item) => `${buildKey(record)}\t${record.id}`);
  return createIndexer<Item, readonly Item[]>([], (sortedRecords, { added, removed }, records) =>
    hasSameItems(added.map(getKey), removed.map(getKey))
      ? replaceStaleRecords(sortedRecords, removed, records)
      : sortByKey(listRecords(records), getKey),
  );
}

/**
 * Returns a memoized grouping by `getKey`, without the records whose key is null. A group keeps its
 * identity until one of its records changes. Neither groups nor their records are in any set order.
 */
export function createRecordGrouper<Item extends Identified>(
  getKey: (record: Item) => string | null,
): (records: RecordsById<Item>) => RecordGroups<Item> {
  return createIndexer<Item, RecordGroups<Item>>(
    new Map(),
    (groups, { added, removed }, records) => {
      const changedGroups = new Map<string, Item[]>();
      for (const record of [...removed, ...added]) {
        const key = getKey(record);
        if (key === null) continue;
        const group =
          changedGroups.get(key) ??
          groups.get(key)?.filter((item) => item === records[item.id]) ??
          [];
        if (record === records[record.id]) group.push(record);
        changedGroups.set(key, group);
      }
      const updatedGroups = new Map(groups);
      for (const [key, group] of changedGroups) {
        if (group.length > 0) updatedGroups.set(key, group);
        else updatedGroups.delete(key);
      }
      return updatedGroups;
    },
  );
}
