import { screen } from '@testing-library/react-native';

import { ServiceError } from '@/lib/errors';
import type { ProviderCredential } from '@/services/interfaces/socialSignIn';
import { TEST_USER_ID } from '@/tests/support/builders';
import { createMockListSubscriber, createMockSharing } from '@/tests/support/mocks/sharing';
import { createMockSocialSignIn } from '@/tests/support/mocks/socialSignIn';
import { renderApp, type RenderAppOptions } from '@/tests/support/renderApp';
import { enterText, pressButton } from '@/tests/support/userActions';
import type { Membership } from '@/types/event';

async function renderScreen(options: RenderAppOptions = {}) {
  return (await renderApp({ route: 'DeleteAccount', params: {}, ...options })).services;
}

async function submitConfirmation(text: string) {
  await enterText('Type DELETE to confirm', text);
  await pressButton('Delete my account');
}

it('names the members who lose access', async () => {
  const member: Membership = {
    userId: 'jonas',
    role: 'viewer',
    displayName: 'Jonas Weber',
    email: 'jonas@example.com',
    addedAt: 0,
  };

  await renderScreen({
    event: { memberIds: [TEST_USER_ID, member.userId] },
    services: {
      sharing: createMockSharing({ subscribeToMembers: createMockListSubscriber([member]) }),
    },
  });

  expect(screen.getByText('Jonas Weber will lose access')).toBeOnTheScreen();
});

it('deletes nothing without the typed confirmation', async () => {
  const { auth } = await renderScreen();

  await submitConfirmation('yes');

  expect(auth.deleteAccount).not.toHaveBeenCalled();
});

it('accepts the confirmation in lower case', async () => {
  const { auth } = await renderScreen();

  await submitConfirmation('delete');

  expect(auth.deleteAccount).toHaveBeenCalledWith(null);
});

it('returns to sign-in after the deletion', async () => {
  await renderScreen();

  await submitConfirmation('DELETE');

  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
});

it('stays signed in after a failure', async () => {
  const { auth } = await renderScreen();
  jest.mocked(auth.deleteAccount).mockRejectedValue(new ServiceError('unreachable', 'test'));

  await submitConfirmation('DELETE');

  expect(screen.getByText('We couldn’t finish deleting your account')).toBeOnTheScreen();
  expect(auth.signOut).not.toHaveBeenCalled();
});

describe('an account linked to Apple', () => {
  async function renderAppleAccount(credential: ProviderCredential | null) {
    const socialSignIn = {
      ...createMockSocialSignIn(),
      providers: ['apple'] as const,
      requestCredential: async () => credential,
    };
    const { auth } = await renderScreen({ services: { socialSignIn } });
    jest.mocked(auth.isLinkedToApple).mockResolvedValue(true);
    return auth;
  }

  it('is deleted with a new authorization code', async () => {
    const auth = await renderAppleAccount({
      provider: 'apple',
      idToken: 'id-token',
      authorizationCode: 'apple-code',
    });

    await submitConfirmation('DELETE');

    expect(auth.deleteAccount).toHaveBeenCalledWith('apple-code');
  });

  it('is kept when the user cancels Apple’s prompt', async () => {
    const auth = await renderAppleAccount(null);

    await submitConfirmation('DELETE');

    expect(auth.deleteAccount).not.toHaveBeenCalled();
  });
});
