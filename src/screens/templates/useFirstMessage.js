import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { isPermanentError } from '../../outbox/sender';
import { useStartConversationMutation } from '../../redux/api/templatesApi';
import { firstMessageRemoved, firstMessageStarted, selectFirstMessage } from '../../redux/slices/firstMessages';

/**
 * Sends a first message to `customerId`, and passes the created message to `onSent`.
 * The request is stored until the server accepts or refuses it. After a lost response, also one before the sheet or the
 * app was closed, `unconfirmedProps` holds the props of an UnconfirmedMessage, which repeats the same clientMessageId.
 */
export function useFirstMessage(customerId, onSent) {
  const dispatch = useDispatch();
  const [startConversation, { error, isLoading }] = useStartConversationMutation();
  const storedMessage = useSelector((state) => selectFirstMessage(state, customerId));
  const [isUnconfirmed, setIsUnconfirmed] = useState(Boolean(storedMessage));
  const removeStoredMessage = () => dispatch(firstMessageRemoved({ customerId }));

  async function postMessage(firstMessageCreate) {
    const result = await startConversation({ customerId, firstMessageCreate });
    if (result.data) {
      removeStoredMessage();
      onSent(result.data);
    }
    return result.error;
  }

  /** Resolves to the error if the server refuses `request`. */
  async function sendMessage(request, body) {
    dispatch(firstMessageStarted({ customerId, request, body }));
    setIsUnconfirmed(false);
    const sendError = await postMessage(request);
    if (sendError && isPermanentError(sendError)) {
      removeStoredMessage();
      return sendError;
    }
    setIsUnconfirmed(Boolean(sendError));
    return undefined;
  }

  const unconfirmedProps = isUnconfirmed &&
    storedMessage && {
      body: storedMessage.body,
      error,
      isSending: isLoading,
      onRetry: () => postMessage(storedMessage.request),
      onDiscard: removeStoredMessage,
    };
  return { sendMessage, unconfirmedProps };
}
