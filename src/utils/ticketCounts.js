/** Returns the number of tickets in each booking state, and in `booked` all but the cancelled. */
export function countTickets(bookings) {
  const counts = { unchecked: 0, boarded: 0, no_show: 0, cancelled: 0 };
  for (const booking of bookings) counts[booking.state] += booking.ticket_count;
  return { ...counts, booked: counts.unchecked + counts.boarded + counts.no_show };
}
