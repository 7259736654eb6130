import { restoreClockOffset, startConnectionMonitor } from './connection/connectionMonitor';
import { combineCleanups, watchState } from './listeners';
import { startLiveUpdates } from './liveUpdates';
import { startQueueUploader } from './queue/queueUploader';
import { restoreSession } from './session/sessionLifecycle';
import { selectSessionStatus } from './session/sessionSlice';
import { startOfflineCache } from './trips/offlineCache';

const startAccountTasks = () => (dispatch) =>
  combineCleanups(
    dispatch(startOfflineCache()),
    dispatch(startQueueUploader()),
    dispatch(startLiveUpdates()),
  );

/** Restores the session and runs the background tasks. Returns the function that stops them. */
export const startApp = () => (dispatch, getState) => {
  let stopAccountTasks = null;

  function syncAccountTasks() {
    stopAccountTasks?.();
    const isSignedIn = selectSessionStatus(getState()) === 'signed_in';
    stopAccountTasks = isSignedIn ? dispatch(startAccountTasks()) : null;
  }

  if (selectSessionStatus(getState()) === 'restoring') {
    dispatch(restoreClockOffset()).then(() => dispatch(restoreSession()));
  }
  return combineCleanups(
    dispatch(startConnectionMonitor()),
    watchState(dispatch, [selectSessionStatus], syncAccountTasks),
    () => stopAccountTasks?.(),
  );
};
