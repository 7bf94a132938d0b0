import type { AccountPlan } from '@/types/account';

/** 'accepted' means that the store took the order; the account is Pro once the server records it. */
export type PurchaseOutcome = 'accepted' | 'cancelled' | 'unavailable';

/** Store billing. Methods reject when the store or the server fails. */
export interface Entitlements {
  /** Resolves to the plan that the server has recorded for the signed-in user. */
  getPlan(): Promise<AccountPlan>;
  purchase(): Promise<PurchaseOutcome>;
  /** Applies any earlier purchase to the signed-in user, and resolves to the resulting plan. */
  restore(): Promise<AccountPlan>;
}
