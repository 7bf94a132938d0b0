import { selectProfile, selectUserId } from '@/store/selectors/account';
import type { UserProfile } from '@/types/account';

import { useAppSelector } from './useStore';

export interface Session {
  /** Null while signed out. Read from storage, so it is set on an offline start. */
  userId: string | null;
  /** Null until the first server copy arrives. */
  profile: UserProfile | null;
}

export function useSession(): Session {
  return { userId: useAppSelector(selectUserId), profile: useAppSelector(selectProfile) };
}
