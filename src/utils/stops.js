import dayjs from 'dayjs';

/** Returns the scheduled time of `stop` in milliseconds. The last stop takes the trip's arrival. */
export function getStopTime(trip, stop) {
  const isLastStop = stop.id === trip.stops.at(-1).id;
  const time = isLastStop
    ? dayjs(trip.arrive_at)
    : dayjs(trip.depart_at).add(stop.offset_min, 'minute');
  return time.valueOf();
}

export function findStop(trip, stopId) {
  return trip.stops.find((stop) => stop.id === stopId);
}
