import { getValidationOpeningTime, getValidationWindow } from '../../utils/ticketRules';
import { formatTimeOrDateTime } from '../../utils/time';

const CLOSED_REASONS = {
  arrived: 'Scanning is closed: the trip has arrived',
  cancelled: 'Scanning is closed: the trip was cancelled',
};

/** Returns why the tickets of `trip` cannot be checked now, or null while they can. */
export function describeScanWindow(trip, now) {
  const validationWindow = getValidationWindow(trip, now);
  if (validationWindow === 'open') return null;
  if (validationWindow === 'closed') return CLOSED_REASONS[trip.status];
  return `Scanning opens at ${formatTimeOrDateTime(getValidationOpeningTime(trip), now)}`;
}
