/** The AsyncStorage methods that persistence uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  /** Rejects when `entries` is empty. */
  multiSet(entries: [string, string][]): Promise<void>;
  /** Rejects on Android when `keys` is empty. */
  multiRemove(keys: string[]): Promise<void>;
}
