import { expect, test } from '../support/e2e';
import { advanceTripToArrived, getBanner, openCachedApp } from '../support/e2e/offline';
import { checkBookingCode, getScanResult, openScanner } from '../support/e2e/scanner';
import { fillField, getTripCard, openTrip, pressButton } from '../support/e2e/steps';
import { addMinutes } from '../support/sampleValues';

test('offline scans show as offline-validated, then synced, and reach the dashboard', async ({
  company,
  openApp,
}) => {
  const trip = await company.createTrip();
  const bookings = await company.createBookings(trip, 3);
  const operator = await openApp(company.operator);
  const device = await openCachedApp(openApp, company.captain);
  const { page } = device;
  await device.goOffline();
  await openScanner(device);

  for (const booking of bookings.slice(0, 2)) {
    await device.camera.showQrCode(booking.qr_payload);
    await expect(getScanResult(device)).toContainText(booking.passenger_name);
    await expect(getScanResult(device)).toContainText('Offline-validated');
  }
  await expect(getBanner(device)).toHaveText(/Offline · 2 scans waiting to upload/);
  await page.getByRole('button', { name: /^Passenger list/ }).click();
  await expect(page.getByRole('button', { name: 'Boarded, Offline-validated' })).toHaveCount(2);
  await device.goOnline();

  await expect(page.getByRole('button', { name: 'Boarded, Synced' })).toHaveCount(2);
  await expect(getBanner(device)).toBeHidden();
  await expect(getTripCard(operator)).toContainText('2 / 3 boarded');
});

test('a whole trip without signal reaches the server with its real times', async ({
  company,
  openApp,
}) => {
  test.slow();
  const trip = await company.createTrip({ bus: await company.createBus({ seats: 90 }) });
  const bookings = await company.createBookings(trip, 90);
  const device = await openCachedApp(openApp, company.captain, { cameraPermission: 'denied' });
  const { page } = device;
  await device.goOffline();
  await device.start();

  const startTime = Date.now();
  await openScanner(device);
  for (const booking of bookings) await checkBookingCode(device, booking.booking_code);
  await expect(page.getByRole('button', { name: '90 of 90 boarded' }).last()).toBeVisible();
  await device.start();
  await openTrip(device);
  await pressButton(device, 'Add note');
  await fillField(device, 'Note', 'Fog on the highway');
  await pressButton(device, 'Post note');
  await advanceTripToArrived(device);
  await expect(getBanner(device)).toHaveText(/94 items waiting/);
  const endTime = Date.now();
  await device.goOnline();

  const readManifest = () => company.operator.request('GET', `/trips/${trip.id}/manifest`);
  await expect.poll(async () => (await readManifest()).trip.status).toBe('arrived');
  const manifest = await readManifest();
  expect(manifest.trip).toMatchObject({
    validated_count: 90,
    notes: [{ text: 'Fog on the highway' }],
  });
  const times = [
    ...manifest.bookings.sort((a, b) => a.seat - b.seat).map((booking) => booking.validated_at),
    manifest.trip.notes[0].at,
    manifest.trip.status_changed_at,
  ].map(Date.parse);
  const allTimes = [startTime, ...times, endTime];
  expect(allTimes).toEqual([...allTimes].sort((a, b) => a - b));
  await expect(getBanner(device)).toBeHidden();
});

test('status changes that an edit overtook can be applied again from Sync', async ({
  company,
  openApp,
}) => {
  const trip = await company.createTrip();
  const device = await openCachedApp(openApp, company.captain);
  const { page } = device;
  await device.goOffline();
  await openTrip(device);
  await advanceTripToArrived(device);
  const changes = { version: trip.version, arrive_at: addMinutes(trip.arrive_at, 15) };
  await company.operator.request('PATCH', `/trips/${trip.id}`, changes);

  await device.goOnline();
  await page.getByRole('button', { name: '1 sync conflict to check' }).click();
  await pressButton(device, 'Apply 3 changes again');

  await expect(page.getByText('Synced', { exact: true })).toHaveCount(4);
  expect((await company.operator.request('GET', `/trips/${trip.id}`)).status).toBe('arrived');
});
