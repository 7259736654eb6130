import { buildBooking, buildManifest, buildPage, buildTrip, getTimeFromNow } from './records';
import { renderScreen } from './render';

export const MANIFEST_ROUTE = 'GET /trips/:tripId/manifest';
export const VALIDATION_ROUTE = 'POST /trips/:tripId/validations';

export const buildOutcome = (fields) => ({
  booking: null,
  first_scanned_at: null,
  booking_trip_depart_at: null,
  is_undone: false,
  conflict_reason: null,
  trip_revision: 2,
  ...fields,
});

/** Answers scans: each of `bookings` is valid once, and any other value is unknown. */
function createValidationResponder(bookings) {
  const boardedById = new Map();
  return ({ body: { id, scanned_value: value } }) => {
    const booking = bookings.find(({ booking_code: code }) => value.toUpperCase().includes(code));
    if (!booking) return buildOutcome({ id, result: 'unknown' });
    const boarded = boardedById.get(booking.id);
    if (boarded) {
      const details = { booking: boarded, first_scanned_at: boarded.validated_at };
      return buildOutcome({ id, result: 'already_used', ...details });
    }
    const changes = { state: 'boarded', validated_at: getTimeFromNow(), validation_id: id };
    boardedById.set(booking.id, { ...booking, ...changes });
    return buildOutcome({ id, result: 'valid', booking: boardedById.get(booking.id) });
  };
}

/**
 * Renders a screen that takes a `tripId`. `bookingFields` holds the fields of each booking, which
 * take the seats from 1 upward. The other options are those of renderScreen.
 */
export async function renderTripScreen(
  Screen,
  { trip = buildTrip(), bookingFields = [{}, {}], routes, ...options } = {},
) {
  const bookings = bookingFields.map((fields, index) =>
    buildBooking(trip, { seat: index + 1, ...fields }),
  );
  const rendered = await renderScreen(Screen, {
    params: { tripId: trip.id },
    routes: {
      'GET /trips': buildPage([trip]),
      [MANIFEST_ROUTE]: buildManifest(trip, bookings),
      [VALIDATION_ROUTE]: createValidationResponder(bookings),
      ...routes,
    },
    ...options,
  });
  return { ...rendered, trip, bookings };
}
