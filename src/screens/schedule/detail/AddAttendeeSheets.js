import { useState } from 'react';
import { Sheet } from '../../../components/Sheet';
import { BookingForm } from '../../booking/components/BookingForm';
import { toSlot } from '../../booking/slots';
import { CustomerPickerSheet } from '../../customers/components/CustomerPickerSheet';

/** Chooses a customer while `isPicking`, then books them on `session` or adds them to its waitlist. */
export function AddAttendeeSheets({ isPicking, onClosePicker, session }) {
  const [customer, setCustomer] = useState(null);
  const [isBooking, setIsBooking] = useState(false);

  function handleSelect(selectedCustomer) {
    setCustomer(selectedCustomer);
    setIsBooking(true);
  }

  return (
    <>
      <CustomerPickerSheet
        isVisible={isPicking}
        onClose={onClosePicker}
        title="Add an attendee"
        excludedIds={session.bookings.map((booking) => booking.customerId)}
        onSelect={handleSelect}
      />
      <Sheet isVisible={isBooking} onClose={() => setIsBooking(false)} title={customer?.name}>
        <BookingForm slot={toSlot(session)} attendee={customer} onDone={() => setIsBooking(false)} />
      </Sheet>
    </>
  );
}
