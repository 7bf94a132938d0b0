import type { Page } from '@playwright/test';

import { writeEvent } from '@/dev/seed/writeEvent';
import { createAccount, createUniqueEmail } from '@/tests/support/accounts';
import { buildGuest, buildSeatingPlan, buildTable } from '@/tests/support/builders';
import { readServerPlan } from '@/tests/support/readServerPlan';

import { chooseEventOption, submitDisplayName } from './support/account';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { dragFromDrawer, getSeat, getTable, openDrawer } from './support/plan';
import { openEvent, openSeededEvent, signIn, submitSignInCode } from './support/session';
import { followAppLink, openInvitePage, sendInvite } from './support/sharing';
import { dragTo } from './support/touch';

const seatingPlan = buildSeatingPlan({
  tables: [buildTable({ id: 'table' })],
  guests: [
    buildGuest({ id: 'ann', firstName: 'Ann', tableId: 'table', seatIndex: 0 }),
    buildGuest({ id: 'bo', firstName: 'Bo', lastName: 'Ekdahl' }),
  ],
});

/** Signs Jonas in to a shared event's Plan, and returns the event and its owner. */
async function openAsMember(page: Page, roleList: 'collaborators' | 'viewers') {
  const [owner, member] = await Promise.all([
    createAccount(),
    createAccount({ displayName: 'Jonas Berg' }),
  ]);
  const eventId = await writeEvent({ owner, [roleList]: [member], seatingPlan });
  await signIn(page, member.email);
  await openEvent(page);
  return { eventId, owner };
}

async function openMemberSheet(ownerPage: Page, ownerEmail: string): Promise<void> {
  await signIn(ownerPage, ownerEmail);
  await chooseEventOption(ownerPage, 'Spring Dinner', 'Share');
  await getButton(ownerPage, /^Jonas Berg/).tap();
}

function readStoredData(page: Page): Promise<string> {
  return page.evaluate(() => JSON.stringify(localStorage));
}

test('a new user joins by the emailed link, and the owner sees the guest they seat', async ({
  page,
  openSecondDevice,
}) => {
  const email = createUniqueEmail();
  await openSeededEvent(page, { seatingPlan });
  await getButton(page, 'Share').tap();
  const inviteEmail = await sendInvite(page, email);
  await getButton(page, 'Close').tap();
  await getButton(page, 'Back').tap();

  const memberPage = await openSecondDevice();
  await openInvitePage(memberPage, inviteEmail);
  await followAppLink(memberPage);
  await expect(memberPage.getByText('Sign in to open your invite.')).toBeVisible();
  // A restart without the link: only the stored token can open the invite.
  await memberPage.goto('/');
  await submitSignInCode(memberPage, email);
  await submitDisplayName(memberPage, 'Jonas Berg');
  await getButton(memberPage, 'Accept invite').tap();
  await openDrawer(memberPage);
  await dragFromDrawer(memberPage, 'Bo Ekdahl', getTable(memberPage, 'Table 1'));

  await expect(getTable(page, 'Table 1')).toHaveAccessibleName(/2 of 8 seats/, { timeout: 5000 });
});

test("an invite to the user's address appears on Events", async ({ page, openSecondDevice }) => {
  const invitee = await createAccount({ displayName: 'Vera Holm' });
  await openSeededEvent(page, { seatingPlan });
  await getButton(page, 'Share').tap();
  await sendInvite(page, invitee.email, 'Viewer');
  await getButton(page, 'Close').tap();

  const inviteePage = await openSecondDevice();
  await signIn(inviteePage, invitee.email);
  await getButton(inviteePage, 'Spring Dinner, Maya Lind invited you as a viewer').tap();
  await getButton(inviteePage, 'Accept invite').tap();

  await expect(inviteePage.getByText('View only')).toBeVisible();
  await expect(getButton(page, /^Vera Holm, Viewer/)).toBeVisible();
});

test('a viewer cannot drag a guest', async ({ page }) => {
  const { eventId } = await openAsMember(page, 'viewers');

  await dragTo(page, getSeat(page, 'Table 1', 1), getSeat(page, 'Table 1', 2));

  await expect(getSeat(page, 'Table 1', 1)).toHaveAccessibleName(/Ann Lind/);
  await expect(page.getByText('couldn’t be saved')).toBeHidden();
  expect((await readServerPlan(eventId)).guests.ann).toMatchObject({ seatIndex: 0 });
});

test('a promotion lets a viewer drag on the open Plan', async ({ page, openSecondDevice }) => {
  const { eventId, owner } = await openAsMember(page, 'viewers');
  const ownerPage = await openSecondDevice();
  await openMemberSheet(ownerPage, owner.email);

  await ownerPage.getByRole('radio', { name: 'Collaborator' }).tap();
  await expect(getButton(page, 'Add many')).toBeVisible();
  await dragTo(page, getSeat(page, 'Table 1', 1), getSeat(page, 'Table 1', 2));

  await expect.poll(async () => (await readServerPlan(eventId)).guests.ann?.seatIndex).toBe(1);
});

test('a demotion removes the edit controls from the open Plan', async ({
  page,
  openSecondDevice,
}) => {
  const { owner } = await openAsMember(page, 'collaborators');
  const ownerPage = await openSecondDevice();
  await openMemberSheet(ownerPage, owner.email);

  await ownerPage.getByRole('radio', { name: 'Viewer' }).tap();

  await expect(page.getByText('View only')).toBeVisible();
  await expect(getButton(page, 'Add many')).toBeHidden();
});

const REVOKE_ACCESS_BY_CAUSE = {
  async removal(ownerPage: Page, ownerEmail: string) {
    await openMemberSheet(ownerPage, ownerEmail);
    await getButton(ownerPage, 'Remove from event').tap();
    await getButton(ownerPage, 'Remove').tap();
  },
  async deletion(ownerPage: Page, ownerEmail: string) {
    await signIn(ownerPage, ownerEmail);
    await chooseEventOption(ownerPage, 'Spring Dinner', 'Delete event');
    await getButton(ownerPage, 'Delete').tap();
  },
};

for (const [cause, revokeAccess] of Object.entries(REVOKE_ACCESS_BY_CAUSE)) {
  test(`${cause} closes a member's Plan and purges the stored copy`, async ({
    page,
    openSecondDevice,
  }) => {
    const { owner } = await openAsMember(page, 'collaborators');
    await expect.poll(() => readStoredData(page)).toContain('Ekdahl');

    await revokeAccess(await openSecondDevice(), owner.email);

    await expect(page.getByText('Spring Dinner is no longer available')).toBeVisible();
    await expect(page.getByTestId('plan-canvas')).toBeHidden();
    await expect.poll(() => readStoredData(page)).not.toContain('Ekdahl');
  });
}

test('a member leaves an event', async ({ page }) => {
  await openAsMember(page, 'collaborators');

  await getButton(page, 'Share').tap();
  await getButton(page, 'Leave event').tap();
  await getButton(page, 'Leave').tap();

  await expect(page.getByText('You left Spring Dinner.')).toBeVisible();
  await expect(page.getByText('Create your first event')).toBeVisible();
  await expect(page.getByRole('alertdialog')).toBeHidden();
});
