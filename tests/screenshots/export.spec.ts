import { buildSamplePlan } from '@/dev/seed/buildSamplePlan';
import { WEDDING } from '@/dev/seed/wedding';
import { setFakeSetting } from '@/tests/e2e/support/account';
import { expect, test } from '@/tests/e2e/support/fixtures';
import { getButton } from '@/tests/e2e/support/locators';
import { tapForDownload } from '@/tests/e2e/support/pdf';
import { openSeededEvent } from '@/tests/e2e/support/session';

import { captureState } from './captureState';

test('export', async ({ page, context }) => {
  await openSeededEvent(page, {
    name: 'Maya & Jonas',
    date: '2027-06-12',
    venueNote: 'The Orangery',
    seatingPlan: buildSamplePlan(WEDDING),
  });
  await getButton(page, 'Export').tap();
  await tapForDownload(getButton(page, 'Export PDF'));
  await captureState(page, 'export-formats');

  await getButton(page, /^Share as image/).tap();
  await captureState(page, 'export-image');
  await getButton(page, 'Close').tap();

  await context.setOffline(true);
  await page.getByRole('radio', { name: 'Spreadsheet' }).tap();
  await captureState(page, 'export-offline');
});

test('export of an empty plan', async ({ page }) => {
  await openSeededEvent(page);
  await getButton(page, 'Export').tap();
  await captureState(page, 'export-empty');

  await getButton(page, /^Share as image/).tap();
  await captureState(page, 'export-image-empty');
});

test('failed export', async ({ page }) => {
  await openSeededEvent(page, { seatingPlan: buildSamplePlan(WEDDING) });
  await setFakeSetting(page, 'exportOutcome', 'failed');
  await getButton(page, 'Export').tap();
  await getButton(page, 'Export PDF').tap();
  await expect(page.getByText(/^The export didn’t work/)).toBeVisible();
  await captureState(page, 'export-failed');

  await getButton(page, /^Share as image/).tap();
  await getButton(page.getByRole('dialog'), /^Share/).tap();
  await expect(page.getByText(/^We couldn’t share the image/)).toBeVisible();
  await captureState(page, 'export-image-failed');
});

test('render error', async ({ page }) => {
  await openSeededEvent(page);
  // The Export screen reads the region from `navigator.languages` while it renders.
  await page.evaluate(() => {
    Object.defineProperty(navigator, 'languages', {
      get: () => {
        throw new Error('navigator.languages is unavailable');
      },
    });
  });
  await getButton(page, 'Export').tap();
  await expect(getButton(page, 'Back to Sitwell')).toBeVisible();
  await captureState(page, 'root-error');
});
