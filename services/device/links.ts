import type { LinkService } from '@/services/interfaces/links';

export function createLinkService(): LinkService {
  return {} as LinkService; // SKELETON
}
