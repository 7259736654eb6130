import { saveCache } from '../trips/offlineCache';
import { actionsAnswered, actionsChanged, actionsRemoved } from './queueSlice';

// Each thunk changes the queue in memory, then in storage, and ignores a failed write: the next
// start then finds the action as it was, and sending it again has no further effect.

export const deleteQueuedPhotos =
  (actions) =>
  (_dispatch, _getState, { files }) =>
    Promise.allSettled(
      actions.filter(({ photoUri }) => photoUri).map(({ photoUri }) => files.deleteFile(photoUri)),
    );

export const updateActions = (session, actions) => async (dispatch) => {
  dispatch(actionsChanged(actions));
  await session.queueStorage.save(actions).catch(() => {});
};

export const forgetActions = (session, actions) => async (dispatch) => {
  const ids = actions.map(({ id }) => id);
  dispatch(actionsRemoved(ids));
  await session.queueStorage.remove(ids).catch(() => {});
  await dispatch(deleteQueuedPhotos(actions));
};

/** Records the server's `answers`. Resolves to whether they also reached storage. */
export const recordAnswers = (session, answers) => async (dispatch) => {
  if (session.isClosed()) return false;
  dispatch(actionsAnswered(answers));
  const keptActions = answers.filter(({ isRemoved }) => !isRemoved).map(({ action }) => action);
  const removedIds = answers.filter(({ isRemoved }) => isRemoved).map(({ action }) => action.id);
  // The cache comes first: a stored action stays pending until the stored manifest shows it.
  if (!(await dispatch(saveCache(session)))) return false;
  try {
    await session.queueStorage.save(keptActions);
    await session.queueStorage.remove(removedIds);
    return true;
  } catch {
    return false;
  }
};
