import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Card, InsetDivider } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { SearchField } from '../../../components/SearchField';
import { Sheet } from '../../../components/Sheet';
import { spacing } from '../../../theme/tokens';
import { matchesQuery } from '../../../utils/text';

const MAX_CARD_ROW_COUNT = 30;

function SearchableList({ items, getName, renderRow }) {
  const [query, setQuery] = useState('');
  return (
    <>
      <SearchField placeholder="Search by name" value={query} onChangeText={setQuery} style={styles.search} />
      <BottomSheetFlatList
        data={items.filter((item) => matchesQuery(getName(item), query))}
        keyExtractor={(item) => item.customerId}
        renderItem={({ item }) => renderRow(item)}
        ItemSeparatorComponent={InsetDivider}
        ListEmptyComponent={<EmptyState icon={SearchX} tone="neutral" title="No results" message="Try another name." />}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
    </>
  );
}

/**
 * A Card with the first of `items`, each of which has a `customerId`. A longer list opens whole in a sheet named
 * `title`, virtualized and searchable by `getName(item)`. Rows in a sheet are outside the screen's navigation context.
 */
export function AttendeeCard({ title, items, getName, renderRow }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Card>
        {items.slice(0, MAX_CARD_ROW_COUNT).map(renderRow)}
        {items.length > MAX_CARD_ROW_COUNT && (
          <Button variant="link" label={`Show all ${items.length}`} onPress={() => setIsSheetOpen(true)} />
        )}
      </Card>
      <Sheet isTall isVisible={isSheetOpen} onClose={() => setIsSheetOpen(false)} title={title}>
        <SearchableList items={items} getName={getName} renderRow={renderRow} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ search: { marginBottom: spacing.sm, marginHorizontal: spacing.lg } });
