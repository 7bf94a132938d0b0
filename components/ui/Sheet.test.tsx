import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { buildThreeTablePlan } from '@/tests/support/planFixtures';
import { renderApp } from '@/tests/support/renderApp';
import { enterText } from '@/tests/support/userActions';

async function openSearchSheet() {
  const app = await renderApp({ route: 'Plan', seatingPlan: buildThreeTablePlan() });
  fireEvent.press(screen.getByRole('button', { name: 'Find a guest' }));
  return app;
}

it('hides the screen behind it from screen readers', async () => {
  await openSearchSheet();

  expect(screen.queryByRole('button', { name: 'Export' })).toBeNull();
});

it('exposes the screen to screen readers again when it closes', async () => {
  await openSearchSheet();

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(await screen.findByRole('button', { name: 'Export' })).toBeOnTheScreen();
});

it('moves the screen reader focus to its title', async () => {
  const { services } = await openSearchSheet();
  const focusView = jest.mocked(services.screenReader.focusView);

  await waitFor(() => expect(focusView).toHaveBeenCalled());

  expect(focusView.mock.lastCall?.[0]).toHaveProperty('props.role', 'heading');
});

it('never renders an input with the text from before a keystroke', async () => {
  await openSearchSheet();
  const renderedValues: unknown[] = [];
  const renderInput = TextInput.prototype.render;
  jest.spyOn(TextInput.prototype, 'render').mockImplementation(function (this: TextInput) {
    renderedValues.push(this.props.value);
    return renderInput.call(this);
  });

  await enterText('Search guests', 'A');

  expect(new Set(renderedValues)).toEqual(new Set(['A']));
});
