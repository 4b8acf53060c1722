import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { uploadFile } from '../../../redux/api/attachmentsApi';
import { customersApi } from '../../../redux/api/customersApi';
import { useGetCustomerImportQuery, useStartCustomerImportMutation } from '../../../redux/api/generated/endpoints';
import { useServices } from '../../../services/ServicesContext';

const POLLING_INTERVAL_MS = 500;
const FILE_MISSING_ERROR = { code: 'file_missing' };

/** Follows a started import, or nothing while `startedImport` is undefined. Polling stops once it has completed. */
function useImportProgress(startedImport) {
  const dispatch = useDispatch();
  const queryArgument = startedImport ? { importId: startedImport.id } : skipToken;
  const progress = customersApi.endpoints.getCustomerImport.useQueryState(queryArgument).currentData ?? startedImport;
  const isCompleted = progress?.status === 'completed';
  useGetCustomerImportQuery(queryArgument, { pollingInterval: isCompleted ? 0 : POLLING_INTERVAL_MS });

  useEffect(() => {
    if (isCompleted) {
      dispatch(customersApi.util.invalidateTags(['customers']));
    }
  }, [dispatch, isCompleted]);

  return progress;
}

/** The steps of an import: choose a file, read its `preview`, start it, and follow its `progress`. */
export function useCustomerImport() {
  const dispatch = useDispatch();
  const { files } = useServices();
  const [upload, setUpload] = useState({});
  const [requestStart, start] = useStartCustomerImportMutation();

  async function chooseFile() {
    try {
      // Android reports CSV files under several MIME types, so the picker does not filter.
      const [file] = await files.pickDocuments();
      if (file) {
        start.reset();
        setUpload({ isUploading: true });
        const { data, error } = await dispatch(uploadFile({ file, url: '/customer-imports' }));
        setUpload({ fileName: file.name, preview: data, error });
      }
    } catch {
      setUpload({ error: FILE_MISSING_ERROR });
    }
  }

  return {
    ...upload,
    chooseFile,
    error: upload.error ?? start.error,
    isStarting: start.isLoading,
    progress: useImportProgress(start.data),
    startImport: () => requestStart({ importId: upload.preview.id }),
  };
}
