import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { uploadFile } from '../../redux/api/attachmentsApi';
import { baseApi } from '../../redux/api/baseApi';
import { useRemoveStickerMutation } from '../../redux/api/generated/endpoints';
import { getErrorMessage } from '../../utils/errorMessages';
import { formatFileSize } from '../../utils/files';
import { useConfirm } from '../Dialog';
import { useFilePicker } from './useFilePicker';

const ERROR_MESSAGES = {
  file_unreadable: 'Choose a GIF, PNG, JPEG or WebP image.',
  image_too_large: 'That image is too large for a sticker. Choose a smaller or shorter one.',
  sticker_limit_reached: 'Your team has as many stickers as it can hold. Remove one first.',
};

/** Adds and removes the workspace's stickers. `notice` holds the Banner props of the last failure. */
export function useStickerEditing({ maxUploadBytes }) {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const { pickFiles, notice, setNotice } = useFilePicker();
  const [sendRemoval] = useRemoveStickerMutation();
  const [isUploading, setIsUploading] = useState(false);

  const showError = (error) => setNotice(error ? { message: getErrorMessage(error, ERROR_MESSAGES) } : null);

  async function addSticker() {
    const [file] = await pickFiles({ source: 'library', mediaType: 'photo', maxCount: 1 });
    if (file?.sizeBytes > maxUploadBytes) {
      setNotice({ message: `A sticker can be up to ${formatFileSize(maxUploadBytes)}.` });
    } else if (file) {
      setIsUploading(true);
      const { error } = await dispatch(uploadFile({ file, url: '/stickers' }));
      setIsUploading(false);
      showError(error);
      dispatch(baseApi.util.invalidateTags(['stickers']));
    }
  }

  async function removeSticker(sticker) {
    const isConfirmed = await confirm({
      title: 'Remove this sticker?',
      message: 'Your team will no longer be able to pick it. Messages already sent keep it.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      showError((await sendRemoval({ stickerId: sticker.id })).error);
    }
  }

  return { addSticker, removeSticker, isUploading, notice };
}
