import { randomUUID } from 'expo-crypto';
import { draftRestored, hasDraftContent, selectDraft } from '../redux/slices/drafts';
import { entryRemoved, messageQueued } from '../redux/slices/outbox';

/** Moves the draft of `threadId` to the outbox. Does nothing for an empty draft, so a double tap sends once. */
export const queueDraft =
  ({ threadId, destination, mentions = [], scheduledAt = null }) =>
  (dispatch, getState) => {
    const draft = selectDraft(getState(), threadId);
    if (!hasDraftContent(draft)) {
      return;
    }
    const { text, ...content } = draft;
    const createdAt = new Date().toISOString();
    dispatch(
      messageQueued({
        ...content,
        id: randomUUID(),
        threadId,
        destination,
        body: text.trim(),
        mentions,
        scheduledAt,
        createdAt,
      }),
    );
  };

/** Queues a TemplateMessageCreate behind the conversation's replies. `body` is the text that its bubble shows. */
export function queueTemplate({ conversationId, templateMessage: { clientMessageId, ...template }, body }) {
  return messageQueued({
    id: clientMessageId,
    threadId: conversationId,
    destination: { type: 'template', id: conversationId },
    template,
    body,
    files: [],
    gifUrl: null,
    replyTo: null,
    mentions: [],
    scheduledAt: null,
    createdAt: new Date().toISOString(),
  });
}

/** Removes an entry and its files. A running upload is aborted, but a posted message still arrives. */
export const removeEntry =
  (entry) =>
  (dispatch, getState, { services }) => {
    dispatch(entryRemoved({ id: entry.id }));
    entry.files.forEach((file) => services.files.deleteFile(file.uri));
  };

/** Moves an entry back to the composer. */
export const cancelEntry = (entry) => (dispatch) => {
  dispatch(entryRemoved({ id: entry.id }));
  dispatch(draftRestored(entry));
};
