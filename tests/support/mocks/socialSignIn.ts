import type { SocialSignInService } from '@/services/interfaces/socialSignIn';

export function createMockSocialSignIn(): SocialSignInService {
  return {
    providers: ['google'],
    requestCredential: jest.fn(async (provider) => ({ provider, idToken: 'id-token' })),
    clearSession: jest.fn(async () => {}),
  };
}
