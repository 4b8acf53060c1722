import { uploadFile } from '../redux/api/attachmentsApi';
import { fileUploaded, uploadProgressed } from '../redux/slices/outbox';
import { DESTINATIONS } from './destinations';
import { removeEntry } from './outboxActions';

/** Each step rewrites the stored outbox. */
const PERCENT_STEP = 5;

/** Uploads the remaining files of `entry`, sends it and removes it. Resolves to `{ error? }`. */
export const sendEntry = (entry, signal) => async (dispatch) => {
  const { id } = entry;
  const attachmentIds = [...entry.attachmentIds];
  const onProgress = (fraction) =>
    dispatch(uploadProgressed({ id, uploadPercent: Math.floor((fraction * 100) / PERCENT_STEP) * PERCENT_STEP }));

  for (const file of entry.files.slice(attachmentIds.length)) {
    const { data, error } = await dispatch(uploadFile({ file, onProgress, signal }));
    if (error || signal.aborted) {
      return { error };
    }
    attachmentIds.push(data.id);
    dispatch(fileUploaded({ id, attachmentId: data.id }));
  }

  const { error } = await DESTINATIONS[entry.destination.type](dispatch, { ...entry, attachmentIds });
  if (!error) {
    dispatch(removeEntry(entry));
  }
  return { error };
};
