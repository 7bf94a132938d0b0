import type { LinkService } from '@/services/interfaces/links';

export function createMockLinks(overrides: Partial<LinkService> = {}): LinkService {
  return {
    subscribeToLinks: jest.fn(() => jest.fn()),
    readClipboardText: jest.fn().mockResolvedValue(''),
    copyText: jest.fn().mockResolvedValue(undefined),
    shareText: jest.fn().mockResolvedValue(undefined),
    ...overrides,
  };
}
