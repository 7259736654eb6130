import {
  buildBooking,
  buildBus,
  buildRoute,
  buildStops,
  buildTrip,
} from '../../../../test/support/jest/records';
import { renderPassengerListHtml } from './passengerListHtml';

const MARKUP = '<img src=x>';

function renderHtml(trip, bookingFields) {
  const bookings = bookingFields.map((fields) => buildBooking(trip, fields));
  return renderPassengerListHtml({ trip, bookings, listTime: Date.now() });
}

test('escapes every text that people type', () => {
  const stops = buildStops([0, 60].map((offset) => ({ name: MARKUP, offset_min: offset })));
  const trip = buildTrip({
    route: buildRoute({ name: MARKUP, stops }),
    bus: buildBus({ plate: MARKUP }),
    captain_name: MARKUP,
  });

  const html = renderHtml(trip, [{ passenger_name: MARKUP }]);

  expect(html).not.toContain('<img');
  expect(html.match(/&lt;img src=x&gt;/g)).toHaveLength(6);
});

test('lists bookings by seat and leaves out cancelled ones', () => {
  const html = renderHtml(buildTrip(), [
    { seat: 10 },
    { seat: 3, state: 'cancelled' },
    { seat: 2 },
  ]);

  expect(html.match(/TKTAAA\d\d/g)).toEqual(['TKTAAA02', 'TKTAAA10']);
});
