import type { Page, Response } from '@playwright/test';

import { createAccount } from '@/tests/support/accounts';
import { buildGuest, buildSeatingPlan, buildTable } from '@/tests/support/builders';
import { readServerPlan } from '@/tests/support/readServerPlan';

import { createEvent } from './support/account';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { dragFromDrawer, getDrawerRow, getSeat, getTable, openDrawer } from './support/plan';
import { openEvent, openSeededEvent, signIn } from './support/session';

const seatingPlan = buildSeatingPlan({
  tables: [buildTable({ id: 'table-1' })],
  guests: ['Ann', 'Bo', 'Cy'].map((firstName) => buildGuest({ id: firstName, firstName })),
});

async function goOffline(page: Page): Promise<void> {
  await page.context().setOffline(true);
  await expect(getBanner(page)).toContainText('You’re offline.');
}

function getBanner(page: Page) {
  return page.getByRole('status').filter({ hasText: 'will sync later' });
}

async function seatGuest(page: Page, name: string, seatNumber: number): Promise<void> {
  await dragFromDrawer(page, name, getSeat(page, 'Table 1', seatNumber));
  await expect(getSeat(page, 'Table 1', seatNumber)).toHaveAccessibleName(new RegExp(name));
}

/** Records the app's own files, which a phone has installed, and returns an offline reload. */
function prepareOfflineReload(page: Page, baseURL = ''): () => Promise<void> {
  const fileByUrl = new Map<string, Promise<{ body: Buffer; contentType?: string }>>();

  async function readFile(response: Response) {
    return { body: await response.body(), contentType: response.headers()['content-type'] };
  }

  page.on('response', (response) => {
    const url = response.url();
    if (url.startsWith(baseURL) && !fileByUrl.has(url)) fileByUrl.set(url, readFile(response));
  });
  return async () => {
    // Chromium treats a fulfilled page as public, and the emulators are on loopback.
    await page.context().grantPermissions(['local-network-access']);
    await page.route(
      ({ href }) => fileByUrl.has(href),
      async (route) => route.fulfill(await fileByUrl.get(route.request().url())),
    );
    await page.reload();
  };
}

test('guests seated offline sync after reconnecting', async ({ page }) => {
  const { eventId } = await openSeededEvent(page, { seatingPlan });
  await goOffline(page);
  await openDrawer(page);
  await seatGuest(page, 'Ann Lind', 1);
  await seatGuest(page, 'Bo Lind', 7);
  await seatGuest(page, 'Cy Lind', 8);
  await expect(getBanner(page)).toContainText('You’re offline. 3 changes will sync later.');

  await page.context().setOffline(false);

  await expect(page.getByText('3 of 3 seated · Saved')).toBeVisible();
  await expect(getBanner(page)).toBeHidden();
  expect((await readServerPlan(eventId)).guests).toMatchObject({
    Ann: { seatIndex: 0 },
    Bo: { seatIndex: 6 },
    Cy: { seatIndex: 7 },
  });
});

test('an offline start opens the stored plan with its unsent change', async ({ page, baseURL }) => {
  const reloadOffline = prepareOfflineReload(page, baseURL);
  await openSeededEvent(page, { seatingPlan });
  await goOffline(page);
  await openDrawer(page);
  await seatGuest(page, 'Ann Lind', 1);

  await reloadOffline();
  await openEvent(page);

  await expect(getSeat(page, 'Table 1', 1)).toHaveAccessibleName(/Ann Lind/);
  await expect(getBanner(page)).toContainText('1 change will sync later.');
  await page.context().setOffline(false);
  await expect(page.getByText('1 of 3 seated · Saved')).toBeVisible();
});

test('an event created offline reaches a second device', async ({ page, openSecondDevice }) => {
  const { email } = await createAccount({ plan: 'free' });
  await signIn(page, email);
  await goOffline(page);
  await createEvent(page, 'Garden Party');
  await getButton(page, 'Table').tap();
  await expect(getBanner(page)).toContainText('2 changes will sync later.');

  await page.context().setOffline(false);

  const secondPage = await openSecondDevice();
  await signIn(secondPage, email);
  await openEvent(secondPage, 'Garden Party');
  await expect(getTable(secondPage, 'Table 1')).toBeVisible();
});

test('the second person to take a seat is told, and their guest is unseated', async ({
  page,
  openSecondDevice,
}) => {
  const collaborator = await createAccount({ displayName: 'Jonas Berg' });
  await openSeededEvent(page, { seatingPlan, collaborators: [collaborator] });
  await goOffline(page);
  await openDrawer(page);
  await seatGuest(page, 'Ann Lind', 1);
  const collaboratorPage = await openSecondDevice();
  await signIn(collaboratorPage, collaborator.email);
  await openEvent(collaboratorPage);
  await openDrawer(collaboratorPage);
  await seatGuest(collaboratorPage, 'Bo Lind', 1);
  await expect(collaboratorPage.getByText('1 of 3 seated · Saved')).toBeVisible();

  await page.context().setOffline(false);

  await expect(page.getByText(/Seat taken.*Ann Lind was unseated/)).toBeVisible();
  await expect(getSeat(page, 'Table 1', 1)).toHaveAccessibleName(/Bo Lind/);
  await expect(getDrawerRow(page, 'Ann Lind')).toBeVisible();
});
