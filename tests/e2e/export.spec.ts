import { readFile } from 'node:fs/promises';

import { writeEvent } from '@/dev/seed/writeEvent';
import { createAccount } from '@/tests/support/accounts';
import { buildSmallPlan } from '@/tests/support/exportFixtures';

import { getChangedTables, moveGuestBySearch, toggleDayOfMode } from './support/dayOf';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { tapForDownload, tapForPdf } from './support/pdf';
import { getSeat, zoomToTable } from './support/plan';
import { openEvent, openSeededEvent, signIn } from './support/session';
import { getCenter, startTouch } from './support/touch';

test('a list export shows guests by table in seat order with tags, and clears the markers', async ({
  page,
}) => {
  await openSeededEvent(page, { seatingPlan: buildSmallPlan() });
  await toggleDayOfMode(page);
  await tapForDownload(getButton(page, 'Send plan'));
  await moveGuestBySearch(page, 'Dev Rao', 'Table 2');
  await expect(getChangedTables(page)).toHaveCount(2);
  await toggleDayOfMode(page);

  await getButton(page, 'Export').tap();
  await page.getByRole('radio', { name: 'List by table' }).tap();
  const [pageText] = await tapForPdf(getButton(page, 'Export PDF'));

  expect(pageText).toContain(
    'Table 2 4 of 8 seats 1 Celia Marsh 2 Bo Lind 3 Ann Lind Nut allergy, Vegan 4 Dev Rao Vegan',
  );
  await getButton(page, 'Back').tap();
  await toggleDayOfMode(page);
  await expect(getButton(page, 'No changes')).toBeVisible();
  await expect(getChangedTables(page)).toHaveCount(0);
});

test('a viewer cannot drag a guest but can export', async ({ page }) => {
  const [owner, viewer] = await Promise.all([createAccount(), createAccount()]);
  await writeEvent({ owner, viewers: [viewer], seatingPlan: buildSmallPlan() });
  await signIn(page, viewer.email);
  await openEvent(page);
  await zoomToTable(page, 'Table 2');

  const touch = await startTouch(page, getSeat(page, 'Table 2', 1));
  await touch.moveTo(getSeat(page, 'Table 2', 5));
  // Released at rest, because Chromium suppresses a tap that interrupts a fling.
  await getCenter(getSeat(page, 'Table 2', 1));
  await touch.release();
  await getButton(page, 'Export').tap();
  const [pageText] = await tapForPdf(getButton(page, 'Export PDF'));

  expect(pageText).toContain('Table 2 3 of 8 seats 1 Celia Marsh 2 Bo Lind');
});

test('exports a CSV named after the event while offline', async ({ page, context }) => {
  await openSeededEvent(page, { seatingPlan: buildSmallPlan() });
  await context.setOffline(true);

  await getButton(page, 'Export').tap();
  await page.getByRole('radio', { name: 'Spreadsheet' }).tap();
  const download = await tapForDownload(getButton(page, 'Export CSV'));

  expect(download.suggestedFilename()).toBe('Spring Dinner - Spreadsheet.csv');
  expect(await readFile(await download.path(), 'utf8')).toContain('Morag,Fraser,,Declined');
});

test('shares the floor plan as a PNG', async ({ page }) => {
  await openSeededEvent(page, { seatingPlan: buildSmallPlan() });

  await getButton(page, 'Export').tap();
  await getButton(page, /^Share as image/).tap();
  const download = await tapForDownload(getButton(page, 'Share image'));

  expect((await readFile(await download.path())).toString('latin1', 1, 4)).toBe('PNG');
});
