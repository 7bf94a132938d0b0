import { buildOneTablePlan, buildThreeTablePlan } from '@/tests/support/planFixtures';
import { readServerPlan } from '@/tests/support/readServerPlan';

import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import {
  dragFromDrawer,
  getDrawer,
  getDrawerRow,
  getSeat,
  getTable,
  openDrawer,
  startDrawerDrag,
  zoomToTable,
} from './support/plan';
import { openSeededEvent } from './support/session';
import { dragTo, getCenter, longPress, startTouch } from './support/touch';

test.describe('zoomed in', () => {
  let eventId: string;

  test.beforeEach(async ({ page }) => {
    ({ eventId } = await openSeededEvent(page, { seatingPlan: buildOneTablePlan() }));
  });

  test('dragging an unseated guest onto a free seat saves that seat', async ({ page }) => {
    await openDrawer(page);
    await dragFromDrawer(page, 'Ivan Kole', getSeat(page, 'Table 1', 6));

    await expect(getSeat(page, 'Table 1', 6)).toHaveAccessibleName(/Ivan Kole/);
    await expect(page.getByText('4 of 7 seated · Saved')).toBeVisible();
    expect(Object.values((await readServerPlan(eventId)).guests)).toContainEqual(
      expect.objectContaining({ firstName: 'Ivan', tableId: 'table-1', seatIndex: 5 }),
    );
  });

  test('dragging an unseated guest onto a filled seat unseats its occupant', async ({ page }) => {
    await openDrawer(page);
    await dragFromDrawer(page, 'Ivan Kole', getSeat(page, 'Table 1', 1));

    await expect(getSeat(page, 'Table 1', 1)).toHaveAccessibleName(/Ivan Kole/);
    await expect(getDrawerRow(page, 'Ann Lind')).toBeInViewport();
  });

  test('dragging a seated guest onto a filled seat swaps the two', async ({ page }) => {
    await dragTo(page, getSeat(page, 'Table 1', 1), getSeat(page, 'Table 1', 3));

    await expect(getSeat(page, 'Table 1', 1)).toHaveAccessibleName(/Celia Lind/);
    await expect(getSeat(page, 'Table 1', 3)).toHaveAccessibleName(/Ann Lind/);
  });

  test('dropping a seated guest on the bottom zone unseats them', async ({ page }) => {
    const touch = await startTouch(page, getSeat(page, 'Table 1', 1));
    await touch.moveBy({ x: -60, y: 0 });
    await touch.moveTo(page.getByText('Drop here to unseat'));
    await touch.release();

    await expect(getSeat(page, 'Table 1', 1)).toHaveAccessibleName(/free/);
  });

  test('dropping a guest on the floor changes nothing', async ({ page }) => {
    const touch = await startTouch(page, getSeat(page, 'Table 1', 1));
    await touch.moveBy({ x: -100, y: -80 });
    await expect(page.getByText('Drop here to unseat')).toBeVisible();
    await touch.release();

    await expect(getButton(page, 'Add many')).toBeVisible();
    await expect(getButton(page, 'Undo')).toBeDisabled();
  });

  test('tapping a guest in the drawer, then a seat, seats them', async ({ page }) => {
    await openDrawer(page);
    await getDrawerRow(page, 'Ivan Kole').tap();
    await expect(getDrawer(page)).not.toBeInViewport();
    // A locator's tap can scroll the page towards the off-screen drawer, which a phone cannot do.
    const { x, y } = await getCenter(getSeat(page, 'Table 1', 5));
    await page.touchscreen.tap(x, y);

    await expect(getSeat(page, 'Table 1', 5)).toHaveAccessibleName(/Ivan Kole/);
  });

  test('a selection from the drawer and a table is dragged as one', async ({ page }) => {
    await openDrawer(page);
    await longPress(page, getDrawerRow(page, 'Ivan Kole'));
    await getDrawerRow(page, 'Sam Okafor').tap();
    await getSeat(page, 'Table 1', 1).tap();
    await expect(page.getByRole('heading', { name: '3 selected' })).toBeVisible();

    await dragFromDrawer(page, 'Sam Okafor', getTable(page, 'Table 1'));

    await expect(getSeat(page, 'Table 1', 1)).toHaveAccessibleName(/Ann Lind/);
    await expect(getSeat(page, 'Table 1', 4)).toHaveAccessibleName(/Ivan Kole/);
    await expect(getSeat(page, 'Table 1', 5)).toHaveAccessibleName(/Sam Okafor/);
  });

  test('guests are seated, swapped and unseated by accessible names alone', async ({ page }) => {
    const dialog = page.getByRole('dialog');
    await getButton(page, 'Seat 4 at Table 1, free').tap();
    await getButton(dialog, /^Ivan Kole/).tap();

    await getButton(page, 'Seat 4 at Table 1, Ivan Kole').tap();
    await getButton(dialog, /^Move/).tap();
    await getButton(dialog, 'Pick seat at Table 1').tap();
    await getButton(dialog, /Bo Lind/).tap();
    await expect(getButton(page, 'Seat 2 at Table 1, Ivan Kole')).toBeVisible();

    await getButton(page, 'Seat 4 at Table 1, Bo Lind').tap();
    await getButton(dialog, 'Unseat').tap();
    await expect(getButton(page, 'Seat 4 at Table 1, free')).toBeVisible();
  });
});

test.describe('zoomed out', () => {
  test.beforeEach(async ({ page }) => {
    await openSeededEvent(page, { seatingPlan: buildThreeTablePlan() });
  });

  test('dragging a party onto a table seats it, with the drawer out of the way', async ({
    page,
  }) => {
    await openDrawer(page);
    const touch = await startDrawerDrag(page, 'Okafor family');
    await expect(getDrawer(page)).not.toBeInViewport();
    await touch.moveTo(getTable(page, 'Table 3'));
    await touch.release();

    await expect(getTable(page, 'Table 3')).toHaveAccessibleName(/3 of 8/);
    await expect(getDrawer(page)).toBeInViewport();
  });

  test('moving three selected guests to two free seats says who stayed', async ({ page }) => {
    await zoomToTable(page, 'Table 1');
    await longPress(page, getSeat(page, 'Table 1', 1));
    await getSeat(page, 'Table 1', 2).tap();
    await getSeat(page, 'Table 1', 3).tap();
    await getButton(page, 'Fit the plan').tap();
    await expect(getTable(page, 'Table 2')).toBeInViewport({ ratio: 0.99 });
    await getTable(page, 'Table 2').tap();

    await expect(page.getByRole('status')).toHaveText(
      'Only 2 seats were free at Table 2. Celia stayed at Table 1.',
    );
    await expect(getTable(page, 'Table 2')).toHaveAccessibleName(/4 of 4/);
    await expect(getTable(page, 'Table 1')).toHaveAccessibleName(/1 of 8/);
  });

  test('resting a drag on a table zooms in until the drop', async ({ page }) => {
    await openDrawer(page);
    const touch = await startDrawerDrag(page, 'Ivan Kole');
    await touch.moveTo(getTable(page, 'Table 2'));
    await touch.moveTo(getSeat(page, 'Table 2', 1));
    await expect(page.getByText('Replace Dev Rao')).toBeVisible();
    await touch.release();

    await expect(getDrawerRow(page, 'Dev Rao')).toBeVisible();
    await expect(getSeat(page, 'Table 2', 1)).toBeHidden();
  });

  test('a drag that reaches an edge pans to the tables beyond it', async ({ page }) => {
    await zoomToTable(page, 'Table 1');
    const { y } = await getCenter(getSeat(page, 'Table 1', 1));
    const touch = await startTouch(page, getSeat(page, 'Table 1', 1));
    await touch.moveTo({ x: 386, y });
    await expect(getTable(page, 'Table 2')).toBeInViewport({ ratio: 0.99 });
    await touch.moveTo(getTable(page, 'Table 2'));
    await touch.release();

    await expect(getSeat(page, 'Table 2', 3)).toHaveAccessibleName(/Ann Lind/);
  });
});
