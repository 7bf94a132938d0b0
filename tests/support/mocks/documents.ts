import type { DocumentService } from '@/services/interfaces/documents';

export function createMockDocuments(): DocumentService {
  return {} as DocumentService; // SKELETON
}
