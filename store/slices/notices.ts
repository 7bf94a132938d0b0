import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { SyncNotice } from '@/types/pendingChange';

import { changeCommitted, changesFailed } from '../actions';

const initialState: SyncNotice[] = [];

export const noticesSlice = createSlice({
  name: 'notices',
  initialState,
  reducers: {
    eventRemovalNoticed(state, { payload: eventName }: PayloadAction<string>) {
      // First, since the event's screens close at once.
      state.unshift({ type: 'eventRemoved', eventName });
    },
    noticesShown(state, { payload: shownCount }: PayloadAction<number>) {
      state.splice(0, shownCount);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(changeCommitted, (state, { payload: { change, conflicts } }) => {
        if (conflicts.length === 0) return;
        const { description, payload } = change;
        state.push({ type: 'conflict', eventId: payload.eventId, description, conflicts });
      })
      .addCase(changesFailed, (state, { payload }) => {
        const [change] = payload.changes;
        // One notice at a time is enough, since the banner lists every failed change.
        if (!change || state.some(({ type }) => type === 'failure')) return;
        state.push({ type: 'failure', description: change.description });
      }),
});

export const { eventRemovalNoticed, noticesShown } = noticesSlice.actions;
