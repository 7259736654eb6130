import { buildRequest } from '../../services/requests';
import { createKeyedThrottle } from '../../utils/keyedThrottle';
import { combineCleanups, startInterval, startListener } from '../listeners';
import {
  clockOffsetMeasured,
  connectionLost,
  connectionRestored,
  retryRequested,
  selectClockOffset,
  selectIsOffline,
} from './connectionSlice';

const PROBE_INTERVAL_MS = 5_000;
const MIN_CLOCK_CORRECTION_MS = 1_000;
const CLOCK_OFFSET_RECORD = 'clockOffset';

export const restoreClockOffset =
  () =>
  async (dispatch, _getState, { deviceStorage }) => {
    dispatch(clockOffsetMeasured((await deviceStorage.read(CLOCK_OFFSET_RECORD)) ?? 0));
  };

/** Any answer proves that the server is reachable, and its time stamp measures the device clock. */
export const recordResponse =
  ({ serverTime, sentAt, receivedAt }) =>
  (dispatch, getState, { deviceStorage }) => {
    if (selectIsOffline(getState())) dispatch(connectionRestored());

    const clockOffset = Math.round(serverTime - (sentAt + receivedAt) / 2);
    const uncertainty = Math.max(Math.abs(receivedAt - sentAt), MIN_CLOCK_CORRECTION_MS);
    if (Math.abs(clockOffset - selectClockOffset(getState())) > uncertainty) {
      dispatch(clockOffsetMeasured(clockOffset));
      // Unsaved, the offset still holds until the app closes.
      deviceStorage.write([[CLOCK_OFFSET_RECORD, clockOffset]]).catch(() => {});
    }
  };

/** While offline, sends a request whose only purpose is its outcome. It never rejects. */
const probeServer =
  () =>
  async (_dispatch, getState, { http }) => {
    if (selectIsOffline(getState())) await http.send(buildRequest('getHealth')).catch(() => {});
  };

/** Cuts every backoff short. Resolves once it is known whether the server is reachable. */
export const retryNow = () => (dispatch) => {
  dispatch(retryRequested());
  return dispatch(probeServer());
};

/** The system can say that the connection is lost, but only an answer says that it is back. */
export const startConnectionMonitor =
  () =>
  (dispatch, getState, { network, appState }) => {
    // If one route always fails while others answer, each retry loses and restores the connection.
    const throttle = createKeyedThrottle();
    const requestRetry = () =>
      throttle.run('retry', PROBE_INTERVAL_MS, () => dispatch(retryRequested()));

    return combineCleanups(
      network.subscribe((isConnected) => {
        if (!isConnected) dispatch(connectionLost());
        else if (selectIsOffline(getState())) dispatch(retryNow());
      }),
      appState.subscribe((isActive) => isActive && dispatch(retryNow())),
      startInterval(() => dispatch(probeServer()), PROBE_INTERVAL_MS),
      startListener(dispatch, connectionRestored.match, requestRetry),
      throttle.cancelAll,
    );
  };
