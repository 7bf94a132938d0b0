import type { DocumentService } from '@/services/interfaces/documents';

export function createDocumentService(): DocumentService {
  return {} as DocumentService; // SKELETON
}
