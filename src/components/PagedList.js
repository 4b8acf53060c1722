import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { flattenPages } from '../redux/api/pagedQuery';
import { useTheme } from '../theme/ThemeProvider';
import { Button } from './Button';
import { ListCell } from './ListCell';
import { QueryContent } from './QueryContent';

// FlashList otherwise keeps its position when a row is inserted at the top, which hides that row.
const SHOW_INSERTED_ROWS = { disabled: true };

/** A virtualized list over a `definePagedQuery` result, with its loading, empty and error states. */
export function PagedList({ query, subject, skeleton, emptyState, ...listProps }) {
  const { colors } = useTheme();
  const refreshControl = usePullToRefresh(query.refetch);
  const items = useMemo(() => flattenPages(query.currentData), [query.currentData]);

  function fetchNextPage() {
    if (query.hasNextPage && !query.isFetching) {
      query.fetchNextPage();
    }
  }

  const footer = query.isFetching ? (
    <ActivityIndicator color={colors.accentText} style={styles.footer} />
  ) : (
    <Button variant="link" label="Load more" onPress={fetchNextPage} style={styles.footer} />
  );

  return (
    <QueryContent query={query} subject={subject} skeleton={skeleton}>
      {() =>
        items.length === 0 && !query.hasNextPage ? (
          <ScrollView
            refreshControl={refreshControl}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.empty}
          >
            {emptyState}
          </ScrollView>
        ) : (
          <FlashList
            CellRendererComponent={ListCell}
            data={items}
            keyExtractor={(item) => item.id}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            ListFooterComponent={query.hasNextPage ? footer : null}
            maintainVisibleContentPosition={SHOW_INSERTED_ROWS}
            onEndReached={fetchNextPage}
            refreshControl={refreshControl}
            {...listProps}
          />
        )
      }
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1 },
  footer: { height: 56 },
});
