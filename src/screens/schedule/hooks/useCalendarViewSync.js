import { useEffect, useEffectEvent, useRef } from 'react';
import { useSelector, useStore } from 'react-redux';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useResync } from '../../../realtime/RealtimeProvider';
import { generatedApi } from '../../../redux/api/generated/endpoints';
import { calendarViewSaved, selectUnsavedView } from '../../../redux/slices/calendarView';

/** Sends views one at a time, so the latest is stored last. A failure leaves the view unsaved. */
async function sendUnsavedViews({ dispatch, getState }) {
  for (let view = selectUnsavedView(getState()); view; view = selectUnsavedView(getState())) {
    const { error } = await dispatch(
      generatedApi.endpoints.updateCurrentMember.initiate({ currentMemberUpdate: view }),
    );
    if (error) {
      return;
    }
    dispatch(generatedApi.util.updateQueryData('getCurrentMember', undefined, (member) => ({ ...member, ...view })));
    dispatch(calendarViewSaved(view));
  }
}

/** Stores the calendar's span and date with the member, at once or after the next reconnection. */
export function useCalendarViewSync() {
  const store = useStore();
  const isOnline = useIsOnline();
  const unsavedView = useSelector(selectUnsavedView);
  const isSendingRef = useRef(false);

  async function saveView() {
    if (!isSendingRef.current) {
      isSendingRef.current = true;
      await sendUnsavedViews(store);
      isSendingRef.current = false;
    }
  }

  const handleViewChange = useEffectEvent(saveView);
  useEffect(() => {
    if (isOnline && unsavedView) {
      handleViewChange();
    }
  }, [isOnline, unsavedView]);
  useResync(saveView);
}
