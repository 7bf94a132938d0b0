import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import type { ProviderCredential, SocialSignInService } from '@/services/interfaces/socialSignIn';

async function requestGoogleCredential(): Promise<ProviderCredential | null> {
  await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') return null;
  const { idToken } = response.data;
  if (!idToken) throw new Error('GoogleSignin.signIn returned no idToken; check webClientId');
  return { provider: 'google', idToken };
}

async function requestAppleCredential(): Promise<ProviderCredential | null> {
  const rawNonce = randomUUID();
  try {
    const { identityToken, authorizationCode, fullName } = await signInAsync({
      requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
      // Firebase compares the token's nonce with the SHA-256 hash of `rawNonce`.
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce),
    });
    if (!identityToken || !authorizationCode) {
      throw new Error('Apple signInAsync returned no identityToken or authorizationCode');
    }
    const displayName = [fullName?.givenName, fullName?.familyName].filter(Boolean).join(' ');
    return { provider: 'apple', idToken: identityToken, rawNonce, displayName, authorizationCode };
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}

/** Requires `GoogleSignin.configure` to have been called. */
export function createSocialSignInService(): SocialSignInService {
  return {
    providers: Platform.OS === 'ios' ? ['google', 'apple'] : ['google'],
    requestCredential: (provider) =>
      provider === 'google' ? requestGoogleCredential() : requestAppleCredential(),
    async clearSession() {
      await GoogleSignin.signOut();
    },
  };
}
