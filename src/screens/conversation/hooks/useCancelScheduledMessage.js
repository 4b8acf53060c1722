import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useToast } from '../../../components/Toast';
import { useResultToast } from '../../../hooks/useResultToast';
import { fetchLocalCopy } from '../../../redux/api/attachmentsApi';
import { useCancelScheduledMessageMutation } from '../../../redux/api/messagesApi';
import { draftRestored } from '../../../redux/slices/drafts';
import { useServices } from '../../../services/ServicesContext';
import { createLocalFile } from '../../../utils/files';

const MAX_DOWNLOAD_DURATION_MS = 10_000;
const ERROR_MESSAGES = { message_not_scheduled: 'Too late to cancel. It has been sent.' };
const CANCELLED_TOAST = { message: "Cancelled. It won't be sent." };
const FILES_LOST_TOAST = { tone: 'danger', message: "Cancelled. Its files couldn't be kept, so attach them again." };

/** Resolves to a local file for each attachment, or to [] on a failure or a timeout before the send time. */
function downloadAttachments(dispatch, { attachments, scheduledAt }) {
  const timeoutMs = Math.min(MAX_DOWNLOAD_DURATION_MS, (Date.parse(scheduledAt) - Date.now()) / 2);
  const downloads = attachments.map(async (attachment) =>
    createLocalFile({ ...attachment, uri: await dispatch(fetchLocalCopy(attachment)) }),
  );
  const timeout = new Promise((resolve) => setTimeout(resolve, timeoutMs, []));
  return Promise.race([Promise.all(downloads).catch(() => []), timeout]);
}

/** Returns `cancelMessage()`, which cancels the scheduled `message` and returns its content to the composer. */
export function useCancelScheduledMessage(message) {
  const dispatch = useDispatch();
  const showToast = useToast();
  const showResult = useResultToast();
  const { copyToOutbox } = useServices().files;
  const [sendCancellation] = useCancelScheduledMessageMutation();
  const [isCancelling, setIsCancelling] = useState(false);
  const { id: messageId, conversationId, attachments, body, gifUrl, replyTo } = message;

  async function cancelMessage() {
    setIsCancelling(true);
    // The server deletes the attachments of a cancelled message.
    const downloads = await downloadAttachments(dispatch, message);
    if (await showResult(sendCancellation({ conversationId, messageId }), { messagesByCode: ERROR_MESSAGES })) {
      const files = await Promise.all(downloads.map((file) => copyToOutbox(file))).catch(() => []);
      dispatch(draftRestored({ threadId: conversationId, body, files, gifUrl, replyTo }));
      showToast(files.length < attachments.length ? FILES_LOST_TOAST : CANCELLED_TOAST);
    }
    setIsCancelling(false);
  }

  return { cancelMessage, isCancelling };
}
