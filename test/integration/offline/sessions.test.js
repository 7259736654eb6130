import { io } from 'socket.io-client';

import { api } from '../../../src/store/api';
import { subscribeToPush } from '../../../src/store/liveUpdates';
import { selectActions } from '../../../src/store/queue/queueSlice';
import {
  selectAccessToken,
  selectEndReason,
  selectSessionStatus,
} from '../../../src/store/session/sessionSlice';
import { selectTripList } from '../../../src/store/trips/tripsSlice';
import { requestJson } from '../../support/apiClient';
import { waitUntil } from '../../support/jest/offline/headlessDevice';
import { readBooking, readValidations, setUpOfflineSuite } from '../../support/jest/offline/suite';

const { prepareTrip, getAgent, getServer } = setUpOfflineSuite({ ACCESS_TOKEN_SECONDS: '4' });

function waitForTokenExpiry(device) {
  const token = device.select(selectAccessToken);
  const { exp } = JSON.parse(Buffer.from(token.split('.')[1], 'base64url'));
  return waitUntil(() => Date.now() > exp * 1_000);
}

async function revokeSession({ services }) {
  const { refresh_token } = JSON.parse(await services.secureStorage.getItem('waybill.session'));
  await requestJson(getServer().url, 'POST', '/auth/logout', { body: { refresh_token } });
}

async function waitForSignOut(device) {
  device.network.setMode('online');
  device.services.appState.setActive(true);
  await waitUntil(() => device.select(selectSessionStatus) === 'signed_out');
}

test("an ended session's 30 scans wait, unseen, until their owner signs in again", async () => {
  const { company, operator, captain, trip, bookings, device } = await prepareTrip({
    bookingCount: 30,
  });
  device.goOffline();
  for (const booking of bookings) await device.scan(booking);
  await revokeSession(device);
  await waitForSignOut(device);
  expect(device.select(selectEndReason)).toBe('session_ended');

  await device.signIn(await company.createAccount());
  await device.sync();
  expect([device.select(selectActions), device.select(selectTripList)]).toEqual([[], []]);
  expect(await readValidations(operator, trip)).toEqual([]);

  await revokeSession(device);
  await waitForSignOut(device);
  await device.signIn(captain);
  await device.sync();
  expect(await readValidations(operator, trip)).toHaveLength(30);
});

test('the session survives five expired requests and the loss of the refresh response', async () => {
  const { trip, device } = await prepareTrip();
  await waitForTokenExpiry(device);
  let refreshCount = 0;
  device.network.setMode((request) => {
    if (request !== 'POST /auth/refresh') return 'online';
    refreshCount += 1;
    return refreshCount === 1 ? 'losing_responses' : 'online';
  });
  const listValidations = (limit) =>
    device.dispatch(api.endpoints.listValidations.initiate({ tripId: trip.id, limit }));

  await Promise.all([1, 2, 3, 4, 5].map(listValidations));
  const { data } = await listValidations(6);

  expect(data).toMatchObject({ items: [] });
  expect(device.select(selectSessionStatus)).toBe('signed_in');
  expect(refreshCount).toBeGreaterThanOrEqual(2);
});

test('the app starts offline with an expired token, and uploads later', async () => {
  const { operator, bookings, device } = await prepareTrip();
  device.goOffline();
  await waitForTokenExpiry(device);
  await device.restart();

  await device.scan(bookings[0]);
  await device.sync();

  expect((await readBooking(operator, bookings[0])).state).toBe('boarded');
});

test('an unreadable keychain leads to Sign in and keeps the queue', async () => {
  const { operator, captain, bookings, device } = await prepareTrip();
  device.goOffline();
  await device.scan(bookings[0]);
  device.services.secureStorage.getItem.mockRejectedValueOnce(new Error('Could not decrypt'));

  await device.restart();
  expect(device.select(selectSessionStatus)).toBe('signed_out');
  device.network.setMode('online');
  await device.signIn(captain);
  await device.sync();

  expect((await readBooking(operator, bookings[0])).state).toBe('boarded');
});

describe('with a socket', () => {
  async function prepareLiveTrip() {
    let socket;
    const openSocket = (url, options) => (socket = io(url, options));
    const context = await prepareTrip({ services: { openSocket } });
    await waitUntil(() => socket.connected);
    return { ...context, socket };
  }

  test('after the token expires and the server restarts, events arrive again', async () => {
    const { operator, trip, device, socket } = await prepareLiveTrip();
    const notifications = [];
    device.dispatch(subscribeToPush((notification) => notifications.push(notification)));
    device.goOffline();
    await waitForTokenExpiry(device);
    await waitUntil(() => !socket.connected);
    await getServer().restart();

    device.network.setMode('online');
    // An instruction can fall between two of these short sessions, so it is sent until one arrives.
    await waitUntil(async () => {
      if (!socket.connected) return false;
      await operator.request('POST', '/instructions', { trip_id: trip.id, text: 'Use bay 6' });
      return notifications.length > 0;
    });

    expect(notifications[0]).toMatchObject({ kind: 'instruction', trip_id: trip.id });
  });

  test('a suspension signs the device out without a request of the user', async () => {
    const { captain, device } = await prepareLiveTrip();

    await (await getAgent()).request('PATCH', `/accounts/${captain.id}`, { status: 'suspended' });
    await waitUntil(() => device.select(selectSessionStatus) === 'signed_out');

    expect(device.select(selectEndReason)).toBe('account_suspended');
  });
});
