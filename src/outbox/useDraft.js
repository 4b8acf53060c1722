import { useDispatch, useSelector } from 'react-redux';
import { useToast } from '../components/Toast';
import { draftChanged, draftFileRemoved, draftFilesAdded, selectDraft } from '../redux/slices/drafts';
import { useServices } from '../services/ServicesContext';

/** Returns the persisted draft of `threadId` and the functions that edit it. */
export function useDraft(threadId) {
  const dispatch = useDispatch();
  const services = useServices();
  const showToast = useToast();
  const draft = useSelector((state) => selectDraft(state, threadId));

  /** The system can delete a picker's temporary file, so the draft holds a copy. */
  async function addFile(pickedFile) {
    try {
      dispatch(draftFilesAdded({ threadId, files: [await services.files.copyToOutbox(pickedFile)] }));
    } catch {
      showToast({ tone: 'danger', message: `Couldn't attach ${pickedFile.name}. Check this phone's free storage.` });
    }
  }

  async function addFiles(pickedFiles) {
    for (const pickedFile of pickedFiles) {
      await addFile(pickedFile);
    }
  }

  function removeFile(file) {
    dispatch(draftFileRemoved({ threadId, uri: file.uri }));
    services.files.deleteFile(file.uri);
  }

  return { draft, changeDraft: (changes) => dispatch(draftChanged({ threadId, ...changes })), addFiles, removeFile };
}
