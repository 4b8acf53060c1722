import { useRef } from 'react';
import { ErrorState } from '../../components/ErrorState';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ChatLayout } from '../../components/chat/ChatLayout';
import { ThreadSkeleton } from '../../components/chat/ThreadSkeleton';
import { useListTeamChannelsQuery } from '../../redux/api/teamChannelsApi';
import { ChannelFooter } from './components/ChannelFooter';
import { ChannelHeader } from './components/ChannelHeader';
import { ChannelThread } from './components/ChannelThread';

const NOT_FOUND_ERROR = { code: 'not_found' };

export function TeamChannelScreen({ route }) {
  const listRef = useRef(null);
  const { data, error, isFetching, refetch } = useListTeamChannelsQuery();
  const channel = data?.items.find(({ id }) => id === route.params.channelId);

  if (!channel) {
    return (
      <Screen>
        <ScreenHeader />
        {isFetching ? (
          <ThreadSkeleton />
        ) : (
          <ErrorState error={error ?? NOT_FOUND_ERROR} onRetry={refetch} subject="this channel" />
        )}
      </Screen>
    );
  }
  return (
    <Screen>
      <ChannelHeader channel={channel} />
      <OfflineBanner message="You're offline. Showing saved messages." />
      <ChatLayout
        key={channel.id}
        footer={<ChannelFooter channel={channel} onQueue={() => listRef.current?.scrollToEnd()} />}
      >
        <ChannelThread ref={listRef} channel={channel} />
      </ChatLayout>
    </Screen>
  );
}
