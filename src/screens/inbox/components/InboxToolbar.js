import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { View } from 'react-native';
import { Chip, ChipRow } from '../../../components/Chip';
import { CountBadge } from '../../../components/CountBadge';
import { IconButton } from '../../../components/IconButton';
import { SearchField } from '../../../components/SearchField';
import { useCurrentMember } from '../../../hooks/useWorkspace';
import { limits } from '../../../redux/api/generated/limits';
import { createStyles } from '../../../theme/ThemeProvider';
import { countSheetFilters } from '../filters';
import { FilterSheet } from './FilterSheet';

const MAX_SEARCH_LENGTH = limits.list_conversations.q.maxLength;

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
          aria-label="Search name, phone or message"
          placeholder="Search conversations"
          maxLength={MAX_SEARCH_LENGTH}
          value={searchText}
          onChangeText={onChangeSearchText}
          style={styles.search}
        />
        <IconButton
          icon={SlidersHorizontal}
          label={filterCount ? `Filters, ${filterCount} active` : 'Filters'}
          color={filterCount ? 'accentText' : 'textSecondary'}
          size={19}
          variant="outlined"
          onPress={() => setIsSheetVisible(true)}
        >
          <CountBadge count={filterCount} style={styles.badge} />
        </IconButton>
      </View>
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
  searchRow: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
  search: { flex: 1 },
  views: { paddingTop: spacing.sm },
  badge: { position: 'absolute', right: -4, top: -4 },
}));
