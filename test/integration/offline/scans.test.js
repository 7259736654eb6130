import { selectIsOffline } from '../../../src/store/connection/connectionSlice';
import { selectPendingActions } from '../../../src/store/queue/queueSelectors';
import { scanTicket } from '../../../src/store/trips/scanning';
import { markNoShow, undoBoarding } from '../../../src/store/trips/tripActions';
import { waitUntil } from '../../support/jest/offline/headlessDevice';
import {
  cancelBooking,
  editTrip,
  readBooking,
  readConflictReasons,
  readNotifications,
  readValidations,
  setUpOfflineSuite,
  shiftDeviceClock,
} from '../../support/jest/offline/suite';

const { prepareTrip, startDevice } = setUpOfflineSuite();

const getMinutesAgo = (time) => Math.round((Date.now() - Date.parse(time)) / 60_000);

test.each(['online', 'offline'])('each ticket state gives the same result %s', async (mode) => {
  const { company, operator, trip, bookings, device } = await prepareTrip({ bookingCount: 4 });
  const [unchecked, boarded, cancelled, noShow] = bookings;
  const otherTrip = await company.createTrip({ departsInMinutes: 24 * 60 });
  const otherBooking = await company.createBooking(otherTrip);
  await company.boardBooking(boarded);
  await cancelBooking(operator, cancelled);
  await company.setTripStatus(trip, 'departed');
  await operator.request('POST', `/bookings/${noShow.id}/no-show`, {});
  await device.sync();
  if (mode === 'offline') device.goOffline();

  const outcomes = [];
  for (const booking of [unchecked, boarded, cancelled, noShow, otherBooking]) {
    outcomes.push(await device.scan(booking, trip));
  }
  outcomes.push(await device.dispatch(scanTicket(trip.id, 'hello')));

  expect(outcomes).toMatchObject([
    { result: 'valid', booking: { seat: 1 } },
    {
      result: 'already_used',
      first_scanned_at: (await readBooking(operator, boarded)).validated_at,
    },
    { result: 'cancelled' },
    { result: 'valid' },
    { result: 'wrong_trip', booking: null, booking_trip_depart_at: otherTrip.depart_at },
    { result: 'unknown', booking: null },
  ]);
});

test('with requests hanging, only the first scan waits for the server', async () => {
  const { operator, trip, bookings, device } = await prepareTrip();
  device.network.setMode('hanging');

  const outcomes = [await device.scan(bookings[0]), await device.scan(bookings[1])];

  expect(outcomes).toMatchObject(Array(2).fill({ result: 'valid', is_offline: true }));
  expect(device.network.requests.filter((request) => /validations$/.test(request))).toHaveLength(1);
  await device.sync();
  expect(await readValidations(operator, trip)).toHaveLength(2);
});

test('the queue uploads although the device reports no network', async () => {
  const { operator, bookings, device } = await prepareTrip();
  device.services.network.setConnected(false);

  await device.scan(bookings[0]);
  await waitUntil(() => device.select(selectPendingActions).length === 0);

  expect(device.select(selectIsOffline)).toBe(false);
  expect((await readBooking(operator, bookings[0])).state).toBe('boarded');
});

test('a scan whose response is lost gives one valid row and no conflict', async () => {
  const { operator, captain, trip, bookings, device } = await prepareTrip();
  device.network.setMode('losing_responses');

  const { id } = await device.scan(bookings[0]);
  await device.sync();

  expect(await readValidations(operator, trip)).toMatchObject([{ id, result: 'valid' }]);
  expect(await readConflictReasons(captain, trip)).toEqual([]);
});

test('a scan survives a kill: the ticket is already used, and the scan uploads', async () => {
  const { operator, bookings, device } = await prepareTrip();
  device.goOffline();
  const firstScan = await device.scan(bookings[0]);

  await device.restart();

  expect((await device.scan(bookings[0])).result).toBe('already_used');
  await device.sync();
  expect((await readBooking(operator, bookings[0])).validation_id).toBe(firstScan.id);
});

test('of two phones that board one ticket offline, the first to upload wins', async () => {
  const { operator, captain, trip, bookings, device } = await prepareTrip();
  const otherDevice = await startDevice(captain);
  device.goOffline();
  otherDevice.goOffline();
  await device.scan(bookings[0]);
  const winningScan = await otherDevice.scan(bookings[0]);

  await otherDevice.sync();
  await device.sync();

  expect(device.getBooking(bookings[0]).validation_id).toBe(winningScan.id);
  expect(await readValidations(operator, trip)).toHaveLength(2);
  expect(await readConflictReasons(captain, trip)).toEqual(['boarded_but_rejected']);
  expect([device.getConflicts().length, otherDevice.getConflicts().length]).toEqual([1, 0]);
});

test('a cancelled and resold seat stays cancelled, and both sides get the conflict', async () => {
  const { company, operator, captain, trip, bookings, device } = await prepareTrip();
  device.goOffline();
  await cancelBooking(operator, bookings[0]);
  await company.createBooking(trip, { seat: 1, passenger_name: 'New Buyer' });

  expect((await device.scan(bookings[0])).result).toBe('valid');
  await device.sync();

  expect(device.getBooking(bookings[0]).state).toBe('cancelled');
  for (const account of [captain, operator]) {
    expect(await readNotifications(account, trip, 'conflict')).toMatchObject([
      { data: { passenger_name: bookings[0].passenger_name, seat: 1 } },
    ]);
  }
});

test('a booking newer than the cache is refused offline, then reported as valid', async () => {
  const { company, captain, trip, device } = await prepareTrip();
  const { savedAt } = device.getManifest(trip);
  device.goOffline();
  const booking = await company.createBooking(trip);

  expect(await device.scan(booking)).toMatchObject({ result: 'unknown', saved_at: savedAt });
  await device.sync();

  expect(device.getBooking(booking).state).toBe('unchecked');
  expect(await readConflictReasons(captain, trip)).toEqual(['rejected_but_valid']);
});

test('a scan uploaded seven hours later, after arrival, keeps its own time', async () => {
  const { company, operator, trip, bookings, device } = await prepareTrip({
    departsInMinutes: -7 * 60,
  });
  device.goOffline();
  const restoreClock = shiftDeviceClock(-7 * 60);
  await device.scan(bookings[0]);
  restoreClock();
  await company.setTripStatus(trip, 'arrived');

  await device.sync();

  expect(getMinutesAgo((await readBooking(operator, bookings[0])).validated_at)).toBe(7 * 60);
});

test.each([180, -180])('a clock %i minutes off changes no window or time', async (minuteCount) => {
  const { company, operator, bookings, device } = await prepareTrip();
  const laterTrip = await company.createTrip({ departsInMinutes: 150 });
  const restoreClock = shiftDeviceClock(minuteCount);
  await device.sync();
  device.goOffline();
  await device.restart();

  await device.scan(bookings[0]);
  await expect(device.scan(bookings[1], laterTrip)).rejects.toMatchObject({
    code: 'validation_window_not_open',
  });
  await device.sync();

  restoreClock();
  expect(getMinutesAgo((await readBooking(operator, bookings[0])).validated_at)).toBe(0);
});

test('a queued no-show that arrives after a boarding leaves the passenger boarded', async () => {
  const { company, trip, bookings, device } = await prepareTrip();
  await company.setTripStatus(trip, 'departed');
  await device.sync();
  device.goOffline();
  await device.dispatch(markNoShow(trip.id, bookings[0]));
  await company.boardBooking(bookings[0]);

  await device.sync();

  expect(device.getBooking(bookings[0]).state).toBe('boarded');
});

test('a scan, its undo and a second scan apply in order', async () => {
  const { operator, trip, bookings, device } = await prepareTrip();
  device.goOffline();
  await device.scan(bookings[0]);
  await device.dispatch(undoBoarding(trip.id, device.getBooking(bookings[0])));
  const secondScan = await device.scan(bookings[0]);

  await device.sync();

  expect((await readBooking(operator, bookings[0])).validation_id).toBe(secondScan.id);
  expect(device.getConflicts()).toEqual([]);
});

test('a reassigned captain uploads the scans, gets one conflict and loses the trip', async () => {
  const { company, operator, captain, trip, bookings, device } = await prepareTrip();
  device.goOffline();
  await editTrip(operator, trip, { captain_id: (await company.createAccount()).id });
  for (const booking of bookings) await device.scan(booking);

  await device.sync();

  expect(await readValidations(operator, trip)).toHaveLength(2);
  expect(await readConflictReasons(captain, trip)).toEqual(['scanned_after_reassignment']);
  expect(device.getConflicts()).toHaveLength(1);
  expect(device.getManifest(trip)).toBeUndefined();
});

test('a full batch of the longest unreadable scans fits one request', async () => {
  const { operator, trip, device } = await prepareTrip({ bookingCount: 0 });
  device.goOffline();
  for (let index = 0; index < 501; index += 1) {
    await device.dispatch(scanTicket(trip.id, '\0'.repeat(3_000)));
  }

  await device.sync();

  expect(await readValidations(operator, trip)).toHaveLength(501);
});
