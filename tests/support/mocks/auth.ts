import type { AuthService } from '@/services/interfaces/auth';

export function createMockAuth(): AuthService {
  return {} as AuthService; // SKELETON
}
