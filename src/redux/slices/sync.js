import { createSlice } from '@reduxjs/toolkit';

/** The values that the server issued with the last applied GET /sync response. */
export const syncSlice = createSlice({
  name: 'sync',
  initialState: { timestamp: null, deletedCustomerCount: 0 },
  reducers: {
    syncCompleted(state, { payload }) {
      state.timestamp = payload.timestamp;
      state.deletedCustomerCount = payload.deletedCustomerCount;
    },
  },
  selectors: {
    selectDeletedCustomerCount: (state) => state.deletedCustomerCount,
    selectSyncTimestamp: (state) => state.timestamp,
  },
});

export const { syncCompleted } = syncSlice.actions;
export const { selectDeletedCustomerCount, selectSyncTimestamp } = syncSlice.selectors;
