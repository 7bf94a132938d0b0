import type { FirebaseClient } from '@/services/firebase/client';
import type { Entitlements } from '@/services/interfaces/entitlements';

export function createEntitlements(client: FirebaseClient): Entitlements {
  return {} as Entitlements; // SKELETON
}
