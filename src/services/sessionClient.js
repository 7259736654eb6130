import { createApiError } from './apiError';
import { buildRequest } from './requests';

const REFRESHABLE_CODES = ['token_expired', 'invalid_token'];

export const SESSION_CHANGED_ERROR = createApiError({
  code: 'session_changed',
  message: 'The session that began this request has ended.',
});

/**
 * Sends the requests of one signed-in account. `onCredentials(credentials)` reports new tokens and
 * `onEnd(code)` the server's end of the session. Once closed, it sends and returns nothing.
 */
export function createSessionClient({ http, credentials: firstCredentials, onCredentials, onEnd }) {
  let credentials = firstCredentials;
  let runningRefresh = null;
  let isClosed = false;

  function checkOpen() {
    if (isClosed) throw SESSION_CHANGED_ERROR;
  }

  async function sendWhileOpen(request) {
    checkOpen();
    return http.send(request).finally(checkOpen);
  }

  function updateCredentials(changes) {
    credentials = { ...credentials, ...changes };
    onCredentials(credentials);
  }

  async function exchangeRefreshToken() {
    const body = { refresh_token: credentials.refresh_token };
    try {
      updateCredentials(await sendWhileOpen(buildRequest('refreshSession', { body })));
    } catch (error) {
      if (error.status === 401) onEnd(error.code);
      throw error;
    } finally {
      runningRefresh = null;
    }
  }

  async function sendAuthorized(request) {
    try {
      return await sendWhileOpen({ ...request, accessToken: credentials.access_token });
    } catch (error) {
      if (error.status === 401 && !REFRESHABLE_CODES.includes(error.code)) onEnd(error.code);
      throw error;
    }
  }

  async function send(request) {
    const usedToken = credentials.access_token;
    try {
      return await sendAuthorized(request);
    } catch (error) {
      if (!REFRESHABLE_CODES.includes(error.code)) throw error;
      if (usedToken === credentials.access_token) {
        runningRefresh ??= exchangeRefreshToken();
        await runningRefresh;
      }
      return sendAuthorized(request);
    }
  }

  return {
    send,
    call: (endpointName, args) => send(buildRequest(endpointName, args)),
    getCredentials: () => credentials,
    updateCredentials,
    isClosed: () => isClosed,
    close() {
      isClosed = true;
    },
  };
}
