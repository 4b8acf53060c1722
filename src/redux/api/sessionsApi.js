import { generatedApi } from './generated/endpoints';

async function fetchAllSessions({ start, end }, _api, _extraOptions, sendQuery) {
  const sessions = [];
  let cursor;
  do {
    const { data, error } = await sendQuery({ url: '/sessions', params: { start, end, cursor } });
    if (error) {
      return { error };
    }
    sessions.push(...data.items);
    cursor = data.nextCursor;
  } while (cursor);
  return { data: sessions };
}

const sessionsApi = generatedApi.injectEndpoints({
  endpoints: (build) => ({
    /** Every session that overlaps `{ start, end }`, in start order. */
    sessionsInRange: build.query({ queryFn: fetchAllSessions, providesTags: ['sessions'] }),
    /** The route is a POST that stores nothing, so it is a query here. */
    seriesOccurrences: build.query({
      query: (body) => ({ url: '/series-previews', method: 'POST', body }),
      keepUnusedDataFor: 0,
    }),
  }),
});

/** Shows a saved booking before its session is refetched, so that the next press starts from the saved value. */
async function applySavedBooking(_argument, { dispatch, queryFulfilled }) {
  const { data: booking } = await queryFulfilled.catch(() => ({}));
  if (booking) {
    const replaceBooking = (session) => {
      session.bookings = session.bookings.map((item) => (item.id === booking.id ? booking : item));
    };
    dispatch(generatedApi.util.updateQueryData('getSession', { sessionId: booking.sessionId }, replaceBooking));
  }
}

export const { useUpdateAttendanceMutation, useUpdateBookingMutation } = generatedApi.enhanceEndpoints({
  endpoints: {
    updateAttendance: { onQueryStarted: applySavedBooking },
    updateBooking: { onQueryStarted: applySavedBooking },
  },
});

export const { useSeriesOccurrencesQuery, useSessionsInRangeQuery } = sessionsApi;
