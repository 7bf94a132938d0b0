import { ServiceError } from '@/lib/errors';
import { getSignedInUser } from '@/services/firebase/auth';
import type { FirebaseClient } from '@/services/firebase/client';
import { createEntitlements } from '@/services/firebase/entitlements';
import type { Entitlements } from '@/services/interfaces/entitlements';
import type { AccountPlan } from '@/types/account';

import { readFakeSetting } from './fakeSettings';

/** A store that charges nothing. The server at `billingServerUrl` records the plan. */
export function createFakeEntitlements(
  client: FirebaseClient,
  billingServerUrl: string,
): Entitlements {
  const { getPlan } = createEntitlements(client);

  async function recordPlan(plan: AccountPlan): Promise<void> {
    const user = await getSignedInUser(client);
    const body = JSON.stringify({ idToken: await user.getIdToken(), plan });
    const response = await fetch(billingServerUrl, { method: 'POST', body }).catch((cause) => {
      throw new ServiceError('unreachable', `Cannot connect to ${billingServerUrl}`, { cause });
    });
    if (!response.ok) throw new Error(`The billing server returned status ${response.status}`);
  }

  return {
    getPlan,
    async purchase() {
      const outcome = await readFakeSetting('purchaseOutcome');
      if (outcome === 'failed') throw new Error('fake.purchaseOutcome is "failed"');
      if (outcome === 'accepted') await recordPlan('pro');
      return outcome === 'deferred' ? 'accepted' : outcome;
    },
    async restore() {
      if ((await readFakeSetting('purchasedPlan')) === 'pro') await recordPlan('pro');
      return getPlan();
    },
  };
}
