import { selectConflictNotifications } from '../../../src/store/messages/inboxSelectors';
import { reapplyConflict } from '../../../src/store/queue/conflictActions';
import { changeStatus, markNoShow } from '../../../src/store/trips/tripActions';
import { addMinutes } from '../../support/sampleValues';
import {
  editTrip,
  readBooking,
  readConflictReasons,
  readNotifications,
  readTrip,
  setUpOfflineSuite,
  shiftDeviceClock,
} from '../../support/jest/offline/suite';

const { prepareTrip } = setUpOfflineSuite();

const MINUTES_AGO_BY_STATUS = { departed: 50, in_progress: 40, arrived: 10 };

/** Offline, boards the first passenger and runs the whole trip without the second. */
async function queueWholeTrip() {
  const context = await prepareTrip({ departsInMinutes: -60 });
  const { trip, bookings, device } = context;
  device.goOffline();
  for (const [status, minutesAgo] of Object.entries(MINUTES_AGO_BY_STATUS)) {
    const restoreClock = shiftDeviceClock(-minutesAgo);
    await device.dispatch(changeStatus(trip.id, status));
    if (status === 'departed') await device.scan(bookings[0]);
    restoreClock();
  }
  return context;
}

async function readStatusMinutes(operator, trip) {
  const notifications = await readNotifications(operator, trip, 'status_change');
  const entries = notifications
    .filter(({ data }) => data.actor_name !== operator.name)
    .map(({ data }) => [data.status, Math.floor((Date.now() - Date.parse(data.at)) / 60_000)]);
  expect(new Set(entries.map(([status]) => status)).size).toBe(entries.length);
  return Object.fromEntries(entries);
}

const delayArrival = (operator, trip) =>
  editTrip(operator, trip, { arrive_at: addMinutes(trip.arrive_at, 15) });

test('three queued status changes apply with their own times', async () => {
  const { operator, trip, device } = await queueWholeTrip();

  await device.sync();

  expect(await readStatusMinutes(operator, trip)).toEqual(MINUTES_AGO_BY_STATUS);
  expect(device.getConflicts()).toEqual([]);
});

test('a change whose response is lost succeeds on replay, and the next ones follow', async () => {
  const { operator, trip, device } = await queueWholeTrip();
  device.network.setMode('losing_responses');
  await device.restart();

  await device.sync();

  expect(await readStatusMinutes(operator, trip)).toEqual(MINUTES_AGO_BY_STATUS);
  expect(device.getConflicts()).toEqual([]);
});

test('an edit meanwhile gives one conflict, and the scans still upload', async () => {
  const { operator, trip, bookings, device } = await queueWholeTrip();
  await delayArrival(operator, trip);

  await device.sync();

  expect(device.select(selectConflictNotifications)).toMatchObject([
    { title: 'Trip was changed by operations', data: { count: 3 } },
  ]);
  expect((await readBooking(operator, bookings[0])).state).toBe('boarded');
  expect(device.getManifest(trip).trip.status).toBe('scheduled');
});

test('applying the conflict again keeps the original times and the no-shows', async () => {
  const { operator, trip, bookings, device } = await queueWholeTrip();
  await device.dispatch(markNoShow(trip.id, bookings[1]));
  await delayArrival(operator, trip);
  await device.sync();
  await device.restart();

  await device.dispatch(reapplyConflict(device.getConflicts()[0].id));
  await device.sync();

  expect(await readStatusMinutes(operator, trip)).toEqual(MINUTES_AGO_BY_STATUS);
  expect((await readBooking(operator, bookings[1])).state).toBe('no_show');
  expect(device.getConflicts()).toEqual([]);
});

test('applying again skips a step that operations has made meanwhile', async () => {
  const { company, operator, trip, device } = await queueWholeTrip();
  await company.setTripStatus(trip, 'departed');
  await device.sync();

  const queuedCount = await device.dispatch(reapplyConflict(device.getConflicts()[0].id));
  await device.sync();

  expect(queuedCount).toBe(2);
  expect((await readTrip(operator, trip)).status).toBe('arrived');
});

test('a cancellation stands, and operators learn that the bus may be moving', async () => {
  const { company, operator, trip, bookings, device } = await queueWholeTrip();
  await company.setTripStatus(trip, 'cancelled');

  await device.sync();

  expect(device.getConflicts()).toHaveLength(1);
  expect(await device.dispatch(reapplyConflict(device.getConflicts()[0].id))).toBe(0);
  expect((await readTrip(operator, trip)).status).toBe('cancelled');
  expect((await readBooking(operator, bookings[0])).state).toBe('boarded');
  expect(await readConflictReasons(operator, trip)).toEqual(['moved_after_cancellation']);
});

test('online, a stale version is refused at once and the trip reloads', async () => {
  const { operator, trip, device } = await prepareTrip();
  const { version } = await delayArrival(operator, trip);

  const change = device.dispatch(changeStatus(trip.id, 'departed'));

  await expect(change).rejects.toMatchObject({ code: 'version_conflict' });
  await device.network.waitUntilIdle();
  expect(device.getManifest(trip).trip).toMatchObject({ status: 'scheduled', version });
  expect(device.getConflicts()).toEqual([]);
});
