import dayjs from 'dayjs';

const CLOSED_REASONS = {
  arrived: 'This trip has arrived, so it can no longer be changed.',
  cancelled: 'This trip was cancelled, so it can no longer be changed.',
};

function toIsoTime(time) {
  return time ? dayjs(time).toISOString() : null;
}

export function toTripValues(trip) {
  return {
    route_id: trip?.route_id ?? null,
    bus_id: trip?.bus_id ?? null,
    captain_id: trip?.captain_id ?? null,
    depart_at: toIsoTime(trip?.depart_at),
    arrive_at: toIsoTime(trip?.arrive_at),
  };
}

/** Returns why the trip and its bookings are read-only, or undefined while they can change. */
export function getClosedReason(trip) {
  return CLOSED_REASONS[trip?.status];
}

/** Returns which fields the status and the bookings of `trip` rule out. */
export function getFieldLocks(trip) {
  const hasLeftSchedule = Boolean(trip) && trip.status !== 'scheduled';
  return {
    isRouteLocked: hasLeftSchedule || trip?.booked_count > 0,
    isDepartureLocked: hasLeftSchedule,
    isClosed: Boolean(getClosedReason(trip)),
  };
}

export function getDurationMinutes(departAt, arriveAt) {
  return departAt && arriveAt ? dayjs(arriveAt).diff(departAt, 'minute') : 0;
}

export function addMinutes(time, minuteCount) {
  return dayjs(time).add(minuteCount, 'minute').toISOString();
}
