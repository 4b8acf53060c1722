import { io } from 'socket.io-client';

const RETRY_DELAY_MS = 5000;
const MAX_RECONNECTION_DELAY_MS = 10_000;

/** Opens the workspace's socket. Socket.IO reconnects after a network failure; this handles refusals by the server. */
export function openConnection({ socketUrl, httpClient, workspaceId }) {
  const socket = io(socketUrl, {
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
    auth: (sendCredentials) => sendCredentials({ token: httpClient.getAccessToken(), workspaceId }),
  });
  let isClosed = false;
  let retryTimer;

  function reconnect() {
    clearTimeout(retryTimer);
    if (!isClosed && !socket.connected) {
      // disconnect() cancels the backoff of an automatic reconnection.
      socket.disconnect().connect();
    }
  }

  socket.on('connect_error', async (error) => {
    if (socket.active) {
      return;
    }
    if (error.message === 'workspace_not_found') {
      httpClient.leaveWorkspace();
      return;
    }
    const isTokenRefreshed = error.message === 'unauthorized' && !(await httpClient.refreshAccessToken()).error;
    retryTimer = setTimeout(reconnect, isTokenRefreshed ? 0 : RETRY_DELAY_MS);
  });

  socket.on('disconnect', (reason) => {
    // The server disconnects a socket that has lost access; the refusal of the next attempt names the cause.
    if (reason === 'io server disconnect') {
      retryTimer = setTimeout(reconnect, 0);
    }
  });

  function close() {
    isClosed = true;
    clearTimeout(retryTimer);
    socket.disconnect();
  }

  return { socket, reconnect, close };
}
