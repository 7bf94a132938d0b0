import { range } from 'es-toolkit';

import { FREE_GUEST_LIMIT } from '@/constants/limits';
import { getEmulatorAdmin } from '@/dev/backend/emulatorAdmin';
import { buildSamplePlan } from '@/dev/seed/buildSamplePlan';
import { WEDDING } from '@/dev/seed/wedding';
import { writeEvent } from '@/dev/seed/writeEvent';
import { openTab, submitGuestName } from '@/tests/e2e/support/account';
import { expect, test } from '@/tests/e2e/support/fixtures';
import { openGuestsTab } from '@/tests/e2e/support/guests';
import { getButton, getCheckbox, getTextbox } from '@/tests/e2e/support/locators';
import { getSeat } from '@/tests/e2e/support/plan';
import { openSeededEvent, signIn } from '@/tests/e2e/support/session';
import { getCenter } from '@/tests/e2e/support/touch';
import { createAccount } from '@/tests/support/accounts';
import {
  buildGuest,
  buildGuestTag,
  buildSeatingPlan,
  buildTable,
  buildTag,
} from '@/tests/support/builders';
import { GUEST_LIST_PLAN } from '@/tests/support/guestListPlan';

import { captureState } from './captureState';

const WEDDING_SEED = { name: 'Maya & Jonas', seatingPlan: buildSamplePlan(WEDDING) };

test('guest list', async ({ page }) => {
  await openGuestsTab(page, WEDDING_SEED);
  await expect(getButton(page, 'Select')).toBeVisible();
  await captureState(page, 'guests-list');
  for (const [name, buttonName] of Object.entries({
    filters: 'Filters',
    menu: 'More',
    switcher: /switch event/,
  })) {
    await getButton(page, buttonName).tap();
    await captureState(page, `guests-${name}`);
    await getButton(page, 'Close').tap();
  }
  await page.context().setOffline(true);
  await getTextbox(page, /^Search/).fill('Xanthe');
  await captureState(page, 'guests-no-match-offline');
});

test('bulk actions', async ({ page }) => {
  await openGuestsTab(page, WEDDING_SEED);
  await getButton(page, 'Select').tap();
  await getCheckbox(page, /, (Seat|Unseated)/)
    .nth(0)
    .tap();
  await getCheckbox(page, /, (Seat|Unseated)/)
    .nth(2)
    .tap();
  await captureState(page, 'guests-bulk-selection');
  for (const buttonName of ['Seat', 'Tag', 'Party', 'RSVP', 'More']) {
    await getButton(page, buttonName).tap();
    await captureState(page, `guests-bulk-${buttonName.toLowerCase()}`);
    await getButton(page, 'Close').tap();
  }
  await getButton(page, 'RSVP').tap();
  await page.getByRole('radio', { name: /^Declined/ }).tap();
  await captureState(page, 'guests-bulk-result');
});

test('adding guests', async ({ page }) => {
  await openGuestsTab(page, { owner: await createAccount({ plan: 'free' }) });
  await expect(getButton(page, 'Type names')).toBeVisible();
  await captureState(page, 'guests-empty');
  await getButton(page, 'Tags').tap();
  await captureState(page, 'tags-empty');
  await getButton(page, 'Back').tap();
  await getButton(page, 'Type names').tap();
  await captureState(page, 'guest-add');
  await getButton(page, 'Add and next').tap();
  await captureState(page, 'guest-add-invalid');
  await getTextbox(page, 'First name').fill('Ann');
  await getTextbox(page, 'Party').fill('Lind family');
  await getButton(page, 'Add and next').tap();
  await expect(page.getByText('Ann added')).toBeVisible();
  await getTextbox(page, 'First name').fill('Ann');
  await getButton(page, 'New tag').tap();
  await captureState(page, 'guest-add-duplicate');
});

test('a full free event without tables', async ({ page }) => {
  const guests = range(FREE_GUEST_LIMIT).map(() => buildGuest());
  const owner = await createAccount({ plan: 'free' });
  await openGuestsTab(page, { owner, seatingPlan: buildSeatingPlan({ guests }) });
  await getButton(page, /^Ann Lind/)
    .first()
    .tap();
  await getButton(page, 'Seat').tap();
  await captureState(page, 'guest-move-no-tables');
  await getButton(page, 'Close').tap();
  await getButton(page, 'Back').tap();
  await getButton(page, 'Add guest').tap();
  await submitGuestName(page, 'June');
  await captureState(page, 'guest-add-limit');
});

test('editing a guest', async ({ page }) => {
  await openGuestsTab(page, { seatingPlan: GUEST_LIST_PLAN });
  await getButton(page, /^Ann Lind/).tap();
  await captureState(page, 'guest-edit');
  await getButton(page, 'Delete guest').tap();
  await captureState(page, 'guest-delete');
  await getButton(page, 'Cancel').tap();
  await captureState(page, 'guest-edit-end', getButton(page, 'Add a plus-one'));
  await getButton(page, 'Move').tap();
  await captureState(page, 'guest-move');
  await getButton(page, 'Pick seat at Table 6').tap();
  await captureState(page, 'guest-move-seat');
});

test('a guest deleted on another device', async ({ page, openSecondDevice }) => {
  const owner = await createAccount();
  await openGuestsTab(page, { owner, seatingPlan: GUEST_LIST_PLAN });
  await getButton(page, /^Ann Lind/).tap();
  const secondPage = await openSecondDevice();
  await signIn(secondPage, owner.email);
  await openTab(secondPage, 'Guests');
  await getButton(secondPage, /^Ann Lind/).tap();
  await getButton(secondPage, 'Delete guest').tap();
  await getButton(secondPage, 'Delete').tap();
  await expect(page.getByText('This guest was deleted')).toBeVisible();
  await captureState(page, 'guest-edit-deleted');
});

test('losing the right to edit', async ({ page }) => {
  const collaborator = await createAccount();
  const eventId = await writeEvent({ owner: await createAccount(), collaborators: [collaborator] });
  await signIn(page, collaborator.email);
  await openTab(page, 'Guests');
  await getButton(page, 'Type names').tap();
  await getEmulatorAdmin().firestore.doc(`events/${eventId}`).update({ collaboratorIds: [] });
  await expect(getButton(page, 'Go back')).toBeVisible();
  await captureState(page, 'guest-edit-viewer');
  await getButton(page, 'Go back').tap();
  await captureState(page, 'guests-viewer-empty');
});

test('guest card and picker', async ({ page }) => {
  await openSeededEvent(page, { seatingPlan: GUEST_LIST_PLAN });
  await getButton(page, 'Find a guest').tap();
  await captureState(page, 'guest-picker');
  await getTextbox(page, 'Search guests').fill('Xanthe');
  await captureState(page, 'guest-picker-no-match');
  await getButton(page, 'Clear search').tap();
  await getButton(page.getByRole('dialog'), /^Ann Lind/).tap();
  await getButton(page, 'Guests').tap();
  await captureState(page, 'guests-above-plan');
  await getButton(page, 'Back').tap();
  const { x, y } = await getCenter(getSeat(page, 'Table 6', 1));
  await page.touchscreen.tap(x, y);
  await captureState(page, 'guest-card');
});

test('tags', async ({ page }) => {
  await openGuestsTab(page, WEDDING_SEED);
  await getButton(page, 'Tags').tap();
  await captureState(page, 'tags-list');
  await getButton(page, /^Vegan, /).tap();
  await captureState(page, 'tags-edit');
  await getButton(page, 'Delete tag').tap();
  await captureState(page, 'tags-delete');
  await getButton(page, 'Cancel').tap();
  await getButton(page, 'Close').tap();
  await getButton(page, 'New tag').tap();
  await getTextbox(page, 'Name').fill('vegan');
  await getButton(page, 'Save').tap();
  await captureState(page, 'tags-new-duplicate');
});

test('viewer with long names', async ({ page }) => {
  const table = buildTable({ label: 'The grandparents’ window table' });
  const tags = ['Severe shellfish allergy (pen)', 'Wheelchair', '日本語'].map((name) =>
    buildTag({ name }),
  );
  const guest = buildGuest({
    firstName: 'Maximiliana Wilhelmina Alexandrina Theodora Bartholomea Anne',
    lastName: 'Featherstonehaugh-Cholmondeley',
    party: 'The Featherstonehaugh-Cholmondeleys of Upper Slaughter',
    notes: 'Arrives after the ceremony.',
    isCheckedIn: true,
    tableId: table.id,
    seatIndex: 0,
  });
  const seatingPlan = buildSeatingPlan({
    tables: [table],
    guests: [
      guest,
      buildGuest({ firstName: 'Мария', lastName: 'Иванова', rsvpStatus: 'declined' }),
    ],
    tags,
    guestTags: tags.map((tag) => buildGuestTag(guest.id, tag.id)),
  });
  await openGuestsTab(page, { viewers: [await createAccount()], seatingPlan });
  await expect(getButton(page, /^Maximiliana/)).toBeVisible();
  await captureState(page, 'guests-viewer');
  await getButton(page, /^Maximiliana/).tap();
  await captureState(page, 'guests-viewer-card');
});

test('no event', async ({ page }) => {
  await signIn(page, (await createAccount()).email);
  await openTab(page, 'Guests');
  await expect(getButton(page, 'Create an event')).toBeVisible();
  await captureState(page, 'guests-no-event');
});

test('a guest list that is not stored', async ({ page, context }) => {
  const owner = await createAccount();
  await writeEvent({ owner, date: '2099-06-12' });
  await writeEvent({ owner, name: 'Harbor Gala' });
  await signIn(page, owner.email);
  await getButton(page, /^Open Spring Dinner/).waitFor();
  await page.route('**/Listen/**', (route) => route.abort());
  await openTab(page, 'Guests');
  await getButton(page, /switch event/).tap();
  await page.getByRole('radio', { name: /^Harbor Gala/ }).tap();
  await captureState(page, 'guests-loading');
  await context.setOffline(true);
  await captureState(page, 'guests-not-stored');
});
