import type { Page } from '@playwright/test';

import { INVITE_TOKEN_LENGTH } from '@/constants/invites';
import { writeEvent } from '@/dev/seed/writeEvent';
import { queryInvites } from '@/functions/src/documents';
import { buildSignInEmail } from '@/functions/src/mail/emails';
import { chooseEventOption } from '@/tests/e2e/support/account';
import { expect, test } from '@/tests/e2e/support/fixtures';
import { getButton } from '@/tests/e2e/support/locators';
import { signIn } from '@/tests/e2e/support/session';
import { openInvitePage, sendInvite } from '@/tests/e2e/support/sharing';
import { createAccount, createUniqueEmail } from '@/tests/support/accounts';

import { captureState } from './captureState';

const EVENT = { name: 'Maya & Jonas', date: '2027-06-12' };
const LONG_NAME = 'Maximiliana Featherstonehaugh-Cholmondeley de la Cruz Ortega';

async function captureWithText(page: Page, name: string, text: string): Promise<void> {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureState(page, name);
}

async function updateInvite(email: string, fields: object): Promise<void> {
  await (await queryInvites('email', email).get()).docs[0]!.ref.update(fields);
}

test('Share as the owner', async ({ page }) => {
  const owner = await createAccount();
  await writeEvent({
    ...EVENT,
    owner,
    collaborators: [await createAccount({ displayName: 'Jonas Berg' })],
    viewers: [await createAccount({ displayName: LONG_NAME })],
  });
  const [expiredEmail, pendingEmail] = [createUniqueEmail(), createUniqueEmail()];
  await signIn(page, owner.email);
  await chooseEventOption(page, EVENT.name, 'Share');

  await getButton(page, 'Invite someone').tap();
  await captureState(page, 'share-form');
  await getButton(page, 'Send invite').tap();
  await captureWithText(page, 'share-form-error', 'Enter an email address');
  await getButton(page, 'Close').tap();
  await sendInvite(page, expiredEmail);
  await captureState(page, 'share-sent');
  await getButton(page, 'Close').tap();
  await sendInvite(page, pendingEmail, 'Viewer');
  await getButton(page, 'Close').tap();
  await updateInvite(expiredEmail, { expiresAt: 0 });
  await captureWithText(page, 'share-list', 'Expired');

  await getButton(page, /Expires in/).tap();
  await captureState(page, 'share-pending');
  await getButton(page, 'Close').tap();
  await getButton(page, /Expired$/).tap();
  await captureState(page, 'share-expired');
  await getButton(page, 'Close').tap();
  await getButton(page, /^Jonas Berg/).tap();
  await captureState(page, 'share-member');
  await getButton(page, 'Remove from event').tap();
  await captureState(page, 'share-remove');
  await getButton(page, 'Cancel').tap();
  await page.context().setOffline(true);
  await captureWithText(page, 'share-offline', 'Invites need a connection');
});

test('an invite from its email to leaving', async ({ page, openSecondDevice }) => {
  const [owner, invitee] = [
    await createAccount(),
    await createAccount({ displayName: 'Jonas Berg' }),
  ];
  await writeEvent({ ...EVENT, owner });
  const ownerPage = await openSecondDevice();
  await signIn(ownerPage, owner.email);
  await chooseEventOption(ownerPage, EVENT.name, 'Share');
  await captureWithText(ownerPage, 'share-empty', 'Plan it together');
  const email = await sendInvite(ownerPage, invitee.email);

  await page.setContent(buildSignInEmail('482915').html);
  await captureState(page, 'email-code');
  await page.setContent(email.html);
  await captureState(page, 'email-invite');
  await openInvitePage(page, email);
  await captureWithText(page, 'invite-page', 'Open in Sitwell');
  const invitePageUrl = page.url();
  const appPath = `/invite${new URL(invitePageUrl).search}`;

  await signIn(page, invitee.email);
  await captureWithText(page, 'invite-received', 'You’re invited');
  await getButton(page, 'Paste an invite link').tap();
  await captureState(page, 'invite-paste');
  await getButton(page, 'View invite').tap();
  await captureState(page, 'invite-paste-invalid');
  for (const status of ['expired', 'revoked', 'accepted']) {
    await updateInvite(invitee.email, { status });
    await page.goto(appPath);
    await captureWithText(page, `invite-${status}`, 'Go to my events');
  }
  await page.goto(invitePageUrl);
  await captureState(page, 'invite-page-used');

  await updateInvite(invitee.email, { status: 'pending' });
  await page.route(
    '**/previewInvite',
    async (route) => {
      await captureState(page, 'invite-loading');
      await route.abort();
    },
    { times: 1 },
  );
  await page.goto(appPath);
  await captureWithText(page, 'invite-error', 'We couldn’t open this invite');
  await getButton(page, 'Try again').tap();
  await captureWithText(page, 'invite-valid', 'Accept invite');
  await getButton(page, 'Decline').tap();
  await captureState(page, 'invite-decline');
  await getButton(page, 'Cancel').tap();
  await page.context().setOffline(true);
  await captureWithText(page, 'invite-offline', 'Invites need a connection');
  await page.context().setOffline(false);
  await getButton(page, 'Accept invite').tap();
  await expect(getButton(page, 'Accept invite')).toBeHidden();
  await page.goto(appPath);
  await captureWithText(page, 'invite-member', 'You’re already on this event');

  await getButton(page, 'Back').tap();
  await chooseEventOption(page, EVENT.name, 'People and access');
  await captureWithText(page, 'share-as-member', owner.email);
  await getButton(page, 'Leave event').tap();
  await captureState(page, 'share-leave');
});

test('an unknown invite token', async ({ page }) => {
  await signIn(page, (await createAccount()).email);
  await page.goto(`/invite?token=${'0'.repeat(INVITE_TOKEN_LENGTH)}`);
  await captureWithText(page, 'invite-not-found', 'We can’t find this invite');
});

test('an invite whose email fails', async ({ page }) => {
  const owner = await createAccount();
  await writeEvent({ ...EVENT, owner });
  await signIn(page, owner.email);
  await chooseEventOption(page, EVENT.name, 'Share');
  await page.route('**/sendInvite', async (route) => {
    const response = await route.fetch();
    const { result } = await response.json();
    await route.fulfill({ response, json: { result: { ...result, isEmailSent: false } } });
  });
  await getButton(page, 'Invite someone').tap();
  await page.getByRole('textbox', { name: 'Email' }).fill(createUniqueEmail());
  await getButton(page, 'Send invite').tap();
  await captureWithText(page, 'share-email-failed', 'We couldn’t email');
});
