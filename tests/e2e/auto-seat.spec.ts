import { buildSamplePlan } from '@/dev/seed/buildSamplePlan';
import { WEDDING } from '@/dev/seed/wedding';
import { getSeatingCounts } from '@/lib/seating/queries';
import { buildParty } from '@/tests/support/autoSeat';
import { buildSeatingPlan, buildTable } from '@/tests/support/builders';
import { buildKeepApartPlan } from '@/tests/support/constraintPlan';
import { readServerPlan } from '@/tests/support/readServerPlan';

import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { getSeat, getTable, openDrawer, startDrawerDrag } from './support/plan';
import { openSeededEvent } from './support/session';

function buildOnePartyPlan(guestCount: number) {
  return buildSeatingPlan({ tables: [buildTable()], guests: buildParty('Choir', guestCount) });
}

test('seats every guest of the wedding on the server', async ({ page }) => {
  const { eventId } = await openSeededEvent(page, { seatingPlan: buildSamplePlan(WEDDING) });

  await getButton(page, 'Auto-seat').tap();
  await getButton(page, 'Try again').tap();
  await getButton(page, 'Apply').tap();

  await expect
    .poll(async () => getSeatingCounts(await readServerPlan(eventId)).unseatedCount)
    .toBe(0);
});

test('discards a cancelled preview', async ({ page }) => {
  await openSeededEvent(page, { seatingPlan: buildOnePartyPlan(5) });
  await getButton(page, 'Auto-seat').tap();
  await expect(page.getByTestId('plan-canvas').getByText('5/8')).toBeVisible();

  await getButton(page, 'Cancel').tap();

  await expect(getTable(page, 'Table 1')).toHaveAccessibleName(/0 of 8/);
});

test('undoes an applied result in one step', async ({ page }) => {
  await openSeededEvent(page, { seatingPlan: buildOnePartyPlan(5) });
  await getButton(page, 'Auto-seat').tap();
  await getButton(page, 'Apply').tap();

  await getButton(page, 'Undo').tap();

  await expect(getTable(page, 'Table 1')).toHaveAccessibleName(/0 of 8/);
});

test('seats the remaining guests when tables are added during the preview', async ({ page }) => {
  await openSeededEvent(page, { seatingPlan: buildOnePartyPlan(12) });
  await getButton(page, 'Auto-seat').tap();
  await expect(page.getByText('4 guests don’t fit. Add a table?')).toBeVisible();

  await getButton(page, 'Add tables').tap();
  await getButton(page, 'Add 1 table').tap();

  await expect(page.getByText('Seats found for 12 guests')).toBeVisible();
});

test('warns during a drag that breaks a constraint without blocking the drop', async ({ page }) => {
  await openSeededEvent(page, { seatingPlan: buildKeepApartPlan(null) });
  await openDrawer(page);
  const touch = await startDrawerDrag(page, 'Bo Berg');

  await touch.moveTo(getTable(page, 'Table 1'));
  await expect(page.getByText('Bo Berg and Ann Lind should sit apart')).toBeVisible();
  await touch.release();

  await expect(getTable(page, 'Table 1')).toHaveAccessibleName(/2 of 8/);
});

test('zooms to the table of a broken constraint from the badge', async ({ page }) => {
  await openSeededEvent(page, { seatingPlan: buildKeepApartPlan('table-1') });

  await getButton(page, 'Show 1 broken rule').tap();
  await getButton(page, 'Show Table 1').tap();

  await expect(getSeat(page, 'Table 1', 1)).toBeInViewport();
});

test('resolves a broken constraint from the list of violations', async ({ page }) => {
  await openSeededEvent(page, { seatingPlan: buildKeepApartPlan('table-1') });
  await getButton(page, 'Show 1 broken rule').tap();

  await getButton(page, 'Move Bo B.').tap();
  await getButton(page, 'Table 2, 8 free').tap();

  await expect(getButton(page, 'Show 1 broken rule')).toBeHidden();
});
