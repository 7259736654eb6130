import { BOOKING_STATES } from '../../../utils/labels';
import { matchesSearch } from '../../../utils/search';
import { getStopTime } from '../../../utils/stops';
import { countTickets } from '../../../utils/ticketCounts';

export const ALL_STATES = 'all';

const STATE_ORDER = Object.keys(BOOKING_STATES);

function compareByStateAndSeat(a, b) {
  return STATE_ORDER.indexOf(a.state) - STATE_ORDER.indexOf(b.state) || a.seat - b.seat;
}

export function hasState(booking, state) {
  return state === ALL_STATES ? booking.state !== 'cancelled' : booking.state === state;
}

/** Returns {stop, time, bookings} for each stop where somebody boards, in the route's order. */
export function groupByBoardingStop(trip, bookings) {
  // A cancelled booking may name a stop that has since been removed from the route.
  const stopIds = new Set(trip.stops.map((stop) => stop.id));
  const getStopId = ({ board_stop_id: id }) => (stopIds.has(id) ? id : trip.stops[0].id);

  return trip.stops
    .map((stop) => ({
      stop,
      time: getStopTime(trip, stop),
      bookings: bookings.filter((booking) => getStopId(booking) === stop.id),
    }))
    .filter((group) => group.bookings.length > 0);
}

/**
 * Returns the rows of the passenger list: a header {id, stop, time, uncheckedCount} for each
 * boarding stop, then its matching bookings, those still to board first.
 */
export function buildPassengerItems({ trip, bookings, search, state }) {
  const isMatch = (booking) =>
    hasState(booking, state) && matchesSearch(search, booking.passenger_name, booking.booking_code);

  return groupByBoardingStop(trip, bookings).flatMap(({ stop, time, bookings: stopBookings }) => {
    const matches = stopBookings.filter(isMatch).sort(compareByStateAndSeat);
    if (matches.length === 0) return [];
    const uncheckedCount = countTickets(stopBookings).unchecked;
    return [{ id: stop.id, stop, time, uncheckedCount }, ...matches];
  });
}

/** Returns the filter chips with their ticket counts. Cancelled appears only when it has any. */
export function buildStateFilters(bookings) {
  const counts = countTickets(bookings);
  const states = STATE_ORDER.filter((state) => state !== 'cancelled' || counts.cancelled > 0);
  return [
    { value: ALL_STATES, label: `All ${counts.booked}` },
    ...states.map((state) => ({
      value: state,
      label: `${BOOKING_STATES[state].label} ${counts[state]}`,
    })),
  ];
}
