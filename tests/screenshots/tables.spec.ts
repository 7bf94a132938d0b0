import { range } from 'es-toolkit';

import { buildSamplePlan } from '@/dev/seed/buildSamplePlan';
import { WEDDING } from '@/dev/seed/wedding';
import { writeEvent } from '@/dev/seed/writeEvent';
import { test } from '@/tests/e2e/support/fixtures';
import { getButton, getTextbox } from '@/tests/e2e/support/locators';
import { waitForSheet } from '@/tests/e2e/support/plan';
import { openEvent, openSeededEvent, signIn } from '@/tests/e2e/support/session';
import { openItemSheet, openRoomSheet } from '@/tests/e2e/support/tables';
import { createAccount } from '@/tests/support/accounts';
import { buildGuest, buildSeatingPlan, buildTable } from '@/tests/support/builders';

import { captureState } from './captureState';

const seatingPlan = buildSamplePlan(WEDDING);
const GUEST_NAMES = [
  {
    firstName: 'Maximiliana-Wilhelmina-Bartholomea-Konstantina-Alexandrianna',
    lastName: 'Wolfeschlegelstein',
  },
  { firstName: 'محمد', lastName: 'العلي' },
  { firstName: '美咲', lastName: '佐藤' },
  { firstName: 'Александра', lastName: 'Иванова' },
  { firstName: 'प्रिया', lastName: 'शर्मा' },
];

test('Add Tables', async ({ page }) => {
  await openSeededEvent(page);
  await getButton(page, 'Add many').tap();
  await page.getByRole('checkbox', { name: '15 tables' }).tap();
  await captureState(page, 'tables-add');
  await getButton(page, 'Add 15 tables').tap();
  await captureState(page, 'tables-added');
  await getButton(page, 'Add many').tap();
  await page.getByRole('radio', { name: 'Rectangle' }).tap();
  await captureState(page, 'tables-add-rectangles');
});

test('Table Edit', async ({ page }) => {
  await openSeededEvent(page, { seatingPlan });
  const sheet = await openItemSheet(page, 'Table 5');
  await captureState(page, 'tables-edit');
  await getButton(sheet, /^Seat 1,/).tap();
  await captureState(page, 'tables-edit-selected');
  await getButton(sheet, /^Swap guests/).tap();
  await captureState(page, 'tables-swap');
});

test('Table Edit warnings', async ({ page }) => {
  await openSeededEvent(page, { seatingPlan });
  const sheet = await openItemSheet(page, 'Head table');
  await getButton(sheet, 'Delete table').tap();
  await captureState(page, 'tables-delete');
  await getButton(page, 'Cancel').tap();
  await getTextbox(sheet, 'Seats').fill('6');
  await getTextbox(sheet, 'Name or number').fill('');
  await captureState(page, 'tables-edit-warnings');
  await getTextbox(sheet, 'Name or number').fill('Top table');
  await getButton(sheet, 'Save').tap();
  await captureState(page, 'tables-overflow');
});

test('a rotated 30-seat table with long and non-Latin names', async ({ page }) => {
  const table = buildTable({
    label: 'Friends from the rowing club',
    shape: 'oval',
    seatCount: 30,
    rotation: 25,
    isReserved: true,
  });
  const guests = range(28).map((seatIndex) =>
    buildGuest({ ...GUEST_NAMES[seatIndex % GUEST_NAMES.length], tableId: table.id, seatIndex }),
  );
  await openSeededEvent(page, { seatingPlan: buildSeatingPlan({ tables: [table], guests }) });
  const sheet = await openItemSheet(page, table.label);
  await captureState(page, 'tables-large');
  await getButton(sheet, 'Zoom in').tap();
  await captureState(page, 'tables-large-zoomed');
});

test('a viewer’s close-up', async ({ page }) => {
  const [owner, viewer] = await Promise.all([createAccount(), createAccount()]);
  await writeEvent({ owner, viewers: [viewer], seatingPlan });
  await signIn(page, viewer.email);
  await openEvent(page);
  await openItemSheet(page, 'Table 1');
  await captureState(page, 'tables-viewer');
});

test('floor objects', async ({ page }) => {
  await openSeededEvent(page, { seatingPlan });
  const sheet = await openItemSheet(page, 'Dance floor');
  await captureState(page, 'room-edit');
  await getButton(sheet, 'Close').tap();
  await openRoomSheet(page);
  await captureState(page, 'room-add');
  await getButton(page, /^Your own label/).tap();
  await captureState(page, 'room-label');
});

test('a table that another member deletes', async ({ page, openSecondDevice }) => {
  const { owner } = await openSeededEvent(page, { seatingPlan });
  await openItemSheet(page, 'Table 9');

  const secondPage = await openSecondDevice();
  await signIn(secondPage, owner.email);
  await openEvent(secondPage);
  await getButton(await openItemSheet(secondPage, 'Table 9'), 'Delete table').tap();
  await getButton(secondPage.getByRole('alertdialog'), 'Delete').tap();

  await waitForSheet(page, 'No longer on the plan');
  await captureState(page, 'tables-deleted');
});
