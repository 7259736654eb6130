import { randomUUID } from 'node:crypto';

import { expect, test } from '../support/e2e';
import { createBoardingTrip, createSoldOutTrip } from '../support/e2e/captainData';
import { LONG_ROUTE_NAME } from '../support/e2e/operationsData';
import { checkBookingCode, openScanner } from '../support/e2e/scanner';
import {
  captureWhenVisible,
  dismissPushBanner,
  getButton,
  openTrip,
  pressAndCapture,
  pressButton,
} from '../support/e2e/steps';

const A4_CONTENT_SIZE = { width: 696, height: 1024 };

async function checkAndCapture(device, text, expectedText, name) {
  await checkBookingCode(device, text);
  await captureWhenVisible(device, expectedText, name);
}

async function capturePrintedList(device) {
  await pressButton(device, 'Print or share');
  await pressButton(device, 'Print');
  const [html] = await device.getStandInCalls('print');
  const printPage = await device.page.context().newPage();
  await printPage.setViewportSize(A4_CONTENT_SIZE);
  await printPage.emulateMedia({ media: 'print', colorScheme: 'light' });
  await printPage.setContent(html);
  await printPage.screenshot({ path: 'screenshots/passenger-list-printed.png' });
  await printPage.close();
}

async function captureSideways({ page, isTablet }, name) {
  if (isTablet) return;
  const uprightSize = page.viewportSize();
  await page.setViewportSize({ width: 640, height: 360 });
  await expect(page.getByLabel('Enter booking ID')).toBeInViewport();
  await page.screenshot({ path: `screenshots/${name}-640x360.png` });
  await page.setViewportSize(uprightSize);
}

const cancelBooking = (company, booking) =>
  company.operator.request('PATCH', `/bookings/${booking.id}`, { state: 'cancelled' });

test('Passenger list', async ({ company, openApp }) => {
  const { trip } = await createBoardingTrip(company);
  const device = await openApp(company.captain);
  const { page } = device;
  await openTrip(device);
  await pressAndCapture(device, 'Passengers', 'Meera Nair', 'passenger-list');
  await pressAndCapture(device, /^Seat 1, /, 'No-shows can be marked', 'passenger-sheet');
  await pressButton(device, 'Close');
  await pressAndCapture(device, 'Print or share', 'Share as PDF', 'passenger-list-print');
  await pressButton(device, 'Close');
  await page.getByRole('searchbox').fill('nobody');
  await captureWhenVisible(device, 'No passengers match', 'passenger-list-no-match');
  await pressButton(device, 'Show everyone');

  await company.setTripStatus(trip, 'departed');
  await pressButton(device, /^Seat 1, /);
  await expect(getButton(device, 'No-show')).toBeEnabled();
  await device.goOffline();
  await pressButton(device, 'Board');
  await expect(page.getByText('Meera Nair boarded')).toBeVisible();
  await expect(page.getByText('Meera Nair boarded')).toBeHidden();
  await page.getByRole('radio', { name: /^Boarded/ }).click();
  await captureWhenVisible(device, 'Offline-validated', 'passenger-list-offline');
  await pressAndCapture(device, /^Seat 1, /, 'Undo boarding', 'passenger-sheet-boarded');
  await pressButton(device, 'Close');
  await page.getByRole('radio', { name: /^All/ }).click();
  await getButton(device, /^Seat 2, /).click({ delay: 1000 });
  await captureWhenVisible(device, 'turns up later', 'passenger-list-confirm-no-show');
});

test('Scan tickets', async ({ company, openApp }) => {
  const { bookings } = await createBoardingTrip(company);
  await cancelBooking(company, bookings[29]);
  const otherTrip = await company.createTrip({ captain: null, departsInMinutes: 1500 });
  const otherBooking = await company.createBooking(otherTrip);
  const device = await openApp(company.captain);
  await openScanner(device);
  await captureWhenVisible(device, 'Ready for the first ticket', 'scan-ready');

  await checkAndCapture(device, bookings[20].booking_code, /^Valid$/, 'scan-valid');
  await captureSideways(device, 'scan-valid');
  await checkAndCapture(device, bookings[4].booking_code, 'Already used', 'scan-already-used');
  await checkAndCapture(device, otherBooking.qr_payload, 'Wrong trip', 'scan-wrong-trip');
  await checkAndCapture(device, bookings[29].booking_code, 'Booking cancelled', 'scan-cancelled');
  await checkAndCapture(device, 'ZZZZZZ22', 'No booking has this code', 'scan-unknown');

  await device.goOffline();
  await device.page.getByRole('switch', { name: 'Torch' }).click();
  await checkAndCapture(device, 'ZZZZZZ23', 'Not on the saved list', 'scan-unknown-offline');
  await checkAndCapture(
    device,
    bookings[2].booking_code,
    'Offline-validated',
    'scan-valid-offline',
  );
});

test('Scan tickets before the window, without the camera', async ({ company, openApp }) => {
  await company.createTrip({ departsInMinutes: 200 });
  const device = await openApp(company.captain, { cameraPermission: 'prompt' });
  await openScanner(device);
  await captureWhenVisible(device, 'Scan tickets with the camera', 'scan-permission-undecided');
  await device.camera.setPermission('denied');
  await pressAndCapture(device, 'Allow camera', 'Camera access is off', 'scan-permission-denied');
  await checkAndCapture(device, 'ZZZZZZ22', 'Not checked', 'scan-too-early');
  await pressAndCapture(device, /^Passenger list/, 'No bookings yet', 'passenger-list-empty');
});

test('a 90-seat bus with long and non-Latin names', async ({ company, openApp }) => {
  const { bookings } = await createSoldOutTrip(company);
  const device = await openApp(company.captain);
  await openTrip(device, LONG_ROUTE_NAME);
  await pressAndCapture(device, 'Passengers', 'All 90', 'passenger-list-long');
  await capturePrintedList(device);
  await pressAndCapture(device, /^Seat 90, /, 'No-shows can be marked', 'passenger-sheet-long');
  await pressButton(device, 'Close');
  await getButton(device, 'Scan tickets').last().click();
  await checkAndCapture(device, bookings[0].booking_code, /^Valid$/, 'scan-valid-long');
  await checkAndCapture(device, bookings[0].booking_code, 'Already used', 'scan-already-used-long');
});

test('Scan history', async ({ company, openApp }) => {
  const trip = await company.createTrip({ departsInMinutes: -5 });
  const bookings = await company.createBookings(trip, 3);
  const device = await openApp(company.operator);
  await openTrip(device);
  const historyPath = `/trips/${trip.id}/validations`;
  const restore = await device.failRequests('GET', historyPath);
  const release = await device.holdRequests('GET', historyPath);
  await pressAndCapture(device, /^Scan history/, 'Scan history', 'scan-history-loading');
  release();
  await captureWhenVisible(device, 'Could not load this', 'scan-history-error');
  await restore();
  await pressAndCapture(device, 'Retry', 'No scans yet', 'scan-history-empty');
  await pressButton(device, 'Back');

  const scan = (value, fields) =>
    company.captain.request('POST', historyPath, {
      id: randomUUID(),
      scanned_value: value,
      ...fields,
    });
  await scan('hello');
  await scan(bookings[0].qr_payload);
  const { id } = await scan(bookings[1].qr_payload);
  const undo = { id: randomUUID(), at: new Date().toISOString() };
  await company.operator.request('POST', `/validations/${id}/undo`, undo);
  await cancelBooking(company, bookings[2]);
  await scan(bookings[2].qr_payload, { is_offline: true, device_result: 'valid' });
  await dismissPushBanner(device);
  await getButton(device, 'See what happened').scrollIntoViewIfNeeded();
  await captureWhenVisible(device, 'See what happened', 'trip-detail-scan-conflict');
  await pressAndCapture(device, 'See what happened', 'may be on the bus', 'scan-history');
});

test('the scanner while its trip loads, and after a failure', async ({ company, openApp }) => {
  const manifestPath = `/trips/${(await company.createTrip()).id}/manifest`;
  let release;
  const device = await openApp(company.captain, {
    beforeStart: async ({ failRequests, holdRequests }) => {
      await failRequests('GET', manifestPath);
      release = await holdRequests('GET', manifestPath);
    },
  });
  await getButton(device, 'Scan tickets').first().click();
  await device.capture('scan-loading');
  release();
  await captureWhenVisible(device, 'Could not load this', 'scan-error');
});

test('a camera that does not start', async ({ company, openApp }) => {
  await company.createTrip();
  const device = await openApp(company.captain);
  await device.page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('The camera is in use', 'NotReadableError'));
  });
  await openScanner(device);
  await captureWhenVisible(device, 'The camera did not start', 'scan-camera-failed');

  // expo-camera warns of the failure that this test causes. Any other message still fails it.
  const problems = device.consoleProblems.splice(0);
  expect(problems.filter((text) => !text.includes('NotReadableError'))).toEqual([]);
});
