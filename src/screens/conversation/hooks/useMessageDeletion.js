import { useConfirm } from '../../../components/Dialog';
import { useResultToast } from '../../../hooks/useResultToast';
import { useCurrentMember, useIsAdmin } from '../../../hooks/useWorkspace';
import { useDeleteMessageMutation } from '../../../redux/api/messagesApi';

const ERROR_MESSAGES = { message_not_deletable: "The customer may have some of this message, so it can't be deleted." };
const NOTE_DIALOG = {
  title: 'Delete this note?',
  message: 'It will be removed for your whole team.',
  confirmLabel: 'Delete note',
};
const MESSAGE_DIALOG = {
  title: 'Delete this message?',
  message: "It wasn't delivered, and will be removed for your whole team.",
  confirmLabel: 'Delete message',
};

const isNote = (message) => message.kind === 'internalNote';

/** Returns `canDelete(message)` and `deleteMessage(message)`, which asks first, for messages that the server has. */
export function useMessageDeletion() {
  const confirm = useConfirm();
  const showResult = useResultToast();
  const memberId = useCurrentMember().id;
  const isAdmin = useIsAdmin();
  const [sendDeletion] = useDeleteMessageMutation({ selectFromResult: () => ({}) });

  function canDelete(message) {
    return (isAdmin || message.senderMemberId === memberId) && (isNote(message) || message.isUndelivered);
  }

  async function deleteMessage(message) {
    if (await confirm({ ...(isNote(message) ? NOTE_DIALOG : MESSAGE_DIALOG), isDestructive: true })) {
      const request = sendDeletion({ conversationId: message.conversationId, messageId: message.id });
      await showResult(request, { messagesByCode: ERROR_MESSAGES });
    }
  }

  return { canDelete, deleteMessage };
}
