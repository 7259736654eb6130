import { createSlice, original } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { actionsAnswered } from '../queue/queueSlice';
import { signedIn } from '../session/sessionSlice';
import { getTripCounts } from './overlay';

function upsertBooking(bookings, booking) {
  const index = bookings.findIndex(({ id }) => id === booking.id);
  if (index === -1) bookings.push(booking);
  else if (!shallowEqual(bookings[index], booking)) bookings[index] = booking;
}

/** Returns `bookings` with the held object in place of each equal one, so its row does not render. */
function reuseUnchangedBookings(heldBookings, bookings) {
  const heldById = new Map(heldBookings.map((booking) => [booking.id, booking]));
  return bookings.map((booking) =>
    shallowEqual(heldById.get(booking.id), booking) ? heldById.get(booking.id) : booking,
  );
}

function updateListRow(state, { stops, notes, ...summary }) {
  const row = state.list?.find(({ id }) => id === summary.id);
  if (row && row.revision <= summary.revision) Object.assign(row, summary);
}

/** Writes what the server answered to an action into the trip, unless a later state is held. */
function applyReceipt(state, tripId, { revision, trip, booking, note }) {
  if (trip) updateListRow(state, trip);
  const manifest = state.manifests[tripId];
  if (!manifest || revision < manifest.trip.revision) return;

  if (trip) manifest.trip = { ...trip };
  if (note && !manifest.trip.notes.some(({ id }) => id === note.id)) {
    manifest.trip.notes.unshift(note);
    manifest.trip.latest_note = note;
  }
  if (booking) {
    upsertBooking(manifest.bookings, booking);
    Object.assign(manifest.trip, getTripCounts(manifest.bookings));
  }
  manifest.trip.revision = revision;
  updateListRow(state, manifest.trip);
}

/**
 * The server's last known state: `list` is a captain's trips and `manifests` holds
 * `{trip, bookings, savedAt}` by trip id. Nothing replaces a trip of a higher `revision`.
 */
export const tripsSlice = createSlice({
  name: 'trips',
  initialState: { list: null, manifests: {}, hasUnsavedCache: false },
  reducers: {
    tripListReceived(state, { payload: trips }) {
      const heldById = new Map(original(state).list?.map((trip) => [trip.id, trip]));
      state.list = trips.map((trip) =>
        heldById.get(trip.id)?.revision > trip.revision ? heldById.get(trip.id) : trip,
      );
      trips.forEach((trip) => heldById.delete(trip.id));
      heldById.forEach((removedTrip) => delete state.manifests[removedTrip.id]);
    },
    manifestReceived(state, { payload: { trip, bookings, savedAt } }) {
      const held = original(state).manifests[trip.id];
      if (held?.trip.revision > trip.revision) return;
      state.manifests[trip.id] = {
        trip,
        bookings: reuseUnchangedBookings(held?.bookings ?? [], bookings),
        savedAt,
      };
      updateListRow(state, trip);
    },
    cacheWriteEnded(state, { payload: { isSaved } }) {
      state.hasUnsavedCache = !isSaved;
    },
    tripAccessLost(state, { payload: tripId }) {
      delete state.manifests[tripId];
      if (state.list) state.list = state.list.filter(({ id }) => id !== tripId);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedIn, (state, { payload: { cache } }) => ({ ...state, ...cache.trips }))
      .addCase(actionsAnswered, (state, { payload: answers }) => {
        for (const { action, receipt } of answers) {
          if (action.tripId && receipt) applyReceipt(state, action.tripId, receipt);
        }
      }),
  selectors: {
    selectHasUnsavedCache: (state) => state.hasUnsavedCache,
    selectTripList: (state) => state.list,
    selectStoredManifests: (state) => state.manifests,
    selectStoredManifest: (state, tripId) => state.manifests[tripId],
  },
});

export const { tripListReceived, manifestReceived, cacheWriteEnded, tripAccessLost } =
  tripsSlice.actions;
export const {
  selectHasUnsavedCache,
  selectTripList,
  selectStoredManifests,
  selectStoredManifest,
} = tripsSlice.selectors;
