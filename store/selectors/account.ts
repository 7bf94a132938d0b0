import { createSelector } from '@reduxjs/toolkit';

import type { AccountPlan, UserProfile } from '@/types/account';

import type { RootState } from '../rootReducer';
import { selectNonPlanChanges } from './queue';

export function selectUserId(state: RootState): string | null {
  return state.session.userId;
}

export function selectAccountPlan(state: RootState): AccountPlan {
  return state.account.profile?.plan ?? 'free';
}

const selectPendingDisplayName = createSelector(
  [selectNonPlanChanges],
  (changes): string | null => {
    const payload = changes.findLast((change) => change.payload.type === 'renameUser')?.payload;
    return payload?.type === 'renameUser' ? payload.displayName : null;
  },
);

export const selectProfile = createSelector(
  [(state: RootState) => state.account.profile, selectPendingDisplayName],
  (profile, displayName): UserProfile | null =>
    profile && displayName !== null ? { ...profile, displayName } : profile,
);
