import Reply from 'lucide-react-native/icons/reply';
import Trash from 'lucide-react-native/icons/trash';
import { useDeleteEntry } from '../../outbox/useDeleteEntry';
import { ActionSheet } from '../ActionSheet';
import { useCopyAction } from './useCopyAction';

/** A platform can quote only a message that it has. */
function isQuotable({ direction, status }) {
  return direction !== 'internal' && status !== 'queued' && status !== 'failed';
}

export function MessageActionsSheet({ isVisible, onClose, message, onQuote }) {
  const deleteEntry = useDeleteEntry();
  const actions = [
    onQuote && isQuotable(message) && { label: 'Reply', icon: Reply, onPress: () => onQuote(message) },
    useCopyAction(message.body),
    message.outboxEntry && {
      label: 'Delete',
      icon: Trash,
      isDestructive: true,
      onPress: () => deleteEntry(message.outboxEntry),
    },
  ];
  return (
    <ActionSheet isVisible={isVisible && actions.some(Boolean)} onClose={onClose} title="Message" actions={actions} />
  );
}
