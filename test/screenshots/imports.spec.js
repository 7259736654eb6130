import { test } from '../support/e2e';
import {
  buildCsvFile,
  chooseFile,
  getImportFilePath,
  openApiKeys,
  openBookingImport,
  openStopImport,
} from '../support/e2e/imports';
import {
  captureWhenVisible,
  confirmDialog,
  fillField,
  pickOption,
  pressAndCapture,
  pressButton,
  pressRadio,
} from '../support/e2e/steps';

const LONG_NAME = 'Venkatanarasimha Rajuvaripeta Subrahmanyam Chandrasekhar';
const STOP_FILE = buildCsvFile('kolkata-digha-winter-timetable-final.csv', [
  'Stop,Time,Lat,Lon,Notes',
  'Esplanade,06:00,22.5646,88.3517',
  'কোলাঘাট,07:25,22.4330,87.8630',
  'Nandakumar Crossing (opposite the old petrol station),,,',
  'Contai,07:05,21.7811,87.7517',
  ...Array.from({ length: 36 }, (_, index) => `Halt ${index + 1},9:${index + 10},,`),
]);
const BOOKING_LINES = [
  'Reference,Name,Seat,From,To,Tickets,Status',
  `MK-1044,${LONG_NAME},12,Berhampore,,2,confirmed`,
  'MK-1045,অনির্বাণ চট্টোপাধ্যায়,13,,,1,confirmed',
  'MK-1,Meera Nair,9,Berhampore,,1,confirmed',
  'MK-2,Rahul Sen,2,,,1,cancelled',
  'MK-3,,3,,,1,confirmed',
];

test('the stop import', async ({ company, openApp }) => {
  const device = await openApp(company.operator);
  await openStopImport(device);
  await captureWhenVisible(device, 'For example', 'stop-import-start');

  const releasePreview = await device.holdRequests('POST', '/routes/import-preview');
  await chooseFile(device, STOP_FILE);
  await captureWhenVisible(device, 'Reading…', 'stop-import-loading');
  releasePreview();
  await captureWhenVisible(device, 'Use 40 stops', 'stop-import-preview');

  await chooseFile(device, buildCsvFile('linha.csv', ['paragem;saída', 'Sé;6.50', 'Maia;7.35']));
  await captureWhenVisible(device, 'Choose the columns', 'stop-import-columns');
  await pressAndCapture(device, /^Stop name:/, 'Sé · Maia', 'stop-import-column-picker');
  await pressRadio(device, /^paragem/);

  await chooseFile(device, buildCsvFile('porto.csv', ['Stop', 'São Bento', 'Campanhã'], 'latin1'));
  await captureWhenVisible(device, 'Check the names', 'stop-import-encoding');

  await chooseFile(device, getImportFilePath('feed.zip'));
  await captureWhenVisible(device, 'Choose a trip first.', 'stop-import-feed');
  await pickOption(device, 'Trip', '06:00');
  await captureWhenVisible(device, 'Use 3 stops', 'stop-import-feed-trip');
  await pressAndCapture(device, /^Trip:/, 'To Central', 'stop-import-trip-picker');
  await pressRadio(device, /^23:30/);

  await chooseFile(device, buildCsvFile('timetable.csv', ['%PDF-1.7']));
  await captureWhenVisible(device, 'Could not read the file', 'stop-import-error');
});

test('the booking import', async ({ company, openApp }) => {
  const trip = await company.createTrip();
  for (const seat of [1, 2, 3]) {
    await company.createBooking(trip, { seat, external_reference: `MK-${seat}` });
  }
  const device = await openApp(company.operator);
  await openBookingImport(device);
  await captureWhenVisible(device, 'For example', 'booking-import-start');

  const faultyLines = [...BOOKING_LINES, 'MK-1046,Li Na,12,,,1,', 'MK-1047,Tom Weiss,14,Malda,,1,'];
  await chooseFile(device, buildCsvFile('sales.csv', faultyLines));
  await captureWhenVisible(device, '2 rows refused', 'booking-import-refused');

  await chooseFile(device, buildCsvFile('sales.csv', ['Code,Guest,Seat', 'MK-1,Meera Nair,1']));
  await captureWhenVisible(device, 'Choose the columns', 'booking-import-columns');

  await chooseFile(device, buildCsvFile('sales.csv', ['Reference,Seat', 'MK-1,1']));
  await captureWhenVisible(device, 'Up to date', 'booking-import-unchanged');

  await chooseFile(device, buildCsvFile('sales.csv', BOOKING_LINES));
  await captureWhenVisible(device, 'Import 4 bookings', 'booking-import-preview');
  await pressAndCapture(device, 'Import 4 bookings', 'Cancel 1 booking?', 'booking-import-dialog');
  await device.goOffline();
  await confirmDialog(device, 'Import');
  await captureWhenVisible(device, 'cannot reach the server', 'booking-import-offline');
});

test('the API keys', async ({ company, openApp }) => {
  const device = await openApp(company.operator);
  const restoreList = await device.failRequests('GET', '/api-keys');
  await openApiKeys(device);
  await captureWhenVisible(device, 'Retry', 'api-keys-error');
  await restoreList();
  await pressButton(device, 'Retry');
  await captureWhenVisible(device, 'No API keys yet', 'api-keys-empty');

  await pressButton(device, 'New key');
  await pressAndCapture(device, 'Create key', 'Enter a name', 'api-key-name');
  await fillField(device, 'Name', 'SeatFinder');
  await pressAndCapture(device, 'Create key', 'Shown only once', 'api-key-created');
  await pressButton(device, 'Copy key');
  await pressButton(device, 'Done');

  const name = 'North Bengal Travel Agents’ Association booking desk';
  await company.operator.request('POST', '/api-keys', { name });
  await pressAndCapture(device, 'Revoke SeatFinder', 'stops working', 'api-key-revoke-dialog');
  await confirmDialog(device, 'Revoke key');
  await captureWhenVisible(device, name, 'api-keys');
});
