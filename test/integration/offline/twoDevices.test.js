import * as fc from 'fast-check';

import { scanTicket } from '../../../src/store/trips/scanning';
import { addNote, undoBoarding } from '../../../src/store/trips/tripActions';
import { checkInvariants } from '../../support/jest/offline/scanInvariants';
import { cancelBooking, editTrip, setUpOfflineSuite } from '../../support/jest/offline/suite';

const SEQUENCE_COUNT = Number(process.env.SEQUENCE_COUNT ?? 8);
const SEED = Number(process.env.SEQUENCE_SEED ?? 20_270_110);
const SEQUENCES_PER_COMPANY = 20;
const FIRST_BOOKING_COUNT = 3;
const TIMEOUT_PER_SEQUENCE_MS = 15_000;

const suite = setUpOfflineSuite();

const EXPECTED_REFUSALS = ['validation_window_closed', 'trip_closed'];

function ignoreExpectedRefusal(error) {
  if (!EXPECTED_REFUSALS.includes(error.code ?? error.body?.code)) throw error;
}

async function scan(run, device, text) {
  const outcome = await device.dispatch(scanTicket(run.trip.id, text)).catch(ignoreExpectedRefusal);
  if (outcome) run.shownOutcomes.push(outcome);
}

const getBookingStates = (device, trip) =>
  device.getManifest(trip).bookings.map(({ state }) => state);

/** Each step receives the run, and the `device`, `booking` and network `mode` drawn for it. */
const STEPS = {
  scanTicket: (run, { device, booking }) => scan(run, device, booking.qr_payload),
  scanOtherText: (run, { device }) => scan(run, device, 'hello'),
  scanOnBothDevices: (run, { booking }) =>
    Promise.all(run.devices.map((device) => scan(run, device, booking.qr_payload))),

  async undoBoarding(run, { device, booking }) {
    const shownBooking = device.getBooking(booking);
    if (shownBooking?.state !== 'boarded') return;
    await device.dispatch(undoBoarding(run.trip.id, shownBooking));
    run.undoneScanIds.add(shownBooking.validation_id);
  },

  async addNote(run, { device }) {
    if (run.isTripCancelled) return;
    const text = `Note ${run.noteTexts.length}`;
    await device.dispatch(addNote(run.trip.id, { category: 'other', text }));
    run.noteTexts.push(text);
  },

  async createBooking(run) {
    if (!run.isTripCancelled) run.bookings.push(await run.company.createBooking(run.trip));
  },
  cancelBooking: (run, { booking }) =>
    cancelBooking(run.company.operator, booking).catch(ignoreExpectedRefusal),
  async cancelTrip(run) {
    if (!run.isTripCancelled) await run.company.setTripStatus(run.trip, 'cancelled');
    run.isTripCancelled = true;
  },

  breakNetwork: (_run, { device, mode }) => device.network.setMode(mode),
  deliverDelayedRequests: (_run, { device }) => device.network.deliverDelayedRequests(),
  sync: (_run, { device }) => device.sync(),

  /** Uploads once more without waiting for success, so that the fault hits the batch too. */
  retryWithFault(_run, { device, mode }) {
    device.network.setMode((request) => (request.startsWith('GET') ? 'online' : mode));
    device.services.appState.setActive(true);
  },

  async restart({ trip, isTripCancelled }, { device, mode }) {
    // A cancelled trip leaves the cache, so a restart would leave nothing to scan.
    if (isTripCancelled) return;
    device.network.setMode('offline');
    await device.network.waitUntilIdle();
    const statesBefore = getBookingStates(device, trip);
    await device.restart();
    expect(getBookingStates(device, trip)).toEqual(statesBefore);
    device.network.setMode(mode);
  },
};

const STEP_WEIGHTS = {
  scanTicket: 30,
  scanOtherText: 2,
  scanOnBothDevices: 5,
  undoBoarding: 14,
  addNote: 3,
  createBooking: 4,
  cancelBooking: 4,
  cancelTrip: 1,
  breakNetwork: 14,
  deliverDelayedRequests: 4,
  sync: 9,
  retryWithFault: 6,
  restart: 7,
};

const stepArbitrary = fc.record({
  name: fc.oneof(
    ...Object.entries(STEP_WEIGHTS).map(([name, weight]) => ({
      arbitrary: fc.constant(name),
      weight,
    })),
  ),
  deviceIndex: fc.nat(1),
  bookingIndex: fc.nat(11),
  mode: fc.constantFrom('offline', 'losing_responses', 'delaying'),
});

async function createWorld() {
  const company = await suite.createCompany();
  const [bus, route] = [await company.createBus(), await company.createRoute()];
  const devices = [
    await suite.startDevice(company.captain),
    await suite.startDevice(company.captain),
  ];
  return { company, bus, route, devices };
}

async function runSequence({ company, bus, route, devices }, steps) {
  const trip = await company.createTrip({ bus, route });
  const run = {
    company,
    devices,
    trip,
    bookings: await company.createBookings(trip, FIRST_BOOKING_COUNT),
    isTripCancelled: false,
    shownOutcomes: [],
    undoneScanIds: new Set(),
    noteTexts: [],
  };
  for (const device of devices) await device.sync();

  for (const { name, deviceIndex, bookingIndex, mode } of steps) {
    const booking = run.bookings[bookingIndex % run.bookings.length];
    await STEPS[name](run, { device: devices[deviceIndex], booking, mode });
    for (const device of devices) await device.network.waitUntilIdle();
  }

  for (const device of devices) await device.sync();
  for (const device of devices) await device.network.deliverDelayedRequests();
  await checkInvariants(run);
  // Unassigned, the trip leaves the devices, which the next sequence uses again.
  if (!run.isTripCancelled) await editTrip(company.operator, trip, { captain_id: null });
}

test(
  'two devices lose no action and apply none twice, whatever the network does',
  async () => {
    let world;
    let sequenceIndex = 0;
    const sequenceArbitrary = fc.array(stepArbitrary, { minLength: 12, maxLength: 30 });
    await fc.assert(
      fc.asyncProperty(sequenceArbitrary, async (steps) => {
        if (sequenceIndex % SEQUENCES_PER_COMPANY === 0) {
          world?.devices.forEach((device) => device.stop());
          world = await createWorld();
        }
        sequenceIndex += 1;
        await runSequence(world, steps);
      }),
      { seed: SEED, numRuns: SEQUENCE_COUNT, endOnFailure: true },
    );
  },
  SEQUENCE_COUNT * TIMEOUT_PER_SEQUENCE_MS,
);
