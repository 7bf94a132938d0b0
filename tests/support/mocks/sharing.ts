import type { SharingService } from '@/services/interfaces/sharing';

export function createMockSharing(): SharingService {
  return {} as SharingService; // SKELETON
}
