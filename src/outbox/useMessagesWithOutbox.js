import { useEffect, useMemo } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { selectOutboxEntries } from '../redux/slices/outbox';
import { removeEntry } from './outboxActions';

function convertToMessage(entry) {
  const { id, body, files, gifUrl, replyTo, createdAt } = entry;
  return { id, clientMessageId: id, body, attachments: files, gifUrl, replyTo, createdAt, outboxEntry: entry };
}

/**
 * Returns `messages`, oldest first, followed by the outbox entries for `destinationId` as messages with `outboxEntry`.
 * `getExtraFields(entry)` must be stable; it adds the fields that this kind of thread needs.
 */
export function useMessagesWithOutbox(messages, destinationId, getExtraFields) {
  const dispatch = useDispatch();
  const entries = useSelector(
    (state) => selectOutboxEntries(state).filter((entry) => entry.destination.id === destinationId),
    shallowEqual,
  );
  const acceptedIds = useMemo(() => new Set(messages.map((message) => message.clientMessageId)), [messages]);

  useEffect(() => {
    // The server has these, although their responses were lost.
    entries.filter(({ id }) => acceptedIds.has(id)).forEach((entry) => dispatch(removeEntry(entry)));
  }, [acceptedIds, dispatch, entries]);

  return useMemo(() => {
    const unsentEntries = entries.filter(({ id }) => !acceptedIds.has(id));
    return [...messages, ...unsentEntries.map((entry) => ({ ...convertToMessage(entry), ...getExtraFields(entry) }))];
  }, [acceptedIds, entries, getExtraFields, messages]);
}
