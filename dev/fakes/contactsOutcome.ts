import { noop } from 'es-toolkit';

import { readFakeSetting } from './fakeSettings';

/** Resolves, rejects or stays pending, according to `fake.contactsOutcome`. */
export async function simulateContactsOutcome(): Promise<void> {
  const outcome = await readFakeSetting('contactsOutcome');
  if (outcome === 'failed') throw new Error('fake.contactsOutcome is "failed"');
  if (outcome === 'pending') await new Promise(noop);
}
