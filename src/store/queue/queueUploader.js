import dayjs from 'dayjs';

import { getBackoffDelay } from '../../utils/backoff';
import { getServerTime, retryRequested } from '../connection/connectionSlice';
import { combineCleanups, startInterval, startListener, watchState } from '../listeners';
import { forgetActions } from './queueChanges';
import {
  getStreamKey,
  selectNextBatch,
  selectSyncedActions,
  selectWaitingActions,
} from './queueSelectors';
import { selectActions } from './queueSlice';
import { uploadBatch } from './uploadBatch';

const SYNCED_HISTORY_HOURS = 24;
const PRUNE_INTERVAL_MS = 60 * 60_000;

const pruneSyncedActions = (session) => (dispatch, getState) => {
  const now = dayjs(getServerTime(getState()));
  const oldActions = selectSyncedActions(getState()).filter(
    ({ answeredAt }) => now.diff(answeredAt, 'hour') >= SYNCED_HISTORY_HOURS,
  );
  if (oldActions.length > 0) dispatch(forgetActions(session, oldActions));
};

/**
 * Uploads the queue, one request at a time for each stream. It also tries while the device reports
 * no network, because that report can be wrong.
 */
export const startQueueUploader =
  () =>
  (dispatch, getState, { sessions }) => {
    const session = sessions.getRequired();
    const busyStreamKeys = new Set();
    const retryTimers = new Map();
    let isStopped = false;

    async function uploadStream(streamKey, failureCount) {
      const batch = isStopped ? [] : selectNextBatch(getState(), streamKey);
      if (batch.length === 0) {
        busyStreamKeys.delete(streamKey);
        return;
      }
      busyStreamKeys.add(streamKey);
      try {
        await dispatch(uploadBatch(session, batch));
        uploadStream(streamKey, 0);
      } catch {
        if (!isStopped) scheduleRetry(streamKey, failureCount + 1);
      }
    }

    function scheduleRetry(streamKey, failureCount) {
      const timer = setTimeout(() => {
        retryTimers.delete(streamKey);
        uploadStream(streamKey, failureCount);
      }, getBackoffDelay(failureCount));
      retryTimers.set(streamKey, timer);
    }

    function cancelRetries() {
      retryTimers.forEach((timer, streamKey) => {
        clearTimeout(timer);
        busyStreamKeys.delete(streamKey);
      });
      retryTimers.clear();
    }

    function uploadIdleStreams() {
      for (const streamKey of new Set(selectWaitingActions(getState()).map(getStreamKey))) {
        if (!busyStreamKeys.has(streamKey)) uploadStream(streamKey, 0);
      }
    }

    dispatch(pruneSyncedActions(session));
    return combineCleanups(
      watchState(dispatch, [selectActions], uploadIdleStreams),
      startListener(dispatch, retryRequested.match, () => {
        cancelRetries();
        uploadIdleStreams();
      }),
      startInterval(() => dispatch(pruneSyncedActions(session)), PRUNE_INTERVAL_MS),
      () => {
        isStopped = true;
        cancelRetries();
      },
    );
  };
