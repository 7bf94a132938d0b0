import {
  type AuthError,
  AuthErrorCodes,
  OAuthProvider,
  onAuthStateChanged,
  signInWithCredential,
  signInWithCustomToken,
  signOut,
  updateProfile,
  type User,
} from 'firebase/auth';

import { type ErrorCode, ServiceError } from '@/lib/errors';
import type { AuthService } from '@/services/interfaces/auth';
import type { SignInProvider } from '@/services/interfaces/socialSignIn';

import { callFunction } from './callFunction';
import type { FirebaseClient } from './client';

const PROVIDER_IDS: Record<SignInProvider, string> = { google: 'google.com', apple: 'apple.com' };

const ERROR_CODE_BY_SDK_CODE: Record<string, ErrorCode> = {
  [AuthErrorCodes.NETWORK_REQUEST_FAILED]: 'unreachable',
  [AuthErrorCodes.TIMEOUT]: 'unreachable',
  [AuthErrorCodes.TOO_MANY_ATTEMPTS_TRY_LATER]: 'rate-limited',
};

const DELETE_ACCOUNT_TIMEOUT_MS = 300_000;

function throwServiceError(error: AuthError): never {
  const code = ERROR_CODE_BY_SDK_CODE[error.code] ?? 'unknown';
  throw new ServiceError(code, `Firebase Auth failed with code ${error.code}`, { cause: error });
}

/** Waits for the stored session to load and returns its user. Rejects while signed out. */
export async function getSignedInUser({ auth }: FirebaseClient): Promise<User> {
  await auth.authStateReady();
  if (!auth.currentUser) throw new ServiceError('unauthenticated', 'auth.currentUser is null');
  return auth.currentUser;
}

export function createAuthService(client: FirebaseClient): AuthService {
  const { auth } = client;
  // Written by `ensureProfile`, so that a failed write is retried with it.
  let providerDisplayName: string | undefined;

  return {
    async requestSignInCode(email) {
      await callFunction(client, 'requestSignInCode', { email });
    },
    async signInWithCode(email, code) {
      providerDisplayName = undefined;
      const { customToken } = await callFunction(client, 'verifySignInCode', { email, code });
      await signInWithCustomToken(auth, customToken).catch(throwServiceError);
    },
    async signInWithProvider({ provider, idToken, rawNonce, displayName }) {
      providerDisplayName = displayName;
      const credential = new OAuthProvider(PROVIDER_IDS[provider]).credential({
        idToken,
        rawNonce,
      });
      await signInWithCredential(auth, credential).catch(throwServiceError);
    },
    async ensureProfile() {
      const user = await getSignedInUser(client);
      if (providerDisplayName && !user.displayName) {
        await updateProfile(user, { displayName: providerDisplayName }).catch(throwServiceError);
      }
      await callFunction(client, 'ensureUserProfile', {});
    },
    async isLinkedToApple() {
      const { providerData } = await getSignedInUser(client);
      return providerData.some(({ providerId }) => providerId === PROVIDER_IDS.apple);
    },
    async deleteAccount(appleAuthorizationCode) {
      await callFunction(
        client,
        'deleteAccount',
        { appleAuthorizationCode },
        DELETE_ACCOUNT_TIMEOUT_MS,
      );
    },
    signOut: () => signOut(auth).catch(throwServiceError),
    subscribeToUserId: (listener) =>
      onAuthStateChanged(auth, (user) => listener(user?.uid ?? null)),
  };
}
