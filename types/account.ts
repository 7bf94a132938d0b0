export type AccountPlan = 'free' | 'pro';

export interface UserProfile {
  id: string;
  email: string;
  /** Empty until the user enters a name. */
  displayName: string;
  plan: AccountPlan;
  createdAt: number;
}
