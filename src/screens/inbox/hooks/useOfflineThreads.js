import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { cacheConversation } from '../../../redux/api/conversationsApi';
import { prefetchThread } from '../../../redux/api/messagesApi';

const OFFLINE_THREAD_COUNT = 10;
/** Lets the list render first, and lets a burst of changes settle. */
const PREFETCH_DELAY_MS = 1000;

/** Caches the threads of the first `conversations`, so that they open without a network. */
export function useOfflineThreads(conversations) {
  const dispatch = useDispatch();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!conversations || !isOnline) {
      return undefined;
    }
    const timer = setTimeout(() => {
      for (const conversation of conversations.slice(0, OFFLINE_THREAD_COUNT)) {
        dispatch(cacheConversation(conversation));
        dispatch(prefetchThread(conversation));
      }
    }, PREFETCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [conversations, dispatch, isOnline]);
}
