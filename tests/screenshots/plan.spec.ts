import { buildSamplePlan } from '@/dev/seed/buildSamplePlan';
import { WEDDING } from '@/dev/seed/wedding';
import { writeEvent } from '@/dev/seed/writeEvent';
import { expect, test } from '@/tests/e2e/support/fixtures';
import { getButton } from '@/tests/e2e/support/locators';
import {
  closeDrawer,
  getDrawerRow,
  getSeat,
  getTable,
  openDrawer,
  startDrawerDrag,
  zoomToTable,
} from '@/tests/e2e/support/plan';
import { openEvent, openSeededEvent, signIn } from '@/tests/e2e/support/session';
import { FLING_TIMEOUT_MS } from '@/tests/e2e/support/tables';
import { longPress, startTouch } from '@/tests/e2e/support/touch';
import { createAccount } from '@/tests/support/accounts';
import { buildConstraint } from '@/tests/support/builders';

import { captureState } from './captureState';

const WEDDING_SEED = { name: 'Maya & Jonas', seatingPlan: buildSamplePlan(WEDDING) };

/** A drag depends on screen coordinates, so it is captured at one size. */
function getDragScreenshotPath(name: string): string {
  return `.local/screenshots/plan-${name}-phone-light.png`;
}

test('overview, drawer and selection', async ({ page }) => {
  await openSeededEvent(page, WEDDING_SEED);
  await captureState(page, 'plan-overview');

  await openDrawer(page);
  await captureState(page, 'plan-drawer');

  await getDrawerRow(page, 'Book club').tap();
  await captureState(page, 'plan-party-selected');
  await getButton(page, 'Clear selection').tap();
  await closeDrawer(page);

  await zoomToTable(page, 'Table 6');
  await longPress(page, getSeat(page, 'Table 6', 1));
  await getSeat(page, 'Table 6', 2).tap();
  await captureState(page, 'plan-selection');
});

test('drags', async ({ page }) => {
  await openSeededEvent(page, WEDDING_SEED);
  const tableTouch = await startTouch(page, getTable(page, 'Table 3'));
  await tableTouch.moveBy({ x: 120, y: 2 });
  await page.screenshot({ path: getDragScreenshotPath('table-drag') });
  await tableTouch.moveBy({ x: -120, y: -2 });
  await page.waitForTimeout(FLING_TIMEOUT_MS);
  await tableTouch.release();

  await openDrawer(page);
  const partyTouch = await startDrawerDrag(page, 'Chen family');
  await partyTouch.moveTo(getTable(page, 'Table 6'));
  await page.screenshot({ path: getDragScreenshotPath('party-drag') });
  await partyTouch.moveTo(getSeat(page, 'Table 6', 5));
  await page.screenshot({ path: getDragScreenshotPath('dwell-zoom') });
  await partyTouch.release();

  await zoomToTable(page, 'Table 6');
  const guestTouch = await startTouch(page, getSeat(page, 'Table 6', 4));
  await guestTouch.moveTo(getSeat(page, 'Table 6', 1));
  await page.screenshot({ path: getDragScreenshotPath('swap-drag') });
});

test('constraint warning', async ({ page }) => {
  const guestIds = Object.values(WEDDING_SEED.seatingPlan.guests)
    .filter(({ firstName }) => ['Li', 'Kenji'].includes(firstName))
    .map(({ id }) => id);
  const constraint = buildConstraint({ type: 'differentTable', guestIds });
  const seatingPlan = { ...WEDDING_SEED.seatingPlan, constraints: { [constraint.id]: constraint } };
  await openSeededEvent(page, { ...WEDDING_SEED, seatingPlan });
  await openDrawer(page);
  const touch = await startDrawerDrag(page, 'Chen family');
  await touch.moveTo(getTable(page, 'Table 6'));
  await page.screenshot({ path: getDragScreenshotPath('constraint-warning') });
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
