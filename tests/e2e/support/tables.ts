import { type Locator, type Page } from '@playwright/test';

import { getButton } from './locators';
import { getTable, openPlanMenu, waitForSheet } from './plan';
import { type ActiveTouch, startTouch, type TouchTarget } from './touch';

/** Chromium treats an earlier release as a fling, and ignores the tap that follows one. */
const FLING_TIMEOUT_MS = 200;

export async function releaseWithoutFling(page: Page, touch: ActiveTouch): Promise<void> {
  await page.waitForTimeout(FLING_TIMEOUT_MS);
  await touch.release();
}

export async function dragWithoutFling(
  page: Page,
  source: TouchTarget,
  target: TouchTarget,
): Promise<void> {
  const touch = await startTouch(page, source);
  await touch.moveTo(target);
  await releaseWithoutFling(page, touch);
}

/** Taps a table or floor object on the canvas, and returns its sheet once that has stopped moving. */
export async function openItemSheet(page: Page, name: string): Promise<Locator> {
  await getTable(page, name).tap();
  return waitForSheet(page, name);
}

export async function openRoomSheet(page: Page): Promise<void> {
  await openPlanMenu(page);
  await getButton(page, /^Add to the room/).tap();
}
