import { createApiError } from '../../services/apiError';
import {
  getValidationOpeningTime,
  getValidationResult,
  getValidationWindow,
  parseTicket,
} from '../../utils/ticketRules';
import { getServerTime } from '../connection/connectionSlice';
import { submitAction } from '../queue/submitAction';
import { getRequiredManifest } from './tripActions';
import { findBookingOnOtherTrip } from './tripSelectors';
import { selectStoredManifest } from './tripsSlice';

const SERVER_WAIT_MS = 1_000;

// Far longer than any ticket, and short enough for a full batch to fit the server's body limit.
const MAX_SCANNED_LENGTH = 256;

function checkValidationWindow(trip, now) {
  const window = getValidationWindow(trip, now);
  if (window === 'open') return;
  throw createApiError({
    code: `validation_window_${window}`,
    message: `The validation window of trip ${trip.id} is ${window}.`,
    details: {
      status: trip.status,
      opens_at: new Date(getValidationOpeningTime(trip)).toISOString(),
    },
  });
}

/** Decides a scan from the held manifests and this device's unsynced actions. */
function getDeviceOutcome(state, { trip, bookings }, scannedValue) {
  const ticket = parseTicket(scannedValue);
  const booking =
    ticket &&
    (bookings.find(({ booking_code }) => booking_code === ticket.bookingCode) ??
      findBookingOnOtherTrip(state, trip.id, ticket.bookingCode));
  const result = getValidationResult({ tripId: trip.id, ticket, booking });
  const bookingTrip = booking && selectStoredManifest(state, booking.trip_id).trip;
  return {
    result,
    booking: (result !== 'wrong_trip' && booking) || null,
    first_scanned_at: result === 'already_used' ? booking.validated_at : null,
    booking_trip_depart_at: (result === 'wrong_trip' && bookingTrip?.depart_at) || null,
  };
}

/** Resolves to the server's outcome if it arrives in time, and otherwise to the device's own. */
export const scanTicket = (tripId, text) => async (dispatch, getState) => {
  const state = getState();
  const manifest = getRequiredManifest(state, tripId);
  checkValidationWindow(manifest.trip, getServerTime(state));

  const scannedValue = [...text].slice(0, MAX_SCANNED_LENGTH).join('');
  const deviceOutcome = getDeviceOutcome(state, manifest, scannedValue);
  const fields = {
    type: 'scan',
    tripId,
    scannedValue,
    deviceResult: deviceOutcome.result,
    bookingId: deviceOutcome.booking?.id,
    seat: deviceOutcome.booking?.seat,
  };
  const { id, receipt } = await dispatch(submitAction(fields, SERVER_WAIT_MS));
  const outcome = receipt?.outcome ?? deviceOutcome;
  return { ...outcome, id, is_offline: !receipt, saved_at: manifest.savedAt };
};

export const boardBooking = (tripId, booking) => scanTicket(tripId, booking.booking_code);
