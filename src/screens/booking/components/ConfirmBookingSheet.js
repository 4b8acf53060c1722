import { Sheet } from '../../../components/Sheet';
import { getSlotKey } from '../slots';
import { AttendeeChips } from './AttendeeChips';
import { BookingForm } from './BookingForm';

/** The last step of booking `slot` for the attendee of `choice`. It opens over the list that `slot` came from. */
export function ConfirmBookingSheet({ isVisible, onClose, slot, choice, conversationId, onDone }) {
  return (
    <Sheet isVisible={isVisible} onClose={onClose} title="Book a place">
      {slot && (
        <BookingForm
          key={getSlotKey(slot)}
          slot={slot}
          attendee={choice.attendee}
          saveAttendee={choice.saveAttendee}
          conversationId={conversationId}
          onDone={onDone}
        >
          <AttendeeChips choice={choice} />
        </BookingForm>
      )}
    </Sheet>
  );
}
