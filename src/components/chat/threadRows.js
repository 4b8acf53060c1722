import { formatInZone, MINUTE_MS } from '../../utils/time';

const GROUP_INTERVAL_MS = 5 * MINUTE_MS;

// Zone conversion is slow on Hermes, and the rows of a long thread are rebuilt on every new message.
const dayCache = new WeakMap();

function getDay(message, timeZone) {
  if (dayCache.get(message)?.timeZone !== timeZone) {
    dayCache.set(message, { timeZone, day: formatInZone(message.createdAt, timeZone, 'yyyy-MM-dd') });
  }
  return dayCache.get(message).day;
}

/** A queued message keeps its key once the server has accepted it. */
export function getMessageKey(message) {
  return message.clientMessageId ?? message.id;
}

/**
 * Returns one row per message, oldest first. Dividers belong to a row, so loading older rows moves no key.
 * Adjacent messages form a group if `getGroupKey` gives both the same value and no divider separates them.
 */
export function buildThreadRows(messages, { timeZone, getGroupKey, firstUnreadId }) {
  const isDayStart = (index) =>
    index === 0 || getDay(messages[index], timeZone) !== getDay(messages[index - 1], timeZone);
  const isGroupStart = (index) =>
    isDayStart(index) ||
    messages[index].id === firstUnreadId ||
    getGroupKey(messages[index]) !== getGroupKey(messages[index - 1]) ||
    Date.parse(messages[index].createdAt) - Date.parse(messages[index - 1].createdAt) > GROUP_INTERVAL_MS;

  return messages.map((message, index) => ({
    message,
    isDayStart: isDayStart(index),
    isGroupStart: isGroupStart(index),
    isGroupEnd: index === messages.length - 1 || isGroupStart(index + 1),
  }));
}
