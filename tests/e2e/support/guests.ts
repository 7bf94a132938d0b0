import type { Page } from '@playwright/test';

import { type EventSeed, writeEvent } from '@/dev/seed/writeEvent';
import { createAccount } from '@/tests/support/accounts';

import { openTab } from './account';
import { signIn } from './session';

/**
 * Writes an event, signs in as its first viewer or else its owner, and opens the Guests tab.
 * Returns the event's id.
 */
export async function openGuestsTab(page: Page, seed: Partial<EventSeed> = {}): Promise<string> {
  const owner = seed.owner ?? (await createAccount());
  const eventId = await writeEvent({ ...seed, owner });
  await signIn(page, (seed.viewers?.[0] ?? owner).email);
  await openTab(page, 'Guests');
  return eventId;
}
