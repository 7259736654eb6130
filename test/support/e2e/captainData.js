import { randomUUID } from 'node:crypto';

import { addMinutes } from '../sampleValues';
import { createLongTrip, LONG_NAME } from './operationsData';

const STOPS = [
  { name: 'Esplanade', offset_min: 0 },
  { name: 'Airport Gate 1', offset_min: 35 },
  { name: 'Berhampore', offset_min: 250 },
  { name: 'Siliguri Junction', offset_min: 645 },
];
const UNUSUAL_NAMES = [LONG_NAME, 'অনির্বাণ চট্টোপাধ্যায়', '王秀英', 'محمد عبد الرحمن'];

export function addNote(account, trip, category, text) {
  const note = { id: randomUUID(), category, text, at: addMinutes(Date.now(), 0) };
  return account.request('POST', `/trips/${trip.id}/notes`, note);
}

/** Creates a trip with 30 bookings over three stops, 12 of them boarded. */
export async function createBoardingTrip(company) {
  const route = await company.createRoute({ stops: STOPS });
  const trip = await company.createTrip({ route, departsInMinutes: 24 });
  const bookings = [];
  for (let seat = 1; seat <= 30; seat += 1) {
    const stopIndex = Math.floor(Math.max(seat - 11, 0) / 8);
    const booking = await company.createBooking(trip, {
      board_stop_id: trip.stops[stopIndex].id,
      alight_stop_id: trip.stops[seat % 5 === 0 && stopIndex < 2 ? 2 : 3].id,
      ticket_count: seat % 7 === 3 ? 2 : 1,
      passenger_phone: '+91 98300 12345',
    });
    if (seat > 3 && seat < 16) await company.boardBooking(booking);
    bookings.push(booking);
  }
  return { trip, bookings };
}

/** Creates a sold-out 90-seat bus on a 40-stop route, with long and non-Latin names. */
export async function createSoldOutTrip(company) {
  const trip = await createLongTrip(company);
  const bookings = [];
  for (let seat = 90; seat >= 1; seat -= 1) {
    const unusualName = UNUSUAL_NAMES[90 - seat];
    const booking = await company.createBooking(trip, {
      seat,
      board_stop_id: trip.stops[unusualName ? 0 : (seat % 20) + 1].id,
      ...(unusualName && { passenger_name: unusualName }),
    });
    bookings.push(booking);
  }
  return { trip, bookings };
}
