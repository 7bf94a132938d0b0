import { getEmulatorAdmin } from '@/dev/backend/emulatorAdmin';
import { writeEvent } from '@/dev/seed/writeEvent';
import { createEvent } from '@/tests/e2e/support/account';
import { expect, test } from '@/tests/e2e/support/fixtures';
import { getButton } from '@/tests/e2e/support/locators';
import { dragFromDrawer, getSeat, openDrawer } from '@/tests/e2e/support/plan';
import { openSeededEvent, signIn } from '@/tests/e2e/support/session';
import { createAccount } from '@/tests/support/accounts';
import { buildOneTablePlan } from '@/tests/support/planFixtures';

import { captureState } from './captureState';

test('offline editing, a conflict and a removal', async ({ page, context }) => {
  const { eventId } = await openSeededEvent(page, { seatingPlan: buildOneTablePlan() });
  const eventReference = getEmulatorAdmin().firestore.doc(`events/${eventId}`);
  await context.setOffline(true);
  await openDrawer(page);
  await dragFromDrawer(page, 'Ivan Kole', getSeat(page, 'Table 1', 6));
  await captureState(page, 'sync-offline');

  await eventReference
    .collection('tables')
    .doc('table-1')
    .update({ 'guestIdBySeatIndex.5': 'other' });
  await context.setOffline(false);
  await expect(page.getByText(/Seat taken/)).toBeVisible();
  await captureState(page, 'sync-seat-taken');

  await eventReference.update({ deleted: true });
  await expect(page.getByText('Spring Dinner is no longer available')).toBeVisible();
  await captureState(page, 'sync-event-removed');
});

test('refused changes', async ({ page, context }) => {
  const owner = await createAccount({ plan: 'free' });
  await signIn(page, owner.email);
  await context.setOffline(true);
  await createEvent(page, 'The Lindqvist and Okonkwo-Abernathy Midsummer Garden Party');
  await getButton(page, 'Table').tap();
  await writeEvent({ owner });
  await context.setOffline(false);
  await expect(getButton(page, /couldn’t be saved/)).toBeVisible();
  await captureState(page, 'sync-failed-banner');

  await getButton(page, /couldn’t be saved/).tap();
  await captureState(page, 'sync-failed-sheet');

  await getEmulatorAdmin().firestore.doc(`users/${owner.id}`).update({ plan: 'pro' });
  await expect(page.getByText('Pro is active')).toBeVisible();
  await captureState(page, 'sync-failed-upgraded');

  await getButton(page, 'Discard all').tap();
  await captureState(page, 'sync-failed-discard');
});

test('an unreachable server and full storage', async ({ page }) => {
  await openSeededEvent(page, { seatingPlan: buildOneTablePlan() });
  await page.route(/documents:/, (route) => route.abort());
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('Storage quota exceeded');
    };
  });
  await getButton(page, 'Table').tap();
  await getButton(page, 'Back').tap();
  await page.getByText(/^Can’t reach Sitwell/).waitFor();
  await captureState(page, 'sync-unreachable-storage-full');
});

test('a plan that is not stored, and storage failures', async ({ page, context }) => {
  const owner = await createAccount();
  await writeEvent({ owner });
  await signIn(page, owner.email);
  await page.route('**/Listen/**', (route) => route.abort());
  await page.getByRole('button', { name: 'Open Spring Dinner' }).tap();
  await captureState(page, 'sync-event-loading');

  await expect(page.getByText('This is taking longer than usual')).toBeVisible();
  await captureState(page, 'sync-event-slow');

  await context.setOffline(true);
  await expect(page.getByText('This event isn’t on your phone yet')).toBeVisible();
  await captureState(page, 'sync-event-not-stored');

  await context.setOffline(false);
  await page.addInitScript(
    (key) => localStorage.setItem(key, 'not JSON'),
    `sitwell/users/${owner.id}/manifest`,
  );
  await page.reload();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureState(page, 'sync-storage-unreadable');

  await getButton(page, 'Start afresh').tap();
  await captureState(page, 'sync-storage-reset');
});
