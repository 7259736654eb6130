import { expect, test } from '../support/e2e';
import { advanceTripToArrived, getBanner, openCachedApp } from '../support/e2e/offline';
import { checkBookingCode, openScanner } from '../support/e2e/scanner';
import {
  captureWhenVisible,
  fillField,
  getButton,
  openTab,
  openTrip,
  pressAndCapture,
  pressButton,
} from '../support/e2e/steps';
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
  await device.goOffline();
  await openScanner(device);
  for (const code of [...bookings.map((booking) => booking.booking_code), 'hello']) {
    await checkBookingCode(device, code);
  }
  await expect(getBanner(device)).toContainText('4 scans');
  await device.start();
  await openTrip(device);
  await pressButton(device, 'Add note');
  await fillField(device, 'Note', 'Fog on the highway, 20 minutes late');
  await pressButton(device, 'Post note');
  await advanceTripToArrived(device);
  await getBanner(device).click();
  return { device, trip, bookings };
}

test('Sync with nothing to show', async ({ company, openApp }) => {
  const device = await openApp(company.captain);
  await openTab(device, 'Profile');
  await device.page.getByRole('button', { name: 'Sync' }).click();
  await captureWhenVisible(device, 'Everything is synced', 'sync-empty');
});

test('Sync from waiting through conflicts to synced', async ({ company, openApp }) => {
  const { device, trip, bookings } = await queueTripWork({ company, openApp });
  await captureWhenVisible(device, 'Retry now', 'sync-waiting');
  await pressAndCapture(device, 'Retry now', 'Still offline', 'sync-retry-offline');

  const { request } = company.operator;
  await request('PATCH', `/bookings/${bookings[1].id}`, { state: 'cancelled' });
  const changes = { version: trip.version, arrive_at: addMinutes(trip.arrive_at, 15) };
  await request('PATCH', `/trips/${trip.id}`, changes);
  await device.goOnline();
  await expect(getButton(device, 'Apply 3 changes again')).toBeEnabled();
  await expect(device.page.getByTestId('push-banner')).toBeHidden();
  await device.capture('sync-conflicts');
  await pressAndCapture(device, 'Dismiss', 'Dismiss this conflict?', 'sync-dismiss-dialog');

  await pressButton(device, 'Cancel');
  await pressButton(device, 'Apply 3 changes again');
  await expect(getButton(device, 'Dismiss')).toHaveCount(1);
  await pressButton(device, 'Dismiss');
  await captureWhenVisible(device, 'Status: Arrived', 'sync-synced');
});

test('Sync after a cancellation', async ({ company, openApp }) => {
  const { device, trip } = await queueTripWork({ company, openApp });
  await company.setTripStatus(trip, 'cancelled');
  await device.goOnline();
  await captureWhenVisible(device, 'The trip was cancelled', 'sync-cancelled');
});
