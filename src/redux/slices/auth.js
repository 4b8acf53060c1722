import { createSlice } from '@reduxjs/toolkit';

const initialState = { user: null, workspaceId: null };

export const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    signedIn: (state, { payload: { user, workspaces } }) => ({
      user,
      workspaceId: workspaces.length === 1 ? workspaces[0].id : null,
    }),
    signedOut: () => initialState,
    /** A null payload opens the workspace chooser. */
    workspaceSelected: (state, { payload: workspaceId }) => ({ ...state, workspaceId }),
  },
});

export const { signedIn, signedOut, workspaceSelected } = authSlice.actions;
