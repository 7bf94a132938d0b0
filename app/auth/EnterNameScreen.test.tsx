import { screen } from '@testing-library/react-native';

import { ServiceError } from '@/lib/errors';
import { createMockAuth } from '@/tests/support/mocks/auth';
import { createMockDatabase } from '@/tests/support/mocks/database';
import { renderApp } from '@/tests/support/renderApp';
import { enterText, pressButton } from '@/tests/support/userActions';

async function submitName(displayName: string) {
  const app = await renderApp({ profile: { displayName: '' }, event: null });
  await enterText('Your name', displayName);
  await pressButton('Continue');
  return app;
}

it('saves the trimmed name', async () => {
  const { database } = await submitName(' Noor Haver ');

  expect(database.getServerState().profile?.displayName).toBe('Noor Haver');
});

it('refuses a blank name', async () => {
  await submitName('  ');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter your name.');
});

describe('when the profile cannot be loaded', () => {
  async function renderFailure() {
    const auth = createMockAuth();
    jest.mocked(auth.ensureProfile).mockRejectedValueOnce(new ServiceError('unreachable', 'test'));
    await renderApp({
      event: null,
      services: { auth, database: createMockDatabase({ profile: null }) },
    });
    return auth;
  }

  it('returns to the loading state on retry', async () => {
    const auth = await renderFailure();

    await pressButton('Try again');

    expect(auth.ensureProfile).toHaveBeenCalledTimes(2);
    expect(screen.getByText('Getting your account ready…')).toBeOnTheScreen();
  });

  it('lets the user sign out', async () => {
    await renderFailure();

    await pressButton('Sign out');

    expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
  });
});
