import type { SocialSignInService } from '@/services/interfaces/socialSignIn';

export function createFakeSocialSignIn(): SocialSignInService {
  return {} as SocialSignInService; // SKELETON
}
