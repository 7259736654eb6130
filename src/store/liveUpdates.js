import { connectSocket } from '../services/socketClient';
import { createKeyedThrottle } from '../utils/keyedThrottle';
import { api } from './api';
import { retryRequested, selectIsOffline } from './connection/connectionSlice';
import { combineCleanups, startInterval, startListener } from './listeners';
import { messageAnnounced } from './messages/messagesSlice';
import { getMessagesTag, getTripTag, TAG_TYPES, TRIP_LIST_TAGS } from './tags';
import { selectCachedTripIds } from './trips/offlineCache';

// Events can be lost while the socket stays connected, for example when the server's Redis restarts.
const FULL_REFETCH_INTERVAL_MS = 60_000;

// The dashboard shows `Trips` and `Dashboard`: together they refetch less than twice a second.
const DEFAULT_THROTTLE_MS = 750;
const THROTTLE_MS_BY_TAG = { Dashboard: 2_000 };

/** Reports the push token and the time zone, which the server uses for times in mail. */
async function reportDevice(session, { push, locale }) {
  try {
    const body = { push_token: await push.register(), time_zone: locale.getTimeZone() };
    session.updateCredentials({ account: await session.call('updateMe', { body }) });
  } catch {
    // The next connect reports again.
  }
}

/** A cached manifest updates its own row in My trips, which spares a refetch of the whole list. */
function getTagsOfTrip(state, tripId) {
  const isCached = selectCachedTripIds(state).includes(tripId);
  return [getTripTag(tripId), ...TRIP_LIST_TAGS, ...(isCached ? [] : ['MyTrips'])];
}

/** Refetches what the server announces as changed, and everything after a gap in its events. */
export const startLiveUpdates = () => (dispatch, getState, extra) => {
  const { apiUrl, openSocket, sessions, push, appState } = extra;
  const session = sessions.getCurrent();
  const throttle = createKeyedThrottle();

  function refetchTags(tags) {
    for (const tag of tags) {
      throttle.run(JSON.stringify(tag), THROTTLE_MS_BY_TAG[tag] ?? DEFAULT_THROTTLE_MS, () =>
        dispatch(api.util.invalidateTags([tag])),
      );
    }
  }

  // Not throttled, so that it does not delay the refetch for an event that follows it.
  const refetchAll = () => dispatch(api.util.invalidateTags(TAG_TYPES));

  const handlers = {
    connect() {
      refetchAll();
      reportDevice(session, extra);
    },
    'events:resumed': refetchAll,
    'trip:updated': ({ trip_id }) => refetchTags(getTagsOfTrip(getState(), trip_id)),
    'room:revoked': () => refetchTags(['MyTrips', 'Trip', 'Conversations', 'Messages']),
    'notification:read': () => refetchTags(['Notifications', 'Notices']),
    'conversation:read': () => refetchTags(['Conversations']),
    'notification:new'(notification) {
      refetchTags(['Notifications']);
      push.deliver(notification);
    },
    'message:new'(message) {
      dispatch(messageAnnounced(message));
      refetchTags([getMessagesTag(message.conversation_id), 'Conversations']);
    },
  };
  const socket = connectSocket({ apiUrl, openSocket, session, handlers });

  return combineCleanups(
    socket.close,
    throttle.cancelAll,
    startListener(dispatch, retryRequested.match, () => {
      socket.reconnectNow();
      refetchAll();
    }),
    startInterval(() => {
      if (appState.isActive() && !selectIsOffline(getState())) refetchAll();
    }, FULL_REFETCH_INTERVAL_MS),
  );
};

/** Calls `handler(notification)` for each push. Returns an unsubscriber. */
export const subscribeToPush =
  (handler) =>
  (_dispatch, _getState, { push }) =>
    push.onReceive(handler);
