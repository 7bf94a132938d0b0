import { doc, type FirestoreError, getDocFromServer } from 'firebase/firestore';

import { ServiceError } from '@/lib/errors';
import type { Entitlements } from '@/services/interfaces/entitlements';
import type { AccountPlan } from '@/types/account';

import { getSignedInUser } from './auth';
import type { FirebaseClient } from './client';

/** Reads the plan that the server recorded. No billing library is linked, so nothing is sold. */
export function createEntitlements(client: FirebaseClient): Entitlements {
  async function getPlan(): Promise<AccountPlan> {
    const { uid } = await getSignedInUser(client);
    try {
      const snapshot = await getDocFromServer(doc(client.firestore, 'users', uid));
      return snapshot.get('plan') === 'pro' ? 'pro' : 'free';
    } catch (error) {
      const code = (error as FirestoreError).code === 'unavailable' ? 'unreachable' : 'unknown';
      throw new ServiceError(code, `Cannot read the plan of user ${uid}`, { cause: error });
    }
  }

  return { getPlan, purchase: async () => 'unavailable', restore: getPlan };
}
