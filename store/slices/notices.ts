import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { SyncNotice } from '@/types/pendingChange';

import { changeCommitted, changesFailed } from '../actions';

const initialState: SyncNotice[] = [];

export const noticesSlice = createSlice({
  name: 'notices',
  initialState,
  reducers: {
    eventRemovalNoticed(state, { payload: eventName }: PayloadAction<string>) {
      state.push({ type: 'eventRemoved', eventName });
    },
    noticesShown: () => initialState,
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
        if (change) state.push({ type: 'failure', description: change.description });
      }),
});

export const { eventRemovalNoticed, noticesShown } = noticesSlice.actions;
