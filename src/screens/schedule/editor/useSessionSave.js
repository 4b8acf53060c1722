import { useState } from 'react';
import { useScheduleRequest } from '../../../components/sessions/useScheduleRequest';
import { isScheduleConflict } from './ConflictSheet';

const INITIAL_OPTIONS = { overrideOverlap: false, overrideRoomConflict: false, skippedDates: [] };

/**
 * Saves through `startRequest(options)`, and repeats a save that met a conflict with the user's answer added.
 * `options` are the overrides and `skippedDates` of the request body.
 */
export function useSessionSave() {
  const request = useScheduleRequest();
  const [conflict, setConflict] = useState(null);
  const closeConflict = () => setConflict((current) => ({ ...current, isVisible: false }));

  async function save(attempt, options = INITIAL_OPTIONS) {
    const { data, error } = await request.send(() => attempt.startRequest(options));
    if (data) {
      attempt.onSaved(data, attempt.dateCount - options.skippedDates.length);
    } else if (isScheduleConflict(error)) {
      setConflict({ isVisible: true, error, attempt, options });
    }
  }

  function retrySave({ skippedDates = [], ...overrides }) {
    const { attempt, options } = conflict;
    closeConflict();
    return save(attempt, { ...options, ...overrides, skippedDates: [...options.skippedDates, ...skippedDates] });
  }

  return {
    /** `attempt` is `{ startRequest(options), dateCount, onSaved(session, savedDateCount) }`. */
    save,
    isSaving: request.isPending,
    error: isScheduleConflict(request.error) ? undefined : request.error,
    clearError: request.clearError,
    conflictSheetProps: conflict && {
      isVisible: conflict.isVisible,
      error: conflict.error,
      dateCount: conflict.attempt.dateCount - conflict.options.skippedDates.length,
      onClose: closeConflict,
      onRetry: retrySave,
    },
  };
}
