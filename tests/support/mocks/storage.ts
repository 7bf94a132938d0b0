import { sumBy } from 'es-toolkit';

import type { KeyValueStorage } from '@/services/interfaces/storage';

export interface MockStorage extends KeyValueStorage {
  /** Returns every stored value, concatenated. */
  dumpValues: () => string;
  /** Returns an independent copy of the current contents. */
  clone: () => MockStorage;
}

const MAX_READABLE_VALUE_BYTES = 2 * 1024 * 1024;
const DEFAULT_DATABASE_BYTES = 6 * 1024 * 1024;

/**
 * AsyncStorage with Android's behaviour: values pass through UTF-8, one above 2 MB is written but
 * cannot be read, the database is capped at its default of 6 MB, and an empty batch is an error.
 */
export function createMockStorage(bytesByKey = new Map<string, Buffer>()): MockStorage {
  let usedBytes = sumBy([...bytesByKey.keys()], countBytes);

  function readValue(key: string): string | null {
    const bytes = bytesByKey.get(key);
    if (bytes && bytes.length > MAX_READABLE_VALUE_BYTES) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return bytes?.toString() ?? null;
  }

  function countBytes(key: string): number {
    return bytesByKey.get(key)?.length ?? 0;
  }

  async function multiSet(entries: [string, string][]): Promise<void> {
    if (entries.length === 0) throw new Error('entries is empty');
    const addedBytes = sumBy(entries, ([key, value]) => Buffer.byteLength(value) - countBytes(key));
    if (usedBytes + addedBytes > DEFAULT_DATABASE_BYTES)
      throw new Error('database or disk is full');
    usedBytes += addedBytes;
    for (const [key, value] of entries) bytesByKey.set(key, Buffer.from(value));
  }

  return {
    getItem: async (key) => readValue(key),
    setItem: (key, value) => multiSet([[key, value]]),
    getAllKeys: async () => [...bytesByKey.keys()],
    multiGet: async (keys) => keys.map((key) => [key, readValue(key)] as const),
    multiSet,
    async multiRemove(keys) {
      if (keys.length === 0) throw new Error('keys is empty');
      for (const key of keys) {
        usedBytes -= countBytes(key);
        bytesByKey.delete(key);
      }
    },
    dumpValues: () => [...bytesByKey.values()].join(''),
    clone: () => createMockStorage(new Map(bytesByKey)),
  };
}
