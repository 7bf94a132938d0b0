import { expect, type Page } from '@playwright/test';

import { takeSignInCode } from '@/dev/backend/inbox';
import { type EventSeed, writeEvent } from '@/dev/seed/writeEvent';
import { createAccount } from '@/tests/support/accounts';
import type { UserProfile } from '@/types/account';

import { getButton } from './locators';

export async function requestSignInCode(page: Page, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await getButton(page, 'Email me a code').tap();
}

/** Completes the emailed-code flow from the sign-in screen. */
export async function submitSignInCode(page: Page, email: string): Promise<void> {
  await requestSignInCode(page, email);
  await page.getByRole('textbox', { name: 'Sign-in code' }).fill(await takeSignInCode(email));
}

/** Loads the app and signs in to an existing account. */
export async function signIn(page: Page, email: string): Promise<void> {
  await page.goto('/');
  await submitSignInCode(page, email);
  await expect(page.getByRole('tab', { name: 'Events' })).toBeVisible();
}

/** Opens the Plan of the event called `name` from the Events tab. */
export async function openEvent(page: Page, name = 'Spring Dinner'): Promise<void> {
  await page.getByRole('button', { name: `Open ${name}` }).tap();
  await expect(page.getByTestId('plan-canvas')).toBeVisible();
}

/** Writes an event, signs in as its owner and opens its Plan. */
export async function openSeededEvent(
  page: Page,
  seed: Partial<EventSeed> = {},
): Promise<{ eventId: string; owner: UserProfile }> {
  const owner = seed.owner ?? (await createAccount());
  const eventId = await writeEvent({ ...seed, owner });
  await signIn(page, owner.email);
  await openEvent(page, seed.name);
  return { eventId, owner };
}
