import { expect, test } from '../support/e2e';
import {
  captureWhenShown,
  checkBookingCode,
  getButton,
  openProfile,
  openScanner,
  openTrip,
  pressAndCapture,
} from '../support/e2e/captainScreens';
import { advanceTripToArrived, getBanner, openCachedApp } from '../support/e2e/offline';
import { addMinutes } from '../support/sampleValues';

const LONG_NAME = 'Venkatanarasimharajuvaripeta Subrahmanyam Chandrasekhar';

/** Offline, boards three passengers, refuses a ticket, posts a note and runs the trip. */
async function queueTripWork({ company, openApp }) {
  const trip = await company.createTrip();
  const bookings = [
    await company.createBooking(trip),
    await company.createBooking(trip, { passenger_name: LONG_NAME }),
    await company.createBooking(trip, { passenger_name: 'সৌমিত্র চট্টোপাধ্যায়' }),
  ];
  const device = await openCachedApp(openApp, company.captain, { cameraPermission: 'denied' });
  const { page } = device;
  await device.goOffline();
  await openScanner(page);
  for (const code of [...bookings.map((booking) => booking.booking_code), 'hello']) {
    await checkBookingCode(page, code);
  }
  await expect(getBanner(page)).toContainText('4 scans');
  await device.start();
  await openTrip(page);
  await getButton(page, 'Add note').click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Fog on the highway, 20 minutes late');
  await getButton(page, 'Post note').click();
  await advanceTripToArrived(page);
  await getBanner(page).click();
  return { device, trip, bookings };
}

test('Sync with nothing to show', async ({ company, openApp }) => {
  const device = await openApp(company.captain);
  await openProfile(device.page);
  await device.page.getByRole('button', { name: 'Sync' }).click();
  await captureWhenShown(device, 'Everything is synced', 'sync-empty');
});

test('Sync from waiting through conflicts to synced', async ({ company, openApp }) => {
  const { device, trip, bookings } = await queueTripWork({ company, openApp });
  await captureWhenShown(device, 'Retry now', 'sync-waiting');
  await pressAndCapture(device, 'Retry now', 'Still offline', 'sync-retry-offline');

  const { request } = company.operator;
  await request('PATCH', `/bookings/${bookings[1].id}`, { state: 'cancelled' });
  const changes = { version: trip.version, arrive_at: addMinutes(trip.arrive_at, 15) };
  await request('PATCH', `/trips/${trip.id}`, changes);
  await device.goOnline();
  await expect(getButton(device.page, 'Apply 3 changes again')).toBeEnabled();
  await expect(device.page.getByTestId('push-banner')).toBeHidden();
  await device.capture('sync-conflicts');
  await pressAndCapture(device, 'Dismiss', 'Dismiss this conflict?', 'sync-dismiss-dialog');

  await getButton(device.page, 'Cancel').click();
  await getButton(device.page, 'Apply 3 changes again').click();
  await expect(getButton(device.page, 'Dismiss')).toHaveCount(1);
  await getButton(device.page, 'Dismiss').click();
  await captureWhenShown(device, 'Status: Arrived', 'sync-synced');
});

test('Sync after a cancellation', async ({ company, openApp }) => {
  const { device, trip } = await queueTripWork({ company, openApp });
  await company.setTripStatus(trip, 'cancelled');
  await device.goOnline();
  await captureWhenShown(device, 'The trip was cancelled', 'sync-cancelled');
});
