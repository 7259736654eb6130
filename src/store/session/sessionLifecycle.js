import { api } from '../api';
import { parseCache } from '../trips/offlineCache';
import { approvalAwaited, credentialsChanged, signedIn, signedOut } from './sessionSlice';

const toSessionState = ({ account, access_token }) => ({ account, accessToken: access_token });

/** Forgets the tokens and the cache. The queue stays stored until its account signs in again. */
export const endSession =
  (endReason) =>
  async (dispatch, _getState, { sessions, credentialStorage }) => {
    const session = sessions.getCurrent();
    sessions.close();
    dispatch(signedOut(endReason));
    dispatch(api.util.resetApiState());
    await Promise.allSettled([credentialStorage.clear(), session?.cacheStorage.clear()]);
  };

/** Ends the session after the server answered 401 with `code`. */
export const endRefusedSession = (code) =>
  endSession(code === 'account_suspended' ? code : 'session_ended');

/** Loads the account's queue and cache, then shows its screens. It needs no connection. */
const openSession =
  (credentials) =>
  async (dispatch, _getState, { sessions, credentialStorage }) => {
    const session = sessions.open({
      credentials,
      onCredentials(newCredentials) {
        dispatch(credentialsChanged(toSessionState(newCredentials)));
        credentialStorage.save(newCredentials);
      },
      onEnd: (code) => dispatch(endRefusedSession(code)),
    });
    const [actions, cachedValues] = await Promise.all([
      session.queueStorage.load(),
      session.cacheStorage.load(),
    ]);
    if (session.isClosed()) return;
    const cache = parseCache(cachedValues, credentials.account);
    dispatch(signedIn({ ...toSessionState(credentials), actions, cache }));
  };

const applyCredentials = (credentials) =>
  credentials.approval_token
    ? approvalAwaited({ account: credentials.account, approvalToken: credentials.approval_token })
    : openSession(credentials);

/** Stores and applies a session's tokens, or the approval token of an unapproved account. */
export const acceptCredentials =
  (credentials) =>
  async (dispatch, _getState, { credentialStorage }) => {
    await credentialStorage.save(credentials);
    await dispatch(applyCredentials(credentials));
  };

export const restoreSession =
  () =>
  async (dispatch, _getState, { credentialStorage }) => {
    const credentials = await credentialStorage.load();
    await dispatch(credentials ? applyCredentials(credentials) : signedOut());
  };
