import { createSeed } from '../../seed';
import { startTestServer } from '../../testServer';
import { startHeadlessDevice } from './headlessDevice';

async function listAll(account, path) {
  const items = [];
  let page = null;
  do {
    const cursorQuery = page ? `&cursor=${encodeURIComponent(page.next_cursor)}` : '';
    page = await account.request('GET', `${path}?limit=200${cursorQuery}`);
    items.push(...page.items);
  } while (page.next_cursor);
  return items;
}

/** What the server holds, read as `account`. */
export const readValidations = (account, trip) => listAll(account, `/trips/${trip.id}/validations`);
export const readBooking = (account, booking) => account.request('GET', `/bookings/${booking.id}`);
export const readTrip = (account, trip) => account.request('GET', `/trips/${trip.id}`);

export async function readNotifications(account, trip, kind) {
  const notifications = await listAll(account, '/notifications');
  return notifications.filter((item) => item.trip_id === trip.id && item.kind === kind);
}

export async function readConflictReasons(account, trip) {
  return (await readNotifications(account, trip, 'conflict')).map(({ data }) => data.reason);
}

export async function editTrip(account, trip, changes) {
  const { version } = await readTrip(account, trip);
  return account.request('PATCH', `/trips/${trip.id}`, { version, ...changes });
}

export const cancelBooking = (account, booking) =>
  account.request('PATCH', `/bookings/${booking.id}`, { state: 'cancelled' });

/** Starts one server for the test file, and stops the devices after each test. */
export function setUpOfflineSuite(serverSettings) {
  const devices = [];
  let server;
  let seed;

  beforeAll(async () => {
    server = await startTestServer(serverSettings);
    seed = createSeed(server);
  });
  afterEach(() => {
    devices.splice(0).forEach((device) => device.stop());
    jest.restoreAllMocks();
  });
  afterAll(() => server.stop());

  async function startDevice(account, services) {
    const device = await startHeadlessDevice(server.url, services);
    devices.push(device);
    if (account) await device.signIn(account);
    return device;
  }

  /** A new company with one trip, and its captain's device with that trip cached. */
  async function prepareTrip({ bookingCount = 2, services, ...tripFields } = {}) {
    const company = await seed.createCompany();
    const trip = await company.createTrip(tripFields);
    const bookings = await company.createBookings(trip, bookingCount);
    const device = await startDevice(company.captain, services);
    const { operator, captain } = company;
    return { company, operator, captain, trip, bookings, device };
  }

  return {
    getServer: () => server,
    getAgent: () => seed.getAgent(),
    createCompany: () => seed.createCompany(),
    startDevice,
    prepareTrip,
  };
}

/** Shifts the clock that the app reads. Returns the function that restores it. */
export function shiftDeviceClock(minuteCount) {
  const getRealTime = Date.now;
  const spy = jest
    .spyOn(Date, 'now')
    .mockImplementation(() => getRealTime() + minuteCount * 60_000);
  return () => spy.mockRestore();
}
