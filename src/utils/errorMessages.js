import { BOOKING_STATES, TRIP_STATUSES } from './labels';
import { joinList, pluralize } from './text';
import { formatDate, formatDateTime } from './time';

const FALLBACK_MESSAGE = 'Something went wrong on our side. Try again in a moment.';
const INVALID_FIELD_MESSAGE = 'This value is not accepted. Check it and try again.';
const SESSION_ENDED_MESSAGE = 'Your session has ended. Sign in again.';
const BYTES_PER_MEGABYTE = 1024 * 1024;

function formatMegabytes(byteCount) {
  return `${Math.floor(byteCount / BYTES_PER_MEGABYTE)} MB`;
}

function describeClosedTrip({ status }) {
  return status === 'cancelled' ? 'This trip was cancelled' : 'This trip has arrived';
}

function describeStrandedSeats({ seats, booked_count, seat_count }) {
  const capacity = pluralize(seat_count, 'seat');
  if (seats.length === 0) return `${booked_count} tickets are booked, more than ${capacity} hold.`;
  const subject = seats.length === 1 ? `Seat ${seats[0]} is` : `Seats ${joinList(seats)} are`;
  return `${subject} booked and would not fit ${capacity}. Move or cancel those bookings first.`;
}

function describeInvalidatedBookings({ booking_count, bookings }) {
  const names = bookings.map(
    ({ passenger_name, booking_code, depart_at }) =>
      `${passenger_name} (${booking_code}, ${formatDate(depart_at)})`,
  );
  const count = pluralize(booking_count, 'booking');
  return `This would break the journey of ${count}: ${joinList(names, 20)}. Change or cancel them first.`;
}

// The user's words for each error code. A function receives the error's `details`.

const GENERAL_MESSAGES = {
  network_error: 'Waybill cannot reach the server. Check your connection and try again.',
  timeout: 'The server did not answer in time. Try again.',
  storage_error: 'This could not be saved on the device. Free some storage and try again.',
  service_unavailable: 'Waybill is briefly unavailable. Try again in a moment.',
  invalid_input: 'Some details are not accepted. Check them and try again.',
  not_found: 'It was removed, or you no longer have access to it.',
  forbidden: 'Your account is not allowed to do this.',
  rate_limited: 'Too many attempts. Wait a few minutes and try again.',
  payload_too_large: ({ max_bytes }) =>
    max_bytes ? `This is larger than ${formatMegabytes(max_bytes)}.` : 'This is too large to send.',
};

const ACCOUNT_MESSAGES = {
  invalid_credentials: 'Email or password incorrect',
  account_suspended: 'This account is suspended. Contact your company or Waybill support.',
  missing_token: SESSION_ENDED_MESSAGE,
  invalid_token: SESSION_ENDED_MESSAGE,
  token_expired: SESSION_ENDED_MESSAGE,
  session_ended: SESSION_ENDED_MESSAGE,
  email_taken: 'An account with this email already exists',
  unknown_company_code: 'No company has this code. Ask your operator for it.',
  company_code_taken: 'Another company already has this code',
  incorrect_password: 'This password is incorrect',
  invalid_reset_code: 'This code is wrong or has expired',
  last_agent: 'Waybill needs at least one active support agent.',
  captain_has_running_trip: 'Finish your running trip first, or ask operations to reassign it.',
  invalid_account_status_change: 'Someone else changed this account in the meantime.',
};

const FLEET_MESSAGES = {
  plate_taken: 'Another bus already has this plate',
  bus_in_use: ({ trip_count }) =>
    `This bus is on ${pluralize(trip_count, 'upcoming trip')}. Assign another bus first.`,
  route_in_use: ({ trip_count }) =>
    `This route is used by ${pluralize(trip_count, 'upcoming trip')}, so it cannot be deleted yet.`,
  first_offset_not_zero: 'The first stop is at 0 minutes',
  offset_decreases: 'Cannot be earlier than the stop before',
  seats_stranded: describeStrandedSeats,
  bookings_invalidated: describeInvalidatedBookings,
};

const TRIP_MESSAGES = {
  version_conflict: 'Trip was changed by operations',
  invalid_status_transition: ({ status }) =>
    `This trip is already marked ${TRIP_STATUSES[status].label.toLowerCase()}.`,
  departure_too_early: ({ allowed_from }) =>
    `Departed can be set from ${formatDateTime(allowed_from)}.`,
  arrival_not_after_departure: 'Arrival must be after departure',
  trip_too_long: ({ max_days }) => `A trip can last at most ${pluralize(max_days, 'day')}`,
  trip_overlap: 'The bus or the captain has another trip at that time.',
  captain_not_available: 'This captain is not approved. Choose another.',
  captain_not_active: 'This captain is not approved, so they cannot get instructions.',
  trip_has_no_captain: 'Assign a captain to this trip first.',
  trip_closed: (details) => `${describeClosedTrip(details)}, so it can no longer be changed.`,
  trip_cancelled: 'This trip was cancelled.',
  trip_already_departed: 'This cannot change after departure',
  route_change_with_bookings: 'The route cannot change once the trip has bookings',
  trip_not_deletable: 'Only a scheduled trip with no bookings can be deleted.',
  repeat_until_too_far: ({ max_days }) => `Choose a date within the next ${max_days} days`,
  repeat_has_no_dates: 'None of the chosen days comes before this date',
};

const BOOKING_MESSAGES = {
  seat_already_booked: ({ seat }) => `Seat ${seat} already booked`,
  seat_out_of_range: ({ seat_count }) => `Choose a seat from 1 to ${seat_count}`,
  capacity_exceeded: ({ remaining_capacity }) =>
    remaining_capacity > 0
      ? `There is only room for ${pluralize(remaining_capacity, 'ticket')}`
      : 'This bus is full',
  invalid_stop_order: 'Choose a stop after the boarding stop',
  stop_not_on_route: 'The stops of this route have changed. Reopen this screen to see them.',
  external_reference_taken: 'Another booking already has this reference',
  booking_cancelled: 'This booking was cancelled, so it can no longer be changed.',
  validation_window_not_open: ({ opens_at }) => `Scanning opens ${formatDateTime(opens_at)}.`,
  validation_window_closed: (details) => `${describeClosedTrip(details)}, so scanning is closed.`,
  manifest_not_loaded: 'The passenger list has not loaded yet. Try again.',
  undo_window_closed: 'A boarding can be undone for 15 minutes. Ask operations to undo it.',
  validation_not_undoable: 'That scan boarded nobody, so there is nothing to undo.',
  trip_not_departed: 'A passenger can be marked no-show after departure.',
  booking_not_unchecked: ({ state }) =>
    `This booking is already marked ${BOOKING_STATES[state].label.toLowerCase()}.`,
};

const PHOTO_MESSAGES = {
  photo_too_large: ({ max_bytes }) => `The photo is larger than ${formatMegabytes(max_bytes)}.`,
  photo_too_many_pixels: 'The photo is larger than 40 megapixels.',
  photo_invalid: 'That file is not a photo that Waybill can read.',
  file_not_found: 'The photo is no longer on this device.',
  photo_not_found: 'The photo is no longer available. Send it again.',
};

const MESSAGES = {
  ...GENERAL_MESSAGES,
  ...ACCOUNT_MESSAGES,
  ...FLEET_MESSAGES,
  ...TRIP_MESSAGES,
  ...BOOKING_MESSAGES,
  ...PHOTO_MESSAGES,
};

export function getErrorMessage(error) {
  const message = MESSAGES[error?.code] ?? FALLBACK_MESSAGE;
  return typeof message === 'function' ? message(error.details ?? {}) : message;
}

/** Returns {fieldName: message} for the fields that `error` names. */
export function getFieldErrors(error) {
  const message = error?.code === 'invalid_input' ? INVALID_FIELD_MESSAGE : getErrorMessage(error);
  return Object.fromEntries(Object.keys(error?.errors ?? {}).map((name) => [name, message]));
}
