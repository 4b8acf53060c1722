import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { skipToken } from '@reduxjs/toolkit/query';
import SearchX from 'lucide-react-native/icons/search-x';
import UsersRound from 'lucide-react-native/icons/users-round';
import { InsetDivider } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { QueryContent } from '../../../components/QueryContent';
import { SearchField } from '../../../components/SearchField';
import { Tag } from '../../../components/Tag';
import { useListCustomersQuery } from '../../../redux/api/generated/endpoints';
import { flattenPages } from '../../../redux/api/pagedQuery';
import { createStyles } from '../../../theme/ThemeProvider';
import { useCustomerSearch } from '../hooks/useCustomerSearch';
import { CustomerRow } from './CustomerRow';

/**
 * The body of a tall sheet that chooses a customer. Those who have `suggestedPhone` come first.
 * `renderActions(searchTerm)` returns the rows above the results.
 */
export function CustomerSearchList({ suggestedPhone, excludedIds = [], onSelect, renderActions }) {
  const styles = useStyles();
  const { query, searchFieldProps, searchTerm } = useCustomerSearch();
  const suggestions = useListCustomersQuery(suggestedPhone ? { phone: suggestedPhone } : skipToken);
  const suggestedCustomers = (!searchTerm && suggestions.currentData?.items) || [];
  const isSuggested = (customer) => suggestedCustomers.some(({ id }) => id === customer.id);

  function listCustomers(data) {
    const otherCustomers = flattenPages(data).filter((customer) => !isSuggested(customer));
    return [...suggestedCustomers, ...otherCustomers].filter((customer) => !excludedIds.includes(customer.id));
  }

  return (
    <>
      <SearchField {...searchFieldProps} style={styles.search} />
      {renderActions?.(searchTerm)}
      {renderActions && <InsetDivider />}
      <QueryContent query={query} subject="customers">
        {(data) => (
          <BottomSheetFlatList
            data={listCustomers(data)}
            keyExtractor={(customer) => customer.id}
            renderItem={({ item }) => (
              <CustomerRow
                customer={item}
                hasChevron={false}
                isFullWidth
                trailing={isSuggested(item) ? <Tag label="Same phone" /> : null}
                onPress={onSelect}
              />
            )}
            ItemSeparatorComponent={InsetDivider}
            ListEmptyComponent={
              searchTerm ? (
                <EmptyState icon={SearchX} tone="neutral" title="No results" message="Try another name or phone." />
              ) : (
                <EmptyState
                  icon={UsersRound}
                  tone="neutral"
                  title="Nobody to choose"
                  message="Customers appear here once they are added."
                />
              )
            }
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
          />
        )}
      </QueryContent>
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  search: { marginBottom: spacing.sm, marginHorizontal: spacing.lg },
}));
