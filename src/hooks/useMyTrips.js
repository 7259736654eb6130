import { weakMapMemoize } from '@reduxjs/toolkit';
import { useMemo } from 'react';

import { api } from '../store/api';
import { selectCacheTimes } from '../store/trips/offlineCache';
import { selectTripList } from '../store/trips/tripsSlice';
import { useFocusedSelector } from './useFocusedSelector';
import { selectQueryError, useLoadState } from './useLoadState';
import { useTripOverlay } from './useTripOverlay';

const NO_TRIPS = [];

// Memoised so that an unchanged trip keeps its identity.
const addCacheTime = weakMapMemoize((trip, savedAt) => ({ ...trip, saved_at: savedAt }));

/** A captain's trips. `saved_at` is the time of the manifest that is ready for offline use. */
export function useMyTrips() {
  const query = api.useSyncMyTripsQuery(undefined, { selectFromResult: selectQueryError });
  const list = useFocusedSelector(selectTripList);
  const cacheTimes = useFocusedSelector(selectCacheTimes);
  const overlaidTrips = useTripOverlay(list ?? NO_TRIPS);
  const trips = useMemo(
    () => overlaidTrips.map((trip) => addCacheTime(trip, cacheTimes[trip.id] ?? null)),
    [overlaidTrips, cacheTimes],
  );
  return { trips, ...useLoadState({ ...query, hasData: list !== null }) };
}
