import type { Page } from '@playwright/test';
import { range } from 'es-toolkit';

import { getEmulatorAdmin } from '@/dev/backend/emulatorAdmin';
import { buildSamplePlan } from '@/dev/seed/buildSamplePlan';
import { DINNER } from '@/dev/seed/dinner';
import { writeEvent } from '@/dev/seed/writeEvent';
import {
  getEventRef,
  getMembersRef,
  getProfileRef,
  queryMemberEvents,
} from '@/functions/src/documents';
import { createAccount, createUniqueEmail } from '@/tests/support/accounts';
import { buildGuest, buildSeatingPlan } from '@/tests/support/builders';
import { buildNameCsv } from '@/tests/support/importFiles';
import { readServerPlan } from '@/tests/support/readServerPlan';

import { createEvent, openTab, setFakeSetting, signUp, submitGuestName } from './support/account';
import { expect, test } from './support/fixtures';
import { openGuestsTab } from './support/guests';
import { chooseCsvFile } from './support/import';
import { getButton, getTextbox } from './support/locators';
import { openSeededEvent, signIn } from './support/session';

/** Opens the Guests tab of a free account's event, and returns the event's id. */
async function openFreeEvent(page: Page, guestCount: number): Promise<string> {
  return openGuestsTab(page, {
    owner: await createAccount({ plan: 'free' }),
    seatingPlan: buildSeatingPlan({ guests: range(guestCount).map(() => buildGuest()) }),
  });
}

async function upgradeFromPrompt(page: Page): Promise<void> {
  await getButton(page, 'See Pro').tap();
  await getButton(page, 'Upgrade to Pro').tap();
  await expect(page.getByText('You’re on Pro')).toBeVisible();
  await getButton(page, 'Keep planning').tap();
}

async function countServerGuests(eventId: string): Promise<number> {
  return Object.keys((await readServerPlan(eventId)).guests).length;
}

test('a free user is stopped at the second event, upgrades and creates it', async ({ page }) => {
  const owner = await createAccount({ plan: 'free' });
  await writeEvent({ owner });
  await signIn(page, owner.email);

  await getButton(page, 'New event').tap();
  await expect(page.getByText('The free plan includes one event')).toBeVisible();
  await upgradeFromPrompt(page);
  await createEvent(page, 'Harbor Gala');

  await expect.poll(async () => (await queryMemberEvents(owner.id).get()).size).toBe(2);
});

test('a free user is stopped at the 31st guest, upgrades and adds the typed name', async ({
  page,
}) => {
  const eventId = await openFreeEvent(page, 30);

  await getButton(page, 'Add guest').tap();
  await submitGuestName(page, 'Zuri');
  await expect(page.getByRole('alertdialog')).toContainText('The free plan includes 30 guests');
  await upgradeFromPrompt(page);
  await expect(getTextbox(page, 'First name')).toHaveValue('Zuri');
  await getButton(page, 'Add and next').tap();

  await expect.poll(() => countServerGuests(eventId)).toBe(31);
});

test('an import is cut off at the free limit, with a message before and after', async ({
  page,
}) => {
  const eventId = await openFreeEvent(page, 25);
  await getButton(page, 'Import guests').tap();
  await chooseCsvFile(page, buildNameCsv(12));

  await getButton(page, /^Preview/).tap();
  await expect(page.getByText('Only 5 more guests fit on the free plan')).toBeVisible();
  await getButton(page, 'Add 5 guests').tap();

  await expect(page.getByText('5 added, 7 left out by the free limit')).toBeVisible();
  await expect.poll(() => countServerGuests(eventId)).toBe(30);
});

test('restoring an earlier purchase records Pro on the server', async ({ page }) => {
  const account = await createAccount({ plan: 'free' });
  await signIn(page, account.email);
  await setFakeSetting(page, 'purchasedPlan', 'pro');
  await openTab(page, 'Settings');

  await getButton(page, 'Restore purchase').tap();

  await expect(page.getByText('Sitwell Pro')).toBeVisible();
  expect((await getProfileRef(account.id).get()).get('plan')).toBe('pro');
});

test('deleting the account leaves nothing on the server or the device', async ({ page }) => {
  const [owner, planner] = await Promise.all([
    createAccount(),
    createAccount({ displayName: 'Odile Garnier' }),
  ]);
  const sharedEventId = await writeEvent({
    owner: planner,
    collaborators: [owner],
    name: 'Harbor Gala',
  });
  const { eventId } = await openSeededEvent(page, {
    owner,
    viewers: [planner],
    seatingPlan: buildSamplePlan(DINNER),
  });
  await getButton(page, 'Table').tap();
  await getButton(page, 'Back').tap();
  await openTab(page, 'Settings');
  await getButton(page, 'Delete account').tap();
  await expect(page.getByText('Odile Garnier will lose access')).toBeVisible();

  await getTextbox(page, 'Type DELETE to confirm').fill('DELETE');
  await getButton(page, 'Delete my account').tap();

  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await expect(getButton(page, 'Email me a code')).toBeVisible();
  await expect(page.getByRole('alertdialog')).toBeHidden();
  for (const documentRef of [getProfileRef(owner.id), getEventRef(eventId)]) {
    expect((await documentRef.get()).exists).toBe(false);
    expect(await documentRef.listCollections()).toEqual([]);
  }
  expect((await queryMemberEvents(owner.id).get()).size).toBe(0);
  expect((await getMembersRef(sharedEventId).listDocuments()).map(({ id }) => id)).toEqual([
    planner.id,
  ]);
  await expect(getEmulatorAdmin().auth.getUser(owner.id)).rejects.toThrow('no user record');
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(
    new RegExp(`${owner.id}|${owner.email}|${eventId}`),
  );
});

test('the same address reaches the same account by provider and by code', async ({
  page,
  openSecondDevice,
}) => {
  const email = createUniqueEmail();
  await signUp(page, email, 'Noor Haver');
  await createEvent(page, 'Spring Dinner');

  const secondPage = await openSecondDevice();
  await secondPage.goto('/');
  await setFakeSetting(secondPage, 'providerEmail', email);
  await getButton(secondPage, 'Continue with Google').tap();

  await expect(secondPage.getByRole('heading', { name: 'Noor' })).toBeVisible();
  await expect(getButton(secondPage, /^Open Spring Dinner.*owner/)).toBeVisible();
});
