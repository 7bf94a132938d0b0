import type { KeyValueStorage } from '@/services/interfaces/storage';

export function createMockStorage(): KeyValueStorage {
  return {} as KeyValueStorage; // SKELETON
}
