import { createApiError, isRefusal } from '../../services/apiError';
import { api } from '../api';
import { getServerTime } from '../connection/connectionSlice';
import { selectConflictNotifications } from '../messages/inboxSelectors';
import { getTripTag } from '../tags';
import { sendAction, sendOfflineScans } from './actionRequests';
import { deleteQueuedPhotos, recordAnswers } from './queueChanges';
import { getStreamKey, selectPendingStream } from './queueSelectors';

/** A refused status change takes the later ones with it, because they continue from it. */
function getRefusedActions(state, batch) {
  if (batch[0].type !== 'status') return batch;
  return selectPendingStream(state, getStreamKey(batch[0])).filter(
    ({ type, isHeld }) => type === 'status' && !isHeld,
  );
}

/** Resolves to `{action, receipt}` or `{action, error}` each; rejects if a retry may succeed. */
const requestAnswers =
  (session, batch) =>
  async (_dispatch, getState, { files }) => {
    try {
      if (batch[0].type === 'scan') return await sendOfflineScans(session, batch);
      return [{ action: batch[0], receipt: await sendAction(session, batch[0], files) }];
    } catch (cause) {
      if (!isRefusal(cause) && cause.code !== 'file_not_found') throw cause;
      const error = createApiError(cause);
      return getRefusedActions(getState(), batch).map((action) => ({ action, error }));
    }
  };

/** What the server has accepted is kept without its content, for the Sync screen. */
function getAnsweredAction({ action, receipt, error }, answeredAt) {
  if (error) return { ...action, answeredAt, syncState: 'conflict', error, isRead: false };
  const { scannedValue, text, photoUri, ...summary } = action;
  const { conflict_reason, result, first_scanned_at } = receipt.outcome ?? {};
  if (!conflict_reason) return { ...summary, answeredAt, syncState: 'synced' };
  const conflict = { reason: conflict_reason, server_result: result, first_scanned_at };
  return { ...summary, answeredAt, syncState: 'conflict', conflict };
}

/** Uploads one request's worth of actions. It rejects if they must be sent again. */
export const uploadBatch =
  (session, batch) =>
  async (dispatch, getState, { push }) => {
    const answers = await dispatch(requestAnswers(session, batch));
    const answeredAt = new Date(getServerTime(getState())).toISOString();
    const records = answers.map((answer) => ({
      action: getAnsweredAction(answer, answeredAt),
      receipt: answer.receipt,
    }));
    const isStored = await dispatch(recordAnswers(session, records));

    const refusedIds = answers.filter(({ error }) => error).map(({ action }) => action.id);
    if (refusedIds.length === 0) {
      if (isStored) await dispatch(deleteQueuedPhotos(batch));
      return;
    }
    if (batch[0].tripId) dispatch(api.util.invalidateTags([getTripTag(batch[0].tripId)]));
    selectConflictNotifications(getState())
      .filter(({ id }) => refusedIds.includes(id))
      .forEach(push.deliver);
  };
