import { useConfirm } from '../components/Dialog';
import { useDeviceStore } from '../redux/DeviceStoreProvider';
import { useWorkspaceScope } from '../redux/WorkspaceStoreProvider';
import { signedOut } from '../redux/slices/auth';

/** Returns a function that asks for confirmation, revokes the sign-in and erases the device's cache. */
export function useSignOut() {
  const confirm = useConfirm();
  const deviceStore = useDeviceStore();
  const { httpClient, storage } = useWorkspaceScope();

  return async function signOut() {
    const isConfirmed = await confirm({
      title: 'Sign out?',
      message: 'Saved conversations and drafts will be removed from this phone.',
      confirmLabel: 'Sign out',
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    // Not awaited: signing out must work offline, and the tokens are erased in either case.
    const { refreshToken } = deviceStore.getState().tokens;
    httpClient.sendRequest({ method: 'POST', url: '/auth/logout', data: { refreshToken } });
    await storage.eraseAllWorkspaces();
    deviceStore.dispatch(signedOut());
  };
}
