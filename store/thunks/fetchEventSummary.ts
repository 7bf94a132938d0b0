import { createAsyncThunk } from '@reduxjs/toolkit';

import { summaryFetched } from '../slices/events';
import type { StoreServices } from '../types';

/** A failure leaves the stored summary in place. */
export const fetchEventSummary = createAsyncThunk<void, string, { extra: StoreServices }>(
  'events/fetchSummary',
  async (eventId, { dispatch, extra: { database } }) => {
    dispatch(summaryFetched({ eventId, summary: await database.fetchEventSummary(eventId) }));
  },
);
