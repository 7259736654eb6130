import { test } from '../support/e2e';
import { fillBooking, fillBus, fillTrip, openCreateMenuItem } from '../support/e2e/operations';
import { createLongTrip, LONG_NAME } from '../support/e2e/operationsData';
import {
  confirmDialog,
  fillField,
  getButton,
  getByRole,
  getText,
  openTab,
  openTrip,
  pressButton,
  pressRadio,
  returnToList,
} from '../support/e2e/steps';
import { ROUTE_NAME } from '../support/sampleValues';

const TRIP_CARD = new RegExp(`^${ROUTE_NAME}`);

async function openRecord(device, tab, rowName) {
  await openTab(device, tab);
  await pressButton(device, rowName);
}

test('the bus editor', async ({ company, openApp }) => {
  const trip = await company.createTrip();
  const device = await openApp(company.operator);
  const releaseBus = await device.holdRequests('GET', /^\/buses\/./);
  await openRecord(device, 'Buses', /^WB/);
  await device.capture('editor-loading');
  releaseBus();
  await pressButton(device, 'Delete bus');
  await device.capture('bus-delete-dialog');
  await confirmDialog(device, 'Delete bus');
  await device.page.getByRole('alert').waitFor();
  await device.capture('bus-editor-in-use');
  await returnToList(device);

  await device.failRequests('GET', /^\/routes\/./);
  await openRecord(device, 'Routes', TRIP_CARD);
  await getButton(device, 'Retry').waitFor();
  await device.capture('editor-error');
  await returnToList(device);

  await openCreateMenuItem(device, 'New bus');
  await pressButton(device, 'Save bus');
  await device.capture('bus-editor-errors');
  await fillBus(device, trip.bus.plate, 90);
  await device.goOffline();
  await getText(device, 'You are offline. Reconnect to save.').waitFor();
  await device.capture('bus-editor-offline');
});

test('the route editor', async ({ company, openApp }) => {
  await createLongTrip(company);
  const device = await openApp(company.operator);
  await openCreateMenuItem(device, 'New route');
  await device.capture('route-editor-empty');
  await pressButton(device, 'Add stop');
  await fillField(device, 'Latitude', '95');
  await pressButton(device, 'Add to route');
  await device.capture('stop-sheet-errors');
  await pressButton(device, 'Close');
  await device.capture('stop-sheet-discard-dialog');
  await confirmDialog(device, 'Discard');
  await returnToList(device);

  await openRecord(device, 'Routes', /^Thiruvananthapuram/);
  await getText(device, '40 stops').waitFor();
  await device.capture('route-editor');
  await pressButton(device, /^Stop 2,/);
  await device.capture('stop-sheet');
  await pressButton(device, 'Close');
  await pressButton(device, 'Move Kayamkulam up');
  await pressButton(device, 'Save route');
  await device.capture('route-editor-errors');

  await pressButton(device, 'Import from file');
  const buffer = Buffer.from('name,offset\nEsplanade,0\nKolaghat,\nContai,200\nDigha,120\n');
  await device.pickFile(() => pressButton(device, /^Choose/), {
    name: 'stops.csv',
    mimeType: 'text/csv',
    buffer,
  });
  await pressButton(device, /^Use 4 stops/);
  await device.capture('route-replace-dialog');
  await confirmDialog(device, 'Replace stops');
  await device.capture('route-editor-imported');
});

test('the trip editor', async ({ company, openApp }) => {
  const trip = await company.createTrip({ departsInMinutes: 5 });
  const device = await openApp(company.operator);
  await openCreateMenuItem(device, 'New trip');
  await pressButton(device, 'Create trip');
  await device.capture('trip-editor-errors');
  await pressButton(device, /^Captain:/);
  await getByRole(device, 'radio', /^Arjun/).waitFor();
  await device.capture('trip-editor-picker');
  await pressButton(device, 'Close');
  await fillTrip(device, {
    routeName: ROUTE_NAME,
    plate: trip.bus.plate,
    captainName: 'Arjun',
    departAt: trip.depart_at,
  });
  await device.capture('trip-editor-new');
  await pressButton(device, 'Create trip');
  await getButton(device, 'Save anyway').waitFor();
  await device.capture('trip-overlap-dialog');

  await device.start();
  await company.createBooking(trip);
  await openTrip(device);
  await pressButton(device, 'Edit trip');
  await getText(device, 'A trip with bookings keeps its route.').waitFor();
  await device.capture('trip-editor');
  await pressButton(device, 'Cancel trip');
  await device.capture('trip-cancel-sheet');
  await pressButton(device, 'Close');
  await company.setTripStatus(trip, 'departed');
  await getText(device, 'Trip was changed by operations').waitFor();
  await device.capture('trip-editor-departed');
  await company.setTripStatus(trip, 'arrived');
  await device.page.getByText(/^This trip has arrived/).waitFor();
  await device.capture('trip-editor-closed');
});

test('repeating a trip', async ({ company, openApp }) => {
  const trip = await company.createTrip({ departsInMinutes: 5 });
  const route = await company.createRoute({ name: 'Kolkata – Puri' });
  await company.createTrip({ route, bus: trip.bus, captain: null, departsInMinutes: 7 * 24 * 60 });
  const device = await openApp(company.operator);
  await openTrip(device);
  await pressButton(device, /Repeat trip/);
  await getText(device, 'Preview').waitFor();
  await device.capture('repeat-trip');
  await device.page.getByRole('checkbox', { checked: true }).click();
  await device.capture('repeat-trip-no-days');
});

test('a booking and its ticket', async ({ company, openApp }) => {
  const trip = await company.createTrip();
  for (const seat of [1, 2, 3, 5, 7, 8, 9, 12, 17, 18]) await company.createBooking(trip, { seat });
  const device = await openApp(company.operator);
  await openCreateMenuItem(device, 'New booking');
  await pressRadio(device, TRIP_CARD);
  await fillBooking(device, '', 5);
  await pressButton(device, 'Book seat 5');
  await device.capture('booking-editor-errors');
  await fillBooking(device, 'Sofia Álvarez', 6);
  await pressButton(device, 'More tickets');
  await device.capture('booking-editor');
  await pressButton(device, 'Book seat 6');
  await getText(device, 'Seat 6 booked').waitFor();
  await getText(device, 'Seat 6 booked').waitFor({ state: 'hidden' });
  await device.capture('ticket');

  await pressButton(device, 'Edit booking');
  await pressButton(device, 'Cancel booking');
  await device.capture('booking-cancel-dialog');
  await confirmDialog(device, 'Cancel booking');
  await getText(device, 'This ticket can no longer be used.').waitFor();
  await device.capture('ticket-cancelled');
});

test('a full 90-seat bus on a 40-stop route', async ({ company, openApp }) => {
  const trip = await createLongTrip(company);
  await company.boardBooking(
    await company.createBooking(trip, {
      passenger_name: LONG_NAME,
      seat: 90,
      ticket_count: 90,
      alight_stop_id: trip.stops[1].id,
    }),
  );
  const device = await openApp(company.operator);
  await openRecord(device, 'Bookings', new RegExp(`^${LONG_NAME}`));
  await getByRole(device, 'img', 'Ticket QR code').waitFor();
  await device.capture('ticket-long-names');

  await pressButton(device, 'Next booking');
  await getText(device, 'The bus is full').waitFor();
  await device.capture('booking-editor-full');
  await pressButton(device, /^Boards at:/);
  await device.capture('booking-stop-picker');
  await pressButton(device, 'Close');
  await getByRole(device, 'textbox', 'Marketplace reference').scrollIntoViewIfNeeded();
  await device.capture('booking-editor-last-seats');
});
