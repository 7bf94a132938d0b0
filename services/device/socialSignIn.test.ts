import { createHash } from 'node:crypto';

import { GoogleSignin, type User } from '@react-native-google-signin/google-signin';
import { type AppleAuthenticationCredential, signInAsync } from 'expo-apple-authentication';
import { Platform } from 'react-native';

import { createSocialSignInService } from './socialSignIn';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: { hasPlayServices: jest.fn(), signIn: jest.fn(), signOut: jest.fn() },
}));
jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: { FULL_NAME: 0, EMAIL: 1 },
  signInAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
    randomUUID: crypto.randomUUID,
    digestStringAsync: async (algorithm: string, data: string) =>
      crypto.createHash(algorithm).update(data).digest('hex'),
  };
});

const service = createSocialSignInService();

it('offers Apple only on iOS', () => {
  expect(service.providers).toEqual(Platform.OS === 'ios' ? ['google', 'apple'] : ['google']);
});

describe('Google', () => {
  function mockSignIn(idToken: string | null) {
    jest
      .mocked(GoogleSignin.signIn)
      .mockResolvedValue({ type: 'success', data: { idToken } as User });
  }

  it('returns the ID token', async () => {
    mockSignIn('google-token');

    expect(await service.requestCredential('google')).toEqual({
      provider: 'google',
      idToken: 'google-token',
    });
  });

  it('returns null on cancellation', async () => {
    jest.mocked(GoogleSignin.signIn).mockResolvedValue({ type: 'cancelled', data: null });

    expect(await service.requestCredential('google')).toBeNull();
  });

  it('rejects a response without an ID token', async () => {
    mockSignIn(null);

    await expect(service.requestCredential('google')).rejects.toThrow('webClientId');
  });

  it('rejects without Play services', async () => {
    const error = { code: 'PLAY_SERVICES_NOT_AVAILABLE' };
    jest.mocked(GoogleSignin.hasPlayServices).mockRejectedValueOnce(error);

    await expect(service.requestCredential('google')).rejects.toBe(error);
  });

  it('signs out of the native SDK when the session is cleared', async () => {
    await service.clearSession();

    expect(GoogleSignin.signOut).toHaveBeenCalled();
  });
});

describe('Apple', () => {
  beforeEach(() => {
    jest.mocked(signInAsync).mockResolvedValue({
      identityToken: 'apple-token',
      authorizationCode: 'apple-code',
      fullName: { givenName: 'Maya', familyName: 'Lind' },
    } as AppleAuthenticationCredential);
  });

  it('returns the token, the authorization code and the name', async () => {
    expect(await service.requestCredential('apple')).toMatchObject({
      idToken: 'apple-token',
      authorizationCode: 'apple-code',
      displayName: 'Maya Lind',
    });
  });

  it('sends Apple the SHA-256 hash of the returned nonce', async () => {
    const credential = await service.requestCredential('apple');

    const nonce = createHash('sha256').update(credential!.rawNonce!).digest('hex');
    expect(signInAsync).toHaveBeenLastCalledWith(expect.objectContaining({ nonce }));
  });

  it('returns null on cancellation', async () => {
    jest.mocked(signInAsync).mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' });

    expect(await service.requestCredential('apple')).toBeNull();
  });

  it('rejects on any other failure', async () => {
    jest.mocked(signInAsync).mockRejectedValue({ code: 'ERR_REQUEST_FAILED' });

    await expect(service.requestCredential('apple')).rejects.toEqual({
      code: 'ERR_REQUEST_FAILED',
    });
  });
});
