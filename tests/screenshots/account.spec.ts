import { addDays } from 'date-fns';

import { takeSignInCode } from '@/dev/backend/inbox';
import { buildSamplePlan } from '@/dev/seed/buildSamplePlan';
import { DINNER } from '@/dev/seed/dinner';
import { WEDDING } from '@/dev/seed/wedding';
import { writeEvent } from '@/dev/seed/writeEvent';
import { formatCalendarDay } from '@/lib/events/eventDates';
import {
  chooseEventOption,
  openTab,
  setFakeSetting,
  submitDisplayName,
} from '@/tests/e2e/support/account';
import { expect, test } from '@/tests/e2e/support/fixtures';
import { getButton } from '@/tests/e2e/support/locators';
import { requestSignInCode, signIn, submitSignInCode } from '@/tests/e2e/support/session';
import { createAccount, createUniqueEmail } from '@/tests/support/accounts';

import { captureState } from './captureState';

const LONG_EVENT_NAME = 'The Worshipful Company of Clockmakers’ Annual Livery Banquet';
const MAX_CODE_REQUEST_COUNT = 5;

function getDayFromToday(dayCount: number): string {
  return formatCalendarDay(addDays(new Date(), dayCount));
}

test('sign-in', async ({ page, context }) => {
  const email = createUniqueEmail();
  const codeInput = page.getByRole('textbox', { name: 'Sign-in code' });
  await page.goto('/');
  await expect(getButton(page, 'Email me a code')).toBeVisible();
  await captureState(page, 'sign-in');

  await getButton(page, 'Email me a code').tap();
  await captureState(page, 'sign-in-invalid');

  await context.setOffline(true);
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await getButton(page, 'Email me a code').tap();
  await captureState(page, 'sign-in-unreachable');

  await context.setOffline(false);
  await getButton(page, 'Try again').tap();
  await codeInput.fill('042');
  await captureState(page, 'sign-in-code');

  await codeInput.fill('042917');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureState(page, 'sign-in-code-incorrect');

  await getButton(page, 'Send a new code').waitFor();
  await captureState(page, 'sign-in-code-resend');

  await codeInput.fill(await takeSignInCode(email));
  await expect(getButton(page, 'Continue')).toBeVisible();
  await captureState(page, 'sign-in-name');

  await submitDisplayName(page, 'Maya Lind');
  await expect(page.getByText('Create your first event')).toBeVisible();
  await captureState(page, 'events-empty');

  await getButton(page, 'New event').tap();
  await captureState(page, 'events-new');

  await getButton(page, 'Create event').tap();
  await captureState(page, 'events-new-invalid');

  await page.getByRole('textbox', { name: 'Event name' }).fill(LONG_EVENT_NAME);
  await getButton(page, 'Back').tap();
  await captureState(page, 'events-discard');

  await getButton(page, 'Keep editing').tap();
  await getButton(page, 'Create event').tap();
  await expect(page.getByTestId('plan-canvas')).toBeVisible();
  await getButton(page, 'Back').tap();
  await captureState(page, 'events-first');

  await getButton(page, 'New event').tap();
  await captureState(page, 'events-limit');
});

test('rate-limited sign-in', async ({ page }) => {
  const email = createUniqueEmail();
  await page.goto('/');
  for (let requestCount = 0; requestCount < MAX_CODE_REQUEST_COUNT; requestCount += 1) {
    await requestSignInCode(page, email);
    await getButton(page, 'Back').tap();
  }
  await requestSignInCode(page, email);
  await expect(getButton(page, 'I already have a code')).toBeVisible();
  await captureState(page, 'sign-in-rate-limited');
});

test('profile loading', async ({ page }) => {
  const { email } = await createAccount();
  await page.route(/Firestore\/Listen/, (route) => route.abort());
  await page.goto('/');
  await setFakeSetting(page, 'providerOutcome', 'failed');
  await getButton(page, 'Continue with Google').tap();
  await captureState(page, 'sign-in-provider-failed');

  await submitSignInCode(page, email);
  await expect(page.getByText('Getting your account ready…')).toBeVisible();
  await captureState(page, 'sign-in-profile-loading');

  await getButton(page, 'Sign out').waitFor();
  await captureState(page, 'sign-in-profile-failed');
});

test('events', async ({ page, context }) => {
  const owner = await createAccount();
  const planner = await createAccount({ displayName: 'Odile Garnier' });
  const wedding = buildSamplePlan(WEDDING);
  const dinner = buildSamplePlan(DINNER);
  await writeEvent({
    owner,
    viewers: [planner],
    name: 'Maya & Jonas',
    date: getDayFromToday(23),
    venueNote: 'The Orangery',
    seatingPlan: wedding,
  });
  await writeEvent({ owner, date: getDayFromToday(44), seatingPlan: dinner });
  await writeEvent({
    owner: planner,
    collaborators: [owner],
    name: 'Harbor Gala',
    date: getDayFromToday(120),
    seatingPlan: wedding,
  });
  await writeEvent({
    owner: planner,
    viewers: [owner],
    name: LONG_EVENT_NAME,
    date: getDayFromToday(-30),
  });
  await signIn(page, owner.email);
  await expect(getButton(page, /^Open Harbor Gala.* seated/)).toBeVisible();
  await captureState(page, 'events-list');

  await getButton(page, 'Options for Maya & Jonas').tap();
  await captureState(page, 'events-menu');

  await getButton(page, 'Duplicate').tap();
  await captureState(page, 'events-duplicate');

  await getButton(page, 'Close').tap();
  await chooseEventOption(page, 'Maya & Jonas', 'Edit event');
  await captureState(page, 'events-edit');

  await getButton(page, /^Date/).tap();
  await captureState(page, 'events-date');

  await getButton(page, 'Close').tap();
  await getButton(page, 'Back').tap();
  await context.setOffline(true);
  await chooseEventOption(page, 'Maya & Jonas', 'Delete event');
  await captureState(page, 'events-delete');

  await getButton(page, 'Delete').tap();
  await captureState(page, 'events-offline');

  await openTab(page, 'Settings');
  await getButton(page, 'Sign out').tap();
  await captureState(page, 'settings-sign-out');
});

test('duplicating beyond the free limit', async ({ page }) => {
  const collaborator = await createAccount({ plan: 'free' });
  await writeEvent({
    owner: await createAccount(),
    collaborators: [collaborator],
    name: 'Maya & Jonas',
    date: getDayFromToday(23),
    venueNote: 'The Orangery',
    seatingPlan: buildSamplePlan(WEDDING),
  });
  await signIn(page, collaborator.email);
  await captureState(page, 'events-single');

  await chooseEventOption(page, 'Maya & Jonas', 'Duplicate');
  await page.getByRole('radio', { name: 'Layout and guests' }).tap();
  await expect(getButton(page, 'Upgrade to Pro')).toBeVisible();
  await captureState(page, 'events-duplicate-limit');
});

test('settings', async ({ page, context }) => {
  const owner = await createAccount({ plan: 'free' });
  const partner = await createAccount({ displayName: 'Jonas Weber' });
  await writeEvent({ owner, collaborators: [partner], seatingPlan: buildSamplePlan(DINNER) });
  await writeEvent({ owner: partner, viewers: [owner], name: 'Harbor Gala' });
  await signIn(page, owner.email);
  await openTab(page, 'Settings');
  await captureState(page, 'settings-free');

  await captureState(page, 'settings-free-end', page.getByText(/^Sitwell version/));

  await getButton(page, 'Edit your name').tap();
  await captureState(page, 'settings-name');

  await getButton(page, 'Close').tap();
  await getButton(page, /^Help/).tap();
  await captureState(page, 'settings-help');

  await getButton(page, 'Back').tap();
  await getButton(page, /^Upgrade to Pro/).tap();
  await captureState(page, 'upgrade');

  await getButton(page, 'Restore purchase').tap();
  await captureState(page, 'upgrade-nothing-to-restore');

  for (const outcome of ['cancelled', 'failed', 'unavailable', 'deferred'] as const) {
    await setFakeSetting(page, 'purchaseOutcome', outcome);
    await getButton(page, 'Upgrade to Pro').tap();
    await captureState(page, `upgrade-${outcome}`);
  }

  await setFakeSetting(page, 'purchasedPlan', 'pro');
  await getButton(page, 'Restore purchase').tap();
  await expect(page.getByText('You’re on Pro')).toBeVisible();
  await captureState(page, 'upgrade-success');

  await getButton(page, 'Keep planning').tap();
  await getButton(page, 'Edit your name').scrollIntoViewIfNeeded();
  await captureState(page, 'settings-pro');

  await getButton(page, 'Delete account').tap();
  await captureState(page, 'settings-delete');

  await context.setOffline(true);
  await page.getByRole('textbox').fill('DELETE');
  await getButton(page, 'Delete my account').tap();
  await captureState(page, 'settings-delete-failed');
});
