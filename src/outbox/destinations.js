import { applyMessage, messagesApi } from '../redux/api/messagesApi';
import { sendTeamMessage } from '../redux/api/teamChannelsApi';

async function postToConversation(dispatch, endpoint, argument) {
  const result = await dispatch(endpoint.initiate(argument, { track: false }));
  if (result.data) {
    dispatch(applyMessage(result.data));
  }
  return result;
}

function sendReply(dispatch, { id, destination, body, attachmentIds, gifUrl, replyTo, scheduledAt }) {
  return postToConversation(dispatch, messagesApi.endpoints.sendMessage, {
    conversationId: destination.id,
    messageCreate: {
      clientMessageId: id,
      body,
      attachmentIds,
      gifUrl,
      replyToMessageId: replyTo?.id ?? null,
      scheduledAt,
    },
  });
}

function sendTemplate(dispatch, { id, destination, template }) {
  return postToConversation(dispatch, messagesApi.endpoints.sendTemplate, {
    conversationId: destination.id,
    templateMessageCreate: { clientMessageId: id, ...template },
  });
}

function sendNote(dispatch, { id, destination, body, mentions }) {
  return postToConversation(dispatch, messagesApi.endpoints.createInternalNote, {
    conversationId: destination.id,
    internalNoteCreate: { clientMessageId: id, body, mentions },
  });
}

function sendToTeamChannel(dispatch, { id, destination, body, attachmentIds, mentions }) {
  return dispatch(sendTeamMessage(destination.id, { clientMessageId: id, body, attachmentIds, mentions }));
}

/**
 * One `(dispatch, entry) => Promise<{ error? }>` function per destination type, called once the files are uploaded.
 * Each writes the accepted message to its thread's cache, so the bubble stays when the entry is removed.
 */
export const DESTINATIONS = {
  reply: sendReply,
  template: sendTemplate,
  note: sendNote,
  teamChannel: sendToTeamChannel,
};
