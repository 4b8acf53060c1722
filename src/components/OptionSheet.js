import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import Check from 'lucide-react-native/icons/check';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { createStyles, useTheme } from '../theme/ThemeProvider';
import { matchesQuery } from '../utils/text';
import { Card, InsetDivider } from './Card';
import { EmptyState } from './EmptyState';
import { ListRow } from './ListRow';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';

/**
 * Chooses one of `options`, each `{ value, label, description?, leading?, keywords? }`.
 * With `searchPlaceholder` the list is searchable and virtualized, and starts with the selected option.
 */
export function OptionSheet({ isVisible, onClose, title, options, selectedValue, onSelect, searchPlaceholder }) {
  const isSearchable = Boolean(searchPlaceholder);
  const renderOption = (option) => (
    <OptionRow
      key={option.value}
      title={option.label}
      subtitle={option.description}
      leading={option.leading}
      isFullWidth={isSearchable}
      isSelected={option.value === selectedValue}
      onPress={() => {
        onClose();
        onSelect(option.value);
      }}
    />
  );
  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={title} isTall={isSearchable}>
      {isSearchable ? (
        <SearchableOptions
          options={options}
          selectedValue={selectedValue}
          placeholder={searchPlaceholder}
          renderOption={renderOption}
        />
      ) : (
        <Card>{options.map(renderOption)}</Card>
      )}
    </Sheet>
  );
}

/** A ListRow with a check mark. `role` is radio or checkbox. */
export function OptionRow({ isSelected, role = 'radio', ...props }) {
  const { colors } = useTheme();
  const checkMark = isSelected ? <Check size={20} color={colors.accentText} /> : null;
  return <ListRow role={role} aria-checked={isSelected} trailing={checkMark} hasChevron={false} {...props} />;
}

function SearchableOptions({ options, selectedValue, placeholder, renderOption }) {
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const matches = options
    .filter(({ label, description = '', keywords = '' }) => matchesQuery(`${label} ${description} ${keywords}`, query))
    .sort((first, second) => (second.value === selectedValue) - (first.value === selectedValue));
  return (
    <>
      <SearchField value={query} onChangeText={setQuery} placeholder={placeholder} style={styles.search} />
      <BottomSheetFlatList
        data={matches}
        keyExtractor={(option) => option.value}
        renderItem={({ item }) => renderOption(item)}
        ItemSeparatorComponent={InsetDivider}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            tone="neutral"
            title="No results"
            message="Check the spelling or try another word."
          />
        }
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  search: { marginBottom: spacing.sm, marginHorizontal: spacing.lg },
}));
