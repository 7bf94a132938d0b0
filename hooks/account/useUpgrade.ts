import { useState } from 'react';

import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';

type BillingAction = 'purchase' | 'restore';

/** 'pending' lasts from the store's acceptance until the profile shows the new plan. */
export type UpgradeOutcome = 'pending' | 'cancelled' | 'unavailable' | 'nothingToRestore';

interface Upgrade {
  /** The action in progress, else the latest one. */
  action: BillingAction;
  isRunning: boolean;
  outcome: UpgradeOutcome | null;
  error: Error | null;
  runAction: (action: BillingAction) => Promise<boolean>;
}

/** Runs a purchase or a restore. Success is the profile's `plan`, which only the server writes. */
export function useUpgrade(): Upgrade {
  const { entitlements } = useServices();
  const [action, setAction] = useState<BillingAction>('purchase');
  const [outcome, setOutcome] = useState<UpgradeOutcome | null>(null);

  async function purchasePro(): Promise<UpgradeOutcome> {
    // The stored profile can be stale, and an account that is already Pro must not pay again.
    if ((await entitlements.getPlan()) === 'pro') return 'pending';
    const purchaseOutcome = await entitlements.purchase();
    return purchaseOutcome === 'accepted' ? 'pending' : purchaseOutcome;
  }

  async function restorePro(): Promise<UpgradeOutcome> {
    return (await entitlements.restore()) === 'pro' ? 'pending' : 'nothingToRestore';
  }

  const { isPending, error, runAction } = useAsyncAction(async (nextAction: BillingAction) => {
    setAction(nextAction);
    setOutcome(null);
    setOutcome(await (nextAction === 'purchase' ? purchasePro() : restorePro()));
  });

  return { action, isRunning: isPending, outcome, error, runAction };
}
