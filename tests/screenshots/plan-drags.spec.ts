/** A drag depends on screen coordinates, so each variant repeats it instead of resizing the page. */
import { buildSamplePlan } from '@/dev/seed/buildSamplePlan';
import { WEDDING } from '@/dev/seed/wedding';
import { emulateDevice } from '@/tests/e2e/support/devices';
import { expect, test } from '@/tests/e2e/support/fixtures';
import { getButton } from '@/tests/e2e/support/locators';
import {
  getSeat,
  getTable,
  openDrawer,
  startDrawerDrag,
  zoomToTable,
} from '@/tests/e2e/support/plan';
import { openSeededEvent } from '@/tests/e2e/support/session';
import { releaseWithoutFling } from '@/tests/e2e/support/tables';
import { startTouch } from '@/tests/e2e/support/touch';
import { buildConstraint } from '@/tests/support/builders';
import type { SeatingPlan } from '@/types/seatingPlan';

/** The wedding, in which the unseated Moira Bell is to be kept apart from Kenji at Table 6. */
function buildWeddingWithConstraint(): SeatingPlan {
  const seatingPlan = buildSamplePlan(WEDDING);
  const guestIds = Object.values(seatingPlan.guests)
    .filter(({ firstName }) => ['Moira', 'Kenji'].includes(firstName))
    .map(({ id }) => id);
  const constraint = buildConstraint({ type: 'differentTable', guestIds });
  return { ...seatingPlan, constraints: { [constraint.id]: constraint } };
}

for (const deviceName of ['small', 'phone', 'tablet'] as const) {
  for (const colorScheme of ['light', 'dark'] as const) {
    test(`drags, ${deviceName}, ${colorScheme}`, async ({ page }) => {
      const captureDrag = (name: string) =>
        page.screenshot({
          path: `.local/screenshots/plan-${name}-${deviceName}-${colorScheme}.png`,
        });
      await emulateDevice(page, deviceName);
      await page.emulateMedia({ colorScheme });
      await openSeededEvent(page, {
        name: 'Maya & Jonas',
        seatingPlan: buildWeddingWithConstraint(),
      });

      if (deviceName !== 'tablet') await openDrawer(page);
      const partyTouch = await startDrawerDrag(page, 'Book club');
      await partyTouch.moveTo(getTable(page, 'Table 9'));
      await captureDrag('party-drag');
      await partyTouch.moveTo(getSeat(page, 'Table 9', 5));
      await captureDrag('dwell-zoom');
      await partyTouch.moveTo(page.getByText('Drop here to cancel'));
      await captureDrag('cancel-drag');
      await releaseWithoutFling(page, partyTouch);
      await expect(getSeat(page, 'Table 9', 5)).toBeHidden();

      const warningTouch = await startDrawerDrag(page, 'Moira Bell');
      await warningTouch.moveTo(getTable(page, 'Table 6'));
      await captureDrag('constraint-warning');
      await warningTouch.moveTo(page.getByText('Drop here to cancel'));
      await releaseWithoutFling(page, warningTouch);

      await zoomToTable(page, 'Table 6');
      const guestTouch = await startTouch(page, getSeat(page, 'Table 6', 4));
      await guestTouch.moveTo(getSeat(page, 'Table 6', 1));
      await captureDrag('swap-drag');
      await releaseWithoutFling(page, guestTouch);

      await getButton(page, 'Fit the plan').tap();
      const tableTouch = await startTouch(page, getTable(page, 'Table 3'));
      await tableTouch.moveBy({ x: 60, y: 2 });
      await captureDrag('table-drag');
    });
  }
}
