import { getStopTime } from '../../../utils/stops';
import { joinDetails } from '../../../utils/text';
import { formatDate } from '../../../utils/time';

/** Returns the boarding and the alighting stop of `booking` as {id, name, time, caption}. */
export function getTicketStops(booking, trip) {
  const stopIds = [booking.board_stop_id, booking.alight_stop_id];
  // The stops of a cancelled booking may have been removed from the route since.
  return trip.stops
    .filter((stop) => stopIds.includes(stop.id))
    .map((stop) => {
      const time = getStopTime(trip, stop);
      const plate = stop.id === booking.board_stop_id && trip.bus.plate;
      return { id: stop.id, name: stop.name, time, caption: joinDetails(formatDate(time), plate) };
    });
}
