import { setFakeSetting } from '@/tests/e2e/support/account';
import { expect, test } from '@/tests/e2e/support/fixtures';
import { chooseCsvFile, openImport } from '@/tests/e2e/support/import';
import { getButton } from '@/tests/e2e/support/locators';
import { openSeededEvent } from '@/tests/e2e/support/session';
import { createAccount } from '@/tests/support/accounts';
import { buildGuest, buildSeatingPlan } from '@/tests/support/builders';
import { buildNameCsv, readImportFixture } from '@/tests/support/importFiles';

import { captureState } from './captureState';

const WEDDING_CSV = `Name,Household,Meal,Coming?,Table,Address
Ann & Bo Lind,Lind family,Vegan,Yes,6,3 Sample Street
Celia Marsh +1,,Fish,Yes,6,18 Example Way
Dr. Tobi Okafor,Okafor family,Beef,No,2,

Lena Ruiz,College friends,"Fish, Nut allergy",Yes,2,
Maximiliana Wilhelmina Featherstonehaugh-Cholmondeley,College friends,Beef,,Head table,`;

const seatingPlan = buildSeatingPlan({ guests: [buildGuest()] });

test('file import', async ({ page }) => {
  await openSeededEvent(page, { seatingPlan });
  await openImport(page);
  await captureState(page, 'import-sources');
  await chooseCsvFile(page, readImportFixture('xlsx-renamed.csv'));
  await captureState(page, 'import-refused');
  await chooseCsvFile(page, readImportFixture('german-windows-1252-semicolon.csv'));
  await captureState(page, 'import-encoding');
  await page.getByRole('radio', { name: /Western$/ }).tap();
  await captureState(page, 'import-encoding-chosen');
  await getButton(page, 'Back').tap();
  await chooseCsvFile(page, WEDDING_CSV);
  await captureState(page, 'import-mapping');
  await getButton(page, 'Meal: Tags').tap();
  await captureState(page, 'import-mapping-menu');
  await getButton(page, 'Close').tap();
  await getButton(page, /^Preview/).tap();
  await captureState(page, 'import-preview');
  await captureState(page, 'import-preview-guests', page.getByText(/^Worth a look/));
  await getButton(page, /^Add \d+ guests/).tap();
  await expect(page.getByText(/added, \d+ skipped/)).toBeVisible();
  await captureState(page, 'import-result');
});

test('files that add nobody', async ({ page }) => {
  await openSeededEvent(page, { seatingPlan });
  await openImport(page);
  await chooseCsvFile(page, 'Name,Meal\nAnn Lind,Fish');
  await getButton(page, /^Preview/).tap();
  await captureState(page, 'import-preview-duplicates');
  await getButton(page, 'Go back').tap();
  await getButton(page, 'Name: Full name').tap();
  await page.getByRole('radio', { name: /^Skip/ }).tap();
  await captureState(page, 'import-mapping-no-names');
});

test('a file without headings', async ({ page }) => {
  await openSeededEvent(page, { seatingPlan });
  await openImport(page);
  await chooseCsvFile(page, 'Okafor,Tobi\nKeoghane,Oriel');
  await captureState(page, 'import-mapping-name-order');
});

test('contacts import', async ({ page, context }) => {
  await openSeededEvent(page, { seatingPlan });
  await openImport(page);
  for (const access of ['requestable', 'deniedOnce', 'denied', 'limited'] as const) {
    await setFakeSetting(page, 'contactsAccess', access);
    await getButton(page, /^Phone contacts/).tap();
    await captureState(page, `import-contacts-${access}`);
    await getButton(page, 'Back').tap();
  }
  await getButton(page, /^Online contacts/).tap();
  await captureState(page, 'import-online');
  await context.setOffline(true);
  await captureState(page, 'import-online-offline');
  await context.setOffline(false);
  await getButton(page, 'Connect Google').tap();
  await page.getByRole('checkbox', { name: /^Bo Marsh/ }).tap();
  await captureState(page, 'import-online-picker');
  await page.getByRole('textbox', { name: 'Search contacts' }).fill('Zed');
  await captureState(page, 'import-online-no-match');
});

test('pending and failed contact reads', async ({ page }) => {
  await openSeededEvent(page, { seatingPlan });
  await openImport(page);
  await setFakeSetting(page, 'contactsAccess', 'granted');
  for (const [outcome, indicator] of [
    ['pending', page.getByRole('progressbar', { name: 'Loading contacts' })],
    ['failed', getButton(page, 'Try again')],
  ] as const) {
    await setFakeSetting(page, 'contactsOutcome', outcome);
    await getButton(page, /^Phone contacts/).tap();
    await expect(indicator).toBeVisible();
    await captureState(page, `import-contacts-${outcome}`);
    await getButton(page, 'Back').tap();

    await getButton(page, /^Online contacts/).tap();
    await getButton(page, 'Connect Google').tap();
    await expect(indicator).toBeVisible();
    await captureState(page, `import-online-${outcome}`);
    await getButton(page, 'Back').tap();
  }
});

test('pasted list at the free limit', async ({ page }) => {
  await openSeededEvent(page, { seatingPlan, owner: await createAccount({ plan: 'free' }) });
  await openImport(page);
  await getButton(page, /^Paste a list/).tap();
  await captureState(page, 'import-paste');
  await page.getByRole('textbox', { name: 'Guest list' }).fill(buildNameCsv(40));
  await getButton(page, 'Continue').tap();
  await getButton(page, /^Preview/).tap();
  await captureState(page, 'import-preview-limit');
});

test('long import', async ({ page }) => {
  await openSeededEvent(page);
  await openImport(page);
  await chooseCsvFile(page, buildNameCsv(400));
  await getButton(page, /^Preview/).tap();
  let commitCount = 0;
  await page.route(/documents:commit/, (route) => {
    commitCount += 1;
    return commitCount === 1 ? route.continue() : undefined;
  });
  await getButton(page, 'Add 400 guests').tap();
  await expect.poll(() => commitCount).toBeGreaterThan(1);
  await captureState(page, 'import-progress');
});
