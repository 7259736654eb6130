import { buildRequest } from '../../services/requests';
import { deleteQueuedPhotos } from '../queue/queueChanges';
import { selectActions } from '../queue/queueSlice';
import { acceptCredentials, endRefusedSession, endSession } from './sessionLifecycle';
import { selectApprovalToken } from './sessionSlice';

const UNAPPROVED_CODES = ['account_pending', 'account_rejected'];

/** The 403 for an unapproved account carries its credentials too. */
async function requestCredentials(http, endpointName, body) {
  try {
    return await http.send(buildRequest(endpointName, { body }));
  } catch (error) {
    if (UNAPPROVED_CODES.includes(error.code)) return error.details;
    throw error;
  }
}

const submitAccountForm =
  (endpointName, body) =>
  async (dispatch, _getState, { http }) => {
    await dispatch(acceptCredentials(await requestCredentials(http, endpointName, body)));
  };

export const signIn = (body) => submitAccountForm('login', body);
export const register = (body) => submitAccountForm('register', body);

export const checkApproval =
  () =>
  async (dispatch, getState, { http }) => {
    const approvalToken = selectApprovalToken(getState());
    const isStillWaiting = () => selectApprovalToken(getState()) === approvalToken;
    try {
      const body = { approval_token: approvalToken };
      const credentials = await requestCredentials(http, 'exchangeApprovalToken', body);
      if (isStillWaiting()) await dispatch(acceptCredentials(credentials));
    } catch (error) {
      if (error.status !== 401) throw error;
      if (isStillWaiting()) await dispatch(endRefusedSession(error.code));
    }
  };

export const signOut =
  () =>
  (dispatch, _getState, { sessions, http }) => {
    const session = sessions.getCurrent();
    if (session) {
      const body = { refresh_token: session.getCredentials().refresh_token };
      // Offline, the token is only deleted from the device, and expires on the server.
      http.send(buildRequest('logout', { body })).catch(() => {});
    }
    return dispatch(endSession());
  };

export const changePassword =
  (body) =>
  async (_dispatch, _getState, { sessions }) => {
    const session = sessions.getCurrent();
    session.updateCredentials(await session.call('changePassword', { body }));
  };

export const deleteAccount =
  (body) =>
  async (dispatch, getState, { sessions, http }) => {
    const session = sessions.getCurrent();
    const actions = selectActions(getState());
    // The deletion closes the socket, which can end the session before the response arrives, so it
    // is sent outside the session, with a token that `getMe` has just refreshed if it had expired.
    await session.call('getMe');
    const accessToken = session.getCredentials().access_token;
    await http.send({ ...buildRequest('deleteMe', { body }), accessToken });
    await dispatch(endSession());
    await Promise.allSettled([session.queueStorage.clear(), dispatch(deleteQueuedPhotos(actions))]);
  };
