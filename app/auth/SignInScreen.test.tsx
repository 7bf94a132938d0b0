import { fireEventAsync, screen } from '@testing-library/react-native';
import { AppleAuthenticationButton } from 'expo-apple-authentication';

import { ServiceError } from '@/lib/errors';
import { createMockSocialSignIn } from '@/tests/support/mocks/socialSignIn';
import { renderApp } from '@/tests/support/renderApp';
import { enterText, pressButton } from '@/tests/support/userActions';

async function submitEmail(email: string) {
  await enterText('Email', email);
  await pressButton('Email me a code');
}

describe('by email', () => {
  it('shows an error for an invalid address', async () => {
    await renderApp({ profile: null });

    await submitEmail('maya@');

    expect(screen.getByRole('alert')).toHaveTextContent(/Enter an email address/);
  });

  it('requests a code for the normalized address', async () => {
    const { services } = await renderApp({ profile: null });

    await submitEmail(' Maya@Example.com ');

    expect(services.auth.requestSignInCode).toHaveBeenCalledWith('maya@example.com');
  });

  it('offers a retry when the service is unreachable', async () => {
    const { services } = await renderApp({ profile: null });
    jest
      .mocked(services.auth.requestSignInCode)
      .mockRejectedValueOnce(new ServiceError('unreachable', 'test'));
    await submitEmail('maya@example.com');

    await pressButton('Try again');

    expect(screen.getByLabelText('Sign-in code')).toBeOnTheScreen();
  });

  it('lets a rate-limited user enter an earlier code', async () => {
    const { services } = await renderApp({ profile: null });
    jest
      .mocked(services.auth.requestSignInCode)
      .mockRejectedValue(new ServiceError('rate-limited', 'test'));
    await submitEmail('maya@example.com');

    await pressButton('I already have a code');

    expect(screen.getByLabelText('Sign-in code')).toBeOnTheScreen();
  });
});

describe('by provider', () => {
  it('clears the previous user’s Google session', async () => {
    const { services } = await renderApp({ profile: null });

    expect(services.socialSignIn.clearSession).toHaveBeenCalled();
  });

  it('is silent on cancellation', async () => {
    const { services } = await renderApp({ profile: null });
    jest.mocked(services.socialSignIn.requestCredential).mockResolvedValue(null);

    await pressButton('Continue with Google');

    expect(services.auth.signInWithProvider).not.toHaveBeenCalled();
    expect(screen.queryByText(/couldn’t/)).toBeNull();
  });

  it('offers a retry after a failure', async () => {
    const { services } = await renderApp({ profile: null });
    jest.mocked(services.socialSignIn.requestCredential).mockRejectedValueOnce(new Error('test'));
    await pressButton('Continue with Google');

    await pressButton('Try again');

    expect(await screen.findByLabelText('Events')).toBeOnTheScreen();
  });

  it('signs in with Apple’s system button where it is supported', async () => {
    const socialSignIn = { ...createMockSocialSignIn(), providers: ['google', 'apple'] as const };
    const { services } = await renderApp({ profile: null, services: { socialSignIn } });

    await fireEventAsync.press(screen.UNSAFE_getByType(AppleAuthenticationButton));

    expect(services.auth.signInWithProvider).toHaveBeenCalledWith(
      expect.objectContaining({ provider: 'apple' }),
    );
  });
});
