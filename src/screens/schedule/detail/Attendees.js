import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Card } from '../../../components/Card';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { getCustomerName } from '../../../components/sessions/sessionText';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { HOUR_MS } from '../../../utils/time';
import { AttendeeCard } from '../components/AttendeeCard';
import { SeatMeter } from '../components/SeatMeter';
import { AddAttendeeSheets } from './AddAttendeeSheets';
import { AttendeeRow } from './AttendeeRow';
import { BookingSheets } from './BookingSheets';

/** Rows get a check-in button this long before the start. The booking's sheet offers check-in at any time. */
const CHECK_IN_LEAD_MS = 2 * HOUR_MS;

export function Attendees({ session }) {
  const navigation = useNavigation();
  const currentTime = useCurrentTime();
  const [isAdding, setIsAdding] = useState(false);
  const [selection, setSelection] = useState({ booking: null, sheet: null });
  const isCancelled = session.status === 'cancelled';
  const title = isCancelled ? 'Cancelled bookings' : 'Attendees';
  const isCheckInOpen = !isCancelled && currentTime >= Date.parse(session.start) - CHECK_IN_LEAD_MS;
  const addAction = {
    label: session.availableSeatCount > 0 || session.status === 'completed' ? 'Add' : 'Add to waitlist',
    onPress: () => setIsAdding(true),
  };
  // A booking that was just cancelled or moved stays selected while its sheet closes.
  const selectedBooking = session.bookings.find(({ id }) => id === selection.booking?.id) ?? selection.booking;

  return (
    <Section title={title} action={!isCancelled && addAction}>
      {!isCancelled && <SeatMeter usedSeatCount={session.usedSeatCount} capacity={session.capacity} />}
      {session.bookings.length > 0 ? (
        <AttendeeCard
          title={title}
          items={session.bookings}
          getName={getCustomerName}
          renderRow={(booking) => (
            <AttendeeRow
              key={booking.id}
              booking={booking}
              isCheckInOpen={isCheckInOpen}
              onOpenConversation={(conversationId) =>
                navigation.navigate('Conversation', { conversationId }, { pop: true })
              }
              onPress={() => setSelection({ booking, sheet: 'actions' })}
            />
          )}
        />
      ) : (
        <Card isPadded>
          <Text color="textSecondary">Nobody {isCancelled ? 'was' : 'is'} booked.</Text>
        </Card>
      )}
      <AddAttendeeSheets isPicking={isAdding} onClosePicker={() => setIsAdding(false)} session={session} />
      {selectedBooking && (
        <BookingSheets
          session={session}
          booking={selectedBooking}
          hasStarted={currentTime >= Date.parse(session.start)}
          openSheet={selection.sheet}
          onOpenSheet={(sheet) => setSelection((current) => ({ ...current, sheet }))}
        />
      )}
    </Section>
  );
}
