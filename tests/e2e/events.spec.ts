import type { Page } from '@playwright/test';

import { buildSamplePlan } from '@/dev/seed/buildSamplePlan';
import { WEDDING } from '@/dev/seed/wedding';
import { writeEvent } from '@/dev/seed/writeEvent';
import { getEventRef, queryMemberEvents } from '@/functions/src/documents';
import { formatGuestName } from '@/lib/seating/names';
import { getGuestTags, getSortedGuests } from '@/lib/seating/queries';
import { createAccount, createUniqueEmail } from '@/tests/support/accounts';
import { buildGuest, buildSeatingPlan, buildTable } from '@/tests/support/builders';
import { readServerPlan } from '@/tests/support/readServerPlan';
import type { SeatingPlan } from '@/types/seatingPlan';

import {
  chooseEventOption,
  createEvent,
  openTab,
  signUp,
  submitGuestName,
} from './support/account';
import { expect, test } from './support/fixtures';
import { getButton, getTextbox } from './support/locators';
import { dragFromDrawer, getSeat, getTable, openDrawer, zoomToTable } from './support/plan';
import { openEvent, signIn } from './support/session';

function buildNamedPlan(label: string, firstName: string): SeatingPlan {
  return buildSeatingPlan({
    tables: [buildTable({ label, number: null })],
    guests: [buildGuest({ firstName })],
  });
}

/** Returns each guest's name, seat and tags, without record ids. */
function describeSeating(seatingPlan: SeatingPlan): unknown[] {
  return getSortedGuests(seatingPlan).map((guest) => [
    formatGuestName(guest),
    seatingPlan.tables[guest.tableId ?? '']?.label,
    guest.seatIndex,
    getGuestTags(seatingPlan, guest.id).map(({ name }) => name),
  ]);
}

async function expectSeatedDinner(page: Page): Promise<void> {
  await expect(getButton(page, /^Open Spring Dinner, 2 of 2 seated/)).toBeVisible();
  await openEvent(page);
  await expect(getButton(page, /^Table \d, \d of 8 seats filled/)).toHaveCount(5);
  await zoomToTable(page, 'Table 1');
  await expect(getSeat(page, 'Table 1', 7)).toHaveAccessibleName(/Ann/);
  await expect(getSeat(page, 'Table 1', 6)).toHaveAccessibleName(/Bo/);
}

test('a new account sees the empty state, and creating an event opens an empty Plan', async ({
  page,
}) => {
  await signIn(page, (await createAccount({ plan: 'free' })).email);
  await expect(page.getByText('Create your first event')).toBeVisible();

  await createEvent(page, 'Spring Dinner');

  await expect(page.getByRole('heading', { name: 'Spring Dinner' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Your plan in three steps' })).toBeVisible();
});

test('a new user’s plan survives a reload and appears on a second device', async ({
  page,
  openSecondDevice,
}) => {
  const email = createUniqueEmail();
  await signUp(page, email, 'Noor Haver');
  await createEvent(page, 'Spring Dinner');

  await getButton(page, 'Add tables').tap();
  await getTextbox(page, 'Tables').fill('5');
  await getButton(page, 'Add 5 tables').tap();
  await getButton(page, 'Type names').tap();
  for (const firstName of ['Ann', 'Bo']) {
    await submitGuestName(page, firstName);
    await expect(page.getByText(`${firstName} added`)).toBeVisible();
  }
  await getButton(page, 'Done').tap();
  await zoomToTable(page, 'Table 1');
  await openDrawer(page);
  await dragFromDrawer(page, 'Ann', getSeat(page, 'Table 1', 7));
  await expect(page.getByText('1 of 2 seated · Saved')).toBeVisible();
  await dragFromDrawer(page, 'Bo', getSeat(page, 'Table 1', 6));
  await expect(page.getByText('2 of 2 seated · Saved')).toBeVisible();

  await page.reload();
  await expectSeatedDinner(page);
  const secondPage = await openSecondDevice();
  await signIn(secondPage, email);
  await expectSeatedDinner(secondPage);
});

test('switching events shows only the opened event’s tables and guests', async ({ page }) => {
  const owner = await createAccount();
  await writeEvent({ owner, seatingPlan: buildNamedPlan('Garden', 'Ann') });
  await writeEvent({ owner, name: 'Harbor Gala', seatingPlan: buildNamedPlan('Terrace', 'Bo') });
  await signIn(page, owner.email);
  await openEvent(page);
  await expect(getTable(page, 'Garden')).toBeVisible();
  await getButton(page, 'Back').tap();

  await openEvent(page, 'Harbor Gala');

  await expect(getButton(page, /seats filled/)).toHaveAccessibleName(/^Terrace/);
  await getButton(page, 'Back').tap();
  await openTab(page, 'Guests');
  await expect(getButton(page, /Lind, Unseated/)).toHaveAccessibleName(/^Bo/);
});

test('undo restores a deleted event with its plan', async ({ page }) => {
  const owner = await createAccount({ plan: 'free' });
  const eventId = await writeEvent({ owner, seatingPlan: buildNamedPlan('Garden', 'Ann') });
  await signIn(page, owner.email);
  await chooseEventOption(page, 'Spring Dinner', 'Delete event');
  await getButton(page, 'Delete').tap();
  await expect(page.getByText('Create your first event')).toBeVisible();

  await getButton(page, 'Undo').tap();

  await openEvent(page);
  await expect(page.getByText('0 of 1 seated · Saved')).toBeVisible();
  expect((await getEventRef(eventId).get()).get('deleted')).toBe(false);
});

test('a deletion made offline reaches the server after reconnecting', async ({ page, context }) => {
  const owner = await createAccount();
  const eventId = await writeEvent({ owner });
  await signIn(page, owner.email);
  await chooseEventOption(page, 'Spring Dinner', 'Delete event');
  await context.setOffline(true);

  await getButton(page, 'Delete').tap();
  await expect(page.getByText('1 change will sync later')).toBeVisible();
  await context.setOffline(false);

  await expect.poll(async () => (await getEventRef(eventId).get()).get('deleted')).toBe(true);
});

test('duplicating with guests copies every seat and tag', async ({ page }) => {
  const owner = await createAccount();
  const seatingPlan = buildSamplePlan(WEDDING);
  const sourceId = await writeEvent({ owner, seatingPlan });
  await signIn(page, owner.email);

  await chooseEventOption(page, 'Spring Dinner', 'Duplicate');
  await page.getByRole('radio', { name: 'Layout and guests' }).tap();
  await getButton(page, 'Duplicate').tap();

  await expect(page.getByRole('heading', { name: 'Spring Dinner (copy)' })).toBeVisible();
  await expect(page.getByText('· Saved')).toBeVisible({ timeout: 90_000 });
  const copy = (await queryMemberEvents(owner.id).get()).docs.find(({ id }) => id !== sourceId);
  expect(describeSeating(await readServerPlan(copy!.id))).toEqual(describeSeating(seatingPlan));
});

for (const timezoneId of ['Pacific/Pago_Pago', 'Pacific/Kiritimati']) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('a date is shown and saved as the same calendar day', async ({ page }) => {
      const owner = await createAccount();
      const eventId = await writeEvent({ owner, date: '2060-06-12' });
      await signIn(page, owner.email);
      await expect(getButton(page, /^Open Spring Dinner, Saturday, June 12, 2060/)).toBeVisible();

      await chooseEventOption(page, 'Spring Dinner', 'Edit event');
      await getButton(page, 'Date, Saturday, June 12, 2060').tap();
      await getButton(page, 'Tuesday, June 1, 2060').tap();
      await getButton(page, 'Use this date').tap();
      await getButton(page, 'Save').tap();

      await expect
        .poll(async () => (await getEventRef(eventId).get()).get('date'))
        .toBe('2060-06-01');
    });
  });
}
