import type { Page } from '@playwright/test';

import { getSeatingCounts } from '@/lib/seating/queries';
import { buildNameCsv, readImportFixture } from '@/tests/support/importFiles';
import { readServerPlan } from '@/tests/support/readServerPlan';

import { setFakeSetting } from './support/account';
import { expect, test } from './support/fixtures';
import { chooseCsvFile, openImport } from './support/import';
import { getButton } from './support/locators';
import { openSeededEvent } from './support/session';

let eventId: string;

test.beforeEach(async ({ page }) => {
  ({ eventId } = await openSeededEvent(page));
  await openImport(page);
});

async function previewAndAdd(page: Page): Promise<void> {
  await getButton(page, /^Preview \d/).tap();
  await getButton(page, /^Add \d+ guest/).tap();
}

async function readServerCounts() {
  return getSeatingCounts(await readServerPlan(eventId));
}

async function readServerSources() {
  return Object.values((await readServerPlan(eventId)).guests).map(({ source }) => source);
}

test('a CSV with a blank row and a duplicate adds 8 and skips 2', async ({ page }) => {
  await chooseCsvFile(page, readImportFixture('blank-row-and-duplicate.csv'));
  await previewAndAdd(page);

  await expect(page.getByText('8 added, 2 skipped', { exact: true })).toBeVisible();
  await expect.poll(readServerCounts).toMatchObject({ guestCount: 8 });
});

test('denied contacts permission shows an explanation with a working settings link', async ({
  page,
}) => {
  await setFakeSetting(page, 'contactsAccess', 'denied');
  await getButton(page, /^Phone contacts/).tap();
  await expect(page.getByText('Sitwell can’t see your contacts')).toBeVisible();

  page.once('dialog', (dialog) => dialog.accept());
  await getButton(page, 'Open settings').tap();

  await expect(page.getByRole('textbox', { name: 'Search contacts' })).toBeVisible();
});

test('phone contacts are explained, requested, searched and added', async ({ page }) => {
  page.once('dialog', (dialog) => dialog.accept());
  await getButton(page, /^Phone contacts/).tap();
  await getButton(page, 'Continue').tap();
  await page.getByRole('checkbox', { name: 'Ann Lind' }).tap();
  await page.getByRole('textbox', { name: 'Search contacts' }).fill('elodie san');
  await page.getByRole('checkbox', { name: 'Élodie Santi' }).tap();
  await previewAndAdd(page);

  await expect(page.getByText('2 added')).toBeVisible();
  await expect.poll(readServerSources).toEqual(['phone', 'phone']);
});

test('a group of online contacts is added at once', async ({ page }) => {
  await getButton(page, /^Online contacts/).tap();
  await getButton(page, 'Connect Google').tap();
  await page.getByRole('checkbox', { name: 'Family', exact: true }).tap();
  await getButton(page, 'Select all').tap();
  await previewAndAdd(page);

  await expect(page.getByText('12 added')).toBeVisible();
  await expect.poll(readServerSources).toEqual(Array(12).fill('online'));
});

test('a list pasted offline reaches the server after reconnecting', async ({ page, context }) => {
  await context.setOffline(true);
  await getButton(page, /^Paste a list/).tap();
  await page.getByRole('textbox', { name: 'Guest list' }).fill('Ann & Bo Lind\nCelia Marsh +1');
  await getButton(page, 'Continue').tap();
  await getButton(page, 'Add 4 guests').tap();
  await expect(page.getByText('4 added')).toBeVisible();

  await context.setOffline(false);

  await expect.poll(readServerCounts, { timeout: 30_000 }).toMatchObject({ guestCount: 4 });
});

test('one undo removes an import with its tables and seats', async ({ page }) => {
  await chooseCsvFile(page, readImportFixture('german-windows-1252-semicolon.csv'));
  await page.getByRole('radio', { name: /Western$/ }).tap();
  await previewAndAdd(page);
  await expect
    .poll(readServerCounts)
    .toMatchObject({ guestCount: 7, seatedCount: 5, tableCount: 2 });

  await getButton(page, 'Back').tap();
  await getButton(page, 'Undo').tap();

  await expect.poll(readServerCounts).toMatchObject({ guestCount: 0, tableCount: 0 });
});

test('a long import shows its progress until every guest is saved', async ({ page }) => {
  await chooseCsvFile(page, buildNameCsv(320));
  await previewAndAdd(page);

  await expect(page.getByRole('progressbar', { name: 'Saving guests' })).toBeVisible();
  await expect(page.getByText('320 added')).toBeVisible({ timeout: 45_000 });
  expect(await readServerCounts()).toMatchObject({ guestCount: 320 });
});
