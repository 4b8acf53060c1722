import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useToast } from '../../../components/Toast';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { useVersionConflict } from '../../../hooks/useVersionConflict';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { useUpdateSessionMutation } from '../../../redux/api/generated/endpoints';
import { pickChangedFields } from '../../../utils/pickChangedFields';
import { ScopeSheet } from '../components/ScopeSheet';
import { EditorLayout } from './EditorLayout';
import { SessionFields } from './SessionFields';
import { toBookingChanges } from './attendeeChanges';
import { countOccurrences, isRepeatable, toRecurrence } from './recurrence';
import { createSessionSchema, getSessionValues, toSessionFields } from './sessionForm';
import { useSessionSave } from './useSessionSave';

/** `session` is live. The form keeps the version that it was filled from, so the server detects a concurrent edit. */
export function ExistingSessionEditor({ services, session, refetchSession }) {
  const navigation = useNavigation();
  const showToast = useToast();
  const { timeZone } = useWorkspace();
  const [updateSession] = useUpdateSessionMutation();
  const form = useForm({
    resolver: zodResolver(createSessionSchema(timeZone)),
    defaultValues: getSessionValues(session),
  });
  const { isDirty, defaultValues } = form.formState;
  const allowLeaving = useUnsavedChangesGuard(isDirty);
  const sessionSave = useSessionSave();
  const [valuesAwaitingScope, setValuesAwaitingScope] = useState(null);
  const banner = useVersionConflict({
    form,
    record: session,
    toValues: getSessionValues,
    refetch: refetchSession,
    error: sessionSave.error,
    clearError: sessionSave.clearError,
  });

  function handleSaved(_session, dateCount) {
    allowLeaving();
    showToast({ message: dateCount > 1 ? `${dateCount} sessions saved` : 'Session saved' });
    navigation.goBack();
  }

  function saveValues(values, scope) {
    const bookingChanges = toBookingChanges(values.attendeeChanges, session.bookings);
    const repeat = isRepeatable(session) ? toRecurrence(values, timeZone) : null;
    const fields = { ...toSessionFields(values), version: values.version, scope, bookingChanges, repeat };
    const editedCount = scope === 'following' ? session.followingCount + 1 : 1;
    return sessionSave.save({
      startRequest: (options) => updateSession({ sessionId: session.id, sessionUpdate: { ...fields, ...options } }),
      dateCount: repeat ? countOccurrences(values, timeZone) : editedCount,
      onSaved: handleSaved,
    });
  }

  function submitValues(values) {
    const editedFields = pickChangedFields(toSessionFields(values), toSessionFields(defaultValues));
    const needsScope = session.followingCount > 0 && Object.keys(editedFields).length > 0;
    return needsScope ? setValuesAwaitingScope(values) : saveValues(values, 'this');
  }

  return (
    <EditorLayout title="Edit session" form={form} sessionSave={sessionSave} banner={banner} onSubmit={submitValues}>
      <SessionFields form={form} services={services} session={session} />
      <ScopeSheet
        isVisible={valuesAwaitingScope !== null}
        onClose={() => setValuesAwaitingScope(null)}
        title="Change which sessions?"
        followingCount={session.followingCount}
        onSelect={(scope) => saveValues(valuesAwaitingScope, scope)}
      />
    </EditorLayout>
  );
}
