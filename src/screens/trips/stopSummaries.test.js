import dayjs from 'dayjs';

import { buildBooking, buildTrip } from '../../../test/support/jest/records';
import { summarizeStops } from './stopSummaries';

const DEPARTURE = dayjs('2030-05-17T21:30');

function getCaptions(status) {
  const trip = buildTrip({ status, depart_at: DEPARTURE.toISOString() });
  const middleStopId = trip.stops[1].id;
  const bookings = [
    { state: 'boarded', ticket_count: 2 },
    { state: 'unchecked', alight_stop_id: middleStopId },
    { state: 'no_show' },
    { state: 'cancelled', ticket_count: 5 },
    { state: 'unchecked', board_stop_id: middleStopId, ticket_count: 3 },
  ].map((fields) => buildBooking(trip, fields));
  return summarizeStops(trip, bookings, DEPARTURE.valueOf()).map((stop) => stop.caption);
}

test.each([
  ['departed', ['2 of 4 boarded', 'Tomorrow · 3 to board · 1 gets off', '5 get off']],
  ['arrived', ['2 of 4 boarded', 'Tomorrow · 0 of 3 boarded', '2 got off']],
  ['cancelled', ['4 booked', 'Tomorrow · 3 booked', '']],
])('counts tickets at each stop of a trip that is %s', (status, expectedCaptions) => {
  expect(getCaptions(status)).toEqual(expectedCaptions);
});

test('shows an edited arrival time at the last stop', () => {
  const arrival = DEPARTURE.add(20, 'hour');
  const trip = buildTrip({ depart_at: DEPARTURE.toISOString(), arrive_at: arrival.toISOString() });

  expect(summarizeStops(trip, [], DEPARTURE.valueOf()).at(-1).time).toBe(arrival.valueOf());
});
