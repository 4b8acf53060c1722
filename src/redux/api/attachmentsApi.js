/** Enough for 25 MB at 350 kbit/s. */
const UPLOAD_TIMEOUT_MS = 10 * 60 * 1000;
/** Its status makes the outbox treat it as permanent. */
const FILE_MISSING_ERROR = { status: 410, code: 'file_missing', message: 'the local file no longer exists' };

/** Posts a local file as the multipart field "file". `onProgress` receives 0 to 1. Resolves to `{ data, error }`. */
export const uploadFile =
  ({ file, url = '/attachments', onProgress, signal }) =>
  async (dispatch, getState, { httpClient, services }) => {
    const part = await services.files.createFormPart(file);
    if (!part) {
      return { error: FILE_MISSING_ERROR };
    }
    const data = new FormData();
    data.append('file', part);
    return httpClient.sendRequest({
      method: 'POST',
      url,
      data,
      signal,
      timeout: UPLOAD_TIMEOUT_MS,
      onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
    });
  };

/**
 * Resolves to a URL that is valid now, for a local file or for `urlField` of an attachment, whose cached URLs may
 * have expired. Rejects with an error whose `code` is the API's.
 */
export const fetchFileUrl =
  (attachment, urlField = 'url') =>
  async (dispatch, getState, { httpClient, services }) => {
    if (attachment.uri) {
      return services.files.resolveUri(attachment.uri);
    }
    const { data, error } = await httpClient.sendRequest({ method: 'GET', url: `/attachments/${attachment.id}` });
    if (!data?.[urlField]) {
      throw Object.assign(new Error(`attachment ${attachment.id} has no ${urlField}`), {
        code: error?.code ?? 'not_found',
      });
    }
    return data[urlField];
  };

/** Resolves to the URI of a copy on this device, which is downloaded once per attachment. */
export const fetchLocalCopy =
  (attachment, urlField = 'url') =>
  (dispatch, getState, { services }) => {
    const getUrl = () => dispatch(fetchFileUrl(attachment, urlField));
    if (attachment.uri) {
      return getUrl();
    }
    const name = urlField === 'playbackUrl' ? 'playback.m4a' : attachment.name;
    return services.files.downloadFile({ cacheKey: attachment.id, name, getUrl });
  };
