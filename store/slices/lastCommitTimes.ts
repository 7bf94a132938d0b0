import { createSlice } from '@reduxjs/toolkit';

import { eventPurged, planSnapshotReceived } from '../actions';

const initialState: Record<string, number> = {};

/** The commit time up to which each confirmed plan is current, by event id. */
export const lastCommitTimesSlice = createSlice({
  name: 'lastCommitTimes',
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(planSnapshotReceived, (state, { payload }) => {
        const { eventId, isComplete, lastCommitTime } = payload;
        if (isComplete || eventId in state) state[eventId] = lastCommitTime;
      })
      .addCase(eventPurged, (state, { payload: eventId }) => {
        delete state[eventId];
      }),
});
