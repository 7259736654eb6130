import { test } from '../support/e2e';
import {
  confirm,
  fillBooking,
  fillBus,
  fillField,
  fillTrip,
  getByRole,
  getText,
  openCreateMenuItem,
  press,
  returnToList,
} from '../support/e2e/operations';
import { createLongTrip, LONG_NAME } from '../support/e2e/operationsData';
import { ROUTE_NAME } from '../support/sampleValues';

const TRIP_CARD = new RegExp(`^${ROUTE_NAME}`);

async function openTab(device, tab, rowName) {
  await press(device, tab, 'tab');
  await press(device, rowName);
}

test('the bus editor', async ({ company, openApp }) => {
  const trip = await company.createTrip();
  const device = await openApp(company.operator);
  const releaseBus = await device.holdRequests('GET', /^\/buses\/./);
  await openTab(device, 'Buses', /^WB/);
  await device.capture('editor-loading');
  releaseBus();
  await press(device, 'Delete bus');
  await device.capture('bus-delete-dialog');
  await confirm(device, 'Delete bus');
  await device.page.getByRole('alert').waitFor();
  await device.capture('bus-editor-in-use');
  await returnToList(device);

  await device.failRequests('GET', /^\/routes\/./);
  await openTab(device, 'Routes', TRIP_CARD);
  await getByRole(device, 'button', 'Retry').waitFor();
  await device.capture('editor-error');
  await returnToList(device);

  await openCreateMenuItem(device, 'New bus');
  await press(device, 'Save bus');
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
  await press(device, 'Add stop');
  await fillField(device, 'Latitude', '95');
  await press(device, 'Add to route');
  await device.capture('stop-sheet-errors');
  await press(device, 'Close');
  await device.capture('stop-sheet-discard-dialog');
  await confirm(device, 'Discard');
  await returnToList(device);

  await openTab(device, 'Routes', /^Thiruvananthapuram/);
  await getText(device, '40 stops').waitFor();
  await device.capture('route-editor');
  await press(device, /^Stop 2,/);
  await device.capture('stop-sheet');
  await press(device, 'Close');
  await press(device, 'Move Kayamkulam up');
  await press(device, 'Save route');
  await device.capture('route-editor-errors');

  await press(device, 'Import from file');
  const buffer = Buffer.from('name,offset\nEsplanade,0\nKolaghat,\nContai,200\nDigha,120\n');
  await device.pickFile(() => press(device, /^Choose/), {
    name: 'stops.csv',
    mimeType: 'text/csv',
    buffer,
  });
  await press(device, /^Use 4 stops/);
  await device.capture('route-replace-dialog');
  await confirm(device, 'Replace stops');
  await device.capture('route-editor-imported');
});

test('the trip editor', async ({ company, openApp }) => {
  const trip = await company.createTrip({ departsInMinutes: 5 });
  const device = await openApp(company.operator);
  await openCreateMenuItem(device, 'New trip');
  await press(device, 'Create trip');
  await device.capture('trip-editor-errors');
  await press(device, /^Captain:/);
  await getByRole(device, 'radio', /^Arjun/).waitFor();
  await device.capture('trip-editor-picker');
  await press(device, 'Close');
  await fillTrip(device, {
    routeName: ROUTE_NAME,
    plate: trip.bus.plate,
    captainName: 'Arjun',
    departAt: trip.depart_at,
  });
  await device.capture('trip-editor-new');
  await press(device, 'Create trip');
  await getByRole(device, 'button', 'Save anyway').waitFor();
  await device.capture('trip-overlap-dialog');

  await device.start();
  await company.createBooking(trip);
  await press(device, TRIP_CARD);
  await press(device, 'Edit trip');
  await getText(device, 'A trip with bookings keeps its route.').waitFor();
  await device.capture('trip-editor');
  await press(device, 'Cancel trip');
  await device.capture('trip-cancel-sheet');
  await press(device, 'Close');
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
  await press(device, TRIP_CARD);
  await press(device, /Repeat trip/);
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
  await press(device, TRIP_CARD, 'radio');
  await fillBooking(device, '', 5);
  await press(device, 'Book seat 5');
  await device.capture('booking-editor-errors');
  await fillBooking(device, 'Sofia Álvarez', 6);
  await press(device, 'More tickets');
  await device.capture('booking-editor');
  await press(device, 'Book seat 6');
  await getText(device, 'Seat 6 booked').waitFor();
  await getText(device, 'Seat 6 booked').waitFor({ state: 'hidden' });
  await device.capture('ticket');

  await press(device, 'Edit booking');
  await press(device, 'Cancel booking');
  await device.capture('booking-cancel-dialog');
  await confirm(device, 'Cancel booking');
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
  await openTab(device, 'Bookings', new RegExp(`^${LONG_NAME}`));
  await getByRole(device, 'img', 'Ticket QR code').waitFor();
  await device.capture('ticket-long-names');

  await press(device, 'Next booking');
  await getText(device, 'The bus is full').waitFor();
  await device.capture('booking-editor-full');
  await press(device, /^Boards at:/);
  await device.capture('booking-stop-picker');
  await press(device, 'Close');
  await getByRole(device, 'textbox', 'Marketplace reference').scrollIntoViewIfNeeded();
  await device.capture('booking-editor-last-seats');
});
