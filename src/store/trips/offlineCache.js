import { createSelector } from '@reduxjs/toolkit';
import dayjs from 'dayjs';

import { isRunning } from '../../utils/statusRules';
import { api } from '../api';
import { getServerTime } from '../connection/connectionSlice';
import { combineCleanups, watchState } from '../listeners';
import { INBOX_QUERY, selectCachedInbox } from '../messages/inboxSlice';
import { selectPendingActions } from '../queue/queueSelectors';
import { selectIsStaff } from '../session/sessionSlice';
import {
  cacheWriteEnded,
  selectHasUnsavedCache,
  selectStoredManifests,
  selectTripList,
} from './tripsSlice';

const CACHE_HORIZON_HOURS = 48;
const MANIFEST_PREFIX = 'manifest:';

/** Whether a captain's device keeps the manifest of `trip` for use without a connection. */
function isCachedTrip(trip, now) {
  if (trip.status !== 'scheduled') return isRunning(trip.status);
  return dayjs(trip.depart_at).diff(now, 'hour', true) <= CACHE_HORIZON_HOURS;
}

/** Selects `savedAt` by trip id, for the manifests that are ready for offline use. */
export const selectCacheTimes = createSelector(
  [selectStoredManifests, selectIsStaff, selectHasUnsavedCache],
  (manifests, isStaff, hasUnsavedCache) => {
    if (isStaff || hasUnsavedCache) return {};
    const cachedManifests = Object.values(manifests).filter(({ trip, savedAt }) =>
      isCachedTrip(trip, savedAt),
    );
    return Object.fromEntries(cachedManifests.map(({ trip, savedAt }) => [trip.id, savedAt]));
  },
);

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

/** Resolves to whether storage holds the current state. The next call repeats a failed write. */
export const saveCache = (session) => async (dispatch, getState) => {
  if (session.isClosed()) return false;
  const isSaved = await session.cacheStorage.replace(selectCacheValues(getState())).then(
    () => true,
    () => false,
  );
  dispatch(cacheWriteEnded({ isSaved }));
  return isSaved;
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

  return combineCleanups(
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
    const stopCache = combineCleanups(
      watchState(dispatch, cachedSelectors, () => dispatch(saveCache(session))),
      dispatch(api.endpoints.listPages.initiate(INBOX_QUERY)).unsubscribe,
    );
    if (selectIsStaff(getState())) return stopCache;
    return combineCleanups(stopCache, dispatch(startManifestPrefetch()));
  };
