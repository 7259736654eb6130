import { api } from '../store/api';
import { selectCacheTimes } from '../store/trips/offlineCache';
import { selectManifest } from '../store/trips/tripSelectors';
import { useFocusedSelector } from './useFocusedSelector';
import { selectQueryError, useLoadState } from './useLoadState';

const NO_BOOKINGS = [];

/**
 * A trip and its bookings: cached, live, and with the unsynced actions applied. `savedAt` is the
 * time of the copy that is ready for offline use, or null.
 */
export function useManifest(tripId) {
  const query = api.useSyncManifestQuery(tripId, { selectFromResult: selectQueryError });
  const manifest = useFocusedSelector((state) => selectManifest(state, tripId));
  const savedAt = useFocusedSelector((state) => selectCacheTimes(state)[tripId] ?? null);
  return {
    trip: manifest?.trip,
    bookings: manifest?.bookings ?? NO_BOOKINGS,
    savedAt,
    ...useLoadState({ ...query, hasData: Boolean(manifest) }),
  };
}
