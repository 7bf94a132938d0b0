/** Operations on the immutable collections of a plan, which hold records by id. */
import { weakMapMemoize } from '@reduxjs/toolkit';
import { compact } from 'es-toolkit';

export interface Identified {
  id: string;
}

export type RecordsById<Item> = Readonly<Record<string, Item>>;

/** An updated record is in both lists, once in each version. */
export interface RecordDiff<Item> {
  added: Item[];
  removed: Item[];
}

interface CollectionState<Item> {
  list: readonly Item[];
  lineage: object;
}

/** Up to this many searches of a list are faster than looking up each of its records by id. */
const MAX_SEARCHED_RECORD_COUNT = 30;

const stateByRecords = new WeakMap<object, CollectionState<unknown>>();

function getCollectionState<Item>(records: RecordsById<Item>): CollectionState<Item> {
  if (!stateByRecords.has(records)) {
    stateByRecords.set(records, { list: Object.values(records), lineage: {} });
  }
  return stateByRecords.get(records) as CollectionState<Item>;
}

/** `Object.values` of a collection. It is slow on thousands of keys, so the list is cached. */
export function listRecords<Item>(records: RecordsById<Item>): readonly Item[] {
  return getCollectionState(records).list;
}

/** Returns a cache key that `records` shares with every version that `updateRecords` derives. */
export function getLineage(records: RecordsById<unknown>): object {
  return getCollectionState(records).lineage;
}

export function hasSameItems<Item>(items: readonly Item[], otherItems: readonly Item[]): boolean {
  if (items === otherItems) return true;
  return (
    items.length === otherItems.length && items.every((item, index) => item === otherItems[index])
  );
}

/** Returns `list` with each of `staleRecords` replaced by its version in `records`, or dropped. */
export function replaceStaleRecords<Item extends Identified>(
  list: readonly Item[],
  staleRecords: readonly Item[],
  records: RecordsById<Item>,
): Item[] {
  if (staleRecords.length > MAX_SEARCHED_RECORD_COUNT) {
    return compact(list.map(({ id }) => records[id]));
  }
  const updatedList = list.slice();
  for (const staleRecord of staleRecords) {
    const record = records[staleRecord.id];
    updatedList.splice(updatedList.indexOf(staleRecord), 1, ...(record ? [record] : []));
  }
  return updatedList;
}

/** Returns `records` with `updates` applied, where null deletes a record. */
export function updateRecords<Item extends Identified>(
  records: RecordsById<Item>,
  updates: RecordsById<Item | null>,
): RecordsById<Item> {
  const ids = Object.keys(updates).filter((id) => updates[id] !== (records[id] ?? null));
  if (ids.length === 0) return records;
  const updatedRecords = { ...records };
  for (const id of ids) {
    const record = updates[id];
    if (record) updatedRecords[id] = record;
    else delete updatedRecords[id];
  }
  const { list, lineage } = getCollectionState(records);
  const staleRecords = compact(ids.map((id) => records[id]));
  const newRecords = compact(ids.map((id) => !records[id] && updates[id]));
  stateByRecords.set(updatedRecords, {
    list: replaceStaleRecords(list, staleRecords, updatedRecords).concat(newRecords),
    // Every plan starts from the same empty collections.
    lineage: list.length > 0 ? lineage : {},
  });
  return updatedRecords;
}

/** Compares two versions of a collection by the identity of their records. */
export const diffRecords = weakMapMemoize(
  <Item extends Identified>(
    previousRecords: RecordsById<Item>,
    records: RecordsById<Item>,
  ): RecordDiff<Item> => {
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
