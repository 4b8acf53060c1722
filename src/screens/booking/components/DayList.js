import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useMemo } from 'react';
import { Text } from '../../../components/Text';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { createStyles } from '../../../theme/ThemeProvider';
import { formatWallDate } from '../../../utils/wallClock';
import { groupByDate } from '../slots';

/** A virtualized list in a tall sheet, with a heading for each day. `items` have a `start` and are in start order. */
export function DayList({ items, getKey, renderRow, emptyState }) {
  const styles = useStyles();
  const { timeZone } = useWorkspace();
  const rows = useMemo(
    () => groupByDate(items, timeZone).flatMap(([date, dayItems]) => [{ headingDate: date }, ...dayItems]),
    [items, timeZone],
  );

  const renderHeading = (date) => (
    <Text role="heading" variant="caption" weight={700} color="accentText" style={styles.heading}>
      {formatWallDate(date, 'EEEE d MMMM')}
    </Text>
  );

  return (
    <BottomSheetFlatList
      data={rows}
      keyExtractor={(row) => row.headingDate ?? getKey(row)}
      renderItem={({ item }) => (item.headingDate ? renderHeading(item.headingDate) : renderRow(item))}
      initialNumToRender={14}
      ListEmptyComponent={emptyState}
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { paddingBottom: spacing.lg },
  heading: { letterSpacing: 0.8, paddingHorizontal: spacing.lg, paddingTop: spacing.lg, textTransform: 'uppercase' },
}));
