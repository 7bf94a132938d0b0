import type { Page } from '@playwright/test';

import { createAccount } from '@/tests/support/accounts';
import { buildSmallPlan } from '@/tests/support/exportFixtures';
import { readServerPlan } from '@/tests/support/readServerPlan';

import {
  closeSheet,
  getChangedTables,
  moveGuestBySearch,
  searchForGuest,
  signInToDayOfMode,
  toggleDayOfMode,
} from './support/dayOf';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { tapForDownload, tapForPdf } from './support/pdf';
import { openSeededEvent } from './support/session';

/** Opens day-of mode for the owner and another member, after the owner's first export. */
async function openExportedEvent(
  ownerPage: Page,
  memberPage: Page,
  roleKey: 'collaborators' | 'viewers',
): Promise<void> {
  const member = await createAccount();
  await openSeededEvent(ownerPage, { seatingPlan: buildSmallPlan(), [roleKey]: [member] });
  await toggleDayOfMode(ownerPage);
  await tapForDownload(getButton(ownerPage, 'Send plan'));
  await signInToDayOfMode(memberPage, member.email);
  await expect(getButton(memberPage, 'No changes')).toBeVisible();
}

async function checkInGuest(page: Page, name: string): Promise<void> {
  await searchForGuest(page, name);
  await page.getByRole('checkbox', { name: `Check in ${name}` }).tap();
  await closeSheet(page, 'Find a guest');
}

test('an update lists the changes and clears the markers for every member', async ({
  page,
  openSecondDevice,
}) => {
  const memberPage = await openSecondDevice();
  await openExportedEvent(page, memberPage, 'collaborators');
  await moveGuestBySearch(page, 'Ann Lind', 'Table 3');
  await expect(getChangedTables(memberPage)).toHaveCount(2);

  const [firstPage] = await tapForPdf(getButton(memberPage, 'Send update'));

  expect(firstPage).toContain('Ann Lind: Table 2 → Table 3');
  await expect(getChangedTables(memberPage)).toHaveCount(0);
  await expect(getChangedTables(page)).toHaveCount(0);
});

test('a viewer’s update clears only their own markers', async ({ page, openSecondDevice }) => {
  const viewerPage = await openSecondDevice();
  await openExportedEvent(page, viewerPage, 'viewers');
  await moveGuestBySearch(page, 'Ann Lind', 'Table 3');
  await expect(getChangedTables(viewerPage)).toHaveCount(2);

  await tapForDownload(getButton(viewerPage, 'Send update'));

  await expect(getChangedTables(viewerPage)).toHaveCount(0);
  // A later round trip through the server shows that no snapshot is still in transit.
  await checkInGuest(page, 'Bo Lind');
  await expect(viewerPage.getByText('1 of 7 arrived')).toBeVisible();
  await expect(getChangedTables(page)).toHaveCount(2);
});

test('a check-in updates the arrived count on another phone and marks no table', async ({
  page,
  openSecondDevice,
}) => {
  const memberPage = await openSecondDevice();
  await openExportedEvent(page, memberPage, 'collaborators');

  await checkInGuest(memberPage, 'Ann Lind');

  await expect(page.getByText('Day-of mode · 1 of 7 arrived')).toBeVisible();
  await expect(getChangedTables(page)).toHaveCount(0);
});

test('an offline move that arrives after another member’s export is marked', async ({
  page,
  openSecondDevice,
}) => {
  const memberPage = await openSecondDevice();
  await openExportedEvent(page, memberPage, 'collaborators');
  await memberPage.context().setOffline(true);
  await moveGuestBySearch(memberPage, 'Ann Lind', 'Table 3');
  await tapForDownload(getButton(page, 'Send update'));

  await memberPage.context().setOffline(false);

  await expect(getButton(page, '1 change')).toBeVisible();
  await expect(getChangedTables(page)).toHaveCount(2);
});

test('a walk-in is added, checked in and seated', async ({ page }) => {
  const { eventId } = await openSeededEvent(page, { seatingPlan: buildSmallPlan() });
  await toggleDayOfMode(page);

  await searchForGuest(page, 'Zoe Quinn');
  await getButton(page, 'Add a walk-in').tap();
  await getButton(page, 'Add and choose a table').tap();
  await getButton(page.getByRole('dialog'), /^Table 3,/).tap();

  await expect(page.getByRole('dialog', { name: 'Zoe Quinn' })).toContainText('Table 3');
  await expect
    .poll(async () => Object.values((await readServerPlan(eventId)).guests))
    .toContainEqual(
      expect.objectContaining({ lastName: 'Quinn', tableId: 'table-3', isCheckedIn: true }),
    );
});
