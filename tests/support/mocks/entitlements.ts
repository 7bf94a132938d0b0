import type { Entitlements } from '@/services/interfaces/entitlements';

export function createMockEntitlements(): Entitlements {
  return {
    getPlan: jest.fn().mockResolvedValue('free'),
    purchase: jest.fn().mockResolvedValue('unavailable'),
    restore: jest.fn().mockResolvedValue('free'),
  };
}
