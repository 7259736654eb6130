import { EARLY_DEPARTURE_MINUTES, getEarliestDepartureTime } from '../../utils/statusRules';
import { pluralize } from '../../utils/text';
import { countTickets } from '../../utils/ticketCounts';
import { formatTimeOrDateTime } from '../../utils/time';

function isTooEarlyToDepart(trip, now) {
  return trip.status === 'scheduled' && now < getEarliestDepartureTime(trip);
}

/** Returns why the trip's status cannot be advanced now, or null. */
export function getStatusBlocker({ trip, isStaff, now }) {
  if (trip.status === 'cancelled') return 'This trip was cancelled';
  if (isStaff || !isTooEarlyToDepart(trip, now)) return null;
  const time = formatTimeOrDateTime(getEarliestDepartureTime(trip), now);
  return `Available from ${time}, ${EARLY_DEPARTURE_MINUTES} minutes before departure`;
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
  const uncheckedCount = countTickets(bookings).unchecked;
  return {
    title: 'Has the bus arrived?',
    message: `${pluralize(uncheckedCount, 'passenger is', 'passengers are')} still unchecked. Tickets cannot be scanned after arrival.`,
    confirmLabel: 'Mark as arrived',
  };
}
