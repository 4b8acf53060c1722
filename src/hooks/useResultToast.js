import { useToast } from '../components/Toast';
import { getErrorMessage } from '../utils/errorMessages';

/**
 * Returns `showResult(request, { successMessage?, messagesByCode? })`, which awaits an RTK Query mutation,
 * shows its outcome in a toast, and resolves to whether it succeeded.
 */
export function useResultToast() {
  const showToast = useToast();
  return async function showResult(request, { successMessage, messagesByCode } = {}) {
    const { error } = await request;
    if (error) {
      showToast({ message: getErrorMessage(error, messagesByCode), tone: 'danger' });
    } else if (successMessage) {
      showToast({ message: successMessage });
    }
    return !error;
  };
}
