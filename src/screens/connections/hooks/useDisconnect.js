import { useConfirm } from '../../../components/Dialog';
import { useToast } from '../../../components/Toast';
import { useDisconnectConnectionMutation } from '../../../redux/api/generated/endpoints';
import { getErrorMessage } from '../../../utils/errorMessages';
import { PLATFORM_NAMES } from '../../../utils/platforms';

/** Returns `disconnect(connection)`, which asks first, and the id of the connection whose request is in flight. */
export function useDisconnect() {
  const confirm = useConfirm();
  const showToast = useToast();
  const [disconnectConnection, { isLoading, originalArgs }] = useDisconnectConnectionMutation();

  async function disconnect({ id, platform }) {
    const platformName = PLATFORM_NAMES[platform];
    const isConfirmed = await confirm({
      title: `Disconnect ${platformName}?`,
      message: "New messages won't reach Foyer and the team can't reply. Past conversations stay in the inbox.",
      confirmLabel: 'Disconnect',
      isDestructive: true,
    });
    if (isConfirmed) {
      const { error } = await disconnectConnection({ connectionId: id });
      showToast(
        error ? { message: getErrorMessage(error), tone: 'danger' } : { message: `${platformName} disconnected` },
      );
    }
  }

  return { disconnect, pendingConnectionId: isLoading ? originalArgs.connectionId : null };
}
