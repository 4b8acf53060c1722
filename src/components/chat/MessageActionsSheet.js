import Reply from 'lucide-react-native/icons/reply';
import Trash from 'lucide-react-native/icons/trash';
import { useDeleteEntry } from '../../outbox/useDeleteEntry';
import { ActionSheet } from '../ActionSheet';
import { useCopyAction } from './useCopyAction';

/** A platform can quote only a message that it has. */
function isQuotable({ direction, status }) {
  return direction !== 'internal' && status !== 'queued' && status !== 'failed';
}

/** `onDelete(message)` is given if the server has the message and the member can delete it. */
export function MessageActionsSheet({ isVisible, onClose, message, onQuote, onDelete }) {
  const deleteEntry = useDeleteEntry();
  const actions = [
    onQuote && isQuotable(message) && { label: 'Reply', icon: Reply, onPress: () => onQuote(message) },
    useCopyAction(message.body),
    (message.outboxEntry || onDelete) && {
      label: 'Delete',
      icon: Trash,
      isDestructive: true,
      onPress: () => (message.outboxEntry ? deleteEntry(message.outboxEntry) : onDelete(message)),
    },
  ];
  const title = message.direction === 'internal' ? 'Team note' : 'Message';
  return (
    <ActionSheet isVisible={isVisible && actions.some(Boolean)} onClose={onClose} title={title} actions={actions} />
  );
}
