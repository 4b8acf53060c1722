import { skipToken } from '@reduxjs/toolkit/query';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { useToast } from '../../../components/Toast';
import { GuestRow } from '../../../components/sessions/GuestRow';
import { SeatTag } from '../../../components/sessions/SeatTag';
import { formatSessionFull, getScheduleErrorMessage } from '../../../components/sessions/scheduleErrors';
import { useScheduleRequest } from '../../../components/sessions/useScheduleRequest';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { useGetSessionQuery } from '../../../redux/api/generated/endpoints';
import { draftTextInserted } from '../../../redux/slices/drafts';
import { formatTimeRange } from '../../../utils/time';
import { formatConfirmation, formatSeriesResult } from '../bookingText';
import { useBookingRequests } from '../hooks/useBookingRequests';
import { FreeStaffChips } from './FreeStaffChips';

function formatToast(kind, name, data, timeZone) {
  if (kind === 'series') {
    return formatSeriesResult(data, timeZone);
  }
  return kind === 'waitlist' ? `${name} is on the waitlist` : `Booked ${name}`;
}

/**
 * Books `attendee` in `slot`, in the rest of its series, or on its waitlist. See useAttendeeChoice for `saveAttendee`.
 * With `conversationId` the booking links to that conversation, and a confirmation is added to its composer.
 */
export function BookingForm({ slot, attendee, saveAttendee, conversationId, onDone, children }) {
  const dispatch = useDispatch();
  const showToast = useToast();
  const { timeZone } = useWorkspace();
  const [guestCount, setGuestCount] = useState(0);
  const [staffId, setStaffId] = useState(slot.staffIds[0]);
  const { currentData: session } = useGetSessionQuery(slot.sessionId ? { sessionId: slot.sessionId } : skipToken);
  const [submittedKind, setSubmittedKind] = useState(null);
  const request = useScheduleRequest();
  const bookingRequests = useBookingRequests(slot, staffId);

  const { availableSeatCount } = session ?? slot;
  const booking = session?.bookings.find(({ customerId }) => customerId === attendee?.id);
  const isBooked = Boolean(booking);
  // A booking that exists despite an error was stored by a request whose response was lost.
  const error = isBooked && submittedKind === 'single' ? undefined : request.error;
  const isFull = !isBooked && availableSeatCount !== null && availableSeatCount <= guestCount;

  async function startRequest(kind) {
    const saved = saveAttendee ? await saveAttendee() : { data: attendee };
    return saved.error ? saved : bookingRequests[kind]({ customerId: saved.data.id, guestCount, conversationId });
  }

  function insertConfirmation(outcome) {
    const text = formatConfirmation(
      { slot, name: attendee.name, followingWeekdays: session?.followingWeekdays, ...outcome },
      timeZone,
    );
    dispatch(draftTextInserted({ threadId: conversationId, text }));
  }

  function confirmExistingBooking() {
    insertConfirmation({ guestCount: booking.guestCount });
    onDone();
  }

  async function submitBooking(kind) {
    setSubmittedKind(kind);
    const { data } = await request.send(() => startRequest(kind), kind);
    if (!data) {
      return;
    }
    if (conversationId) {
      const series = kind === 'series' && { ...data, dateCount: data.bookedCount + data.alreadyBookedCount };
      insertConfirmation({ guestCount, isWaitlisted: kind === 'waitlist', ...series });
    }
    // A thread shows a single booking as an event, which the toast would cover.
    if (!conversationId || kind !== 'single') {
      showToast({ message: formatToast(kind, attendee.name, data, timeZone) });
    }
    onDone();
  }

  const getButtonProps = (kind) => ({
    disabled: !attendee,
    isBusy: request.pendingName === kind,
    onPress: () => submitBooking(kind),
  });

  return (
    <>
      <Card>
        <ListRow
          icon={Clock}
          hue={slot.colour}
          title={slot.title ?? slot.serviceName}
          subtitle={formatTimeRange(slot.start, slot.end, timeZone)}
          trailing={availableSeatCount !== null && <SeatTag availableSeatCount={availableSeatCount} />}
        />
        <GuestRow guestCount={guestCount} onChange={setGuestCount} />
      </Card>
      {children}
      {!slot.sessionId && <FreeStaffChips staffIds={slot.staffIds} selectedId={staffId} onSelect={setStaffId} />}
      {error ? (
        <Banner message={getScheduleErrorMessage(error)} />
      ) : (
        <Banner tone="warning" message={isFull && formatSessionFull(availableSeatCount)} />
      )}
      {isBooked && <Banner tone="success" message={`${attendee.name} is booked on this session.`} />}
      {isBooked && conversationId ? <Button label="Write a confirmation" onPress={confirmExistingBooking} /> : null}
      {isFull && session?.status !== 'completed' && <Button label="Add to waitlist" {...getButtonProps('waitlist')} />}
      {!isFull && !isBooked && <Button label="Confirm booking" {...getButtonProps('single')} />}
      {session?.followingCount > 0 && (
        <Button
          variant="secondary"
          label={`Book all remaining (${session.followingCount + 1} dates)`}
          {...getButtonProps('series')}
        />
      )}
    </>
  );
}
