import { FlashList } from '@shopify/flash-list';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useCallback, useEffect, useEffectEvent, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import { useWorkspace } from '../../hooks/useWorkspace';
import { createStyles, useTheme } from '../../theme/ThemeProvider';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { ListCell } from '../ListCell';
import { ThreadRow } from './ThreadRow';
import { buildThreadRows, getMessageKey } from './threadRows';
import { useKeyboardScroll } from './useKeyboardScroll';

const PRELOAD_ROW_COUNT = 8;
const VIEWABILITY_CONFIG = { minimumViewTime: 0, itemVisiblePercentThreshold: 5 };
/** The threshold exceeds the height of the attachment tray, which shortens the list in one step. */
const FOLLOW_NEW_MESSAGES = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };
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

/**
 * Loads `page` while its edge is near. FlashList's onStartReached fires only once, even if a request is running then.
 * After a failure only the button loads the page, so that the request is not repeated in a loop.
 */
function useAutomaticLoad(page, isNearEdge) {
  const shouldLoad = Boolean(page) && isNearEdge && !page.isLoading && !page.isError;
  const loadPage = useEffectEvent(() => page.load());
  useEffect(() => {
    if (shouldLoad) {
      loadPage();
    }
  }, [shouldLoad]);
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
  const [view, setView] = useState(null);
  const { firstMessageId: firstUnreadId, count: unreadCount } = unread ?? {};
  const rows = useMemo(
    () => buildThreadRows(messages, { timeZone, getGroupKey, firstUnreadId }),
    [firstUnreadId, getGroupKey, messages, timeZone],
  );
  const findIndex = (messageId) => messages.findIndex((message) => message.id === messageId);
  const [initialIndex] = useState(() => findIndex(initialMessageId));

  const includesMessage = (edgeMessages, message) => edgeMessages.some(({ id }) => id === message?.id);
  useAutomaticLoad(olderPage, includesMessage(messages.slice(0, PRELOAD_ROW_COUNT), view?.firstMessage));
  useAutomaticLoad(newerPage, includesMessage(messages.slice(-PRELOAD_ROW_COUNT), view?.lastMessage));

  const scrollToEnd = () => listRef.current?.scrollToEnd({ animated: false });
  useKeyboardScroll(Boolean(view?.isAtEnd), scrollToEnd);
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
    const isAtEnd = lastMessage === messages.at(-1) && !newerPage;
    const nextView = { firstMessage: visibleMessages[0], lastMessage, isAtEnd };
    setView(nextView);
    onViewChange?.(nextView);
  }

  if (messages.length === 0) {
    return (
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.empty}>
        {emptyState}
      </ScrollView>
    );
  }
  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        testID="message-list"
        data={rows}
        renderItem={renderRow}
        CellRendererComponent={ListCell}
        keyExtractor={getRowKey}
        initialScrollIndex={initialIndex >= 0 ? initialIndex : undefined}
        maintainVisibleContentPosition={newerPage ? HOLD_POSITION : FOLLOW_NEW_MESSAGES}
        contentContainerStyle={styles.content}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={olderPage ? <PageLoader label="Load earlier messages" page={olderPage} /> : null}
        ListFooterComponent={newerPage ? <PageLoader label="Load later messages" page={newerPage} /> : null}
        onViewableItemsChanged={handleViewableItemsChanged}
        viewabilityConfig={VIEWABILITY_CONFIG}
      />
      {view && !view.isAtEnd && (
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
  content: { paddingBottom: spacing.xs },
  empty: { flexGrow: 1 },
  loader: { height: 48 },
  jumpButton: {
    bottom: spacing.md,
    boxShadow: `0 4px 12px -4px ${colors.backdrop}`,
    position: 'absolute',
    right: spacing.lg,
  },
}));
