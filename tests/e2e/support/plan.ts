import { expect, type Locator, type Page } from '@playwright/test';
import { escapeRegExp } from 'es-toolkit';

import { getButton } from './locators';
import { type ActiveTouch, getCenter, startTouch, type TouchTarget } from './touch';

function getButtonByPrefix(scope: Locator, prefix: string): Locator {
  return scope.getByRole('button', { name: new RegExp(`^${escapeRegExp(prefix)}(,|$)`) });
}

/** Its accessible name is like "Table 6, 6 of 8 seats filled". */
export function getTable(page: Page, tableName: string): Locator {
  return getButtonByPrefix(page.getByTestId('plan-canvas'), tableName);
}

/**
 * Exists only when zoomed in, as a plan of one table is at first. `seatNumber` counts from 1. Its
 * accessible name is like "Seat 1 at Table 6, Ann Lind" or "Seat 2 at Table 6, free".
 */
export function getSeat(page: Page, tableName: string, seatNumber: number): Locator {
  return getButtonByPrefix(page.getByTestId('plan-canvas'), `Seat ${seatNumber} at ${tableName}`);
}

export function getDrawer(page: Page): Locator {
  return page.getByTestId('guest-drawer');
}

/** Returns the row of the guest or party called `name`. */
export function getDrawerRow(page: Page, name: string): Locator {
  return getButtonByPrefix(getDrawer(page), name);
}

export async function openDrawer(page: Page): Promise<void> {
  await getButton(page, /^([\d,]+ unseated|All seated)$/).tap();
  await expect(getDrawer(page)).toBeInViewport({ ratio: 0.99 });
}

export async function closeDrawer(page: Page): Promise<void> {
  await getButton(page, 'Close unseated guests').tap();
  await expect(getDrawer(page)).toBeHidden();
}

/**
 * Returns the sheet called `name` once it has opened. Before its animation it rests off screen,
 * which Playwright takes for a stable position.
 */
export async function waitForSheet(page: Page, name: string): Promise<Locator> {
  const sheet = page.getByRole('dialog', { name });
  await expect(getButton(sheet, 'Close')).toBeInViewport();
  await getCenter(getButton(sheet, 'Close'));
  return sheet;
}

export async function openPlanMenu(page: Page): Promise<void> {
  await getButton(page, 'More').tap();
  await waitForSheet(page, 'Plan options');
}

/** Zooms in on a table, so that its seats exist. */
export async function zoomToTable(page: Page, tableName: string): Promise<void> {
  await openPlanMenu(page);
  await getButton(page, 'Go to a table').tap();
  await page.getByRole('textbox', { name: 'Search tables' }).fill(tableName);
  await getButtonByPrefix(page.getByRole('dialog'), tableName).tap();
  await expect(getSeat(page, tableName, 1)).toBeInViewport();
}

/** Lifts a guest or party from the open drawer and keeps the touch active. */
export async function startDrawerDrag(page: Page, name: string): Promise<ActiveTouch> {
  const touch = await startTouch(page, getDrawerRow(page, name));
  // A movement that starts vertically scrolls the list instead.
  await touch.moveBy({ x: -48, y: 0 });
  return touch;
}

/** Drags a guest or party from the open drawer onto `target`. */
export async function dragFromDrawer(page: Page, name: string, target: TouchTarget): Promise<void> {
  const touch = await startDrawerDrag(page, name);
  await touch.moveTo(target);
  await touch.release();
}
