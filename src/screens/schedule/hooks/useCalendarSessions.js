import { useMemo } from 'react';
import { useStaleFallback } from '../../../hooks/useStaleFallback';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { useSessionsInRangeQuery } from '../../../redux/api/sessionsApi';
import { addDaysToDate } from '../../../utils/wallClock';
import { getChunkRange } from '../calendar/dateRanges';

function useChunkQuery(date) {
  const { timeZone } = useWorkspace();
  return useStaleFallback(useSessionsInRangeQuery(useMemo(() => getChunkRange(date, timeZone), [date, timeZone])));
}

/** Loads the chunks that cover `span` days from `startDate`. `sessions` can include days around that range. */
export function useCalendarSessions({ startDate, span, staffId }) {
  const queries = [useChunkQuery(startDate), useChunkQuery(addDaysToDate(startDate, span - 1))];
  const [firstChunk, lastChunk] = queries.map((query) => query.currentData);

  const sessions = useMemo(() => {
    const sessionsById = new Map([...(firstChunk ?? []), ...(lastChunk ?? [])].map((session) => [session.id, session]));
    return [...sessionsById.values()].filter((session) => !staffId || session.staffIds.includes(staffId));
  }, [firstChunk, lastChunk, staffId]);

  async function refetch() {
    const results = await Promise.all(queries.map((query) => query.refetch()));
    return results.find((result) => result.error);
  }

  return {
    sessions,
    isLoaded: Boolean(firstChunk && lastChunk),
    isPartlyLoaded: Boolean(firstChunk) !== Boolean(lastChunk),
    error: queries.find((query) => query.isError)?.error,
    refetch,
  };
}
