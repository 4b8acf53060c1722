import { useConfirm } from '../../../components/Dialog';
import { useResultToast } from '../../../hooks/useResultToast';
import { useDisconnectConnectionMutation } from '../../../redux/api/generated/endpoints';
import { PLATFORM_NAMES } from '../../../utils/platforms';

/** Returns `disconnect(connection)`, which asks first, and the id of the connection whose request is in flight. */
export function useDisconnect() {
  const confirm = useConfirm();
  const showResult = useResultToast();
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
      await showResult(disconnectConnection({ connectionId: id }), { successMessage: `${platformName} disconnected` });
    }
  }

  return { disconnect, pendingConnectionId: isLoading ? originalArgs.connectionId : null };
}
