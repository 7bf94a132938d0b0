import type { DocumentService } from '@/services/interfaces/documents';

export function createMockDocuments(): jest.Mocked<DocumentService> {
  return {
    getRegionCode: jest.fn().mockReturnValue('US'),
    sharePdf: jest.fn().mockResolvedValue(undefined),
    shareCsv: jest.fn().mockResolvedValue(undefined),
    shareViewImage: jest.fn().mockResolvedValue(undefined),
    deleteCachedFiles: jest.fn(),
  };
}
