import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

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
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await openSignOutDialog();

  await act(async () => (addEventListener.mock.lastCall?.[1] as () => void)());

  expect(screen.queryByRole('heading', { name: 'Sign out while offline?' })).toBeNull();
});
