import { buildSamplePlan } from '@/dev/seed/buildSamplePlan';
import { WEDDING } from '@/dev/seed/wedding';
import { test } from '@/tests/e2e/support/fixtures';
import { getButton } from '@/tests/e2e/support/locators';
import { openSeededEvent } from '@/tests/e2e/support/session';
import { buildKeepApartPlan } from '@/tests/support/constraintPlan';

import { captureState } from './captureState';

test('auto-seat preview', async ({ page }) => {
  await openSeededEvent(page, { seatingPlan: buildSamplePlan(WEDDING) });
  await getButton(page, 'Auto-seat').tap();
  await captureState(page, 'auto-seat-preview');
});

test('auto-seat with too few seats', async ({ page }) => {
  await openSeededEvent(page, {
    seatingPlan: buildSamplePlan({ ...WEDDING, tables: WEDDING.tables.slice(0, -1) }),
  });
  await getButton(page, 'Auto-seat').tap();
  await captureState(page, 'auto-seat-left-over');
});

test('constraints', async ({ page }) => {
  await openSeededEvent(page, { seatingPlan: buildKeepApartPlan('table-1') });
  await getButton(page, 'Show 1 broken rule').tap();
  await captureState(page, 'constraints-violations');
  await getButton(page, 'Show Table 1').tap();
  await captureState(page, 'constraints-badge');
  await getButton(page, 'More').tap();
  await getButton(page, /^Seating rules/).tap();
  await captureState(page, 'constraints-list');
  await getButton(page, /^Remove rule/).tap();
  await captureState(page, 'constraints-empty');
  await getButton(page, 'Sit together').tap();
  await captureState(page, 'constraints-picker');
});
