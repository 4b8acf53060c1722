import { formatCount } from '../../utils/text';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../utils/time';

/** Returns the epoch time until which staff can send a free-form reply; 0 if the customer has never written. */
export function getReplyDeadline({ replyWindowEndsAt, humanAgentWindowEndsAt }) {
  const deadline = humanAgentWindowEndsAt ?? replyWindowEndsAt;
  return deadline ? Date.parse(deadline) : 0;
}

function formatRemainingTime(remainingMs) {
  if (remainingMs >= 2 * DAY_MS) {
    return formatCount(Math.floor(remainingMs / DAY_MS), 'day');
  }
  return remainingMs >= HOUR_MS
    ? `${Math.floor(remainingMs / HOUR_MS)} h`
    : `${Math.ceil(remainingMs / MINUTE_MS)} min`;
}

/** "23 h left to reply", "template only" or "reply time is over". */
export function describeReplyWindow(conversation, currentTime) {
  const remainingMs = getReplyDeadline(conversation) - currentTime;
  if (remainingMs > 0) {
    return `${formatRemainingTime(remainingMs)} left to reply`;
  }
  return conversation.platform === 'whatsapp' ? 'template only' : 'reply time is over';
}
