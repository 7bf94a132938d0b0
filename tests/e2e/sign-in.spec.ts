import type { Page } from '@playwright/test';

import { getEmulatorAdmin } from '@/dev/backend/emulatorAdmin';
import { takeSignInCode } from '@/dev/backend/inbox';
import { getSignInCodeRef } from '@/functions/src/documents';
import { createAccount, createUniqueEmail } from '@/tests/support/accounts';

import { openTab, setFakeSetting, signUp } from './support/account';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { requestSignInCode, signIn, submitSignInCode } from './support/session';

async function enterCode(page: Page, code: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Sign-in code' }).pressSequentially(code);
}

test('a new user is asked their name only once', async ({ page, openSecondDevice }) => {
  const email = createUniqueEmail();
  const profileQuery = getEmulatorAdmin().firestore.collection('users').where('email', '==', email);
  await signUp(page, email, 'Noor Haver');
  await expect
    .poll(async () => (await profileQuery.get()).docs[0]?.get('displayName'))
    .toBe('Noor Haver');

  const secondPage = await openSecondDevice();
  await signIn(secondPage, email);

  await expect(secondPage.getByRole('heading', { name: 'Noor' })).toBeVisible();
});

test('a wrong code is refused and the right one still works', async ({ page }) => {
  const { email } = await createAccount();
  await page.goto('/');
  await requestSignInCode(page, email);
  const code = await takeSignInCode(email);

  await enterCode(page, code === '000000' ? '000001' : '000000');
  await expect(page.getByRole('alert')).toContainText('That code isn’t right');
  await enterCode(page, code);

  await expect(page.getByText('Create your first event')).toBeVisible();
});

test('an expired code is refused and a resent one works', async ({ page }) => {
  const { email } = await createAccount();
  await page.clock.install();
  await page.goto('/');
  await requestSignInCode(page, email);
  const expiredCode = await takeSignInCode(email);
  await getSignInCodeRef(email).update({ expiresAt: 0 });

  await enterCode(page, expiredCode);
  await expect(page.getByRole('alert')).toContainText('That code has expired');
  await page.clock.fastForward('00:30');
  await getButton(page, 'Send a new code').tap();
  await expect(page.getByText('A new code is on its way.')).toBeVisible();
  await enterCode(page, await takeSignInCode(email));

  await expect(page.getByText('Create your first event')).toBeVisible();
});

test('an unreachable service offers a retry', async ({ page, context }) => {
  await page.goto('/');
  await expect(getButton(page, 'Email me a code')).toBeVisible();
  await context.setOffline(true);

  await requestSignInCode(page, createUniqueEmail());
  await expect(page.getByRole('alert')).toContainText('We couldn’t reach Sitwell');
  await context.setOffline(false);
  await getButton(page, 'Try again').tap();

  await expect(page.getByText('Check your email')).toBeVisible();
});

test('a new Google user keeps the provider’s name when they later sign in by code', async ({
  page,
}) => {
  const email = `noor.${createUniqueEmail()}`;
  await page.goto('/');
  await setFakeSetting(page, 'providerEmail', email);

  await getButton(page, 'Continue with Google').tap();
  await openTab(page, 'Settings');
  await getButton(page, 'Sign out').tap();
  await submitSignInCode(page, email);

  await expect(page.getByRole('heading', { name: 'Noor' })).toBeVisible();
});
