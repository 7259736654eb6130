import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { selectActions } from '../queue/queueSlice';
import { overlayBookings, overlayTrip } from './overlay';
import { selectStoredManifest, selectStoredManifests } from './tripsSlice';

const filterByTrip = (actions, tripId) => actions.filter((action) => action.tripId === tripId);

// A scan shows once its result is known, so that a count does not rise and then fall back.
const selectVisibleActions = createSelector(
  [selectActions],
  (actions) => actions.filter(({ type, isHeld }) => !(type === 'scan' && isHeld)),
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

function overlayManifest(manifest, actions) {
  if (!manifest) return undefined;
  const tripActions = filterByTrip(actions, manifest.trip.id);
  const bookings = overlayBookings(manifest.bookings, tripActions);
  return { ...manifest, trip: overlayTrip(manifest.trip, tripActions, bookings), bookings };
}

/** Selects the manifest of `tripId` as the user sees it: with the unsynced actions applied. */
export const selectManifest = createSelector(
  [selectStoredManifest, selectVisibleActions],
  overlayManifest,
);

/** Returns the manifest that decides the next action, which includes the scans still being checked. */
export function getLatestManifest(state, tripId) {
  return overlayManifest(selectStoredManifest(state, tripId), selectActions(state));
}

/** Selects the rows of a trip list with the unsynced actions, and any newer manifest, applied. */
export const selectOverlaidTrips = createSelector(
  [(_state, trips) => trips, selectStoredManifests, selectVisibleActions],
  (trips, manifests, actions) =>
    trips.map((row) => {
      const manifest = manifests[row.id];
      const trip = manifest?.trip.revision > row.revision ? manifest.trip : row;
      const tripActions = filterByTrip(actions, row.id);
      if (tripActions.length === 0) return trip;
      return overlayTrip(
        trip,
        tripActions,
        manifest && overlayBookings(manifest.bookings, tripActions),
      );
    }),
);

/** The queue holds no names, so that they leave the device with the manifest. */
export function selectPassengerName(state, { tripId, bookingId }) {
  const bookings = selectStoredManifest(state, tripId)?.bookings;
  return bookings?.find(({ id }) => id === bookingId)?.passenger_name;
}

/** Returns the booking with `bookingCode` in any held manifest other than that of `tripId`. */
export function findBookingOnOtherTrip(state, tripId, bookingCode) {
  return Object.values(selectStoredManifests(state))
    .filter(({ trip }) => trip.id !== tripId)
    .flatMap(({ bookings }) => bookings)
    .find((booking) => booking.booking_code === bookingCode);
}
