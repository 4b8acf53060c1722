import { refetchSubscribedQueries } from './baseApi';
import { generatedApi } from './generated/endpoints';
import { applyLiveChange, liveQueryOptions, updateCachedQueries } from './liveQueries';
import { definePagedQuery } from './pagedQuery';
import { addPageRange, mergeIntoPages } from './sortedPages';

const THREAD_PAGE_SIZE = 60;

// Both queries keep their tags, so they are refetched after a reconnection. In between, events update them.
const { onQueryStarted: replayLiveChanges } = liveQueryOptions;
const getSortKey = (message) => [message.sequence, 0];

export const teamChannelsApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      listTeamChannels: { onQueryStarted: replayLiveChanges },
      markTeamChannelRead: { invalidatesTags: [] },
      sendTeamMessage: { invalidatesTags: [] },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      /** Takes `{ channelId }`. The next page is older. */
      teamThread: build.infiniteQuery(
        definePagedQuery(
          ({ channelId }) => ({
            url: `/team-channels/${encodeURIComponent(channelId)}/messages`,
            params: { limit: THREAD_PAGE_SIZE },
          }),
          {
            providesTags: ['teamMessages'],
            onQueryStarted: replayLiveChanges,
            transformResponse: (page) => addPageRange(page, getSortKey),
          },
        ),
      ),
    }),
  });

const updateChannel = (channelId, update) =>
  updateCachedQueries('listTeamChannels', (data) => ({
    ...data,
    items: data.items.map((channel) => (channel.id === channelId ? update(channel) : channel)),
  }));

function addMessageToChannel(channel, message, isOwn) {
  if (message.sequence <= channel.lastSequence) {
    return channel;
  }
  const { memberId, body, attachments, createdAt, sequence } = message;
  return {
    ...channel,
    lastSequence: sequence,
    lastMessage: { memberId, body, attachmentKind: attachments[0]?.kind ?? null, createdAt },
    unreadCount: channel.unreadCount + (isOwn || sequence <= channel.lastReadSequence ? 0 : 1),
  };
}

/** Writes a TeamMessageRead to its thread and to the channel list. Applying it twice is harmless. */
export const applyTeamMessage =
  (message, { isOwn }) =>
  (dispatch, getState) => {
    const { channelId, sequence } = message;
    const { data: channels } = teamChannelsApi.endpoints.listTeamChannels.select()(getState());
    const knownSequence = channels?.items.find(({ id }) => id === channelId)?.lastSequence ?? 0;
    const updateThread = updateCachedQueries('teamThread', (data, args) =>
      args.channelId === channelId ? mergeIntoPages(data, message, { getKey: getSortKey }) : data,
    );
    dispatch(applyLiveChange(updateThread));
    dispatch(applyLiveChange(updateChannel(channelId, (channel) => addMessageToChannel(channel, message, isOwn))));
    // Sequences have no gaps, so a jump means that an event was lost.
    if (sequence > knownSequence + 1) {
      dispatch(generatedApi.util.invalidateTags(['teamChannels']));
      dispatch(refetchSubscribedQueries(['teamMessages']));
    }
  };

export const applyChannelRead = ({ channelId, lastReadSequence }) =>
  applyLiveChange(
    updateChannel(channelId, (channel) => {
      const unreadCount = Math.min(channel.unreadCount, Math.max(0, channel.lastSequence - lastReadSequence));
      return lastReadSequence > channel.lastReadSequence ? { ...channel, lastReadSequence, unreadCount } : channel;
    }),
  );

/** Resolves to `{ data, error }`. */
export const sendTeamMessage = (channelId, teamMessageCreate) => async (dispatch) => {
  const { initiate } = teamChannelsApi.endpoints.sendTeamMessage;
  const result = await dispatch(initiate({ channelId, teamMessageCreate }, { track: false }));
  if (result.data) {
    dispatch(applyTeamMessage(result.data, { isOwn: true }));
  }
  return result;
};

/** Clears the count at once. If the request fails, the next fetch of the list restores it. */
export const markChannelRead = (channelId, lastReadSequence) => (dispatch) => {
  const { initiate } = teamChannelsApi.endpoints.markTeamChannelRead;
  dispatch(applyChannelRead({ channelId, lastReadSequence }));
  dispatch(initiate({ channelId, teamChannelCursorUpdate: { lastReadSequence } }, { track: false }));
};

export const {
  useCreateTeamChannelMutation,
  useListTeamChannelsQuery,
  useTeamThreadInfiniteQuery,
  useUpdateTeamChannelMutation,
} = teamChannelsApi;
