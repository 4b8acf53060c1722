import { createSlice } from '@reduxjs/toolkit';

const initialState = { user: null, workspaceId: null, isPasswordReset: false };

export const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    signedIn: (state, { payload: { user, workspaces, isPasswordReset = false } }) => ({
      user,
      isPasswordReset,
      workspaceId: workspaces.length === 1 ? workspaces[0].id : null,
    }),
    passwordResetEnded: (state) => ({ ...state, isPasswordReset: false }),
    signedOut: () => initialState,
    /** A null payload opens the workspace chooser. */
    workspaceSelected: (state, { payload: workspaceId }) => ({ ...state, workspaceId }),
  },
});

export const { passwordResetEnded, signedIn, signedOut, workspaceSelected } = authSlice.actions;
