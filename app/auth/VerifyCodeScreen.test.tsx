import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { SIGN_IN_RESEND_DELAY_SECONDS } from '@/constants/signIn';
import { type ErrorCode, ServiceError } from '@/lib/errors';
import { renderApp } from '@/tests/support/renderApp';
import { pressButton } from '@/tests/support/userActions';

const EMAIL = 'maya@example.com';

async function renderScreen(firstErrorCode?: ErrorCode) {
  const { services } = await renderApp({
    profile: null,
    route: 'VerifyCode',
    params: { email: EMAIL },
  });
  const signInWithCode = jest.mocked(services.auth.signInWithCode).mockResolvedValue();
  if (firstErrorCode)
    signInWithCode.mockRejectedValueOnce(new ServiceError(firstErrorCode, 'test'));
  return services;
}

function enterCode(text: string) {
  return fireEventAsync.changeText(screen.getByLabelText('Sign-in code'), text);
}

it('submits once the sixth digit is entered', async () => {
  const { auth } = await renderScreen();

  await enterCode('04291');
  await enterCode('042917');

  expect(jest.mocked(auth.signInWithCode).mock.calls).toEqual([[EMAIL, '042917']]);
});

it('submits the code found on the clipboard', async () => {
  const { auth, links } = await renderScreen();
  jest.mocked(links.readClipboardText).mockResolvedValue('Valid for 10 minutes: 042917');

  await pressButton('Paste code');

  expect(auth.signInWithCode).toHaveBeenCalledWith(EMAIL, '042917');
});

it('explains when the clipboard holds no code', async () => {
  await renderScreen();

  await pressButton('Paste code');

  expect(screen.getByText('Copy the code from the email first.')).toBeOnTheScreen();
});

it.each<[ErrorCode, RegExp]>([
  ['code-incorrect', /isn’t right/],
  ['code-expired', /has expired/],
  ['code-locked', /Too many wrong tries/],
])('explains %s', async (errorCode, expectedMessage) => {
  await renderScreen(errorCode);

  await enterCode('042917');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

it.each<ErrorCode>(['code-incorrect', 'code-expired', 'code-locked'])(
  'clears the input after %s',
  async (errorCode) => {
    await renderScreen(errorCode);

    await enterCode('042917');

    expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
  },
);

it('retries the same code when the service was unreachable', async () => {
  const { auth } = await renderScreen('unreachable');
  await enterCode('042917');

  await pressButton('Try again');

  expect(auth.signInWithCode).toHaveBeenNthCalledWith(2, EMAIL, '042917');
});

describe('resending', () => {
  it('counts the time spent in the background', async () => {
    await renderScreen();

    jest.setSystemTime(Date.now() + 20_000);
    act(() => jest.advanceTimersByTime(1000));

    expect(screen.getByText(/new code in 9 seconds/)).toBeOnTheScreen();
  });

  it('requests a new code after the countdown', async () => {
    const { auth } = await renderScreen();
    act(() => jest.advanceTimersByTime(SIGN_IN_RESEND_DELAY_SECONDS * 1000));

    await pressButton('Send a new code');

    expect(auth.requestSignInCode).toHaveBeenCalledWith(EMAIL);
  });

  it('restarts the countdown with a new code', async () => {
    await renderScreen();
    act(() => jest.advanceTimersByTime(SIGN_IN_RESEND_DELAY_SECONDS * 1000));

    await pressButton('Send a new code');

    expect(screen.getByText(/new code in 30 seconds/)).toBeOnTheScreen();
  });
});
