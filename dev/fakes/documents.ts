import type { DocumentService } from '@/services/interfaces/documents';

export function createFakeDocuments(): DocumentService {
  return {} as DocumentService; // SKELETON
}
