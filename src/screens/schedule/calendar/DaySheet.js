import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { InsetDivider } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Sheet } from '../../../components/Sheet';
import { SessionRow } from '../../../components/sessions/SessionRow';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { formatWallDate } from '../../../utils/wallClock';
import { listDaySegments } from './daySegments';

function DaySessionList({ date, sessions, onOpenSession, onCreateSession }) {
  const { timeZone } = useWorkspace();
  return (
    <BottomSheetFlatList
      data={listDaySegments(sessions, date, timeZone).map((segment) => segment.session)}
      keyExtractor={(session) => session.id}
      renderItem={({ item }) => <SessionRow session={item} onSelect={onOpenSession} />}
      ItemSeparatorComponent={InsetDivider}
      ListEmptyComponent={
        <EmptyState
          icon={CalendarDays}
          title="No sessions"
          message="Nothing is scheduled on this day."
          action={{ label: 'Add a session', onPress: onCreateSession }}
        />
      }
    />
  );
}

/** Lists one day in full-size rows, for screen readers and for columns too narrow to read. */
export function DaySheet({ isVisible, onClose, date, sessions, onOpenSession, onCreateSession }) {
  return (
    <Sheet isTall isVisible={isVisible} onClose={onClose} title={formatWallDate(date, 'EEEE d MMMM')}>
      <DaySessionList
        date={date}
        sessions={sessions}
        onOpenSession={(session) => {
          onClose();
          onOpenSession(session);
        }}
        onCreateSession={() => {
          onClose();
          onCreateSession(date);
        }}
      />
    </Sheet>
  );
}
