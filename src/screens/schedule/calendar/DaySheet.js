import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { InsetDivider } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { Sheet } from '../../../components/Sheet';
import { ListSkeleton } from '../../../components/Skeleton';
import { BarTextScale } from '../../../components/Text';
import { SessionRow } from '../../../components/sessions/SessionRow';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { useTheme } from '../../../theme/ThemeProvider';
import { spacing } from '../../../theme/tokens';
import { addDaysToDate, formatWallDate } from '../../../utils/wallClock';
import { useCalendarSessions } from '../hooks/useCalendarSessions';
import { listDaySegments } from './daySegments';

function AdjacentDayChips({ date, onSelectDate }) {
  const { colors } = useTheme();

  function getChipProps(name, dayCount) {
    const adjacentDate = addDaysToDate(date, dayCount);
    const label = formatWallDate(adjacentDate, 'EEE d');
    return { label, 'aria-label': `${name}, ${label}`, onPress: () => onSelectDate(adjacentDate) };
  }

  return (
    <View style={styles.chips}>
      <Chip icon={ChevronLeft} {...getChipProps('Previous day', -1)} />
      <Chip trailing={<ChevronRight size={16} color={colors.textSecondary} />} {...getChipProps('Next day', 1)} />
    </View>
  );
}

function DaySessionList({ date, staffId, onOpenSession }) {
  const { timeZone } = useWorkspace();
  const { sessions, isLoaded, error, refetch } = useCalendarSessions({ startDate: date, span: 1, staffId });
  if (!isLoaded) {
    return error ? <ErrorState error={error} onRetry={refetch} subject="this day" /> : <ListSkeleton />;
  }
  return (
    <BottomSheetFlatList
      key={date}
      data={listDaySegments(sessions, date, timeZone).map((segment) => segment.session)}
      keyExtractor={(session) => session.id}
      renderItem={({ item }) => <SessionRow session={item} onSelect={onOpenSession} />}
      ItemSeparatorComponent={InsetDivider}
      ListEmptyComponent={
        <EmptyState icon={CalendarDays} title="No sessions" message="Nothing is scheduled on this day." />
      }
    />
  );
}

/** Offers everything that the grid does in full-size targets, for screen readers and for narrow columns. */
export function DaySheet({ isVisible, onClose, date, staffId, onSelectDate, onOpenSession, onCreateSession }) {
  function openSession(session) {
    onClose();
    onOpenSession(session);
  }

  function createSession() {
    onClose();
    onCreateSession(date);
  }

  return (
    <Sheet isTall isVisible={isVisible} onClose={onClose} title={formatWallDate(date, 'EEEE d MMMM')}>
      <BarTextScale>
        <AdjacentDayChips date={date} onSelectDate={onSelectDate} />
      </BarTextScale>
      <View style={styles.list}>
        <DaySessionList date={date} staffId={staffId} onOpenSession={openSession} />
      </View>
      <Button label="Add a session" onPress={createSession} style={styles.add} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: spacing.lg },
  list: { flex: 1 },
  add: { margin: spacing.lg },
});
