import type { SocialSignInService } from '@/services/interfaces/socialSignIn';

export function createSocialSignInService(): SocialSignInService {
  return {} as SocialSignInService; // SKELETON
}
