import { isRefusal } from '../../services/apiError';
import { api } from '../api';
import { getServerTime, selectIsOffline } from '../connection/connectionSlice';
import { selectAccount } from '../session/sessionSlice';
import { getTripTag } from '../tags';
import { selectStoredManifest } from '../trips/tripsSlice';
import { sendAction } from './actionRequests';
import { forgetActions, recordAnswers } from './queueChanges';
import { getStreamKey, selectPendingStream } from './queueSelectors';
import { actionAdded, actionsChanged, actionsRemoved, selectActions } from './queueSlice';

function createAction(state, id, fields) {
  const account = selectAccount(state);
  const trip = selectStoredManifest(state, fields.tripId)?.trip;
  return {
    ...fields,
    id,
    sequence: (selectActions(state).at(-1)?.sequence ?? 0) + 1,
    at: new Date(getServerTime(state)).toISOString(),
    deviceAt: new Date(Date.now()).toISOString(),
    author: { id: account.id, name: account.name },
    tripSummary: trip && { route_name: trip.route_name, depart_at: trip.depart_at },
    syncState: 'pending',
  };
}

function canSendNow(state, action) {
  if (selectIsOffline(state)) return false;
  return selectPendingStream(state, getStreamKey(action))[0]?.id === action.id;
}

/** Resolves to the receipt, or to null if none arrives within `waitMs`. Rejects with a refusal. */
async function waitForReceipt(request, waitMs) {
  let timer;
  const timeout = new Promise((resolve) => {
    timer = setTimeout(() => resolve(null), waitMs);
  });
  try {
    return await Promise.race([request, timeout]);
  } catch (error) {
    if (isRefusal(error)) throw error;
    return null;
  } finally {
    clearTimeout(timer);
  }
}

/**
 * Stores an action, then sends it and waits at most `waitMs` if nothing is queued before it.
 * Resolves to `{id, receipt}`; without a receipt the action is left to the uploader. If it cannot
 * be stored, or the server refuses it in time, it rejects and nothing stays queued.
 */
export const submitAction =
  (fields, waitMs = 0) =>
  async (dispatch, getState, { sessions, random, files }) => {
    const session = sessions.getRequired();
    const action = createAction(getState(), random.createUuid(), fields);
    // Added before the write, so that an action submitted meanwhile sees it and follows it.
    dispatch(actionAdded({ ...action, isHeld: true }));
    try {
      await session.queueStorage.save([action]);
    } catch (error) {
      dispatch(actionsRemoved([action.id]));
      throw error;
    }

    let receipt = null;
    if (waitMs > 0 && canSendNow(getState(), action)) {
      try {
        receipt = await waitForReceipt(sendAction(session, action, files), waitMs);
      } catch (error) {
        await dispatch(forgetActions(session, [action]));
        dispatch(api.util.invalidateTags([getTripTag(action.tripId)]));
        throw error;
      }
    }

    if (receipt) await dispatch(recordAnswers(session, [{ action, receipt, isRemoved: true }]));
    else dispatch(actionsChanged([action]));
    return { id: action.id, receipt };
  };
