import { screen } from '@testing-library/react-native';

import { VIEWER_EVENT } from '@/tests/support/builders';
import { GUEST_LIST_PLAN } from '@/tests/support/guestListPlan';
import { renderApp, type RenderAppOptions } from '@/tests/support/renderApp';
import {
  doublePressButton,
  enterText,
  pressButton,
  pressControl,
} from '@/tests/support/userActions';

function renderTags(options: RenderAppOptions = {}) {
  return renderApp({ route: 'Tags', seatingPlan: GUEST_LIST_PLAN, ...options });
}

it('moves a suggestion to the list with one press', async () => {
  await renderTags();

  await pressButton('Add tag Wheelchair');

  expect(screen.getByLabelText('Wheelchair, 0 guests')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Add tag Wheelchair')).toBeNull();
});

it('adds a suggestion once on a double tap', async () => {
  await renderTags();

  await doublePressButton('Add tag Wheelchair');

  expect(screen.getAllByLabelText('Wheelchair, 0 guests')).toHaveLength(1);
});

it('renames and recolours a tag', async () => {
  const { getSeatingPlan } = await renderTags();
  await pressButton('Vegan, 2 guests');

  await enterText('Name', 'Plant-based');
  await pressControl('radio', 'Blue');
  await pressButton('Save');

  expect(getSeatingPlan().tags.vegan).toMatchObject({ name: 'Plant-based', colour: '#1e8fd6' });
});

it('rejects the name of an existing tag', async () => {
  await renderTags();
  await pressButton('New tag');

  await enterText('Name', 'vegan');
  await pressButton('Save');

  expect(screen.getByText('You already have a tag called Vegan.')).toBeOnTheScreen();
});

it('removes a deleted tag from its guests', async () => {
  const { getSeatingPlan } = await renderTags();
  await pressButton('Vegan, 2 guests');

  await pressButton('Delete tag');
  await pressButton('Delete');

  expect(Object.keys(getSeatingPlan().guestTags)).toEqual(['zoe_child']);
});

it('shows a viewer no button except Back', async () => {
  await renderTags({ event: VIEWER_EVENT });

  expect(screen.getByRole('button')).toHaveAccessibleName('Back');
});
