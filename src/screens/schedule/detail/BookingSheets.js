import { useNavigation } from '@react-navigation/native';
import { useConfirm } from '../../../components/Dialog';
import { Sheet } from '../../../components/Sheet';
import { formatDay, getCustomerName } from '../../../components/sessions/sessionText';
import { useScheduleAction } from '../../../components/sessions/useScheduleRequest';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { useCancelBookingMutation, useMoveBookingMutation } from '../../../redux/api/generated/endpoints';
import { formatTimeRange } from '../../../utils/time';
import { UpcomingSessions } from '../../booking/components/UpcomingSessions';
import { ScopeSheet } from '../components/ScopeSheet';
import { BookingActions } from './BookingActions';

/** The sheets of one booking. `openSheet` is "actions", "move", "cancelScope" or null. */
export function BookingSheets({ session, booking, hasStarted, openSheet, onOpenSheet }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { timeZone } = useWorkspace();
  const action = useScheduleAction();
  const [cancelBooking] = useCancelBookingMutation();
  const [moveBooking] = useMoveBookingMutation();
  const name = getCustomerName(booking);
  const followingCount = session.followingBookingCounts[booking.customerId] ?? 0;
  const closeSheet = () => onOpenSheet(null);

  async function confirmCancellation(scope) {
    closeSheet();
    const dates = scope === 'following' ? 'this and the following dates' : formatDay(session.start, timeZone);
    const isConfirmed = await confirm({
      title: 'Cancel this booking?',
      message: `${name} will lose their place in ${session.title} on ${dates}.`,
      confirmLabel: 'Cancel booking',
      cancelLabel: 'Keep booking',
      isDestructive: true,
    });
    if (isConfirmed) {
      const startRequest = () => cancelBooking({ bookingId: booking.id, cancellation: { scope } });
      await action.send(startRequest, { successMessage: 'Booking cancelled' });
    }
  }

  async function confirmMove(target) {
    const targetText = `${target.title}, ${formatTimeRange(target.start, target.end, timeZone)}`;
    const startRequest = () => moveBooking({ bookingId: booking.id, bookingMove: { sessionId: target.id } });
    const isConfirmed = await confirm({ title: `Move ${name}?`, message: `To ${targetText}.`, confirmLabel: 'Move' });
    if (isConfirmed && (await action.send(startRequest, { successMessage: `Moved to ${targetText}` }))) {
      closeSheet();
    }
  }

  function openScreen(screenName, params) {
    closeSheet();
    // The session may have been opened from that screen.
    navigation.navigate(screenName, params, { pop: true });
  }

  return (
    <>
      <Sheet isVisible={openSheet === 'actions'} onClose={closeSheet} title={name}>
        <BookingActions
          session={session}
          booking={booking}
          hasStarted={hasStarted}
          onMove={() => onOpenSheet('move')}
          onCancel={() => (followingCount > 0 ? onOpenSheet('cancelScope') : confirmCancellation('this'))}
          onOpenScreen={openScreen}
        />
      </Sheet>
      <Sheet isTall isVisible={openSheet === 'move'} onClose={closeSheet} title="Move to">
        <UpcomingSessions
          isOffered={(target) => target.id !== session.id && target.availableSeatCount > booking.guestCount}
          emptyMessage="No other session has enough places on these days."
          onSelect={confirmMove}
        />
      </Sheet>
      <ScopeSheet
        isVisible={openSheet === 'cancelScope'}
        onClose={closeSheet}
        title="Cancel which bookings?"
        followingCount={followingCount}
        isDestructive
        onSelect={confirmCancellation}
      />
    </>
  );
}
