import { createSlice } from '@reduxjs/toolkit';

/** `accessLoss` is `{ deletedMessageCount }` from losing access to a workspace until another one is selected. */
const initialState = { user: null, workspaceId: null, isPasswordReset: false, accessLoss: null };

export const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    signedIn: (state, { payload: { user, workspaces, isPasswordReset = false } }) => ({
      ...initialState,
      user,
      isPasswordReset,
      workspaceId: workspaces.length === 1 ? workspaces[0].id : null,
    }),
    passwordResetEnded: (state) => ({ ...state, isPasswordReset: false }),
    signedOut: () => initialState,
    /** A null payload opens the workspace chooser. */
    workspaceSelected: (state, { payload: workspaceId }) => ({ ...state, workspaceId, accessLoss: null }),
    workspaceAccessLost: (state, { payload: deletedMessageCount }) => ({
      ...state,
      workspaceId: null,
      accessLoss: { deletedMessageCount },
    }),
  },
});

export const { passwordResetEnded, signedIn, signedOut, workspaceAccessLost, workspaceSelected } = authSlice.actions;
