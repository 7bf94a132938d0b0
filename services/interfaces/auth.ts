import type { ProviderCredential } from './socialSignIn';

/** Methods reject with a ServiceError. */
export interface AuthService {
  requestSignInCode(email: string): Promise<void>;
  signInWithCode(email: string, code: string): Promise<void>;
  signInWithProvider(credential: ProviderCredential): Promise<void>;
  /** Has the server create the signed-in user's profile document, unless it exists. */
  ensureProfile(): Promise<void>;
  /** Resolves to whether the signed-in user has ever signed in with Apple. */
  isLinkedToApple(): Promise<boolean>;
  /** Deletes the signed-in user and all their server data. The caller wipes the device. */
  deleteAccount(appleAuthorizationCode: string | null): Promise<void>;
  signOut(): Promise<void>;
  /** Calls `listener` once the stored session is checked, then on every change. */
  subscribeToUserId(listener: (userId: string | null) => void): () => void;
}
