import { expect, test } from '../support/e2e';
import {
  checkBookingCode,
  getButton,
  getScanResult,
  openScanner,
  openTrip,
} from '../support/e2e/captainScreens';
import { advanceTripToArrived, getBanner, openCachedApp } from '../support/e2e/offline';
import { addMinutes } from '../support/sampleValues';

const getTripCard = (page, trip) => page.getByRole('button', { name: `${trip.route_name},` });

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
  await openScanner(page);

  for (const booking of bookings.slice(0, 2)) {
    await device.camera.showQrCode(booking.qr_payload);
    await expect(getScanResult(page)).toContainText(booking.passenger_name);
    await expect(getScanResult(page)).toContainText('Offline-validated');
  }
  await expect(getBanner(page)).toHaveText(/Offline · 2 scans waiting to upload/);
  await page.getByRole('button', { name: /^Passenger list/ }).click();
  await expect(page.getByRole('button', { name: 'Boarded, Offline-validated' })).toHaveCount(2);
  await device.goOnline();

  await expect(page.getByRole('button', { name: 'Boarded, Synced' })).toHaveCount(2);
  await expect(getBanner(page)).toBeHidden();
  await expect(getTripCard(operator.page, trip)).toContainText('2 / 3 boarded');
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
  await openScanner(page);
  for (const booking of bookings) await checkBookingCode(page, booking.booking_code);
  await expect(page.getByRole('button', { name: '90 of 90 boarded' }).last()).toBeVisible();
  await device.start();
  await openTrip(page);
  await getButton(page, 'Add note').click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Fog on the highway');
  await getButton(page, 'Post note').click();
  await advanceTripToArrived(page);
  await expect(getBanner(page)).toHaveText(/94 items waiting/);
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
  await expect(getBanner(page)).toBeHidden();
});

test('status changes that an edit overtook can be applied again from Sync', async ({
  company,
  openApp,
}) => {
  const trip = await company.createTrip();
  const device = await openCachedApp(openApp, company.captain);
  const { page } = device;
  await device.goOffline();
  await openTrip(page);
  await advanceTripToArrived(page);
  const changes = { version: trip.version, arrive_at: addMinutes(trip.arrive_at, 15) };
  await company.operator.request('PATCH', `/trips/${trip.id}`, changes);

  await device.goOnline();
  await page.getByRole('button', { name: '1 sync conflict to check' }).click();
  await getButton(page, 'Apply 3 changes again').click();

  await expect(page.getByText('Synced', { exact: true })).toHaveCount(4);
  expect((await company.operator.request('GET', `/trips/${trip.id}`)).status).toBe('arrived');
});
