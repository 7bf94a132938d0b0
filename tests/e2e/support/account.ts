import { expect, type Page } from '@playwright/test';

import type { FakeSettings } from '@/dev/fakes/fakeSettings';

import { getButton } from './locators';
import { submitSignInCode } from './session';

/** Chooses the result of a fake on a loaded page. */
export async function setFakeSetting<Name extends keyof FakeSettings>(
  page: Page,
  name: Name,
  value: FakeSettings[Name],
): Promise<void> {
  const item: { key: string; value: string } = { key: `fake.${name}`, value };
  await page.evaluate(({ key, value }) => localStorage.setItem(key, value), item);
}

export async function openTab(page: Page, name: 'Events' | 'Guests' | 'Settings'): Promise<void> {
  await page.getByRole('tab', { name }).tap();
}

/** Completes the step that follows a new user's first sign-in. */
export async function submitDisplayName(page: Page, displayName: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Your name' }).fill(displayName);
  await getButton(page, 'Continue').tap();
}

/** Loads the app and creates an account for the unused address `email`. */
export async function signUp(page: Page, email: string, displayName: string): Promise<void> {
  await page.goto('/');
  await submitSignInCode(page, email);
  await submitDisplayName(page, displayName);
}

/** Creates an event from the Events tab and waits for its Plan. */
export async function createEvent(page: Page, name: string): Promise<void> {
  await getButton(page, 'New event').tap();
  await page.getByRole('textbox', { name: 'Event name' }).fill(name);
  await getButton(page, 'Create event').tap();
  await expect(page.getByTestId('plan-canvas')).toBeVisible();
}

export async function chooseEventOption(
  page: Page,
  eventName: string,
  option: string,
): Promise<void> {
  await getButton(page, `Options for ${eventName}`).tap();
  await getButton(page, option).tap();
}

/** Submits one guest in the open form for typing guests. */
export async function submitGuestName(page: Page, firstName: string): Promise<void> {
  await page.getByRole('textbox', { name: 'First name' }).fill(firstName);
  await getButton(page, 'Add and next').tap();
}
