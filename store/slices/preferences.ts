import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ExportOptions } from '@/types/export';

import { eventPurged } from '../actions';

export interface EventPreferences {
  isLayoutLocked: boolean;
  isDayOfMode: boolean;
}

interface PreferencesState {
  currentEventId: string | null;
  byEventId: Record<string, EventPreferences>;
  exportOptions: Partial<ExportOptions>;
}

export const DEFAULT_EVENT_PREFERENCES: EventPreferences = {
  isLayoutLocked: false,
  isDayOfMode: false,
};

const initialState: PreferencesState = { currentEventId: null, byEventId: {}, exportOptions: {} };

/** Choices that stay on this device. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    currentEventChanged(state, { payload }: PayloadAction<string>) {
      state.currentEventId = payload;
    },
    eventPreferencesUpdated(
      state,
      { payload }: PayloadAction<{ eventId: string; preferences: Partial<EventPreferences> }>,
    ) {
      state.byEventId[payload.eventId] = {
        ...(state.byEventId[payload.eventId] ?? DEFAULT_EVENT_PREFERENCES),
        ...payload.preferences,
      };
    },
    exportOptionsUpdated(state, { payload }: PayloadAction<Partial<ExportOptions>>) {
      Object.assign(state.exportOptions, payload);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(eventPurged, (state, { payload: eventId }) => {
      delete state.byEventId[eventId];
    }),
});

export const { currentEventChanged, eventPreferencesUpdated, exportOptionsUpdated } =
  preferencesSlice.actions;
