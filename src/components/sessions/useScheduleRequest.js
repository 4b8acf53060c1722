import { useRef, useState } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useToast } from '../Toast';
import { getScheduleErrorMessage } from './scheduleErrors';

const OFFLINE_RESULT = { error: { code: 'offline' } };

/**
 * Sends changes to the schedule one at a time, and none while offline, because the server must confirm seats.
 * `send(startRequest, name?)` resolves to `{ data }` or `{ error }`, or to `{}` while another request is pending.
 * `pendingName` is the `name` of the pending request.
 */
export function useScheduleRequest() {
  const isOnline = useIsOnline();
  const isPendingRef = useRef(false);
  const [pendingName, setPendingName] = useState(null);
  const [error, setError] = useState();

  async function send(startRequest, name = 'request') {
    if (isPendingRef.current) {
      return {};
    }
    isPendingRef.current = true;
    setPendingName(name);
    setError(undefined);
    const result = isOnline ? await startRequest() : OFFLINE_RESULT;
    isPendingRef.current = false;
    setPendingName(null);
    setError(result.error);
    return result;
  }

  return { send, pendingName, isPending: pendingName !== null, error, clearError: () => setError(undefined) };
}

/** Like useScheduleRequest, and reports the outcome in a toast. `send` resolves to true after a success. */
export function useScheduleAction() {
  const showToast = useToast();
  const request = useScheduleRequest();

  async function send(startRequest, { name, successMessage } = {}) {
    const result = await request.send(startRequest, name);
    const isSuccess = 'data' in result;
    if (result.error) {
      showToast({ message: getScheduleErrorMessage(result.error), tone: 'danger' });
    } else if (isSuccess && successMessage) {
      showToast({ message: successMessage });
    }
    return isSuccess;
  }

  return { ...request, send };
}
