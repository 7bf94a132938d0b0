import type { Entitlements } from '@/services/interfaces/entitlements';

export function createMockEntitlements(): Entitlements {
  return {} as Entitlements; // SKELETON
}
