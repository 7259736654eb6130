import { weakMapMemoize } from '@reduxjs/toolkit';

import { getNextStatus } from '../../utils/statusRules';
import { countTickets } from '../../utils/ticketCounts';

// Each change checks its own precondition, because a response may already include it.
const BOOKING_CHANGES = {
  scan: (booking, action) =>
    action.deviceResult === 'valid' &&
    ['unchecked', 'no_show'].includes(booking.state) && {
      state: 'boarded',
      validated_at: action.at,
      validated_by: action.author.id,
      validation_id: action.id,
    },
  undo: (booking, action) =>
    booking.state === 'boarded' &&
    booking.validation_id === action.validationId && {
      state: 'unchecked',
      validated_at: null,
      validated_by: null,
      validation_id: null,
    },
  no_show: (booking) => booking.state === 'unchecked' && { state: 'no_show' },
};

const TRIP_CHANGES = {
  status: (trip, action) =>
    action.status === getNextStatus(trip.status) && {
      status: action.status,
      status_changed_at: action.at,
      version: action.version + 1,
    },
  note(trip, action) {
    if (trip.notes?.some(({ id }) => id === action.id)) return null;
    const note = buildPendingNote(action);
    return { latest_note: note, ...(trip.notes && { notes: [note, ...trip.notes] }) };
  },
};

function buildPendingNote({ id, tripId, author, category, text, at }) {
  const authorFields = { author_id: author.id, author_name: author.name };
  return { id, trip_id: tripId, ...authorFields, category, text, at, sync_state: 'pending' };
}

function applyChange(changesByType, record, action) {
  const changes = changesByType[action.type]?.(record, action);
  return changes ? { ...record, ...changes } : record;
}

// Memoised so that an unchanged booking keeps its identity, and its row does not render again.
const applyToBooking = weakMapMemoize((booking, action) =>
  applyChange(BOOKING_CHANGES, booking, action),
);
const addSyncState = weakMapMemoize((booking, syncState) => ({
  ...booking,
  sync_state: syncState,
}));

export function getTripCounts(bookings) {
  const { booked, boarded } = countTickets(bookings);
  return { booked_count: booked, validated_count: boarded };
}

const isPending = (action) => action.syncState === 'pending';

/** Applies the pending ones of a trip's queued `actions` to its `bookings`. */
export function overlayBookings(bookings, actions) {
  const bookingsById = new Map(bookings.map((booking) => [booking.id, booking]));
  const syncStatesByScanId = new Map();
  for (const action of actions) {
    const booking = bookingsById.get(action.bookingId);
    if (!booking) continue;
    if (isPending(action)) bookingsById.set(booking.id, applyToBooking(booking, action));
    if (!action.isHeld && action.syncState !== 'conflict') {
      syncStatesByScanId.set(action.id, action.syncState);
    }
  }
  return [...bookingsById.values()].map((booking) => {
    const syncState = syncStatesByScanId.get(booking.validation_id);
    return syncState ? addSyncState(booking, syncState) : booking;
  });
}

/** Applies the pending `actions` to `trip`. `bookings` are its overlaid ones, if they are known. */
export function overlayTrip(trip, actions, bookings) {
  const pendingActions = actions.filter(isPending);
  const changedTrip = pendingActions.reduce(
    (current, action) => applyChange(TRIP_CHANGES, current, action),
    trip,
  );
  const changesBookings = pendingActions.some((action) => action.type in BOOKING_CHANGES);
  return bookings && changesBookings ? { ...changedTrip, ...getTripCounts(bookings) } : changedTrip;
}
