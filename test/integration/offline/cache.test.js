import { selectCachedInbox } from '../../../src/store/messages/inboxSlice';
import { selectPendingActions } from '../../../src/store/queue/queueSelectors';
import { signOut } from '../../../src/store/session/accountActions';
import { selectCacheTimes } from '../../../src/store/trips/offlineCache';
import { changeStatus } from '../../../src/store/trips/tripActions';
import { selectTripList } from '../../../src/store/trips/tripsSlice';
import { editTrip, setUpOfflineSuite } from '../../support/jest/offline/suite';

const { prepareTrip } = setUpOfflineSuite();

const getStoredText = (device) => [...device.services.storage.values.values()].join();

function failStorageReads({ services: { storage } }, keyPart) {
  storage.getItem.mockImplementation(async (key) => {
    if (key.includes(keyPart)) throw new Error('Row too big to fit into CursorWindow');
    return storage.values.get(key) ?? null;
  });
}

function failStorageWrites({ services: { storage } }) {
  const write = storage.multiSet.getMockImplementation();
  storage.multiSet.mockRejectedValue(new Error('Disk full'));
  return () => storage.multiSet.mockImplementation(write);
}

async function restartOffline(device) {
  device.goOffline();
  await device.restart();
}

test('an offline start has the list, the inbox and the manifests of the next 48 hours', async () => {
  const { company, trip, device } = await prepareTrip();
  const nearTrip = await company.createTrip({ departsInMinutes: 47 * 60 });
  const farTrip = await company.createTrip({ departsInMinutes: 49 * 60 });
  const runningTrip = await company.createTrip({ departsInMinutes: -20 * 24 * 60 });
  await company.setTripStatus(runningTrip, 'in_progress');
  await device.sync();

  await restartOffline(device);

  const cachedFlags = [trip, nearTrip, runningTrip, farTrip].map(device.getManifest).map(Boolean);
  expect(cachedFlags).toEqual([true, true, true, false]);
  expect(device.select(selectTripList)).toHaveLength(4);
  expect(device.select(selectCachedInbox).items[0].trip_id).toBe(runningTrip.id);
});

test('one unreadable manifest costs neither the queue nor the other manifests', async () => {
  const { company, trip, bookings, device } = await prepareTrip();
  const otherTrip = await company.createTrip({ departsInMinutes: 24 * 60 });
  await device.sync();
  device.goOffline();
  await device.scan(bookings[0]);
  failStorageReads(device, `manifest:${trip.id}`);

  await device.restart();

  expect(device.getManifest(trip)).toBeUndefined();
  expect(device.getManifest(otherTrip)).toBeDefined();
  expect(device.select(selectPendingActions)).toHaveLength(1);
});

test('an unreadable trip list is rebuilt from the manifests', async () => {
  const { trip, device } = await prepareTrip();
  failStorageReads(device, 'cache:trips');

  await restartOffline(device);

  expect(device.select(selectTripList)).toMatchObject([{ id: trip.id }]);
});

test('a scan that the server answered is still known after an offline start', async () => {
  const { bookings, device } = await prepareTrip();
  await device.scan(bookings[0]);

  await restartOffline(device);

  expect((await device.scan(bookings[0])).result).toBe('already_used');
});

test('a trip is not ready offline while its manifest cannot be stored', async () => {
  const { trip, device } = await prepareTrip();
  const restoreStorage = failStorageWrites(device);
  await device.sync();
  expect(device.select(selectCacheTimes)).toEqual({});

  restoreStorage();
  await device.sync();

  expect(Object.keys(device.select(selectCacheTimes))).toEqual([trip.id]);
});

test('passenger data stays until the trip is over and synced, and no longer', async () => {
  const { trip, bookings, device } = await prepareTrip();
  device.goOffline();
  await device.scan(bookings[0]);
  for (const status of ['departed', 'in_progress', 'arrived']) {
    await device.dispatch(changeStatus(trip.id, status));
  }
  expect(getStoredText(device)).toContain(bookings[0].passenger_name);

  await device.sync();

  expect(getStoredText(device)).not.toContain(bookings[0].passenger_name);
  expect(getStoredText(device)).not.toContain(bookings[0].booking_code);
});

test('passenger data leaves with a reassignment', async () => {
  const { operator, trip, bookings, device } = await prepareTrip();
  await editTrip(operator, trip, { captain_id: null });

  await device.sync();

  expect(getStoredText(device)).not.toContain(bookings[0].passenger_name);
});

test('a sign-out clears the manifests and keeps the queue', async () => {
  const { captain, bookings, device } = await prepareTrip();
  device.goOffline();
  const { id } = await device.scan(bookings[0]);

  await device.dispatch(signOut());

  expect([...device.services.storage.values.keys()]).toEqual([`waybill:${captain.id}:queue:${id}`]);
});
