import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { changeCommitted, changesFailed, changesQueued, eventPurged } from '../actions';

interface SessionState {
  userId: string | null;
  /** Random for each launch, so that storage restored from a backup reuses no sequence number. */
  clientId: string;
  lastSequenceNumber: number;
  isOnline: boolean;
  /** The number of times that the app has returned to the foreground. */
  resumeCount: number;
  /** Whether the latest attempt to send a change got no answer. */
  isServerUnreachable: boolean;
  /** The only queued change that may have reached the server. */
  lastAttemptedChangeId: string | null;
  hasStorageWriteFailed: boolean;
  /** The events that the user is leaving, whose removal needs no explanation. */
  leavingEventIds: string[];
}

const initialState: SessionState = {
  userId: null,
  clientId: '',
  lastSequenceNumber: 0,
  isOnline: true,
  resumeCount: 0,
  isServerUnreachable: false,
  lastAttemptedChangeId: null,
  hasStorageWriteFailed: false,
  leavingEventIds: [],
};

function removeLeavingEventId(
  state: SessionState,
  { payload: eventId }: PayloadAction<string>,
): void {
  state.leavingEventIds = state.leavingEventIds.filter((id) => id !== eventId);
}

/** State that lasts for one launch and one user. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    connectionChanged(state, { payload: isOnline }: PayloadAction<boolean>) {
      state.isOnline = isOnline;
      state.isServerUnreachable = false;
    },
    appResumed(state) {
      state.resumeCount += 1;
    },
    sendStarted(state, { payload: changeId }: PayloadAction<string>) {
      state.lastAttemptedChangeId = changeId;
    },
    sendInterrupted(state) {
      state.isServerUnreachable = true;
    },
    storageWriteSettled(state, { payload }: PayloadAction<{ hasFailed: boolean }>) {
      state.hasStorageWriteFailed = payload.hasFailed;
    },
    eventLeaveStarted(state, { payload: eventId }: PayloadAction<string>) {
      state.leavingEventIds.push(eventId);
    },
    eventLeaveFailed: removeLeavingEventId,
  },
  extraReducers: (builder) =>
    builder
      .addCase(changesQueued, (state, { payload: changes }) => {
        state.lastSequenceNumber += changes.length;
      })
      .addCase(eventPurged, removeLeavingEventId)
      .addMatcher(
        (action) => changeCommitted.match(action) || changesFailed.match(action),
        (state) => {
          state.isServerUnreachable = false;
        },
      ),
});

export const {
  connectionChanged,
  appResumed,
  sendStarted,
  sendInterrupted,
  storageWriteSettled,
  eventLeaveStarted,
  eventLeaveFailed,
} = sessionSlice.actions;
