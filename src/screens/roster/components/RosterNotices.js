import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../components/Banner';
import { BarTextScale } from '../../../components/Text';
import { useIsAdmin } from '../../../hooks/useWorkspace';
import { spacing } from '../../../theme/tokens';
import { formatCount } from '../../../utils/text';

export function RosterNotices({ roster, sheets }) {
  const isAdmin = useIsAdmin();
  const affectedCount = roster.affectedSessions.length;
  return (
    <BarTextScale>
      {affectedCount > 0 && (
        <Banner
          style={styles.notice}
          tone="warning"
          icon={TriangleAlert}
          message={`${formatCount(affectedCount, 'session needs', 'sessions need')} cover`}
          action={{
            label: 'View',
            onPress: () => sheets.openSheet('affectedSessions', { sessions: roster.affectedSessions }),
          }}
        />
      )}
      {roster.blocks.length === 0 && (
        <Banner
          style={styles.notice}
          tone="accent"
          icon={CalendarClock}
          message={
            isAdmin
              ? 'No weekly hours yet. Sessions must fit in them.'
              : 'No weekly hours yet. Ask an admin to add yours.'
          }
          action={isAdmin && { label: 'Add hours', onPress: () => sheets.openBlockEditor(0) }}
        />
      )}
    </BarTextScale>
  );
}

const styles = StyleSheet.create({ notice: { marginHorizontal: spacing.lg, marginTop: spacing.sm } });
