import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { View } from 'react-native';
import { Chip, ChipRow } from '../../../components/Chip';
import { CountBadge } from '../../../components/CountBadge';
import { IconButton } from '../../../components/IconButton';
import { SearchField } from '../../../components/SearchField';
import { useCurrentMember } from '../../../hooks/useWorkspace';
import { createStyles } from '../../../theme/ThemeProvider';
import { countSheetFilters } from '../filters';
import { FilterSheet } from './FilterSheet';

const MAX_SEARCH_LENGTH = 200;

export function InboxToolbar({ filters, onChangeFilters, searchText, onChangeSearchText }) {
  const styles = useStyles();
  const memberId = useCurrentMember().id;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { status, assignee } = filters;
  const filterCount = countSheetFilters(filters);
  const views = [
    { label: searchText.trim() ? 'All' : 'Open', status: 'open', isSelected: status === 'open' && !assignee },
    { label: 'Mine', status: 'open', assignee: memberId, isSelected: assignee === memberId },
    { label: 'Unassigned', status: 'open', assignee: 'unassigned', isSelected: assignee === 'unassigned' },
    { label: 'Archived', status: 'archived', isSelected: status === 'archived' },
  ];

  return (
    <>
      <View style={styles.searchRow}>
        <SearchField
          placeholder="Search name, phone or message"
          maxLength={MAX_SEARCH_LENGTH}
          value={searchText}
          onChangeText={onChangeSearchText}
        />
      </View>
      <View style={styles.filterRow}>
        <ChipRow style={styles.views}>
          {views.map((view) => (
            <Chip
              key={view.label}
              label={view.label}
              isSelected={view.isSelected}
              onPress={() => onChangeFilters({ ...filters, status: view.status, assignee: view.assignee })}
            />
          ))}
        </ChipRow>
        <IconButton
          icon={SlidersHorizontal}
          label={filterCount ? `Filters, ${filterCount} active` : 'Filters'}
          color={filterCount ? 'accentText' : 'textSecondary'}
          size={19}
          onPress={() => setIsSheetVisible(true)}
        >
          <CountBadge count={filterCount} style={styles.badge} />
        </IconButton>
      </View>
      <FilterSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        filters={filters}
        onChange={onChangeFilters}
      />
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  searchRow: { paddingHorizontal: spacing.lg },
  filterRow: { flexDirection: 'row', paddingRight: spacing.xs, paddingTop: spacing.sm },
  views: { flex: 1 },
  badge: { position: 'absolute', right: 0, top: -2 },
}));
