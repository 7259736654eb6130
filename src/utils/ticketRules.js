import dayjs from 'dayjs';

import { isOver, isRunning } from './statusRules';

const VALIDATION_WINDOW_MINUTES = 120;
export const UNDO_WINDOW_MINUTES = 15;

const BOOKING_CODE_PATTERN = /^[A-Za-z0-9]{8}$/;
const QR_PAYLOAD_PATTERN = /^BK:([A-Z0-9]{8}):([0-9A-F]{8}(?:-[0-9A-F]{4}){3}-[0-9A-F]{12})$/i;

const RESULTS_BY_BOOKING_STATE = {
  unchecked: 'valid',
  no_show: 'valid',
  boarded: 'already_used',
  cancelled: 'cancelled',
};

/** Parses a QR payload or a typed code into `{bookingCode, tripId}`; any other text gives null. */
export function parseTicket(text) {
  const payloadMatch = QR_PAYLOAD_PATTERN.exec(text.replace(/\s/g, ''));
  if (payloadMatch) {
    return { bookingCode: payloadMatch[1].toUpperCase(), tripId: payloadMatch[2].toLowerCase() };
  }
  const code = text.replace(/[\s-]/g, '');
  // Tested before the change of case, which turns some non-ASCII letters into ASCII ones.
  return BOOKING_CODE_PATTERN.test(code) ? { bookingCode: code.toUpperCase(), tripId: null } : null;
}

/** Decides a scan on the trip `tripId`. `booking` is the cached one with the ticket's code. */
export function getValidationResult({ tripId, ticket, booking }) {
  if (ticket?.tripId && ticket.tripId !== tripId) return 'wrong_trip';
  if (!booking) return 'unknown';
  if (booking.trip_id !== tripId) return 'wrong_trip';
  return RESULTS_BY_BOOKING_STATE[booking.state];
}

/** Returns the time, in milliseconds, from which the tickets of `trip` can be scanned. */
export function getValidationOpeningTime(trip) {
  return dayjs(trip.depart_at).subtract(VALIDATION_WINDOW_MINUTES, 'minute').valueOf();
}

/** Returns `not_open`, `open` or `closed`. */
export function getValidationWindow(trip, now) {
  if (isOver(trip.status)) return 'closed';
  return now < getValidationOpeningTime(trip) ? 'not_open' : 'open';
}

export function canUndoBoarding({ booking, isStaff, now }) {
  if (booking.state !== 'boarded') return false;
  return isStaff || dayjs(now).diff(booking.validated_at, 'minute', true) <= UNDO_WINDOW_MINUTES;
}

/** Returns the error code that refuses marking `booking` a no-show, or null if it is allowed. */
export function getNoShowRefusal(trip, booking) {
  if (!isRunning(trip.status) && trip.status !== 'arrived') return 'trip_not_departed';
  return booking.state === 'unchecked' ? null : 'booking_not_unchecked';
}
