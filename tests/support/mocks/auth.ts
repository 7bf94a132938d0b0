import type { AuthService } from '@/services/interfaces/auth';

import { TEST_USER_ID } from '../builders';

/** Starts signed in as `initialUserId`. Every sign-in succeeds, as `TEST_USER_ID`. */
export function createMockAuth(initialUserId: string | null = TEST_USER_ID): AuthService {
  const listeners = new Set<(userId: string | null) => void>();
  let currentUserId = initialUserId;

  async function setUserId(userId: string | null): Promise<void> {
    currentUserId = userId;
    listeners.forEach((listener) => listener(userId));
  }

  return {
    requestSignInCode: jest.fn(async () => {}),
    signInWithCode: jest.fn(() => setUserId(TEST_USER_ID)),
    signInWithProvider: jest.fn(() => setUserId(TEST_USER_ID)),
    ensureProfile: jest.fn(async () => {}),
    isLinkedToApple: jest.fn(async () => false),
    deleteAccount: jest.fn(async () => {}),
    signOut: jest.fn(() => setUserId(null)),
    subscribeToUserId(listener) {
      listeners.add(listener);
      listener(currentUserId);
      return () => listeners.delete(listener);
    },
  };
}
