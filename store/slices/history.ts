import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Change } from '@/types/change';

import { eventPurged } from '../actions';

export type HistoryDirection = 'undo' | 'redo';

/** Each stack holds applied changes, newest last. */
type EventHistory = Record<HistoryDirection, Change[]>;

interface HistoryStep {
  eventId: string;
  direction: HistoryDirection;
  entryIndex: number;
  /** What the step applied; it has no operations when nothing could be reverted. */
  change: Change;
}

const MAX_UNDO_COUNT = 200;

const initialState: Record<string, EventHistory> = {};

export const historySlice = createSlice({
  name: 'history',
  initialState,
  reducers: {
    editRecorded(state, { payload }: PayloadAction<{ eventId: string; change: Change }>) {
      const history = (state[payload.eventId] ??= { undo: [], redo: [] });
      history.undo.push(payload.change);
      history.redo = [];
      // Trimmed in batches, since removing the first entry drafts all the others.
      if (history.undo.length === 2 * MAX_UNDO_COUNT) history.undo.splice(0, MAX_UNDO_COUNT);
    },
    historyStepped(state, { payload }: PayloadAction<HistoryStep>) {
      const { eventId, direction, entryIndex, change } = payload;
      state[eventId]?.[direction].splice(entryIndex, 1);
      if (change.operations.length === 0) return;
      state[eventId]?.[direction === 'undo' ? 'redo' : 'undo'].push(change);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(eventPurged, (state, { payload: eventId }) => {
      delete state[eventId];
    }),
});

export const { editRecorded, historyStepped } = historySlice.actions;
