import { createSlice } from '@reduxjs/toolkit';

/** The timestamp that the server issued with the last applied GET /sync response. */
export const syncSlice = createSlice({
  name: 'sync',
  initialState: { timestamp: null },
  reducers: {
    syncCompleted(state, { payload: timestamp }) {
      state.timestamp = timestamp;
    },
  },
  selectors: { selectSyncTimestamp: (state) => state.timestamp },
});

export const { syncCompleted } = syncSlice.actions;
export const { selectSyncTimestamp } = syncSlice.selectors;
