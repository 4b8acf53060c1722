import { createSlice } from '@reduxjs/toolkit';

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { theme: 'system' },
  reducers: {
    themeSelected: (state, { payload: theme }) => ({ ...state, theme }),
  },
});

export const { themeSelected } = preferencesSlice.actions;
