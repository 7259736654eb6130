import { useSelector } from 'react-redux';

import { api } from '../store/api';
import { selectCacheTimes } from '../store/trips/offlineCache';
import { selectManifest } from '../store/trips/tripSelectors';
import { selectQueryError, useLoadState } from './useLoadState';

const NO_BOOKINGS = [];

/**
 * A trip and its bookings: cached, live, and with the unsynced actions applied. `savedAt` is the
 * time of the copy that is ready for offline use, or null.
 */
export function useManifest(tripId) {
  const query = api.useSyncManifestQuery(tripId, { selectFromResult: selectQueryError });
  const manifest = useSelector((state) => selectManifest(state, tripId));
  const savedAt = useSelector((state) => selectCacheTimes(state)[tripId] ?? null);
  return {
    trip: manifest?.trip,
    bookings: manifest?.bookings ?? NO_BOOKINGS,
    savedAt,
    ...useLoadState({ ...query, hasData: Boolean(manifest) }),
  };
}
