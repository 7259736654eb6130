import { act, screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../../test/support/jest/fakeApi';
import {
  buildBooking,
  buildManifest,
  buildPage,
  buildTrip,
} from '../../../test/support/jest/records';
import { renderComponent, renderScreen } from '../../../test/support/jest/render';
import { goOffline, pressButton } from '../../../test/support/jest/steps';
import { scanTicket } from '../../store/trips/scanning';
import { changeStatus } from '../../store/trips/tripActions';
import { OfflineBanner } from './OfflineBanner';
import SyncScreen from './SyncScreen';

const trip = buildTrip();
const booking = buildBooking(trip, { seat: 7 });
const routes = {
  'GET /health': {},
  'GET /trips': buildPage([trip]),
  'GET /trips/:tripId/manifest': buildManifest(trip, [booking]),
};

async function queueOffline(app, action) {
  await act(async () => {});
  goOffline(app);
  await act(() => app.store.dispatch(action));
  return app;
}

async function retryWith({ fakeApi }, uploadRoutes) {
  for (const [route, responder] of Object.entries({ ...routes, ...uploadRoutes })) {
    fakeApi.setRoute(route, responder);
  }
  await pressButton('Retry now');
}

const renderQueuedScan = async () =>
  queueOffline(await renderScreen(SyncScreen, { routes }), scanTicket(trip.id, booking.qr_payload));

function answerBatch(outcome) {
  const answer = { result: 'valid', trip_revision: 9, ...outcome };
  return { 'POST /trips/:tripId/validations/batch': { items: [{ outcome: answer }] } };
}

async function renderRefusedDeparture() {
  const app = await renderScreen(SyncScreen, { routes });
  await queueOffline(app, changeStatus(trip.id, 'departed'));
  await retryWith(app, {
    'PATCH /trips/:tripId': createErrorResponse(409, 'version_conflict'),
    'GET /trips/:tripId/manifest': buildManifest({ ...trip, version: 5, revision: 9 }),
  });
  await screen.findByText('Trip was changed by operations');
  return app;
}

test('says so when nothing waits', async () => {
  await renderScreen(SyncScreen);
  expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
});

test('lists a waiting scan, and says when a retry finds no connection', async () => {
  await renderQueuedScan();
  expect(screen.getByText('Boarded · seat 7')).toBeOnTheScreen();

  await pressButton('Retry now');

  expect(await screen.findByText(/^Still offline/)).toBeOnTheScreen();
});

test('Retry now uploads the scan, which moves to Synced', async () => {
  await retryWith(await renderQueuedScan(), answerBatch());
  expect(await screen.findByText('Last 24 hours')).toBeOnTheScreen();
  expect(screen.queryByText('Waiting to upload')).toBeNull();
});

test('a scan conflict names the seat and the passenger until it is dismissed', async () => {
  const outcome = { result: 'cancelled', conflict_reason: 'boarded_but_rejected' };
  await retryWith(await renderQueuedScan(), answerBatch(outcome));
  expect(await screen.findByText('Check seat 7')).toBeOnTheScreen();
  expect(screen.getByText(new RegExp(booking.passenger_name))).toBeOnTheScreen();

  await pressButton('Dismiss');

  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
});

test('a refused status change is applied again with its time and the new version', async () => {
  const { fakeApi } = await renderRefusedDeparture();
  fakeApi.setRoute('PATCH /trips/:tripId', { ...trip, status: 'departed', revision: 10 });

  await pressButton('Apply 1 change again');

  await screen.findByText('Last 24 hours');
  const bodies = fakeApi.getRequests('PATCH /trips/:tripId').map(({ body }) => body);
  expect(bodies.at(-1)).toEqual({ ...bodies[0], version: 5 });
});

test('dismissing what was not saved asks first', async () => {
  await renderRefusedDeparture();

  await pressButton('Dismiss');
  await pressButton('Delete');

  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
});

test('the banner shows only offline, counts the waiting scans and can be pressed', async () => {
  const handlePress = jest.fn();
  const app = await renderComponent(<OfflineBanner onPress={handlePress} />, { routes });
  expect(screen.queryByTestId('offline-banner')).toBeNull();

  await queueOffline(app, scanTicket(trip.id, booking.qr_payload));
  await pressButton(/Offline · 1 scan waiting to upload/);

  expect(handlePress).toHaveBeenCalledTimes(1);
});
