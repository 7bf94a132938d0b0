import type { LinkService } from '@/services/interfaces/links';

export function createMockLinks(): LinkService {
  return {} as LinkService; // SKELETON
}
