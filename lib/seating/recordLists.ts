import { lruMemoize } from '@reduxjs/toolkit';

import { sortByKey } from '@/lib/text/compareText';

import { memoizeByRecord } from './memoizeByRecord';

/** `Object.values` of an immutable collection. It is slow on thousands of keys, so it runs once. */
export const listRecords = memoizeByRecord(Object.values) as <Item>(
  records: Record<string, Item>,
) => readonly Item[];

export function hasSameItems<Item>(items: readonly Item[], otherItems: readonly Item[]): boolean {
  if (items === otherItems) return true;
  return (
    items.length === otherItems.length && items.every((item, index) => item === otherItems[index])
  );
}

/** Returns a memoized sort of a collection. An edit that changes no sort key reuses the order. */
export function createRecordSorter<Item extends object>(
  buildKey: (record: Item) => string,
): (records: Record<string, Item>) => readonly Item[] {
  const getKey = memoizeByRecord(buildKey);
  const sortIndexes = lruMemoize(
    (keys: string[]) => sortByKey([...keys.keys()], (index) => keys[index]!),
    hasSameItems,
  );
  return memoizeByRecord((records) => {
    const items = listRecords(records);
    return sortIndexes(items.map(getKey)).map((index) => items[index]!);
  });
}
