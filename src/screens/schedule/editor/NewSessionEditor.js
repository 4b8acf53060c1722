import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { useToast } from '../../../components/Toast';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { useCreateSessionMutation } from '../../../redux/api/generated/endpoints';
import { draftTextInserted } from '../../../redux/slices/drafts';
import { formatConfirmation } from '../../booking/bookingText';
import { toSlot } from '../../booking/slots';
import { EditorLayout } from './EditorLayout';
import { SessionFields } from './SessionFields';
import { toBookingChanges } from './attendeeChanges';
import { countOccurrences, toRecurrence } from './recurrence';
import { createSessionSchema, getNewSessionValues, toSessionFields } from './sessionForm';
import { useSessionSave } from './useSessionSave';

/** With `conversationId`, the booking of `customer` links to that conversation and is confirmed in its composer. */
export function NewSessionEditor({ services, start, staffId, customer, conversationId }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const { timeZone } = useWorkspace();
  const [createSession] = useCreateSessionMutation();
  // A save that is repeated after a lost response returns the first session.
  const [clientSessionId] = useState(randomUUID);
  const [defaultValues] = useState(() => getNewSessionValues({ start, staffId, customer }));
  const form = useForm({ resolver: zodResolver(createSessionSchema(timeZone)), defaultValues });
  const allowLeaving = useUnsavedChangesGuard(form.formState.isDirty);
  const sessionSave = useSessionSave();

  function handleSaved(session, dateCount) {
    allowLeaving();
    showToast({ message: dateCount > 1 ? `${dateCount} sessions created` : 'Session created' });
    const booking = session.bookings.find((item) => item.conversationId);
    if (booking) {
      const { customerName: name, guestCount } = booking;
      const outcome = {
        slot: toSlot(session),
        name,
        guestCount,
        dateCount,
        followingWeekdays: session.followingWeekdays,
      };
      dispatch(draftTextInserted({ threadId: conversationId, text: formatConfirmation(outcome, timeZone) }));
      navigation.goBack();
    } else {
      navigation.replace('Session', { sessionId: session.id });
    }
  }

  function submitValues(values) {
    const bookings = toBookingChanges(values.attendeeChanges, []).add.map((booking) =>
      booking.customerId === customer?.id ? { ...booking, conversationId } : booking,
    );
    const fields = { ...toSessionFields(values), clientSessionId, bookings, repeat: toRecurrence(values, timeZone) };
    return sessionSave.save({
      startRequest: (options) => createSession({ sessionCreate: { ...fields, ...options } }),
      dateCount: countOccurrences(values, timeZone),
      onSaved: handleSaved,
    });
  }

  return (
    <EditorLayout title="New session" form={form} sessionSave={sessionSave} onSubmit={submitValues}>
      <SessionFields form={form} services={services} />
    </EditorLayout>
  );
}
