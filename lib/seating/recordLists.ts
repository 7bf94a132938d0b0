/** Operations on the immutable collections of a plan, which hold records by id. */
import { weakMapMemoize } from '@reduxjs/toolkit';
import { compact } from 'es-toolkit';

export interface Identified {
  id: string;
}

export type RecordsById<Item> = Readonly<Record<string, Item>>;

/** An updated record is in both lists, once in each version. */
export interface RecordDifference<Item> {
  added: Item[];
  removed: Item[];
}

interface CollectionState<Item> {
  list: readonly Item[];
  lineage: object;
}

const stateByRecords = new WeakMap<object, CollectionState<unknown>>();

function getState<Item>(records: RecordsById<Item>): CollectionState<Item> {
  if (!stateByRecords.has(records)) {
    stateByRecords.set(records, { list: Object.values(records), lineage: {} });
  }
  return stateByRecords.get(records) as CollectionState<Item>;
}

/** `Object.values` of a collection. It is slow on thousands of keys, so the list is cached. */
export function listRecords<Item>(records: RecordsById<Item>): readonly Item[] {
  return getState(records).list;
}

/** Returns a cache key that `records` shares with every version that `updateRecords` derives. */
export function getLineage(records: RecordsById<unknown>): object {
  return getState(records).lineage;
}

export function hasSameItems<Item>(items: readonly Item[], otherItems: readonly Item[]): boolean {
  if (items === otherItems) return true;
  return (
    items.length === otherItems.length && items.every((item, index) => item === otherItems[index])
  );
}

/** Returns `records` with `updates` applied, where null deletes a record. */
export function updateRecords<Item>(
  records: RecordsById<Item>,
  updates: RecordsById<Item | null>,
): RecordsById<Item> {
  const entries = Object.entries(updates).filter(
    ([id, record]) => record !== (records[id] ?? null),
  );
  if (entries.length === 0) return records;
  const updatedRecords = { ...records };
  const list = listRecords(records).slice();
  for (const [id, record] of entries) {
    const previousRecord = records[id];
    const index = previousRecord ? list.indexOf(previousRecord) : list.length;
    if (record) {
      updatedRecords[id] = record;
      list[index] = record;
    } else {
      delete updatedRecords[id];
      list.splice(index, 1);
    }
  }
  // Every plan starts from the same empty collections.
  const lineage = listRecords(records).length > 0 ? getLineage(records) : {};
  stateByRecords.set(updatedRecords, { list, lineage });
  return updatedRecords;
}

/** Compares two versions of a collection by the identity of their records. */
export const diffRecords = weakMapMemoize(
  <Item extends Identified>(
    previousRecords: RecordsById<Item>,
    records: RecordsById<Item>,
  ): RecordDifference<Item> => {
    const previousList = listRecords(previousRecords);
    const list = listRecords(records);
    // An update keeps the order of the list, so most records need no lookup by id.
    const added = list.filter(
      (record, index) => record !== previousList[index] && record !== previousRecords[record.id],
    );
    const replaced = compact(added.map(({ id }) => previousRecords[id]));
    const hasDeletion = previousList.length - replaced.length > list.length - added.length;
    const deleted = hasDeletion ? previousList.filter(({ id }) => !(id in records)) : [];
    return { added, removed: [...replaced, ...deleted] };
  },
);
