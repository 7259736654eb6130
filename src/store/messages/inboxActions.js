import { api } from '../api';
import { markConflictsRead } from '../queue/conflictActions';
import { selectConflictNotifications } from './inboxSelectors';

/** `body` is `{ids}`, `{trip_id}` or `{all: true}`. Resolves to the request's error, if any. */
const markOnServer = (body) => async (dispatch) => {
  const request = api.endpoints.markNotificationsRead.initiate({ body }, { track: false });
  return (await dispatch(request)).error;
};

const selectConflictIds = (state) => selectConflictNotifications(state).map(({ id }) => id);

export const markRead = (ids) => async (dispatch, getState) => {
  const conflictIds = selectConflictIds(getState());
  const serverIds = ids.filter((id) => !conflictIds.includes(id));
  await dispatch(markConflictsRead(ids));
  return serverIds.length > 0 ? dispatch(markOnServer({ ids: serverIds })) : undefined;
};

export const markAllRead = () => async (dispatch, getState) => {
  await dispatch(markConflictsRead(selectConflictIds(getState())));
  return dispatch(markOnServer({ all: true }));
};

export const markTripRead = (tripId) => markOnServer({ trip_id: tripId });
