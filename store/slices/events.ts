import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { isEqual } from 'es-toolkit';

import type { EventsById } from '@/lib/changes/eventChanges';
import type { EventSummary } from '@/types/eventSummary';

import { accountSnapshotReceived, eventPurged } from '../actions';

interface EventListState {
  isLoaded: boolean;
  confirmedById: EventsById;
  /** Fetched for the events whose plan is not stored. */
  summaryById: Record<string, EventSummary>;
}

const initialState: EventListState = { isLoaded: false, confirmedById: {}, summaryById: {} };

export const eventsSlice = createSlice({
  name: 'events',
  initialState,
  reducers: {
    summaryFetched(state, { payload }: PayloadAction<{ eventId: string; summary: EventSummary }>) {
      if (payload.eventId in state.confirmedById) {
        state.summaryById[payload.eventId] = payload.summary;
      }
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(accountSnapshotReceived, (state, { payload }) => {
        const previousById = original(state.confirmedById);
        state.isLoaded = true;
        state.confirmedById = Object.fromEntries(
          payload.events.map((event) => {
            const previous = previousById?.[event.id];
            return [event.id, previous && isEqual(previous, event) ? previous : event];
          }),
        );
      })
      .addCase(eventPurged, (state, { payload: eventId }) => {
        delete state.confirmedById[eventId];
        delete state.summaryById[eventId];
      }),
});

export const { summaryFetched } = eventsSlice.actions;
