import { generatedApi } from './generated/endpoints';
import {
  applyLiveChange,
  createLiveMutationOptions,
  createStoreLocal,
  liveQueryOptions,
  updateCachedQueries,
} from './liveQueries';
import { definePagedQuery } from './pagedQuery';
import { addPageRange, mergeIntoPages, mergeRecord } from './sortedPages';

const SUMMARY_TAG = { type: 'conversations', id: 'summary' };
/** A burst of changes costs one request for the counts. */
const SUMMARY_REFRESH_DELAY_MS = 500;

/** `revisions` also covers conversations that have left every list, which an older event must not bring back. */
const getChangeState = createStoreLocal(() => ({ revisions: new Map(), summaryTimer: null }));

const getSortKey = (conversation) => [Date.parse(conversation.lastMessageAt), conversation.id];

/** Mirrors the filters of GET /conversations, apart from `q`. `assignee` is a member id or "unassigned". */
function matchesFilters(conversation, { status, platform, assignee, unread, needsReply }) {
  return (
    (!status || conversation.status === status) &&
    (!platform || conversation.platform === platform) &&
    (!assignee || (conversation.assigneeId ?? 'unassigned') === assignee) &&
    (!unread || conversation.unreadCount > 0) &&
    (!needsReply || conversation.needsReply)
  );
}

const writeConversation = (conversation) => (dispatch, getState, extra) => {
  if (conversation.revision < getChangeState(extra).revisions.get(conversation.id)) {
    return;
  }
  dispatch(
    updateCachedQueries('getConversation', (cached) =>
      cached.id === conversation.id ? mergeRecord(cached, conversation) : cached,
    ),
  );
  dispatch(
    updateCachedQueries('inbox', (data, filters) =>
      mergeIntoPages(data, conversation, {
        getKey: getSortKey,
        // Only the server can tell whether a conversation matches a search.
        isIncluded: (merged, isListed) => matchesFilters(merged, filters) && (isListed || !filters.q),
      }),
    ),
  );
  dispatch(
    updateCachedQueries('listConversations', (page, { customerId }) => {
      const isIncluded = (merged) => merged.customerId === customerId;
      return mergeIntoPages({ pages: [page] }, conversation, { getKey: getSortKey, isIncluded }).pages[0];
    }),
  );
};

/** Writes a ConversationRead to every cached query. Applying it twice or out of order is harmless. */
export const applyConversation = (conversation) => (dispatch, getState, extra) => {
  const changeState = getChangeState(extra);
  if (conversation.revision > (changeState.revisions.get(conversation.id) ?? 0)) {
    changeState.revisions.set(conversation.id, conversation.revision);
    changeState.summaryTimer ??= setTimeout(() => {
      changeState.summaryTimer = null;
      dispatch(generatedApi.util.invalidateTags([SUMMARY_TAG]));
    }, SUMMARY_REFRESH_DELAY_MS);
  }
  // A search match belongs to the one list that it came from.
  const { matchedMessage, ...sharedFields } = conversation;
  dispatch(applyLiveChange(writeConversation(sharedFields)));
};

/** Stores a list item as the result of getConversation, so that its screen opens at once and offline. */
export const cacheConversation = (conversation) => (dispatch, getState) => {
  const arg = { conversationId: conversation.id };
  const cached = generatedApi.endpoints.getConversation.select(arg)(getState()).data;
  if (!cached || cached.revision < conversation.revision) {
    dispatch(generatedApi.util.upsertQueryEntries([{ endpointName: 'getConversation', arg, value: conversation }]));
  }
};

const applyReadCursor = (cursor, { conversationId }) =>
  generatedApi.util.updateQueryData('getReadCursor', { conversationId }, () => cursor);

export const conversationsApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      getConversation: liveQueryOptions,
      getInboxSummary: { providesTags: [SUMMARY_TAG, 'connections'] },
      getReadCursor: { providesTags: [] },
      // The conversations on a customer's record. It keeps its tag, so deleting the customer removes it from the cache.
      listConversations: {
        onQueryStarted: liveQueryOptions.onQueryStarted,
        transformResponse: (page) => addPageRange(page, getSortKey),
      },
      markConversationRead: createLiveMutationOptions(applyConversation),
      markConversationUnread: createLiveMutationOptions(applyConversation),
      reportTyping: { invalidatesTags: [] },
      updateConversation: {
        ...createLiveMutationOptions(applyConversation),
        invalidatesTags: (result, error, { conversationUpdate }) =>
          result && 'customerId' in conversationUpdate ? ['conversations', 'customers'] : [],
      },
      updateReadCursor: createLiveMutationOptions(applyReadCursor),
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      inbox: build.infiniteQuery(
        definePagedQuery((filters) => ({ url: '/conversations', params: filters }), {
          ...liveQueryOptions,
          transformResponse: (page) => addPageRange(page, getSortKey),
        }),
      ),
    }),
  });

export const {
  useGetConversationQuery,
  useGetInboxSummaryQuery,
  useGetReadCursorQuery,
  useInboxInfiniteQuery,
  useMarkConversationReadMutation,
  useReportTypingMutation,
  useUpdateConversationMutation,
  useUpdateReadCursorMutation,
} = conversationsApi;
