import type { Locator, Page } from '@playwright/test';

import { writeEvent } from '@/dev/seed/writeEvent';
import { formatGuestName } from '@/lib/seating/names';
import { getSortedGuests } from '@/lib/seating/queries';
import { createAccount } from '@/tests/support/accounts';
import { buildGuest, buildSeatingPlan } from '@/tests/support/builders';
import { GUEST_LIST_PLAN } from '@/tests/support/guestListPlan';
import { readServerPlan } from '@/tests/support/readServerPlan';

import { openTab } from './support/account';
import { expect, test } from './support/fixtures';
import { openGuestsTab } from './support/guests';
import { getButton, getCheckbox, getTextbox } from './support/locators';
import { openSeededEvent } from './support/session';
import { longPress } from './support/touch';

function getGuestRows(page: Page): Locator {
  return getButton(page, /, (Unseated|Declined|Seat \d+)/);
}

test('tagging two guests "Vegan" and filtering by it lists exactly those two', async ({ page }) => {
  const eventId = await openGuestsTab(page, {
    seatingPlan: { ...GUEST_LIST_PLAN, tags: {}, guestTags: {} },
  });

  await longPress(page, getButton(page, /^Ann Lind/));
  await getCheckbox(page, /^Ivan Kole/).tap();
  await getButton(page, 'Tag').tap();
  await getButton(page, 'Add tag Vegan').tap();
  await getButton(page, 'Done').tap();
  await getCheckbox(page, 'Vegan 2').tap();

  await expect(getGuestRows(page)).toHaveCount(2);
  await expect(getButton(page, /^Ann Lind/).getByText('Vegan')).toBeVisible();
  await expect(getButton(page, /^Ivan Kole/).getByText('Vegan')).toBeVisible();
  await expect
    .poll(async () => Object.values((await readServerPlan(eventId)).guestTags))
    .toMatchObject([{ guestId: 'ann' }, { guestId: 'ivan' }]);
});

test('guests are typed in one after another with the keyboard alone', async ({ page }) => {
  const eventId = await openGuestsTab(page);
  const names = ['June Abara', 'Ivan Kole', 'Ann Lind'];
  await getButton(page, 'Type names').tap();

  for (const name of names) {
    await expect(getTextbox(page, 'First name')).toBeFocused();
    await page.keyboard.type(`${name.split(' ')[0]}\n`);
    await expect(getTextbox(page, 'Last name')).toBeFocused();
    await page.keyboard.type(`${name.split(' ')[1]}\n`);
    await expect(page.getByText(`${name} added`)).toBeVisible();
  }
  await getButton(page, 'Done').tap();

  await expect(getGuestRows(page)).toHaveCount(names.length);
  await expect
    .poll(async () => getSortedGuests(await readServerPlan(eventId)).map(formatGuestName))
    .toEqual(names);
});

test('a party found by search is seated from the list', async ({ page }) => {
  const eventId = await openGuestsTab(page, { seatingPlan: GUEST_LIST_PLAN });

  await getTextbox(page, /^Search/).fill('college');
  await getButton(page, 'Select').tap();
  await getButton(page, 'Select all').tap();
  await getButton(page, 'Seat').tap();
  await getButton(page, 'Table 6, 2 free').tap();

  await expect(getButton(page, /^Ivan Kole, Table 6, Seat 4/)).toBeVisible();
  await expect
    .poll(async () => (await readServerPlan(eventId)).guests)
    .toMatchObject({
      zoe: { tableId: 'table6', seatIndex: 1 },
      ivan: { tableId: 'table6', seatIndex: 3 },
    });
});

test('undoing a deletion restores the guest with their seat and tags', async ({ page }) => {
  const eventId = await openGuestsTab(page, { seatingPlan: GUEST_LIST_PLAN });
  await getButton(page, /^Ann Lind/).tap();
  await getButton(page, 'Delete guest').tap();
  await getButton(page, 'Delete').tap();
  await expect.poll(async () => (await readServerPlan(eventId)).guests.ann).toBeUndefined();

  await getButton(page, 'More').tap();
  await getButton(page.getByRole('dialog'), /^Undo/).tap();

  await expect(getButton(page, 'Ann Lind, Table 6, Seat 1, Lind family, Vegan')).toBeVisible();
  await expect
    .poll(() => readServerPlan(eventId))
    .toMatchObject({
      guests: { ann: { tableId: 'table6', seatIndex: 0 } },
      guestTags: { ann_vegan: { tagId: 'vegan' } },
    });
});

test('the switcher shows only the guests of the chosen event', async ({ page }) => {
  const owner = await createAccount();
  const guests = [buildGuest({ firstName: 'June', lastName: 'Abara' })];
  await writeEvent({ owner, name: 'Harbor Gala', seatingPlan: buildSeatingPlan({ guests }) });
  await openSeededEvent(page, { owner, seatingPlan: GUEST_LIST_PLAN });
  await getButton(page, 'Back').tap();
  await openTab(page, 'Guests');

  await getButton(page, /Spring Dinner, switch event/).tap();
  await page.getByRole('radio', { name: 'Harbor Gala' }).tap();

  await expect(getGuestRows(page)).toHaveText([/June Abara/]);
});

test('"Show on plan" returns to the Plan below the guest list', async ({ page }) => {
  await openSeededEvent(page, { seatingPlan: GUEST_LIST_PLAN });
  await getButton(page, 'Guests').tap();
  await getButton(page, /^Celia Marsh, Table 16/).tap();

  await getButton(page, 'Show on plan').tap();

  await expect(page.getByTestId('plan-canvas').getByText('Celia M.')).toBeInViewport();
});
