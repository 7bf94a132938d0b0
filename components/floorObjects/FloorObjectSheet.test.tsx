import { screen } from '@testing-library/react-native';

import { buildFloorObject, buildSeatingPlan, buildTable } from '@/tests/support/builders';
import {
  findNonWorkletGestureCalls,
  performAccessibilityAction,
} from '@/tests/support/planGestures';
import { renderApp } from '@/tests/support/renderApp';
import { enterText, pressControls } from '@/tests/support/userActions';

const danceFloor = buildFloorObject({ y: 320, width: 360, height: 360 });
const seatingPlan = buildSeatingPlan({ tables: [buildTable()], floorObjects: [danceFloor] });

it('resizes a floor object without a gesture', async () => {
  const { getSeatingPlan } = await renderApp({ route: 'Plan', seatingPlan });

  performAccessibilityAction('Dance floor');
  await pressControls('Increase width', 'Decrease depth', 'Save');

  expect(getSeatingPlan().floorObjects[danceFloor.id]).toMatchObject({ width: 380, height: 340 });
});

it('calls only worklets from its resize gesture', async () => {
  await renderApp({ route: 'Plan', seatingPlan });

  performAccessibilityAction('Dance floor');

  expect(findNonWorkletGestureCalls()).toEqual([]);
});

it('adds a custom label', async () => {
  const { getSeatingPlan } = await renderApp({ route: 'Plan', seatingPlan });

  await pressControls('More', /^Add to the room/, /^Your own label/);
  await enterText('Name', 'Cake');
  await pressControls('Add label');

  expect(Object.values(getSeatingPlan().floorObjects)).toContainEqual(
    expect.objectContaining({ kind: 'label', label: 'Cake' }),
  );
});

it('rejects an empty custom label', async () => {
  await renderApp({ route: 'Plan', seatingPlan });

  await pressControls('More', /^Add to the room/, /^Your own label/, 'Add label');

  expect(screen.getByText('Enter a name.')).toBeVisible();
});
