import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { use } from 'react';
import { MessageCaption } from '../../../components/chat/MessageCaption';
import { OutboxCaption } from '../../../components/chat/OutboxCaption';
import { useResultToast } from '../../../hooks/useResultToast';
import { useMember, useWorkspace } from '../../../hooks/useWorkspace';
import { useRetryMessageMutation } from '../../../redux/api/messagesApi';
import { PLATFORM_NAMES } from '../../../utils/platforms';
import { getFirstName } from '../../../utils/text';
import { formatDateTime, formatTime } from '../../../utils/time';
import { ThreadContext } from '../ThreadContext';
import { getFailureReasons } from '../failureReasons';
import { useCancelScheduledMessage } from '../hooks/useCancelScheduledMessage';
import { useMessageDeletion } from '../hooks/useMessageDeletion';

const STATUS_ICONS = {
  queued: { icon: Clock, label: 'Sending' },
  sent: { icon: Check, label: 'Sent' },
  delivered: { icon: CheckCheck, label: 'Delivered' },
  // The caption says "Read", so that color is not the only difference from delivered.
  read: { icon: CheckCheck, color: 'accentText' },
};

function FailureCaption({ message, reasonsByCode }) {
  const showResult = useResultToast();
  const [retryMessage, { isLoading }] = useRetryMessageMutation();
  const { canDelete, deleteMessage } = useMessageDeletion();

  const handleRetry = () =>
    showResult(retryMessage({ conversationId: message.conversationId, messageId: message.id }), {
      messagesByCode: reasonsByCode,
    });

  return (
    <MessageCaption
      isOutbound
      color="danger"
      parts={[reasonsByCode[message.failureCode] ?? 'Not delivered']}
      status={{ icon: CircleAlert }}
      actions={[
        { label: 'Retry', onPress: handleRetry, disabled: isLoading },
        ...(canDelete(message) ? [{ label: 'Delete', onPress: () => deleteMessage(message) }] : []),
      ]}
    />
  );
}

function ScheduledCaption({ message }) {
  const { timeZone } = useWorkspace();
  const { cancelMessage, isCancelling } = useCancelScheduledMessage(message);
  return (
    <MessageCaption
      isOutbound
      parts={[`Sends ${formatDateTime(message.scheduledAt, timeZone)}`]}
      status={{ icon: CalendarClock }}
      actions={[{ label: 'Cancel', onPress: cancelMessage, disabled: isCancelling }]}
    />
  );
}

/** Only messages sent through Foyer have a clientMessageId. */
function describeSender({ clientMessageId }, member, platform) {
  if (member) {
    return getFirstName(member.name);
  }
  return clientMessageId ? 'Automatic' : `${PLATFORM_NAMES[platform]} app`;
}

function TimeCaption({ message, platform }) {
  const { timeZone } = useWorkspace();
  const member = useMember(message.senderMemberId);
  const timeParts = [message.editedAt && 'Edited', formatTime(message.createdAt, timeZone)];
  if (message.direction !== 'out') {
    return <MessageCaption parts={timeParts} isOutbound={message.direction === 'internal'} />;
  }
  const senderParts = [describeSender(message, member, platform), message.kind === 'template' && 'Template'];
  return (
    <MessageCaption
      isOutbound
      parts={[...senderParts, ...timeParts, message.status === 'read' && 'Read']}
      status={STATUS_ICONS[message.status]}
    />
  );
}

/** The caption under a message. A group shares one, except for messages that need their own. */
export function MessageStatus({ message, isGroupEnd }) {
  const { platform } = use(ThreadContext);
  if (message.outboxEntry) {
    return <OutboxCaption entry={message.outboxEntry} reasonsByCode={getFailureReasons(platform)} />;
  }
  if (message.status === 'failed') {
    return <FailureCaption message={message} reasonsByCode={getFailureReasons(platform)} />;
  }
  if (message.scheduledAt) {
    return <ScheduledCaption message={message} />;
  }
  return isGroupEnd || message.editedAt ? <TimeCaption message={message} platform={platform} /> : null;
}
