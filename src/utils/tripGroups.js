import dayjs from 'dayjs';

import { isOver, isRunning } from './statusRules';

export const PAST_TRIP_DAYS = 14;

const getDepartureTime = (trip) => Date.parse(trip.depart_at);

/** Whether `trip` is still `scheduled` a full minute after its departure time. */
export function isLate(trip, now) {
  return trip.status === 'scheduled' && dayjs(now).diff(trip.depart_at, 'minute') >= 1;
}

function getGroupName(trip, now) {
  const today = dayjs(now);
  if (isRunning(trip.status) || isLate(trip, now)) return 'today';
  if (today.isBefore(trip.depart_at, 'day')) return 'upcoming';
  if (!today.isAfter(trip.arrive_at, 'day')) return 'today';
  return today.subtract(PAST_TRIP_DAYS, 'day').isAfter(trip.arrive_at, 'day') ? null : 'past';
}

/**
 * Returns the trip that the captain works on next: the latest running one, otherwise the earliest
 * scheduled one. A trip whose whole time slot passed without a departure comes last.
 */
function findNextTrip(tripsByDeparture, now) {
  const runningTrips = tripsByDeparture.filter((trip) => isRunning(trip.status));
  const scheduledTrips = tripsByDeparture.filter((trip) => trip.status === 'scheduled');
  return (
    runningTrips.at(-1) ??
    scheduledTrips.find((trip) => dayjs(now).isBefore(trip.arrive_at)) ??
    scheduledTrips.at(-1)
  );
}

/** Splits `trips` by the device's local day. Today lists `nextTrip` first and finished trips last. */
export function groupTrips(trips, now) {
  const tripsByDeparture = [...trips].sort((a, b) => getDepartureTime(a) - getDepartureTime(b));
  const nextTrip = findNextTrip(tripsByDeparture, now);
  const selectGroup = (name) => tripsByDeparture.filter((trip) => getGroupName(trip, now) === name);
  const today = selectGroup('today');
  return {
    nextTrip,
    today: [
      ...today.filter((trip) => trip === nextTrip),
      ...today.filter((trip) => trip !== nextTrip && !isOver(trip.status)),
      ...today.filter((trip) => isOver(trip.status)),
    ],
    upcoming: selectGroup('upcoming'),
    past: selectGroup('past').reverse(),
  };
}
