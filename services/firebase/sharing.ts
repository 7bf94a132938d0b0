import type { FirebaseClient } from '@/services/firebase/client';
import type { SharingService } from '@/services/interfaces/sharing';

export function createSharingService(client: FirebaseClient): SharingService {
  return {} as SharingService; // SKELETON
}
