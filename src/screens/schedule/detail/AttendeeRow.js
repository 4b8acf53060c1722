import { useNavigation } from '@react-navigation/native';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { Tag } from '../../../components/Tag';
import { formatGuests, getCustomerName } from '../../../components/sessions/sessionText';
import { useScheduleAction } from '../../../components/sessions/useScheduleRequest';
import { useMember } from '../../../hooks/useWorkspace';
import { useUpdateAttendanceMutation } from '../../../redux/api/sessionsApi';
import { spacing } from '../../../theme/tokens';
import { PLATFORM_NAMES } from '../../../utils/platforms';
import { getFirstName } from '../../../utils/text';

const ATTENDANCE_LABELS = { checkedIn: 'Checked in', noShow: 'No-show' };

function formatSource({ source, platform }, bookedBy) {
  if (source === 'form') {
    return 'Booked by form';
  }
  if (platform) {
    return `Booked from ${PLATFORM_NAMES[platform]}`;
  }
  return `Booked by ${bookedBy ? getFirstName(bookedBy.name) : 'staff'}`;
}

function CheckInButton({ booking }) {
  const [updateAttendance] = useUpdateAttendanceMutation();
  const action = useScheduleAction();
  const isCheckedIn = booking.attendance === 'checkedIn';
  const attendanceUpdate = { attendance: isCheckedIn ? null : 'checkedIn' };
  return (
    <IconButton
      role="checkbox"
      aria-checked={isCheckedIn}
      icon={isCheckedIn ? CircleCheck : Circle}
      label={`Check in ${getCustomerName(booking)}`}
      color={isCheckedIn ? 'success' : 'textSecondary'}
      disabled={action.isPending}
      onPress={() => action.send(() => updateAttendance({ bookingId: booking.id, attendanceUpdate }))}
    />
  );
}

export function AttendeeRow({ booking, isCheckInOpen, onPress }) {
  const navigation = useNavigation();
  const bookedBy = useMember(booking.bookedById);
  const { attendance, contactConversationId: conversationId, guestCount } = booking;
  const name = getCustomerName(booking);
  return (
    <View style={styles.row}>
      <ListRow
        title={name}
        subtitle={ATTENDANCE_LABELS[attendance] ?? formatSource(booking, bookedBy)}
        leading={<Avatar name={name} />}
        trailing={guestCount > 0 && <Tag label={formatGuests(guestCount)} />}
        hasChevron={false}
        onPress={onPress}
        style={styles.details}
      />
      {conversationId && !isCheckInOpen ? (
        <IconButton
          icon={MessageCircle}
          label={`Message ${name}`}
          color="accentText"
          size={20}
          onPress={() => navigation.navigate('Conversation', { conversationId }, { pop: true })}
        />
      ) : null}
      {isCheckInOpen && <CheckInButton booking={booking} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', paddingRight: spacing.sm },
  details: { flex: 1, paddingRight: spacing.xs },
});
