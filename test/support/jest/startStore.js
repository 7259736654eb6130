import { createAppStore, startApp } from '../../../src/store';
import { api } from '../../../src/store/api';
import { createFakeBackend } from './fakeBackend';
import { buildBooking, buildManifest, buildPage, buildTrip } from './records';

export const advanceTime = (milliseconds = 0) => jest.advanceTimersByTimeAsync(milliseconds);

/** Gives each test of the file fake timers and `startStore`, which runs the app without screens. */
export function setUpStoreTests() {
  const cleanUps = [];
  beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
  afterEach(() => {
    cleanUps.splice(0).forEach((cleanUp) => cleanUp());
    jest.useRealTimers();
  });

  /** `options` are those of `createFakeBackend`. */
  async function startStore(options) {
    const backend = await createFakeBackend(options);
    const { dispatch, getState } = createAppStore(backend.services);
    cleanUps.push(dispatch(startApp()), () => dispatch(api.util.resetApiState()));
    await advanceTime();
    return { ...backend, dispatch, select: (selector, ...args) => selector(getState(), ...args) };
  }

  /** Starts a captain's store with one cached trip of three bookings. */
  async function startStoreWithTrip({ routes, ...options } = {}) {
    const trip = buildTrip();
    const bookings = [1, 2, 3].map((seat) => buildBooking(trip, { seat }));
    const manifest = buildManifest(trip, bookings);
    const tripRoutes = {
      'GET /trips': buildPage([manifest.trip]),
      'GET /trips/:tripId/manifest': manifest,
    };
    const app = await startStore({ ...options, routes: { ...tripRoutes, ...routes } });
    return { ...app, trip: manifest.trip, bookings };
  }

  return { startStore, startStoreWithTrip };
}
