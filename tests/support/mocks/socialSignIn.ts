import type { SocialSignInService } from '@/services/interfaces/socialSignIn';

export function createMockSocialSignIn(): SocialSignInService {
  return {} as SocialSignInService; // SKELETON
}
