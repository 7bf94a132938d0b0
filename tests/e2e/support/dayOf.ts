import { expect, type Locator, type Page } from '@playwright/test';

import { getButton } from './locators';
import { openPlanMenu } from './plan';
import { openEvent, signIn } from './session';

export async function toggleDayOfMode(page: Page): Promise<void> {
  await openPlanMenu(page);
  await page.getByRole('switch', { name: 'Day-of mode' }).tap();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function signInToDayOfMode(page: Page, email: string): Promise<void> {
  await signIn(page, email);
  await openEvent(page);
  await toggleDayOfMode(page);
}

export function getChangedTables(page: Page): Locator {
  return getButton(page.getByTestId('plan-canvas'), /, changed$/);
}

export async function searchForGuest(page: Page, query: string): Promise<void> {
  await getButton(page, 'Find a guest’s table').tap();
  await page.getByRole('textbox', { name: 'Guest’s name' }).fill(query);
}

export async function closeSheet(page: Page, title: string): Promise<void> {
  const sheet = page.getByRole('dialog', { name: title });
  await getButton(sheet, 'Close').tap();
  await expect(sheet).toBeHidden();
}

/** Moves a guest through the day-of search and returns to the Plan. */
export async function moveGuestBySearch(
  page: Page,
  name: string,
  tableName: string,
): Promise<void> {
  const sheet = page.getByRole('dialog');
  await searchForGuest(page, name);
  await getButton(sheet, new RegExp(`^${name},`)).tap();
  await getButton(sheet, 'Move').tap();
  await getButton(sheet, new RegExp(`^${tableName},`)).tap();
  await closeSheet(page, 'Find a guest');
}
