import { buildSamplePlan } from '@/dev/seed/buildSamplePlan';
import { WEDDING } from '@/dev/seed/wedding';
import { writeEvent } from '@/dev/seed/writeEvent';
import { expect, test } from '@/tests/e2e/support/fixtures';
import { getButton, getTextbox } from '@/tests/e2e/support/locators';
import {
  closeDrawer,
  getDrawerRow,
  getSeat,
  openDrawer,
  openPlanMenu,
  zoomToTable,
} from '@/tests/e2e/support/plan';
import { openEvent, openSeededEvent, signIn } from '@/tests/e2e/support/session';
import { longPress } from '@/tests/e2e/support/touch';
import { createAccount } from '@/tests/support/accounts';

import { captureState } from './captureState';

const WEDDING_SEED = { name: 'Maya & Jonas', seatingPlan: buildSamplePlan(WEDDING) };

test('overview, drawer and selection', async ({ page }) => {
  await openSeededEvent(page, WEDDING_SEED);
  await captureState(page, 'plan-overview');

  await openDrawer(page);
  await captureState(page, 'plan-drawer');

  await getTextbox(page, 'Search unseated guests').fill('Zed');
  await captureState(page, 'plan-drawer-no-match');
  await getTextbox(page, 'Search unseated guests').fill('');

  await getDrawerRow(page, 'Book club').tap();
  await captureState(page, 'plan-party-selected');
  await getButton(page, 'Clear selection').tap();
  await closeDrawer(page);

  await zoomToTable(page, 'Table 6');
  await longPress(page, getSeat(page, 'Table 6', 1));
  await getSeat(page, 'Table 6', 2).tap();
  await captureState(page, 'plan-selection');

  await getButton(page, 'More').tap();
  await captureState(page, 'plan-selection-menu');
  await getButton(page, 'Sit together or keep apart').tap();
  await captureState(page, 'plan-selection-rule');
});

test('searches and a free seat', async ({ page }) => {
  await openSeededEvent(page, WEDDING_SEED);
  await getButton(page, 'Find a guest').tap();
  await getTextbox(page, 'Search guests').fill('Naka');
  await captureState(page, 'plan-find-guest');
  await getButton(page, /^Emi Nakamura/).tap();
  await captureState(page, 'plan-found-guest');

  await getSeat(page, 'Table 6', 7).tap();
  await captureState(page, 'plan-free-seat');
  await getButton(page, 'Close').tap();

  await openPlanMenu(page);
  await getButton(page, 'Go to a table').tap();
  await getTextbox(page, 'Search tables').fill('99');
  await captureState(page, 'plan-find-table-no-match');
});

test('menu, tag highlight, day-of mode and offline', async ({ page, context }) => {
  await openSeededEvent(page, WEDDING_SEED);
  await getButton(page, 'Highlight a tag').tap();
  await captureState(page, 'plan-tag-sheet');
  await page.getByRole('checkbox', { name: /^Child/ }).tap();
  await captureState(page, 'plan-tag-highlight');
  await getButton(page, 'Stop highlighting Child').tap();

  await getButton(page, 'More').tap();
  await captureState(page, 'plan-menu');
  await page.getByRole('switch', { name: 'Day-of mode' }).tap();
  await context.setOffline(true);
  await expect(page.getByRole('status').getByText(/offline/)).toBeVisible();
  await captureState(page, 'plan-day-of-offline');
  await openDrawer(page);
  await captureState(page, 'plan-day-of-drawer');
});

test('the three steps', async ({ page }) => {
  const { owner } = await openSeededEvent(page);
  await captureState(page, 'plan-step-1');
  await getButton(page, 'Table').tap();
  await captureState(page, 'plan-step-2');

  const parties = WEDDING.parties.map((party) => ({ ...party, table: undefined }));
  const tables = WEDDING.tables.slice(0, 9);
  await writeEvent({
    owner,
    name: 'Harbor Gala',
    seatingPlan: buildSamplePlan({ ...WEDDING, tables, parties }),
  });
  await getButton(page, 'Back').tap();
  await openEvent(page, 'Harbor Gala');
  await captureState(page, 'plan-step-3-too-few-seats');
});

test('viewer', async ({ page }) => {
  const viewer = await createAccount();
  await writeEvent({ ...WEDDING_SEED, owner: await createAccount(), viewers: [viewer] });
  await signIn(page, viewer.email);
  await openEvent(page, WEDDING_SEED.name);
  await openDrawer(page);
  await captureState(page, 'plan-viewer');
});

test('a viewer’s empty plan and menu', async ({ page }) => {
  const viewer = await createAccount();
  await writeEvent({ owner: await createAccount(), viewers: [viewer] });
  await signIn(page, viewer.email);
  await openEvent(page);
  await captureState(page, 'plan-viewer-empty');
  await openPlanMenu(page);
  await captureState(page, 'plan-viewer-menu');
});
