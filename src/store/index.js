import { combineSlices, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';

import { createCredentialStorage } from '../services/credentialStorage';
import { createHttpClient } from '../services/httpClient';
import { createPushGateway } from '../services/pushGateway';
import { createRecordStorage } from '../services/recordStorage';
import { createSessionManager } from '../services/sessionManager';
import { api } from './api';
import { recordResponse } from './connection/connectionMonitor';
import { connectionLost, connectionSlice } from './connection/connectionSlice';
import { inboxSlice } from './messages/inboxSlice';
import { messagesSlice } from './messages/messagesSlice';
import { queueSlice } from './queue/queueSlice';
import { sessionSlice, signedOut } from './session/sessionSlice';
import { tripsSlice } from './trips/tripsSlice';

export { startApp } from './startApp';

const combinedReducer = combineSlices(
  api,
  connectionSlice,
  inboxSlice,
  messagesSlice,
  queueSlice,
  sessionSlice,
  tripsSlice,
);

/** A sign-out resets every slice that holds the account's data; RTK Query has its own reset. */
function reduceRoot(state, action) {
  const keptState = signedOut.match(action)
    ? { api: state.api, connection: state.connection }
    : state;
  return combinedReducer(keptState, action);
}

/** Builds the store. Its thunks receive the device `services` and the clients built on them. */
export function createAppStore(services) {
  const http = createHttpClient({
    apiUrl: services.apiUrl,
    fetch: services.fetch,
    onResponse: (timing) => store.dispatch(recordResponse(timing)),
    onUnreachable: () => store.dispatch(connectionLost()),
  });
  const extra = {
    ...services,
    http,
    sessions: createSessionManager({ http, storage: services.storage }),
    credentialStorage: createCredentialStorage(services.secureStorage),
    deviceStorage: createRecordStorage(services.storage, 'device'),
    push: createPushGateway(services),
  };

  const store = configureStore({
    reducer: reduceRoot,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        // Both walk the whole state on every action, and uploads pass FormData as an argument.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createListenerMiddleware().middleware)
        .concat(api.middleware),
  });
  return store;
}
