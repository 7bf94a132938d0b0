import { buildSeatingPlan, buildTable } from '@/tests/support/builders';
import { readServerPlan } from '@/tests/support/readServerPlan';
import { buildSeatedGuests, getSeatedNames } from '@/tests/support/seatedGuests';

import { expect, test } from './support/fixtures';
import { getButton, getTextbox } from './support/locators';
import { getTable } from './support/plan';
import { openSeededEvent } from './support/session';
import { dragWithoutFling, openItemSheet } from './support/tables';

const table = buildTable({ seatCount: 6 });
const initialNames = ['Ann', 'Bo', null, 'Cy', null, 'Di'];
const seatingPlan = buildSeatingPlan({
  tables: [table],
  guests: buildSeatedGuests(table, initialNames),
});

async function expectServerSeats(eventId: string, firstNames: (string | null)[]): Promise<void> {
  await expect
    .poll(async () => getSeatedNames(await readServerPlan(eventId), table.id))
    .toEqual(firstNames);
}

test('adds 5 round tables of 8 seats labelled 1 to 5', async ({ page }) => {
  await openSeededEvent(page);

  await getButton(page, 'Add many').tap();
  const sheet = page.getByRole('dialog', { name: 'Add tables' });
  await getTextbox(sheet, 'Tables').fill('5');
  await getTextbox(sheet, 'Seats per table').fill('8');
  await getTextbox(sheet, 'First table number').fill('1');
  await sheet.getByRole('radio', { name: 'Round' }).tap();
  await getButton(sheet, 'Add 5 tables').tap();

  for (const number of [1, 2, 3, 4, 5])
    await expect(getTable(page, `Table ${number}`)).toBeInViewport();
  await expect(page.getByTestId('plan-canvas').getByText('0/8')).toHaveCount(5);
});

test('adds 15 tables in three taps and shows them all', async ({ page }) => {
  const { eventId } = await openSeededEvent(page);

  await getButton(page, 'Add many').tap();
  await page.getByRole('checkbox', { name: '15 tables' }).tap();
  await getButton(page, 'Add 15 tables').tap();

  await expect(getTable(page, 'Table 1')).toBeInViewport();
  await expect(getTable(page, 'Table 15')).toBeInViewport();
  await expect
    .poll(async () => Object.keys((await readServerPlan(eventId)).tables))
    .toHaveLength(15);
});

test('deleting a table unseats its 4 guests and updates the counts', async ({ page }) => {
  const { eventId } = await openSeededEvent(page, { seatingPlan });
  const sheet = await openItemSheet(page, 'Table 1');

  await getButton(sheet, 'Delete table').tap();
  await getButton(page.getByRole('alertdialog'), 'Delete').tap();

  await expect(page.getByText('0 of 4 seated · Saved')).toBeVisible();
  const serverPlan = await readServerPlan(eventId);
  expect(serverPlan.tables).toEqual({});
  expect(Object.values(serverPlan.guests).map(({ tableId }) => tableId)).toEqual([
    null,
    null,
    null,
    null,
  ]);
});

test('a drag in the close-up swaps two guests', async ({ page }) => {
  const { eventId } = await openSeededEvent(page, { seatingPlan });
  const sheet = await openItemSheet(page, 'Table 1');

  await dragWithoutFling(
    page,
    getButton(sheet, 'Seat 1, Ann Lind'),
    getButton(sheet, 'Seat 4, Cy Lind'),
  );
  await expect(getButton(sheet, 'Seat 4, Ann Lind')).toBeVisible();
  await getButton(sheet, 'Save').tap();

  await expectServerSeats(eventId, ['Cy', 'Bo', null, 'Ann', null, 'Di']);
});

test('an added seat, a move by taps and a shift are one undo step', async ({ page }) => {
  const { eventId } = await openSeededEvent(page, { seatingPlan });
  const sheet = await openItemSheet(page, 'Table 1');
  await getButton(sheet, 'Increase seats').tap();
  await getButton(sheet, 'Seat 2, Bo Lind').tap();
  await getButton(sheet, 'Seat 7, free').tap();
  await getButton(sheet, 'Shift guests clockwise').tap();
  await getButton(sheet, 'Save').tap();
  await expectServerSeats(eventId, ['Bo', 'Ann', null, null, 'Cy', null, 'Di']);

  await getButton(page, /^Undo/).tap();

  await expectServerSeats(eventId, initialNames);
});

test('shrinking fills free seats and asks only about the overflow', async ({ page }) => {
  const { eventId } = await openSeededEvent(page, { seatingPlan });
  const sheet = await openItemSheet(page, 'Table 1');

  await getTextbox(sheet, 'Seats').fill('3');
  await getButton(sheet, 'Save').tap();
  const dialog = page.getByRole('alertdialog', { name: 'Unseat 1 guest?' });
  await expect(dialog).toContainText('Di Lind will go back to unseated.');
  await getButton(dialog, 'Unseat and save').tap();

  await expectServerSeats(eventId, ['Ann', 'Bo', 'Cy']);
});
