import dayjs from 'dayjs';

export const EARLY_DEPARTURE_MINUTES = 60;

const NEXT_STATUSES = { scheduled: 'departed', departed: 'in_progress', in_progress: 'arrived' };

export function getNextStatus(status) {
  return NEXT_STATUSES[status] ?? null;
}

export function isRunning(status) {
  return status === 'departed' || status === 'in_progress';
}

export function isOver(status) {
  return status === 'arrived' || status === 'cancelled';
}

/** Returns the time, in milliseconds, from which a captain may set `trip` to departed. */
export function getEarliestDepartureTime(trip) {
  return dayjs(trip.depart_at).subtract(EARLY_DEPARTURE_MINUTES, 'minute').valueOf();
}

/** Returns the error code that refuses moving `trip` to `status`, or null if it is allowed. */
export function getStatusChangeRefusal({ trip, status, isStaff, now }) {
  if (status === 'cancelled') {
    if (!isStaff) return 'forbidden';
    return trip.status === 'scheduled' ? null : 'invalid_status_transition';
  }
  if (status !== getNextStatus(trip.status)) return 'invalid_status_transition';
  const isTooEarly = status === 'departed' && !isStaff && now < getEarliestDepartureTime(trip);
  return isTooEarly ? 'departure_too_early' : null;
}
