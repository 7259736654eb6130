import { countTickets } from './ticketCounts';

/** Returns a Map from seat number to the booking that holds it. */
export function indexBookingsBySeat(bookings) {
  const activeBookings = bookings.filter((booking) => booking.state !== 'cancelled');
  return new Map(activeBookings.map((booking) => [booking.seat, booking]));
}

/** A booking holds one seat number, but each of its tickets counts against `seatCount`. */
export function getRemainingCapacity(seatCount, bookings) {
  return seatCount - countTickets(bookings).booked;
}
