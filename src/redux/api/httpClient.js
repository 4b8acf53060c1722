import axios from 'axios';
import { signedOut, workspaceAccessLost } from '../slices/auth';
import { accessTokenRefreshed } from '../slices/tokens';

const REQUEST_TIMEOUT_MS = 20_000;

/** @typedef {import('./generated/schema').components['schemas']['ErrorRead'] & { status?: number }} ApiError */

/** @returns {ApiError} Without a response there is no `status`, and `code` names the cause. */
function convertError(error, isOnline) {
  const { message, response } = error;
  if (response) {
    // A proxy answers with its own page instead of an error body.
    const body = response.data?.code ? response.data : { code: 'unavailable', message };
    return { status: response.status, ...body };
  }
  if (axios.isCancel(error)) {
    return { code: 'cancelled', message };
  }
  if (!isOnline) {
    return { code: 'offline', message };
  }
  return { code: error.code === axios.AxiosError.ETIMEDOUT ? 'timeout' : 'unreachable', message };
}

/**
 * Creates a client that sends requests as `userId` in `workspaceId`, and refreshes the access token on demand.
 * `onAccessLost` erases the workspace's data and returns the number of unsent messages that it deleted.
 */
export function createHttpClient({ apiUrl, deviceStore, userId, workspaceId, onAccessLost }) {
  const instance = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    paramsSerializer: { indexes: null },
    transitional: { clarifyTimeoutError: true },
  });
  let pendingRefresh = null;

  /** Returns no tokens once another user has signed in, so a late retry cannot act as that user. */
  function getTokens() {
    const { auth, tokens } = deviceStore.getState();
    return auth.user?.id === userId ? tokens : {};
  }

  async function sendOnce(config) {
    const { accessToken } = getTokens();
    const headers = { Authorization: accessToken && `Bearer ${accessToken}`, 'X-Workspace-Id': workspaceId };
    try {
      const response = await instance.request({ ...config, headers: { ...headers, ...config.headers } });
      return { data: response.status === 204 ? null : response.data };
    } catch (error) {
      return { error: convertError(error, deviceStore.getState().network.isOnline) };
    }
  }

  async function requestAccessToken() {
    const { refreshToken } = getTokens();
    const result = await sendOnce({ method: 'POST', url: '/auth/refresh', data: { refreshToken: refreshToken ?? '' } });
    const isSameSignIn = refreshToken !== undefined && getTokens().refreshToken === refreshToken;
    if (isSameSignIn && result.data) {
      deviceStore.dispatch(accessTokenRefreshed(result.data.token));
    } else if (isSameSignIn && result.error.status === 401) {
      // The workspace storage stays, so the user's outbox is sent after the next sign-in.
      deviceStore.dispatch(signedOut());
    }
    return result;
  }

  /** Concurrent callers share one request. */
  function refreshAccessToken() {
    pendingRefresh ??= requestAccessToken().finally(() => {
      pendingRefresh = null;
    });
    return pendingRefresh;
  }

  function leaveWorkspace() {
    const deletedMessageCount = onAccessLost();
    const { auth } = deviceStore.getState();
    if (auth.user?.id === userId && auth.workspaceId === workspaceId) {
      deviceStore.dispatch(workspaceAccessLost(deletedMessageCount));
    }
  }

  /** Takes an axios request config and never rejects. @returns {Promise<{ data?: any, error?: ApiError }>} */
  async function sendRequest(config) {
    let result = await sendOnce(config);
    if (result.error?.code === 'unauthorized') {
      const refresh = await refreshAccessToken();
      result = refresh.error ? refresh : await sendOnce(config);
    }
    if (result.error?.code === 'workspace_not_found') {
      leaveWorkspace();
    }
    return result;
  }

  return { getAccessToken: () => getTokens().accessToken, leaveWorkspace, refreshAccessToken, sendRequest };
}
