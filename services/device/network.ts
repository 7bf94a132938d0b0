import type { NetworkService } from '@/services/interfaces/network';

export function createNetworkService(): NetworkService {
  return {} as NetworkService; // SKELETON
}
