const FALLBACK_MESSAGE = 'Something went wrong on our side. Try again in a moment.';
const INVALID_FIELD_MESSAGE = 'This value is not accepted. Check it and try again.';

/** The user's words for each error code; a function receives the error's `details`. */
const MESSAGES = {
  network_error: 'Waybill cannot reach the server. Check your connection and try again.',
  timeout: 'The server did not answer in time. Try again.',
  storage_error: 'This could not be saved on the device. Free some storage and try again.',
  invalid_input: 'Some details are not accepted. Check them and try again.',
  not_found: 'It was removed, or you no longer have access to it.',
  forbidden: 'Your account is not allowed to do this.',
  rate_limited: 'Too many attempts. Wait a few minutes and try again.',
  invalid_credentials: 'Email or password incorrect',
  version_conflict: 'Trip was changed by operations',
  seat_already_booked: ({ seat }) => `Seat ${seat} already booked`,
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
