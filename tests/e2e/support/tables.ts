import { expect, type Locator, type Page } from '@playwright/test';

import { getButton } from './locators';
import { getTable } from './plan';
import { startTouch, type TouchTarget } from './touch';

/** Chromium treats an earlier release as a fling, and ignores the tap that follows one. */
export const FLING_TIMEOUT_MS = 200;

export async function dragWithoutFling(
  page: Page,
  source: TouchTarget,
  target: TouchTarget,
): Promise<void> {
  const touch = await startTouch(page, source);
  await touch.moveTo(target);
  await page.waitForTimeout(FLING_TIMEOUT_MS);
  await touch.release();
}

/** Taps a table or floor object on the canvas, and returns its sheet once that has stopped moving. */
export async function openItemSheet(page: Page, name: string): Promise<Locator> {
  await getTable(page, name).tap();
  const sheet = page.getByRole('dialog', { name });
  await expect(getButton(sheet, 'Close')).toBeInViewport();
  await getButton(sheet, 'Close').tap({ trial: true });
  return sheet;
}

export async function openRoomSheet(page: Page): Promise<void> {
  await getButton(page, 'More').tap();
  await getButton(page, /^Add to the room/).tap();
}
