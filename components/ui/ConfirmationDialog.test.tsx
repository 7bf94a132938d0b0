import { screen } from '@testing-library/react-native';

import { mockBackButton } from '@/tests/support/mockBackButton';
import { renderApp } from '@/tests/support/renderApp';
import { pressButton } from '@/tests/support/userActions';

async function openSignOutDialog(): Promise<void> {
  const { setIsOnline } = await renderApp({ route: 'Settings' });
  setIsOnline(false);
  await pressButton('Sign out');
  await screen.findByRole('heading', { name: 'Sign out while offline?' });
}

it('hides the screen behind it from screen readers', async () => {
  await openSignOutDialog();

  expect(screen.queryByLabelText('Events')).toBeNull();
});

it('closes on the Android back button', async () => {
  const pressBackButton = mockBackButton();
  await openSignOutDialog();

  await pressBackButton();

  expect(screen.queryByRole('heading', { name: 'Sign out while offline?' })).toBeNull();
});
