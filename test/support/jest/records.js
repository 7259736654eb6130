// Builders for the API's records. `fields` replace the defaults.
import { randomUUID } from 'node:crypto';

import { addMinutes, getPassengerName, ROUTE_NAME, ROUTE_STOPS } from '../sampleValues';

const COMPANY_ID = 'c0000000-0000-4000-8000-000000000001';
const CAPTAIN_ID = 'a0000000-0000-4000-8000-000000000001';
const ACCOUNT_DEFAULTS = {
  captain: { id: CAPTAIN_ID, name: 'Arjun Das', email: 'arjun@example.com' },
  operator: {
    id: 'a0000000-0000-4000-8000-000000000002',
    name: 'Priya Sharma',
    email: 'priya@example.com',
  },
  agent: {
    id: 'a0000000-0000-4000-8000-000000000003',
    name: 'Nadia Rahman',
    email: 'nadia@example.com',
    company_id: null,
    company: null,
  },
};

export const getTimeFromNow = (minutes = 0) => addMinutes(Date.now(), minutes);

export const buildPage = (items = [], fields) => ({ items, next_cursor: null, ...fields });

export const buildCompany = (fields) => ({
  id: COMPANY_ID,
  name: 'Eastern Star Travels',
  code: 'EASTERN',
  ...fields,
});

export const buildAccount = ({ role = 'captain', ...fields } = {}) => ({
  role,
  status: 'approved',
  company_id: COMPANY_ID,
  company: buildCompany(),
  created_at: getTimeFromNow(-600),
  ...ACCOUNT_DEFAULTS[role],
  ...fields,
});

export const buildSession = (account = buildAccount()) => ({
  access_token: `access-${randomUUID()}`,
  refresh_token: `refresh-${randomUUID()}`,
  account,
});

export const buildBus = (fields) => ({
  id: randomUUID(),
  company_id: COMPANY_ID,
  plate: 'WB 19 K 4821',
  model: 'Volvo 9600',
  seats: 40,
  ...fields,
});

export const buildStops = (stops = ROUTE_STOPS) =>
  stops.map((stop, seq) => ({ id: randomUUID(), seq, lat: null, lon: null, ...stop }));

export const buildRoute = (fields) => ({
  id: randomUUID(),
  company_id: COMPANY_ID,
  name: ROUTE_NAME,
  stops: buildStops(),
  ...fields,
});

/** A trip with its stops and notes, assigned to the default captain. */
export function buildTrip({
  route = buildRoute(),
  bus = buildBus(),
  departsInMinutes = 30,
  ...fields
} = {}) {
  const departAt = fields.depart_at ?? getTimeFromNow(departsInMinutes);
  return {
    id: randomUUID(),
    company_id: COMPANY_ID,
    route_id: route.id,
    route_name: route.name,
    stops: route.stops,
    stop_count: route.stops.length,
    bus_id: bus.id,
    bus,
    captain_id: CAPTAIN_ID,
    captain_name: ACCOUNT_DEFAULTS.captain.name,
    depart_at: departAt,
    arrive_at: addMinutes(departAt, route.stops.at(-1).offset_min),
    status: 'scheduled',
    cancel_reason: null,
    status_changed_at: getTimeFromNow(-600),
    version: 1,
    revision: 1,
    booked_count: 0,
    validated_count: 0,
    remaining_capacity: bus.seats,
    latest_note: null,
    notes: [],
    attention: [],
    ...fields,
  };
}

/** The code and the passenger follow from the seat: seat 1 is Meera Nair, `TKTAAA01`. */
export function buildBooking(trip, { seat = 1, ...fields } = {}) {
  const code = fields.booking_code ?? `TKTAAA${String(seat).padStart(2, '0')}`;
  return {
    id: randomUUID(),
    booking_code: code,
    qr_payload: `BK:${code}:${trip.id}`,
    trip_id: trip.id,
    passenger_name: getPassengerName(seat),
    passenger_phone: null,
    external_reference: null,
    seat,
    board_stop_id: trip.stops[0].id,
    alight_stop_id: trip.stops.at(-1).id,
    ticket_count: 1,
    state: 'unchecked',
    validated_at: null,
    validated_by: null,
    validation_id: null,
    ...fields,
  };
}

/** The trip's counts are computed from `bookings`. */
export function buildManifest(trip, bookings = []) {
  const countTickets = (states) =>
    bookings
      .filter((booking) => states.includes(booking.state))
      .reduce((sum, booking) => sum + booking.ticket_count, 0);
  const bookedCount = countTickets(['unchecked', 'boarded', 'no_show']);
  return {
    trip: {
      ...trip,
      booked_count: bookedCount,
      validated_count: countTickets(['boarded']),
      remaining_capacity: trip.bus.seats - bookedCount,
    },
    bookings,
  };
}

export const buildNote = (trip, fields) => ({
  id: randomUUID(),
  trip_id: trip.id,
  author_id: CAPTAIN_ID,
  author_name: ACCOUNT_DEFAULTS.captain.name,
  category: 'delay',
  text: 'Held up at the toll plaza.',
  at: getTimeFromNow(-5),
  ...fields,
});

export const buildNotification = (trip, fields) => ({
  id: randomUUID(),
  kind: 'instruction',
  trip_id: trip?.id ?? null,
  trip: trip ? { route_name: trip.route_name, depart_at: trip.depart_at } : null,
  title: 'New instruction',
  body: 'Use bay 4 tonight.',
  data: { text: 'Use bay 4 tonight.', sender_name: ACCOUNT_DEFAULTS.operator.name },
  read: false,
  at: getTimeFromNow(-5),
  ...fields,
});

export const buildMessage = (conversationId, fields) => ({
  id: randomUUID(),
  conversation_id: conversationId,
  sequence: 1,
  author_id: ACCOUNT_DEFAULTS.operator.id,
  author_name: ACCOUNT_DEFAULTS.operator.name,
  text: 'Is everyone on board?',
  photo_url: null,
  at: getTimeFromNow(-5),
  ...fields,
});
