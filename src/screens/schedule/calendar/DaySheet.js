import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { InsetDivider } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { IconButton } from '../../../components/IconButton';
import { Sheet } from '../../../components/Sheet';
import { ListSkeleton } from '../../../components/Skeleton';
import { SessionRow } from '../../../components/sessions/SessionRow';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { spacing } from '../../../theme/tokens';
import { addDaysToDate, formatWallDate } from '../../../utils/wallClock';
import { useCalendarSessions } from '../hooks/useCalendarSessions';
import { listDaySegments } from './daySegments';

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
  const showAdjacentDay = (direction) => onSelectDate(addDaysToDate(date, direction));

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
      <View style={styles.list}>
        <DaySessionList date={date} staffId={staffId} onOpenSession={openSession} />
      </View>
      <View style={styles.footer}>
        <IconButton icon={ChevronLeft} label="Previous day" onPress={() => showAdjacentDay(-1)} />
        <Button label="Add a session" onPress={createSession} style={styles.add} />
        <IconButton icon={ChevronRight} label="Next day" onPress={() => showAdjacentDay(1)} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  footer: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm, padding: spacing.md },
  add: { flex: 1 },
});
