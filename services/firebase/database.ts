import type { FirebaseClient } from '@/services/firebase/client';
import type { DatabaseService } from '@/services/interfaces/database';

export function createDatabaseService(client: FirebaseClient): DatabaseService {
  return {} as DatabaseService; // SKELETON
}
