import type { FirebaseClient } from '@/services/firebase/client';
import type { Entitlements } from '@/services/interfaces/entitlements';

export function createFakeEntitlements(
  client: FirebaseClient,
  billingServerUrl: string,
): Entitlements {
  return {} as Entitlements; // SKELETON
}
