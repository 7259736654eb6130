import { api } from '../api';
import { markConflictsRead } from '../queue/conflictActions';
import { selectConflictNotifications } from './inboxSelectors';

/** `body` is `{ids}`, `{trip_id}` or `{all: true}`. After a failure they simply stay unread. */
const markOnServer = (body) => (dispatch) =>
  dispatch(api.endpoints.markNotificationsRead.initiate({ body }, { track: false }));

const selectConflictIds = (state) => selectConflictNotifications(state).map(({ id }) => id);

export const markRead = (ids) => async (dispatch, getState) => {
  const conflictIds = selectConflictIds(getState());
  const serverIds = ids.filter((id) => !conflictIds.includes(id));
  await dispatch(markConflictsRead(ids));
  if (serverIds.length > 0) await dispatch(markOnServer({ ids: serverIds }));
};

export const markAllRead = () => async (dispatch, getState) => {
  await dispatch(markConflictsRead(selectConflictIds(getState())));
  await dispatch(markOnServer({ all: true }));
};

export const markTripRead = (tripId) => markOnServer({ trip_id: tripId });
