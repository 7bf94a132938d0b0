import type { UserProfile } from '@/types/account';

export interface Session {
  /** Null while signed out. Read from storage, so it is set on an offline start. */
  userId: string | null;
  /** Null until the first server copy arrives. */
  profile: UserProfile | null;
}

export function useSession(): Session {
  return { userId: null, profile: null }; // SKELETON
}
