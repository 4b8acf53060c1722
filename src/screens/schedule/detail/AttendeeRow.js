import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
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
/** At the default text size. In a narrower window the guest tag would leave no room for the name. */
const MIN_WIDTH_WITH_TAG = 360;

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

export function AttendeeRow({ booking, isCheckInOpen, onPress, onOpenConversation }) {
  const { width, fontScale } = useWindowDimensions();
  const bookedBy = useMember(booking.bookedById);
  const { attendance, contactConversationId: conversationId, guestCount } = booking;
  const name = getCustomerName(booking);
  const status = ATTENDANCE_LABELS[attendance] ?? formatSource(booking, bookedBy);
  const guests = guestCount > 0 && formatGuests(guestCount);
  const hasTag = width >= MIN_WIDTH_WITH_TAG * fontScale;
  return (
    <View style={styles.row}>
      <ListRow
        title={name}
        subtitle={guests && !hasTag ? `${guests} · ${status}` : status}
        leading={<Avatar name={name} />}
        trailing={guests && hasTag && <Tag label={guests} />}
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
          onPress={() => onOpenConversation(conversationId)}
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
