import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { describePreview } from '../../utils/messagePreviews';

const STATUS_MARKS = {
  queued: { icon: Clock, label: 'Queued' },
  sent: { icon: Check, label: 'Sent' },
  delivered: { icon: CheckCheck, label: 'Delivered' },
  read: { icon: CheckCheck, label: 'Read', color: 'accentText' },
  failed: { icon: CircleAlert, label: 'Not sent', color: 'danger' },
};

function describeLastMessage(message) {
  if (!message) {
    return { text: 'No messages yet' };
  }
  const hasStatus = message.direction === 'out' && !message.isDeleted;
  return { ...describePreview(message), statusMark: hasStatus ? STATUS_MARKS[message.status] : undefined };
}

/**
 * Returns `{ text, icon?, statusMark?, isDraft? }` for the second line of a row.
 * A search match comes first, then a failed send, then unread messages, then the member's other unsent work.
 */
export function buildSnippet({ matchedMessage, lastMessage, unreadCount }, { draftText, outboxEntry }) {
  if (matchedMessage) {
    return { text: matchedMessage.excerpt };
  }
  if (outboxEntry?.error) {
    return { text: outboxEntry.body || 'Attachment', statusMark: STATUS_MARKS.failed };
  }
  if (unreadCount === 0 && draftText.trim()) {
    return { text: draftText, isDraft: true };
  }
  if (unreadCount === 0 && outboxEntry) {
    return { text: outboxEntry.body || 'Attachment', statusMark: STATUS_MARKS.queued };
  }
  return describeLastMessage(lastMessage);
}

/** Splits `text` so that the items at odd indexes are the words of `searchText`. */
export function splitMatches(text, searchText = '') {
  const words = searchText.match(/[\p{L}\p{N}]+/gu);
  return words ? text.split(new RegExp(`(${words.join('|')})`, 'i')) : [text];
}
