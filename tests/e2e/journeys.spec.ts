import type { Locator, Page } from '@playwright/test';
import Papa from 'papaparse';

import { buildSamplePlan } from '@/dev/seed/buildSamplePlan';
import { WEDDING } from '@/dev/seed/wedding';
import { formatGuestName } from '@/lib/seating/names';

import { expect, test } from './support/fixtures';
import { chooseCsvFile } from './support/import';
import { getButton, getCheckbox } from './support/locators';
import { tapForPdf } from './support/pdf';
import { dragFromDrawer, getTable, openDrawer } from './support/plan';
import { openSeededEvent } from './support/session';
import { dragWithoutFling, openItemSheet } from './support/tables';

const MAX_GESTURE_COUNT = 18;
/** Choosing the file happens outside the page. */
const FILE_DIALOG_GESTURE_COUNT = 1;

function buildWeddingCsv(): string {
  const guests = Object.values(buildSamplePlan(WEDDING).guests);
  return Papa.unparse(
    guests.map((guest) => ({ Name: formatGuestName(guest), Household: guest.party })),
  );
}

/** Counts the touches that `page` receives from now on. Returns a function that reads the count. */
async function startTouchCounter(page: Page): Promise<() => Promise<number>> {
  const counter = await page.evaluateHandle(() => {
    const state = { touchCount: 0 };
    window.addEventListener('touchstart', () => (state.touchCount += 1), { capture: true });
    return state;
  });
  return () => counter.evaluate(({ touchCount }) => touchCount);
}

/** Fails for an off-screen control, to which Playwright would scroll without a gesture. */
async function tapInViewport(control: Locator): Promise<void> {
  await expect(control).toBeInViewport({ ratio: 0.9 });
  await control.tap();
}

test('takes a 120-guest wedding from an empty plan to a PDF in at most 18 gestures', async ({
  page,
}) => {
  await openSeededEvent(page);
  const readTouchCount = await startTouchCounter(page);

  await test.step('add 15 tables', async () => {
    await tapInViewport(getButton(page, 'Add tables'));
    await tapInViewport(getCheckbox(page, '15 tables'));
    await tapInViewport(getButton(page, 'Add 15 tables'));
  });
  await test.step('import 120 guests', async () => {
    await tapInViewport(getButton(page, 'Import guests'));
    await chooseCsvFile(page, buildWeddingCsv());
    await tapInViewport(getButton(page, 'Preview 120 guests'));
    await tapInViewport(getButton(page, 'Add 120 guests'));
  });
  await test.step('seat a family', async () => {
    await openDrawer(page);
    await dragFromDrawer(page, 'Chen family', getTable(page, 'Table 8'));
    await expect(getTable(page, 'Table 8')).toHaveAccessibleName(/2 of 8/);
  });
  await test.step('swap two guests', async () => {
    const sheet = await openItemSheet(page, 'Table 8');
    await dragWithoutFling(
      page,
      getButton(sheet, 'Seat 1, Li Chen'),
      getButton(sheet, 'Seat 2, Mei Chen'),
    );
    await tapInViewport(getButton(sheet, 'Save'));
  });
  await expect(page.getByText('2 of 120 seated · Saved')).toBeVisible({ timeout: 45_000 });
  await tapInViewport(getButton(page, 'Export'));
  const pdfText = (await tapForPdf(getButton(page, 'Export PDF'))).join(' ');

  expect(pdfText).toContain('120 guests 2 seated 118 not seated 15 tables');
  expect(pdfText).toContain('Table 8 2 of 8 seats 1 Mei Chen 2 Li Chen');
  const gestureCount = (await readTouchCount()) + FILE_DIALOG_GESTURE_COUNT;
  expect(gestureCount).toBeLessThanOrEqual(MAX_GESTURE_COUNT);
});
