import type { Locator, Page } from '@playwright/test';

import { type EventSeed, writeEvent } from '@/dev/seed/writeEvent';
import { createAccount } from '@/tests/support/accounts';

import { signIn } from './session';

export function getCheckbox(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('checkbox', { name, exact: true });
}

export function getTextbox(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('textbox', { name, exact: true });
}

/**
 * Writes an event, signs in as its first viewer or else its owner, and opens the Guests tab.
 * Returns the event's id.
 */
export async function openGuestsTab(page: Page, seed: Partial<EventSeed> = {}): Promise<string> {
  const owner = seed.owner ?? (await createAccount());
  const eventId = await writeEvent({ ...seed, owner });
  await signIn(page, (seed.viewers?.[0] ?? owner).email);
  await page.getByRole('tab', { name: 'Guests' }).tap();
  return eventId;
}
