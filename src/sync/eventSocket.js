import { calculateBackoffMs } from './backoff';

const CLOSE_CODE_UNAUTHENTICATED = 4401;
const HANDSHAKE_TIMEOUT_MS = 15_000;

/**
 * Keeps a WebSocket to /me/events open between `open()` and `close()`. `onEvent` receives
 * `{type: 'ready', libraryUnchangedSec}` after each connection, since earlier events were missed, then
 * `{type: 'library', resource, changeId}` and `{type: 'reports'}`.
 */
export function createEventSocket({
  apiBaseUrl,
  session,
  createWebSocket,
  onEvent,
}) {
  const url = `${apiBaseUrl.replace(/^http/, 'ws')}/me/events`;
  let socket = null;
  let timer;
  let failureCount = 0;
  let isTokenRejected = false;

  function disconnect() {
    clearTimeout(timer);
    if (socket) {
      Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
      socket.close();
      socket = null;
    }
  }

  function scheduleReconnect() {
    disconnect();
    failureCount += 1;
    timer = setTimeout(connect, calculateBackoffMs(failureCount));
  }

  async function authenticate(openedSocket) {
    try {
      if (isTokenRejected) {
        await session.refreshTokens();
        isTokenRejected = false;
      }
      const accessToken = await session.getAccessToken();
      if (socket === openedSocket) {
        socket.send(JSON.stringify({ accessToken }));
      }
    } catch {
      if (socket === openedSocket) {
        scheduleReconnect();
      }
    }
  }

  function connect() {
    socket = createWebSocket(url);
    timer = setTimeout(scheduleReconnect, HANDSHAKE_TIMEOUT_MS);
    socket.onopen = () => authenticate(socket);
    socket.onmessage = ({ data }) => {
      const event = JSON.parse(data);
      if (event.type === 'ready') {
        clearTimeout(timer);
        failureCount = 0;
      }
      onEvent(event);
    };
    socket.onclose = ({ code }) => {
      isTokenRejected ||= code === CLOSE_CODE_UNAUTHENTICATED;
      scheduleReconnect();
    };
  }

  return {
    /** Replaces any current socket, which a network change leaves half-open. */
    open() {
      disconnect();
      failureCount = 0;
      connect();
    },
    close: disconnect,
  };
}
