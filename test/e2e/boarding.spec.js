import { expect, test } from '../support/e2e';
import { getScanResult, openScanner } from '../support/e2e/scanner';
import { getButton, openTrip, pressButton } from '../support/e2e/steps';

// Longer than the gap after which the scanner counts a code as presented again.
const FRAME_EXIT_MS = 3000;

async function getBookingState(company, booking) {
  return (await company.operator.request('GET', `/bookings/${booking.id}`)).state;
}

async function getValidations(company, trip) {
  return (await company.operator.request('GET', `/trips/${trip.id}/validations`)).items;
}

test('a QR code in the camera feed boards its passenger', async ({ company, openApp }) => {
  const trip = await company.createTrip({ departsInMinutes: 30 });
  const booking = await company.createBooking(trip, { seat: 21, passenger_name: 'Farhan Ali' });
  const device = await openApp(company.captain);
  const { camera } = device;
  await openScanner(device);

  await camera.showQrCode(booking.qr_payload);

  await expect(getScanResult(device)).toHaveText(/Valid.*Farhan Ali.*Seat21/);
  await expect(getScanResult(device)).toHaveCSS('background-color', 'rgb(52, 201, 126)');
  await pressButton(device, 'Passenger list, 1 of 1 boarded');
  await expect(getButton(device, /^Seat 21, Farhan Ali, Boarded/)).toBeVisible();
  await expect.poll(() => getBookingState(company, booking)).toBe('boarded');
});

test('a ticket held in the frame counts once, and shown again is already used', async ({
  company,
  openApp,
}) => {
  const trip = await company.createTrip();
  const booking = await company.createBooking(trip);
  const device = await openApp(company.captain);
  const { page, camera, getStandInCalls } = device;
  await openScanner(device);
  await camera.showQrCode(booking.qr_payload);
  await expect(getScanResult(device)).toContainText('Valid');
  await page.waitForTimeout(FRAME_EXIT_MS);
  expect(await getStandInCalls('playValid')).toHaveLength(1);
  expect(await getStandInCalls('playRejected')).toHaveLength(0);
  const [firstScan] = await getValidations(company, trip);

  await camera.clear();
  await page.waitForTimeout(FRAME_EXIT_MS);
  await camera.showQrCode(booking.qr_payload);

  const firstScanTime = await page.evaluate(
    (time) => new Date(time).toTimeString().slice(0, 5),
    firstScan.at,
  );
  await expect(getScanResult(device)).toHaveText(
    new RegExp(`Already used.*First scanned at.*${firstScanTime}`),
  );
  await expect(getScanResult(device)).toHaveCSS('background-color', 'rgb(198, 47, 47)');
});

test('a ticket of another trip is rejected and left unchanged', async ({ company, openApp }) => {
  await company.createTrip();
  const otherTrip = await company.createTrip({ captain: null, depart_at: '2031-05-17T10:00:00Z' });
  const booking = await company.createBooking(otherTrip);
  const device = await openApp(company.captain);
  const { camera } = device;
  await openScanner(device);

  await camera.showQrCode(booking.qr_payload);

  await expect(getScanResult(device)).toHaveText(/Wrong trip.*Sat 17 May/);
  await expect(getScanResult(device)).not.toContainText(booking.passenger_name);
  expect(await getBookingState(company, booking)).toBe('unchecked');
});

test('with the camera denied, a typed booking ID validates', async ({ company, openApp }) => {
  const booking = await company.createBooking(await company.createTrip());
  const device = await openApp(company.captain, { cameraPermission: 'denied' });
  const { page } = device;
  await openScanner(device);
  await expect(page.getByText('Waybill needs the camera to read QR codes.')).toBeVisible();
  await expect(getButton(device, 'Settings')).toBeVisible();

  const code = booking.booking_code.toLowerCase();
  await page.getByLabel('Enter booking ID').fill(` ${code.slice(0, 4)}-${code.slice(4)}`);
  await pressButton(device, 'Check');

  await expect(getScanResult(device)).toHaveText(/Valid.*Meera Nair/);
  await expect.poll(() => getBookingState(company, booking)).toBe('boarded');
});

test('the camera is off behind the passenger list and scans again after it', async ({
  company,
  openApp,
}) => {
  const [first, second] = await company.createBookings(await company.createTrip(), 2);
  const device = await openApp(company.captain);
  const { camera } = device;
  await openScanner(device);
  await camera.showQrCode(first.qr_payload);
  await expect(getScanResult(device)).toContainText(first.passenger_name);

  await pressButton(device, /^Passenger list/);
  await expect.poll(camera.isOn).toBe(false);
  await camera.showQrCode(second.qr_payload);
  await pressButton(device, 'Back');

  await expect(getScanResult(device)).toHaveText(new RegExp(`Valid.*${second.passenger_name}`));
});

test('a scan whose response is lost stays valid, with one row and no conflict', async ({
  company,
  openApp,
}) => {
  const trip = await company.createTrip();
  const booking = await company.createBooking(trip);
  const device = await openApp(company.captain);
  const { camera, network } = device;
  await openScanner(device);

  network.setMode('losing_responses');
  await camera.showQrCode(booking.qr_payload);
  await expect(getScanResult(device)).toHaveText(/Valid.*Offline-validated/);
  await camera.clear();
  await expect.poll(() => getBookingState(company, booking)).toBe('boarded');
  network.setMode('online');

  await expect(getScanResult(device)).toHaveText(/Valid.*Synced/, { timeout: 45_000 });
  expect(await getValidations(company, trip)).toMatchObject([
    { result: 'valid', conflict_reason: null, undone_at: null },
  ]);
});

test('a boarding from the list and its undo appear in the scan history', async ({
  company,
  openApp,
}) => {
  await company.createBooking(await company.createTrip({ departsInMinutes: -5 }));
  const device = await openApp(company.captain);
  await openTrip(device);
  await pressButton(device, 'Passengers');

  await pressButton(device, /Meera Nair, Unchecked/);
  await pressButton(device, 'Board');
  await pressButton(device, /Meera Nair, Boarded/);
  await pressButton(device, 'Undo boarding');
  await expect(getButton(device, /Meera Nair, Unchecked/)).toBeVisible();

  const operator = await openApp(company.operator);
  await openTrip(operator);
  await pressButton(operator, /^Scan history/);
  await expect(operator.page.getByText(/^Undone .* Arjun Das$/)).toBeVisible();
});

test('a long press after departure marks a no-show', async ({ company, openApp }) => {
  const trip = await company.createTrip();
  const booking = await company.createBooking(trip);
  await company.setTripStatus(trip, 'departed');
  const device = await openApp(company.captain);
  await openTrip(device);
  await pressButton(device, 'Passengers');

  await getButton(device, /Meera Nair, Unchecked/).click({ delay: 1000 });
  await pressButton(device, 'Mark as no-show');

  await expect(getButton(device, /Meera Nair, No-show/)).toBeVisible();
  await expect.poll(() => getBookingState(company, booking)).toBe('no_show');
});
