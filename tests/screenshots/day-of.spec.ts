import { buildSamplePlan } from '@/dev/seed/buildSamplePlan';
import { WEDDING } from '@/dev/seed/wedding';
import { writeEvent } from '@/dev/seed/writeEvent';
import { applyChange } from '@/lib/changes/applyChange';
import { setCheckedIn } from '@/lib/guests/guestEdits';
import {
  closeSheet,
  moveGuestBySearch,
  searchForGuest,
  signInToDayOfMode,
  toggleDayOfMode,
} from '@/tests/e2e/support/dayOf';
import { test } from '@/tests/e2e/support/fixtures';
import { getButton } from '@/tests/e2e/support/locators';
import { tapForDownload } from '@/tests/e2e/support/pdf';
import { openSeededEvent } from '@/tests/e2e/support/session';
import { createAccount } from '@/tests/support/accounts';
import { buildSeatingPlan, buildTable } from '@/tests/support/builders';
import { buildGridPlan, UNUSUAL_NAMES } from '@/tests/support/exportFixtures';
import { buildSeatedGuests } from '@/tests/support/seatedGuests';

import { captureState } from './captureState';

test('day-of mode', async ({ page }) => {
  await openSeededEvent(page, { name: 'Maya & Jonas', seatingPlan: buildSamplePlan(WEDDING) });
  await toggleDayOfMode(page);
  await captureState(page, 'day-of-unsent');

  await getButton(page, 'Nothing sent yet').tap();
  await captureState(page, 'day-of-changes-unsent');
  await tapForDownload(getButton(page.getByRole('dialog'), 'Send plan'));
  await getButton(page, 'No changes').tap();
  await captureState(page, 'day-of-changes-none');
  await closeSheet(page, 'Changes');

  await searchForGuest(page, '');
  await captureState(page, 'day-of-find-all');
  await page.getByRole('textbox', { name: 'Guest’s name' }).fill('Naka');
  await page.getByRole('checkbox', { name: 'Check in Emi Nakamura' }).tap();
  await captureState(page, 'day-of-find-results');
  await page.getByRole('textbox', { name: 'Guest’s name' }).fill('Wren Ito');
  await captureState(page, 'day-of-find-none');

  await getButton(page, 'Add a walk-in').tap();
  await captureState(page, 'day-of-walk-in');
  await getButton(page, 'Add and choose a table').tap();
  await getButton(page.getByRole('dialog'), /^Table 3,/).tap();
  await captureState(page, 'day-of-guest');
  await closeSheet(page, 'Wren Ito');
  await closeSheet(page, 'Find a guest');

  await moveGuestBySearch(page, 'Ann Lind', 'Table 6');
  await captureState(page, 'day-of-changed');
  await getButton(page, '2 changes').tap();
  await captureState(page, 'day-of-changes-list');
});

test('a walk-in when every table is full', async ({ page }) => {
  const table = buildTable({ seatCount: 2 });
  const guests = buildSeatedGuests(table, ['Ann', 'Bo']);
  await openSeededEvent(page, { seatingPlan: buildSeatingPlan({ tables: [table], guests }) });
  await toggleDayOfMode(page);
  await searchForGuest(page, 'Wren Ito');
  await getButton(page, 'Add a walk-in').tap();
  await getButton(page, 'Add and choose a table').tap();
  await captureState(page, 'day-of-walk-in-full');
});

test('day-of search for a viewer, with long names', async ({ page }) => {
  const [owner, viewer] = await Promise.all([createAccount(), createAccount()]);
  const plan = buildGridPlan([{ label: 'The Wonderful Grandparents Row' }], UNUSUAL_NAMES);
  const seatingPlan = applyChange(
    plan,
    setCheckedIn(plan, Object.keys(plan.guests).slice(0, 2), true),
  );
  await writeEvent({ owner, viewers: [viewer], seatingPlan });
  await signInToDayOfMode(page, viewer.email);
  await searchForGuest(page, '');
  await captureState(page, 'day-of-find-viewer');
});
