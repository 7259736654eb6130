import { getStopTime } from '../../utils/stops';
import { joinDetails } from '../../utils/text';
import { countTickets } from '../../utils/ticketCounts';
import { formatRelativeDay, getDayOffset } from '../../utils/time';

function describeBoarding(trip, bookings) {
  const { booked, boarded, unchecked } = countTickets(bookings);
  if (booked === 0) return null;
  if (trip.status === 'cancelled') return `${booked} booked`;
  const isUntouched = unchecked === booked && trip.status !== 'arrived';
  return isUntouched ? `${booked} to board` : `${boarded} of ${booked} boarded`;
}

function describeAlighting(trip, bookings) {
  const { boarded, unchecked } = countTickets(bookings);
  const count = trip.status === 'arrived' ? boarded : boarded + unchecked;
  if (count === 0 || trip.status === 'cancelled') return null;
  if (trip.status === 'arrived') return `${count} got off`;
  return count === 1 ? '1 gets off' : `${count} get off`;
}

/** Returns the trip's stops for StopTimeline. The first stop of each new day names that day. */
export function summarizeStops(trip, bookings, now) {
  const times = trip.stops.map((stop) => getStopTime(trip, stop));

  return trip.stops.map(({ id, name }, index) => {
    const time = times[index];
    const isNewDay = index > 0 && getDayOffset(time, times[index - 1]) !== 0;
    const boardingHere = bookings.filter((booking) => booking.board_stop_id === id);
    const alightingHere = bookings.filter((booking) => booking.alight_stop_id === id);
    const caption = joinDetails(
      isNewDay && formatRelativeDay(time, now),
      describeBoarding(trip, boardingHere),
      describeAlighting(trip, alightingHere),
    );
    return { id, name, time, caption };
  });
}
