import type { NetworkService } from '@/services/interfaces/network';

export function createMockNetwork(): NetworkService {
  return {} as NetworkService; // SKELETON
}
