import { expect, type Page } from '@playwright/test';

import { type InboxEmail, takeEmail } from '@/dev/backend/inbox';

import { getButton } from './locators';

/** Sends an invite from the Share screen and returns its email. The result sheet stays open. */
export async function sendInvite(
  page: Page,
  email: string,
  roleLabel = 'Collaborator',
): Promise<InboxEmail> {
  await getButton(page, 'Invite someone').tap();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('radio', { name: roleLabel }).tap();
  await getButton(page, 'Send invite').tap();
  await expect(page.getByText(`We emailed ${email}`)).toBeVisible();
  return takeEmail(email, /invited you/);
}

/** Renders `email` and follows its button to the invite page. */
export async function openInvitePage(page: Page, email: InboxEmail): Promise<void> {
  await page.goto('about:blank');
  await page.setContent(email.html);
  await page.getByRole('link', { name: 'View invite' }).tap();
}

/** Follows the invite page's app link. The preview has no URL scheme, so it gets the same path. */
export async function followAppLink(page: Page): Promise<void> {
  const appLink = await page.getByRole('link', { name: 'Open in Sitwell' }).getAttribute('href');
  await page.goto(appLink!.replace('sitwell://', '/'));
}
