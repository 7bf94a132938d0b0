import type { FirebaseClient } from '@/services/firebase/client';
import type { AuthService } from '@/services/interfaces/auth';

export function createAuthService(client: FirebaseClient): AuthService {
  return {} as AuthService; // SKELETON
}
