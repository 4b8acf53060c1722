import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useWorkspace } from '../../hooks/useWorkspace';
import { useGetInboxSummaryQuery, useInboxInfiniteQuery } from '../../redux/api/conversationsApi';
import { ConversationMenu } from './components/ConversationMenu';
import { ConversationRow } from './components/ConversationRow';
import { EmptyInbox } from './components/EmptyInbox';
import { InboxToolbar } from './components/InboxToolbar';
import { buildListParams, DEFAULT_FILTERS } from './filters';
import { useConversationActions } from './hooks/useConversationActions';
import { useOfflineThreads } from './hooks/useOfflineThreads';

function getSubtitle(summary, workspace) {
  const count = summary?.needsReplyCount;
  return count ? `${count.toLocaleString('en')} waiting for a reply` : workspace.name;
}

export function InboxScreen() {
  const workspace = useWorkspace();
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const [searchText, setSearchText] = useState('');
  const [menu, setMenu] = useState({ conversation: null, isVisible: false });
  const params = buildListParams(filters, useDebouncedValue(searchText.trim()));
  const query = useInboxInfiniteQuery(params, { refetchCachedPages: false });
  const summaryQuery = useGetInboxSummaryQuery();
  const actions = useConversationActions();
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const firstConversations = query.currentData?.pages[0].items;
  useOfflineThreads(params.q ? undefined : firstConversations);
  const isWorkspaceEmpty = summaryQuery.data?.hasConversations === false && !firstConversations?.length;

  const openMenu = useCallback((conversation) => setMenu({ conversation, isVisible: true }), []);
  const renderRow = useCallback(
    ({ item }) => <ConversationRow conversation={item} searchText={params.q} actions={actions} onOpenMenu={openMenu} />,
    [actions, openMenu, params.q],
  );

  function resetView() {
    setFilters(DEFAULT_FILTERS);
    setSearchText('');
  }

  return (
    <Screen>
      <TabHeader title="Inbox" subtitle={getSubtitle(summaryQuery.data, workspace)} />
      {!isWorkspaceEmpty && (
        <InboxToolbar
          filters={filters}
          onChangeFilters={setFilters}
          searchText={searchText}
          onChangeSearchText={setSearchText}
        />
      )}
      <PagedList
        key={JSON.stringify(params)}
        ref={listRef}
        query={query}
        subject="your conversations"
        renderItem={renderRow}
        emptyState={<EmptyInbox summaryQuery={summaryQuery} params={params} onReset={resetView} />}
      />
      <ConversationMenu {...menu} actions={actions} onClose={() => setMenu({ ...menu, isVisible: false })} />
    </Screen>
  );
}
