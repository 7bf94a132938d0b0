import { createSlice } from '@reduxjs/toolkit';
import { isEqual } from 'es-toolkit';

import type { UserProfile } from '@/types/account';

import { accountSnapshotReceived, clockMeasured } from '../actions';

interface AccountState {
  profile: UserProfile | null;
  /** Server time minus device time; null until it is measured. */
  clockOffsetMs: number | null;
}

const initialState: AccountState = { profile: null, clockOffsetMs: null };

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(accountSnapshotReceived, (state, { payload: { profile } }) => {
        // A profile that disappears is being deleted; keeping it stops the app from recreating it.
        if (profile && !isEqual(profile, state.profile)) state.profile = profile;
      })
      .addCase(clockMeasured, (state, { payload }) => {
        state.clockOffsetMs = payload.offsetMs;
      }),
});
