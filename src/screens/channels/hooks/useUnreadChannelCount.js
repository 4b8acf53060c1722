import { useListTeamChannelsQuery } from '../../../redux/api/teamChannelsApi';

/** Counts the unread messages of the channels that are not archived. */
export function countUnreadMessages(channels = []) {
  return channels.reduce((sum, { archived, unreadCount }) => sum + (archived ? 0 : unreadCount), 0);
}

export function useUnreadChannelCount() {
  const selectFromResult = ({ data }) => ({ count: countUnreadMessages(data?.items) });
  return useListTeamChannelsQuery(undefined, { selectFromResult }).count;
}
