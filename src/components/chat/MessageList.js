import { FlashList } from '@shopify/flash-list';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useCallback, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import { useWorkspace } from '../../hooks/useWorkspace';
import { createStyles, useTheme } from '../../theme/ThemeProvider';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { ThreadRow } from './ThreadRow';
import { buildThreadRows, getMessageKey } from './threadRows';

const VIEWABILITY_CONFIG = { minimumViewTime: 0, itemVisiblePercentThreshold: 5 };
const FOLLOW_NEW_MESSAGES = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.15 };
const HOLD_POSITION = { startRenderingFromBottom: true };

const getRowKey = (row) => getMessageKey(row.message);

function PageLoader({ label, page }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return page.isLoading ? (
    <ActivityIndicator color={colors.accentText} style={styles.loader} />
  ) : (
    <Button variant="link" label={label} onPress={page.load} style={styles.loader} />
  );
}

/** After a failure only the button loads the page, so that reaching the edge does not repeat the request. */
function loadAutomatically(page) {
  if (page && !page.isLoading && !page.isError) {
    page.load();
  }
}

/**
 * A virtualized thread. `messages` are oldest first, each with `id`, `createdAt` and an optional `clientMessageId`.
 *
 * - `MessageComponent` receives `{ message, isGroupStart, isGroupEnd }`. It and `getGroupKey` must be stable.
 * - `olderPage` and `newerPage` are `{ load, isLoading, isError }`, or absent at that end of the thread.
 * - It opens at `initialMessageId`, or at the end. `unread` is `{ firstMessageId, count }`.
 * - `onViewChange` receives `{ firstMessage, lastMessage, isAtEnd }` for the visible rows.
 * - `onJumpToLatest` replaces scrolling to the end. `ref` has `scrollToEnd()` and `scrollToMessage(messageId)`.
 */
export function MessageList({
  ref,
  messages,
  MessageComponent,
  getGroupKey,
  olderPage,
  newerPage,
  initialMessageId,
  highlightedMessageId,
  unread,
  emptyState,
  onViewChange,
  onJumpToLatest,
}) {
  const styles = useStyles();
  const { timeZone } = useWorkspace();
  const listRef = useRef(null);
  const [isAtEnd, setIsAtEnd] = useState(true);
  const { firstMessageId: firstUnreadId, count: unreadCount } = unread ?? {};
  const rows = useMemo(
    () => buildThreadRows(messages, { timeZone, getGroupKey, firstUnreadId }),
    [firstUnreadId, getGroupKey, messages, timeZone],
  );
  const findIndex = (messageId) => messages.findIndex((message) => message.id === messageId);
  const [initialIndex] = useState(() => findIndex(initialMessageId));

  const scrollToEnd = () => listRef.current?.scrollToEnd({ animated: false });
  useImperativeHandle(ref, () => ({
    scrollToEnd,
    scrollToMessage: (messageId) => listRef.current.scrollToIndex({ index: findIndex(messageId), viewPosition: 0.3 }),
  }));

  const renderRow = useCallback(
    ({ item: row }) => (
      <ThreadRow
        {...row}
        MessageComponent={MessageComponent}
        unreadCount={row.message.id === firstUnreadId ? unreadCount : 0}
        isHighlighted={row.message.id === highlightedMessageId}
      />
    ),
    [MessageComponent, firstUnreadId, highlightedMessageId, unreadCount],
  );

  function handleViewableItemsChanged({ viewableItems }) {
    const visibleMessages = viewableItems.flatMap(({ item }) => item?.message ?? []);
    if (visibleMessages.length === 0) {
      return;
    }
    const lastMessage = visibleMessages.at(-1);
    const isLastRowVisible = lastMessage === messages.at(-1) && !newerPage;
    setIsAtEnd(isLastRowVisible);
    onViewChange?.({ firstMessage: visibleMessages[0], lastMessage, isAtEnd: isLastRowVisible });
  }

  if (messages.length === 0) {
    return <ScrollView contentContainerStyle={styles.empty}>{emptyState}</ScrollView>;
  }
  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        testID="message-list"
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        initialScrollIndex={initialIndex >= 0 ? initialIndex : undefined}
        maintainVisibleContentPosition={newerPage ? HOLD_POSITION : FOLLOW_NEW_MESSAGES}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={olderPage ? <PageLoader label="Load earlier messages" page={olderPage} /> : null}
        ListFooterComponent={newerPage ? <PageLoader label="Load later messages" page={newerPage} /> : null}
        onStartReached={() => loadAutomatically(olderPage)}
        onStartReachedThreshold={1}
        onEndReached={() => loadAutomatically(newerPage)}
        onViewableItemsChanged={handleViewableItemsChanged}
        viewabilityConfig={VIEWABILITY_CONFIG}
      />
      {!isAtEnd && (
        <IconButton
          icon={ChevronDown}
          label="Jump to latest"
          variant="outlined"
          onPress={() => (onJumpToLatest ?? scrollToEnd)()}
          style={styles.jumpButton}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  container: { flex: 1 },
  empty: { flexGrow: 1 },
  loader: { height: 48 },
  jumpButton: {
    bottom: spacing.md,
    boxShadow: `0 4px 12px -4px ${colors.backdrop}`,
    position: 'absolute',
    right: spacing.lg,
  },
}));
