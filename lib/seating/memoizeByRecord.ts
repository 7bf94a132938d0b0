/**
 * Caches `compute` by the identity of an immutable record. Use it for per-record values:
 * `weakMapMemoize` allocates a cache node per argument, which is slow at thousands of records.
 */
export function memoizeByRecord<Item extends object, Value extends object | string | null>(
  compute: (record: Item) => Value,
): (record: Item) => Value {
  const valueByRecord = new WeakMap<Item, Value>();
  return (record) => {
    let value = valueByRecord.get(record);
    if (value === undefined) {
      value = compute(record);
      valueByRecord.set(record, value);
    }
    return value;
  };
}
