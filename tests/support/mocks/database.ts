import type { DatabaseService } from '@/services/interfaces/database';

export function createMockDatabase(): DatabaseService {
  return {} as DatabaseService; // SKELETON
}
