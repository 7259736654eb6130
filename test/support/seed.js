import { randomInt } from 'node:crypto';

import { createAccountClient, requestJson } from './apiClient';
import { addMinutes, getPassengerName, ROUTE_NAME, ROUTE_STOPS } from './sampleValues';

export const PASSWORD = 'correct horse battery';

const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
const DEFAULT_NAMES = { captain: 'Arjun Das', operator: 'Priya Sharma', agent: 'Nadia Rahman' };
const STATUS_SEQUENCE = ['departed', 'in_progress', 'arrived'];

export const createCode = (length = 8) =>
  Array.from({ length }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');

const createEmail = (name) =>
  `${name.match(/[a-z]+/i)?.[0] ?? 'user'}.${createCode(5)}@example.com`.toLowerCase();

/** Adds `password` and `request(method, path, body)` to an account. */
function addCredentials(server, account) {
  const credentials = { ...account, password: PASSWORD };
  return { ...credentials, request: createAccountClient(server.url, credentials) };
}

/** Builds records through the real API. Each company is new, so tests can share a server. */
export function createSeed(server) {
  let agentPromise;

  async function createAgent() {
    const name = DEFAULT_NAMES.agent;
    const email = createEmail(name);
    await server.runFlask('create-agent', '--name', name, '--email', email, '--password', PASSWORD);
    const agent = addCredentials(server, { email });
    return { ...agent, ...(await agent.request('GET', '/me')) };
  }

  /** The server's one agent, made with `flask create-agent` on first use. */
  const getAgent = () => (agentPromise ??= createAgent());

  /** Resolves to a company with an approved `operator` and `captain`, and its record builders. */
  async function createCompany({ name = 'Eastern Star Travels', code = createCode(6) } = {}) {
    const agent = await getAgent();
    const company = await agent.request('POST', '/companies', { name, code });

    async function createAccount({ role = 'captain', status = 'approved', ...fields } = {}) {
      const accountName = fields.name ?? DEFAULT_NAMES[role];
      const email = fields.email ?? createEmail(accountName);
      let { account } = await requestJson(server.url, 'POST', '/auth/register', {
        body: { name: accountName, email, password: PASSWORD, role, company_code: code },
      });
      const statusChanges = { pending: [], suspended: ['approved', 'suspended'] }[status];
      for (const nextStatus of statusChanges ?? [status]) {
        account = await agent.request('PATCH', `/accounts/${account.id}`, { status: nextStatus });
      }
      return addCredentials(server, account);
    }

    const operator = await createAccount({ role: 'operator' });
    const captain = await createAccount({ role: 'captain' });
    return { ...company, operator, captain, createAccount, ...createBuilders(operator, captain) };
  }

  return { getAgent, createCompany };
}

/** In each builder, `fields` are the API's own and replace the defaults. */
function createBuilders({ request }, defaultCaptain) {
  const lastSeatsByTripId = new Map();

  function createBus(fields) {
    const plate = `WB 19 K ${randomInt(1000, 10_000)}`;
    return request('POST', '/buses', { plate, model: 'Volvo 9600', seats: 40, ...fields });
  }

  function createRoute(fields) {
    return request('POST', '/routes', { name: ROUTE_NAME, stops: ROUTE_STOPS, ...fields });
  }

  /** Moves a trip forward to `status` as the operator, or cancels it. */
  async function setTripStatus(trip, status, cancelReason = 'Road closed') {
    const path = `/trips/${trip.id}`;
    let current = await request('GET', path);
    if (status === 'cancelled') {
      const { version } = current;
      return request('PATCH', path, { version, status, cancel_reason: cancelReason });
    }
    while (current.status !== status) {
      const nextStatus = STATUS_SEQUENCE[STATUS_SEQUENCE.indexOf(current.status) + 1];
      current = await request('PATCH', path, { version: current.version, status: nextStatus });
    }
    return current;
  }

  /** Without `bus` or `route` it creates one. `captain: null` leaves the trip unassigned. */
  async function createTrip({
    bus,
    route,
    captain = defaultCaptain,
    departsInMinutes = 30,
    ...fields
  } = {}) {
    const tripRoute = route ?? (await createRoute());
    const departAt = fields.depart_at ?? addMinutes(Date.now(), departsInMinutes);
    return request('POST', '/trips', {
      route_id: tripRoute.id,
      bus_id: (bus ?? (await createBus())).id,
      captain_id: captain?.id ?? null,
      depart_at: departAt,
      arrive_at: addMinutes(departAt, tripRoute.stops.at(-1).offset_min),
      accept_overlap: true,
      ...fields,
    });
  }

  /** Takes the seat after the highest one so far, from the first stop to the last. */
  function createBooking(trip, fields) {
    const lastSeat = lastSeatsByTripId.get(trip.id) ?? 0;
    const seat = fields?.seat ?? lastSeat + 1;
    lastSeatsByTripId.set(trip.id, Math.max(seat, lastSeat));
    return request('POST', '/bookings', {
      trip_id: trip.id,
      booking_code: createCode(),
      passenger_name: getPassengerName(seat),
      seat,
      board_stop_id: trip.stops[0].id,
      alight_stop_id: trip.stops.at(-1).id,
      ticket_count: 1,
      ...fields,
    });
  }

  async function createBookings(trip, count) {
    const bookings = [];
    while (bookings.length < count) bookings.push(await createBooking(trip));
    return bookings;
  }

  function boardBooking(booking) {
    const body = { id: crypto.randomUUID(), scanned_value: booking.qr_payload };
    return request('POST', `/trips/${booking.trip_id}/validations`, body);
  }

  return {
    createBus,
    createRoute,
    createTrip,
    setTripStatus,
    createBooking,
    createBookings,
    boardBooking,
  };
}
