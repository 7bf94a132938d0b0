import { buildFloorObject, buildSeatingPlan, buildTable } from '@/tests/support/builders';
import { readServerPlan } from '@/tests/support/readServerPlan';
import type { FloorObject } from '@/types/seatingPlan';

import { expect, test } from './support/fixtures';
import { getButton, getTextbox } from './support/locators';
import { getTable } from './support/plan';
import { openSeededEvent } from './support/session';
import { dragWithoutFling, openItemSheet, openRoomSheet } from './support/tables';
import { getCenter } from './support/touch';

const danceFloor = buildFloorObject({ y: 400, width: 320, height: 320 });
const seatingPlan = buildSeatingPlan({ tables: [buildTable()], floorObjects: [danceFloor] });

async function readFloorObjects(eventId: string): Promise<FloorObject[]> {
  return Object.values((await readServerPlan(eventId)).floorObjects);
}

test('adds a stage and shows it', async ({ page }) => {
  const { eventId } = await openSeededEvent(page, { seatingPlan });

  await openRoomSheet(page);
  await getButton(page, /^Stage/).tap();

  await expect(page.getByTestId('plan-canvas').getByText('Stage')).toBeInViewport();
  await expect
    .poll(() => readFloorObjects(eventId))
    .toContainEqual(expect.objectContaining({ kind: 'stage' }));
});

test('renames, resizes and rotates a floor object', async ({ page }) => {
  const { eventId } = await openSeededEvent(page, { seatingPlan });
  const sheet = await openItemSheet(page, 'Dance floor');

  const corner = await getCenter(sheet.getByTestId('resize-handle'));
  await dragWithoutFling(page, corner, { x: corner.x + 42, y: corner.y - 21 });
  await getTextbox(sheet, 'Name').fill('Ceilidh');
  await getButton(sheet, 'Decrease rotation').tap();
  await getButton(sheet, 'Save').tap();

  await expect
    .poll(() => readFloorObjects(eventId))
    .toMatchObject([{ label: 'Ceilidh', width: 520, height: 220, rotation: 345 }]);
});

test('restores a deleted floor object', async ({ page }) => {
  const { eventId } = await openSeededEvent(page, { seatingPlan });
  const sheet = await openItemSheet(page, 'Dance floor');
  await getButton(sheet, 'Delete Dance floor').tap();
  await expect.poll(() => readFloorObjects(eventId)).toEqual([]);

  await getButton(page, 'Undo').last().tap();

  await expect.poll(() => readFloorObjects(eventId)).toMatchObject([{ id: danceFloor.id, y: 400 }]);
});

test('renumbers tables in reading order and keeps named ones', async ({ page }) => {
  const tables = [
    buildTable({ label: 'Family', number: null, seatCount: 8 }),
    buildTable({ label: '9', number: 9, seatCount: 4, x: 360 }),
    buildTable({ label: '1', number: 1, seatCount: 6, y: 300 }),
  ];
  await openSeededEvent(page, { seatingPlan: buildSeatingPlan({ tables }) });

  await getButton(page, 'More').tap();
  await getButton(page, /^Renumber tables/).tap();

  await expect(getTable(page, 'Table 1')).toHaveAccessibleName(/of 4 seats/);
  await expect(getTable(page, 'Table 2')).toHaveAccessibleName(/of 6 seats/);
  await expect(getTable(page, 'Family')).toBeVisible();
});
