import { createSlice } from '@reduxjs/toolkit';
import { staleQueriesErased } from './staleQueries';

const INITIAL_STATE = { byCustomerId: {} };

/** The first message to each customer whose request has no outcome yet. The server may have it. */
export const firstMessagesSlice = createSlice({
  name: 'firstMessages',
  initialState: INITIAL_STATE,
  reducers: {
    /** `request` is a FirstMessageCreate, and `body` its rendered text. */
    firstMessageStarted(state, { payload: { customerId, request, body } }) {
      state.byCustomerId[customerId] = { request, body };
    },
    firstMessageRemoved(state, { payload: { customerId } }) {
      delete state.byCustomerId[customerId];
    },
  },
  // An entry can hold the name and phone of the deleted customer.
  extraReducers: (builder) => builder.addCase(staleQueriesErased, () => INITIAL_STATE),
  selectors: { selectFirstMessage: (state, customerId) => state.byCustomerId[customerId] },
});

export const { firstMessageRemoved, firstMessageStarted } = firstMessagesSlice.actions;
export const { selectFirstMessage } = firstMessagesSlice.selectors;
