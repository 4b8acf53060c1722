import { createSlice } from '@reduxjs/toolkit';
import { signedIn, signedOut } from './auth';

const initialState = { accessToken: null, refreshToken: null };

export const tokensSlice = createSlice({
  name: 'tokens',
  initialState,
  reducers: {
    accessTokenRefreshed: (state, { payload: accessToken }) => ({ ...state, accessToken }),
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedIn, (state, { payload }) => ({ accessToken: payload.token, refreshToken: payload.refreshToken }))
      .addCase(signedOut, () => initialState),
});

export const { accessTokenRefreshed } = tokensSlice.actions;
