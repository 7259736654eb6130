import { io } from 'socket.io-client';

import { getBackoffDelay } from '../utils/backoff';

/**
 * Keeps a socket open for `session` and calls `handlers[event]`, `connect` included. The server
 * joins the account's rooms on every connect, so there are none to rejoin.
 */
export function connectSocket({ apiUrl, openSocket = io, session, handlers }) {
  let failureCount = 0;
  let retryTimer = null;
  let isClosed = false;

  const socket = openSocket(apiUrl, {
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelayMax: 10_000,
    auth: (provideAuth) => provideAuth({ token: session.getCredentials().access_token }),
  });

  async function reauthenticate() {
    try {
      // Any request refreshes an expired token, or ends a session that the server has ended.
      await session.call('getMe');
      if (!isClosed) socket.connect();
    } catch {
      scheduleReconnect();
    }
  }

  // Socket.IO stays `active` and retries after a lost transport, but not after the server refuses
  // or closes the connection.
  function scheduleReconnect() {
    if (isClosed || socket.active) return;
    clearTimeout(retryTimer);
    retryTimer = setTimeout(reauthenticate, failureCount > 0 ? getBackoffDelay(failureCount) : 0);
    failureCount += 1;
  }

  socket.on('connect', () => {
    failureCount = 0;
  });
  socket.on('connect_error', scheduleReconnect);
  socket.on('disconnect', scheduleReconnect);
  Object.entries(handlers).forEach(([event, handler]) => socket.on(event, handler));

  return {
    /** Skips the rest of the backoff when there is reason to think that the server is back. */
    reconnectNow() {
      if (socket.connected) return;
      socket.disconnect();
      clearTimeout(retryTimer);
      socket.connect();
    },

    close() {
      isClosed = true;
      clearTimeout(retryTimer);
      socket.disconnect();
    },
  };
}
