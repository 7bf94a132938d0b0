import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ExportSnapshot } from '@/types/event';

import { eventPurged, planSnapshotReceived } from '../actions';

interface ExportSnapshotsState {
  /** The newest export that the server holds. */
  confirmedByEventId: Record<string, ExportSnapshot>;
  /** This user's newest export as a viewer, which is not sent to the server. */
  deviceOnlyByEventId: Record<string, ExportSnapshot>;
}

const initialState: ExportSnapshotsState = { confirmedByEventId: {}, deviceOnlyByEventId: {} };

export const exportSnapshotsSlice = createSlice({
  name: 'exportSnapshots',
  initialState,
  reducers: {
    viewerExportRecorded(
      state,
      { payload }: PayloadAction<{ eventId: string; snapshot: ExportSnapshot }>,
    ) {
      state.deviceOnlyByEventId[payload.eventId] = payload.snapshot;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(planSnapshotReceived, (state, { payload: { eventId, latestExport } }) => {
        if (latestExport) state.confirmedByEventId[eventId] = latestExport;
        else delete state.confirmedByEventId[eventId];
      })
      .addCase(eventPurged, (state, { payload: eventId }) => {
        delete state.confirmedByEventId[eventId];
        delete state.deviceOnlyByEventId[eventId];
      }),
});

export const { viewerExportRecorded } = exportSnapshotsSlice.actions;
