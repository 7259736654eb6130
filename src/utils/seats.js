function getActiveBookings(bookings) {
  return bookings.filter((booking) => booking.state !== 'cancelled');
}

/** Returns a Map from seat number to the booking that holds it. */
export function indexBookingsBySeat(bookings) {
  return new Map(getActiveBookings(bookings).map((booking) => [booking.seat, booking]));
}

/** A booking holds one seat number, but each of its tickets counts against `seatCount`. */
export function getRemainingCapacity(seatCount, bookings) {
  return getActiveBookings(bookings).reduce(
    (capacity, booking) => capacity - booking.ticket_count,
    seatCount,
  );
}
