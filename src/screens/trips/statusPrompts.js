import { EARLY_DEPARTURE_MINUTES, getEarliestDepartureTime } from '../../utils/statusRules';
import { pluralize } from '../../utils/text';
import { countTickets } from '../../utils/ticketCounts';
import { formatTime, formatTimeOrDateTime, getDayOffset } from '../../utils/time';

function isTooEarlyToDepart(trip, now) {
  return trip.status === 'scheduled' && now < getEarliestDepartureTime(trip);
}

function describeUnchecked(bookings) {
  const { unchecked } = countTickets(bookings);
  if (unchecked === 0) return 'Nobody is left unchecked.';
  return `${pluralize(unchecked, 'passenger is', 'passengers are')} still unchecked.`;
}

/** Returns why the trip's status cannot be advanced now, or null. */
export function getStatusBlocker({ trip, isStaff, now }) {
  if (trip.status === 'cancelled') return 'This trip was cancelled';
  if (isStaff || !isTooEarlyToDepart(trip, now)) return null;
  const time = getEarliestDepartureTime(trip);
  const rule = `${EARLY_DEPARTURE_MINUTES} minutes before departure`;
  return getDayOffset(time, now) === 0
    ? `Available from ${formatTime(time)}, ${rule}`
    : `Available ${rule}`;
}

/** Returns the dialog to confirm before the trip's status advances, or null. */
export function getStatusConfirmation({ trip, bookings, now }) {
  if (isTooEarlyToDepart(trip, now)) {
    return {
      title: 'Depart early?',
      message: `Departure is planned for ${formatTimeOrDateTime(trip.depart_at, now)}. A departed trip cannot be moved or cancelled.`,
      confirmLabel: 'Mark as departed',
    };
  }
  if (trip.status !== 'in_progress') return null;

  return {
    title: 'Has the bus arrived?',
    message: `${describeUnchecked(bookings)} Scanning closes on arrival.`,
    confirmLabel: 'Mark as arrived',
  };
}
