import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { fetchLocalCopy } from '../../redux/api/attachmentsApi';
import { useServices } from '../../services/ServicesContext';
import { getErrorMessage } from '../../utils/errorMessages';

/** Returns `shareAttachment`, which downloads a file and opens the share sheet. `onError` receives a message. */
export function useShareAttachment(onError) {
  const dispatch = useDispatch();
  const { files } = useServices();
  const [isSharing, setIsSharing] = useState(false);

  async function shareAttachment(attachment) {
    setIsSharing(true);
    try {
      const uri = await dispatch(fetchLocalCopy(attachment));
      await files.shareFile({ uri, name: attachment.name, mime: attachment.mime });
    } catch (error) {
      onError(getErrorMessage(error));
    }
    setIsSharing(false);
  }

  return { shareAttachment, isSharing };
}
