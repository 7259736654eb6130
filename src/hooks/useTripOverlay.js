import { selectOverlaidTrips } from '../store/trips/tripSelectors';
import { useFocusedSelector } from './useFocusedSelector';

/** Returns `trips` with this device's unsynced actions applied. */
export function useTripOverlay(trips) {
  return useFocusedSelector((state) => selectOverlaidTrips(state, trips));
}
