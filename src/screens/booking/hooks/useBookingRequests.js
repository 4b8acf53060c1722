import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import {
  useAddWaitlistEntryMutation,
  useBookFreeTimeMutation,
  useBookRemainingSessionsMutation,
  useCreateBookingMutation,
} from '../../../redux/api/generated/endpoints';

/** Returns the ways to put a customer in `slot`. Each takes a BookingCreate and resolves to `{ data }` or `{ error }`. */
export function useBookingRequests(slot, staffId) {
  const [createBooking] = useCreateBookingMutation();
  const [bookFreeTime] = useBookFreeTimeMutation();
  const [bookRemainingSessions] = useBookRemainingSessionsMutation();
  const [addWaitlistEntry] = useAddWaitlistEntryMutation();
  // A request that is repeated after a lost response returns the first session.
  const [clientSessionId] = useState(randomUUID);
  const { sessionId, serviceIds, start } = slot;
  const freeTime = { serviceId: serviceIds[0], staffId, start, clientSessionId };

  return {
    single: (bookingCreate) =>
      sessionId
        ? createBooking({ sessionId, bookingCreate })
        : bookFreeTime({ freeTimeBooking: { ...freeTime, ...bookingCreate } }),
    series: (bookingCreate) => bookRemainingSessions({ sessionId, bookingCreate }),
    waitlist: (bookingCreate) => addWaitlistEntry({ sessionId, bookingCreate }),
  };
}
