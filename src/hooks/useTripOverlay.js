import { useSelector } from 'react-redux';

import { selectOverlaidTrips } from '../store/trips/tripSelectors';

/** Returns `trips` with this device's unsynced actions applied. */
export function useTripOverlay(trips) {
  return useSelector((state) => selectOverlaidTrips(state, trips));
}
