import dayjs from 'dayjs';

import { isRunning } from '../../utils/statusRules';
import { api } from '../api';
import { getServerTime } from '../connection/connectionSlice';
import { combineStops, watchState } from '../listeners';
import { INBOX_QUERY, selectCachedInbox } from '../messages/inboxSlice';
import { selectPendingActions } from '../queue/queueSelectors';
import { selectIsStaff } from '../session/sessionSlice';
import { selectStoredManifests, selectTripList } from './tripsSlice';

const CACHE_HORIZON_HOURS = 48;
const MANIFEST_PREFIX = 'manifest:';

/** Whether a captain's device keeps the manifest of `trip` for use without a connection. */
function isCachedTrip(trip, now) {
  if (trip.status !== 'scheduled') return isRunning(trip.status);
  return dayjs(trip.depart_at).diff(now, 'hour', true) <= CACHE_HORIZON_HOURS;
}

/** Returns when a captain's `manifest` was fetched if it is kept for offline use, otherwise null. */
export function getCacheTime(manifest) {
  return manifest && isCachedTrip(manifest.trip, manifest.savedAt) ? manifest.savedAt : null;
}

export function selectCachedTripIds(state) {
  const now = getServerTime(state);
  return (selectTripList(state) ?? [])
    .filter((trip) => isCachedTrip(trip, now))
    .map(({ id }) => id);
}

/** A manifest is stored until its trip is over and its last action has synced. */
function selectCacheValues(state) {
  const tripIds = new Set([
    ...selectCachedTripIds(state),
    ...selectPendingActions(state).map(({ tripId }) => tripId),
  ]);
  const manifests = Object.entries(selectStoredManifests(state))
    .filter(([tripId]) => tripIds.has(tripId))
    .map(([tripId, manifest]) => [MANIFEST_PREFIX + tripId, manifest]);
  return {
    trips: selectTripList(state),
    inbox: selectCachedInbox(state),
    ...Object.fromEntries(manifests),
  };
}

/** Turns the stored values into the slices' state, leaving out what could not be read. */
export function parseCache({ trips, inbox = null, ...manifestsByName }, account) {
  const manifests = Object.values(manifestsByName).filter(Boolean);
  const canRebuildList = account.role === 'captain' && manifests.length > 0;
  return {
    inbox,
    trips: {
      list: trips ?? (canRebuildList ? manifests.map(({ trip }) => trip) : null),
      manifests: Object.fromEntries(manifests.map((manifest) => [manifest.trip.id, manifest])),
    },
  };
}

/** Resolves once storage holds the current state, and rejects with `storage_error` otherwise. */
export const saveCache = (session) => async (_dispatch, getState) => {
  if (!session.isClosed()) await session.cacheStorage.replace(selectCacheValues(getState()));
};

/** Subscribes to the manifest of each cached trip, so that it is refetched like one on screen. */
const startManifestPrefetch = () => (dispatch, getState) => {
  const subscriptions = new Map();

  function subscribeTo(tripIds) {
    for (const [tripId, subscription] of subscriptions) {
      if (tripIds.includes(tripId)) continue;
      subscription.unsubscribe();
      subscriptions.delete(tripId);
    }
    for (const tripId of tripIds.filter((id) => !subscriptions.has(id))) {
      subscriptions.set(tripId, dispatch(api.endpoints.syncManifest.initiate(tripId)));
    }
  }

  return combineStops(
    dispatch(api.endpoints.syncMyTrips.initiate()).unsubscribe,
    watchState(dispatch, [selectTripList], () => subscribeTo(selectCachedTripIds(getState()))),
    () => subscribeTo([]),
  );
};

/** Fills the cache without a screen being open, and keeps storage equal to it. */
export const startOfflineCache =
  () =>
  (dispatch, getState, { sessions }) => {
    const session = sessions.getRequired();
    const cachedSelectors = [selectTripList, selectStoredManifests, selectCachedInbox];
    const stopCache = combineStops(
      // The next change writes again what a failed write left out.
      watchState(dispatch, cachedSelectors, () => dispatch(saveCache(session)).catch(() => {})),
      dispatch(api.endpoints.listPages.initiate(INBOX_QUERY)).unsubscribe,
    );
    if (selectIsStaff(getState())) return stopCache;
    return combineStops(stopCache, dispatch(startManifestPrefetch()));
  };
