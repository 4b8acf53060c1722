import { createSlice } from '@reduxjs/toolkit';

export const networkSlice = createSlice({
  name: 'network',
  initialState: { isOnline: true },
  reducers: {
    connectivityChanged: (state, { payload: isOnline }) => ({ isOnline }),
  },
});

export const { connectivityChanged } = networkSlice.actions;
