import { generatedApi } from './generated/endpoints';
import { applyLiveChange, createLiveMutationOptions, liveQueryOptions, updateCachedQueries } from './liveQueries';
import { flattenPages } from './pagedQuery';
import { addPageRange, findInPages, mergeIntoPages } from './sortedPages';

const getSortKey = (message) => [Date.parse(message.createdAt), message.sequence];

/** Writes a MessageRead to the cached pages of its thread. Applying it twice or out of order is harmless. */
export const applyMessage = (message) =>
  applyLiveChange(
    updateCachedQueries('thread', (data, { conversationId }) =>
      conversationId === message.conversationId ? mergeIntoPages(data, message, { getKey: getSortKey }) : data,
    ),
  );

/** A deleted message leaves a placeholder only if both sides had it. */
function isHidden({ deletedAt, scheduledAt, direction, status }) {
  return Boolean(deletedAt) && (Boolean(scheduledAt) || direction === 'internal' || status === 'failed');
}

/** Returns the messages newest first. A hidden message stays cached for its revision. */
export function flattenThread(data) {
  return flattenPages(data)?.filter((message) => !isHidden(message));
}

export const messagesApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      cancelScheduledMessage: createLiveMutationOptions(applyMessage),
      createInternalNote: createLiveMutationOptions(applyMessage),
      deleteMessage: createLiveMutationOptions(applyMessage),
      retryMessage: createLiveMutationOptions(applyMessage),
      sendMessage: createLiveMutationOptions(applyMessage),
      sendTemplate: createLiveMutationOptions(applyMessage),
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      /** Takes `{ conversationId, around? }`. The next page is older, and the previous page is newer. */
      thread: build.infiniteQuery({
        ...liveQueryOptions,
        infiniteQueryOptions: {
          initialPageParam: null,
          getNextPageParam: (page) => (page.nextCursor ? { cursor: page.nextCursor } : undefined),
          getPreviousPageParam: (page) => (page.newerCursor ? { after: page.newerCursor } : undefined),
        },
        query: ({ queryArg: { conversationId, around }, pageParam }) => ({
          url: `/conversations/${encodeURIComponent(conversationId)}/messages`,
          params: pageParam ?? { around },
        }),
        transformResponse: (page) => addPageRange(page, getSortKey),
      }),
    }),
  });

/** Fetches the newest page of a conversation's thread, unless the cache already has its last message. */
export const prefetchThread =
  ({ id: conversationId, lastMessage }) =>
  (dispatch, getState) => {
    const { initiate, select } = messagesApi.endpoints.thread;
    if (lastMessage && !findInPages(select({ conversationId })(getState()).data, lastMessage.id)) {
      dispatch(initiate({ conversationId }, { subscribe: false, forceRefetch: true }));
    }
  };

export const {
  useCancelScheduledMessageMutation,
  useDeleteMessageMutation,
  useRetryMessageMutation,
  useThreadInfiniteQuery,
} = messagesApi;
