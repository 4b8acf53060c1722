import { createSlice } from '@reduxjs/toolkit';

/**
 * `unsavedView` is `{ calendarSpan, calendarAnchor }` until the server has stored it with the member.
 * `staffId` filters the calendar on this device only.
 */
export const calendarViewSlice = createSlice({
  name: 'calendarView',
  initialState: { unsavedView: null, staffId: null },
  reducers: {
    calendarViewChanged: (state, { payload: unsavedView }) => ({ ...state, unsavedView }),
    /** Keeps a view that was chosen while the request was in flight. */
    calendarViewSaved(state, { payload: { calendarSpan, calendarAnchor } }) {
      if (state.unsavedView?.calendarSpan === calendarSpan && state.unsavedView.calendarAnchor === calendarAnchor) {
        state.unsavedView = null;
      }
    },
    calendarStaffSelected: (state, { payload: staffId }) => ({ ...state, staffId }),
  },
  selectors: {
    selectUnsavedView: (state) => state.unsavedView,
    selectCalendarStaffId: (state) => state.staffId,
  },
});

export const { calendarStaffSelected, calendarViewChanged, calendarViewSaved } = calendarViewSlice.actions;
export const { selectCalendarStaffId, selectUnsavedView } = calendarViewSlice.selectors;
