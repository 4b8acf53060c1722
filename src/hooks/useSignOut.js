import { useConfirm } from '../components/Dialog';
import { useToast } from '../components/Toast';
import { countStoredEntries } from '../outbox/storedEntries';
import { useDeviceStore } from '../redux/DeviceStoreProvider';
import { useWorkspaceScope } from '../redux/WorkspaceStoreProvider';
import { signedOut } from '../redux/slices/auth';
import { useServices } from '../services/ServicesContext';
import { formatCount } from '../utils/text';

const DELETION_WARNING = 'Signing out deletes unsent messages and drafts from this phone.';
const ERASURE_FAILURE_MESSAGE =
  "Signed out, but saved conversations couldn't be removed. Reinstall Foyer to remove them.";

/** `unsentCount` is null if the stored outboxes cannot be read. */
function describeLoss(unsentCount) {
  if (unsentCount === null) {
    return { message: DELETION_WARNING, confirmLabel: 'Delete and sign out' };
  }
  if (unsentCount === 0) {
    return { message: 'Saved conversations and drafts will be removed from this phone.', confirmLabel: 'Sign out' };
  }
  const subject = formatCount(unsentCount, 'message has', 'messages have');
  return {
    message: `${subject} not been sent yet. ${DELETION_WARNING}`,
    confirmLabel: 'Delete and sign out',
  };
}

/** Returns a function that asks for confirmation, revokes the sign-in and erases the device's cache and outbox. */
export function useSignOut() {
  const confirm = useConfirm();
  const showToast = useToast();
  const deviceStore = useDeviceStore();
  const { httpClient, persistor, storage } = useWorkspaceScope();
  const { files } = useServices();

  return async function signOut() {
    await persistor.flush();
    const unsentCount = await countStoredEntries(storage).catch(() => null);
    const isConfirmed = await confirm({ title: 'Sign out?', ...describeLoss(unsentCount), isDestructive: true });
    if (!isConfirmed) {
      return;
    }
    // Not awaited: signing out must work offline, and the tokens are erased in either case.
    const { refreshToken } = deviceStore.getState().tokens;
    httpClient.sendRequest({ method: 'POST', url: '/auth/logout', data: { refreshToken } });
    await storage.eraseAllWorkspaces().catch(() => showToast({ message: ERASURE_FAILURE_MESSAGE, tone: 'danger' }));
    deviceStore.dispatch(signedOut());
    await Promise.all([files.clearOutbox(), files.clearCache()]);
  };
}
