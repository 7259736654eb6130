import {
  createErrorResponse,
  failConnection,
  neverRespond,
} from '../../../test/support/jest/fakeApi';
import { buildManifest } from '../../../test/support/jest/records';
import { advanceTime, setUpStoreTests } from '../../../test/support/jest/startStore';
import { selectActions } from '../queue/queueSlice';
import { scanTicket } from './scanning';
import { fetchManifest } from './tripFetching';
import { selectManifest, selectOverlaidTrips } from './tripSelectors';
import { selectTripList } from './tripsSlice';

const { startStoreWithTrip } = setUpStoreTests();

const SCAN_ROUTE = 'POST /trips/:tripId/validations';

const scanSeat = ({ dispatch, trip, bookings }, seat) =>
  dispatch(scanTicket(trip.id, bookings[seat - 1].qr_payload));

async function startOffline() {
  const app = await startStoreWithTrip();
  app.fakeApi.setRoute('POST .*', failConnection);
  app.services.network.setConnected(false);
  return app;
}

function answerScans({ fakeApi, trip }, result, booking) {
  fakeApi.setRoute(SCAN_ROUTE, ({ body }) => ({
    id: body.id,
    result,
    booking,
    trip_revision: trip.revision + 1,
  }));
}

test("the server's result wins when it arrives in time, and nothing stays queued", async () => {
  const app = await startStoreWithTrip();
  answerScans(app, 'cancelled', { ...app.bookings[0], state: 'cancelled' });

  expect(await scanSeat(app, 1)).toMatchObject({ result: 'cancelled', is_offline: false });
  expect(app.select(selectManifest, app.trip.id).bookings[0].state).toBe('cancelled');
  expect(app.select(selectActions)).toEqual([]);
});

test("the device's result shows after one second without an answer", async () => {
  const app = await startStoreWithTrip({ routes: { 'POST .*': neverRespond } });
  const showOutcome = jest.fn();
  scanSeat(app, 1).then(showOutcome);

  await advanceTime(999);
  expect(showOutcome).not.toHaveBeenCalled();
  await advanceTime(1);
  expect(showOutcome).toHaveBeenCalledWith(
    expect.objectContaining({ result: 'valid', is_offline: true }),
  );
});

test('a scan changes nothing on screen while it waits for the server', async () => {
  const app = await startStoreWithTrip({ routes: { 'POST .*': neverRespond } });
  const manifest = app.select(selectManifest, app.trip.id);

  scanSeat(app, 1);
  await advanceTime(500);

  expect(app.select(selectManifest, app.trip.id)).toBe(manifest);
});

test('a scan that cannot be stored is not valid and is not sent', async () => {
  const app = await startStoreWithTrip();
  app.services.storage.multiSet.mockRejectedValueOnce(new Error('Disk full'));

  await expect(scanSeat(app, 1)).rejects.toMatchObject({ code: 'storage_error' });
  expect(app.select(selectManifest, app.trip.id).bookings[0].state).toBe('unchecked');
  expect(app.fakeApi.getRequests('POST .*')).toEqual([]);
});

test("the server's refusal is shown, and nothing stays stored", async () => {
  const refusal = createErrorResponse(422, 'validation_window_closed');
  const app = await startStoreWithTrip({ routes: { [SCAN_ROUTE]: refusal } });

  await expect(scanSeat(app, 1)).rejects.toMatchObject({ code: 'validation_window_closed' });
  expect([...app.services.storage.values.keys()].join()).not.toContain('queue');
});

test('of two simultaneous scans of one ticket, one is valid', async () => {
  const app = await startOffline();
  const outcomes = await Promise.all([scanSeat(app, 1), scanSeat(app, 1)]);
  expect(outcomes.map(({ result }) => result)).toEqual(['valid', 'already_used']);
});

test('an offline scan writes one record, whatever is queued already', async () => {
  const app = await startOffline();
  await scanSeat(app, 1);
  app.services.storage.multiSet.mockClear();

  await scanSeat(app, 2);

  expect(app.services.storage.multiSet.mock.calls.flat(2)).toHaveLength(1);
});

test('a scan changes the identity of its own booking only, also across a refetch', async () => {
  const app = await startOffline();
  await scanSeat(app, 1);
  const before = app.select(selectManifest, app.trip.id).bookings;

  await scanSeat(app, 2);
  await app.dispatch(fetchManifest(app.trip.id));

  const after = app.select(selectManifest, app.trip.id).bookings;
  expect(after.map((booking, index) => booking === before[index])).toEqual([true, false, true]);
});

test('an old manifest that arrives after a boarding leaves the passenger boarded', async () => {
  const app = await startStoreWithTrip();
  answerScans(app, 'valid', { ...app.bookings[0], state: 'boarded' });
  await scanSeat(app, 1);

  app.socket.receive('connect');
  await advanceTime();

  expect(app.fakeApi.getRequests('GET /trips')).toHaveLength(2);
  expect(app.select(selectManifest, app.trip.id).bookings[0].state).toBe('boarded');
  expect(app.select(selectTripList)[0].validated_count).toBe(1);
});

test('a pending scan that the manifest already includes counts once', async () => {
  const app = await startOffline();
  const { id } = await scanSeat(app, 1);
  const boarded = { ...app.bookings[0], state: 'boarded', validation_id: id };
  const manifest = buildManifest({ ...app.trip, revision: app.trip.revision + 1 }, [boarded]);
  app.fakeApi.setRoute('GET /trips/:tripId/manifest', manifest);

  await app.dispatch(fetchManifest(app.trip.id));

  expect(app.select(selectOverlaidTrips, app.select(selectTripList))[0].validated_count).toBe(1);
});
