import { getErrorMessage, getFieldErrors } from './errorMessages';

test('an unknown code never shows the technical message', () => {
  const error = { code: 'internal_error', message: 'Unhandled KeyError' };
  expect(getErrorMessage(error)).toBe('Something went wrong on our side. Try again in a moment.');
});

test('a refused bus change names the seats', () => {
  const details = { seats: [41, 44], booked_count: 12, seat_count: 40 };
  expect(getErrorMessage({ code: 'seats_stranded', details })).toMatch(
    /^Seats 41 and 44 are booked/,
  );
});

test('a refused route edit names the bookings', () => {
  const booking = {
    passenger_name: 'Meera Nair',
    booking_code: 'H4TP8WZC',
    depart_at: '2030-05-17',
  };
  const details = { booking_count: 1, bookings: [booking] };
  expect(getErrorMessage({ code: 'bookings_invalidated', details })).toContain(
    '1 booking: Meera Nair (H4TP8WZC, Fri 17 May)',
  );
});

test('a rule error is worded for the field that it names', () => {
  const error = { code: 'seat_already_booked', errors: { seat: ['taken'] }, details: { seat: 5 } };
  expect(getFieldErrors(error)).toEqual({ seat: 'Seat 5 already booked' });
});
