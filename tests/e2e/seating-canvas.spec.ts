import { buildThreeTablePlan } from '@/tests/support/planFixtures';
import { readServerPlan } from '@/tests/support/readServerPlan';

import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { getSeat, getTable, openPlanMenu } from './support/plan';
import { openSeededEvent } from './support/session';
import { dragWithoutFling } from './support/tables';
import { doubleTap, dragTo, getCenter, pinch, startTouch } from './support/touch';

/** Between the four items of the fitted plan. */
const FLOOR_POINT = { x: 195, y: 430 };

let eventId: string;

test.beforeEach(async ({ page }) => {
  ({ eventId } = await openSeededEvent(page, { seatingPlan: buildThreeTablePlan() }));
});

test('dragging the floor pans the plan, and Fit restores it', async ({ page }) => {
  const table = getTable(page, 'Table 1');
  const initialCenter = await getCenter(table);

  await dragWithoutFling(page, FLOOR_POINT, { x: FLOOR_POINT.x + 120, y: FLOOR_POINT.y });
  expect((await getCenter(table)).x).toBeGreaterThan(initialCenter.x + 90);

  await getButton(page, 'Fit the plan').tap();
  await expect.poll(async () => (await getCenter(table)).x).toBeCloseTo(initialCenter.x);
});

test('pinching zooms about the fingers', async ({ page }) => {
  const table = getTable(page, 'Table 3');
  const initialCenter = await getCenter(table);

  await pinch(page, table, 60, 220);

  await expect(getSeat(page, 'Table 3', 1)).toBeVisible();
  const center = await getCenter(table);
  expect(Math.hypot(center.x - initialCenter.x, center.y - initialCenter.y)).toBeLessThan(30);
});

test('double-tapping the floor zooms in', async ({ page }) => {
  const { x, y } = await getCenter(getTable(page, 'Table 1'));

  await doubleTap(page, { x, y: y - 65 });

  await expect(getSeat(page, 'Table 1', 1)).toBeInViewport();
});

test('dragging a table moves it and snaps it to a nearby guide', async ({ page }) => {
  const { x } = await getCenter(getTable(page, 'Table 2'));

  await dragTo(page, getTable(page, 'Table 1'), { x: x - 4, y: FLOOR_POINT.y });

  await expect.poll(async () => (await readServerPlan(eventId)).tables['table-1']?.x).toBe(700);
  expect((await getCenter(getTable(page, 'Table 1'))).y).toBeCloseTo(FLOOR_POINT.y, 0);
});

test('dragging a floor object moves it', async ({ page }) => {
  const danceFloor = getButton(page, 'Dance floor');

  await dragTo(page, danceFloor, FLOOR_POINT);

  await expect(getButton(page, 'Undo')).toBeEnabled();
  expect((await getCenter(danceFloor)).x).toBeCloseTo(FLOOR_POINT.x, 0);
});

test('with the layout locked, dragging a table pans the plan', async ({ page }) => {
  await openPlanMenu(page);
  await page.getByRole('switch', { name: 'Lock layout' }).tap();
  await getButton(page, 'Close').tap();
  const otherTable = getTable(page, 'Table 3');
  const initialCenter = await getCenter(otherTable);

  const touch = await startTouch(page, getTable(page, 'Table 1'));
  await touch.moveBy({ x: 120, y: 0 });
  await touch.release();

  expect((await getCenter(otherTable)).x).toBeGreaterThan(initialCenter.x + 90);
  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('tapping a table opens Table Edit', async ({ page }) => {
  await getTable(page, 'Table 2').tap();

  await expect(getButton(page.getByRole('dialog', { name: 'Table 2' }), 'Save')).toBeInViewport();
});

test('search moves the viewport to the seat of a guest', async ({ page }) => {
  await getButton(page, 'Find a guest').tap();
  await page.getByRole('textbox', { name: 'Search guests' }).fill('mira');
  await getButton(page, /^Mira Rao/).tap();

  await expect(getButton(page, 'Seat 2 at Table 2, Mira Rao')).toBeInViewport();
});
