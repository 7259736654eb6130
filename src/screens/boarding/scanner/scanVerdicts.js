import { getErrorMessage } from '../../../utils/errorMessages';
import { SCAN_RESULTS } from '../../../utils/labels';
import { findStop } from '../../../utils/stops';
import { joinDetails, pluralize } from '../../../utils/text';
import { formatDateTime, formatTimeOrDateTime } from '../../../utils/time';
import { describeScanWindow } from '../scanWindow';

// A verdict is what the result card shows: {result, isValid, title, headline, detail, seat, scanId}.

function describeBooking(booking) {
  return (
    booking && joinDetails(booking.passenger_name, `seat ${booking.seat}`, booking.booking_code)
  );
}

const RESULT_DESCRIBERS = {
  valid: ({ booking }, { trip }) => {
    const alightStop = findStop(trip, booking.alight_stop_id);
    const tickets = pluralize(booking.ticket_count, 'ticket');
    return {
      headline: booking.passenger_name,
      detail: joinDetails(tickets, alightStop && `to ${alightStop.name}`),
      seat: booking.seat,
    };
  },
  already_used: ({ booking, first_scanned_at: firstScannedAt }, { now }) => ({
    headline: `First scanned at ${formatTimeOrDateTime(firstScannedAt, now)}`,
    detail: describeBooking(booking),
  }),
  wrong_trip: ({ booking_trip_depart_at: departAt }) => ({
    headline: departAt && `For ${formatDateTime(departAt)}`,
    detail: 'This ticket belongs to another trip.',
  }),
  cancelled: ({ booking }) => ({
    headline: 'This ticket is no longer valid',
    detail: describeBooking(booking),
  }),
  unknown: ({ is_offline: isOffline, saved_at: savedAt }, { now }) =>
    isOffline && savedAt
      ? {
          headline: 'Not on the saved list',
          detail: `Saved ${formatTimeOrDateTime(savedAt, now)}. Newer bookings are not on it.`,
        }
      : { headline: 'No booking has this code', detail: 'Check the ID, or search by name.' },
};

/** `context` is {trip, now}. */
export function describeScanOutcome(outcome, context) {
  return {
    result: outcome.result,
    isValid: outcome.result === 'valid',
    title: SCAN_RESULTS[outcome.result].label,
    scanId: outcome.id,
    ...RESULT_DESCRIBERS[outcome.result](outcome, context),
  };
}

/** Describes a scan that was refused or could not be stored, and so boarded nobody. */
export function describeScanError(error, { trip, now }) {
  const isWindowError = error.code?.startsWith('validation_window_');
  const windowReason = isWindowError && describeScanWindow(trip, now);
  return {
    isValid: false,
    title: 'Not checked',
    ...(windowReason ? { headline: windowReason } : { detail: getErrorMessage(error) }),
  };
}

export function formatSpokenVerdict({ title, headline, seat, detail }) {
  return [title, headline, seat && `Seat ${seat}`, detail].filter(Boolean).join('. ');
}
