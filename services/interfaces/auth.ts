/** Methods reject with a ServiceError. */
export interface AuthService {
  requestSignInCode(email: string): Promise<void>;
  signInWithCode(email: string, code: string): Promise<void>;
  signOut(): Promise<void>;
  /** Calls `listener` once the stored session is checked, then on every change. */
  subscribeToUserId(listener: (userId: string | null) => void): () => void;
}
