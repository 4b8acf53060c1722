import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Repeat from 'lucide-react-native/icons/repeat';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { Chip, ChipGroup } from '../../../components/Chip';
import { ListRow } from '../../../components/ListRow';
import { GuestRow } from '../../../components/sessions/GuestRow';
import { getScheduleErrorMessage } from '../../../components/sessions/scheduleErrors';
import { useScheduleRequest } from '../../../components/sessions/useScheduleRequest';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { useBookRemainingSessionsMutation } from '../../../redux/api/generated/endpoints';
import { useUpdateAttendanceMutation, useUpdateBookingMutation } from '../../../redux/api/sessionsApi';
import { hues } from '../../../theme/tokens';
import { formatCount } from '../../../utils/text';
import { formatSeriesResult } from '../../booking/bookingText';

/** The content of a booking's sheet. Attendance and guests are saved as they change. */
export function BookingActions({ session, booking, hasStarted, onMove, onCancel, onOpenScreen }) {
  const { timeZone } = useWorkspace();
  const request = useScheduleRequest();
  const [updateAttendance] = useUpdateAttendanceMutation();
  const [updateBooking] = useUpdateBookingMutation();
  const [bookRemainingSessions, { data: seriesResult }] = useBookRemainingSessionsMutation();
  const { id: bookingId, customerId, customerName, guestCount, contactConversationId: conversationId } = booking;
  const isActive = session.status !== 'cancelled';
  const hasCustomer = customerName !== null;
  const unbookedDateCount = session.followingCount - (session.followingBookingCounts[customerId] ?? 0);

  function getAttendanceProps(attendance) {
    const isSelected = booking.attendance === attendance;
    const attendanceUpdate = { attendance: isSelected ? null : attendance };
    return { isSelected, onPress: () => request.send(() => updateAttendance({ bookingId, attendanceUpdate })) };
  }

  const saveGuestCount = (count) =>
    request.send(() => updateBooking({ bookingId, bookingUpdate: { guestCount: count } }));
  const bookRemaining = () =>
    request.send(() => bookRemainingSessions({ sessionId: session.id, bookingCreate: { customerId, guestCount } }));

  return (
    <>
      {isActive && (
        <ChipGroup>
          <Chip
            label={booking.attendance === 'checkedIn' ? 'Checked in' : 'Check in'}
            icon={CircleCheck}
            {...getAttendanceProps('checkedIn')}
          />
          {hasStarted && <Chip label="No-show" icon={UserRoundX} {...getAttendanceProps('noShow')} />}
        </ChipGroup>
      )}
      <Banner message={request.error && getScheduleErrorMessage(request.error)} />
      <Banner tone="success" icon={CircleCheck} message={seriesResult && formatSeriesResult(seriesResult, timeZone)} />
      <Card>
        {isActive && <GuestRow guestCount={guestCount} onChange={saveGuestCount} />}
        {hasCustomer && <ListRow title="Move to another session" icon={ArrowRightLeft} onPress={onMove} />}
        {isActive && hasCustomer && unbookedDateCount > 0 && (
          <ListRow
            title="Book all remaining"
            subtitle={formatCount(unbookedDateCount, 'later date')}
            icon={Repeat}
            hue={hues.violet}
            hasChevron={false}
            disabled={request.isPending}
            onPress={bookRemaining}
          />
        )}
        {conversationId ? (
          <ListRow
            title="View conversation"
            icon={MessageCircle}
            hue={hues.green}
            onPress={() => onOpenScreen('Conversation', { conversationId })}
          />
        ) : null}
        {hasCustomer && (
          <ListRow
            title="View customer"
            icon={UserRound}
            hue={hues.blue}
            onPress={() => onOpenScreen('Customer', { customerId })}
          />
        )}
        {isActive && (
          <ListRow title="Cancel booking" icon={CalendarX} isDestructive hasChevron={false} onPress={onCancel} />
        )}
      </Card>
    </>
  );
}
