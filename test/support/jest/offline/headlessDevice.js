import { createAppStore, startApp } from '../../../../src/store';
import { api } from '../../../../src/store/api';
import { retryNow } from '../../../../src/store/connection/connectionMonitor';
import { selectConflicts, selectPendingActions } from '../../../../src/store/queue/queueSelectors';
import { signIn } from '../../../../src/store/session/accountActions';
import { selectSessionStatus } from '../../../../src/store/session/sessionSlice';
import { scanTicket } from '../../../../src/store/trips/scanning';
import { selectManifest } from '../../../../src/store/trips/tripSelectors';
import { neverRespond } from '../fakeApi';
import { createFakeServices } from '../fakeServices';
import { createFakeSocket } from '../fakeSocket';
import { createFaultyNetwork } from './faultyNetwork';

const WAIT_TIMEOUT_MS = 30_000;

export async function waitUntil(isDone) {
  const deadline = performance.now() + WAIT_TIMEOUT_MS;
  while (!(await isDone())) {
    if (performance.now() > deadline) throw new Error(`Timed out waiting for ${isDone}`);
    await new Promise((resolve) => setTimeout(resolve, 5));
  }
}

/** Runs the app until `kill`, after which none of its calls reaches storage or the network. */
function startProcess(services) {
  let isAlive = true;
  const guard =
    (call) =>
    (...args) =>
      isAlive ? call(...args) : neverRespond();
  const guardStorage = (storage) => new Proxy(storage, { get: (_, name) => guard(storage[name]) });

  const store = createAppStore({
    ...services,
    fetch: (url, init) =>
      isAlive ? services.fetch(url, init) : Promise.reject(new Error('Killed')),
    storage: guardStorage(services.storage),
    secureStorage: guardStorage(services.secureStorage),
  });
  const stopApp = store.dispatch(startApp());
  return {
    store,
    kill() {
      isAlive = false;
      stopApp();
      store.dispatch(api.util.resetApiState());
    },
  };
}

/**
 * The app without its screens: the real store and queue against the server at `apiUrl`. It has no
 * socket unless `services` holds `openSocket`.
 */
export async function startHeadlessDevice(apiUrl, serviceOverrides) {
  const network = createFaultyNetwork();
  const services = createFakeServices({
    apiUrl,
    fetch: network.fetch,
    openSocket: createFakeSocket,
    ...serviceOverrides,
  });
  let appProcess;

  const select = (selector, ...args) => selector(appProcess.store.getState(), ...args);
  const dispatch = (action) => appProcess.store.dispatch(action);
  const getManifest = (trip) => select(selectManifest, trip.id);

  async function restart() {
    appProcess?.kill();
    appProcess = startProcess(services);
    await waitUntil(() => select(selectSessionStatus) !== 'restoring');
    await network.waitUntilIdle();
  }

  /** Restores the connection and resolves once the queue is uploaded and the cache is current. */
  async function sync() {
    network.setMode('online');
    await network.waitUntilIdle();
    await dispatch(retryNow());
    await waitUntil(() => select(selectPendingActions).length === 0);
    await network.waitUntilIdle();
  }

  await restart();
  return {
    services,
    network,
    select,
    dispatch,
    restart,
    sync,
    stop: () => appProcess.kill(),
    getManifest,
    getBooking: ({ id, trip_id }) =>
      getManifest({ id: trip_id }).bookings.find((booking) => booking.id === id),
    getConflicts: () => select(selectConflicts),
    scan: (booking, trip = { id: booking.trip_id }) =>
      dispatch(scanTicket(trip.id, booking.qr_payload)),

    async signIn({ email, password }) {
      await dispatch(signIn({ email, password }));
      await network.waitUntilIdle();
    },

    goOffline() {
      network.setMode('offline');
      services.network.setConnected(false);
    },
  };
}
