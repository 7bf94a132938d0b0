import { randomUUID } from 'node:crypto';

import { type AccountSeed, writeAccount } from '@/dev/seed/writeAccount';
import type { UserProfile } from '@/types/account';

export function createUniqueEmail(): string {
  return `user-${randomUUID().slice(0, 8)}@sitwell.example`;
}

/** Creates a Pro account with a unique address, so that tests share no data. */
export function createAccount(overrides: Partial<AccountSeed> = {}): Promise<UserProfile> {
  return writeAccount({
    email: createUniqueEmail(),
    displayName: 'Maya Lind',
    plan: 'pro',
    ...overrides,
  });
}
