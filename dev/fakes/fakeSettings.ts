import AsyncStorage from '@react-native-async-storage/async-storage';

import type { PurchaseOutcome } from '@/services/interfaces/entitlements';
import type { ContactsAccess } from '@/services/interfaces/phoneContacts';
import type { AccountPlan } from '@/types/account';

export interface FakeSettings {
  /** The verified address of the fake Google or Apple account. */
  providerEmail: string;
  providerOutcome: 'accepted' | 'cancelled' | 'failed';
  /** 'deferred' accepts the order without recording a plan, as when a payment awaits approval. */
  purchaseOutcome: PurchaseOutcome | 'deferred' | 'failed';
  /** The plan that a restore finds in the fake store. */
  purchasedPlan: AccountPlan;
  contactsAccess: ContactsAccess;
  /** The result of reading phone or Google contacts. A 'pending' read never settles. */
  contactsOutcome: 'loaded' | 'pending' | 'failed';
  exportOutcome: 'shared' | 'failed';
}

const DEFAULT_SETTINGS: FakeSettings = {
  providerEmail: 'maya@sitwell.example',
  providerOutcome: 'accepted',
  purchaseOutcome: 'accepted',
  purchasedPlan: 'free',
  contactsAccess: 'requestable',
  contactsOutcome: 'loaded',
  exportOutcome: 'shared',
};

/** Reads the storage key `fake.<name>`. In the browser preview, set it in `localStorage`. */
export async function readFakeSetting<Name extends keyof FakeSettings>(
  name: Name,
): Promise<FakeSettings[Name]> {
  const value = (await AsyncStorage.getItem(`fake.${name}`)) as FakeSettings[Name] | null;
  return value ?? DEFAULT_SETTINGS[name];
}

export function writeFakeSetting<Name extends keyof FakeSettings>(
  name: Name,
  value: FakeSettings[Name],
): Promise<void> {
  return AsyncStorage.setItem(`fake.${name}`, value);
}
