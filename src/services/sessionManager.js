import { createCacheStorage } from './cacheStorage';
import { createQueueStorage } from './queueStorage';
import { createSessionClient, SESSION_CHANGED_ERROR } from './sessionClient';

/**
 * Holds the current session: one account's client and storage. Work that spans an `await` keeps the
 * session it began with, so it can never act for an account that signs in meanwhile.
 */
export function createSessionManager({ http, storage }) {
  let currentSession = null;

  function close() {
    currentSession?.close();
    currentSession = null;
    http.forgetResponses();
  }

  function open({ credentials, onCredentials, onEnd }) {
    close();
    currentSession = {
      ...createSessionClient({ http, credentials, onCredentials, onEnd }),
      queueStorage: createQueueStorage(storage, credentials.account.id),
      cacheStorage: createCacheStorage(storage, credentials.account.id),
    };
    return currentSession;
  }

  function getRequired() {
    if (!currentSession) throw SESSION_CHANGED_ERROR;
    return currentSession;
  }

  return {
    open,
    close,
    getRequired,
    getCurrent: () => currentSession,
    send: (request) => (currentSession ?? http).send(request),
  };
}
