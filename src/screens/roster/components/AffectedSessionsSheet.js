import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { InsetDivider } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { createStyles } from '../../../theme/ThemeProvider';
import { formatTimeRange } from '../../../utils/time';

export function AffectedSessionsSheet({ isVisible, onClose, sessions, name }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { timeZone } = useWorkspace();

  const renderSession = ({ item: session }) => (
    <ListRow
      icon={CalendarX}
      hue={session.services[0]?.colour}
      title={session.title}
      subtitle={formatTimeRange(session.start, session.end, timeZone)}
      trailing={session.usedSeatCount > 0 && <Tag label={`${session.usedSeatCount} booked`} tone="neutral" />}
      isFullWidth
      onPress={() => {
        onClose();
        navigation.navigate('Session', { sessionId: session.id });
      }}
    />
  );

  return (
    <Sheet isVisible={isVisible} onClose={onClose} title="Sessions that need cover" isTall>
      <BottomSheetFlatList
        data={sessions}
        keyExtractor={(session) => session.id}
        renderItem={renderSession}
        ItemSeparatorComponent={InsetDivider}
        ListHeaderComponent={
          <Text color="textSecondary" style={styles.message}>
            {name} is still assigned to these sessions, but isn&apos;t available then. Open one to change its staff,
            move it or cancel it.
          </Text>
        }
      />
    </Sheet>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  message: { paddingBottom: spacing.md, paddingHorizontal: spacing.lg },
}));
